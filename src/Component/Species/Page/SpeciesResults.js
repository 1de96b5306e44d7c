import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../Control/AppText';
import { Button } from '../../../Control/Button';
import { EmptyState } from '../../../Control/EmptyState';
import { List } from '../../../Control/List';
import {
  normalizeTypedName,
  splitQuery,
  toSpeciesId,
} from '../../../Domain/Species/names';
import { getRegionStatus } from '../../../Domain/Species/ratings';
import { useCommand } from '../../../Hooks/useCommand';
import { speciesEndpoints } from '../../../Redux/Endpoints/speciesEndpoints';
import { CONTENT_COLUMN, SCREEN_MARGIN } from '../../../Themes/metrics';
import { SpeciesOptionRow } from '../Item/SpeciesOptionRow';

// FlashList estimates a layout for every item, and a blank query matches thousands.
const PAGE_SIZE = 100;

const EMPTY_TABS = {
  all: {
    icon: 'paw-outline',
    title: 'Type a name',
    message: 'Species recorded in this project appear here for next time.',
  },
  favorites: {
    icon: 'star-outline',
    title: 'No favorites yet',
    message: 'Star the species that you record most, and they appear here.',
  },
  project: {
    icon: 'sprout-outline',
    title: 'No species recorded yet',
    message: 'Species from this project’s recent surveys appear here.',
  },
};

const describeMissingSpecies = (field, plantList) => {
  if (field.isFreeText) {
    return 'Only names already recorded in this project are listed.';
  }
  return plantList.isStarter
    ? 'The starter list has only the most common species. Add any other by name, with its rating.'
    : 'Check the spelling and synonyms first. An unlisted or unidentified plant can be added by name.';
};

/** The species of catalog that match query in tab, which is 'all', 'favorites' or 'project'. */
export const SpeciesResults = ({
  speciesField: { field, region },
  stratum,
  catalog,
  favoriteIds,
  tab,
  query,
  onPick,
  onPickTyped,
  onShowAll,
}) => {
  const insets = useSafeAreaInsets();
  const listRef = useRef(null);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [setFavorite] = useCommand(speciesEndpoints.setFavorite);
  const allMatches = useMemo(() => catalog.search(query), [catalog, query]);
  const tabIds = { favorites: new Set(favoriteIds), project: catalog.usedIds }[
    tab
  ];
  const matches = tabIds
    ? allMatches.filter(species => tabIds.has(species.id))
    : allMatches;
  const queryWords = splitQuery(query);
  const typedName = normalizeTypedName(query);
  const typedId = toSpeciesId(typedName);
  const hasExactMatch = matches.some(species => species.id === typedId);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, tab]);

  const addTypedAction = {
    icon: 'plus',
    label: `Add “${typedName}”`,
    onPress: () => onPickTyped(typedName),
  };
  const showAllAction = tab !== 'all' && {
    variant: 'tonal',
    label: 'Show all species',
    onPress: onShowAll,
  };
  const missingText = describeMissingSpecies(field, catalog.plantList);

  if (matches.length === 0 && typedName === '') {
    return <EmptyState {...EMPTY_TABS[tab]} action={showAllAction} />;
  }

  const renderSpecies = ({ item: species }) => {
    const isFavorite = favoriteIds.includes(species.id);
    return (
      <SpeciesOptionRow
        species={species}
        status={getRegionStatus(species, region)}
        queryWords={queryWords}
        isFreeText={field.isFreeText}
        isFavorite={isFavorite}
        isAdded={stratum.entries.some(entry => entry.speciesId === species.id)}
        onToggleFavorite={() =>
          setFavorite({ speciesId: species.id, isFavorite: !isFavorite })
        }
        onPress={() => onPick(species)}
      />
    );
  };

  // This follows the results at the top of the screen, where the open keyboard does not hide it.
  const footer = (
    <View style={styles.footer}>
      <AppText role="heading" aria-level={2} variant="bodyStrong">
        {matches.length === 0 ? 'No matches' : 'Not here?'}
      </AppText>
      <AppText variant="secondary" color="secondaryText">
        {showAllAction ? 'This tab holds only part of the list.' : missingText}
      </AppText>
      <Button
        variant="tonal"
        style={styles.action}
        {...(showAllAction || addTypedAction)}
      />
    </View>
  );

  return (
    <List
      ref={listRef}
      data={matches.slice(0, limit)}
      renderItem={renderSpecies}
      ListFooterComponent={typedName === '' || hasExactMatch ? null : footer}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      onEndReachedThreshold={3}
      onEndReached={() => limit < matches.length && setLimit(limit * 2)}
    />
  );
};

const styles = StyleSheet.create({
  footer: { ...CONTENT_COLUMN, gap: 4, padding: SCREEN_MARGIN },
  action: { marginTop: 8 },
});
