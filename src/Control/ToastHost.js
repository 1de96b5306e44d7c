import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { TONES } from '../Themes/colors';
import { RADIUS } from '../Themes/metrics';
import { createStyles, useColors } from '../Themes/theme';
import { AppText } from './AppText';
import { Button } from './Button';

const FOOTER_CLEARANCE = 132;

const ToastCard = ({ type, text1, isVisible, hide, props: { action } }) => {
  const styles = useStyles();
  const borderLeftColor = useColors()[TONES[type].text];
  if (!isVisible) {
    return null;
  }
  return (
    <View role="alert" style={[styles.toast, { borderLeftColor }]}>
      <AppText variant="label" style={styles.message}>
        {text1}
      </AppText>
      {action && (
        <Button
          variant="text"
          label={action.label}
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
};

const renderToast = toast => <ToastCard {...toast} />;
const TOAST_CONFIG = {
  success: renderToast,
  error: renderToast,
  info: renderToast,
};

export const ToastHost = () => {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + FOOTER_CLEARANCE}
    />
  );
};

const useStyles = createStyles(colors => ({
  toast: {
    width: '92%',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderLeftWidth: 6,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  message: { flex: 1, padding: 16 },
}));
