import { ActivityIndicator, ScrollView, View } from 'react-native';
import { TONES } from '../Themes/colors';
import { RADIUS } from '../Themes/metrics';
import { createStyles, useColors } from '../Themes/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Contours } from './Contours';
import { Icon } from './Icon';
import { ProgressBar } from './ProgressBar';

/** A picture, a heading, one sentence and at most one action, given as Button props. */
export const EmptyState = ({
  icon,
  title,
  message,
  action,
  tone = 'success',
  children,
}) => {
  const styles = useStyles();
  const colors = useColors();
  const { fill, text } = TONES[tone];
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <View style={[styles.picture, { backgroundColor: colors[fill] }]}>
        <Contours
          color={colors[text]}
          opacity={0.2}
          viewBox="150 150 170 170"
        />
        <Icon name={icon} size={64} color={text} />
      </View>
      <AppText
        role="heading"
        aria-level={2}
        variant="title"
        style={styles.text}
      >
        {title}
      </AppText>
      <AppText color="secondaryText" style={styles.text}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </ScrollView>
  );
};

export const NoResults = ({ query, onClear }) => (
  <EmptyState
    icon="magnify"
    tone="neutral"
    title="No matches"
    message={`Nothing matches “${query.trim()}”. Check the spelling or try fewer words.`}
    action={{ label: 'Show all', variant: 'tonal', onPress: onClear }}
  />
);

export const ErrorState = ({
  title = 'This could not be loaded',
  message,
  onRetry,
}) => (
  <EmptyState
    icon="alert-circle-outline"
    tone="error"
    title={title}
    message={message}
    action={{ label: 'Retry', icon: 'refresh', onPress: () => onRetry() }}
  />
);

/** Work that the user waits for. progress runs from 0 to 1, or is null while it is unknown. */
export const ProgressState = ({ icon, title, message, progress }) => {
  const styles = useStyles();
  const colors = useColors();
  const isKnown = progress !== null;
  return (
    <EmptyState
      icon={icon}
      title={title}
      message={isKnown ? `${Math.round(progress * 100)}% downloaded` : message}
    >
      <View style={styles.progress}>
        {isKnown ? (
          <ProgressBar label={title} progress={progress} />
        ) : (
          <ActivityIndicator
            aria-label={title}
            size="large"
            color={colors.primary}
          />
        )}
      </View>
    </EmptyState>
  );
};

const useStyles = createStyles(() => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 24,
    paddingBottom: 72,
  },
  picture: {
    width: 148,
    height: 148,
    marginBottom: 12,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
  },
  text: { width: '100%', maxWidth: 320, textAlign: 'center' },
  action: { marginTop: 12 },
  progress: { width: 240, height: 52, justifyContent: 'center' },
}));
