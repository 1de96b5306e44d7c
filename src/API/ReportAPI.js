/** @typedef {import('./schema').components['schemas']} Schemas */

// The server responds once the file is complete, after any jobs that were queued before it.
const BUILD_CONFIG = { timeout: 10 * 60 * 1000 };

/**
 * @param {Schemas['ReportCreate']} request
 * @returns {Promise<Schemas['ReportPublic']>}
 */
export const postReport = async (client, request) =>
  (await client.post('/reports', request, BUILD_CONFIG)).data;

/** @returns {Promise<Schemas['ReportPublic']>} */
export const requestReportDeletion = async (client, reportId) =>
  (await client.request({ method: 'delete', url: `/reports/${reportId}` }))
    .data;

/**
 * @param {Schemas['ExportCreate']} request
 * @returns {Promise<Schemas['ExportPublic']>}
 */
export const postExport = async (client, request) =>
  (await client.post('/exports', request, BUILD_CONFIG)).data;
