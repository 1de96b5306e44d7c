import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { Header } from '../../Control/Header';
import { QueryView } from '../../Control/QueryView';
import { Screen } from '../../Control/Screen';
import { useScreenQuery } from '../../Hooks/useScreenQuery';
import { reportEndpoints } from '../../Redux/Endpoints/reportEndpoints';
import { syncIfOnline } from '../../Redux/syncThunks';
import { ReportForm } from './Page/ReportForm';

/** route.params is { projectId, surveyIds }. */
export const ReportOptionsScreen = ({ navigation, route }) => {
  const dispatch = useDispatch();
  const sourcesQuery = useScreenQuery(
    reportEndpoints.loadReportSources,
    route.params,
  );

  // The warnings about missing surveys and photos are only as current as the last sync.
  useEffect(() => {
    dispatch(syncIfOnline());
  }, [dispatch]);

  const openReport = report => {
    if (navigation.isFocused()) {
      navigation.popTo('Reports', { projectId: report.projectId });
      navigation.navigate('ReportPreview', { report });
    }
  };

  return (
    <Screen>
      <Header
        title="New report"
        subtitle="Step 2 of 2: make the file"
        onBack={navigation.goBack}
      />
      <QueryView query={sourcesQuery}>
        {sources => <ReportForm {...sources} onReportCreated={openReport} />}
      </QueryView>
    </Screen>
  );
};
