import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../Control/Button';
import { Footer } from '../../Control/Footer';
import { Header } from '../../Control/Header';
import { Screen } from '../../Control/Screen';
import { findFieldAt, getValueAt } from '../../Domain/Form/paths';
import { getRowLabel, getRowNoun } from '../../Domain/Form/summarizeRow';
import { useFormSelector, useHiddenKeys } from '../../Hooks/useOpenForm';
import { joinDetails } from '../../Utils/format';
import { ConfirmSheet } from '../../Control/ConfirmSheet';
import { FieldList } from './Page/FieldList';
import { SaveErrorBanner } from './Page/SaveErrorBanner';
import { useTableRows } from './useTableRows';

const RowEditor = ({ tablePath, rowId, rowIndex, navigation }) => {
  const field = useFormSelector(form =>
    findFieldAt(form.template.fields, tablePath),
  );
  const surveyName = useFormSelector(form => form.survey.name);
  const isEditable = useFormSelector(form => form.isEditable);
  const rowPath = useMemo(() => [...tablePath, rowId], [tablePath, rowId]);
  const hiddenKeys = useHiddenKeys(rowPath);
  const { canAddRow, addRow, deleteRow } = useTableRows(field, tablePath);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const title = `${getRowLabel(field)} ${rowIndex + 1}`;
  const deleteLabel = `Delete ${getRowNoun(field)}`;

  return (
    <Screen>
      <Header
        title={title}
        subtitle={joinDetails(surveyName, field.label)}
        action={
          isEditable && {
            icon: 'trash-can-outline',
            label: deleteLabel,
            onPress: () => setIsConfirmingDelete(true),
          }
        }
        onBack={navigation.goBack}
      />
      <SaveErrorBanner />
      <FieldList
        key={rowId}
        fields={field.columns.filter(
          column => !hiddenKeys.includes(column.key),
        )}
        parentPath={rowPath}
      />
      {isEditable && (
        <Footer>
          <View style={styles.buttons}>
            {canAddRow && (
              <Button
                label="Add another"
                variant="tonal"
                style={styles.button}
                onPress={() => navigation.setParams({ rowId: addRow().id })}
              />
            )}
            <Button
              label="Done"
              style={styles.button}
              onPress={() => navigation.goBack()}
            />
          </View>
        </Footer>
      )}
      {isConfirmingDelete && (
        <ConfirmSheet
          isDestructive
          title={`Delete ${getRowNoun(field)} ${rowIndex + 1}?`}
          message="Everything entered for it goes with it, photos and points included."
          confirmLabel="Delete"
          onConfirm={() => deleteRow(rowId)}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </Screen>
  );
};

/** One row of the open survey's table at route.params.tablePath. It closes if the row is gone. */
export const TableRowScreen = ({ navigation, route }) => {
  const { tablePath, rowId } = route.params;
  const rowIndex =
    useFormSelector(form =>
      getValueAt(form.values, tablePath)?.findIndex(row => row.id === rowId),
    ) ?? -1;
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused && rowIndex < 0) {
      navigation.goBack();
    }
  }, [isFocused, navigation, rowIndex]);

  return rowIndex < 0 ? (
    <Screen />
  ) : (
    <RowEditor
      tablePath={tablePath}
      rowId={rowId}
      rowIndex={rowIndex}
      navigation={navigation}
    />
  );
};

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 12 },
  button: { flex: 1, paddingHorizontal: 8 },
});
