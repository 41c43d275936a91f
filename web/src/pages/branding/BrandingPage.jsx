import { DEFAULT_BRAND_COLOR, brandingUpdateSchema, deriveBrandPalette, hexColorSchema } from '@roadlark/protocol';
import { Button, Form, Input } from 'antd';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card.jsx';
import { createSchemaRules } from '../../components/formRules.js';
import Page from '../../components/Page.jsx';
import UnsavedChangesPrompt from '../../components/UnsavedChangesPrompt.jsx';
import { useAccount } from '../../hooks/useAccount.js';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useSaveBrandingMutation } from '../../services/brandingApi.js';
import ColorField from './ColorField.jsx';
import LogoField from './LogoField.jsx';
import PhonePreview from './PhonePreview.jsx';

const nameSchema = brandingUpdateSchema.shape.name;

export default function BrandingPage() {
  const { t } = useTranslation('branding');
  const { workspace } = useAccount();
  const { reportResult } = useFeedback('branding');
  const [saveBranding, { isLoading }] = useSaveBrandingMutation();
  const [form] = Form.useForm();
  const [hasChanges, setHasChanges] = useState(false);
  const initialValues = {
    name: workspace.name,
    color: workspace.branding.brandPrimary ?? DEFAULT_BRAND_COLOR,
    logo: { url: workspace.branding.brandLogoUrl },
  };
  const { name, color, logo } = { ...initialValues, ...Form.useWatch([], form) };
  const validColor = hexColorSchema.safeParse(color).data;
  const palette = deriveBrandPalette(validColor ?? initialValues.color);
  const isColorLightened = validColor && palette.brand !== validColor.toLowerCase();

  async function submitForm() {
    const brandPrimary = color === DEFAULT_BRAND_COLOR ? null : color;
    const { error } = await reportResult(saveBranding({ name, brandPrimary, logoFile: logo.file }), t('saved'));
    if (!error) setHasChanges(false);
  }

  return (
    <Page title={t('navigation.branding')} description={t('description')}>
      <div className="grid grid-cols-1 items-start gap-6 md:grid-cols-[minmax(0,1fr)_22rem]">
        <Card>
          <Form
            form={form}
            layout="vertical"
            initialValues={initialValues}
            onValuesChange={() => setHasChanges(true)}
            onFinish={submitForm}
          >
            <Form.Item name="name" label={t('name')} rules={createSchemaRules(nameSchema, t('validation.name'))}>
              <Input autoComplete="organization" maxLength={nameSchema.maxLength} />
            </Form.Item>
            <Form.Item
              name="color"
              label={t('color.label')}
              extra={t(isColorLightened ? 'color.lightened' : 'color.hint')}
              rules={createSchemaRules(hexColorSchema, t('color.invalid'))}
            >
              <ColorField />
            </Form.Item>
            <Form.Item name="logo" label={t('logo.label')} extra={t('logo.hint')}>
              <LogoField />
            </Form.Item>
            <div className="flex items-center justify-end gap-4 border-t border-slate-200 pt-5">
              {hasChanges && <span className="text-slate-600">{t('unsavedChanges.status')}</span>}
              <Button type="primary" htmlType="submit" loading={isLoading}>
                {t('actions.save')}
              </Button>
            </div>
          </Form>
        </Card>
        <PhonePreview name={name} logoUrl={logo.url} palette={palette} />
      </div>
      {hasChanges && <UnsavedChangesPrompt />}
    </Page>
  );
}
