import fs from 'fs';
import path from 'path';
import { buildFeature, buildGeoJson } from '../../test/layerFixtures';
import { printPermit, uploadDocument } from '../captureSupport';
import { expect, test } from '../fixtures';
import { PlantListPage } from '../pages/PlantListPage';
import { ProjectMap } from '../pages/ProjectMap';
import { Reports } from '../pages/Reports';
import { SurveyForm } from '../pages/SurveyForm';
import { chooseOrgLogo } from '../reportSupport';
import { checkReport, EXPORT_CHECKS } from './delineationChecks';
import {
  recordDuplicates,
  recordFirstPair,
  recordHighWaterMark,
  recordResource,
} from './delineationFieldwork';
import {
  CREW,
  PLANT_ROWS,
  PROJECT,
  STUDY_AREA,
  toCoordinates,
} from './delineationSite';
import { approveAllSurveys, deliverExport, deliverReport } from './delivery';
import { saveScreenshot } from './output';
import {
  addTechnicians,
  createFirm,
  createProject,
  replaceTemporaryPassword,
  returnToProjectList,
  syncPhone,
} from './setup';

const WORKBOOK_PATH = process.env.PLANT_LIST_WORKBOOK;

const importPlantList = async phone => {
  const plantList = new PlantListPage(phone);
  await phone.pressButton('Settings');
  await phone.pressButton(/^Plant list/);
  await (WORKBOOK_PATH
    ? plantList.importFile(
        path.basename(WORKBOOK_PATH),
        fs.readFileSync(WORKBOOK_PATH),
      )
    : plantList.importRows(PLANT_ROWS));
  await expect(phone.getByText(/^Imported: /).first()).toBeVisible({
    timeout: 90000,
  });
  await saveScreenshot(phone, 'delineation-plant-list');
  await returnToProjectList(phone);
};

const addLayerAndPermit = async (phone, browser) => {
  await phone.selectTab('Map');
  await phone.pressButton('Layers');
  const map = new ProjectMap(phone);
  await map.importFile(
    'Layer file',
    'Study area.geojson',
    buildGeoJson([buildFeature('Polygon', [STUDY_AREA.map(toCoordinates)])]),
  );
  await expect(map.getLayerCard('Study area')).toContainText('Ready');
  await phone.pressButton('Back');
  await phone.selectTab('Documents');
  await uploadDocument(phone, {
    name: 'Entry permit.pdf',
    buffer: await printPermit(browser),
  });
  await expect(phone.getByText('Entry permit.pdf')).toBeVisible();
};

const prepareForField = async phone => {
  await phone.openProject(PROJECT.name);
  await saveScreenshot(phone, 'delineation-before-download');
  await phone.pressButton('Project menu');
  await phone.pressButton('Download for offline');
  await phone.pressButton(/^Download \d file/);
  await expect(phone.getByText('Ready for the field')).toBeVisible();
  await saveScreenshot(phone, 'delineation-downloaded');
  await phone.setConditions({ isOffline: true });
  await phone.relaunch();
  await phone.openProject(PROJECT.name);
  await phone.selectTab('Documents');
  await phone.pressButton(/^Entry permit/);
  await expect(phone.getByText('Page 1 of 2')).toBeVisible();
  await phone.pressButton('Back');
  await phone.selectTab('Surveys');
};

const recordFieldDay = async (phone, technician) => {
  await recordFirstPair(phone, technician);
  await recordDuplicates(phone, technician.wetland);
  await recordDuplicates(phone, technician.upland);
  for (const resource of technician.resources) {
    await recordResource(phone, resource);
  }
};

test('a new firm delivers a wetland delineation', async ({
  openPhone,
  browser,
}) => {
  const officePhone = await openPhone(createFirm());
  await saveScreenshot(officePhone, 'delineation-first-sign-in');
  const logins = await addTechnicians(officePhone, PROJECT.memberNames);

  await test.step('import the plant list and add a logo', async () => {
    await importPlantList(officePhone);
    await chooseOrgLogo(officePhone, browser);
    await officePhone.pressButton('Save branding');
    await returnToProjectList(officePhone);
  });

  await test.step('set up the project', async () => {
    await createProject(officePhone, PROJECT);
    await addLayerAndPermit(officePhone, browser);
    await syncPhone(officePhone, PROJECT);
  });

  const fieldPhones = await test.step('take two phones offline', () =>
    Promise.all(
      logins.map(async login => {
        const phone = await openPhone(login);
        await replaceTemporaryPassword(phone, login.password);
        await prepareForField(phone);
        return phone;
      }),
    ));
  const [jordanPhone] = fieldPhones;

  await test.step('record the site', async () => {
    await Promise.all(
      fieldPhones.map((phone, index) => recordFieldDay(phone, CREW[index])),
    );
    await recordHighWaterMark(jordanPhone);
    await saveScreenshot(jordanPhone, 'delineation-unsynced');
  });

  await test.step('sync after a relaunch', async () => {
    for (const phone of fieldPhones) {
      await phone.relaunch();
      await phone.openProject(PROJECT.name);
      await syncPhone(phone, PROJECT);
    }
    await syncPhone(officePhone, PROJECT);
    await officePhone.selectTab('Map');
    await saveScreenshot(officePhone, 'delineation-map');
    await officePhone.selectTab('Surveys');
    await officePhone.selectTab('To review 17');
    await saveScreenshot(officePhone, 'delineation-review');
  });

  await test.step('return one survey and approve the rest', async () => {
    await officePhone.scrollTo(officePhone.getSurveyRow('SP-JM-04'));
    await officePhone.openSurvey('SP-JM-04');
    await saveScreenshot(officePhone, 'delineation-review-survey');
    await officePhone.pressButton('Return');
    await officePhone.enterText('Comment', 'Add the NWI classification.');
    await officePhone.pressButton('Return survey');
    await approveAllSurveys(officePhone);
    await syncPhone(officePhone, PROJECT);
  });

  await test.step('fix, resubmit and approve the returned survey', async () => {
    await syncPhone(jordanPhone, PROJECT);
    await jordanPhone.selectTab('Returned 1');
    await jordanPhone.openSurvey('SP-JM-04');
    await expect(jordanPhone.getByText(/Add the NWI/)).toBeVisible();
    await saveScreenshot(jordanPhone, 'delineation-returned');
    await new SurveyForm(jordanPhone).enterTexts({
      'NWI classification': 'PEM1C',
    });
    await jordanPhone.submitSurvey();
    await saveScreenshot(jordanPhone, 'delineation-resubmitted');
    await syncPhone(jordanPhone, PROJECT);
    await syncPhone(officePhone, PROJECT);
    await approveAllSurveys(officePhone);
    await syncPhone(officePhone, PROJECT);
    await expect(officePhone.getByRole('tab', 'Approved 17')).toBeVisible();
  });

  const reports = new Reports(officePhone);
  await test.step('deliver the report', async () => {
    await reports.openList();
    await reports.chooseSurveys('Select all approved');
    await saveScreenshot(officePhone, 'delineation-report-options');
    checkReport(await deliverReport(officePhone));
  });

  await reports.chooseSurveys('Select all approved');
  for (const [formatLabel, checkExport] of Object.entries(EXPORT_CHECKS)) {
    await test.step(`deliver the ${formatLabel} export`, async () =>
      checkExport(await deliverExport(officePhone, formatLabel)));
  }
});
