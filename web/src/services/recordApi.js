import { API_BASE, api } from './api.js';

export const { useListRecordsQuery, useGetRecordQuery, useListAuthorsQuery } = api.injectEndpoints({
  endpoints: (builder) => ({
    listRecords: builder.query({ query: (params) => ({ url: '/records', params }) }),
    listAuthors: builder.query({ query: () => '/members', transformResponse: ({ items }) => items }),
    getRecord: builder.query({ query: (remoteId) => `/records/${encodeURIComponent(remoteId)}` }),
  }),
});

export const getRecordExportUrl = (filter, lang) =>
  `${API_BASE}/records/export?${new URLSearchParams({ ...filter, lang })}`;
export const getOfferPdfUrl = (remoteId, lang) => `${API_BASE}/records/${remoteId}/pdf?lang=${lang}`;
