import { api } from './api.js';

export const {
  useListCompetitorsQuery,
  useAddCompetitorMutation,
  useEditCompetitorMutation,
  useRemoveCompetitorMutation,
  usePreviewSourcesMutation,
  useAddSourcesMutation,
  useRemoveSourceMutation,
  useCheckSourceMutation,
  useListWatchItemsInfiniteQuery,
} = api.enhanceEndpoints({ addTagTypes: ['Watch'] }).injectEndpoints({
  endpoints(builder) {
    const defineMutation = (query) => builder.mutation({ query, invalidatesTags: ['Watch'] });
    return {
      listCompetitors: builder.query({ query: () => '/competitors', providesTags: ['Watch'] }),
      addCompetitor: defineMutation((body) => ({ url: '/competitors', method: 'POST', body })),
      editCompetitor: defineMutation(({ id, ...body }) => ({ url: `/competitors/${id}`, method: 'PUT', body })),
      removeCompetitor: defineMutation((id) => ({ url: `/competitors/${id}`, method: 'DELETE' })),
      previewSources: builder.mutation({ query: (url) => ({ url: '/watch/preview', method: 'POST', body: { url } }) }),
      addSources: defineMutation(({ id, ...body }) => ({ url: `/competitors/${id}/sources`, method: 'POST', body })),
      removeSource: defineMutation((id) => ({ url: `/watch/sources/${id}`, method: 'DELETE' })),
      checkSource: defineMutation((id) => ({ url: `/watch/sources/${id}/check`, method: 'POST' })),
      listWatchItems: builder.infiniteQuery({
        infiniteQueryOptions: { initialPageParam: '', getNextPageParam: ({ nextCursor }) => nextCursor },
        query: ({ queryArg: { competitorId }, pageParam }) => ({
          url: '/watch/items',
          params: { competitorId, cursor: pageParam },
        }),
        providesTags: ['Watch'],
      }),
    };
  },
});
