import { api } from './api.js';

export const { useGetSynonymsQuery, useSaveSynonymMutation, useDeleteSynonymMutation } = api
  .enhanceEndpoints({ addTagTypes: ['Synonym'] })
  .injectEndpoints({
    endpoints: (builder) => ({
      getSynonyms: builder.query({ query: () => '/synonyms', providesTags: ['Synonym'] }),
      saveSynonym: builder.mutation({
        query: ({ id, ...body }) =>
          id ? { url: `/synonyms/${id}`, method: 'PUT', body } : { url: '/synonyms', method: 'POST', body },
        invalidatesTags: ['Synonym'],
      }),
      deleteSynonym: builder.mutation({
        query: (id) => ({ url: `/synonyms/${id}`, method: 'DELETE' }),
        invalidatesTags: ['Synonym'],
      }),
    }),
  });
