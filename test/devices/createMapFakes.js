import initSqlJs from 'sql.js';
import { fakeBaseTiles } from '../../dev/standIns/map/fakeBaseTiles';
import { createSqliteFileOpener } from './createSqliteFileOpener';

export const createMapFakes = ({ files }) => ({
  baseTiles: fakeBaseTiles,
  openSqliteFile: createSqliteFileOpener(files, initSqlJs),
});
