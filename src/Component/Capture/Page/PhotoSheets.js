import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText } from '../../../Control/AppText';
import { ConfirmSheet, SheetButton } from '../../../Control/ConfirmSheet';
import { Sheet } from '../../../Control/Sheet';
import { TextField } from '../../../Control/TextField';
import {
  formatPhotoPosition,
  formatTakenAt,
  MAX_CAPTION_LENGTH,
} from '../../../Domain/Media/photoDetails';
import { useFieldValue, useFormSelector } from '../../../Hooks/useOpenForm';
import { changePhoto } from '../../../Redux/captureThunks';
import { changeField } from '../../../Redux/openSurveyThunks';
import { setIncluded } from '../../../Utils/collections';
import { PhotoThumbnail } from '../Item/PhotoThumbnail';
import { DirectionField } from './DirectionField';

const THUMBNAIL_SIZE = 64;

const DetailsSheet = ({ photo, onChange, onDelete, onClose }) => (
  <Sheet title="Photo details" onClose={onClose}>
    <View style={styles.row}>
      <PhotoThumbnail photo={photo} size={THUMBNAIL_SIZE} />
      <View style={styles.fill}>
        <AppText variant="label">{formatTakenAt(photo)}</AppText>
        <AppText variant="secondary" color="secondaryText">
          {formatPhotoPosition(photo)}
        </AppText>
      </View>
    </View>
    <TextField
      label="Caption"
      placeholder="What the photo shows"
      value={photo.caption}
      maxLength={MAX_CAPTION_LENGTH}
      returnKeyType="done"
      onChangeText={caption => onChange({ caption })}
    />
    <DirectionField
      initialBearingDeg={photo.bearingDeg}
      onChange={bearingDeg => onChange({ bearingDeg })}
    />
    <View style={styles.row}>
      <SheetButton
        variant="danger"
        icon="trash-can-outline"
        label="Delete"
        onPress={onDelete}
      />
      <SheetButton label="Done" style={styles.fill} />
    </View>
  </Sheet>
);

/** Edits a photo of the field at path. openSheet is { name: 'details' or 'delete', photoId }. */
export const PhotoSheets = ({
  path,
  openSheet: { name, photoId },
  onChange,
}) => {
  const dispatch = useDispatch();
  const photoIds = useFieldValue(path);
  const photo = useFormSelector(form => form.context.photos[photoId]);

  return name === 'details' ? (
    <DetailsSheet
      photo={photo}
      onChange={changes => dispatch(changePhoto(path, photoId, changes))}
      onDelete={() => onChange({ name: 'delete', photoId })}
      onClose={() => onChange(null)}
    />
  ) : (
    <ConfirmSheet
      isDestructive
      title="Delete this photo?"
      message="Its caption, direction and position go with it."
      confirmLabel="Delete photo"
      onConfirm={() =>
        dispatch(changeField(path, setIncluded(photoIds, photoId, false)))
      }
      onClose={() => onChange(null)}
    />
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  fill: { flex: 1 },
});
