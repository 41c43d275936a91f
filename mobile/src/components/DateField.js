import { formatDate } from '@roadlark/assistant';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import X from 'lucide-react-native/icons/x';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { readCurrentTime } from '../domain/localCalendar';
import { useDatePicker } from '../hooks/useDatePicker';
import { useServices } from '../runtime/RuntimeContext';
import { formatInstant } from '../tasks/dueLabels';
import AppText from './AppText';
import FormField from './FormField';
import Icon from './Icon';
import IconButton from './IconButton';

/** `value` is null or, by `mode`, a `yyyy-MM-dd` date, an `HH:mm` time or an ISO instant. `error` is its text. */
export default function DateField({ label, mode = 'date', value, onChange, error, placeholder, isClearable = false }) {
  const { t, i18n } = useTranslation('tasks');
  const { clock } = useServices();
  const { openPicker, pickerSheet } = useDatePicker({ label, mode, value, onChange });

  function getValueText() {
    if (!value) return placeholder ?? t('dateField.empty');
    if (mode === 'time') return value;
    const lang = i18n.language;
    return mode === 'date' ? formatDate(value, { lang }) : formatInstant(value, readCurrentTime(clock), { t, lang });
  }
  const valueText = getValueText();

  return (
    <FormField label={label} error={error}>
      <View
        className={`flex-row items-center rounded-2xl border bg-surfaceRaised ${error ? 'border-danger' : 'border-border'}`}
      >
        <Pressable
          role="button"
          aria-label={`${label}: ${valueText}`}
          onPress={openPicker}
          className="min-h-12 flex-1 flex-row items-center gap-3 px-4 py-3 active:opacity-60"
        >
          <Icon icon={CalendarDays} tone={value ? 'brandText' : 'textSecondary'} size={18} />
          <AppText tone={value ? 'textPrimary' : 'textSecondary'} className="flex-1">
            {valueText}
          </AppText>
        </Pressable>
        {isClearable && Boolean(value) && (
          <IconButton
            icon={X}
            size={18}
            tone="textSecondary"
            label={t('dateField.clear')}
            onPress={() => onChange(null)}
          />
        )}
      </View>
      {pickerSheet}
    </FormField>
  );
}

/** A `DateField` bound to react-hook-form. An error's message is a translation key. */
export function ControlledDateField({ control, name, ...props }) {
  const { t } = useTranslation();
  const {
    field,
    fieldState: { error },
  } = useController({ control, name });
  return (
    <DateField
      value={field.value}
      onChange={field.onChange}
      error={error && t([error.message, 'validation.invalid'])}
      {...props}
    />
  );
}
