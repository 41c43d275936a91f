import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from './AppText';
import AppTextInput from './AppTextInput';

/**
 * A labelled input bound to react-hook-form. An error's message is a translation key such as `tasks:titleRequired`;
 * any other message is replaced by the general text for the zod issue's code.
 */
export default function TextField({ control, name, rules, label, hint, multiline, onBlur, ...props }) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur: markTouched },
    fieldState: { error },
  } = useController({ control, name, rules });
  return (
    <View className="gap-1.5">
      <AppText variant="label" tone="textSecondary" className="px-1">
        {label}
      </AppText>
      <AppTextInput
        ref={ref}
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={() => {
          markTouched();
          onBlur?.();
        }}
        multiline={multiline}
        // iOS scrolls a multiline field above the keyboard only if the field does not scroll by itself.
        scrollEnabled={!multiline}
        textAlignVertical={multiline ? 'top' : 'center'}
        className={`rounded-2xl border bg-surfaceRaised px-4 py-3 ${error ? 'border-danger focus:border-danger' : 'border-border focus:border-brand'} ${multiline ? 'min-h-32' : ''}`}
        {...props}
      />
      {error && (
        <AppText role="alert" variant="caption" tone="danger" className="px-1">
          {t([error.message, `validation.${error.type}`, 'validation.invalid'])}
        </AppText>
      )}
      {!error && Boolean(hint) && (
        <AppText variant="caption" tone="textSecondary" className="px-1">
          {hint}
        </AppText>
      )}
    </View>
  );
}
