import { useFocusEffect } from '@react-navigation/native';
import { memo, useCallback, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ErrorState } from '../../Control/EmptyState';
import { Footer } from '../../Control/Footer';
import { Header } from '../../Control/Header';
import { Screen } from '../../Control/Screen';
import { SkeletonList } from '../../Control/SkeletonList';
import { findRegion } from '../../Domain/Wetland/regions';
import { useFormSelector } from '../../Hooks/useOpenForm';
import { selectOpenSurvey } from '../../Redux/openSurveySlice';
import { openSurvey } from '../../Redux/openSurveyThunks';
import { joinDetails } from '../../Utils/format';
import { FactorBar } from '../Wetland/Page/FactorBar';
import { FormSections } from './Page/FormSections';
import { ReviewBar } from './Page/ReviewBar';
import { SaveErrorBanner } from './Page/SaveErrorBanner';
import { SubmitBar } from './Page/SubmitBar';
import { SurveyNotices } from './Page/SurveyNotices';
import { SurveySheets } from './Page/SurveySheets';

const selectHeading = ({ survey, template, context, isEditable }) => ({
  title: survey.name,
  // A locked survey may have been recorded before the project's region changed.
  subtitle: joinDetails(
    template.name,
    isEditable &&
      template.discipline === 'wetland' &&
      findRegion(context.project.wetlandRegion)?.name,
  ),
});

const SurveyForm = memo(({ onDone }) => {
  const isEditable = useFormSelector(form => form.isEditable);
  const sectionsRef = useRef(null);
  const showField = key => sectionsRef.current.showField(key);
  return (
    <>
      <SaveErrorBanner guardsScreen />
      <FormSections ref={sectionsRef} header={<SurveyNotices />} />
      <Footer>
        <FactorBar onShowField={showField} />
        {isEditable ? (
          <SubmitBar onShowField={showField} onSubmitted={onDone} />
        ) : (
          <ReviewBar onReviewed={onDone} />
        )}
      </Footer>
    </>
  );
});

export const SurveyScreen = ({ navigation, route }) => {
  const { surveyId } = route.params;
  const dispatch = useDispatch();
  const isLoaded = useFormSelector(form => form.survey.id === surveyId);
  const heading = useFormSelector(selectHeading);
  const [openSheet, setOpenSheet] = useState(null);
  const loadError = useSelector(state =>
    selectOpenSurvey(state).surveyId === surveyId
      ? selectOpenSurvey(state).loadError
      : null,
  );

  const loadSurvey = useCallback(() => {
    dispatch(openSurvey(surveyId));
  }, [dispatch, surveyId]);
  useFocusEffect(loadSurvey);

  if (!isLoaded || loadError) {
    return (
      <Screen>
        <Header title="Survey" onBack={navigation.goBack} />
        {loadError ? (
          <ErrorState message={loadError.message} onRetry={loadSurvey} />
        ) : (
          <SkeletonList />
        )}
      </Screen>
    );
  }
  return (
    <Screen>
      <Header
        {...heading}
        action={{
          icon: 'dots-vertical',
          label: 'Survey menu',
          onPress: () => setOpenSheet('menu'),
        }}
        onBack={navigation.goBack}
      />
      <SurveyForm onDone={navigation.goBack} />
      <SurveySheets openSheet={openSheet} onChange={setOpenSheet} />
    </Screen>
  );
};
