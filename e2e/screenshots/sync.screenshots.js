import { createId } from '../../src/Utils/ids';
import { PDF_BYTES } from '../../test/mediaFiles';
import { uploadDocument } from '../captureSupport';
import { expect, test } from '../fixtures';
import { pushEdit } from '../serverEdits';
import { captureScreen } from './captureScreen';

const DAY_MS = 24 * 60 * 60 * 1000;
const DOCUMENT_NAMES = [
  'Section 404 permit.pdf',
  'Access plan.pdf',
  'Soil survey.pdf',
];

const failRequests = ({ page }, url, status, detail) =>
  page.route(url, route => route.fulfill({ status, json: { detail } }));

const pushDocument = async (api, project, name) => {
  const id = createId();
  const projectId = project.id;
  await api.client.postForm('/media', {
    id,
    kind: 'document',
    projectId,
    file: PDF_BYTES,
  });
  await pushEdit(
    api,
    { type: 'document', id },
    {
      projectId,
      name,
      mediaId: id,
      authorId: api.user.id,
      mime: 'application/pdf',
      sizeBytes: PDF_BYTES.length,
    },
  );
};

test('sync states', async ({ org, openPhone }) => {
  const { project } = await org.addProject();
  const phone = await openPhone(org.technician);
  await phone.setConditions({ isOffline: true });
  await phone.openProject(project.name);
  await phone.startSurvey('Site visit');
  await phone.pressButton('Back');
  await phone.selectTab('Documents');
  for (const name of DOCUMENT_NAMES) {
    await uploadDocument(phone, { name, buffer: PDF_BYTES });
    await expect(phone.getByText(name)).toBeVisible();
  }
  await phone.pressButton(/^Offline/);
  await captureScreen(phone, 'sync-details-offline');
  await phone.pressButton('Back');
  await phone.pressButton('Back');
  await phone.pressButton('Settings');
  await phone.pressButton('Sign out');
  await captureScreen(phone, 'sign-out-unsynced');
  await phone.pressButton('Cancel');
  await phone.pressButton('Back');
  await phone.openProject(project.name);

  const heldUploads = [];
  await phone.page.route('**/media', route => heldUploads.push(route));
  await phone.setConditions({ isOffline: false });
  await expect.poll(() => heldUploads.length).toBe(1);
  await heldUploads[0].continue();
  await expect(phone.getByText('Uploading document 2 of 3')).toBeVisible();
  await captureScreen(phone, 'sync-banner-uploading');
  await phone.pressButton(/^Uploading/);
  await captureScreen(phone, 'sync-details-uploading');

  await phone.page.route('**/media', route => route.continue());
  await failRequests(phone, '**/sync/**', 503);
  await heldUploads[1].fulfill({
    status: 413,
    json: { detail: 'This file is over the 50 MB limit.' },
  });
  await expect(phone.getByText(/^Sync failed.*503/)).toBeVisible();
  await captureScreen(phone, 'sync-details-failed');

  await phone.page.unroute('**/sync/**');
  await phone.pressButton('Retry: Access plan.pdf');
  await expect(phone.getByText('All your work is synced')).toBeVisible();
  await captureScreen(phone, 'sync-details-complete');
  await phone.page.clock.setSystemTime(Date.now() + 3 * DAY_MS);
  await phone.pressButton('Sync now');
  await phone.pressButton('Back');
  await captureScreen(phone, 'sync-banner-clock');
});

test('lost project', async ({ org, openPhone }) => {
  const { project } = await org.addProject();
  await org.addProject({
    name: 'Willow Slough Bank',
    client: 'Slough Land Trust',
  });
  const phone = await openPhone(org.technician);
  await pushEdit(await org.connectAs(org.manager), project, { deleted: true });
  await phone.openProject(project.name);
  await phone.startSurvey('Site visit');
  await phone.pressButton('Back');
  await expect(
    phone.getByRole('button', 'Move to another project'),
  ).toBeVisible();
  await captureScreen(phone, 'project-lost');
  await phone.pressButton(/Details$/);
  await captureScreen(phone, 'sync-details-rejected');
  await phone.pressButton('Discard: SV-JM-01');
  await captureScreen(phone, 'sync-details-discard');
  await phone.pressButton('Cancel');
  await phone.pressButton('Open project: SV-JM-01');
  await phone.pressButton('Move to another project');
  await captureScreen(phone, 'project-lost-move');
});

test('download for offline', async ({ org, openPhone }) => {
  const { project } = await org.addProject();
  const api = await org.connectAs(org.manager);
  for (const name of DOCUMENT_NAMES) {
    await pushDocument(api, project, name);
  }
  const phone = await openPhone(org.technician);
  await phone.openProject(project.name);
  await phone.pressButton('Project menu');
  await phone.pressButton('Download for offline');
  await expect(phone.getByText('3 files to download')).toBeVisible();
  await captureScreen(phone, 'offline-download');

  const heldDownloads = [];
  await phone.page.route('**/media/**', route => heldDownloads.push(route));
  await phone.pressButton('Download 3 files');
  await expect.poll(() => heldDownloads.length).toBe(1);
  await heldDownloads[0].continue();
  await expect(phone.getByText('Downloading file 2 of 3')).toBeVisible();
  await captureScreen(phone, 'offline-download-progress');
  await phone.page.route('**/media/**', route => route.continue());
  await heldDownloads[1].fulfill({
    status: 404,
    json: { detail: 'This file is not on the server.' },
  });
  await expect(phone.getByText('1 file not downloaded')).toBeVisible();
  await captureScreen(phone, 'offline-download-failed');
  await phone.pressButton('Download 1 file');
  await expect(phone.getByText('Ready for the field')).toBeVisible();
  await captureScreen(phone, 'offline-download-ready');
});
