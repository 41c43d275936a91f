import { toInstant, toLocalDateTime } from '@roadlark/protocol';

const INPUT_TYPES = { date: 'date', time: 'time', datetime: 'datetime-local' };

/** Takes the props of the iOS picker view. */
export default function BrowserDatePicker({ mode, value, timeZoneName, accessibilityLabel, onValueChange }) {
  const localDateTime = toLocalDateTime(value, timeZoneName);

  function handleChange({ target }) {
    if (!target.validity.valid) return;
    const [date, time] = target.value.split('T');
    const parts = mode === 'datetime' ? { date, time } : { ...localDateTime, [mode]: target.value };
    onValueChange({}, new Date(toInstant(parts, timeZoneName)));
  }

  return (
    <input
      required
      type={INPUT_TYPES[mode]}
      max={{ date: '2999-12-31', datetime: '2999-12-31T23:59' }[mode]}
      aria-label={accessibilityLabel}
      defaultValue={localDateTime[mode] ?? `${localDateTime.date}T${localDateTime.time}`}
      onChange={handleChange}
      className="rounded-2xl border border-solid border-border bg-surface p-4 font-regular text-[16px] text-textPrimary"
      style={{ colorScheme: 'dark' }}
    />
  );
}
