import { createId } from '../src/Utils/ids';

const buildRecord = (type, fields) => ({
  type,
  id: createId(),
  updatedAt: new Date().toISOString(),
  deleted: false,
  ...fields,
});

export const buildMember = overrides =>
  buildRecord('member', {
    email: 'technician@example.com',
    displayName: 'Jordan Mendez',
    role: 'technician',
    isActive: true,
    ...overrides,
  });

export const buildProject = overrides =>
  buildRecord('project', {
    name: 'Laguna Creek Delineation',
    client: 'Delta Water Authority',
    discipline: 'wetland',
    state: 'CA',
    wetlandRegion: 3,
    status: 'active',
    memberIds: [],
    templateIds: [],
    ...overrides,
  });

export const buildTemplate = overrides => {
  const id = createId();
  return buildRecord('template', {
    id,
    familyId: id,
    name: 'Site visit',
    discipline: 'general',
    version: 1,
    builtIn: false,
    properties: {},
    sections: [],
    fields: [
      { key: 'site', label: 'Site', type: 'text', required: true },
      {
        key: 'slope',
        label: 'Slope',
        type: 'number',
        unit: '%',
        min: 0,
        max: 100,
      },
      {
        key: 'landform',
        label: 'Landform',
        type: 'choice',
        options: ['Swale', 'Terrace'],
      },
    ],
    ...overrides,
  });
};

/** project, template and author are records; the other keys override the survey's. */
export const buildSurvey = ({ project, template, author, ...overrides }) =>
  buildRecord('survey', {
    projectId: project.id,
    templateId: template.id,
    templateVersion: template.version,
    authorId: author.id,
    name: 'SV-JM-01',
    status: 'draft',
    summary: '',
    values: { site: 'North swale' },
    reviewComment: '',
    history: [],
    createdAt: new Date().toISOString(),
    ...overrides,
  });

export const buildPoint = ({ survey, ...overrides }) =>
  buildRecord('point', {
    projectId: survey.projectId,
    surveyId: survey.id,
    lat: 38.412706,
    lon: -121.384519,
    accuracyM: 2.4,
    altitudeM: null,
    source: 'device',
    datum: 'WGS84',
    fixCount: 1,
    capturedAt: new Date().toISOString(),
    ...overrides,
  });

export const buildPhoto = ({ survey, id = createId(), ...overrides }) =>
  buildRecord('photo', {
    id,
    mediaId: id,
    projectId: survey.projectId,
    surveyId: survey.id,
    kind: 'photo',
    caption: '',
    bearingDeg: null,
    lat: null,
    lon: null,
    takenAt: null,
    ...overrides,
  });
