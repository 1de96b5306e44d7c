import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText } from '../../../Control/AppText';
import { Card, RowCard } from '../../../Control/Card';
import { ListRow } from '../../../Control/ListRow';
import { MenuSheet } from '../../../Control/MenuSheet';
import { validateCover } from '../../../Domain/Form/validateField';
import { updateSpecies } from '../../../Domain/Species/entries';
import { hasCover, isWetlandPlot } from '../../../Domain/Species/speciesFields';
import { findRegion } from '../../../Domain/Wetland/regions';
import { changeField } from '../../../Redux/openSurveyThunks';
import { updateEntries } from '../../../Redux/speciesThunks';
import { CARD_GAP } from '../../../Themes/metrics';
import { joinDetails } from '../../../Utils/format';
import { RatingBadge } from '../Item/RatingBadge';
import { AdaptationCard } from './AdaptationCard';
import { CoverStepper } from './CoverStepper';
import { RatingSheet } from './RatingSheet';

const describeRating = entry => {
  if (!entry.indicatorStatus) {
    return 'Not rated';
  }
  const regionName = findRegion(entry.region)?.name;
  if (!entry.isUserRated) {
    return joinDetails(regionName, `${entry.edition} plant list`);
  }
  return joinDetails(
    regionName,
    entry.listedStatus ? `Overrides ${entry.listedStatus}` : 'Own rating',
    entry.statusRemark,
  );
};

/** An entry's species, stratum, rating, cover and morphological adaptation. */
export const EntryDetails = ({ speciesField, stratum, entry }) => {
  const { field, path, strata, region, isEditable } = speciesField;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  const changeEntry = (key, value) =>
    dispatch(changeField([...path, entry.id, key], value));
  const changeSpecies = changes =>
    dispatch(
      updateEntries(path, entries =>
        updateSpecies(entries, entry.speciesId, changes),
      ),
    );
  const openPicker = () =>
    navigation.navigate('SpeciesPicker', {
      path,
      stratumKey: stratum.key,
      entryId: entry.id,
    });

  return (
    <View style={styles.cards}>
      <RowCard>
        <ListRow
          icon={field.isFreeText ? 'paw-outline' : 'sprout-outline'}
          title="Species"
          subtitle={joinDetails(entry.scientificName, entry.commonName)}
          onPress={isEditable ? openPicker : undefined}
        />
        {strata.length > 1 && (
          <ListRow
            icon="layers-outline"
            title="Stratum"
            subtitle={joinDetails(
              stratum.label ?? stratum.title,
              stratum.definition,
            )}
            onPress={isEditable ? () => setOpenSheet('stratum') : undefined}
          />
        )}
        {!field.isFreeText && (
          <ListRow
            icon="water-outline"
            title="Rating"
            subtitle={describeRating(entry)}
            trailing={<RatingBadge status={entry.indicatorStatus} />}
            onPress={
              isEditable && region ? () => setOpenSheet('rating') : undefined
            }
          />
        )}
        {hasCover(field) && !isEditable && (
          <ListRow
            icon="percent-outline"
            title="Absolute cover"
            subtitle={`${entry.coverPct ?? '–'}%`}
          />
        )}
      </RowCard>
      {hasCover(field) && isEditable && (
        <Card style={styles.coverCard}>
          <AppText variant="label">Absolute cover</AppText>
          <CoverStepper
            value={entry.coverPct}
            error={validateCover(entry)}
            onChange={coverPct => changeEntry('coverPct', coverPct)}
          />
        </Card>
      )}
      {isWetlandPlot(field) && entry.indicatorStatus === 'FACU' && (
        <AdaptationCard
          remark={entry.adaptationRemark}
          isEditable={isEditable}
          onChange={adaptationRemark => changeSpecies({ adaptationRemark })}
        />
      )}
      {openSheet === 'stratum' && (
        <MenuSheet
          title="Move to"
          items={strata.map(({ key, title, definition, storedValues }) => ({
            icon: key === stratum.key ? 'radiobox-marked' : 'radiobox-blank',
            label: title,
            description: definition,
            onPress: () => changeEntry('stratum', storedValues[0]),
          }))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'rating' && region && (
        <RatingSheet
          entry={entry}
          region={region}
          onSave={changeSpecies}
          onClose={closeSheet}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  cards: { gap: CARD_GAP, marginBottom: CARD_GAP },
  coverCard: { gap: 12 },
});
