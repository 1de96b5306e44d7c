import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../Control/AppText';
import { RowCard } from '../../../Control/Card';
import { Icon } from '../../../Control/Icon';
import { AddRow, ListRow } from '../../../Control/ListRow';
import { Banner } from '../../../Control/Notice';
import { hasCover } from '../../../Domain/Species/speciesFields';
import { calculateTotalCoverPct } from '../../../Domain/Wetland/Vegetation/cover';
import { MAX_BAR_FONT_SCALE } from '../../../Themes/typography';
import { joinDetails } from '../../../Utils/format';
import { FieldCard } from '../../Survey/Item/FieldCard';
import { SpeciesEntryRow } from './SpeciesEntryRow';

const describeTotals = (field, stratum) => {
  const { entries, rows } = stratum;
  if (entries.length === 0) {
    return 'None';
  }
  if (rows?.length > 0) {
    return joinDetails(
      `Total ${stratum.totalCoverPct}`,
      `50% ${stratum.threshold50Pct}`,
      `20% ${stratum.threshold20Pct}`,
    );
  }
  if (field.maxRows === 1) {
    return null;
  }
  return hasCover(field)
    ? `Total ${calculateTotalCoverPct(entries)}%`
    : String(entries.length);
};

const isDominant = (stratum, entry) =>
  stratum.rows?.some(
    row => row.isDominant && row.scientificName === entry.scientificName,
  );

/** One stratum of a species field, or the whole field if it has no strata. */
export const StratumCard = ({ speciesField, stratum, hasError }) => {
  const navigation = useNavigation();
  const { field, path, strata, region, isEditable, canAdd } = speciesField;
  const hasStrata = strata.length > 1;
  const addLabel = field.maxRows === 1 ? 'Choose species' : 'Add species';
  const addProps = {
    'aria-label': `${addLabel}, ${stratum.title}`,
    onPress: () =>
      navigation.navigate('SpeciesPicker', { path, stratumKey: stratum.key }),
  };

  if (hasStrata && canAdd && !hasError && stratum.entries.length === 0) {
    return (
      <RowCard>
        <ListRow
          {...addProps}
          title={stratum.title}
          trailing={
            <View style={styles.trailing}>
              <AppText
                variant="secondary"
                color="secondaryText"
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                None
              </AppText>
              <Icon name="plus" color="primary" />
            </View>
          }
        />
      </RowCard>
    );
  }
  return (
    <FieldCard
      field={hasStrata ? { label: stratum.title } : field}
      detail={describeTotals(field, stratum)}
      isReadOnly={!isEditable}
      hasError={hasError}
    >
      {stratum.entries.map(entry => (
        <SpeciesEntryRow
          key={entry.id}
          field={field}
          path={path}
          entry={entry}
          isDominant={isDominant(stratum, entry)}
          isEditable={isEditable}
          hasRegion={Boolean(region)}
        />
      ))}
      {Boolean(stratum.note) && (
        <Banner tone="neutral" message={stratum.note} />
      )}
      {canAdd && <AddRow {...addProps} label={addLabel} />}
    </FieldCard>
  );
};

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
