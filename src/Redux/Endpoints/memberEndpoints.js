import {
  addMember,
  changePassword,
  listMembers,
  resetPassword,
  updateMember,
} from '../../Controller/MemberController';
import { callController, localApi } from '../localApi';
import { syncNow } from '../syncThunks';

/** Defines a mutation that changes the server, and then pulls the change. */
const defineServerMutation = controller => ({
  queryFn: async (argument, api) => {
    const result = await callController(controller)(argument, api);
    // A failed call syncs too, because only its response may have been lost.
    api.dispatch(syncNow());
    return result;
  },
});

export const { endpoints: memberEndpoints } = localApi.injectEndpoints({
  endpoints: build => ({
    listMembers: build.query({
      queryFn: callController(listMembers),
      providesTags: ['member'],
    }),
    addMember: build.mutation(defineServerMutation(addMember)),
    updateMember: build.mutation(defineServerMutation(updateMember)),
    resetPassword: build.mutation(defineServerMutation(resetPassword)),
    changePassword: build.mutation(defineServerMutation(changePassword)),
  }),
});
