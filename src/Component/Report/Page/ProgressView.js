import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../../Control/AppText';
import { ProgressBar } from '../../../Control/ProgressBar';
import { useColors } from '../../../Themes/theme';

/** progress runs from 0 to 1, or is null while it is unknown. */
export const ProgressView = ({ title, message, progress }) => {
  const colors = useColors();
  return (
    <View role="status" style={styles.content}>
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <AppText variant="title" style={styles.text}>
        {title}
      </AppText>
      <AppText color="secondaryText" style={styles.text}>
        {progress === null
          ? message
          : `${Math.round(progress * 100)}% downloaded`}
      </AppText>
      {progress !== null && <ProgressBar label={title} progress={progress} />}
    </View>
  );
};

const styles = StyleSheet.create({
  content: {
    flex: 1,
    width: 280,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: 12,
    paddingBottom: 72,
  },
  text: { textAlign: 'center' },
});
