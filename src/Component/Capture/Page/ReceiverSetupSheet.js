import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../../../Control/AppText';
import { Badge } from '../../../Control/Badge';
import { SheetButton } from '../../../Control/ConfirmSheet';
import { Sheet } from '../../../Control/Sheet';
import { listSetupSteps } from '../../../Domain/Position/receivers';

export const ReceiverSetupSheet = ({ receiver, onClose }) => (
  <Sheet title={`Set up ${receiver.name}`} onClose={onClose}>
    {listSetupSteps(receiver, Platform.OS).map((step, index) => (
      <View key={step} style={styles.step}>
        <Badge label={String(index + 1)} tone="success" style={styles.number} />
        <AppText style={styles.text}>{step}</AppText>
      </View>
    ))}
    <SheetButton label="Done" variant="tonal" />
  </Sheet>
);

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  number: { minWidth: 30 },
  text: { flex: 1, paddingTop: 2 },
});
