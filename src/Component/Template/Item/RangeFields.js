import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../Control/AppText';
import { FieldFrame } from '../../../Control/FieldFrame';
import { NumberBox } from '../../../Control/NumberBox';

/** A minimum and a maximum side by side, stored in field under minKey and maxKey. */
export const RangeFields = ({
  field,
  label,
  minKey,
  maxKey,
  error,
  onChange,
  ...numberBoxProps
}) => {
  const renderLimit = (limitLabel, key) => (
    <NumberBox
      {...numberBoxProps}
      label={limitLabel}
      placeholder={limitLabel}
      value={field[key]}
      hasError={Boolean(error)}
      style={styles.limit}
      onChange={value => onChange({ [key]: value ?? undefined })}
    />
  );
  return (
    <FieldFrame label={label} error={error}>
      <View style={styles.row}>
        {renderLimit('Minimum', minKey)}
        <AppText color="secondaryText">to</AppText>
        {renderLimit('Maximum', maxKey)}
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  limit: { flex: 1 },
});
