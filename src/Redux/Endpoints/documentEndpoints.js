import {
  deleteDocument,
  listDocuments,
  pickDocument,
  renameDocument,
  shareDocument,
} from '../../Controller/DocumentController';
import { callController, localApi } from '../localApi';

export const { endpoints: documentEndpoints } = localApi.injectEndpoints({
  endpoints: build => ({
    listDocuments: build.query({
      queryFn: callController(listDocuments),
      providesTags: ['document', 'media'],
    }),
    pickDocument: build.mutation({ queryFn: callController(pickDocument) }),
    renameDocument: build.mutation({ queryFn: callController(renameDocument) }),
    deleteDocument: build.mutation({ queryFn: callController(deleteDocument) }),
    shareDocument: build.mutation({ queryFn: callController(shareDocument) }),
  }),
});
