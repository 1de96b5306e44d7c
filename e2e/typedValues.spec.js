import { expect, test } from './fixtures';

test('a date that defaults in the Los Angeles evening reads the same in Guam', async ({
  org,
  openPhone,
}) => {
  const fields = [
    { key: 'date', label: 'Date', type: 'date', default: { from: 'now' } },
  ];
  const { project } = await org.addProject({ template: { fields } });
  const phone = await openPhone(org.technician);
  await phone.page.clock.setSystemTime('2026-06-30T18:30:00-07:00');
  await phone.openProject(project.name);
  await phone.startSurvey('Site visit');
  const api = await org.connectAs(org.manager);
  await expect
    .poll(() => api.listRecords('survey'))
    .toMatchObject([{ values: { date: '2026-06-30' } }]);

  const guamPhone = await openPhone(org.manager, {
    timezoneId: 'Pacific/Guam',
  });
  await guamPhone.openProject(project.name);
  await guamPhone.openSurvey('SV-JM-01');

  await expect(guamPhone.getByText('Jun 30, 2026')).toBeVisible();
});

test('a number typed key by key is stored as meant, or called ambiguous', async ({
  org,
  openPhone,
}) => {
  const typedTexts = { a: '1,5', b: '1.5', c: '.5', d: '0', e: '1,500' };
  const fields = Object.keys(typedTexts).map(key => ({
    key,
    label: key,
    type: 'number',
    required: key === 'd',
  }));
  const { project } = await org.addProject({ template: { fields } });
  const phone = await openPhone(org.technician);
  await phone.openProject(project.name);
  await phone.startSurvey('Site visit');

  for (const [label, text] of Object.entries(typedTexts)) {
    await phone.getTextBox(label).pressSequentially(text);
  }
  await expect(phone.getByText(/“1,500” is ambiguous/)).toBeVisible();
  await phone.getTextBox('e').clear();
  await phone.submitSurvey();

  const api = await org.connectAs(org.manager);
  await expect
    .poll(() => api.listRecords('survey'))
    .toMatchObject([
      {
        status: 'submitted',
        values: { a: 1.5, b: 1.5, c: 0.5, d: 0, e: null },
      },
    ]);
});
