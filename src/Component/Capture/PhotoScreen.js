import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../Control/AppText';
import { Footer } from '../../Control/Footer';
import { Header } from '../../Control/Header';
import { IconButton } from '../../Control/IconButton';
import { Screen } from '../../Control/Screen';
import {
  formatDirection,
  formatPhotoPosition,
  formatTakenAt,
} from '../../Domain/Media/photoDetails';
import { useFormSelector } from '../../Hooks/useOpenForm';
import { joinDetails } from '../../Utils/format';
import { SaveErrorBanner } from '../Survey/Page/SaveErrorBanner';
import { MediaFileView } from './Page/MediaFileView';
import { PhotoSheets } from './Page/PhotoSheets';
import { ZoomableImage } from './Page/ZoomableImage';
import { useFieldPhotos } from './usePhotos';

const PhotoDescription = ({ photo }) => (
  <ScrollView style={styles.description}>
    {Boolean(photo.caption) && (
      <AppText variant="bodyStrong" style={styles.text}>
        {photo.caption}
      </AppText>
    )}
    <AppText
      selectable
      variant="secondary"
      color="secondaryText"
      style={styles.text}
    >
      {[
        formatDirection(photo),
        formatTakenAt(photo),
        formatPhotoPosition(photo),
      ]
        .filter(Boolean)
        .join('\n')}
    </AppText>
  </ScrollView>
);

/** The full-screen viewer for the photos of the field at route.params.path. */
export const PhotoScreen = ({ navigation, route }) => {
  const { path, label } = route.params;
  const photos = useFieldPhotos(path);
  const surveyName = useFormSelector(form => form.survey.name);
  const isEditable = useFormSelector(form => form.isEditable);
  const [openSheet, setOpenSheet] = useState(null);
  const index = Math.min(route.params.index, photos.length - 1);
  const photo = photos[index];

  useEffect(() => {
    if (!photo) {
      navigation.goBack();
    }
  }, [navigation, photo]);

  if (!photo) {
    return <Screen />;
  }

  const showNeighbor = offset =>
    photos[index + offset] && navigation.setParams({ index: index + offset });

  const renderArrow = (offset, icon, arrowLabel) =>
    photos.length > 1 && (
      <IconButton
        icon={icon}
        label={arrowLabel}
        color="primary"
        disabled={!photos[index + offset]}
        onPress={() => showNeighbor(offset)}
      />
    );

  const isSketch = photo.kind === 'drawing';
  const title = isSketch ? 'Sketch' : `Photo ${index + 1} of ${photos.length}`;
  return (
    <Screen>
      <Header
        title={title}
        subtitle={joinDetails(surveyName, label)}
        action={
          isEditable &&
          !isSketch && {
            icon: 'pencil-outline',
            label: 'Edit photo',
            onPress: () => setOpenSheet({ name: 'details', photoId: photo.id }),
          }
        }
        onClose={navigation.goBack}
      />
      <SaveErrorBanner />
      <MediaFileView key={photo.id} owner={photo}>
        {uri => (
          <ZoomableImage
            uri={uri}
            label={photo.caption || title}
            onSwipe={showNeighbor}
          />
        )}
      </MediaFileView>
      <Footer>
        <View style={styles.row}>
          {renderArrow(-1, 'chevron-left', 'Previous photo')}
          <PhotoDescription photo={photo} />
          {renderArrow(1, 'chevron-right', 'Next photo')}
        </View>
      </Footer>
      {openSheet && (
        <PhotoSheets
          path={path}
          openSheet={openSheet}
          onChange={setOpenSheet}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -12 },
  description: { flex: 1, maxHeight: 160, paddingHorizontal: 4 },
  text: { textAlign: 'center' },
});
