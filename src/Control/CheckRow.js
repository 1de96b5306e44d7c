import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** isInset pads the row for a RowCard. */
export const CheckRow = ({
  label,
  description,
  isChecked,
  isInset,
  trailing,
  onChange,
}) => (
  <Touchable
    role="checkbox"
    aria-label={label}
    aria-checked={isChecked}
    style={[styles.row, isInset && styles.inset]}
    onPress={() => onChange(!isChecked)}
  >
    <Icon
      name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      color={isChecked ? 'primary' : 'inputBorder'}
    />
    <View style={styles.texts}>
      <AppText>{label}</AppText>
      {Boolean(description) && (
        <AppText variant="caption" color="secondaryText">
          {description}
        </AppText>
      )}
    </View>
    {trailing}
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 6,
  },
  inset: { paddingHorizontal: 16, paddingVertical: 10 },
  texts: { flex: 1 },
});
