import {
  discardDraft,
  listTemplates,
  listTemplateVersions,
  loadCopyDraft,
  loadLibrary,
  loadTemplate,
  loadVersionDraft,
  saveTemplateVersion,
  setTemplateRetired,
} from '../../Controller/TemplateController';
import { callController, localApi } from '../localApi';

export const { endpoints: templateEndpoints } = localApi.injectEndpoints({
  endpoints: build => ({
    listTemplates: build.query({
      queryFn: callController(listTemplates),
      providesTags: ['template'],
    }),
    listTemplateVersions: build.query({
      queryFn: callController(listTemplateVersions),
      providesTags: ['template'],
    }),
    loadLibrary: build.query({
      queryFn: callController(loadLibrary),
      providesTags: ['template', 'templateDraft'],
    }),
    loadTemplate: build.query({
      queryFn: callController(loadTemplate),
      providesTags: ['template'],
    }),
    loadCopyDraft: build.mutation({ queryFn: callController(loadCopyDraft) }),
    loadVersionDraft: build.mutation({
      queryFn: callController(loadVersionDraft),
    }),
    discardTemplateDraft: build.mutation({
      queryFn: callController(discardDraft),
    }),
    saveTemplateVersion: build.mutation({
      queryFn: callController(saveTemplateVersion),
    }),
    setTemplateRetired: build.mutation({
      queryFn: callController(setTemplateRetired),
    }),
  }),
});
