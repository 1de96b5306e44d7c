import { execFileSync } from 'child_process';
import path from 'path';
import { PROJECT_ROOT, PYTHON_PATH } from '../../dev/environment';
import { chooseFiles } from './chooseFiles';

const HEADER = ['Scientific Name', 'AW', 'Common Name'];
const BUILD_WORKBOOK_SCRIPT = `
import json, sys
from tests.plants.workbooks import build_workbook
sys.stdout.buffer.write(build_workbook(*json.load(sys.stdin)))
`;

/** The Plant list screen, as an admin sees it. */
export class PlantListPage {
  constructor(phone) {
    this.phone = phone;
  }

  importFile(name, buffer) {
    return chooseFiles(this.phone, 'Choose workbook', [{ name, buffer }]);
  }

  /** Imports an Arid West workbook of rows, each [scientific name, rating, common name]. */
  importRows(rows) {
    const workbook = execFileSync(PYTHON_PATH, ['-c', BUILD_WORKBOOK_SCRIPT], {
      cwd: path.join(PROJECT_ROOT, 'server'),
      input: JSON.stringify([HEADER, ...rows]),
    });
    return this.importFile('2022_NWPL_AW.xlsx', workbook);
  }
}
