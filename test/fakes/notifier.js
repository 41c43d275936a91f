import { addDays } from '@roadlark/assistant/language/dates';
import { toInstant, toLocalDateTime } from '@roadlark/protocol';

const IOS_PENDING_LIMIT = 64;
const GRANTED_PERMISSION = { isGranted: true, canAskAgain: true };

/**
 * A `Notifier` that records its `calls` and delivers a reminder once `clock` has passed its time. Like iOS, it holds
 * 64 pending reminders. Like Android, it keeps a daily reminder in the time zone of the `schedule` call.
 */
export function createFakeNotifier(clock) {
  const pendingById = new Map();
  const deliveries = [];
  const visibleById = new Map();
  const listeners = new Set();
  let permission = GRANTED_PERMISSION;

  function computeNextDailyInstant(time, afterInstant, timeZone) {
    const { date } = toLocalDateTime(afterInstant, timeZone);
    const instant = toInstant({ date, time }, timeZone);
    return instant > afterInstant ? instant : toInstant({ date: addDays(date, 1), time }, timeZone);
  }

  function deliverDueReminders() {
    const now = clock.now().toISOString();
    for (const [id, entry] of pendingById) {
      while (pendingById.has(id) && entry.deliverAt <= now) {
        if (permission.isGranted) {
          deliveries.push({ ...entry.request, deliveredAt: entry.deliverAt });
          visibleById.set(id, entry.request);
        }
        if (entry.request.dailyTime)
          entry.deliverAt = computeNextDailyInstant(entry.request.dailyTime, entry.deliverAt, entry.timeZone);
        else pendingById.delete(id);
      }
    }
  }

  function recordCalls(method, implementation) {
    return async (argument) => {
      notifier.calls.push({ method, argument });
      deliverDueReminders();
      return implementation(argument);
    };
  }

  const notifier = {
    calls: [],
    setPermission: (value) => (permission = value),
    configure: recordCalls('configure', () => {}),
    schedule: recordCalls('schedule', (request) => {
      if (!pendingById.has(request.id) && pendingById.size >= IOS_PENDING_LIMIT) {
        throw new Error(`at most ${IOS_PENDING_LIMIT} reminders can be pending`);
      }
      const timeZone = clock.getTimeZone();
      const deliverAt =
        request.fireAt ?? computeNextDailyInstant(request.dailyTime, clock.now().toISOString(), timeZone);
      pendingById.set(request.id, { request, deliverAt, timeZone });
    }),
    cancel: recordCalls('cancel', (id) => pendingById.delete(id)),
    cancelAll: recordCalls('cancelAll', () => [pendingById, visibleById].forEach((collection) => collection.clear())),
    dismiss: recordCalls('dismiss', (id) => visibleById.delete(id)),
    listPending: recordCalls('listPending', () => Array.from(pendingById.values(), ({ request }) => request)),
    getPermission: async () => permission,
    requestPermission: recordCalls('requestPermission', () => (permission = GRANTED_PERMISSION)),
    subscribeToResponses(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitResponse: (response) => listeners.forEach((listener) => listener(response)),
    listDeliveries() {
      deliverDueReminders();
      return [...deliveries].sort((first, second) => first.deliveredAt.localeCompare(second.deliveredAt));
    },
    listVisible() {
      deliverDueReminders();
      return [...visibleById.values()];
    },
  };
  return notifier;
}
