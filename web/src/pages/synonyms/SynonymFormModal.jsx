import { SALES_MEASURES, synonymSchema } from '@roadlark/protocol';
import { App, Form, Input, Select } from 'antd';
import { useTranslation } from 'react-i18next';
import DimensionValueSelect from '../../components/DimensionValueSelect.jsx';
import FormModal from '../../components/FormModal.jsx';
import { createSchemaRules } from '../../components/formRules.js';
import { useSaveSynonymMutation } from '../../services/synonymApi.js';

const { shape } = synonymSchema;

/** Edits `synonym`, or adds a new one when it has no `id`. */
export default function SynonymFormModal({ synonym, onClose }) {
  const { t } = useTranslation('synonyms');
  const { message } = App.useApp();
  const [form] = Form.useForm();
  const field = Form.useWatch('field', form) ?? synonym.field;
  const [saveSynonym] = useSaveSynonymMutation();
  const createOption = (value) => ({ value, label: t(`salesFields.${value}`) });

  async function submitForm(values) {
    await saveSynonym({ ...values, id: synonym.id }).unwrap();
    message.success(t('states.saved'));
  }

  return (
    <FormModal
      title={t(synonym.id ? 'edit' : 'add')}
      namespace="synonyms"
      form={form}
      initialValues={synonym}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <Form.Item name="term" label={t('term')} rules={createSchemaRules(shape.term, t('termRequired'))}>
        <Input autoFocus autoComplete="off" maxLength={shape.term.maxLength} />
      </Form.Item>
      <Form.Item name="field" label={t('field')}>
        <Select
          virtual={false}
          listHeight={360}
          options={shape.field.options.map(createOption)}
          onChange={() => form.setFieldValue('value', null)}
        />
      </Form.Item>
      <Form.Item name="value" label={t('value')} rules={createSchemaRules(shape.value, t('valueRequired'))}>
        {field === 'measure' ? (
          <Select virtual={false} options={SALES_MEASURES.map(createOption)} />
        ) : (
          <DimensionValueSelect key={field} field={field} />
        )}
      </Form.Item>
    </FormModal>
  );
}
