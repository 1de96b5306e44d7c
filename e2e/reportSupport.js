import { evaluateSamplePoints } from '../test/determinations';
import { buildPhoto, buildPoint, buildSurvey } from '../test/factories';
import { uploadMedia } from '../test/uploadMedia';
import { chooseFiles } from './pages/chooseFiles';

export const LOGO_SIZE = { width: 420, height: 100 };
export const PHOTO_SIZE = { width: 640, height: 480 };

const renderImage = async (browser, viewport, type, bodyStyle, text = '') => {
  const page = await browser.newPage({
    viewport,
    deviceScaleFactor: 1,
    isMobile: false,
  });
  await page.setContent(
    `<body style="margin: 0; height: 100vh; ${bodyStyle}">${text}</body>`,
  );
  const buffer = await page.screenshot({ type });
  await page.close();
  return buffer;
};

/** Adds a project with a wetland and an upland determination, each with one uploaded photo. */
export const addDelineation = async (
  org,
  browser,
  { hasPendingPhoto } = {},
) => {
  const { project, template } = await org.addProject({
    libraryKeys: ['wetlandDetermination'],
  });
  const api = await org.connectAs(org.technician);
  const jpeg = await renderImage(
    browser,
    PHOTO_SIZE,
    'jpeg',
    'background: linear-gradient(skyblue 35%, darkolivegreen 40%)',
  );
  for (const [index, values] of Object.values(
    evaluateSamplePoints(),
  ).entries()) {
    const survey = buildSurvey({
      project,
      template,
      author: org.technician,
      name: `SP-0${index + 1}`,
      status: 'submitted',
    });
    const point = buildPoint({ survey, lat: 38.4127 + index / 5000 });
    const photo = buildPhoto({ survey, caption: `Soil pit ${index + 1}` });
    const photos =
      hasPendingPhoto && index === 0
        ? [photo, buildPhoto({ survey })]
        : [photo];
    const attachmentIds = {
      samplePoint: point.id,
      photos: photos.map(({ id }) => id),
    };
    await api.pushRecords([
      { ...survey, values: { ...values, ...attachmentIds } },
      point,
      ...photos,
    ]);
    await uploadMedia(api, photo, jpeg);
  }
  return project;
};

/** From the project list, opens the organization's branding and picks a logo of LOGO_SIZE. */
export const chooseOrgLogo = async (phone, browser) => {
  const style = 'font: bold 54px/100px sans-serif; color: #1D4E89';
  const buffer = await renderImage(
    browser,
    LOGO_SIZE,
    'png',
    style,
    'Alder &amp; Rush',
  );
  await phone.pressButton('Settings');
  await phone.pressButton('Report branding');
  await phone.pressButton(/Default for every report/);
  await chooseFiles(phone, 'Choose logo', [{ name: 'logo.png', buffer }]);
  await phone.getByRole('button', 'Remove logo').waitFor();
};
