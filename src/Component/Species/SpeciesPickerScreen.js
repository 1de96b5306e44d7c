import { useRef, useState } from 'react';
import { ChipBar } from '../../Control/ChipBar';
import { Header } from '../../Control/Header';
import { Banner } from '../../Control/Notice';
import { PromptSheet } from '../../Control/PromptSheet';
import { QueryView } from '../../Control/QueryView';
import { Screen } from '../../Control/Screen';
import { SearchBox } from '../../Control/SearchBox';
import {
  MAX_NAME_LENGTH,
  normalizeTypedName,
} from '../../Domain/Species/names';
import { createTypedSpecies } from '../../Domain/Species/ratings';
import { isWetlandPlot } from '../../Domain/Species/speciesFields';
import { findRegion } from '../../Domain/Wetland/regions';
import { showToast } from '../../Utils/toast';
import { ClosingScreen } from '../Shared/ClosingScreen';
import { SaveErrorBanner } from '../Survey/Page/SaveErrorBanner';
import { AddSpeciesSheet } from './Page/AddSpeciesSheet';
import { SpeciesResults } from './Page/SpeciesResults';
import { useSpeciesCatalog } from './useSpeciesCatalog';
import { useSpeciesField } from './useSpeciesField';
import { useSpeciesPicker } from './useSpeciesPicker';

const TABS = [
  { value: 'all', label: 'All' },
  { value: 'favorites', label: 'Favorites' },
  { value: 'project', label: 'In this project' },
];

const getAddTitle = (field, stratum) =>
  isWetlandPlot(field)
    ? `Add to ${stratum.title.toLowerCase()}`
    : stratum.title;

const describeRegion = region =>
  region
    ? `Ratings for ${findRegion(region).name}`
    : 'No wetland region, so no ratings';

const SpeciesPicker = ({ speciesField, stratum, entryId, onClose }) => {
  const { field, region } = speciesField;
  const hasPlantList = !field.isFreeText;
  const catalogQuery = useSpeciesCatalog(speciesField);
  const catalog = catalogQuery.data?.catalog;
  const searchRef = useRef(null);
  const [tab, setTab] = useState('all');
  const [query, setQuery] = useState('');
  const [pickedSpecies, setPickedSpecies] = useState(null);
  const [isNamingUnknown, setIsNamingUnknown] = useState(false);

  const picker = useSpeciesPicker({
    speciesField,
    stratum,
    entryId,
    edition: catalog?.plantList.edition,
    onContinue: species => {
      showToast(`Added ${species.scientificName}`);
      if (query !== '') {
        setQuery('');
        searchRef.current.focus();
      }
    },
  });

  const pickSpecies = species =>
    picker.asksCover || picker.needsRating(species)
      ? setPickedSpecies(species)
      : picker.saveSpecies(species, {
          shouldPickAnother: picker.canPickAnother,
        });

  const pickName = (name, status) =>
    pickSpecies(
      catalog.findByName(name) ?? createTypedSpecies(name, region, status),
    );

  return (
    <Screen>
      <Header
        title={entryId ? 'Change species' : getAddTitle(field, stratum)}
        subtitle={hasPlantList && describeRegion(region)}
        onClose={onClose}
      >
        <SearchBox
          ref={searchRef}
          autoFocus
          label={hasPlantList ? 'Search by name or code' : 'Species name'}
          maxLength={MAX_NAME_LENGTH}
          value={query}
          onChangeText={setQuery}
        />
      </Header>
      <SaveErrorBanner />
      {hasPlantList && (
        <ChipBar hasSurface chips={TABS} value={tab} onChange={setTab} />
      )}
      {query === '' && tab === 'all' && hasPlantList && catalog && (
        <Banner
          tone="neutral"
          icon="help-circle-outline"
          message="Can’t identify it?"
          actionLabel="Add as unknown"
          onPress={() => setIsNamingUnknown(true)}
        />
      )}
      <QueryView query={catalogQuery}>
        {data => (
          <SpeciesResults
            {...data}
            speciesField={speciesField}
            stratum={stratum}
            tab={tab}
            query={query}
            onPick={pickSpecies}
            onPickTyped={pickName}
            onShowAll={() => setTab('all')}
          />
        )}
      </QueryView>
      {isNamingUnknown && (
        <PromptSheet
          title="Unidentified plant"
          label="Working name"
          help="Such as “Carex sp.” or “Unknown grass 1”. You can change the species once you have keyed it out."
          maxLength={MAX_NAME_LENGTH}
          autoCorrect={false}
          confirmLabel="Continue"
          onConfirm={name => pickName(normalizeTypedName(name), 'UNKNOWN')}
          onClose={() => setIsNamingUnknown(false)}
        />
      )}
      {pickedSpecies && (
        <AddSpeciesSheet
          picker={picker}
          species={pickedSpecies}
          onClose={() => setPickedSpecies(null)}
        />
      )}
    </Screen>
  );
};

/**
 * Adds species to the stratum route.params.stratumKey of the open survey's field at
 * route.params.path. With route.params.entryId it changes that entry's species instead.
 */
export const SpeciesPickerScreen = ({ navigation, route }) => {
  const { path, stratumKey, entryId } = route.params;
  const speciesField = useSpeciesField(path);
  const stratum = speciesField.strata.find(({ key }) => key === stratumKey);
  return stratum && speciesField.isEditable ? (
    <SpeciesPicker
      speciesField={speciesField}
      stratum={stratum}
      entryId={entryId}
      onClose={navigation.goBack}
    />
  ) : (
    <ClosingScreen />
  );
};
