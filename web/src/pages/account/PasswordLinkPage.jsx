import { passwordSetupSchema } from '@roadlark/protocol';
import { Button, Form, Input } from 'antd';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Navigate, useLocation, useNavigate } from 'react-router';
import ErrorAlert from '../../components/ErrorAlert.jsx';
import { createSchemaRules } from '../../components/formRules.js';
import QueryState from '../../components/QueryState.jsx';
import { useDescribePasswordLinkQuery, useRedeemPasswordLinkMutation } from '../../services/accountApi.js';
import NewPasswordField from './NewPasswordField.jsx';
import PublicHeading from './PublicHeading.jsx';

const INVALID_LINK_CODES = ['LINK_EXPIRED', 'VALIDATION_FAILED'];
const nameSchema = passwordSetupSchema.shape.name.unwrap();

function PasswordForm({ token, link, onRedeemed }) {
  const { t } = useTranslation('account');
  const [redeemLink, { error, isLoading }] = useRedeemPasswordLinkMutation();
  const keyPrefix = link.isInvitation ? 'invitation' : 'reset';

  async function submitForm(values) {
    const { data: account } = await redeemLink({ ...values, token });
    if (account) onRedeemed(link.isInvitation && account.member.role === 'rep' ? '/connect' : '/');
  }

  return (
    <Form layout="vertical" initialValues={{ name: link.name }} onFinish={submitForm}>
      <PublicHeading
        title={t(`${keyPrefix}.title`, { replace: link })}
        description={t(`${keyPrefix}.description`, { replace: link })}
      />
      {link.isInvitation && (
        <Form.Item name="name" label={t('invitation.name')} rules={createSchemaRules(nameSchema, t('validation.name'))}>
          <Input autoComplete="name" maxLength={nameSchema.maxLength} />
        </Form.Item>
      )}
      <NewPasswordField email={link.email} />
      <ErrorAlert error={error} namespace="account" className="mb-5" />
      <Button type="primary" htmlType="submit" block loading={isLoading}>
        {t(`${keyPrefix}.submit`)}
      </Button>
    </Form>
  );
}

/** Accepts an invitation or resets a password. The token is the fragment of the URL. */
export default function PasswordLinkPage() {
  const { t } = useTranslation('account');
  const navigate = useNavigate();
  const token = useLocation().hash.slice(1);
  const [nextPath, setNextPath] = useState(null);
  const query = useDescribePasswordLinkQuery(token, { skip: Boolean(nextPath) });

  if (nextPath) return <Navigate to={nextPath} replace />;
  if (INVALID_LINK_CODES.includes(query.error?.code)) {
    return (
      <>
        <PublicHeading title={t('expiredLink.title')} description={t('errors.LINK_EXPIRED')} />
        <Button type="primary" block onClick={() => navigate('/sign-in')}>
          {t('expiredLink.action')}
        </Button>
      </>
    );
  }
  return (
    <QueryState query={query}>
      {(link) => <PasswordForm key={link.email} token={token} link={link} onRedeemed={setNextPath} />}
    </QueryState>
  );
}
