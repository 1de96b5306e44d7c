import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import { importBytes } from '../../../test/devices/createVirtualFiles';
import { drawLandscape, LANDSCAPE_SIZE } from './drawLandscape';
import { encodeJpeg } from './images';

const JPEG_QUALITY = 85;
const CANVAS_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'contain',
};

/** The viewfinder shows a drawn marsh, and another one after each photo. */
export const createCameraView = files => {
  let photoCount = 0;

  const CameraView = ({ ref, style, onReady }) => {
    const canvasRef = useRef(null);
    const [seed, setSeed] = useState(photoCount);

    useEffect(() => drawLandscape(canvasRef.current, seed), [seed]);
    useEffect(() => {
      onReady();
    }, [onReady]);

    useImperativeHandle(ref, () => ({
      takePhoto: async () => {
        const bytes = await encodeJpeg(canvasRef.current, JPEG_QUALITY);
        photoCount += 1;
        setSeed(photoCount);
        return importBytes(files, 'Photo.jpg', bytes);
      },
    }));

    return (
      <View style={style}>
        <canvas ref={canvasRef} {...LANDSCAPE_SIZE} style={CANVAS_STYLE} />
      </View>
    );
  };
  return CameraView;
};
