import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { EmptyState, NoResults } from '../../Control/EmptyState';
import { Header } from '../../Control/Header';
import { QueryView } from '../../Control/QueryView';
import { Screen } from '../../Control/Screen';
import { SearchBox } from '../../Control/SearchBox';
import { useFormSelector } from '../../Hooks/useOpenForm';
import { changeField } from '../../Redux/openSurveyThunks';
import { SurveyList } from '../Project/Page/SurveyList';
import { usePagedSurveys } from '../Project/usePagedSurveys';

/** Picks another survey of the project for the surveyLink field at route.params.path. */
export const SurveyLinkScreen = ({ navigation, route }) => {
  const { path, label } = route.params;
  const dispatch = useDispatch();
  const { id: surveyId, projectId } = useFormSelector(form => form.survey);
  const [query, setQuery] = useState('');
  const { surveysQuery, loadNextPage } = usePagedSurveys({ projectId, query });

  const linkSurvey = ({ id, name }) => {
    dispatch(changeField(path, { surveyId: id, name }));
    navigation.goBack();
  };

  const renderSurveys = ({ rows }) => {
    const surveys = rows.filter(row => row.id !== surveyId);
    if (surveys.length > 0) {
      return (
        <SurveyList
          surveys={surveys}
          onSelect={linkSurvey}
          onEndReached={loadNextPage}
        />
      );
    }
    return query ? (
      <NoResults query={query} onClear={() => setQuery('')} />
    ) : (
      <EmptyState
        icon="link-variant"
        title="No other surveys"
        message="Once this project has another survey, you can link to it here."
        action={{
          label: 'Back to the form',
          onPress: () => navigation.goBack(),
        }}
      />
    );
  };

  return (
    <Screen>
      <Header
        title={label}
        subtitle="Choose a survey"
        onClose={navigation.goBack}
      >
        <SearchBox
          label="Search by name, form or author"
          placeholder="Name, form or author"
          value={query}
          onChangeText={setQuery}
        />
      </Header>
      <QueryView query={surveysQuery}>{renderSurveys}</QueryView>
    </Screen>
  );
};
