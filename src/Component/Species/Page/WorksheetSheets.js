import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../Control/AppText';
import { Divider } from '../../../Control/Card';
import { SheetButton } from '../../../Control/ConfirmSheet';
import { Sheet } from '../../../Control/Sheet';
import { RatingBadge } from '../Item/RatingBadge';

const describeTest = isMet => (isMet ? 'Met' : 'Not met');

const ValueRow = ({ label, value }) => (
  <View style={styles.row}>
    <AppText color="secondaryText" style={styles.grow}>
      {label}
    </AppText>
    <AppText variant="bodyStrong">{value}</AppText>
  </View>
);

const WorksheetSheet = ({ title, rule, onClose, children }) => (
  <Sheet title={title} onClose={onClose}>
    {children}
    <AppText variant="caption" color="secondaryText">
      {rule}
    </AppText>
    <SheetButton variant="tonal" label="Done" />
  </Sheet>
);

export const DominanceSheet = ({ worksheets, onClose }) => (
  <WorksheetSheet
    title="Dominance test"
    rule="Dominants are the most abundant species that together exceed 50% of a stratum’s cover, and any other with 20% of it. The test passes when more than half are OBL, FACW or FAC."
    onClose={onClose}
  >
    {worksheets.strata.flatMap(stratum =>
      stratum.rows
        .filter(row => row.isDominant)
        .map(row => (
          <View key={stratum.key + row.scientificName} style={styles.row}>
            <View style={styles.grow}>
              <AppText variant="scientific">{row.scientificName}</AppText>
              <AppText variant="secondary" color="secondaryText">
                {`${stratum.label} · ${row.coverPct} of ${stratum.totalCoverPct}`}
              </AppText>
            </View>
            <RatingBadge status={row.indicatorStatus} />
          </View>
        )),
    )}
    <Divider />
    <ValueRow
      label="OBL, FACW or FAC dominants (A)"
      value={worksheets.hydrophyticDominantCount}
    />
    <ValueRow label="All dominants (B)" value={worksheets.dominantCount} />
    <ValueRow label="A ÷ B" value={`${worksheets.dominancePct}%`} />
    {worksheets.rapidTestMet !== null && (
      <ValueRow
        label="Rapid test"
        value={describeTest(worksheets.rapidTestMet)}
      />
    )}
    <ValueRow
      label="FAC-neutral test (hydrology)"
      value={describeTest(worksheets.facNeutralMet)}
    />
  </WorksheetSheet>
);

export const PrevalenceSheet = ({ worksheets, onClose }) => (
  <WorksheetSheet
    title="Prevalence index"
    rule="Every rated species in every stratum counts. An index of 3.0 or less is hydrophytic. The Corps uses it only when the dominance test fails and hydric soil and wetland hydrology are present."
    onClose={onClose}
  >
    {worksheets.prevalenceRows.map(({ status, coverPct, weight, product }) => (
      <View key={status} style={styles.row}>
        <View style={styles.status}>
          <RatingBadge status={status} />
        </View>
        <View style={styles.grow}>
          <ValueRow label={`${coverPct}% × ${weight}`} value={product} />
        </View>
      </View>
    ))}
    <Divider />
    <ValueRow label="Total cover (A)" value={worksheets.prevalenceCoverTotal} />
    <ValueRow
      label="Weighted total (B)"
      value={worksheets.prevalenceWeightedTotal}
    />
    <ValueRow label="B ÷ A" value={worksheets.prevalenceIndex?.toFixed(2)} />
  </WorksheetSheet>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  grow: { flex: 1 },
  status: { minWidth: 64 },
});
