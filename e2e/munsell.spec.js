import { expect, test } from './fixtures';
import { pickColor } from './pages/MunsellPicker';

const TEMPLATE = {
  fields: [{ key: 'color', label: 'Soil color', type: 'munsell' }],
};

const startSurvey = async (org, openPhone) => {
  const { project, template } = await org.addProject({ template: TEMPLATE });
  const phone = await openPhone(org.technician);
  await phone.openProject(project.name);
  await phone.startSurvey(template.name);
  const api = await org.connectAs(org.manager);
  const getStoredColor = async () =>
    (await api.listRecords('survey'))[0]?.values.color;
  return { phone, getStoredColor };
};

test('acceptance 7: hue 10YR, value 4 and chroma 2 stores "10YR 4/2" and shows its swatch', async ({
  org,
  openPhone,
}) => {
  const { phone, getStoredColor } = await startSurvey(org, openPhone);

  await pickColor(phone, 'Soil color', '10YR 4/2');

  await expect(
    phone
      .getByRole('button', /^Soil color, 10YR 4\/2/)
      .getByLabel('Dark grayish brown swatch'),
  ).toHaveCSS('background-color', 'rgb(110, 93, 75)');
  await expect.poll(getStoredColor).toBe('10YR 4/2');
});

test('stores a chroma between two chips as 2+', async ({ org, openPhone }) => {
  const { phone, getStoredColor } = await startSurvey(org, openPhone);

  await phone.pressButton('Soil color');
  await phone.getByRole('radio', '10YR 5/2, Grayish brown').click();
  await phone.getByRole('checkbox', 'Between chips: chroma 2+').click();
  await phone.pressButton('Use this color');

  await expect.poll(getStoredColor).toBe('10YR 5/2+');
});
