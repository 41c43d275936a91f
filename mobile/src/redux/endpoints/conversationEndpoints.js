import { listConversations, listTurns } from '../../db/repositories/conversationRepository';
import { api } from '../api';

export const { useListTurnsQuery, useListConversationsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listTurns: build.query({
      query:
        ({ sessionId, limit }) =>
        ({ database }) =>
          listTurns(database, { sessionId, limit }),
      providesTags: ['Message'],
    }),
    listConversations: build.query({
      query:
        ({ limit }) =>
        ({ database }) =>
          listConversations(database, { limit }),
      providesTags: ['Message'],
    }),
  }),
});
