import { api } from '../api';

export const { useSuggestCustomersQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    suggestCustomers: build.query({
      query:
        (text) =>
        ({ vocabulary }) =>
          vocabulary.suggestCustomers(text),
      providesTags: ['Vocabulary', 'Record', 'Contact'],
      keepUnusedDataFor: 0,
    }),
  }),
});
