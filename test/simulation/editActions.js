import { listProjects } from '../../src/Controller/ProjectController';
import {
  createSurvey,
  deleteSurvey,
  requireSurvey,
} from '../../src/Controller/SurveyController';
import {
  loadSurveyForm,
  saveSurveyForm,
  submitSurveyForm,
} from '../../src/Controller/SurveyFormController';
import { photoTable } from '../../src/Database/photoTable';
import { selectAttachments } from '../../src/Database/syncedTables';
import { buildPhoto, buildPoint } from '../factories';

// An author's phones all choose among the same few surveys, so that their edits collide.
const CANDIDATE_COUNT = 3;

export const TEMPLATE_FIELDS = [
  { key: 'remarks', label: 'Remarks', type: 'text' },
  { key: 'location', label: 'Location', type: 'point' },
  { key: 'photos', label: 'Photos', type: 'photo' },
];

const chooseSurveyId = async ({ session }, { random, template }) => {
  const candidates = await session.database.execute(
    `SELECT id FROM survey WHERE authorId = ? AND deleted = 0 AND status IN ('draft', 'returned')
     ORDER BY id LIMIT ${CANDIDATE_COUNT}`,
    [session.user.id],
  );
  if (candidates.length === CANDIDATE_COUNT) {
    return random.pickItem(candidates).id;
  }
  const survey = await createSurvey(session, {
    projectId: random.pickItem(await listProjects(session)).id,
    templateId: template.id,
    initialValues: { remarks: '', photos: [] },
  });
  return survey.id;
};

/** Returns the open form. It is never reloaded, so a sync can replace the survey beneath it. */
const getOpenForm = async (phone, world) => {
  if (!phone.openForm || world.random.drawBoolean(0.1)) {
    phone.openForm = await loadSurveyForm(
      phone.session,
      await chooseSurveyId(phone, world),
    );
  }
  return phone.openForm;
};

/** Returns an action that saves buildEdit(form, token, phone), which is { values?, attachments? }. */
const createEditAction = buildEdit => async (phone, world) => {
  const form = await getOpenForm(phone, world);
  const token = world.ledger.createToken();
  const edit = form.isEditable && (await buildEdit(form, token, phone));
  if (!edit) {
    return;
  }
  const values = { ...form.values, ...edit.values };
  const survey = await saveSurveyForm(phone.session, {
    ...form,
    ...edit,
    values,
  });
  phone.openForm = { ...form, survey, values };
  world.ledger.savedTokens.add(token);
};

export const editRemarks = createEditAction(({ values }, token) => ({
  values: { remarks: values.remarks + token },
}));

export const recordPoint = createEditAction(({ survey, values }, token) => {
  const point = buildPoint({ survey, lat: 38 });
  return {
    values: { location: point.id, remarks: values.remarks + token },
    attachments: [point],
  };
});

export const addPhoto = createEditAction(({ survey, values }, token) => {
  const photo = buildPhoto({ survey, caption: token });
  return {
    values: { photos: [...values.photos, photo.id] },
    attachments: [photo],
  };
});

export const editCaption = createEditAction(
  async ({ values }, token, { session }) => {
    const photo = await photoTable.findRecord(
      session.database,
      values.photos[0],
    );
    return (
      photo && { attachments: [{ ...photo, caption: photo.caption + token }] }
    );
  },
);

export const submitSurvey = async (phone, world) => {
  const form = await getOpenForm(phone, world);
  phone.openForm = null;
  await submitSurveyForm(phone.session, form);
};

export const deleteDraft = async (phone, world) => {
  const { session } = phone;
  const surveyId = await chooseSurveyId(phone, world);
  const readContent = () =>
    session.database.transact(async transaction => [
      await requireSurvey(transaction, surveyId),
      await selectAttachments(transaction, surveyId),
    ]);
  phone.openForm = null;
  // Both transactions are queued at once, so no pulled page comes between them.
  const [content] = await Promise.all([
    readContent(),
    deleteSurvey(session, surveyId),
  ]);
  world.ledger.withdrawTokens(content);
  world.ledger.countEvent('deletions');
};
