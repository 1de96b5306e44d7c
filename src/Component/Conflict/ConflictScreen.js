import { EmptyState } from '../../Control/EmptyState';
import { Header } from '../../Control/Header';
import { QueryView } from '../../Control/QueryView';
import { Screen } from '../../Control/Screen';
import { useScreenQuery } from '../../Hooks/useScreenQuery';
import { reviewEndpoints } from '../../Redux/Endpoints/reviewEndpoints';
import { joinDetails } from '../../Utils/format';
import { ComparisonList } from './Page/ComparisonList';
import { ResolutionBar } from './Page/ResolutionBar';

export const ConflictScreen = ({ navigation, route }) => {
  const conflictQuery = useScreenQuery(
    reviewEndpoints.loadConflict,
    route.params.conflictId,
  );
  const conflict = conflictQuery.data;
  const goBack = () => navigation.goBack();

  const renderContent = () =>
    conflict ? (
      <>
        <ComparisonList conflict={conflict} />
        <ResolutionBar conflict={conflict} onResolved={goBack} />
      </>
    ) : (
      <EmptyState
        icon="source-branch-check"
        title="Conflict resolved"
        message="A manager dismissed the copy or saved it as a new draft."
        action={{ label: 'Go back', onPress: goBack }}
      />
    );

  return (
    <Screen>
      <Header
        title="Conflict"
        subtitle={joinDetails(conflict?.survey.name, conflict?.authorName)}
        onBack={goBack}
      />
      <QueryView query={conflictQuery}>{renderContent}</QueryView>
    </Screen>
  );
};
