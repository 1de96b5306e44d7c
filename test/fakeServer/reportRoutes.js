import { createId } from '../../src/Utils/ids';
import { restrictToManager } from './accounts';
import { HttpError } from './httpAdapter';

const NOTICE = 'The fake API does not build files. Use the real server.';
const PAGE_CONTENT = `BT /F1 18 Tf 72 700 Td (${NOTICE}) Tj ET`;
const PLACEHOLDER_PDF = `%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 612 792]/Contents 4 0 R
/Resources<</Font<</F1<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>>>>>>> endobj
4 0 obj <</Length ${PAGE_CONTENT.length}>> stream
${PAGE_CONTENT}
endstream endobj
trailer <</Root 1 0 R>>
%%EOF`;

const encodeText = text =>
  Uint8Array.from(text, character => character.charCodeAt(0));

/** Keeps report records as the real server does. Every file is a one-line placeholder. */
export const createReportRoutes = store => {
  const saveReport = report => {
    const record = { ...report, updatedAt: new Date().toISOString() };
    store.putRecord(record);
    return record;
  };

  const requireReport = path => {
    const report = store
      .listRecords('report')
      .find(({ id, deleted }) => !deleted && path.includes(id));
    if (!report) {
      throw new HttpError(404, 'This report is not on the server.');
    }
    return report;
  };

  const createReport = ({ user, body }) => {
    const {
      projectId,
      surveyIds,
      title,
      brandingProfileId = user.orgId,
      ...options
    } = body;
    const id = createId();
    return saveReport({
      type: 'report',
      id,
      projectId,
      surveyIds,
      title,
      brandingProfileId,
      options,
      authorId: user.id,
      pdfPath: `reports/${id}.pdf`,
      pageCount: 1,
      sizeBytes: PLACEHOLDER_PDF.length,
      createdAt: new Date().toISOString(),
      deleted: false,
    });
  };

  const downloadReport = ({ path }) => {
    requireReport(path);
    return encodeText(PLACEHOLDER_PDF);
  };

  return {
    'POST /reports': restrictToManager(createReport),
    'GET /reports/*': restrictToManager(downloadReport),
    'DELETE /reports/*': restrictToManager(({ path }) =>
      saveReport({ ...requireReport(path), deleted: true }),
    ),
    'POST /exports': restrictToManager(() => ({
      downloadPath: `exports/${createId()}`,
      sizeBytes: NOTICE.length,
    })),
    'GET /exports/*': restrictToManager(() => encodeText(NOTICE)),
  };
};
