import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../Control/AppText';
import { Badge } from '../../../Control/Badge';
import { Card } from '../../../Control/Card';
import { Icon } from '../../../Control/Icon';
import { Notice } from '../../../Control/Notice';
import { Touchable } from '../../../Control/Touchable';
import { useIsCompact } from '../../../Themes/layout';
import { CARD_GAP } from '../../../Themes/metrics';
import { DominanceSheet, PrevalenceSheet } from '../Page/WorksheetSheets';

const describeDominance = worksheets => {
  const { dominanceTestMet, hydrophyticDominantCount, dominantCount } =
    worksheets;
  return (
    dominanceTestMet !== null && {
      text: `${worksheets.dominancePct}%`,
      isMet: dominanceTestMet,
      verdict: `${
        dominanceTestMet ? 'Passes' : 'Fails'
      }, ${hydrophyticDominantCount} of ${dominantCount}`,
    }
  );
};

const describePrevalence = ({ prevalenceIndex, isIndexAtMostThree }) =>
  prevalenceIndex !== null && {
    text: prevalenceIndex.toFixed(2),
    isMet: isIndexAtMostThree,
    verdict: isIndexAtMostThree
      ? '3.0 or less'
      : 'Not hydrophytic by this test',
  };

const ResultTile = ({ label, result, emptyText, onPress }) => {
  const isCompact = useIsCompact();
  const Container = result ? Touchable : View;
  return (
    <Container
      style={[styles.tile, isCompact && styles.fullWidthTile]}
      onPress={onPress}
    >
      <Card style={styles.card}>
        <View style={styles.labelRow}>
          <AppText
            variant="secondary"
            color="secondaryText"
            style={styles.label}
          >
            {label}
          </AppText>
          {result && (
            <Icon name="chevron-right" size={18} color="secondaryText" />
          )}
        </View>
        {result ? (
          <>
            <AppText variant="result">{result.text}</AppText>
            <Badge
              label={result.verdict}
              tone={result.isMet ? 'success' : 'neutral'}
              icon={result.isMet ? 'check' : undefined}
              style={styles.badge}
            />
          </>
        ) : (
          <AppText variant="bodyStrong" color="secondaryText">
            {emptyText}
          </AppText>
        )}
      </Card>
    </Container>
  );
};

/** The dominance test and the prevalence index. Each tile opens its worksheet. */
export const WorksheetsItem = ({ value: worksheets }) => {
  const [openSheet, setOpenSheet] = useState(null);
  // A draft that its author has not edited yet has no stored result.
  if (!worksheets) {
    return null;
  }
  const emptyText = worksheets.regionCode ? 'No result' : 'Not calculated';
  const sheetProps = { worksheets, onClose: () => setOpenSheet(null) };
  return (
    <View style={styles.field}>
      <View style={styles.tiles}>
        <ResultTile
          label="Dominance test"
          result={describeDominance(worksheets)}
          emptyText={emptyText}
          onPress={() => setOpenSheet('dominance')}
        />
        <ResultTile
          label="Prevalence index"
          result={describePrevalence(worksheets)}
          emptyText={emptyText}
          onPress={() => setOpenSheet('prevalence')}
        />
      </View>
      {worksheets.notes.length > 0 && (
        <Notice message={worksheets.notes.join(' ')} />
      )}
      {openSheet === 'dominance' && <DominanceSheet {...sheetProps} />}
      {openSheet === 'prevalence' && <PrevalenceSheet {...sheetProps} />}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: CARD_GAP },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  tile: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  fullWidthTile: { flexBasis: '100%' },
  card: { flexGrow: 1, gap: 4 },
  labelRow: { flexDirection: 'row', alignItems: 'center', marginRight: -6 },
  label: { flex: 1 },
  badge: { alignSelf: 'flex-start', maxWidth: '100%' },
});
