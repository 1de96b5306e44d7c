import { selectLostProjectIds } from '../Database/projectAccessTable';
import { projectTable, selectProjects } from '../Database/projectTable';
import {
  countSurveysByFilter,
  countSurveysByProject,
} from '../Database/surveyTable';
import { countLocalRecords } from '../Database/syncedTables';
import { groupBy, setIncluded, sumBy } from '../Utils/collections';
import { UserError } from '../Utils/errors';
import { createId } from '../Utils/ids';

/** Adds isAccessLost: the server has deleted the project or removed the user from it. */
const addAccessState = async (executor, projects) => {
  const lostIds = await selectLostProjectIds(executor);
  return projects.map(project => ({
    ...project,
    isAccessLost: lostIds.includes(project.id),
  }));
};

export const listProjects = async ({ database }) => {
  const projects = await addAccessState(
    database,
    await selectProjects(database),
  );
  const surveyCounts = await countSurveysByProject(database);
  const localCounts = groupBy(
    await countLocalRecords(database),
    row => row.projectId,
  );
  return projects.map(project => ({
    ...project,
    surveyCount: surveyCounts[project.id] ?? 0,
    unsyncedCount: sumBy(localCounts.get(project.id) ?? [], row => row.count),
  }));
};

/** Returns the project, or null if it is no longer on this phone. */
export const findProject = async ({ database }, projectId) => {
  const project = await projectTable.findRecord(database, projectId);
  return project && (await addAccessState(database, [project]))[0];
};

export const requireProject = async (executor, projectId) => {
  const project = await projectTable.findRecord(executor, projectId);
  if (!project) {
    throw new UserError('This project is no longer on this phone.');
  }
  return project;
};

export const createProject = ({ database, user }, fields) =>
  database.transact(transaction =>
    projectTable.saveEdit(transaction, {
      ...fields,
      id: createId(),
      status: 'active',
      memberIds: setIncluded(fields.memberIds, user.id, true),
    }),
  );

export const updateProject = ({ database }, { id, ...changes }) =>
  database.transact(async transaction =>
    projectTable.saveEdit(transaction, {
      ...(await requireProject(transaction, id)),
      ...changes,
    }),
  );

export const deleteProject = ({ database }, projectId) =>
  database.transact(async transaction => {
    const project = await requireProject(transaction, projectId);
    if ((await countSurveysByFilter(transaction, projectId)).approved) {
      throw new UserError(
        'A project with approved surveys cannot be deleted. Archive it instead.',
      );
    }
    const localCounts = await countLocalRecords(transaction);
    if (
      localCounts.some(
        row => row.projectId === projectId && row.type !== 'project',
      )
    ) {
      throw new UserError(
        'This project has work that is only on this phone. Sync before you delete it.',
      );
    }
    await projectTable.saveEdit(transaction, { ...project, deleted: true });
  });
