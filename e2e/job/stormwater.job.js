import { expect, test } from '../fixtures';
import { drawStroke } from '../pages/drawStroke';
import { PhotoField } from '../pages/PhotoField';
import { PointField } from '../pages/PointField';
import { SurveyForm } from '../pages/SurveyForm';
import { deliverReport, prepareReport } from './delivery';
import { saveScreenshot } from './output';
import { setUpSoloJob } from './setup';

const PROJECT = {
  name: 'Route 99 Interchange',
  client: 'Valley Constructors',
  discipline: 'Stormwater',
  state: 'New Mexico',
  memberNames: ['Jordan Mendez'],
};
const FRIDAY = '2026-04-17';

const describeVisit = async (phone, form) => {
  await form.enterTexts({ 'NPDES ID': 'NMR10F204' });
  await form.pickDateOrTime('Inspection date', FRIDAY);
  await form.enterTexts({
    'Location inspected': 'Northbound ramp and staging yard',
    Weather: 'Overcast, 54 °F',
  });
  await form.answerQuestion('Was any area unsafe to inspect?', 'No');
  await form.enterTexts({ Title: 'Stormwater inspector' });
  await form.pickDateOrTime('Start time', '08:15');
  await form.pickDateOrTime('End time', '09:45');

  await phone.selectTab('Schedule');
  await form.toggleCheckbox('Every 14 days and after storms');
  await form.answerQuestion('Was this inspection triggered by a storm?', 'Yes');
  await form.enterTexts({ 'Rain in 24 hours': '0.6' });
  await phone.chooseOption('Measured by', 'Site gauge');
  await saveScreenshot(phone, 'stormwater-schedule');
};

const startControl = async (phone, form, tableLabel, control) => {
  await form.pressControl(
    phone
      .getByRole('group', tableLabel)
      .getByRole('button', { name: 'Add control' }),
  );
  await phone.enterText('Control ID', control.id);
  await phone.chooseOption('Type', control.type);
  await phone.chooseOption('Status', control.status);
  await phone.enterText('Location on site', control.location);
};

const inspectControls = async (phone, form) => {
  await phone.selectTab('Controls');
  await startControl(phone, form, 'Erosion and sediment controls', {
    id: 'SF-1',
    type: 'Silt fence',
    status: 'Routine maintenance',
    location: 'Toe of the ramp fill',
  });
  await new PointField(phone, 'Position').recordPoint({
    lat: 35.1712,
    lon: -106.5841,
  });
  await form.enterTexts({ 'Condition found': 'Undercut for 6 ft.' });
  await form.pickDateOrTime('Date first seen', FRIDAY);
  await phone.chooseOption('Repair needed', 'Minor: due next business day');
  await form.answerQuestion('Same fix needed here 3 or more times', 'No');
  await new PhotoField(phone, 'Photos').takePhotos();
  await saveScreenshot(phone, 'stormwater-control');
  await phone.pressButton('Done');

  await startControl(phone, form, 'Pollution prevention practices', {
    id: 'CW-1',
    type: 'Concrete washout',
    status: 'Effective',
    location: 'Staging yard',
  });
  await phone.pressButton('Done');
  await saveScreenshot(phone, 'stormwater-controls');
};

const certifyInspection = async (phone, form) => {
  await phone.selectTab('Discharges');
  await form.answerQuestion('Is the site discharging now?', 'No');
  await phone.selectTab('Certification');
  await phone.pressButton('Sign: Inspector’s signature');
  await drawStroke(phone, 'Signature pad', [
    [0.1, 0.7],
    [0.3, 0.2],
    [0.4, 0.7],
    [0.8, 0.4],
  ]);
  await phone.pressButton('Save signature');
  await saveScreenshot(phone, 'stormwater-signed');
};

test('a new firm delivers a stormwater inspection', async ({ openPhone }) => {
  const { officePhone, fieldPhone } = await setUpSoloJob(openPhone, PROJECT);

  await test.step('inspect the site offline', async () => {
    const form = new SurveyForm(fieldPhone);
    await fieldPhone.startSurvey('SWPPP inspection');
    await describeVisit(fieldPhone, form);
    await inspectControls(fieldPhone, form);
    await certifyInspection(fieldPhone, form);
    await fieldPhone.submitSurvey();
    await saveScreenshot(fieldPhone, 'stormwater-submitted');
  });

  await test.step('deliver a report with the permit’s deadlines', async () => {
    await prepareReport({ officePhone, fieldPhone }, PROJECT);
    const { name, text } = await deliverReport(officePhone);
    expect
      .soft(name)
      .toBe('Route 99 Interchange - Stormwater Inspection Report.pdf');
    expect.soft(text).toContain('Next inspection due: May 1, 2026');
    expect.soft(text).toContain('Repair due Apr 20, 2026');
    expect.soft(text).toContain('Storm threshold Reached');
    expect.soft(text).toContain('Undercut for 6 ft.');
    expect.soft(text).toContain('I certify under penalty of law');
    expect.soft(text).toContain('Photo 1 · SW-JM-01 · SF-1');
  });

  await test.step('start the next visit with the same controls', async () => {
    await fieldPhone.openSurvey('SW-JM-01');
    await fieldPhone.pressButton('Survey menu');
    await fieldPhone.pressButton(/^Start from last visit/);
    await expect(fieldPhone.getByRole('heading', 'SW-JM-02')).toBeVisible();
    await fieldPhone.selectTab('Controls');
    const fenceRow = fieldPhone.getByRole('button', /SF-1/);
    await expect(fenceRow).toContainText('Silt fence');
    await expect(fenceRow).not.toContainText('Routine maintenance');
    await expect(fenceRow).toContainText('To do');
    await saveScreenshot(fieldPhone, 'stormwater-next-visit');
  });
});
