import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../Control/AppText';
import { PickerBox } from '../../../Control/PickerBox';
import { findNearestChip } from '../../../Domain/Munsell/chips';
import { joinDetails } from '../../../Utils/format';
import { NotRecorded } from '../../Survey/Item/ReadOnlyValue';
import { Swatch } from './Swatch';

export const MunsellItem = ({
  field,
  path,
  value,
  isReadOnly,
  hasError,
  onChange,
}) => {
  const navigation = useNavigation();
  const chip = findNearestChip(value);
  const swatch = chip && <Swatch chip={chip} />;
  const text = joinDetails(value, chip?.name);

  if (!isReadOnly) {
    return (
      <PickerBox
        label={field.label}
        icon="palette-outline"
        leading={swatch}
        text={text}
        placeholder="Choose a color"
        hasError={hasError}
        onPress={() => navigation.navigate('MunsellPicker', { path })}
        onClear={() => onChange(null)}
      />
    );
  }
  return value ? (
    <View style={styles.row}>
      {swatch}
      <AppText selectable style={styles.text}>
        {text}
      </AppText>
    </View>
  ) : (
    <NotRecorded />
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
});
