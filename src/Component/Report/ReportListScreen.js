import { EmptyState } from '../../Control/EmptyState';
import { FloatingButton } from '../../Control/FloatingButton';
import { Header } from '../../Control/Header';
import { CardGap, List } from '../../Control/List';
import { QueryView } from '../../Control/QueryView';
import { Screen } from '../../Control/Screen';
import { usePullToRefresh } from '../../Hooks/usePullToRefresh';
import { useScreenQuery } from '../../Hooks/useScreenQuery';
import { projectEndpoints } from '../../Redux/Endpoints/projectEndpoints';
import { reportEndpoints } from '../../Redux/Endpoints/reportEndpoints';
import { SyncBanner } from '../Sync/Page/SyncBanner';
import { ReportCard } from './Item/ReportCard';

export const ReportListScreen = ({ navigation, route }) => {
  const { projectId } = route.params;
  const project = useScreenQuery(projectEndpoints.findProject, projectId).data;
  const reportsQuery = useScreenQuery(reportEndpoints.listReports, projectId);
  const refreshProps = usePullToRefresh();
  const newReportAction = {
    label: 'New report',
    icon: 'plus',
    onPress: () => navigation.navigate('ReportSurveys', { projectId }),
  };

  const renderReport = ({ item: report }) => (
    <ReportCard
      report={report}
      onPress={() => navigation.navigate('ReportPreview', { report })}
    />
  );

  const renderReports = reports =>
    reports.length === 0 ? (
      <EmptyState
        icon="file-document-outline"
        title="No reports yet"
        message="Turn surveys into a finished PDF, or export them for Excel and GIS."
        action={newReportAction}
      />
    ) : (
      <>
        <List
          data={reports}
          renderItem={renderReport}
          ItemSeparatorComponent={CardGap}
          {...refreshProps}
        />
        <FloatingButton {...newReportAction} />
      </>
    );

  return (
    <Screen>
      <Header
        title="Reports"
        subtitle={project?.name}
        onBack={navigation.goBack}
      />
      <SyncBanner projectId={projectId} />
      <QueryView query={reportsQuery}>{renderReports}</QueryView>
    </Screen>
  );
};
