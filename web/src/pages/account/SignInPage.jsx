import { signInRequestSchema } from '@roadlark/protocol';
import { Button, Form, Input } from 'antd';
import { useTranslation } from 'react-i18next';
import { Navigate, useLocation } from 'react-router';
import ErrorAlert from '../../components/ErrorAlert.jsx';
import { createSchemaRules } from '../../components/formRules.js';
import { useGetAccountQuery, useSignInMutation } from '../../services/accountApi.js';
import PublicHeading from './PublicHeading.jsx';

const { shape } = signInRequestSchema;

export default function SignInPage() {
  const { t } = useTranslation('account');
  const { state } = useLocation();
  const { data: account } = useGetAccountQuery();
  const [signIn, { error, isLoading, originalArgs }] = useSignInMutation();
  const workspaces = error?.details?.workspaces;

  if (account) return <Navigate to={state?.returnPath ?? '/'} replace />;
  return (
    <Form layout="vertical" noValidate onFinish={signIn}>
      <PublicHeading title={t('signIn.title')} description={t('signIn.description')} />
      <Form.Item
        name="email"
        label={t('labels.email')}
        validateDebounce={800}
        rules={createSchemaRules(shape.email, t('validation.email'))}
      >
        <Input type="email" autoComplete="username" autoFocus />
      </Form.Item>
      <Form.Item
        name="password"
        label={t('signIn.password')}
        rules={createSchemaRules(shape.password, t('signIn.passwordRequired'))}
      >
        <Input.Password autoComplete="current-password" />
      </Form.Item>
      <ErrorAlert error={!workspaces && error} namespace="account" className="mb-5" />
      <Button type="primary" htmlType="submit" block loading={isLoading}>
        {t('signIn.title')}
      </Button>
      {workspaces && (
        <div className="mt-6 flex flex-col gap-2">
          <p role="status" className="font-medium">
            {t('signIn.chooseWorkspace')}
          </p>
          {workspaces.map(({ id, name }) => (
            <Button key={id} onClick={() => signIn({ ...originalArgs, workspaceId: id })}>
              <span className="truncate">{name}</span>
            </Button>
          ))}
        </div>
      )}
      <p className="mt-6 text-[13px] text-slate-600">{t('signIn.forgotPassword')}</p>
    </Form>
  );
}
