import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { Button } from '../../Control/Button';
import { EmptyState, NoResults } from '../../Control/EmptyState';
import { Footer } from '../../Control/Footer';
import { Header } from '../../Control/Header';
import { Notice } from '../../Control/Notice';
import { QueryView } from '../../Control/QueryView';
import { Screen } from '../../Control/Screen';
import {
  MAX_SURVEY_COUNT,
  validateSurveyCount,
} from '../../Domain/Report/selection';
import { useScreenQuery } from '../../Hooks/useScreenQuery';
import { surveyEndpoints } from '../../Redux/Endpoints/surveyEndpoints';
import { formatCount } from '../../Utils/format';
import { SurveyFilters } from '../Project/Page/SurveyFilters';
import { usePagedSurveys } from '../Project/usePagedSurveys';
import { SurveyChecklist } from './Page/SurveyChecklist';

// One more than a report holds, which shows whether all the matches can be selected.
const PAGE_SIZE = MAX_SURVEY_COUNT + 1;

export const ReportSurveysScreen = ({ navigation, route }) => {
  const { projectId } = route.params;
  const [filter, setFilter] = useState('all');
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState(new Set());
  const { surveysQuery, loadNextPage } = usePagedSurveys(
    { projectId, filter, query },
    PAGE_SIZE,
  );
  // A list that is cut off at PAGE_SIZE may lack approved surveys.
  const isPartialList =
    filter === 'all' && surveysQuery.data?.rows.length >= PAGE_SIZE;
  const approvedQuery = useScreenQuery(
    surveyEndpoints.listSurveys,
    isPartialList
      ? { projectId, filter: 'approved', query, limit: PAGE_SIZE }
      : skipToken,
  );
  const limitError = validateSurveyCount(selectedIds.size);

  const renderSurveys = ({ rows, counts }) => {
    if (counts.all === 0) {
      return (
        <EmptyState
          icon="clipboard-text-outline"
          title="No surveys to report"
          message="Surveys appear here once your crew has recorded and synced them."
        />
      );
    }
    return (
      <>
        <SurveyFilters
          counts={counts}
          filter={filter}
          query={query}
          onFilterChange={setFilter}
          onQueryChange={setQuery}
        />
        {rows.length === 0 && query !== '' ? (
          <NoResults query={query} onClear={() => setQuery('')} />
        ) : (
          <SurveyChecklist
            surveys={rows}
            approvedSurveys={
              isPartialList
                ? approvedQuery.data?.rows ?? []
                : rows.filter(({ status }) => status === 'approved')
            }
            selectedIds={selectedIds}
            onChange={setSelectedIds}
            onEndReached={loadNextPage}
          />
        )}
        <Footer>
          {limitError && <Notice tone="error" message={limitError} />}
          <Button
            label={
              selectedIds.size > 0
                ? `Continue with ${formatCount(selectedIds.size, 'survey')}`
                : 'Continue'
            }
            isDisabled={selectedIds.size === 0 || limitError !== null}
            onPress={() =>
              navigation.navigate('ReportOptions', {
                projectId,
                surveyIds: [...selectedIds],
              })
            }
          />
        </Footer>
      </>
    );
  };

  return (
    <Screen>
      <Header
        title="New report"
        subtitle="Step 1 of 2: choose surveys"
        onClose={navigation.goBack}
      />
      <QueryView query={surveysQuery}>{renderSurveys}</QueryView>
    </Screen>
  );
};
