import { baseTiles } from '../../../src/Device/baseTiles';
import { createSqliteFileOpener } from '../../../test/devices/createSqliteFileOpener';
import { sqlJsPromise } from '../sqlite';

export const createMapStandIns = ({ files }) => ({
  baseTiles,
  openSqliteFile: createSqliteFileOpener(files, () => sqlJsPromise),
});
