import { listProjects } from '../../src/Controller/ProjectController';
import { syncRecords } from '../../src/Controller/SyncController';
import { surveyTable } from '../../src/Database/surveyTable';
import { buildSurvey } from '../factories';

// Enough for a push and a pull to have several requests in flight.
const BACKLOG_SURVEY_COUNT = 2000;

const syncUntilComplete = async phone => {
  let isComplete = false;
  while (!isComplete) {
    await phone.runAction(async () => {
      await syncRecords(phone.session);
      isComplete = true;
    });
  }
};

/** The admin's phone pushes a backlog and the others pull it, over the faulty network. */
export const syncBacklog = async ({ phones, template, ledger, network }) => {
  const [sender, ...receivers] = phones;
  const [project] = await listProjects(sender.session);
  const surveys = Array.from({ length: BACKLOG_SURVEY_COUNT }, () =>
    buildSurvey({
      project,
      template,
      author: sender.user,
      values: { remarks: ledger.createToken(), photos: [] },
    }),
  );
  await sender.session.database.transact(async transaction => {
    for (const survey of surveys) {
      await surveyTable.saveEdit(transaction, survey);
      ledger.savedTokens.add(survey.values.remarks);
    }
  });

  network.hasFaults = true;
  await syncUntilComplete(sender);
  await Promise.all(receivers.map(syncUntilComplete));
  network.hasFaults = false;
};
