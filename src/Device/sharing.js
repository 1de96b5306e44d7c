import {
  CachesDirectoryPath,
  copyFile,
  mkdir,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { sanitizeFileName } from '../Domain/Media/paths';
import { createId } from '../Utils/ids';
import { toAbsolutePath } from './files';

export const sharing = {
  /** Opens the share sheet for the file at path. Recipients see name. Canceling is not an error. */
  shareFile: async ({ path, name, mime }) => {
    // The library's Android file provider covers the caches directory but not the documents one.
    const directory = `${CachesDirectoryPath}/shared/${createId()}`;
    const sharedPath = `${directory}/${sanitizeFileName(name)}`;
    await mkdir(directory);
    await copyFile(toAbsolutePath(path), sharedPath);
    await Share.open({
      url: encodeURI(`file://${sharedPath}`),
      type: mime,
      failOnCancel: false,
    });
  },
};
