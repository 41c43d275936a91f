import { toInstant, toLocalDateTime } from '@roadlark/protocol';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../components/Button';
import Sheet from '../components/Sheet';
import { readCurrentTime } from '../domain/localCalendar';
import { useRuntime } from '../runtime/RuntimeContext';
import { useColors } from '../theme/useColors';

const HOUR_MS = 3_600_000;
// Both locales give a 24-hour clock and a week that starts on Monday, like the rest of the app.
const PICKER_LOCALES = { en: 'en-GB', de: 'de-DE' };

function toPickerInstant(mode, value, { now, today, timeZone }) {
  if (mode === 'datetime')
    return value ?? new Date((Math.floor(Date.parse(now) / HOUR_MS) + 1) * HOUR_MS).toISOString();
  return toInstant({ date: today, time: '12:00', ...(value && { [mode]: value }) }, timeZone);
}

/** Returns `openPicker()` and the `pickerSheet` element to render. `value` has the format of `DateField`. */
export function useDatePicker({ label, mode, value, onChange }) {
  const { t, i18n } = useTranslation('tasks');
  const { brandText } = useColors();
  const { services, reportError } = useRuntime();
  const { openDialog, InlinePicker } = services.datePicker;
  const [selection, setSelection] = useState(null);

  function applySelection({ instant, timeZone }) {
    const localDateTime = toLocalDateTime(instant, timeZone);
    setSelection(null);
    onChange(mode === 'datetime' ? toInstant(localDateTime, timeZone) : localDateTime[mode]);
  }

  async function openPicker() {
    const time = readCurrentTime(services.clock);
    const initialSelection = { instant: toPickerInstant(mode, value, time), timeZone: time.timeZone };
    if (InlinePicker) {
      setSelection(initialSelection);
      return;
    }
    const instant = await openDialog({ mode, ...initialSelection }).catch(reportError);
    if (typeof instant === 'string') applySelection({ ...initialSelection, instant });
  }

  const pickerSheet = selection && (
    <Sheet isOpen title={label} onClose={() => setSelection(null)}>
      <View className="items-center">
        <InlinePicker
          mode={mode}
          display={mode === 'time' ? 'compact' : 'inline'}
          value={new Date(selection.instant)}
          timeZoneName={selection.timeZone}
          locale={PICKER_LOCALES[i18n.language]}
          themeVariant="dark"
          accentColor={brandText}
          accessibilityLabel={label}
          onValueChange={(_event, date) => setSelection({ ...selection, instant: date.toISOString() })}
        />
      </View>
      <Button label={t('dateField.apply')} onPress={() => applySelection(selection)} />
    </Sheet>
  );

  return { openPicker, pickerSheet };
}
