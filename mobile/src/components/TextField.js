import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AppTextInput from './AppTextInput';
import FormField from './FormField';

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
    <FormField
      label={label}
      hint={hint}
      error={error && t([error.message, `validation.${error.type}`, 'validation.invalid'])}
    >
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
        className={`rounded-2xl border bg-surfaceRaised px-4 py-3 ${error ? 'border-danger focus:border-danger' : 'border-border focus:border-textSecondary'} ${multiline ? 'min-h-32' : ''}`}
        {...props}
      />
    </FormField>
  );
}
