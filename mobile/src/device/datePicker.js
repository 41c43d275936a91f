import { toInstant, toLocalDateTime } from '@roadlark/protocol';

/**
 * Returns `{ openDialog }` on Android, whose pickers are system dialogs, and `{ InlinePicker }` on iOS, whose picker
 * is a view. `openDialog({ mode, instant, timeZone })` resolves with the chosen instant, or null when cancelled.
 */
export function createDatePicker({ DateTimePicker, DateTimePickerAndroid }, platformName) {
  if (platformName !== 'android') return { InlinePicker: DateTimePicker };

  function pickPart(mode, instant, timeZone) {
    return new Promise((resolve, reject) => {
      DateTimePickerAndroid.open({
        mode,
        value: new Date(instant),
        timeZoneName: timeZone,
        is24Hour: true,
        onValueChange: (_event, value) => resolve(toLocalDateTime(value, timeZone)[mode]),
        onDismiss: () => resolve(null),
        onError: reject,
      });
    });
  }

  async function openDialog({ mode, instant, timeZone }) {
    const localDateTime = toLocalDateTime(instant, timeZone);
    // Android has no combined dialog, and the library throws for `datetime`.
    for (const part of mode === 'datetime' ? ['date', 'time'] : [mode]) {
      localDateTime[part] = await pickPart(part, instant, timeZone);
      if (localDateTime[part] === null) return null;
    }
    return toInstant(localDateTime, timeZone);
  }

  return { openDialog };
}
