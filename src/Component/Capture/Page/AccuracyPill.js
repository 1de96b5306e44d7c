import { StyleSheet } from 'react-native';
import { Badge } from '../../../Control/Badge';
import { Touchable } from '../../../Control/Touchable';
import { summarizeGnss } from '../../../Domain/Position/status';
import { RADIUS } from '../../../Themes/metrics';

/** gnss is the result of useGnss. */
export const AccuracyPill = ({ gnss, style, onPress }) => {
  const summary = summarizeGnss(gnss);
  return (
    <Touchable
      aria-label={`Position: ${summary.label}`}
      style={[styles.target, style]}
      onPress={onPress}
    >
      <Badge {...summary} style={styles.pill} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  pill: { minHeight: 36, paddingHorizontal: 14, borderRadius: RADIUS.pill },
});
