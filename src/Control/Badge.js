import { StyleSheet, View } from 'react-native';
import { TONES } from '../Themes/colors';
import { useColors } from '../Themes/theme';
import { MAX_BAR_FONT_SCALE } from '../Themes/typography';
import { AppText } from './AppText';
import { Icon } from './Icon';

export const Badge = ({ label, icon, tone = 'neutral', style }) => {
  const backgroundColor = useColors()[TONES[tone].fill];
  const color = TONES[tone].text;
  return (
    <View style={[styles.badge, { backgroundColor }, style]}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText
        variant="captionStrong"
        color={color}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 17,
  },
  label: { flexShrink: 1 },
});
