import { useState } from 'react';
import { reportEndpoints } from '../../Redux/Endpoints/reportEndpoints';

/**
 * Returns the state of a report's or export's build: { isRunning, progress, error, file }.
 * progress is null until the download starts, and file is a finished export.
 */
export const useBuild = onReportCreated => {
  const [createReport] = reportEndpoints.createReport.useMutation();
  const [createExport] = reportEndpoints.createExport.useMutation();
  const [build, setBuild] = useState({});
  const showProgress = progress =>
    setBuild(current => ({ ...current, progress }));

  const buildReport = async request => {
    setBuild({ isRunning: true, progress: null });
    const { data: report, error } = await createReport(request);
    if (error) {
      setBuild({ error });
    } else {
      onReportCreated(report);
    }
  };

  const buildExport = async request => {
    setBuild({ isRunning: true, progress: null });
    const { data: file, error } = await createExport({
      ...request,
      onProgress: showProgress,
    });
    setBuild({ file, error });
  };

  return { build, buildReport, buildExport, resetBuild: () => setBuild({}) };
};
