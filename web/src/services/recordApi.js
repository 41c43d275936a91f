import { API_BASE, api } from './api.js';

export const { useListRecordsQuery, useGetRecordQuery } = api.injectEndpoints({
  endpoints: (builder) => ({
    listRecords: builder.query({ query: (params) => ({ url: '/records', params }) }),
    getRecord: builder.query({ query: (remoteId) => `/records/${encodeURIComponent(remoteId)}` }),
  }),
});

export const getRecordExportUrl = (filter, lang) =>
  `${API_BASE}/records/export?${new URLSearchParams({ ...filter, lang })}`;
export const getOfferPdfUrl = (remoteId, options) =>
  `${API_BASE}/records/${remoteId}/pdf?${new URLSearchParams(options)}`;
