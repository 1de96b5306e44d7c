import { useState } from 'react';
import { Button } from '../../Control/Button';
import { ConfirmSheet } from '../../Control/ConfirmSheet';
import { Footer } from '../../Control/Footer';
import { Header } from '../../Control/Header';
import { Banner } from '../../Control/Notice';
import { Screen } from '../../Control/Screen';
import { useCommand } from '../../Hooks/useCommand';
import { useMediaFile } from '../../Hooks/useMediaFile';
import { reportEndpoints } from '../../Redux/Endpoints/reportEndpoints';
import { formatBytes, formatDayAndTime, joinDetails } from '../../Utils/format';
import { PdfViewer } from '../Document/Page/PdfViewer';

/** route.params.report is a row of listReports or the result of createReport. */
export const ReportPreviewScreen = ({ navigation, route }) => {
  const { report } = route.params;
  const { uri } = useMediaFile(report);
  const [shareReport, isSharing] = useCommand(reportEndpoints.shareReport);
  const [deleteReport] = useCommand(reportEndpoints.deleteReport);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  return (
    <Screen>
      <Header
        title={report.title}
        subtitle={joinDetails(
          formatDayAndTime(report.createdAt),
          formatBytes(report.sizeBytes),
        )}
        action={{
          icon: 'trash-can-outline',
          label: 'Delete report',
          onPress: () => setIsConfirmingDelete(true),
        }}
        onBack={navigation.goBack}
      />
      {report.options.includesConfidentialLocations && (
        <Banner
          tone="warning"
          icon="shield-lock-outline"
          title="Confidential."
          message="It shows the locations of protected sites."
        />
      )}
      <PdfViewer owner={report} />
      {Boolean(uri) && (
        <Footer>
          <Button
            label="Share"
            icon="export-variant"
            isBusy={isSharing}
            onPress={() => shareReport(report)}
          />
        </Footer>
      )}
      {isConfirmingDelete && (
        <ConfirmSheet
          isDestructive
          title="Delete this report?"
          message="It is removed for every manager. Its surveys and photos stay."
          confirmLabel="Delete"
          onConfirm={() =>
            deleteReport(
              report.id,
              () => navigation.isFocused() && navigation.goBack(),
            )
          }
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </Screen>
  );
};
