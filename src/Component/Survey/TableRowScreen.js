import { useMemo, useState } from 'react';
import { Header } from '../../Control/Header';
import { Screen } from '../../Control/Screen';
import { findFieldAt, getValueAt } from '../../Domain/Form/paths';
import { getRowLabel, getRowNoun } from '../../Domain/Form/summarizeRow';
import { useFormSelector, useHiddenKeys } from '../../Hooks/useOpenForm';
import { joinDetails } from '../../Utils/format';
import { ConfirmSheet } from '../../Control/ConfirmSheet';
import { ClosingScreen } from '../Shared/ClosingScreen';
import { FieldList } from './Page/FieldList';
import { RowFooter } from './Page/RowFooter';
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
        <RowFooter
          onAddAnother={
            canAddRow && (() => navigation.setParams({ rowId: addRow().id }))
          }
          onDone={navigation.goBack}
        />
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

  return rowIndex < 0 ? (
    <ClosingScreen />
  ) : (
    <RowEditor
      tablePath={tablePath}
      rowId={rowId}
      rowIndex={rowIndex}
      navigation={navigation}
    />
  );
};
