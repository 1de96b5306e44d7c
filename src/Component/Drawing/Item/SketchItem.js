import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../Control/Button';
import { RowCard } from '../../../Control/Card';
import { PhotoRow } from '../../Capture/Item/PhotoRow';
import { useFieldPhotos } from '../../Capture/usePhotos';
import { NotRecorded } from '../../Survey/Item/ReadOnlyValue';
import { AddSketchButton } from './AddSketchButton';
import { DrawingView } from './DrawingView';
import { RemoveButton } from './RemoveButton';

export const SketchItem = ({
  field,
  path,
  value,
  isReadOnly,
  hasError,
  onChange,
}) => {
  const navigation = useNavigation();
  const [photo] = useFieldPhotos(path);
  const { label } = field;
  const removeButton = !isReadOnly && (
    <RemoveButton field={field} onRemove={() => onChange(null)} />
  );

  if (photo) {
    return (
      <RowCard>
        <PhotoRow
          photo={photo}
          name="Paper sketch"
          onPress={() =>
            navigation.navigate('Photo', { path, label, index: 0 })
          }
        >
          {removeButton}
        </PhotoRow>
      </RowCard>
    );
  }
  if (!value?.strokes) {
    return isReadOnly ? (
      <NotRecorded />
    ) : (
      <AddSketchButton field={field} path={path} hasError={hasError} />
    );
  }
  return (
    <>
      <DrawingView
        drawing={value}
        label={label}
        style={[styles.sketch, { aspectRatio: value.width / value.height }]}
      />
      {!isReadOnly && (
        <View style={styles.buttons}>
          <Button
            variant="tonal"
            icon="draw"
            label="Edit sketch"
            style={styles.editButton}
            onPress={() => navigation.navigate('Sketch', { path, label })}
          />
          {removeButton}
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  sketch: { width: '100%', maxWidth: 400, alignSelf: 'center' },
  buttons: { flexDirection: 'row', gap: 8, marginTop: 6 },
  editButton: { flex: 1 },
});
