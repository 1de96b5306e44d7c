import { StyleSheet, View } from 'react-native';
import { Button } from '../../../Control/Button';
import { Footer } from '../../../Control/Footer';

/** The footer of a screen that edits one row. Without onAddAnother it has only Done. */
export const RowFooter = ({ onAddAnother, onDone }) => (
  <Footer>
    <View style={styles.buttons}>
      {onAddAnother && (
        <Button
          label="Add another"
          variant="tonal"
          style={styles.button}
          onPress={onAddAnother}
        />
      )}
      <Button label="Done" style={styles.button} onPress={() => onDone()} />
    </View>
  </Footer>
);

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 12 },
  button: { flex: 1, paddingHorizontal: 8 },
});
