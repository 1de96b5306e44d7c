import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../Control/Button';
import { CheckRow } from '../../../Control/CheckRow';
import { EmptyState } from '../../../Control/EmptyState';
import { Footer } from '../../../Control/Footer';
import { QueryView } from '../../../Control/QueryView';
import { canReviewSurvey } from '../../../Domain/Survey/permissions';
import { useCommand } from '../../../Hooks/useCommand';
import { useUser } from '../../../Hooks/useUser';
import { surveyEndpoints } from '../../../Redux/Endpoints/surveyEndpoints';
import { CONTENT_COLUMN, SCREEN_MARGIN } from '../../../Themes/metrics';
import { setIncluded } from '../../../Utils/collections';
import { formatCount } from '../../../Utils/format';
import { showToast } from '../../../Utils/toast';
import { SurveyList } from '../../Project/Page/SurveyList';
import { usePagedSurveys } from '../../Project/usePagedSurveys';
import { SelectableSurveyRow } from '../Item/SelectableSurveyRow';
import { ApprovalSheet } from './ApprovalSheet';
import { ReviewFilterSheet } from './ReviewFilterSheet';

/** A manager's list of every submitted survey, to filter and to approve several at once. */
export const ReviewQueue = memo(({ projectId, query, onOpen }) => {
  const user = useUser();
  const { surveysQuery, loadNextPage, loadAllPages } = usePagedSurveys({
    projectId,
    query,
    filter: 'submitted',
  });
  const [reviewSurveys, isApproving] = useCommand(
    surveyEndpoints.reviewSurveys,
  );
  const [filters, setFilters] = useState({});
  const [checkedIds, setCheckedIds] = useState([]);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  const submitted = surveysQuery.data?.rows ?? [];
  const activeFilters = Object.entries(filters).filter(([, value]) => value);
  const isMatch = survey =>
    activeFilters.every(([key, value]) => survey[key] === value);
  const isReviewable = survey =>
    isMatch(survey) && canReviewSurvey(user, survey);
  const matches = submitted.filter(isMatch);
  const reviewable = submitted.filter(isReviewable);
  const checkedIdSet = new Set(checkedIds);
  // A checked survey that a filter hides is not approved.
  const selection = reviewable.filter(survey => checkedIdSet.has(survey.id));
  const selectionText = formatCount(selection.length, 'survey');

  const checkAll = async () =>
    setCheckedIds(
      (await loadAllPages()).filter(isReviewable).map(({ id }) => id),
    );

  const openFilterSheet = async () => {
    await loadAllPages();
    setOpenSheet('filter');
  };

  const approveSelection = () =>
    reviewSurveys(
      { surveyIds: selection.map(({ id }) => id), status: 'approved' },
      () => {
        showToast(`${selectionText} approved`);
        setCheckedIds([]);
      },
    );

  const renderSurvey = survey => (
    <SelectableSurveyRow
      survey={survey}
      isChecked={checkedIdSet.has(survey.id)}
      isSelectable={canReviewSurvey(user, survey)}
      onChange={isChecked =>
        setCheckedIds(setIncluded(checkedIds, survey.id, isChecked))
      }
      onPress={() => onOpen(survey)}
    />
  );

  const renderMatches = () =>
    matches.length === 0 && activeFilters.length > 0 ? (
      <EmptyState
        icon="filter-outline"
        tone="neutral"
        title="No matches"
        message="No survey that is waiting for review matches these filters."
        action={{
          label: 'Clear filters',
          variant: 'tonal',
          onPress: () => setFilters({}),
        }}
      />
    ) : (
      <SurveyList
        surveys={matches}
        renderRow={renderSurvey}
        onEndReached={loadNextPage}
      />
    );

  const renderQueue = () => (
    <>
      <View style={styles.toolbar}>
        <View style={styles.selectAll}>
          <CheckRow
            label="Select all"
            isChecked={
              selection.length > 0 && selection.length === reviewable.length
            }
            onChange={isChecked => (isChecked ? checkAll() : setCheckedIds([]))}
          />
        </View>
        <Button
          variant="text"
          icon={activeFilters.length > 0 ? 'filter' : 'filter-outline'}
          label={
            activeFilters.length > 0
              ? formatCount(activeFilters.length, 'filter')
              : 'Filter'
          }
          onPress={openFilterSheet}
        />
      </View>
      {renderMatches()}
      {selection.length > 0 && (
        <Footer>
          <Button
            icon="check-all"
            label={`Approve ${selectionText}`}
            isBusy={isApproving}
            onPress={() => setOpenSheet('approve')}
          />
        </Footer>
      )}
      {openSheet === 'filter' && (
        <ReviewFilterSheet
          surveys={submitted}
          filters={filters}
          onChange={setFilters}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'approve' && (
        <ApprovalSheet
          projectId={projectId}
          surveys={selection}
          onConfirm={approveSelection}
          onClose={closeSheet}
        />
      )}
    </>
  );

  return <QueryView query={surveysQuery}>{renderQueue}</QueryView>;
});

const styles = StyleSheet.create({
  toolbar: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 2 * SCREEN_MARGIN,
  },
  selectAll: { flex: 1 },
});
