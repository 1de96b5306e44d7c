import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../Control/AppText';
import { CheckRow } from '../../../Control/CheckRow';
import { listShownItems, setItemChecked } from '../../../Domain/Form/checklist';
import { useHiddenKeys } from '../../../Hooks/useOpenForm';
import { createStyles } from '../../../Themes/theme';
import { groupBy } from '../../../Utils/collections';
import { FieldCard } from './FieldCard';

const ItemColumns = memo(({ field, path, itemValue, renderColumn }) => {
  const styles = useStyles();
  const rowPath = useMemo(() => [...path, itemValue], [path, itemValue]);
  const hiddenKeys = useHiddenKeys(rowPath);
  const columns = (field.columns ?? []).filter(
    column => !hiddenKeys.includes(column.key),
  );
  return (
    columns.length > 0 && (
      <View style={styles.columns}>
        {columns.map(column => renderColumn(column, rowPath))}
      </View>
    )
  );
});

/**
 * Fixed items with shared columns. An item shows its columns once it has a row, or always in a
 * matrix. The items of derivedValues show as checked without a row.
 */
export const ChecklistCard = ({
  field,
  path,
  value,
  derivedValues = [],
  isReadOnly,
  hasError,
  renderColumn,
  onToggle,
}) => {
  const styles = useStyles();
  const rows = value ?? [];
  const hasRow = item => rows.some(row => row.id === item.value);
  const checkedItems = field.items.filter(
    item => hasRow(item) || derivedValues.includes(item.value),
  );
  const items = isReadOnly ? checkedItems : listShownItems(field, rows);
  const detail =
    checkedItems.length > 0
      ? `${checkedItems.length} of ${field.items.length}`
      : 'None';

  const renderItem = item => (
    <View
      key={item.value}
      role="group"
      aria-label={item.label}
      style={item.parent && styles.subItem}
    >
      {field.isMatrix || isReadOnly ? (
        <AppText
          variant={field.isMatrix ? 'bodyStrong' : 'body'}
          style={styles.itemLabel}
        >
          {item.label}
        </AppText>
      ) : (
        <CheckRow
          label={item.label}
          description={item.help}
          isChecked={checkedItems.includes(item)}
          onChange={isChecked => onToggle(item, isChecked)}
        />
      )}
      {(field.isMatrix || hasRow(item)) && (
        <ItemColumns
          field={field}
          path={path}
          itemValue={item.value}
          renderColumn={renderColumn}
        />
      )}
    </View>
  );

  return (
    <FieldCard
      field={field}
      detail={detail}
      isReadOnly={isReadOnly}
      hasError={hasError}
    >
      {[...groupBy(items, item => item.group ?? '')].map(
        ([group, groupItems]) => (
          <View key={group} style={styles.group}>
            {group !== '' && (
              <AppText
                variant="label"
                color="secondaryText"
                style={styles.groupLabel}
              >
                {group}
              </AppText>
            )}
            {groupItems.map(renderItem)}
          </View>
        ),
      )}
    </FieldCard>
  );
};

export const ChecklistItem = ({ field, value, onChange, ...cardProps }) => (
  <ChecklistCard
    {...cardProps}
    field={field}
    value={value}
    onToggle={(item, isChecked) =>
      onChange(setItemChecked(field, value ?? [], item, isChecked))
    }
  />
);

const useStyles = createStyles(colors => ({
  group: { paddingHorizontal: 16, paddingVertical: 6 },
  groupLabel: { paddingTop: 8, paddingBottom: 4 },
  itemLabel: { paddingVertical: 8 },
  subItem: { marginLeft: 28 },
  columns: {
    gap: 12,
    marginLeft: 11,
    marginBottom: 12,
    paddingLeft: 14,
    borderLeftWidth: 2,
    borderLeftColor: colors.divider,
  },
}));
