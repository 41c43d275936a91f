import { findTask, listReminderTasks } from '../db/repositories/taskQueryRepository';
import { MAX_TIMED_REMINDER_COUNT, computeReminders, listTimedReminders } from '../domain/reminderSchedule';
import { createSerialQueue } from '../domain/serialQueue';
import { selectSettings } from '../redux/slices/settingsSlice';

/** Makes the notifier's pending reminders equal to `computeReminders`. Nothing else schedules a reminder. */
export function createReminderReconciler({ services, database, select, i18n }) {
  const { notifier, clock } = services;
  const enqueueJob = createSerialQueue();
  const appliedJsonById = new Map();
  let configuredLanguage = null;

  function createRequest({ kind, customer, ...reminder }) {
    return { ...reminder, body: [i18n.t(`tasks:reminder.${kind}`), customer].filter(Boolean).join(' · ') };
  }

  /** Android delivers an inexact alarm up to an hour late; it stays pending while its task is unchanged. */
  async function isAwaitingDelivery({ id, taskId, fireAt }, now) {
    const task = fireAt && fireAt <= now ? await findTask(database, taskId) : null;
    return (
      task !== null && listTimedReminders(task).some((reminder) => reminder.id === id && reminder.fireAt === fireAt)
    );
  }

  async function cancelReminder(reminder, now) {
    if (!(await isAwaitingDelivery(reminder, now))) await notifier.cancel(reminder.id);
  }

  async function scheduleReminder(request, isPending) {
    const requestJson = JSON.stringify(request);
    if (isPending && appliedJsonById.get(request.id) === requestJson) return;
    appliedJsonById.delete(request.id);
    await notifier.schedule(request);
    appliedJsonById.set(request.id, requestJson);
  }

  async function applyReminders(shouldRescheduleAll) {
    if (shouldRescheduleAll) appliedJsonById.clear();
    const { language } = i18n;
    if (language !== configuredLanguage)
      await notifier.configure(i18n.t('tasks:reminder.labels', { returnObjects: true }));
    configuredLanguage = language;

    const pendingReminders = await notifier.listPending();
    const now = clock.now().toISOString();
    const tasks = await listReminderTasks(database, now, MAX_TIMED_REMINDER_COUNT);
    const reminders = computeReminders(tasks, { now, toughReminderTime: select(selectSettings).toughReminderTime });
    const includesReminder = (list, { id, fireAt }) => list.some((other) => other.id === id && other.fireAt === fireAt);
    const staleReminders = pendingReminders.filter((reminder) => !includesReminder(reminders, reminder));
    // Cancelling comes first, so that the system's limit is never exceeded. One failure does not stop the others.
    const results = [
      ...(await Promise.allSettled(staleReminders.map((reminder) => cancelReminder(reminder, now)))),
      ...(await Promise.allSettled(
        reminders.map((reminder) =>
          scheduleReminder(createRequest(reminder), includesReminder(pendingReminders, reminder)),
        ),
      )),
    ];
    const failure = results.find(({ status }) => status === 'rejected');
    if (failure) throw failure.reason;
  }

  return {
    /** `shouldRescheduleAll` also repeats unchanged requests: Android lists alarms that it has since dropped. */
    reconcile: ({ shouldRescheduleAll = false } = {}) => enqueueJob(() => applyReminders(shouldRescheduleAll)),
    waitUntilIdle: () => enqueueJob(() => {}),
  };
}
