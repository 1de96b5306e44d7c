import { postPush } from '../API/SyncAPI';
import { readValue, writeValue } from '../Database/keyValueTable';
import { buildPlaceholders } from '../Database/sql';
import { surveyTable } from '../Database/surveyTable';
import {
  ATTACHMENT_TABLES,
  SYNCED_TABLES,
  TABLES_BY_TYPE,
} from '../Database/syncedTables';
import {
  applyPushResult,
  splitIntoBatches,
  toPushRecord,
} from '../Domain/Sync/push';
import { groupBy, indexById } from '../Utils/collections';
import { createId } from '../Utils/ids';

const PAGE_SIZE = 500;

export const getDeviceId = ({ database }) =>
  database.transact(async transaction => {
    const storedId = await readValue(transaction, 'deviceId');
    if (storedId) {
      return storedId;
    }
    const deviceId = createId();
    await writeValue(transaction, 'deviceId', deviceId);
    return deviceId;
  });

/** Returns each survey followed by its unsynced points and photos, which must share its push. */
const groupWithAttachments = async (executor, surveys) => {
  const surveyIds = surveys.map(survey => survey.id);
  const clause = `syncState = 'local' AND surveyId IN (${buildPlaceholders(
    surveyIds,
  )})`;
  const attachments = [];
  for (const table of ATTACHMENT_TABLES) {
    attachments.push(
      ...(await table.selectRecords(executor, clause, surveyIds)),
    );
  }
  const attachmentsBySurvey = groupBy(
    attachments,
    attachment => attachment.surveyId,
  );
  return surveys.map(survey => [
    survey,
    ...(attachmentsBySurvey.get(survey.id) ?? []),
  ]);
};

/** Returns the next page of table's unsynced records, in groups that one push must hold whole. */
const selectLocalGroups = async (executor, table, afterId) => {
  const surveyFilter = ATTACHMENT_TABLES.includes(table)
    ? "AND surveyId NOT IN (SELECT id FROM survey WHERE syncState = 'local')"
    : '';
  const records = await table.selectRecords(
    executor,
    `syncState = 'local' AND id > ? ${surveyFilter} ORDER BY id LIMIT ${PAGE_SIZE}`,
    [afterId],
  );
  return table === surveyTable
    ? groupWithAttachments(executor, records)
    : records.map(record => [record]);
};

const savePushResults = async (transaction, sentRecords, results) => {
  const outcomes = sentRecords.map((sent, index) => ({
    sent,
    result: results[index],
  }));
  for (const [type, typeOutcomes] of groupBy(
    outcomes,
    outcome => outcome.sent.type,
  )) {
    const table = TABLES_BY_TYPE[type];
    const currentRecords = indexById(
      await table.selectByIds(
        transaction,
        typeOutcomes.map(({ sent }) => sent.id),
      ),
    );
    const records = typeOutcomes
      .filter(({ sent }) => sent.id in currentRecords)
      .map(({ sent, result }) =>
        applyPushResult(currentRecords[sent.id], sent, result),
      );
    await table.putRecords(transaction, records);
  }
};

/** Pushes every unsynced record once. onPushed receives the record count of each request. */
export const pushLocalRecords = async (session, onPushed) => {
  const { client, database } = session;
  const deviceId = await getDeviceId(session);
  const readGroups = (table, afterId) =>
    database.transact(transaction =>
      selectLocalGroups(transaction, table, afterId),
    );

  for (const table of SYNCED_TABLES) {
    let groups = await readGroups(table, '');
    while (groups.length > 0) {
      for (const batch of splitIntoBatches(groups)) {
        const { results } = await postPush(client, {
          deviceId,
          records: batch.map(toPushRecord),
        });
        await database.transact(transaction =>
          savePushResults(transaction, batch, results),
        );
        onPushed(batch.length);
      }
      const [lastRecord] = groups.at(-1);
      groups = await readGroups(table, lastRecord.id);
    }
  }
};
