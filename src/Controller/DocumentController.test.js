import { createTestOrg } from '../../test/createTestOrg';
import { JPEG_BYTES, PDF_BYTES } from '../../test/mediaFiles';
import {
  deleteDocument,
  listDocuments,
  pickDocument,
  renameDocument,
  shareDocument,
} from './DocumentController';

const MAX_DOCUMENT_BYTES = 52428800;

let org;
let session;

beforeEach(async () => {
  org = createTestOrg();
  session = await org.createSession(org.manager);
});

const pickFile = async (name, content = PDF_BYTES) => {
  session.device.documentPicker.nextFile = name && { name, content };
  const selection = { projectId: org.project.id, source: 'files' };
  return (await pickDocument(session, selection)).document;
};

const listNames = async () =>
  (await listDocuments(session, org.project.id)).map(({ name }) => name);

test('accepts a document of exactly 50 MB', async () => {
  const document = await pickFile(
    'Plans.pdf',
    Buffer.concat([PDF_BYTES], MAX_DOCUMENT_BYTES),
  );

  expect(document.sizeBytes).toBe(MAX_DOCUMENT_BYTES);
});

test('refuses a document one byte over 50 MB without copying it', async () => {
  const content = Buffer.concat([PDF_BYTES], MAX_DOCUMENT_BYTES + 1);

  await expect(pickFile('Plans.pdf', content)).rejects.toThrow(
    'Plans.pdf is over the 50 MB limit.',
  );
  expect(session.device.files.listPaths()).toEqual([]);
});

test.each([
  ['JPEG', 'ffd8ffc00011082fd03fc003012200021101031101ffd9'],
  ['PNG', '89504e470d0a1a0a0000000d4948445200003fc000002fd00802000000'],
])(
  'refuses a %s whose header has 16,320 by 12,240 pixels',
  async (_, header) => {
    await expect(
      pickFile('Map.jpg', Buffer.from(header.padEnd(128, '0'), 'hex')),
    ).rejects.toThrow('Map.jpg is over the 120 megapixel limit.');
  },
);

test('takes the type from the bytes and not from the name', async () => {
  expect(await pickFile('Map.pdf', JPEG_BYTES)).toMatchObject({
    name: 'Map.jpg',
    mime: 'image/jpeg',
  });
});

test.each([
  ['', 'Permit.pdf is empty.'],
  ['<html>', 'Permit.pdf is not a PDF, JPEG or PNG.'],
  ['II*', 'Permit.pdf is a TIFF file, not a PDF, JPEG or PNG.'],
])('refuses the content "%s"', async (content, message) => {
  await expect(pickFile('Permit.pdf', content)).rejects.toThrow(message);
  expect(await listNames()).toEqual([]);
});

test('adds nothing when the picker is canceled', async () => {
  expect(await pickFile(null)).toBeNull();
});

test('lists documents in natural order', async () => {
  await pickFile('Sheet 10.pdf');
  await pickFile('sheet 2.pdf');

  expect(await listNames()).toEqual(['sheet 2.pdf', 'Sheet 10.pdf']);
});

test('keeps the extension of a renamed document', async () => {
  const { id } = await pickFile('scan0001.pdf');

  await renameDocument(session, { id, name: 'Permit' });

  expect(await listNames()).toEqual(['Permit.pdf']);
});

test('shares a document under its own name', async () => {
  await shareDocument(session, await pickFile('Permit.pdf'));

  expect(session.device.sharing.sharedFiles).toMatchObject([
    { name: 'Permit.pdf', mime: 'application/pdf' },
  ]);
});

test('deletes a document', async () => {
  const { id } = await pickFile('Permit.pdf');

  await deleteDocument(session, id);

  expect(await listNames()).toEqual([]);
});

test("does not let a technician delete another member's document", async () => {
  const { id } = await pickFile('Permit.pdf');

  await expect(
    deleteDocument({ ...session, user: org.technician }, id),
  ).rejects.toThrow('Only a manager');
});
