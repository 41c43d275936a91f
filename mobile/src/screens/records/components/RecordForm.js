import { useNavigation } from '@react-navigation/native';
import { RECORD_TYPES } from '@roadlark/protocol';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import Button from '../../../components/Button';
import CustomerField from '../../../components/CustomerField';
import { ControlledDateField } from '../../../components/DateField';
import Screen from '../../../components/Screen';
import SegmentedControl from '../../../components/SegmentedControl';
import TextField from '../../../components/TextField';
import { hideToast, showErrorToast, showToast } from '../../../components/toasts';
import { createFormResolver } from '../../../domain/formResolver';
import { createRecordFormSchema, toFormValues } from '../../../domain/recordForm';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFormRecovery } from '../hooks/useFormRecovery';
import { useRecordTranslation } from '../hooks/useRecordTranslation';
import OfferFields from './OfferFields';

const REPORT_BODY_STYLE = { minHeight: 240 };
const INVALID_TOAST_ID = 'invalidRecord';

/** Edits `subject.record`, passes the new content to `onSave` and goes back. */
export default function RecordForm({ subject, onSave }) {
  const { record, isNew } = subject;
  const { t, lang, labels } = useRecordTranslation();
  const navigation = useNavigation();
  const form = useForm({
    defaultValues: toFormValues(record, lang),
    resolver: (values, ...options) => createFormResolver(createRecordFormSchema(values.type, lang))(values, ...options),
  });
  const { control, handleSubmit, getValues, setValue, formState } = form;
  useFormRecovery(form, subject);
  const type = useWatch({ control, name: 'type' });
  const allowLeaving = useDiscardGuard(formState.isDirty);
  useEffect(() => () => hideToast(INVALID_TOAST_ID), []);

  async function saveContent(content) {
    try {
      await onSave(content);
      allowLeaving();
      if (navigation.isFocused()) navigation.goBack();
      showToast(t(`saved.${type}`));
    } catch (error) {
      showErrorToast(t, error);
    }
  }

  const submitForm = handleSubmit(saveContent, () =>
    showToast(t('form.invalid'), { type: 'error', id: INVALID_TOAST_ID }),
  );

  return (
    <Screen
      title={t(isNew ? 'form.newTitle' : `form.editTitle.${type}`)}
      footer={<Button label={t('common:save')} isLoading={formState.isSubmitting} onPress={() => submitForm()} />}
    >
      {isNew && (
        <SegmentedControl
          label={labels.type}
          options={RECORD_TYPES.map((value) => ({ value, label: labels[value] }))}
          value={type}
          onChange={(value) => setValue('type', value)}
        />
      )}
      <CustomerField control={control} />
      <ControlledDateField control={control} name="date" label={labels.date} />
      <TextField control={control} name="title" label={labels.title} placeholder={t('form.optional')} />
      {type === 'offer' && <OfferFields control={control} getValues={getValues} />}
      <TextField
        control={control}
        name="body"
        multiline
        label={t(`form.body.${type}`)}
        placeholder={t(`form.bodyPlaceholder.${type}`)}
        style={type === 'report' ? REPORT_BODY_STYLE : undefined}
      />
    </Screen>
  );
}
