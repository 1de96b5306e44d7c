import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import {
  findRepeatedEntry,
  inheritIdentification,
  putEntry,
} from '../../Domain/Species/entries';
import { createIdentification } from '../../Domain/Species/ratings';
import { hasColumns, hasCover } from '../../Domain/Species/speciesFields';
import { updateEntries } from '../../Redux/speciesThunks';
import { createId } from '../../Utils/ids';

/**
 * Returns what the picker asks about a species and how it saves it: as a new entry of stratum or,
 * with entryId, as that entry's new identification. onContinue runs when the picker stays open.
 */
export const useSpeciesPicker = ({
  speciesField: { field, path, entries, region },
  stratum,
  entryId,
  edition,
  onContinue,
}) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const asksCover = hasCover(field) && !entryId;
  const canPickAnother =
    !entryId &&
    !hasColumns(field) &&
    entries.length + 1 < (field.maxRows ?? Infinity);

  const identifySpecies = species =>
    inheritIdentification(
      entries,
      createIdentification(species, { region, edition }),
    );

  const needsRating = species =>
    Boolean(region) &&
    !field.isFreeText &&
    !identifySpecies(species).indicatorStatus;

  const findExistingEntry = species =>
    entryId
      ? undefined
      : findRepeatedEntry(field, entries, stratum, species.id);

  const saveSpecies = (species, { coverPct, shouldPickAnother }) => {
    // A second tap can land while the screen is closing.
    if (!navigation.isFocused()) {
      return;
    }
    const changes = {
      id: entryId ?? findExistingEntry(species)?.id ?? createId(),
      ...(!entryId && { stratum: stratum.storedValues[0] }),
      ...(asksCover && { coverPct }),
    };
    dispatch(
      updateEntries(path, current =>
        putEntry(current, identifySpecies(species), changes),
      ),
    );
    if (shouldPickAnother) {
      onContinue(species);
    } else if (hasColumns(field) && !entryId) {
      navigation.replace('SpeciesEntry', { path, entryId: changes.id });
    } else {
      navigation.goBack();
    }
  };

  return {
    region,
    asksCover,
    canPickAnother,
    identifySpecies,
    needsRating,
    findExistingEntry,
    saveSpecies,
  };
};
