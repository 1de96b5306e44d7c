import { createElement } from 'react';
import { createVirtualFiles, importBytes } from './createVirtualFiles';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff, 0xe0];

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

/**
 * A test sets documentPicker.nextFile or imagePicker.nextFiles to { name, content }, where content
 * is text or bytes, and reads sharing.sharedFiles.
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
        files.writeBytes(targetPath, JPEG_SIGNATURE),
    },
    documentPicker,
    imagePicker,
    sharing: {
      sharedFiles,
      shareFile: async file => {
        sharedFiles.push({ ...file, bytes: await files.readBytes(file.path) });
      },
    },
    PdfView: props => createElement('PdfView', { testID: 'pdf', ...props }),
  };
};
