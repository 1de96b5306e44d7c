import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../Control/Button';
import { useLibraryImport } from '../usePhotos';
import { ImportNotices } from './ImportNotices';

export const AddPhotoButtons = ({ field: { label }, path }) => {
  const navigation = useNavigation();
  const libraryImport = useLibraryImport(path, 'photo');
  return (
    <View style={styles.container}>
      <ImportNotices {...libraryImport} />
      <View style={styles.buttons}>
        <Button
          variant="tonal"
          icon="camera-outline"
          label="Camera"
          aria-label={`Camera: ${label}`}
          style={styles.button}
          onPress={() =>
            navigation.navigate('Camera', { path, label, kind: 'photo' })
          }
        />
        <Button
          variant="tonal"
          icon="image-multiple-outline"
          label="Library"
          aria-label={`Library: ${label}`}
          isBusy={libraryImport.isImporting}
          style={styles.button}
          onPress={libraryImport.pickPhotos}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: 12, paddingHorizontal: 16, paddingVertical: 12 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  button: { flexGrow: 1, paddingHorizontal: 12 },
});
