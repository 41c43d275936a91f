const CHANNEL_ID = 'reminders';
const CATEGORY_ID = 'taskReminder';
const ACTION_IDS = ['done', 'snooze'];
// Android drops a past date silently, and iOS rejects an interval that truncates to 0 s.
const MIN_LEAD_TIME_MS = 2000;

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** expo-notifications turns any other shape, or a date given as a string, into an immediate notification. */
function createTrigger({ fireAt, dailyTime }) {
  if (fireAt) return { type: 'date', date: Date.parse(fireAt), channelId: CHANNEL_ID };
  const [hour, minute] = dailyTime.split(':').map(Number);
  return { type: 'daily', hour, minute, channelId: CHANNEL_ID };
}

// Android 13 reports `status: 'denied'` before the first prompt, so `status` is not used.
const toPermission = ({ granted, canAskAgain }) => ({ isGranted: granted, canAskAgain });

/** The `Notifier` interface on local notifications. It never requests a push token. */
export function createNotifier(Notifications) {
  const handledResponseKeys = new Set();
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  /** Creates or renames the Android channel and the action buttons. `labels` is `{ channel, done, snooze }`. */
  async function configureChannel(labels) {
    const importance = Notifications.AndroidImportance.HIGH;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name: labels.channel, importance });
    // Without `opensAppToForeground`, an app that is not running never receives the action.
    const options = { opensAppToForeground: true };
    const actions = ACTION_IDS.map((identifier) => ({ identifier, buttonTitle: labels[identifier], options }));
    await Notifications.setNotificationCategoryAsync(CATEGORY_ID, actions);
  }

  /** Schedules a reminder at the instant `fireAt` or every day at `dailyTime`, replacing one with the same `id`. */
  async function scheduleReminder({ id, taskId, title, body, fireAt, dailyTime }) {
    if (fireAt && Date.parse(fireAt) - Date.now() < MIN_LEAD_TIME_MS) return;
    const data = fireAt ? { taskId, fireAt } : { taskId };
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data, sound: true, categoryIdentifier: CATEGORY_ID },
      trigger: createTrigger({ fireAt, dailyTime }),
    });
  }

  async function listPending() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier, content }) => ({ ...content.data, id: identifier }));
  }

  /** Calls `listener({ taskId, action })` once per tap (`open`, `done` or `snooze`), the one that launched the app too. */
  function subscribeToResponses(listener) {
    function handleResponse({ actionIdentifier, notification: { date, request } }) {
      const responseKey = `${request.identifier} ${date} ${actionIdentifier}`;
      Notifications.clearLastNotificationResponse();
      if (handledResponseKeys.has(responseKey)) return;
      handledResponseKeys.add(responseKey);
      const taskId = request.content.data?.taskId;
      if (taskId) listener({ taskId, action: ACTION_IDS.includes(actionIdentifier) ? actionIdentifier : 'open' });
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  }

  return {
    configure: configureChannel,
    schedule: scheduleReminder,
    listPending,
    subscribeToResponses,
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    dismiss: (id) => Notifications.dismissNotificationAsync(id),
    /** Removes pending and delivered notifications. */
    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),
  };
}
