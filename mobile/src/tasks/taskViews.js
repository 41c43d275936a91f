import { countActivities, readGoals } from '../db/repositories/goalRepository';
import {
  findTask,
  findTaskSource,
  findToughCandidate,
  findToughTask,
  listTasks,
  listToughCompletionDays,
} from '../db/repositories/taskQueryRepository';
import { getPeriodInstants } from '../domain/localCalendar';
import { computeStreak } from '../domain/streak';
import { getSectionFilters } from '../domain/taskSections';
import { computeRings, listRecentWeeks } from '../domain/weeklyGoals';

const CHART_WEEK_COUNT = 8;
const DASHBOARD_TASK_COUNT = 4;

/** Returns the tough job as `task`, or else the `candidate` to propose, with the streak. */
export async function readToughJob(database, { today }) {
  const task = await findToughTask(database);
  const streak = computeStreak(await listToughCompletionDays(database), today);
  const candidate = task ? null : await findToughCandidate(database);
  return { task, candidate, streak, isCompletedToday: streak.lastCompletedDay === today };
}

/** Returns the task with `hasSource`, which is false for a manual task and after its source was deleted. */
export async function readTaskDetails(database, id) {
  const task = await findTask(database, id);
  if (!task?.sourceId) return task;
  const source = await findTaskSource(database, task);
  return { ...task, hasSource: source !== null, sourceTitle: source?.title };
}

/** Returns the five sections, each with its `totalCount` and at most `limits[name]` items. */
export async function readTaskSections(database, time, limits) {
  const readSection = async ([name, filter]) => ({ name, ...(await listTasks(database, filter, limits[name])) });
  return Promise.all(Object.entries(getSectionFilters(time)).map(readSection));
}

export async function readDashboard(database, time) {
  const readWeek = async (week) => ({ ...week, counts: await countActivities(database, week) });
  const weeks = await Promise.all(listRecentWeeks(time, CHART_WEEK_COUNT).map(readWeek));
  const { startAt, endAt } = getPeriodInstants({ startDate: time.today, endDate: time.today }, time.timeZone);
  const filter = { status: 'open', isTough: false };
  return {
    weeks,
    rings: computeRings(weeks.at(-1).counts, await readGoals(database)),
    toughJob: await readToughJob(database, time),
    todayTasks: await listTasks(database, { ...filter, startAt, endAt }, DASHBOARD_TASK_COUNT),
    earlierTaskCount: (await listTasks(database, { ...filter, endAt: startAt }, 0)).totalCount,
  };
}
