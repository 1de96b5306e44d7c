import { pointToTile } from '@mapbox/tilebelt';
import { buildBoundary, formatBoundary } from '../../src/Domain/Map/boundary';
import { listTiles } from '../../src/Domain/Map/tiles';
import { buildPoint, buildSurvey } from '../../test/factories';
import {
  buildFeature,
  buildFlags,
  buildGeoJson,
  buildMbtiles,
} from '../../test/layerFixtures';

/** Returns the [lon, lat] that is eastM and northM from the center of the site. */
export const toSitePosition = ([eastM, northM]) => [
  -121.385 + eastM / 87250,
  38.412 + northM / 111000,
];

const STUDY_AREA = [
  [-120, 130],
  [90, 150],
  [120, -130],
  [-100, -160],
];
const CREEK = Array.from({ length: 41 }, (_, index) => {
  const eastM = (index - 20) * 15;
  return [eastM, -0.35 * eastM - 45 * Math.tanh(eastM / 50)];
});
export const MARSH_EDGE = [
  [-30, 78],
  [5, 70],
  [28, 38],
  [60, 5],
  [76, -45],
  [55, -88],
  [15, -88],
  [-18, -48],
  [-62, -22],
  [-86, 22],
  [-70, 64],
];
const SAMPLE_POINTS = [
  ['SP-01', 'approved', 'Wetland', [-55, 36]],
  ['SP-02', 'submitted', 'Upland', [-75, 98]],
  ['SP-05', 'approved', 'Wetland', [10, -50]],
  ['SP-06', 'returned', 'Upland', [-55, -102]],
  ['SP-07', 'draft', '', [36, 24]],
];

export const SITE_LAYERS = {
  '/Study_area.geojson': buildGeoJson([
    buildFeature('Polygon', [STUDY_AREA.map(toSitePosition)], {
      APN: '132-0150-028',
      Owner: 'Delta Water Authority',
      Zoning: 'AG-20, agricultural',
      Acres: 15.3,
    }),
    { type: 'Feature', geometry: null },
  ]),
  '/Laguna_Creek.geojson': buildGeoJson([
    buildFeature('LineString', CREEK.map(toSitePosition)),
  ]),
};

/** Adds a project with surveys of each status and one flagged wetland. */
export const addSiteProject = async org => {
  const { project, template } = await org.addProject({
    libraryKeys: ['aquaticResource'],
  });
  const fields = { project, template, author: org.technician };
  const boundary = buildBoundary(
    'polygon',
    buildFlags(MARSH_EDGE.map(toSitePosition)),
  );
  const values = {
    name: 'Wetland A',
    resourceType: 'Marsh',
    cowardinClass: 'PEM',
    boundary,
  };
  const technicianApi = await org.connectAs(org.technician);
  const managerApi = await org.connectAs(org.manager);
  await technicianApi.pushRecords([
    buildSurvey({
      ...fields,
      name: 'AR-01',
      status: 'submitted',
      summary: formatBoundary(boundary),
      values,
    }),
  ]);
  for (const [name, status, summary, offset] of SAMPLE_POINTS) {
    const [lon, lat] = toSitePosition(offset);
    const survey = buildSurvey({
      ...fields,
      name,
      summary,
      status: status === 'draft' ? status : 'submitted',
    });
    const point = buildPoint({ survey, lat, lon, accuracyM: 0.4 });
    survey.values = { location: point.id };
    await technicianApi.pushRecords([survey, point]);
    if (status !== survey.status) {
      const stored = (await managerApi.listRecords('survey')).find(
        ({ id }) => id === survey.id,
      );
      await managerApi.pushRecords([
        {
          ...stored,
          status,
          reviewComment: 'Checked',
          baseUpdatedAt: stored.updatedAt,
          updatedAt: new Date().toISOString(),
        },
      ]);
    }
  }
  return { project, template };
};

const drawFieldTile = () => {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: 256,
    height: 256,
  });
  const context = canvas.getContext('2d');
  context.fillStyle = 'hsl(75 28% 38%)';
  context.fillRect(0, 0, 256, 256);
  for (let index = 0; index < 900; index += 1) {
    context.fillStyle = `hsl(${55 + (index % 60)} 30% ${
      24 + (index % 27)
    }% / 0.5)`;
    context.fillRect(Math.random() * 256, Math.random() * 256, 7, 7);
  }
  return canvas.toDataURL('image/jpeg').split(',')[1];
};

/** Returns MBTiles over the site, whose tiles page draws. */
export const buildSiteImagery = async page => {
  const bytes = Buffer.from(await page.evaluate(drawFieldTile), 'base64');
  const [minX, minY, z] = pointToTile(...toSitePosition([-100, 130]), 18);
  const [maxX, maxY] = pointToTile(...toSitePosition([100, -130]), z);
  return buildMbtiles(
    listTiles({ z, minX, minY, maxX, maxY }).map(tile => ({ ...tile, bytes })),
  );
};
