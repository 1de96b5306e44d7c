import { Badge } from '../../../Control/Badge';
import { Touchable } from '../../../Control/Touchable';
import { summarizeGnss } from '../../../Domain/Position/status';
import { RADIUS } from '../../../Themes/metrics';
import { createStyles } from '../../../Themes/theme';

/** gnss is the result of useGnss. */
export const AccuracyPill = ({ gnss, style, onPress }) => {
  const styles = useStyles();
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

const useStyles = createStyles(colors => ({
  target: { justifyContent: 'center' },
  pill: {
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
}));
