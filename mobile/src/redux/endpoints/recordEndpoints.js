import { readDraftState } from '../../assistant/draftSession';
import { findRecord, listRecords } from '../../db/repositories/recordQueryRepository';
import { loadFormSubject } from '../../records/formSubject';
import { getSyncSummary } from '../../records/syncSummary';
import { api } from '../api';

const PAGE_SIZE = 30;

export const {
  useListRecordsInfiniteQuery,
  useGetRecordQuery,
  useGetSyncSummaryQuery,
  useGetDraftStateQuery,
  useGetFormSubjectQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listRecords: build.infiniteQuery({
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: (lastPage, _pages, offset) =>
          lastPage.length === PAGE_SIZE ? offset + PAGE_SIZE : undefined,
      },
      query:
        ({ queryArg, pageParam }) =>
        ({ database }) =>
          listRecords(database, { ...queryArg, limit: PAGE_SIZE, offset: pageParam }),
      providesTags: ['Record'],
      keepUnusedDataFor: 0,
    }),
    getRecord: build.query({
      query:
        (id) =>
        ({ database }) =>
          findRecord(database, id),
      providesTags: ['Record'],
      keepUnusedDataFor: 0,
    }),
    // Has no tag, so that a background change never replaces what the user is typing. `routeKey` separates the forms.
    getFormSubject: build.query({
      query:
        ({ params }) =>
        (runtime) =>
          loadFormSubject(runtime, params),
      keepUnusedDataFor: 0,
    }),
    getSyncSummary: build.query({ query: () => getSyncSummary, providesTags: ['Record'] }),
    getDraftState: build.query({
      query:
        () =>
        ({ database }) =>
          readDraftState(database),
      providesTags: ['Record'],
    }),
  }),
});
