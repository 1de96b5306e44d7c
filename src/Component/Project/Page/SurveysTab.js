import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useState } from 'react';
import { EmptyState, NoResults } from '../../../Control/EmptyState';
import { FloatingButton } from '../../../Control/FloatingButton';
import { QueryView } from '../../../Control/QueryView';
import { canManage } from '../../../Domain/Account/roles';
import { useCommand } from '../../../Hooks/useCommand';
import { useScreenQuery } from '../../../Hooks/useScreenQuery';
import { useUser } from '../../../Hooks/useUser';
import { reviewEndpoints } from '../../../Redux/Endpoints/reviewEndpoints';
import { surveyEndpoints } from '../../../Redux/Endpoints/surveyEndpoints';
import { ConflictList } from '../../Conflict/Page/ConflictList';
import { ReviewQueue } from '../../Review/Page/ReviewQueue';
import { LostProjectBar } from '../../Sync/Page/LostProjectBar';
import { usePagedSurveys } from '../usePagedSurveys';
import { SurveyFilters } from './SurveyFilters';
import { SurveyList } from './SurveyList';
import { TemplatePickerSheet } from './TemplatePickerSheet';

export const SurveysTab = memo(({ project }) => {
  const navigation = useNavigation();
  const user = useUser();
  const [filter, setFilter] = useState('all');
  const [query, setQuery] = useState('');
  const [isPickingTemplate, setIsPickingTemplate] = useState(false);
  const { surveysQuery, loadNextPage } = usePagedSurveys({
    projectId: project.id,
    filter,
    query,
  });
  const { data: conflicts = [] } = useScreenQuery(
    reviewEndpoints.listConflicts,
    project.id,
  );
  const [createSurvey] = useCommand(surveyEndpoints.createSurvey);

  const counts = { ...surveysQuery.data?.counts, conflict: conflicts.length };
  const openSurvey = useCallback(
    survey => navigation.navigate('Survey', { surveyId: survey.id }),
    [navigation],
  );
  const acceptsSurveys = project.status === 'active' && !project.isAccessLost;
  const newSurveyAction = acceptsSurveys
    ? {
        label: 'New survey',
        icon: 'plus',
        onPress: () => setIsPickingTemplate(true),
      }
    : undefined;

  // A filter's chip disappears with its last survey.
  if (filter !== 'all' && !counts[filter]) {
    setFilter('all');
  }

  const renderList = rows => {
    if (filter === 'conflict') {
      return <ConflictList conflicts={conflicts} />;
    }
    if (rows.length === 0 && query !== '') {
      return <NoResults query={query} onClear={() => setQuery('')} />;
    }
    if (filter === 'submitted' && canManage(user)) {
      return (
        <ReviewQueue projectId={project.id} query={query} onOpen={openSurvey} />
      );
    }
    if (counts.all === 0) {
      const message = acceptsSurveys
        ? 'Pick a form and start. Everything saves on this phone, with or without a signal.'
        : 'This project takes no new surveys.';
      return (
        <EmptyState
          icon="clipboard-text-outline"
          title="No surveys yet"
          message={message}
          action={newSurveyAction}
        />
      );
    }
    return (
      <>
        <SurveyList
          surveys={rows}
          onSelect={openSurvey}
          onEndReached={loadNextPage}
        />
        {newSurveyAction && <FloatingButton {...newSurveyAction} />}
      </>
    );
  };

  const renderSurveys = ({ rows }) => (
    <>
      {counts.all + counts.conflict > 0 && (
        <SurveyFilters
          counts={counts}
          isReviewer={canManage(user)}
          filter={filter}
          query={query}
          onFilterChange={setFilter}
          onQueryChange={setQuery}
        />
      )}
      {renderList(rows)}
    </>
  );

  return (
    <>
      <QueryView query={surveysQuery}>{renderSurveys}</QueryView>
      {project.isAccessLost && <LostProjectBar project={project} />}
      {isPickingTemplate && (
        <TemplatePickerSheet
          project={project}
          onSelect={template =>
            createSurvey(
              { projectId: project.id, templateId: template.id },
              openSurvey,
            )
          }
          onClose={() => setIsPickingTemplate(false)}
        />
      )}
    </>
  );
});
