import { RoadlarkError } from '@roadlark/protocol';
import { listReminderTasks } from '../db/repositories/taskQueryRepository';
import { getDayEnd, readCurrentTime } from '../domain/localCalendar';
import { computeReminders, listReminderIds } from '../domain/reminderSchedule';
import { selectSettings } from '../redux/slices/settingsSlice';
import { createReminderReconciler } from './reminderReconciler';

const selectReminderTime = (state) => selectSettings(state).toughReminderTime;

/** Decides when reminders are reconciled and when time-dependent queries are refreshed. No method rejects. */
export function createReminderService(runtime) {
  const { services, database, observe, i18n, invalidateTags, reportError } = runtime;
  const { notifier, clock, appState } = services;
  const reconciler = createReminderReconciler(runtime);
  let refreshTimer = null;
  let isStarted = false;

  async function reportFailure(error) {
    // iOS rejects requests without permission, which the task form explains instead.
    if ((await notifier.getPermission()).isGranted) reportError(new RoadlarkError('REMINDER_FAILED', error.message));
  }

  /** Sets the timer to the next reminder or midnight, when a task changes section or a day ends. */
  async function resetRefreshTimer() {
    const { now, today, timeZone } = readCurrentTime(clock);
    const dayEnd = getDayEnd(today, timeZone);
    const [nextReminder] = computeReminders(await listReminderTasks(database, now, 1), { now });
    const refreshAtMs = Math.min(Date.parse(dayEnd), Date.parse(nextReminder?.fireAt ?? dayEnd));
    clearTimeout(refreshTimer);
    if (isStarted) refreshTimer = setTimeout(handleTimeChange, refreshAtMs - clock.now().getTime());
  }

  function syncReminders(options) {
    return Promise.all([reconciler.reconcile(options).catch(reportFailure), resetRefreshTimer()]).catch(reportError);
  }

  function handleTimeChange(options) {
    invalidateTags(['Task', 'Activity']);
    syncReminders(options);
  }

  async function promptForPermission() {
    const { isGranted, canAskAgain } = await notifier.getPermission();
    if (isGranted || !canAskAgain) return;
    await notifier.requestPermission();
    invalidateTags(['Task']);
    await syncReminders({ shouldRescheduleAll: true });
  }

  function startModule() {
    const handleSettingChange = () => syncReminders();
    isStarted = true;
    syncReminders();
    i18n.on('languageChanged', handleSettingChange);
    return [
      appState.subscribe((state) => state === 'active' && handleTimeChange({ shouldRescheduleAll: true })),
      observe(selectReminderTime, handleSettingChange),
      function stopReminders() {
        isStarted = false;
        clearTimeout(refreshTimer);
        i18n.off('languageChanged', handleSettingChange);
        return reconciler.waitUntilIdle();
      },
    ];
  }

  return {
    startModule,
    syncReminders,
    waitUntilIdle: reconciler.waitUntilIdle,
    requestPermission: () => promptForPermission().catch(reportError),
    /** Removes the task's delivered notifications from the notification centre. */
    dismissReminders: (taskId) =>
      Promise.all(listReminderIds(taskId).map((id) => notifier.dismiss(id))).catch(reportError),
  };
}
