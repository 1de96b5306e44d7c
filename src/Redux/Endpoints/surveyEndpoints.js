import {
  createFollowUp,
  createSurvey,
  deleteSurvey,
  duplicateSurvey,
  listSurveys,
  reviewSurveys,
} from '../../Controller/SurveyController';
import { callController, localApi } from '../localApi';

export const { endpoints: surveyEndpoints } = localApi.injectEndpoints({
  endpoints: build => ({
    listSurveys: build.query({
      queryFn: callController(listSurveys),
      providesTags: ['survey', 'surveyConflict', 'template', 'member', 'photo'],
    }),
    createSurvey: build.mutation({ queryFn: callController(createSurvey) }),
    duplicateSurvey: build.mutation({
      queryFn: callController(duplicateSurvey),
    }),
    createFollowUp: build.mutation({ queryFn: callController(createFollowUp) }),
    deleteSurvey: build.mutation({ queryFn: callController(deleteSurvey) }),
    reviewSurveys: build.mutation({ queryFn: callController(reviewSurveys) }),
  }),
});
