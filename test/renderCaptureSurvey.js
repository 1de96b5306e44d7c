import { act, screen } from '@testing-library/react-native';
import { writeSettings } from '../src/Controller/SettingsController';
import { TABLES_BY_TYPE } from '../src/Database/syncedTables';
import { CAPTURE_TEMPLATE } from './captureTemplate';
import { createTestOrg } from './createTestOrg';
import { buildSurvey } from './factories';
import { pressButton, renderApp } from './renderApp';

/** Opens a draft of CAPTURE_TEMPLATE. listStored(type) reads the phone's records of a type. */
export const renderCaptureSurvey = async (settings = {}) => {
  const org = createTestOrg({ template: CAPTURE_TEMPLATE });
  const { project, template, technician: author } = org;
  const survey = buildSurvey({ project, template, author, values: {} });
  org.addRecords(survey);
  const device = await org.createPhone(author);
  await writeSettings(device, settings);
  await renderApp(device);
  await pressButton(new RegExp(project.name));
  await pressButton(new RegExp(survey.name));
  await screen.findByText('Site photos');

  const connection = await device.openDatabase(`tussock-${author.id}.db`);
  const listStored = type =>
    act(() => TABLES_BY_TYPE[type].selectRecords(connection, 'deleted = 0'));
  return { server: org.server, device, listStored };
};
