import { useImperativeHandle } from 'react';
import {
  Camera,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';
import { importFile } from './files';

/** The viewfinder. ref.takePhoto({ flashMode }) resolves to a temporary { path, name, sizeBytes }. */
export const CameraView = ({ ref, isActive, style, onReady, onError }) => {
  const hasFlash = useCameraDevice('back')?.hasFlash;
  // The default format on iOS is HEIC.
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    quality: 0.85,
  });

  useImperativeHandle(ref, () => ({
    takePhoto: async ({ flashMode }) => {
      const { filePath } = await photoOutput.capturePhotoToFile(
        { flashMode: hasFlash ? flashMode : 'off' },
        {},
      );
      return importFile(filePath, 'Photo.jpg');
    },
  }));

  return (
    <Camera
      device="back"
      outputs={[photoOutput]}
      isActive={isActive}
      style={style}
      resizeMode="contain"
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onStarted={onReady}
      onError={onError}
    />
  );
};
