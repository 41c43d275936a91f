import { competitorSchema, watchSourceSchema } from '@roadlark/protocol';
import { App, Button, Form, Input, Select } from 'antd';
import { useTranslation } from 'react-i18next';
import ErrorAlert from '../../components/ErrorAlert.jsx';
import FormModal from '../../components/FormModal.jsx';
import { createSchemaRules } from '../../components/formRules.js';
import {
  useAddCompetitorMutation,
  useAddSourcesMutation,
  useEditCompetitorMutation,
  usePreviewSourcesMutation,
} from '../../services/watchApi.js';
import SourceChoices from './SourceChoices.jsx';

const { shape } = competitorSchema;
const URL_INPUT_ID = 'watch-url';

/** A home page repeats what its feed, price list and newsroom say, so it is chosen only without them. */
function selectDefaultUrls(previews) {
  const urls = previews.map(({ url }) => url);
  return urls.filter((url) => urls.length === 1 || new URL(url).href !== `${new URL(url).origin}/`);
}

/** `mode` is `addCompetitor`, or else `editCompetitor` or `addSource` for `competitor`. */
export default function CompetitorFormModal({ mode, competitor, onClose }) {
  const { t } = useTranslation('watch');
  const { message } = App.useApp();
  const [form] = Form.useForm();
  const [previewSources, preview] = usePreviewSourcesMutation();
  const [addCompetitor] = useAddCompetitorMutation();
  const [editCompetitor] = useEditCompetitorMutation();
  const [addSource] = useAddSourcesMutation();

  async function readSite() {
    const values = await form.validateFields(['url']).catch(() => null);
    if (!values) return;
    const { data } = await previewSources(values.url);
    if (data && form.getFieldValue('url') === values.url) form.setFieldValue('urls', selectDefaultUrls(data.items));
  }

  async function submitForm({ url, ...values }) {
    await { addCompetitor, editCompetitor, addSource }[mode]({ ...values, id: competitor?.id }).unwrap();
    message.success(t('states.saved'));
  }

  return (
    <FormModal
      title={t(`titles.${mode}`)}
      namespace="watch"
      width={580}
      form={form}
      initialValues={{ name: competitor?.name, keywords: competitor?.keywords ?? [] }}
      onSubmit={submitForm}
      onClose={onClose}
      {...(mode !== 'editCompetitor' && !preview.data && { onFinish: readSite, submitText: t('form.continue') })}
    >
      {mode !== 'addSource' && (
        <>
          <Form.Item name="name" label={t('labels.name')} rules={createSchemaRules(shape.name, t('form.nameRequired'))}>
            <Input autoFocus autoComplete="off" maxLength={shape.name.maxLength} />
          </Form.Item>
          <Form.Item
            name="keywords"
            label={t('form.keywords')}
            extra={t('form.keywordsHint')}
            rules={createSchemaRules(shape.keywords, t('form.keywordsInvalid'))}
          >
            <Select mode="tags" open={false} suffixIcon={null} tokenSeparators={[',', ';']} />
          </Form.Item>
        </>
      )}
      {mode !== 'editCompetitor' && (
        <Form.Item label={t('form.url')} htmlFor={URL_INPUT_ID}>
          <p className="-mt-1.5 mb-2 text-[13px] text-slate-600">{t('form.urlHint')}</p>
          <div className="flex gap-2">
            <Form.Item
              noStyle
              name="url"
              validateTrigger={[]}
              rules={createSchemaRules(watchSourceSchema.shape.url, t('errors.OUTBOUND_URL_INVALID'))}
            >
              <Input
                id={URL_INPUT_ID}
                autoFocus={mode === 'addSource'}
                inputMode="url"
                autoComplete="off"
                placeholder="www.example.com"
                onChange={preview.reset}
              />
            </Form.Item>
            <Button loading={preview.isLoading} onClick={readSite}>
              {t('form.preview')}
            </Button>
          </div>
        </Form.Item>
      )}
      <ErrorAlert error={preview.error} namespace="watch" className="mb-5" />
      {preview.data && (
        <Form.Item
          name="urls"
          label={t('form.sources')}
          required={false}
          rules={[{ required: true, type: 'array', message: t('form.sourcesRequired') }]}
        >
          <SourceChoices previews={preview.data.items} />
        </Form.Item>
      )}
    </FormModal>
  );
}
