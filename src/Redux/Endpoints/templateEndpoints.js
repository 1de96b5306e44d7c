import { listTemplates } from '../../Controller/TemplateController';
import { callController, localApi } from '../localApi';

export const { endpoints: templateEndpoints } = localApi.injectEndpoints({
  endpoints: build => ({
    listTemplates: build.query({
      queryFn: callController(listTemplates),
      providesTags: ['template'],
    }),
  }),
});
