import { StyleSheet, View } from 'react-native';
import { Button } from '../../Control/Button';

/** Two buttons of equal width. Each argument is that Button's props. */
export const ButtonPair = ({ secondary, primary }) => (
  <View style={styles.pair}>
    <Button {...secondary} variant="tonal" style={styles.button} />
    <Button {...primary} style={styles.button} />
  </View>
);

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: 12 },
  button: { flex: 1, paddingHorizontal: 8 },
});
