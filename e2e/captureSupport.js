import { CAPTURE_TEMPLATE } from '../test/captureTemplate';
import { chooseFiles } from './pages/chooseFiles';
import { PhotoField } from './pages/PhotoField';
import { PointField } from './pages/PointField';

/** Opens a new survey of CAPTURE_TEMPLATE on the technician's phone. */
export const startCaptureSurvey = async (org, openPhone, conditions = {}) => {
  const { project } = await org.addProject({ template: CAPTURE_TEMPLATE });
  const phone = await openPhone(org.technician);
  await phone.setConditions(conditions);
  await phone.openProject(project.name);
  await phone.startSurvey(CAPTURE_TEMPLATE.name);
  return {
    phone,
    project,
    api: await org.connectAs(org.manager),
    pointField: new PointField(phone, 'Sample point'),
    photoField: new PhotoField(phone, 'Site photos'),
  };
};

export const openDocuments = async (phone, project) => {
  await phone.openProject(project.name);
  await phone.selectTab('Documents');
};

export const uploadDocument = async (phone, file) => {
  await phone.pressButton('Upload document');
  await chooseFiles(phone, /^Choose a file/, [file]);
};

/** Returns a PDF of two pages, printed by the browser. */
export const printPermit = async browser => {
  const page = await browser.newPage();
  const condition =
    '<li><p>Keep equipment outside the flagged wetland boundary, and inspect erosion controls weekly.</p></li>';
  await page.setContent(
    `<h1>Permit conditions</h1><ol>${condition.repeat(
      16,
    )}</ol><h2 style="break-before: page">Monitoring</h2>`,
  );
  const buffer = await page.pdf({ margin: { top: 80, left: 80, right: 80 } });
  await page.close();
  return buffer;
};
