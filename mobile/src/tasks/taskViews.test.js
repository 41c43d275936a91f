import { describe, expect, it, vi } from 'vitest';
import { startTaskRuntime } from '../../../test/support/tasks';
import { createDatabase } from '../db/createDatabase';
import { writeGoals } from '../db/repositories/goalRepository';
import { listReminderTasks } from '../db/repositories/taskQueryRepository';
import { activities } from '../db/tables/records';
import { listQuickDueDates } from '../domain/taskInput';
import { readDashboard, readTaskSections } from './taskViews';

async function completeToughJobs({ tasks, addTask, advanceTo }, instants) {
  for (const instant of instants) {
    await advanceTo(instant);
    await addTask(instant, { isTough: true });
    await tasks.completeTask(instant);
  }
}

describe('task sections', () => {
  it('move tasks at their due time and at local midnight, also on a day of 23 hours', async () => {
    const { addTask, advanceTo, readSectionTitles } = await startTaskRuntime('2027-03-27T22:59:00Z');
    await addTask('Midnight', { dueAt: '2027-03-28T00:00:00+01:00' });
    await addTask('Undated');
    await addTask('Monday', { dueAt: '2027-03-29T00:00:00+02:00' });
    await addTask('Sunday', { dueAt: '2027-03-28T23:59:00+02:00' });
    expect(await readSectionTitles()).toEqual({ upcoming: ['Midnight', 'Sunday', 'Monday', 'Undated'] });
    await advanceTo('2027-03-27T23:00:00Z');
    expect(await readSectionTitles()).toEqual({
      overdue: ['Midnight'],
      today: ['Sunday'],
      upcoming: ['Monday', 'Undated'],
    });
  });

  it('follow a change of time zone', async () => {
    const { addTask, changeTimeZone, readSectionTitles } = await startTaskRuntime();
    await addTask('Call', { dueAt: '2027-03-18T00:30:00+01:00' });
    changeTimeZone('Europe/London');
    expect(await readSectionTitles()).toEqual({ today: ['Call'] });
  });

  it('give one page with the count of the whole section', async () => {
    const { runtime, addTask, readTime } = await startTaskRuntime();
    for (const title of ['a', 'b', 'c', 'd', 'e'])
      await addTask(title, { dueAt: title < 'd' ? '2027-04-01T08:00:00Z' : null });
    const readUpcoming = async (upcoming) => (await readTaskSections(runtime.database, readTime(), { upcoming }))[3];
    expect(await readUpcoming(2)).toMatchObject({ totalCount: 5, items: { length: 2 } });
    expect(await readUpcoming(4)).toMatchObject({ totalCount: 5, items: { length: 4 } });
  });

  it('are read, like the dashboard and the reminders, without scanning or sorting the table', async () => {
    const { runtime, readTime } = await startTaskRuntime();
    const connection = await runtime.services.sqlite.open();
    const queryRows = vi.fn(connection.queryRows);
    const database = createDatabase({ queryRows });
    await readTaskSections(database, readTime(), { overdue: 0, today: 0, upcoming: 0, done: 0 });
    await readDashboard(database, readTime());
    await listReminderTasks(database, readTime().now, 60);
    const taskQueries = queryRows.mock.calls.filter(([statement]) => statement.includes('from "tasks"'));
    const plans = await Promise.all(
      taskQueries.map(([statement, params]) => connection.queryRows(`explain query plan ${statement}`, params)),
    );
    const steps = plans.flat().map((row) => row.at(-1));
    expect(steps.length).toBeGreaterThan(10);
    expect(steps.filter((step) => !step.startsWith('SEARCH tasks USING'))).toEqual([]);
  });
});

