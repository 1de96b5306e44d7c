import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../Control/AppText';
import { formatAcres, formatFeet } from '../../../Domain/Map/boundary';

const Measure = ({ label, text }) => (
  <View accessible style={styles.measure}>
    <AppText variant="caption" color="secondaryText">
      {label}
    </AppText>
    <AppText variant="title" color={text ? 'text' : 'secondaryText'}>
      {text || '–'}
    </AppText>
  </View>
);

/** The area and perimeter of a polygon, or the length of a line. boundary may be null. */
export const BoundaryMeasures = ({ shape, boundary, style }) => {
  const { lengthFt, areaAcres } = boundary ?? {};
  const isPolygon = shape === 'polygon';
  return (
    <View aria-live="polite" style={[styles.row, style]}>
      {isPolygon && (
        <Measure label="Area" text={areaAcres && formatAcres(areaAcres)} />
      )}
      <Measure
        label={isPolygon ? 'Perimeter' : 'Length'}
        text={lengthFt && formatFeet(lengthFt)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  measure: { flexGrow: 1 },
});
