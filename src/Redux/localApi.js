import { freeze } from '@reduxjs/toolkit';
import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import { TABLE_NAMES } from '../Controller/SessionController';
import { handleError } from './handleError';

/**
 * The cache between screens and controllers. Its tags are table names, and a commit invalidates
 * the tags of the tables that it changed, so mutations declare none.
 */
export const localApi = createApi({
  baseQuery: fakeBaseQuery(),
  tagTypes: TABLE_NAMES,
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
});

/** Returns a queryFn that calls controller(session, argument). */
export const callController =
  controller =>
  async (argument, { extra: services }) => {
    try {
      const data = (await controller(services.session, argument)) ?? null;
      // Immer would otherwise visit and freeze every nested object, of 10,000 rows too.
      return { data: freeze(data) };
    } catch (error) {
      return { error: handleError(services.device, error) };
    }
  };
