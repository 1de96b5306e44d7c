import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../Control/AppText';
import { Card } from '../../../Control/Card';
import { IconTile } from '../../../Control/IconTile';
import { ProgressBar } from '../../../Control/ProgressBar';

/** The headline of a sync or a download. progress runs from 0 to 1. */
export const StatusCard = ({
  tone = 'info',
  icon,
  title,
  message,
  progress,
}) => (
  <Card role="status">
    <View style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <AppText variant="header">{title}</AppText>
        <AppText variant="secondary" color="secondaryText">
          {message}
        </AppText>
      </View>
    </View>
    {progress !== undefined && (
      <ProgressBar label={title} progress={progress} />
    )}
  </Card>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
});
