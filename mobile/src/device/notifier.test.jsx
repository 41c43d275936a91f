import { parseTrigger } from 'expo-notifications/build/scheduleNotificationAsync';
import { createNotifier } from './notifier';

const NOW_MS = Date.parse('2027-03-17T10:00:00Z');
const REMINDER = { id: 'due.task-1', taskId: 'task-1', title: 'Call back', body: 'Due now' };

function createResponse(actionIdentifier = 'expo.modules.notifications.actions.DEFAULT', date = NOW_MS) {
  return {
    actionIdentifier,
    notification: { date, request: { identifier: 'due.task-1', content: { data: { taskId: 'task-1' } } } },
  };
}

function createNativeModule(launchResponse = null) {
  let lastResponse = launchResponse;
  const listeners = new Set();
  const requests = [];
  return {
    requests,
    emitResponse: (response) => listeners.forEach((listener) => listener(response)),
    AndroidImportance: { HIGH: 6 },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationCategoryAsync: jest.fn(),
    cancelAllScheduledNotificationsAsync: jest.fn(),
    dismissAllNotificationsAsync: jest.fn(),
    getPermissionsAsync: async () => ({ status: 'denied', granted: false, canAskAgain: true }),
    scheduleNotificationAsync: async (request) => requests.push({ ...request, trigger: parseTrigger(request.trigger) }),
    getAllScheduledNotificationsAsync: async () => requests,
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse: () => (lastResponse = null),
    addNotificationResponseReceivedListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
}

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));

describe('createNotifier', () => {
  it("gives triggers that the library's parser reads as timed, not as immediate", async () => {
    const nativeModule = createNativeModule();
    const notifier = createNotifier(nativeModule);
    const fireAt = '2027-03-17T10:02:00.000Z';
    await notifier.schedule({ ...REMINDER, fireAt });
    await notifier.schedule({ ...REMINDER, id: 'tough.task-1', dailyTime: '08:05' });
    expect(nativeModule.requests.map(({ trigger }) => trigger)).toEqual([
      { type: 'date', timestamp: NOW_MS + 120_000, channelId: 'reminders' },
      { type: 'daily', hour: 8, minute: 5, channelId: 'reminders' },
    ]);
    expect(await notifier.listPending()).toEqual([
      { id: 'due.task-1', taskId: 'task-1', fireAt },
      { id: 'tough.task-1', taskId: 'task-1' },
    ]);
  });

  it('skips a reminder that is less than two seconds ahead', async () => {
    const nativeModule = createNativeModule();
    await createNotifier(nativeModule).schedule({ ...REMINDER, fireAt: '2027-03-17T10:00:01.999Z' });
    expect(nativeModule.requests).toEqual([]);
  });

  it('shows reminders in the foreground, with actions that launch the app', async () => {
    const nativeModule = createNativeModule();
    await createNotifier(nativeModule).configure({ channel: 'Erinnerungen', done: 'Erledigt', snooze: 'Später' });
    const [[{ handleNotification }]] = nativeModule.setNotificationHandler.mock.calls;
    expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
    expect(nativeModule.setNotificationChannelAsync).toHaveBeenCalledWith('reminders', {
      name: 'Erinnerungen',
      importance: 6,
    });
    expect(nativeModule.setNotificationCategoryAsync).toHaveBeenCalledWith('taskReminder', [
      { identifier: 'done', buttonTitle: 'Erledigt', options: { opensAppToForeground: true } },
      { identifier: 'snooze', buttonTitle: 'Später', options: { opensAppToForeground: true } },
    ]);
  });

  it.each([false, true])('reports the launching tap once (repeated as an event: %s)', (isRepeated) => {
    const nativeModule = createNativeModule(createResponse());
    const listener = jest.fn();
    createNotifier(nativeModule).subscribeToResponses(listener);
    if (isRepeated) nativeModule.emitResponse(createResponse());
    expect(listener.mock.calls).toEqual([[{ taskId: 'task-1', action: 'open' }]]);
    expect(nativeModule.getLastNotificationResponse()).toBeNull();
  });

  it('reports the same action again for a later delivery', () => {
    const nativeModule = createNativeModule();
    const listener = jest.fn();
    createNotifier(nativeModule).subscribeToResponses(listener);
    nativeModule.emitResponse(createResponse('snooze'));
    nativeModule.emitResponse(createResponse('snooze', NOW_MS + 86_400_000));
    expect(listener.mock.calls.map(([{ action }]) => action)).toEqual(['snooze', 'snooze']);
  });

  it('can ask for permission although Android reports "denied" before the first prompt', async () => {
    expect(await createNotifier(createNativeModule()).getPermission()).toEqual({ isGranted: false, canAskAgain: true });
  });

  it('removes delivered notifications too in cancelAll', async () => {
    const nativeModule = createNativeModule();
    await createNotifier(nativeModule).cancelAll();
    expect(nativeModule.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
    expect(nativeModule.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  });
});
