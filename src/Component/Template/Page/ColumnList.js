import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { RowCard } from '../../../Control/Card';
import { AddRow } from '../../../Control/ListRow';
import { addColumn, createField } from '../../../Domain/Template/editFields';
import {
  allowsColumns,
  getRowScope,
} from '../../../Domain/Template/fieldScopes';
import { ErrorNotice } from '../Item/ErrorNotice';
import { FieldRow } from '../Item/FieldRow';
import { ListHeading } from '../Item/ListHeading';
import { useDraft } from '../useDraft';
import { FieldTypeSheet } from './FieldTypeSheet';

/** The columns of a table, checklist or species field. */
export const ColumnList = ({ field, scope, errors }) => {
  const navigation = useNavigation();
  const { applyEdit } = useDraft();
  const [isReordering, setIsReordering] = useState(false);
  const [isAdding, setIsAdding] = useState(false);
  const rowScope = getRowScope(field, scope);
  const columns = rowScope.fields;

  const handleAdd = type => {
    const column = createField(type);
    applyEdit(addColumn, field.draftId, column);
    navigation.push('FieldEditor', { draftId: column.draftId, isNew: true });
  };

  return (
    <>
      <ListHeading
        title="Columns"
        itemCount={columns.length}
        isReordering={isReordering}
        onReorderingChange={setIsReordering}
      />
      <ErrorNotice message={errors.columns} />
      <RowCard>
        {columns.map((column, index) => (
          <FieldRow
            key={column.draftId}
            siblings={columns}
            index={index}
            isReordering={isReordering}
          />
        ))}
        <AddRow label="Add column" onPress={() => setIsAdding(true)} />
      </RowCard>
      {isAdding && (
        <FieldTypeSheet
          title="Add a column"
          allowsColumns={allowsColumns(rowScope)}
          onSelect={handleAdd}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
};
