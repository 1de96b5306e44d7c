import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipBar } from '../../../Control/ChipBar';
import { EmptyState, NoResults } from '../../../Control/EmptyState';
import { FloatingButton } from '../../../Control/FloatingButton';
import { QueryView } from '../../../Control/QueryView';
import { SearchBox } from '../../../Control/SearchBox';
import { useCommand } from '../../../Hooks/useCommand';
import { surveyEndpoints } from '../../../Redux/Endpoints/surveyEndpoints';
import { CONTENT_COLUMN, SCREEN_MARGIN } from '../../../Themes/metrics';
import { formatNumber } from '../../../Utils/format';
import { usePagedSurveys } from '../usePagedSurveys';
import { SurveyList } from './SurveyList';
import { TemplatePickerSheet } from './TemplatePickerSheet';

const MIN_SEARCHABLE_SURVEY_COUNT = 20;
const FILTER_LABELS = {
  all: 'All',
  draft: 'Drafts',
  submitted: 'To review',
  returned: 'Returned',
  approved: 'Approved',
  conflict: 'Conflicts',
};

const buildChips = counts =>
  Object.entries(FILTER_LABELS)
    .filter(([filter]) => counts[filter] > 0)
    .map(([filter, label]) => ({
      value: filter,
      label: `${label} ${formatNumber(counts[filter])}`,
    }));

export const SurveysTab = ({ project }) => {
  const navigation = useNavigation();
  const [filter, setFilter] = useState('all');
  const [query, setQuery] = useState('');
  const [isPickingTemplate, setIsPickingTemplate] = useState(false);
  const { surveysQuery, loadNextPage } = usePagedSurveys({
    projectId: project.id,
    filter,
    query,
  });
  const [createSurvey] = useCommand(surveyEndpoints.createSurvey);

  const openSurvey = survey =>
    navigation.navigate('Survey', { surveyId: survey.id });
  const acceptsSurveys = project.status === 'active' && !project.isAccessLost;
  const newSurveyAction = acceptsSurveys
    ? {
        label: 'New survey',
        icon: 'plus',
        onPress: () => setIsPickingTemplate(true),
      }
    : undefined;

  // A filter's chip disappears with its last survey.
  if (
    filter !== 'all' &&
    surveysQuery.data &&
    !surveysQuery.data.counts[filter]
  ) {
    setFilter('all');
  }

  const renderSurveys = ({ rows, counts }) => {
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
        <ChipBar
          chips={buildChips(counts)}
          value={filter}
          onChange={setFilter}
        />
        {(counts.all >= MIN_SEARCHABLE_SURVEY_COUNT || query !== '') && (
          <View style={styles.search}>
            <SearchBox
              label="Search by name, form or author"
              value={query}
              onChangeText={setQuery}
            />
          </View>
        )}
        {rows.length === 0 && query !== '' ? (
          <NoResults query={query} onClear={() => setQuery('')} />
        ) : (
          <SurveyList
            surveys={rows}
            onSelect={openSurvey}
            onEndReached={loadNextPage}
          />
        )}
        {newSurveyAction && <FloatingButton {...newSurveyAction} />}
      </>
    );
  };

  return (
    <>
      <QueryView query={surveysQuery}>{renderSurveys}</QueryView>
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
};

const styles = StyleSheet.create({
  search: {
    ...CONTENT_COLUMN,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: 4,
  },
});
