import { View } from 'react-native';
import { TONES } from '../Themes/colors';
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

const useStyles = createStyles(() => ({
  tile: {
    width: 48,
    height: 48,
    borderRadius: RADIUS.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
