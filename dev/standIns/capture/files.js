import { createStore, del, get, keys, set } from 'idb-keyval';
import { createVirtualFiles } from '../../../test/devices/createVirtualFiles';
import { getConditions } from '../../conditions';

/** Keeps files in IndexedDB, so that they survive a reload. */
export const createFiles = httpAdapter => {
  const fileStore = createStore('files', 'files');
  const urisByPath = new Map();

  const store = {
    get: path => get(path, fileStore),
    set: (path, bytes) => {
      if (getConditions().isStorageFull) {
        throw new Error('ENOSPC: No space left on device');
      }
      urisByPath.delete(path);
      return set(path, bytes, fileStore);
    },
    delete: path => del(path, fileStore),
    keys: () => keys(fileStore),
  };

  const createUri = (path, bytes) => {
    if (!urisByPath.has(path)) {
      urisByPath.set(path, URL.createObjectURL(new Blob([bytes])));
    }
    return urisByPath.get(path);
  };

  return createVirtualFiles({ store, httpAdapter, createUri });
};
