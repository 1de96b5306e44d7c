import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { RADIUS, SCREEN_MARGIN } from '../Themes/metrics';
import { createStyles } from '../Themes/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const FOOTER_CLEARANCE = 152;

const ToastCard = ({ type, text1, isVisible, hide, props: { action } }) => {
  const styles = useStyles();
  if (!isVisible) {
    return null;
  }
  const isError = type === 'error';
  return (
    <View role="alert" style={[styles.toast, isError && styles.error]}>
      <Icon
        name={isError ? 'alert-circle-outline' : 'check-circle-outline'}
        size={22}
        color={isError ? 'surface' : 'inversePrimary'}
      />
      <AppText variant="label" color="surface" style={styles.message}>
        {text1}
      </AppText>
      {action && (
        <Touchable
          aria-label={action.label}
          style={styles.action}
          onPress={() => {
            hide();
            action.onPress();
          }}
        >
          <AppText variant="bodyStrong" color="inversePrimary">
            {action.label}
          </AppText>
        </Touchable>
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
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: SCREEN_MARGIN,
    paddingHorizontal: 16,
    borderRadius: RADIUS.card,
    backgroundColor: colors.text,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  error: { backgroundColor: colors.errorText },
  message: { flexShrink: 1, paddingVertical: 14 },
  action: { alignItems: 'flex-end', justifyContent: 'center', paddingLeft: 8 },
}));
