import { useIsFocused, useNavigation } from '@react-navigation/native';
import moment from 'moment';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useDevice } from '../../../Context/DeviceContext';
import { IconButton } from '../../../Control/IconButton';
import { Banner } from '../../../Control/Notice';
import { getPhotoPosition } from '../../../Domain/Position/status';
import { useGnss } from '../../../Hooks/useGnss';
import { useIsForeground } from '../../../Hooks/useIsForeground';
import { SCREEN_MARGIN } from '../../../Themes/metrics';
import { createStyles } from '../../../Themes/theme';
import { useDeferredExit } from '../useDeferredExit';
import { usePhotoPositioning } from '../usePhotoPositioning';
import { usePhotoImport } from '../usePhotos';
import { AccuracyPill } from './AccuracyPill';
import { CameraControls } from './CameraControls';
import { GnssStatusSheet } from './GnssStatusSheet';
import { PhotoSheets } from './PhotoSheets';

const FLASH_MODES = {
  off: { icon: 'flash-off', next: 'auto' },
  auto: { icon: 'flash-auto', next: 'on' },
  on: { icon: 'flash', next: 'off' },
};

export const Viewfinder = ({ path, kind, lastPhoto, onError }) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const { CameraView } = useDevice();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const cameraRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [flashMode, setFlashMode] = useState('off');
  const [photoSheet, setPhotoSheet] = useState(null);
  const [isGnssOpen, setIsGnssOpen] = useState(false);
  const gnss = useGnss();
  const position = getPhotoPosition(gnss);
  const requestPosition = usePhotoPositioning(path, position);
  const { importPhotos, isImporting, errors } = usePhotoImport(path, kind);
  useDeferredExit({ isBusy: isImporting, hasFailed: errors.length > 0 });

  const takePhoto = async () => {
    const [photoId] = await importPhotos(
      async () => [await cameraRef.current.takePhoto({ flashMode })],
      { takenAt: moment().format(), ...position },
    );
    if (photoId && kind === 'drawing') {
      navigation.goBack();
    } else if (photoId && !position) {
      requestPosition(photoId);
    }
  };

  return (
    <View style={styles.container}>
      {errors.length > 0 && <Banner tone="error" message={errors[0]} />}
      <View style={styles.toolbar}>
        <AccuracyPill gnss={gnss} onPress={() => setIsGnssOpen(true)} />
        <IconButton
          icon={FLASH_MODES[flashMode].icon}
          label={`Flash ${flashMode}`}
          color="white"
          onPress={() => setFlashMode(FLASH_MODES[flashMode].next)}
        />
      </View>
      <CameraView
        ref={cameraRef}
        isActive={isFocused && isForeground}
        style={styles.camera}
        onReady={() => setIsReady(true)}
        onError={onError}
      />
      <CameraControls
        lastPhoto={lastPhoto}
        isBusy={!isReady || isImporting}
        onEditLastPhoto={() =>
          setPhotoSheet({ name: 'details', photoId: lastPhoto.id })
        }
        onTakePhoto={takePhoto}
        onDone={() => navigation.goBack()}
      />
      {photoSheet && (
        <PhotoSheets
          path={path}
          openSheet={photoSheet}
          onChange={setPhotoSheet}
        />
      )}
      {isGnssOpen && (
        <GnssStatusSheet gnss={gnss} onClose={() => setIsGnssOpen(false)} />
      )}
    </View>
  );
};

const useStyles = createStyles(colors => ({
  container: { flex: 1, backgroundColor: colors.black },
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: 4,
    paddingLeft: SCREEN_MARGIN,
  },
  camera: { flex: 1 },
}));
