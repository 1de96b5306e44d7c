import moment from 'moment';
import { downloadToFile } from '../API/MediaAPI';
import {
  postExport,
  postReport,
  requestReportDeletion,
} from '../API/ReportAPI';
import { selectMediaByIds } from '../Database/mediaTable';
import { selectMembers } from '../Database/memberTable';
import {
  reportTable,
  selectReports,
  selectSurveyReadiness,
} from '../Database/reportTable';
import {
  selectLatestTemplates,
  templateTable,
} from '../Database/templateTable';
import { createTemporaryPath, getExtension } from '../Domain/Media/paths';
import {
  describeSharedFile,
  EXPORT_FORMATS,
  PDF_FORMAT,
} from '../Domain/Report/formats';
import { summarizeSelection } from '../Domain/Report/selection';
import { toSyncedRecord } from '../Domain/Sync/push';
import { indexById } from '../Utils/collections';
import { listBrandingProfiles } from './BrandingController';
import { getMediaPath } from './MediaController';
import { requireProject } from './ProjectController';
import { loadSurveyTemplates } from './TemplateController';

/** Adds the keys by which the media store downloads and keeps a report's PDF. */
const toMediaOwner = report => ({
  ...report,
  mediaId: report.id,
  kind: 'report',
  name: report.title,
});

/** Returns the project's reports, newest first, each with authorName and isDownloaded. */
export const listReports = async ({ database }, projectId) => {
  const reports = await selectReports(database, projectId);
  const members = indexById(await selectMembers(database));
  const files = indexById(
    await selectMediaByIds(
      database,
      reports.map(report => report.id),
    ),
  );
  return reports.map(report => ({
    ...toMediaOwner(report),
    authorName: members[report.authorId]?.displayName,
    isDownloaded: report.id in files,
  }));
};

/** Returns the surveys' templates and their latest versions, which also decide confidentiality. */
const selectTemplates = async (database, surveys) => {
  const templates = Object.values(await loadSurveyTemplates(database, surveys));
  const latestIds = (await selectLatestTemplates(database))
    .filter(latest =>
      templates.some(({ familyId }) => familyId === latest.familyId),
    )
    .map(latest => latest.id);
  return [
    ...templates,
    ...(await templateTable.selectByIds(database, latestIds)),
  ];
};

/** Returns the { project, profiles, selection } from which a report's options are chosen. */
export const loadReportSources = async (session, { projectId, surveyIds }) => {
  const { database } = session;
  const surveys = await selectSurveyReadiness(database, surveyIds);
  const templates = await selectTemplates(database, surveys);
  return {
    project: await requireProject(database, projectId),
    profiles: await listBrandingProfiles(session),
    selection: summarizeSelection(surveys, templates),
  };
};

/** Stores the server's record at once, so that the list does not wait for the next pull. */
const storeReport = (database, report) =>
  database.transact(transaction =>
    reportTable.putRecords(transaction, [toSyncedRecord(report)]),
  );

export const createReport = async ({ client, database }, request) => {
  const report = await postReport(client, {
    ...request,
    issueDate: moment().format('YYYY-MM-DD'),
  });
  await storeReport(database, report);
  return toMediaOwner(report);
};

export const deleteReport = async ({ client, database }, reportId) =>
  storeReport(database, await requestReportDeletion(client, reportId));

export const shareReport = async (session, report) => {
  const project = await requireProject(session.database, report.projectId);
  return session.device.sharing.shareFile({
    path: await getMediaPath(session, report),
    ...describeSharedFile({
      title: `${project.name} - ${report.title}`,
      format: PDF_FORMAT,
      isConfidential: report.options.includesConfidentialLocations,
    }),
  });
};

/** Returns the downloaded export as a temporary file: { path, name, mime, sizeBytes }. */
export const createExport = async (session, { onProgress, ...request }) => {
  const project = await requireProject(session.database, request.projectId);
  const { downloadPath, sizeBytes } = await postExport(session.client, request);
  const { name, mime } = describeSharedFile({
    title: project.name,
    format: EXPORT_FORMATS[request.format],
    isConfidential: request.includesConfidentialLocations,
  });
  const path = createTemporaryPath(getExtension(name));
  await downloadToFile(session, {
    urlPath: `/${downloadPath}`,
    path,
    onProgress,
  });
  return { path, name, mime, sizeBytes };
};

export const shareExport = ({ device }, file) => device.sharing.shareFile(file);
