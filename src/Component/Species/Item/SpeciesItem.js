import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../Control/AppText';
import { Notice } from '../../../Control/Notice';
import { SectionLabel } from '../../../Control/SectionLabel';
import { CARD_GAP } from '../../../Themes/metrics';
import { useSpeciesField } from '../useSpeciesField';
import { StratumCard } from './StratumCard';

export const SpeciesItem = ({ field, path, isReadOnly, hasError }) => {
  const speciesField = useSpeciesField(path);
  const { strata, region, worksheets, entries } = speciesField;
  const hasStrata = strata.length > 1;
  // A locked survey shows what it was calculated with, whatever the project's region is now.
  const lacksRegion = isReadOnly
    ? worksheets?.regionCode === null
    : !region && !field.isFreeText;

  return (
    <View style={styles.field}>
      {hasStrata && !worksheets && (
        <SectionLabel>
          {field.required && !isReadOnly ? `${field.label} *` : field.label}
        </SectionLabel>
      )}
      {hasStrata && Boolean(field.help) && !isReadOnly && (
        <AppText variant="caption" color="secondaryText" style={styles.help}>
          {field.help}
        </AppText>
      )}
      {lacksRegion && (
        <Notice
          tone="warning"
          title="No wetland region."
          message="Species have no ratings and no wetland test runs until a manager sets the project’s region."
        />
      )}
      {strata.map(stratum => (
        <StratumCard
          key={stratum.key}
          speciesField={speciesField}
          stratum={stratum}
          hasError={hasError && entries.length === 0}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: CARD_GAP },
  help: { paddingHorizontal: 4 },
});
