import { isTimeZone } from '@roadlark/protocol';

/** Reads the time zone from the system on every call, because Hermes keeps the old offset in `Date` after a change. */
export function createClock(Localization) {
  return {
    now: () => new Date(),
    getTimeZone() {
      const timeZone = Localization.getCalendars()[0]?.timeZone;
      return timeZone && isTimeZone(timeZone) ? timeZone : new Intl.DateTimeFormat().resolvedOptions().timeZone;
    },
  };
}
