import { api } from './api.js';

export const { useGetOverviewQuery } = api.injectEndpoints({
  // Cached figures would be wrong after an import.
  endpoints: (builder) => ({ getOverview: builder.query({ query: () => '/overview', keepUnusedDataFor: 0 }) }),
});
