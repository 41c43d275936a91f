/** iOS keeps 64 pending notifications, which must also hold the daily reminder. */
export const MAX_TIMED_REMINDER_COUNT = 60;
export const SNOOZE_DURATION_MS = 3_600_000;

const getReminderId = (kind, taskId) => `${kind}.${taskId}`;

export const listReminderIds = (taskId) => ['due', 'snooze', 'tough'].map((kind) => getReminderId(kind, taskId));

function createReminder(kind, { id, title, customer }, trigger) {
  return { id: getReminderId(kind, id), kind, taskId: id, title, customer, ...trigger };
}

/** Returns the one-time reminders of `task`, past ones included. */
export function listTimedReminders(task) {
  if (task.status !== 'open') return [];
  return [
    task.dueAt && createReminder('due', task, { fireAt: task.dueAt }),
    task.snoozedUntil && createReminder('snooze', task, { fireAt: task.snoozedUntil }),
  ].filter(Boolean);
}

/**
 * Returns the reminders that should be pending at `now`: the nearest one-time reminders in time order (with
 * `fireAt`), then the daily one of an open tough job (with `dailyTime`).
 */
export function computeReminders(tasks, { now, toughReminderTime }) {
  const timedReminders = tasks
    .flatMap(listTimedReminders)
    .filter(({ fireAt }) => fireAt > now)
    .sort((first, second) => Date.parse(first.fireAt) - Date.parse(second.fireAt))
    .slice(0, MAX_TIMED_REMINDER_COUNT);
  const toughTask = tasks.find(({ isTough }) => isTough);
  if (!toughTask) return timedReminders;
  return [...timedReminders, createReminder('tough', toughTask, { dailyTime: toughReminderTime })];
}
