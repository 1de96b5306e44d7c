// pdf.js warns as it loads if these classes are absent, although only rendering uses them.
global.DOMMatrix ??= class {};
global.Path2D ??= class {};
const { getDocument, OPS } = require('pdfjs-dist/legacy/build/pdf');

const readPage = async page => {
  const { items } = await page.getTextContent();
  const { fnArray, argsArray } = await page.getOperatorList();
  return {
    text: items
      .map(item => item.str)
      .join(' ')
      .replace(/\s+/g, ' '),
    images: argsArray
      .filter((_, index) => fnArray[index] === OPS.paintImageXObject)
      .map(([, width, height]) => ({ width, height })),
  };
};

/** Resolves to { text, pages }. A page has its text and the pixel size of each image on it. */
export const readPdf = async bytes => {
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 })
    .promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    pages.push(await readPage(await pdf.getPage(pageNumber)));
  }
  await pdf.destroy();
  return { text: pages.map(page => page.text).join(' '), pages };
};

/** Downloads and reads the PDF of a report record. api is a manager's connectAs result. */
const readReport = async (api, report) => {
  const response = await api.client.get(`/${report.pdfPath}`, {
    responseType: 'arraybuffer',
  });
  return readPdf(response.data);
};

/** Requests a report of { projectId, surveyIds, ...options } from the real server, and reads it. */
export const createAndReadReport = async (api, request) => {
  const response = await api.client.post('/reports', {
    title: 'Field report',
    ...request,
  });
  return readReport(api, response.data);
};
