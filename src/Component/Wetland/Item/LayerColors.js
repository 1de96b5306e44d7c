import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { findNearestChip } from '../../../Domain/Munsell/chips';
import { createStyles } from '../../../Themes/theme';

const MIN_SPOT_COUNT = 3;
const MAX_SPOT_COUNT = 50;
const SPOTS_PER_PERCENT = 1.8;
// Steps of the R2 low-discrepancy sequence, which scatters spots evenly and the same way each time.
const X_STEP = 0.7548776662;
const Y_STEP = 0.569840291;

const renderSpots = (feature, featureIndex) => {
  const chip = findNearestChip(feature.color);
  if (!chip || !(feature.pct > 0)) {
    return null;
  }
  const spotCount = Math.min(
    MIN_SPOT_COUNT + Math.round(feature.pct * SPOTS_PER_PERCENT),
    MAX_SPOT_COUNT,
  );
  return Array.from({ length: spotCount }, (_, index) => {
    const step = featureIndex * MAX_SPOT_COUNT + index + 1;
    return (
      <Circle
        key={step}
        cx={`${((step * X_STEP) % 1) * 100}%`}
        cy={`${((step * Y_STEP) % 1) * 100}%`}
        r={1.75 + (step % 3) * 0.75}
        fill={chip.hex}
      />
    );
  });
};

/** One layer of the drawn profile: its matrix colors side by side, spotted with its redox colors. */
export const LayerColors = ({ layer }) => {
  const styles = useStyles();
  const matrices = [
    { chip: findNearestChip(layer.matrixColor), pct: layer.matrixPct },
    {
      chip: findNearestChip(layer.secondMatrixColor),
      pct: layer.secondMatrixPct,
    },
  ];
  return (
    <View aria-hidden style={styles.column}>
      {matrices.map(
        ({ chip, pct }, index) =>
          chip && (
            <View
              key={index}
              style={{
                flex: Math.max(Number(pct) || 0, 1),
                backgroundColor: chip.hex,
              }}
            />
          ),
      )}
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          {layer.redox?.flatMap(renderSpots)}
        </Svg>
      </View>
    </View>
  );
};

const useStyles = createStyles(colors => ({
  column: {
    width: 56,
    flexDirection: 'row',
    alignSelf: 'stretch',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.neutralFill,
  },
}));
