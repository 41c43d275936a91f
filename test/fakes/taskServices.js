import { createFakeNotifier } from './notifier.js';

export const createFakeTaskServices = (clock) => ({
  notifier: createFakeNotifier(clock),
  exactAlarms: { isRestricted: false, openSettings: async () => {} },
  datePicker: { openDialog: async () => null },
  fileCache: { clear() {} },
});
