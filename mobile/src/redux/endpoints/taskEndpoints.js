import { readGoals, writeGoals } from '../../db/repositories/goalRepository';
import { listTasksBySource } from '../../db/repositories/taskQueryRepository';
import { readCurrentTime } from '../../domain/localCalendar';
import { readDashboard, readTaskDetails, readTaskSections, readToughJob } from '../../tasks/taskViews';
import { api } from '../api';

// The tag `Task` is also invalidated when a task falls due, at midnight and on foreground. A result that holds `time`
// changes with each of these, which renders its rows again with current day labels.
export const {
  useGetTaskSectionsQuery,
  useGetTaskDetailsQuery,
  useListSourceTasksQuery,
  useGetDashboardQuery,
  useGetGoalsQuery,
  useSaveGoalsMutation,
  useGetReminderPermissionQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getTaskSections: build.query({
      query:
        (limits) =>
        async ({ database, services }) => {
          const time = readCurrentTime(services.clock);
          return {
            time,
            sections: await readTaskSections(database, time, limits),
            toughJob: await readToughJob(database, time),
          };
        },
      providesTags: ['Task'],
    }),
    getTaskDetails: build.query({
      query:
        (id) =>
        ({ database }) =>
          readTaskDetails(database, id),
      providesTags: ['Task'],
      keepUnusedDataFor: 0,
    }),
    listSourceTasks: build.query({
      query:
        (sourceId) =>
        ({ database }) =>
          listTasksBySource(database, sourceId),
      providesTags: ['Task'],
    }),
    getDashboard: build.query({
      query:
        () =>
        async ({ database, services }) => {
          const time = readCurrentTime(services.clock);
          return { time, ...(await readDashboard(database, time)) };
        },
      providesTags: ['Task', 'Activity', 'Goal'],
    }),
    getGoals: build.query({
      query:
        () =>
        ({ database }) =>
          readGoals(database),
      providesTags: ['Goal'],
    }),
    saveGoals: build.mutation({
      query:
        (goals) =>
        ({ database }) =>
          writeGoals(database, goals),
      invalidatesTags: ['Goal'],
    }),
    getReminderPermission: build.query({
      query:
        () =>
        ({ services }) =>
          services.notifier.getPermission(),
      providesTags: ['Task'],
      keepUnusedDataFor: 0,
    }),
  }),
});
