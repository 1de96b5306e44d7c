import { execFileSync } from 'child_process';
import { PYTHON_PATH } from '../../dev/environment';

const READ_WORKBOOK_SCRIPT = `
import io, json, sys, openpyxl
workbook = openpyxl.load_workbook(io.BytesIO(sys.stdin.buffer.read()))
tables = {}
for sheet in workbook:
    header, *rows = sheet.values
    tables[sheet.title] = [dict(zip(header, row)) for row in rows]
print(json.dumps(tables, default=str))
`;
const READ_SHAPEFILES_SCRIPT = `
import io, json, sys, zipfile, shapefile
archive = zipfile.ZipFile(io.BytesIO(sys.stdin.buffer.read()))
layers = {}
for name in (name[:-4] for name in archive.namelist() if name.endswith(".shp")):
    files = {key: io.BytesIO(archive.read(f"{name}.{key}")) for key in ("shp", "shx", "dbf")}
    layers[name] = shapefile.Reader(**files).__geo_interface__["features"]
print(json.dumps(layers, default=str))
`;

const runReader = (script, bytes) =>
  JSON.parse(execFileSync(PYTHON_PATH, ['-c', script], { input: bytes }));

/** Returns each sheet's rows, keyed by column header, by sheet name. */
export const readWorkbook = bytes => runReader(READ_WORKBOOK_SCRIPT, bytes);

/** Returns each layer's GeoJSON features, by layer name. */
export const readShapefiles = bytes => runReader(READ_SHAPEFILES_SCRIPT, bytes);
