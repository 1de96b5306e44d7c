import { createId } from '../Utils/ids';
import { baseTiles } from './baseTiles';
import { openConnection } from './sqlite';

/**
 * Opens the SQLite file at path, relative to the document directory, in place. The file must exist,
 * because on iOS a failed open never calls back. The connection returns each BLOB as base64 text.
 */
const openSqliteFile = path =>
  // The library shares one connection among all who use the same name.
  openConnection({
    name: createId(),
    createFromLocation: path,
    readOnly: true,
  });

export const createMapAdapters = () => ({ baseTiles, openSqliteFile });
