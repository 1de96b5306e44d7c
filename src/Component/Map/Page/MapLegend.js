import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../Control/AppText';
import { Card } from '../../../Control/Card';
import { SectionLabel } from '../../../Control/SectionLabel';
import { SURVEY_STATUSES } from '../../../Domain/Survey/statuses';
import { CARD_GAP } from '../../../Themes/metrics';
import { useColors } from '../../../Themes/theme';
import { getStatusColor } from '../View/Markers';

/** Explains the colors and shapes of survey markers. */
export const MapLegend = () => {
  const colors = useColors();
  return (
    <View style={styles.legend}>
      <SectionLabel>Surveys on the map</SectionLabel>
      <Card style={styles.card}>
        <View style={styles.statuses}>
          {Object.entries(SURVEY_STATUSES).map(([status, { label }]) => (
            <View key={status} style={styles.status}>
              <View
                style={[
                  styles.dot,
                  { backgroundColor: getStatusColor(colors, status) },
                ]}
              />
              <AppText variant="secondary">{label}</AppText>
            </View>
          ))}
        </View>
        <AppText variant="caption" color="secondaryText">
          A circle is a point, and a square is a flagged boundary or line.
        </AppText>
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  legend: { gap: 8, marginTop: CARD_GAP },
  card: { gap: 12 },
  statuses: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 8 },
  status: {
    minWidth: '50%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  dot: { width: 14, height: 14, borderRadius: 7 },
});
