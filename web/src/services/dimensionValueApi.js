import { api } from './api.js';

export const { useGetDimensionValuesQuery } = api.injectEndpoints({
  endpoints: (builder) => ({
    getDimensionValues: builder.query({ query: (params) => ({ url: '/dimension-values', params }) }),
  }),
});