describe('tough job', () => {
  const THREE_DAYS = ['2027-03-17T10:00:00Z', '2027-03-18T10:00:00Z', '2027-03-19T10:00:00Z'];

  it('proposes the oldest task, then the most postponed one', async () => {
    const { tasks, addTask, advanceTo, readToughJob } = await startTaskRuntime();
    await addTask('Oldest');
    await advanceTo('2027-03-17T10:00:00Z');
    await addTask('Postponed', { dueAt: '2027-03-19T08:00:00Z' });
    await tasks.updateTask('Postponed', { dueAt: '2027-03-18T08:00:00Z' });
    expect((await readToughJob()).candidate.title).toBe('Oldest');
    await tasks.updateTask('Postponed', { dueAt: '2027-03-22T08:00:00Z' });
    expect((await readToughJob()).candidate).toMatchObject({ title: 'Postponed', postponeCount: 1 });
  });

  it.each([
    ['two minutes around local midnight', ['2027-03-17T22:59:00Z', '2027-03-17T23:01:00Z'], 2, 2],
    ['one local day over two UTC days', ['2027-03-17T23:01:00Z', '2027-03-18T22:59:00Z'], 1, 1],
    ['the start of daylight saving', ['2027-03-27T22:30:00Z', '2027-03-28T21:30:00Z', '2027-03-28T22:30:00Z'], 3, 3],
    ['a day of 25 hours', ['2027-10-30T22:10:00Z', '2027-10-31T22:50:00Z'], 1, 1],
    ['New Year', ['2026-12-31T12:00:00Z', '2027-01-01T12:00:00Z'], 2, 2],
    ['a missed day', [...THREE_DAYS, '2027-03-21T10:00:00Z'], 1, 3],
  ])('counts calendar days across %s', async (_name, instants, current, best) => {
    const phone = await startTaskRuntime(instants[0]);
    await completeToughJobs(phone, instants);
    expect((await phone.readToughJob()).streak).toMatchObject({ current, best });
  });

  it('shows 0 only after a full day without a completion', async () => {
    const phone = await startTaskRuntime();
    await completeToughJobs(phone, THREE_DAYS);
    await phone.advanceTo('2027-03-20T22:59:00Z');
    expect((await phone.readToughJob()).streak.current).toBe(3);
    await phone.advanceTo('2027-03-20T23:00:00Z');
    expect((await phone.readToughJob()).streak).toEqual({ current: 0, best: 3, lastCompletedDay: '2027-03-19' });
  });

  it('keeps the streak when a change of time zone returns to the previous day', async () => {
    const phone = await startTaskRuntime();
    await completeToughJobs(phone, [...THREE_DAYS, '2027-03-19T23:30:00Z']);
    phone.changeTimeZone('America/New_York');
    await completeToughJobs(phone, ['2027-03-20T01:00:00Z']);
    expect((await phone.readToughJob()).streak.current).toBe(4);
  });

  it.each([
    ['an undo after midnight', '2027-03-20T23:00:02Z', true, 0],
    ['reopening on the same day', '2027-03-20T22:59:59Z', false, 3],
  ])('withdraws the completion on %s', async (_name, reopenedAt, isUndo, current) => {
    const phone = await startTaskRuntime();
    const id = '2027-03-20T22:59:58Z';
    await completeToughJobs(phone, [...THREE_DAYS, id]);
    await phone.advanceTo(reopenedAt);
    await phone.tasks.reopenTask(id, { isUndo });
    expect(await phone.readToughJob()).toMatchObject({
      task: { id },
      streak: { current, best: 3, lastCompletedDay: '2027-03-19' },
    });
  });

  it('keeps earlier days when their tasks are deleted or reopened', async () => {
    const phone = await startTaskRuntime();
    await completeToughJobs(phone, THREE_DAYS);
    await phone.tasks.deleteTask(THREE_DAYS[0]);
    await phone.tasks.reopenTask(THREE_DAYS[1]);
    expect(await phone.readToughJob()).toMatchObject({ task: null, streak: { current: 3 } });
  });
});

describe('dashboard', () => {
  it('counts ISO week 53 from Monday 28 December to Sunday 3 January in local time', async () => {
    const {
      runtime: { database },
      readTime,
      advanceTo,
    } = await startTaskRuntime('2027-01-03T22:59:30Z');
    const instants = ['2026-12-27T22:59', '2026-12-27T23:00', '2027-01-01T10:00', '2027-01-03T22:59'];
    await database
      .insert(activities)
      .values(instants.map((id) => ({ id, metric: 'reports', occurredAt: `${id}:00.000Z` })));
    await writeGoals(database, { visits: 5, reports: 2, offers: 99 });
    const { rings, weeks } = await readDashboard(database, readTime());
    expect(rings[1]).toEqual({ metric: 'reports', count: 3, target: 2, progress: 1 });
    expect(weeks.at(-1)).toMatchObject({ weekNumber: 53, startDate: '2026-12-28', endDate: '2027-01-03' });

    await advanceTo('2027-01-03T23:00:00Z');
    const { weeks: laterWeeks } = await readDashboard(database, readTime());
    expect(laterWeeks.map(({ weekNumber }) => weekNumber)).toEqual([47, 48, 49, 50, 51, 52, 53, 1]);
    expect(laterWeeks.map(({ counts }) => counts.reports)).toEqual([0, 0, 0, 0, 0, 1, 3, 0]);
  });

  it.each([0, 100, 2.5, ''])('rejects the goal %j', async (visits) => {
    const { runtime } = await startTaskRuntime();
    await expect(writeGoals(runtime.database, { visits, reports: 1, offers: 1 })).rejects.toMatchObject({
      code: 'VALIDATION_FAILED',
    });
  });
});

describe('quick due dates', () => {
  it('stay at 09:00 across a daylight-saving change and omit an evening that has begun', async () => {
    const { readTime } = await startTaskRuntime('2027-03-27T18:20:45Z');
    expect(listQuickDueDates(readTime())).toEqual([
      { name: 'inOneHour', dueAt: '2027-03-27T19:20:00.000Z' },
      { name: 'tomorrow', dueAt: '2027-03-28T07:00:00.000Z' },
      { name: 'nextWeek', dueAt: '2027-03-29T07:00:00.000Z' },
    ]);
  });
});
