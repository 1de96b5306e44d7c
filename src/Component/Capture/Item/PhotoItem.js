import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../Control/IconButton';
import { ListRow } from '../../../Control/ListRow';
import { moveId } from '../../../Domain/Media/photoDetails';
import { formatCount } from '../../../Utils/format';
import { FieldCard } from '../../Survey/Item/FieldCard';
import { NotRecorded } from '../../Survey/Item/ReadOnlyValue';
import { PhotoSheets } from '../Page/PhotoSheets';
import { useFieldPhotos } from '../usePhotos';
import { AddPhotoButtons } from './AddPhotoButtons';
import { PhotoRow } from './PhotoRow';

export const PhotoItem = ({
  field,
  path,
  value,
  isReadOnly,
  hasError,
  onChange,
}) => {
  const navigation = useNavigation();
  const photos = useFieldPhotos(path);
  const [openSheet, setOpenSheet] = useState(null);
  const [isReordering, setIsReordering] = useState(false);

  const renderButtons = ({ id }, index) =>
    isReordering ? (
      <>
        <IconButton
          icon="arrow-up"
          label={`Move photo ${index + 1} up`}
          color="primary"
          disabled={index === 0}
          onPress={() => onChange(moveId(value, id, -1))}
        />
        <IconButton
          icon="arrow-down"
          label={`Move photo ${index + 1} down`}
          color="primary"
          disabled={index === photos.length - 1}
          onPress={() => onChange(moveId(value, id, 1))}
        />
      </>
    ) : (
      <IconButton
        icon="pencil-outline"
        label={`Edit photo ${index + 1}`}
        onPress={() => setOpenSheet({ name: 'details', photoId: id })}
      />
    );

  return (
    <>
      <FieldCard
        field={field}
        detail={photos.length > 0 && formatCount(photos.length, 'photo')}
        isReadOnly={isReadOnly}
        hasError={hasError}
      >
        {photos.map((photo, index) => (
          <PhotoRow
            key={photo.id}
            photo={photo}
            name={`Photo ${index + 1}`}
            isReordering={isReordering && photos.length > 1}
            onPress={() =>
              navigation.navigate('Photo', { path, index, label: field.label })
            }
          >
            {!isReadOnly && renderButtons(photo, index)}
          </PhotoRow>
        ))}
        {isReadOnly && photos.length === 0 && (
          <NotRecorded style={styles.notRecorded} />
        )}
        {!isReadOnly && photos.length > 1 && (
          <ListRow
            icon={isReordering ? 'check' : 'swap-vertical'}
            title={isReordering ? 'Done reordering' : 'Reorder'}
            color="primary"
            trailing={null}
            onPress={() => setIsReordering(!isReordering)}
          />
        )}
        {!isReadOnly && <AddPhotoButtons field={field} path={path} />}
      </FieldCard>
      {openSheet && (
        <PhotoSheets
          path={path}
          openSheet={openSheet}
          onChange={setOpenSheet}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({ notRecorded: { padding: 16 } });
