import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { useCameraDevice, usePhotoOutput } from 'react-native-vision-camera';
import { CameraView } from './CameraView';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  stat: async () => ({ size: 12 }),
}));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  useCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(),
}));

test.each([
  [true, 'on'],
  [false, 'off'],
])(
  'with hasFlash %s the camera captures with the flash %s',
  async (hasFlash, flashMode) => {
    const capturePhotoToFile = jest.fn(async () => ({
      filePath: '/tmp/a.jpg',
    }));
    usePhotoOutput.mockReturnValue({ capturePhotoToFile });
    useCameraDevice.mockReturnValue({ hasFlash });
    const ref = createRef();
    render(<CameraView ref={ref} />);

    await ref.current.takePhoto({ flashMode: 'on' });

    expect(capturePhotoToFile).toHaveBeenCalledWith({ flashMode }, {});
  },
);
