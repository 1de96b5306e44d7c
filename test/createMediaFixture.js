import { addImage } from '../src/Controller/ImageController';
import { saveSurveyForm } from '../src/Controller/SurveyFormController';
import { surveyTable } from '../src/Database/surveyTable';
import { createTestOrg } from './createTestOrg';
import { importBytes } from './devices/createVirtualFiles';
import { buildPhoto } from './factories';
import { JPEG_BYTES } from './mediaFiles';

/** Returns an org, its technician's session and draft survey, and functions that edit its photos. */
export const createMediaFixture = async () => {
  const org = createTestOrg();
  const { template, technician } = org;
  const survey = org.addSurvey();
  const session = await org.createSession(technician);

  const savePhotoIds = async (updateIds, attachments) => {
    const stored = await surveyTable.findRecord(session.database, survey.id);
    const values = { photos: updateIds(stored.values.photos ?? []) };
    const form = { survey: stored, template, values, attachments };
    await saveSurveyForm(session, form);
  };

  const takePhoto = async () => {
    const file = await importBytes(session.device.files, 'a.jpg', JPEG_BYTES);
    const { mediaId, path } = await addImage(session, { kind: 'photo', file });
    const photo = buildPhoto({ survey, id: mediaId, updatedAt: undefined });
    await savePhotoIds(ids => [...ids, photo.id], [photo]);
    return { ...photo, path };
  };

  return {
    org,
    session,
    survey,
    takePhoto,
    deletePhoto: photo =>
      savePhotoIds(ids => ids.filter(id => id !== photo.id)),
    restorePhoto: photo => savePhotoIds(ids => [...ids, photo.id]),
    countRequests: prefix =>
      org.server.requests.filter(name => name.startsWith(prefix)).length,
  };
};
