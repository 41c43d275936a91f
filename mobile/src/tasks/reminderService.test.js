import { describe, expect, it, vi } from 'vitest';
import { startTestRuntime } from '../../../test/support/phoneRuntime';
import { startTaskRuntime } from '../../../test/support/tasks';
import { updateSettings } from '../redux/slices/settingsSlice';

const DUE_AT = '2027-03-17T09:02:00.000Z';

const listDeliveryTimes = (notifier) => notifier.listDeliveries().map(({ deliveredAt }) => deliveredAt.slice(5, 16));

describe('reminders', () => {
  it('moves a reminder with the due date and removes the delivered one on completion', async () => {
    const { tasks, notifier, addTask, advanceTo } = await startTaskRuntime();
    await addTask('Call', { dueAt: DUE_AT, customer: 'Okonkwo' });
    await tasks.updateTask('Call', { dueAt: '2027-03-17T11:00:00Z' });
    await advanceTo('2027-03-18T00:00:00Z');
    expect(listDeliveryTimes(notifier)).toEqual(['03-17T11:00']);
    expect(notifier.listVisible()).toMatchObject([{ title: 'Call', body: 'Due now · Okonkwo' }]);
    await tasks.completeTask('Call');
    expect(notifier.listVisible()).toEqual([]);
  });

  it('reminds again one hour after a snooze and keeps the due date', async () => {
    const { tasks, notifier, addTask, advanceTo } = await startTaskRuntime();
    await addTask('Call', { dueAt: DUE_AT });
    await advanceTo('2027-03-17T09:10:00Z');
    expect(await tasks.snoozeTask('Call')).toMatchObject({ dueAt: DUE_AT, postponeCount: 1 });
    await advanceTo('2027-03-18T00:00:00Z');
    expect(listDeliveryTimes(notifier)).toEqual(['03-17T09:02', '03-17T10:10']);
  });

  it('delivers 100 reminders on time with at most 61 pending', async () => {
    const { tasks, notifier, addTask, advanceTo, listPending } = await startTaskRuntime();
    const dueDates = Array.from({ length: 100 }, (_value, index) =>
      new Date(Date.parse(DUE_AT) + index * 60_000).toISOString(),
    );
    await tasks.createTasks(dueDates.map((dueAt) => ({ id: dueAt, title: 'Call', dueAt })).reverse(), {
      source: 'manual',
    });
    await addTask('Complaint', { isTough: true });
    expect(await listPending()).toHaveLength(61);
    await advanceTo(dueDates.at(-1));
    expect(notifier.listDeliveries().map(({ deliveredAt }) => deliveredAt)).toEqual(dueDates);
  });

  it('reminds daily at the local time, across daylight saving and a change of time zone, until completion', async () => {
    const { runtime, tasks, notifier, addTask, advanceTo, changeTimeZone } =
      await startTaskRuntime('2027-03-26T12:00:00Z');
    await addTask('Complaint', { isTough: true });
    runtime.store.dispatch(updateSettings({ toughReminderTime: '07:15' }));
    await advanceTo('2027-03-28T20:00:00Z');
    changeTimeZone('America/New_York');
    await advanceTo('2027-03-29T20:00:00Z');
    await tasks.completeTask('Complaint');
    await advanceTo('2027-04-02T00:00:00Z');
    expect(listDeliveryTimes(notifier)).toEqual(['03-27T06:15', '03-28T05:15', '03-29T11:15']);
  });

  it('schedules only what changed, but everything after a return from system settings and at launch', async () => {
    const { runtime, notifier, addTask, listPending } = await startTaskRuntime();
    const takeScheduledTitles = () =>
      notifier.calls
        .splice(0)
        .filter(({ method }) => method === 'schedule')
        .map(({ argument }) => argument.title);
    await addTask('First', { dueAt: DUE_AT });
    await addTask('Second', { dueAt: '2027-03-18T09:00:00Z' });
    await listPending();
    expect(takeScheduledTitles()).toEqual(['First', 'Second']);
    runtime.services.appState.emit('active');
    await listPending();
    expect(takeScheduledTitles()).toEqual(['First', 'Second']);
    await runtime.stop();
    await (await startTestRuntime(runtime.services)).tasks.reminders.waitUntilIdle();
    expect(takeScheduledTitles()).toEqual(['First', 'Second']);
  });

  it('keeps a reminder that Android delivers late, until its task is done', async () => {
    const { tasks, notifier, addTask, advanceTo, listPending } = await startTaskRuntime();
    await addTask('Call', { dueAt: DUE_AT });
    const lateReminders = await listPending();
    notifier.listPending = async () => lateReminders;
    const cancel = vi.spyOn(notifier, 'cancel');
    await advanceTo('2027-03-17T09:20:00Z');
    expect(cancel).not.toHaveBeenCalled();
    await tasks.completeTask('Call');
    await listPending();
    expect(cancel).toHaveBeenCalledWith('due.Call');
  });

  it('rewrites pending reminders in a new interface language', async () => {
    const { runtime, addTask, listPending } = await startTaskRuntime();
    await addTask('Call', { dueAt: DUE_AT });
    await listPending();
    runtime.store.dispatch(updateSettings({ uiLang: 'de' }));
    expect(await listPending()).toMatchObject([{ body: 'Jetzt fällig' }]);
  });

  it('keeps a task whose reminder fails, reports the failure and retries on foreground', async () => {
    const { runtime, notifier, addTask, listPending, readSectionTitles } = await startTaskRuntime();
    const schedule = vi.spyOn(notifier, 'schedule').mockRejectedValue(new Error('alarm service unavailable'));
    await addTask('Call', { dueAt: DUE_AT });
    expect(await listPending()).toEqual([]);
    expect(await readSectionTitles()).toEqual({ today: ['Call'] });
    expect(runtime.errors.splice(0).at(-1).code).toBe('REMINDER_FAILED');
    schedule.mockRestore();
    runtime.services.appState.emit('active');
    expect(await listPending()).toMatchObject([{ fireAt: DUE_AT }]);
  });

  it('asks for permission only when a task needs a reminder', async () => {
    const { notifier, addTask, listPending } = await startTaskRuntime();
    notifier.setPermission({ isGranted: false, canAskAgain: true });
    const requestPermission = vi.spyOn(notifier, 'requestPermission');
    await addTask('Undated');
    await listPending();
    expect(requestPermission).not.toHaveBeenCalled();
    await addTask('Call', { dueAt: DUE_AT });
    await listPending();
    expect(requestPermission).toHaveBeenCalledOnce();
  });
});
