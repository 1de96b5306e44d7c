import {
  createExport,
  createReport,
  deleteReport,
  listReports,
  loadReportSources,
  shareExport,
  shareReport,
} from '../../Controller/ReportController';
import { callController, localApi } from '../localApi';

export const { endpoints: reportEndpoints } = localApi.injectEndpoints({
  endpoints: build => ({
    listReports: build.query({
      queryFn: callController(listReports),
      providesTags: ['report', 'member', 'media'],
    }),
    loadReportSources: build.query({
      queryFn: callController(loadReportSources),
      providesTags: [
        'project',
        'brandingProfile',
        'survey',
        'photo',
        'template',
      ],
    }),
    createReport: build.mutation({ queryFn: callController(createReport) }),
    deleteReport: build.mutation({ queryFn: callController(deleteReport) }),
    shareReport: build.mutation({ queryFn: callController(shareReport) }),
    createExport: build.mutation({ queryFn: callController(createExport) }),
    shareExport: build.mutation({ queryFn: callController(shareExport) }),
  }),
});
