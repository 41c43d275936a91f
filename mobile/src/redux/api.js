import { createApi } from '@reduxjs/toolkit/query/react';

/** An endpoint's `query` returns `(runtime) => data`; a thrown error becomes `{ code, status }`. */
async function runOperation(operation, { extra: runtime }) {
  try {
    return { data: (await operation(runtime)) ?? null };
  } catch (error) {
    return { error: { code: error.code ?? 'INTERNAL_ERROR', status: error.status ?? null, message: error.message } };
  }
}

export const api = createApi({
  baseQuery: runOperation,
  tagTypes: ['Message', 'Record', 'Activity', 'Task', 'Goal', 'Contact', 'Coaching', 'Vocabulary'],
  endpoints: () => ({}),
});

/** Holds the endpoints that wait for the workspace: a pending query delays every invalidation of its own API. */
export const remoteApi = createApi({ reducerPath: 'remoteApi', baseQuery: runOperation, endpoints: () => ({}) });
