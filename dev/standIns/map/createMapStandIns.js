import initSqlJs from 'sql.js';
import { baseTiles } from '../../../src/Device/baseTiles';
import { createSqliteFileOpener } from '../../../test/devices/createSqliteFileOpener';

const loadSqlJs = () =>
  initSqlJs({
    locateFile: () => '/node_modules/sql.js/dist/sql-wasm-browser.wasm',
  });

export const createMapStandIns = ({ files }) => ({
  baseTiles,
  openSqliteFile: createSqliteFileOpener(files, loadSqlJs),
});
