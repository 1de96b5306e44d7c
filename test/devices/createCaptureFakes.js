import { createElement, useEffect, useImperativeHandle } from 'react';
import { JPEG_BYTES } from '../mediaFiles';
import { createVirtualFiles, importBytes } from './createVirtualFiles';

const createMemoryFiles = ({ httpAdapter, faults }) => {
  const contents = new Map();
  const store = {
    get: path => contents.get(path),
    set: (path, bytes) => {
      if (faults.isStorageFull) {
        throw new Error('ENOSPC: No space left on device');
      }
      contents.set(path, bytes);
    },
    delete: path => contents.delete(path),
    keys: () => contents.keys(),
  };
  const createUri = path => `file:///documents/${path}`;
  return {
    ...createVirtualFiles({ store, httpAdapter, createUri }),
    listPaths: () => [...contents.keys()],
  };
};

const createLocation = () => {
  const subscribers = new Set();
  return {
    subscribers,
    subscribe: subscriber => {
      subscribers.add(subscriber);
      return () => subscribers.delete(subscriber);
    },
    emitReading: overrides =>
      subscribers.forEach(({ onReading }) =>
        onReading({
          lat: 38.412706,
          lon: -121.384519,
          accuracyM: 2.4,
          altitudeM: null,
          timestamp: Date.now(),
          isFromReceiver: false,
          ...overrides,
        }),
      ),
  };
};

const createPermissions = () => {
  const deniedNames = new Set();
  return {
    deniedNames,
    request: async () => {},
    isGranted: async name => !deniedNames.has(name),
    openSettings: async () => {},
  };
};

const createCameraView = files => {
  const CameraView = ({ ref, onReady, ...props }) => {
    useImperativeHandle(ref, () => ({
      takePhoto: () => importBytes(files, 'Photo.jpg', JPEG_BYTES),
    }));
    useEffect(() => {
      onReady();
    }, [onReady]);
    return createElement('CameraView', { testID: 'camera', ...props });
  };
  return CameraView;
};

/**
 * A test sets documentPicker.nextFile or imagePicker.nextFiles to { name, content }, where content
 * is text or bytes, and reads sharing.sharedFiles. It adds 'camera' or 'location' to
 * permissions.deniedNames, and calls location.emitReading.
 */
export const createCaptureFakes = coreDevice => {
  const files = createMemoryFiles(coreDevice);

  const documentPicker = {
    nextFile: null,
    pickFile: async ({ checkFile }) => {
      if (!documentPicker.nextFile) {
        return null;
      }
      const { name, content } = documentPicker.nextFile;
      checkFile?.({ name, sizeBytes: content.length });
      return importBytes(files, name, content);
    },
  };

  const imagePicker = {
    nextFiles: [],
    isDenied: false,
    pickImages: async () => ({
      isDenied: imagePicker.isDenied,
      files: await Promise.all(
        imagePicker.nextFiles.map(({ name, content }) =>
          importBytes(files, name, content),
        ),
      ),
    }),
  };

  const sharedFiles = [];

  return {
    files,
    images: {
      saveAsJpeg: (sourcePath, targetPath) =>
        files.writeBytes(targetPath, JPEG_BYTES),
    },
    documentPicker,
    imagePicker,
    sharing: {
      sharedFiles,
      shareFile: async file => {
        sharedFiles.push({ ...file, bytes: await files.readBytes(file.path) });
      },
    },
    location: createLocation(),
    permissions: createPermissions(),
    CameraView: createCameraView(files),
    PdfView: props => createElement('PdfView', { testID: 'pdf', ...props }),
  };
};
