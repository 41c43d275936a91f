import {
  deleteCoachingSession,
  findCoachingSession,
  listCoachingSessions,
  listRecentScores,
} from '../../db/repositories/coachingRepository';
import { api } from '../api';

const TREND_LENGTH = 12;

export const { useGetCoachingHistoryQuery, useGetCoachingSessionQuery, useDeleteCoachingSessionMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      getCoachingHistory: build.query({
        query:
          ({ limit }) =>
          async ({ database }) => ({
            sessions: await listCoachingSessions(database, limit),
            scores: await listRecentScores(database, TREND_LENGTH),
          }),
        providesTags: ['Coaching'],
      }),
      getCoachingSession: build.query({
        query: (sessionId) => (runtime) => findCoachingSession(runtime.database, sessionId),
        providesTags: ['Coaching'],
      }),
      deleteCoachingSession: build.mutation({
        query: (sessionId) => (runtime) => deleteCoachingSession(runtime.database, sessionId),
        invalidatesTags: ['Coaching'],
      }),
    }),
  });
