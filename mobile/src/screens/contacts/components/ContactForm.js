import { CONTACT_FIELDS } from '@roadlark/protocol';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import Screen from '../../../components/Screen';
import TextField from '../../../components/TextField';
import DuplicateSheet from './DuplicateSheet';
import ShareSwitch from './ShareSwitch';
import UnusedLines from './UnusedLines';

const INPUT_PROPS = {
  email: { inputMode: 'email', autoCapitalize: 'none' },
  phone: { inputMode: 'tel' },
  address: { multiline: true, style: { minHeight: 76 } },
};

/** `form` comes from `useContactForm`. `children` stand above the fields. */
export default function ContactForm({ form, children, ...screenProps }) {
  const { t } = useTranslation('contacts');
  const { control, conflict } = form;
  const { field: shareField } = useController({ control, name: 'sharedWithAssistant' });
  return (
    <Screen
      {...screenProps}
      footer={<Button label={t('form.save')} isLoading={form.isSubmitting} onPress={form.submitForm} />}
    >
      {children}
      {CONTACT_FIELDS.map((name) => (
        <TextField
          key={name}
          control={control}
          name={name}
          label={t(`fields.${name}`)}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          {...INPUT_PROPS[name]}
        />
      ))}
      <UnusedLines form={form} />
      <ShareSwitch value={shareField.value} onChange={shareField.onChange} />
      {conflict && (
        <DuplicateSheet
          conflict={conflict}
          onMerge={() => form.storeContact(conflict.input, conflict.duplicate)}
          onKeepBoth={() => form.storeContact(conflict.input)}
          onClose={form.dismissConflict}
        />
      )}
    </Screen>
  );
}
