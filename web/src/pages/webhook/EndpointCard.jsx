import { webhookSettingsSchema } from '@roadlark/protocol';
import { Button, Form, Input, Switch } from 'antd';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card.jsx';
import { createSchemaRules } from '../../components/formRules.js';
import { useErrorMessage } from '../../hooks/useErrorMessage.js';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useRemoveWebhookMutation, useSaveWebhookMutation } from '../../services/webhookApi.js';

/** `webhook` is null until an address has been saved. */
export default function EndpointCard({ webhook }) {
  const { t } = useTranslation('webhook');
  const [form] = Form.useForm();
  const getErrorMessage = useErrorMessage('webhook');
  const { reportResult, confirmAction } = useFeedback('webhook');
  const [saveWebhook, { isLoading }] = useSaveWebhookMutation();
  const [removeWebhook] = useRemoveWebhookMutation();

  async function saveUrl({ url }) {
    const result = await saveWebhook({ url, isEnabled: webhook?.isEnabled ?? true });
    if (result.error) form.setFields([{ name: 'url', errors: [getErrorMessage(result.error)] }]);
    else reportResult(result, t('states.saved'));
  }

  function confirmRemoval() {
    confirmAction({
      title: t('remove.title'),
      description: t('remove.description'),
      confirmText: t('remove.action'),
      onConfirm: removeWebhook,
    });
  }

  const enabledSwitch = webhook && (
    <label className="flex items-center gap-2">
      {t(webhook.isEnabled ? 'endpoint.active' : 'endpoint.paused')}
      <Switch
        checked={webhook.isEnabled}
        onChange={(isEnabled) => reportResult(saveWebhook({ url: webhook.url, isEnabled }))}
      />
    </label>
  );

  return (
    <Card title={t('endpoint.title')} actions={enabledSwitch}>
      <Form
        form={form}
        layout="vertical"
        initialValues={{ url: webhook?.url ?? '' }}
        validateTrigger="onSubmit"
        onFinish={saveUrl}
      >
        <Form.Item
          name="url"
          label={t('endpoint.url')}
          extra={t(webhook?.isEnabled === false ? 'endpoint.pausedHint' : 'endpoint.urlHint')}
          rules={createSchemaRules(webhookSettingsSchema.shape.url, t('errors.OUTBOUND_URL_INVALID'))}
        >
          <Input inputMode="url" autoComplete="off" placeholder="https://crm.example.com/roadlark" />
        </Form.Item>
        <div className="flex flex-wrap gap-2">
          {webhook && (
            <Button danger type="text" onClick={confirmRemoval}>
              {t('remove.action')}
            </Button>
          )}
          <Button type="primary" htmlType="submit" loading={isLoading} className="ml-auto">
            {t('actions.save')}
          </Button>
        </div>
      </Form>
    </Card>
  );
}
