import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../Control/AppText';
import { formatValue } from '../../../Domain/Form/formatValue';
import { joinDetails } from '../../../Utils/format';
import { CaptureButton } from '../../Capture/Item/CaptureButton';
import { NotRecorded } from '../../Survey/Item/ReadOnlyValue';
import { DrawingView } from './DrawingView';
import { RemoveButton } from './RemoveButton';

export const SignatureItem = ({
  field,
  path,
  value,
  isReadOnly,
  hasError,
  onChange,
}) => {
  const navigation = useNavigation();
  const { label, help } = field;
  if (!value) {
    return isReadOnly ? (
      <NotRecorded />
    ) : (
      <CaptureButton
        field={field}
        icon="draw-pen"
        label="Sign"
        hasError={hasError}
        onPress={() => navigation.navigate('Signature', { path, label, help })}
      />
    );
  }
  return (
    <>
      {isReadOnly && Boolean(help) && (
        <AppText variant="caption" color="secondaryText">
          {help}
        </AppText>
      )}
      <DrawingView
        drawing={value}
        label={`Signature of ${value.name}`}
        style={styles.signature}
      />
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="bodyStrong">
            {joinDetails(value.name, value.title)}
          </AppText>
          <AppText variant="secondary" color="secondaryText">
            Signed {formatValue({ type: 'dateTime' }, value.signedAt)}
          </AppText>
        </View>
        {!isReadOnly && (
          <RemoveButton field={field} onRemove={() => onChange(null)} />
        )}
      </View>
      {!isReadOnly && (
        <AppText variant="caption" color="secondaryText">
          Changing an answer clears this signature.
        </AppText>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  signature: { height: 128 },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});
