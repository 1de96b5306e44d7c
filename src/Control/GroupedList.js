import { useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { CardSegment } from './Card';
import { List } from './List';
import { SectionLabel } from './SectionLabel';

const buildItems = groups =>
  groups
    .filter(({ rows }) => rows.length > 0)
    .flatMap(({ heading, rows }) => [
      { id: `heading:${rows[0].id}`, heading },
      ...rows.map((row, index) => ({
        id: row.id,
        row,
        isFirst: index === 0,
        isLast: index === rows.length - 1,
      })),
    ]);

const getItemType = item => (item.row ? 'row' : 'heading');

/**
 * A List with one card for each group that has rows. groups is [{ heading, rows: [{ id }] }].
 * formatHeading(heading), if given, runs only for the headings on display.
 */
export const GroupedList = ({
  groups,
  renderRow,
  formatHeading,
  ...listProps
}) => {
  const items = useMemo(() => buildItems(groups), [groups]);

  const renderItem = useCallback(
    ({ item }) =>
      item.row ? (
        <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
          {renderRow(item.row)}
        </CardSegment>
      ) : (
        <SectionLabel style={styles.heading}>
          {formatHeading?.(item.heading) ?? item.heading}
        </SectionLabel>
      ),
    [renderRow, formatHeading],
  );

  return (
    <List
      data={items}
      renderItem={renderItem}
      getItemType={getItemType}
      topPadding={0}
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  heading: { paddingTop: 12, paddingBottom: 8 },
});
