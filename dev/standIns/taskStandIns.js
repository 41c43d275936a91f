import { showToast } from '../../mobile/src/components/toasts';
import { createFakeNotifier } from '../../test/fakes/notifier';
import BrowserDatePicker from './BrowserDatePicker';
import { createObservableState } from './observableState';

const POLL_INTERVAL_MS = 1000;
const browserClock = { now: () => new Date(), getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone };

/** Shows each delivered reminder as a toast and lists it in the development panel. */
function createBrowserNotifier() {
  const notifier = Object.assign(createFakeNotifier(browserClock), {
    simulation: createObservableState({ notifications: [], isDenied: false }),
  });
  let deliveryCount = 0;
  setInterval(() => {
    for (const { taskId, title, body } of notifier.listDeliveries().slice(deliveryCount)) {
      deliveryCount += 1;
      const onAction = () => notifier.emitResponse({ taskId, action: 'open' });
      showToast(`${title}\n${body}`, { type: 'info', actionLabel: 'Open', onAction });
    }
    notifier.simulation.updateState({ notifications: notifier.listVisible() });
  }, POLL_INTERVAL_MS);
  return notifier;
}

export const createTaskStandIns = () => ({
  notifier: createBrowserNotifier(),
  exactAlarms: { isRestricted: false },
  datePicker: { InlinePicker: BrowserDatePicker },
  fileCache: { clear() {} },
});
