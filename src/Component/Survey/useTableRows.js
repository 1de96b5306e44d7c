import { useNavigation } from '@react-navigation/native';
import { useDispatch, useStore } from 'react-redux';
import { createRow } from '../../Domain/Form/defaults';
import { getValueAt } from '../../Domain/Form/paths';
import { useFormSelector } from '../../Hooks/useOpenForm';
import { useUser } from '../../Hooks/useUser';
import { selectForm } from '../../Redux/openSurveySlice';
import { changeField } from '../../Redux/openSurveyThunks';

/** Returns the operations on the rows of the open survey's table field at path. */
export const useTableRows = (field, path) => {
  const dispatch = useDispatch();
  const store = useStore();
  const navigation = useNavigation();
  const user = useUser();
  const getRows = form => getValueAt(form.values, path) ?? [];
  const canAddRow = useFormSelector(
    form =>
      form.isEditable && getRows(form).length < (field.maxRows ?? Infinity),
  );

  const addRow = () => {
    const form = selectForm(store.getState());
    const row = createRow(field, getRows(form), {
      project: form.context.project,
      user,
    });
    dispatch(changeField(path, [...getRows(form), row]));
    return row;
  };

  const deleteRow = rowId =>
    dispatch(
      changeField(
        path,
        getRows(selectForm(store.getState())).filter(row => row.id !== rowId),
      ),
    );

  const openRow = rowId =>
    navigation.push('TableRow', { tablePath: path, rowId });

  return { canAddRow, addRow, deleteRow, openRow };
};
