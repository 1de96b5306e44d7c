import { expect, test } from './fixtures';
import { Reports } from './pages/Reports';
import {
  addDelineation,
  chooseOrgLogo,
  LOGO_SIZE,
  PHOTO_SIZE,
} from './reportSupport';

test('acceptance 12: a report of two surveys has the logo, photos and calculation results', async ({
  org,
  openPhone,
  browser,
}) => {
  const project = await addDelineation(org, browser);
  const phone = await openPhone(org.admin);
  await chooseOrgLogo(phone, browser);
  await phone.pressButton('Save branding');
  const api = await org.connectAs(org.admin);
  await expect
    .poll(async () => (await api.listRecords('brandingProfile'))[0].remotePath)
    .toBeTruthy();
  await phone.relaunch();
  await phone.openProject(project.name);

  const { text, pages } = await new Reports(phone).makeReport('SP-01', 'SP-02');

  expect(pages[0].images).toEqual([LOGO_SIZE]);
  expect(pages.at(-1).images).toEqual([PHOTO_SIZE, PHOTO_SIZE, LOGO_SIZE]);
  expect(pages.at(-1).text).toContain('Photo 2 · SP-02 Soil pit 2');
  expect(text).toContain(
    'SP-01 Wetland determination Apr 14, 2026 Jordan Mendez Wetland',
  );
  // (60 × 2 + 40 × 3 + 10 × 4) / 110, and (15 × 3 + 75 × 4) / 90.
  expect(text).toContain('Prevalence Index = B/A = 2.55');
  expect(text).toContain('Prevalence Index = B/A = 3.83');
});

test('warns of a pending photo, exports, and reopens a report offline', async ({
  org,
  openPhone,
  browser,
}) => {
  const project = await addDelineation(org, browser, { hasPendingPhoto: true });
  const phone = await openPhone(org.manager);
  const reports = new Reports(phone);
  await phone.openProject(project.name);
  await reports.openList();
  await reports.chooseSurveys('Select all shown');

  await test.step('export the selection', async () => {
    await phone.getByRole('radio', 'Data export').click();
    await phone.getByRole('radio', /^GeoJSON/).click();
    await phone.pressButton('Make export');
    await phone.pressButton('Make export anyway');
    const { name, bytes } = await reports.shareFile();
    expect(name).toBe('Laguna Creek Delineation.geojson');
    expect(JSON.parse(bytes).features).toHaveLength(2);
  });

  await test.step('make its report after the warning', async () => {
    await phone.pressButton('Choose another format');
    await phone.getByRole('radio', 'PDF report').click();
    await phone.pressButton('Make report');
    await expect(phone.page.getByRole('dialog')).toContainText(
      '1 photo has not been uploaded',
    );
    await phone.pressButton('Make report anyway');
    await reports.waitUntilReady();
  });

  await test.step('open the report offline after a relaunch', async () => {
    await phone.setConditions({ isOffline: true });
    await phone.relaunch();
    await phone.openProject(project.name);
    await reports.openList();
    await phone.pressButton(/^Aquatic Resources Delineation/);
    await expect(phone.getByText(/^Page 1 of/)).toBeVisible();
  });
});
