import { expect } from '@playwright/test';
import { kml as convertKml } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import { unzipSync } from 'fflate';
import { LOGO_SIZE } from '../reportSupport';
import {
  PLANT_ROWS,
  PROJECT,
  SAMPLE_POINTS,
  toCoordinates,
} from './delineationSite';
import { readShapefiles, readWorkbook } from './readExports';
import { FIRM_NAME } from './setup';

// 12 determinations, 4 aquatic resources and the stream's high water mark.
const SURVEY_COUNT = 17;
const PHOTO_COUNT = 60;
const JPEG_SIGNATURE = [0xff, 0xd8];
const CONCLUSION_BOXES = { Wetland: 'Yes ☒ No ☐', Upland: 'Yes ☐ No ☒' };

export const checkReport = ({ text, pages }) => {
  const findSheet = name =>
    text
      .split('WETLAND DETERMINATION DATA SHEET – Arid West Region')
      .find(sheet => sheet.includes(`Sampling Point: ${name}`));

  expect.soft(pages[0].images).toEqual([LOGO_SIZE]);
  expect.soft(pages[0].text).toContain(FIRM_NAME);
  expect.soft(pages[0].text).toContain(PROJECT.client);
  expect.soft(text).toContain('Total 1.946 902');
  expect.soft(text).toContain('Study area');
  expect.soft(text).toContain('AR-SO-02 Laguna Creek');
  expect.soft(text).toContain('The slope breaks at one height on both banks.');
  expect.soft(text).toContain('Approved by Priya Raman');
  expect.soft(text).not.toMatch(/not approved/i);
  expect.soft(text.match(/Photo \d+ · /g)).toHaveLength(PHOTO_COUNT);
  expect.soft(findSheet('SP-JM-04')).toContain('PEM1C');
  for (const [scientificName, rating] of PLANT_ROWS) {
    expect.soft(text).toMatch(new RegExp(`${scientificName} \\D+? ${rating} `));
  }
  for (const { name, result, prevalenceIndex, position } of SAMPLE_POINTS) {
    const [lon, lat] = toCoordinates(position);
    const sheet = findSheet(name);
    expect
      .soft(sheet)
      .toContain(`Lat: ${lat.toFixed(6)} Long: ${lon.toFixed(6)}`);
    expect.soft(sheet).toContain(`a Wetland? ${CONCLUSION_BOXES[result]}`);
    expect.soft(sheet).toContain(`B/A = ${prevalenceIndex}`);
    expect.soft(text).toContain(`· ${name} Soil pit at ${name}`);
  }
};

/** features is GeoJSON. A shapefile shortens property names, so only their values are compared. */
const checkFeatures = features => {
  const countFeatures = type =>
    features.filter(({ geometry }) => geometry.type === type).length;
  expect
    .soft(['Point', 'Polygon', 'LineString'].map(countFeatures))
    .toEqual([13, 3, 1]);
  for (const { name, result, position } of SAMPLE_POINTS) {
    const { geometry, properties } = features.find(feature =>
      Object.values(feature.properties).includes(name),
    );
    expect.soft(Object.values(properties)).toContain(result);
    expect
      .soft(geometry.coordinates)
      .toEqual(toCoordinates(position).map(value => expect.closeTo(value, 6)));
  }
};

const checkWorkbook = bytes => {
  const sheets = readWorkbook(bytes);
  expect.soft(sheets.Surveys).toHaveLength(SURVEY_COUNT);
  expect.soft(sheets.Photos).toHaveLength(PHOTO_COUNT);
  for (const { name, result } of SAMPLE_POINTS) {
    expect
      .soft(sheets['Wetland determination'].find(row => row.Survey === name))
      .toMatchObject({ Determination: result });
  }
};

const checkKml = bytes =>
  checkFeatures(
    convertKml(new DOMParser().parseFromString(String(bytes), 'text/xml'))
      .features,
  );

const checkPhotos = bytes => {
  const signatures = Object.values(unzipSync(bytes)).map(file => [
    file[0],
    file[1],
  ]);
  expect.soft(signatures).toEqual(Array(PHOTO_COUNT).fill(JPEG_SIGNATURE));
};

/** The check of each export's bytes, by the format's label. */
export const EXPORT_CHECKS = {
  'Excel workbook': checkWorkbook,
  Shapefile: bytes =>
    checkFeatures(Object.values(readShapefiles(bytes)).flat()),
  GeoJSON: bytes => checkFeatures(JSON.parse(bytes).features),
  KML: checkKml,
  Photos: checkPhotos,
};
