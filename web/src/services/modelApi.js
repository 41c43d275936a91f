import { api } from './api.js';

export const { useGetModelStatusQuery } = api.injectEndpoints({
  endpoints: (builder) => ({ getModelStatus: builder.query({ query: () => '/models' }) }),
});
