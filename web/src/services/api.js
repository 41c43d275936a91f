import { createApi, fetchBaseQuery } from '@reduxjs/toolkit/query/react';
import { CSRF_HEADER } from '@roadlark/protocol';

export const API_BASE = '/api/v1/web';
export const API_HEADERS = { [CSRF_HEADER]: '1' };

const sendRequest = fetchBaseQuery({ baseUrl: API_BASE, headers: API_HEADERS });

/** Reports every failure as `{ status, code, details, requestId }`. A refused session signs the member out. */
async function baseQuery(request, queryApi, options) {
  const result = await sendRequest(request, queryApi, options);
  if (!result.error) return result;
  const error = { status: result.error.status, code: 'NETWORK_ERROR', ...result.error.data?.error };
  if (error.code === 'UNAUTHORIZED') queryApi.dispatch(api.util.invalidateTags(['Account']));
  return { error };
}

export const api = createApi({
  baseQuery,
  tagTypes: ['Account'],
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
