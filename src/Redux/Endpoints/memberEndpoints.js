import { listMembers } from '../../Controller/MemberController';
import { callController, localApi } from '../localApi';

export const { endpoints: memberEndpoints } = localApi.injectEndpoints({
  endpoints: build => ({
    listMembers: build.query({
      queryFn: callController(listMembers),
      providesTags: ['member'],
    }),
  }),
});
