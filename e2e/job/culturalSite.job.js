import { expect, test } from '../fixtures';
import { PhotoField } from '../pages/PhotoField';
import { PointField } from '../pages/PointField';
import { Reports } from '../pages/Reports';
import { SurveyForm } from '../pages/SurveyForm';
import { deliverExport, deliverReport, prepareReport } from './delivery';
import { saveScreenshot } from './output';
import { readWorkbook } from './readExports';
import { setUpSoloJob } from './setup';

const PROJECT = {
  name: 'Antelope Flat Solar',
  client: 'Basin Renewables',
  discipline: 'Cultural resources',
  state: 'Nevada',
  memberNames: ['Sam Okafor'],
};
const POSITION = { lat: 39.5214, lon: -118.9127 };
const QUAD = 'Soda Lake West';
const ACCESS = 'Walk north from the cattle guard.';
const DESCRIPTION = 'Obsidian flakes on a low dune.';
// The last is the UTM zone.
const LOCATION_TEXTS = ['39.52', '118.91', QUAD, ACCESS, '11N'];

const findLocationTexts = text =>
  LOCATION_TEXTS.filter(locationText => text.includes(locationText));

const recordSite = async phone => {
  const form = new SurveyForm(phone);
  await phone.startSurvey('Archaeological site (any state)');
  await form.enterTexts({ 'Field number': 'AF-1' });

  await phone.selectTab('Location');
  await form.enterTexts({ County: 'Churchill', 'USGS 7.5′ quad': QUAD });
  await new PointField(phone, 'Position').recordPoint(POSITION);
  await form.enterTexts({ Access: ACCESS });
  await saveScreenshot(phone, 'cultural-location');

  await phone.selectTab('Site');
  await form.toggleCheckbox('Precontact');
  await form.enterTexts({
    'Site type': 'Lithic scatter',
    'Site description': DESCRIPTION,
  });
  await phone.chooseOption('Human remains', 'Absent');
  await phone.chooseOption('Condition', 'Good');
  await form.enterTexts({ Length: '40', Width: '25' });

  await phone.selectTab('Finds');
  await phone.pressButton('Add artifact');
  await phone.chooseOption('Class', 'Debitage');
  await form.enterTexts({ Material: 'Obsidian', Count: '34' });
  await phone.pressButton('Done');

  await phone.selectTab('NRHP');
  await phone.chooseOption('NRHP recommendation', 'Unevaluated');
  await form.enterTexts({ Justification: 'The dune has not been tested.' });

  await phone.selectTab('Sketch and photos');
  await new PhotoField(phone, 'Photos').takePhotos(2);
  await saveScreenshot(phone, 'cultural-photos');
  await phone.submitSurvey();
};

test('a new firm delivers a cultural site record', async ({ openPhone }) => {
  const { officePhone, fieldPhone } = await setUpSoloJob(openPhone, PROJECT);
  const reports = new Reports(officePhone);

  await test.step('record the site offline', () => recordSite(fieldPhone));

  await test.step('the default report omits the location', async () => {
    await prepareReport({ officePhone, fieldPhone }, PROJECT);
    await saveScreenshot(officePhone, 'cultural-report-options');
    const { text } = await deliverReport(officePhone);
    expect.soft(text).toContain(DESCRIPTION);
    // π × 20 m × 12.5 m.
    expect.soft(text).toContain('785');
    expect.soft(findLocationTexts(text)).toEqual([]);
  });

  await test.step('the agency’s report has the location', async () => {
    await reports.chooseSurveys('Select all approved');
    await officePhone
      .getByRole('checkbox', 'Include confidential locations')
      .click();
    const { name, text } = await deliverReport(officePhone);
    await saveScreenshot(officePhone, 'cultural-reports');
    expect.soft(name).toMatch(/^CONFIDENTIAL /);
    expect.soft(findLocationTexts(text)).toEqual(LOCATION_TEXTS);
  });

  await test.step('the next export omits the location again', async () => {
    await reports.chooseSurveys('Select all approved');
    const text = JSON.stringify(
      readWorkbook(await deliverExport(officePhone, 'Excel workbook')),
    );
    expect(text).toContain(DESCRIPTION);
    expect(findLocationTexts(text)).toEqual([]);
  });
});
