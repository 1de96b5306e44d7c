import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { Header } from '../../Control/Header';
import { Screen } from '../../Control/Screen';
import { useFormSelector, useHiddenKeys } from '../../Hooks/useOpenForm';
import { removeEntry } from '../../Redux/speciesThunks';
import { joinDetails } from '../../Utils/format';
import { showErrorToast, showToast } from '../../Utils/toast';
import { ClosingScreen } from '../Shared/ClosingScreen';
import { FieldList } from '../Survey/Page/FieldList';
import { RowFooter } from '../Survey/Page/RowFooter';
import { SaveErrorBanner } from '../Survey/Page/SaveErrorBanner';
import { EntryDetails } from './Page/EntryDetails';
import { useSpeciesField } from './useSpeciesField';

const EntryEditor = ({ speciesField, entry, navigation }) => {
  const { field, path, strata, isEditable, canAdd } = speciesField;
  const dispatch = useDispatch();
  const surveyName = useFormSelector(form => form.survey.name);
  const entryPath = useMemo(() => [...path, entry.id], [path, entry.id]);
  const hiddenKeys = useHiddenKeys(entryPath);
  const stratum = strata.find(({ entries }) => entries.includes(entry));

  const handleRemove = () => {
    const undoRemoval = dispatch(removeEntry(path, entry.id));
    showToast(`Removed ${entry.scientificName}`, {
      label: 'Undo',
      onPress: () =>
        undoRemoval() || showErrorToast('This can no longer be undone.'),
    });
  };

  const openPicker = () =>
    navigation.replace('SpeciesPicker', { path, stratumKey: stratum.key });

  return (
    <Screen>
      <Header
        title={entry.scientificName}
        subtitle={joinDetails(surveyName, stratum.title)}
        action={
          isEditable && {
            icon: 'trash-can-outline',
            label: 'Remove species',
            onPress: handleRemove,
          }
        }
        onBack={navigation.goBack}
      />
      <SaveErrorBanner />
      <FieldList
        fields={(field.columns ?? []).filter(
          column => !hiddenKeys.includes(column.key),
        )}
        parentPath={entryPath}
        header={
          <EntryDetails
            speciesField={speciesField}
            stratum={stratum}
            entry={entry}
          />
        }
      />
      {isEditable && (
        <RowFooter
          onAddAnother={canAdd && openPicker}
          onDone={navigation.goBack}
        />
      )}
    </Screen>
  );
};

/** The entry route.params.entryId of the open survey's species field at route.params.path. */
export const SpeciesEntryScreen = ({ navigation, route }) => {
  const { path, entryId } = route.params;
  const speciesField = useSpeciesField(path);
  const entry = speciesField.entries.find(({ id }) => id === entryId);
  return entry ? (
    <EntryEditor
      speciesField={speciesField}
      entry={entry}
      navigation={navigation}
    />
  ) : (
    <ClosingScreen />
  );
};
