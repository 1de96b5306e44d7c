import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../Control/IconButton';

/** Moves the item at index, of count, one step. onMove receives its new index. */
export const MoveButtons = ({ label, index, count, onMove }) => (
  <View style={styles.buttons}>
    <IconButton
      icon="arrow-up"
      color="primary"
      label={`Move ${label} up`}
      disabled={index === 0}
      onPress={() => onMove(index - 1)}
    />
    <IconButton
      icon="arrow-down"
      color="primary"
      label={`Move ${label} down`}
      disabled={index === count - 1}
      onPress={() => onMove(index + 1)}
    />
  </View>
);

const styles = StyleSheet.create({ buttons: { flexDirection: 'row' } });
