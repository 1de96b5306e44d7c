import { View } from 'react-native';
import { TONES } from '../Themes/colors';
import { useIsCompact } from '../Themes/layout';
import { RADIUS } from '../Themes/metrics';
import { createStyles, useColors } from '../Themes/theme';
import { Icon } from './Icon';

export const IconTile = ({ icon, tone = 'success' }) => {
  const styles = useStyles();
  const backgroundColor = useColors()[TONES[tone].fill];
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <Icon name={icon} color={TONES[tone].text} />
    </View>
  );
};

/** An IconTile that only decorates its row, and leaves its room to the text on a compact screen. */
export const OptionalIconTile = iconTileProps =>
  useIsCompact() ? null : <IconTile {...iconTileProps} />;

const useStyles = createStyles(() => ({
  tile: {
    width: 48,
    height: 48,
    borderRadius: RADIUS.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
