import {
  findConflictId,
  listConflicts,
  loadConflict,
  resolveConflict,
} from '../../Controller/ConflictController';
import {
  listDuplicateNameIds,
  loadSurveyHistory,
} from '../../Controller/ReviewController';
import { callController, localApi } from '../localApi';

export const { endpoints: reviewEndpoints } = localApi.injectEndpoints({
  endpoints: build => ({
    listConflicts: build.query({
      queryFn: callController(listConflicts),
      providesTags: ['surveyConflict', 'survey', 'member'],
    }),
    findConflictId: build.query({
      queryFn: callController(findConflictId),
      providesTags: ['surveyConflict'],
    }),
    loadConflict: build.query({
      queryFn: callController(loadConflict),
      providesTags: ['surveyConflict', 'survey', 'point', 'photo', 'member'],
    }),
    listDuplicateNameIds: build.query({
      queryFn: callController(listDuplicateNameIds),
      providesTags: ['survey'],
    }),
    loadSurveyHistory: build.query({
      queryFn: callController(loadSurveyHistory),
      providesTags: ['survey', 'member'],
    }),
    resolveConflict: build.mutation({
      queryFn: callController(resolveConflict),
    }),
  }),
});
