import { describe, expect, it } from 'vitest';
import { createDatePicker } from './datePicker';

const REQUEST = { mode: 'datetime', instant: '2027-03-26T08:00:00.000Z', timeZone: 'Europe/Berlin' };

/** Answers each Android dialog with the next of `answers`: an instant, null for Cancel, or an error. */
function createAndroidPicker(answers) {
  const modes = [];
  function openPicker({ mode, onValueChange, onDismiss, onError }) {
    const answer = answers[modes.push(mode) - 1];
    if (answer instanceof Error) onError(answer);
    else if (answer) onValueChange({}, new Date(answer));
    else onDismiss();
  }
  return { modes, ...createDatePicker({ DateTimePickerAndroid: { open: openPicker } }, 'android') };
}

describe('createDatePicker on Android', () => {
  it('combines a date dialog and a time dialog across a daylight-saving change', async () => {
    const picker = createAndroidPicker(['2027-03-29T07:00:00Z', '2027-03-26T13:30:41Z']);
    expect(await picker.openDialog(REQUEST)).toBe('2027-03-29T12:30:00.000Z');
    expect(picker.modes).toEqual(['date', 'time']);
  });

  it.each([
    [['date'], [null]],
    [
      ['date', 'time'],
      ['2027-03-29T07:00:00Z', null],
    ],
  ])('resolves with null when the last of the dialogs %j is cancelled', async (expectedModes, answers) => {
    const picker = createAndroidPicker(answers);
    expect(await picker.openDialog(REQUEST)).toBeNull();
    expect(picker.modes).toEqual(expectedModes);
  });

  it('rejects with the error of the dialog', async () => {
    await expect(createAndroidPicker([new Error('no activity')]).openDialog(REQUEST)).rejects.toThrow('no activity');
  });
});
