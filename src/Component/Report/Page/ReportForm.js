import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../../Control/Button';
import { ConfirmSheet } from '../../../Control/ConfirmSheet';
import { ProgressState } from '../../../Control/EmptyState';
import { Footer } from '../../../Control/Footer';
import { FormScrollView } from '../../../Control/FormScrollView';
import { Notice } from '../../../Control/Notice';
import { OptionButtons } from '../../../Control/OptionButtons';
import { listSyncWarnings } from '../../../Domain/Report/selection';
import { suggestReportTitle } from '../../../Domain/Report/titles';
import { selectIsOnline } from '../../../Redux/syncSlice';
import { formatCount } from '../../../Utils/format';
import { useBuild } from '../useBuild';
import { ConfidentialOption } from './ConfidentialOption';
import { ExportFormats, ExportResult } from './ExportViews';
import { PdfOptions } from './PdfOptions';
import { SelectionNotices } from './SelectionNotices';

const OUTPUT_OPTIONS = [
  { value: 'report', label: 'PDF report' },
  { value: 'export', label: 'Data export' },
];

// A 4xx response has its own advice.
const describeFailure = ({ message, status }) =>
  status >= 400 && status < 500
    ? message
    : `${message}. Your choices are kept, so you can try again.`;

/** The first three props are the result of loadReportSources. */
export const ReportForm = ({
  project,
  profiles,
  selection,
  onReportCreated,
}) => {
  const isOnline = useSelector(selectIsOnline);
  const { build, buildReport, buildExport, resetBuild } =
    useBuild(onReportCreated);
  const [output, setOutput] = useState('report');
  const [format, setFormat] = useState('excel');
  const [includesConfidentialLocations, setIncludesConfidentialLocations] =
    useState(false);
  const [pdfOptions, setPdfOptions] = useState({
    title: suggestReportTitle(project),
    photosPerPage: 4,
    includesSiteMap: true,
  });
  const [confirmationText, setConfirmationText] = useState(null);

  const isReport = output === 'report';
  const surveyIds = selection.serverSurveyIds;
  const profile =
    profiles.find(({ id }) => id === pdfOptions.brandingProfileId) ??
    profiles[0];
  const syncWarning = listSyncWarnings(selection, isReport && profile).join(
    ' ',
  );

  const startBuild = () => {
    const request = {
      projectId: project.id,
      surveyIds,
      includesConfidentialLocations,
    };
    const title = pdfOptions.title.trim() || suggestReportTitle(project);
    return isReport
      ? buildReport({
          ...request,
          ...pdfOptions,
          title,
          brandingProfileId: profile?.id,
        })
      : buildExport({ ...request, format });
  };

  if (build.isRunning) {
    return (
      <ProgressState
        icon="file-cog-outline"
        title={`Making your ${output}`}
        message={`Putting together ${formatCount(surveyIds.length, 'survey')}.`}
        progress={build.progress}
      />
    );
  }
  if (build.file) {
    return <ExportResult file={build.file} onRestart={resetBuild} />;
  }
  return (
    <>
      <FormScrollView>
        <SelectionNotices selection={selection} syncWarning={syncWarning} />
        <OptionButtons
          label="Output"
          options={OUTPUT_OPTIONS}
          value={output}
          onChange={setOutput}
        />
        {isReport ? (
          <PdfOptions
            options={{ ...pdfOptions, brandingProfileId: profile?.id }}
            defaultTitle={suggestReportTitle(project)}
            profiles={profiles}
            onChange={changes =>
              setPdfOptions(current => ({ ...current, ...changes }))
            }
          />
        ) : (
          <ExportFormats value={format} onChange={setFormat} />
        )}
        {selection.hasConfidentialForms && (
          <ConfidentialOption
            isIncluded={includesConfidentialLocations}
            onChange={setIncludesConfidentialLocations}
          />
        )}
      </FormScrollView>
      <Footer>
        {!isOnline && (
          <Notice
            tone="warning"
            icon="cloud-off-outline"
            title="Offline."
            message={`Connect to the internet to make this ${output}.`}
          />
        )}
        {isOnline && build.error && (
          <Notice
            tone="error"
            title="Not finished."
            message={describeFailure(build.error)}
          />
        )}
        <Button
          label={build.error ? 'Try again' : `Make ${output}`}
          isDisabled={!isOnline || surveyIds.length === 0}
          onPress={() =>
            syncWarning ? setConfirmationText(syncWarning) : startBuild()
          }
        />
      </Footer>
      {confirmationText !== null && (
        <ConfirmSheet
          title="Some data is not on the server"
          message={confirmationText}
          confirmLabel={`Make ${output} anyway`}
          cancelLabel="Wait for sync"
          onConfirm={startBuild}
          onClose={() => setConfirmationText(null)}
        />
      )}
    </>
  );
};
