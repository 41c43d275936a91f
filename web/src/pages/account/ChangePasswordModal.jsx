import { passwordChangeSchema } from '@roadlark/protocol';
import { App, Form, Input } from 'antd';
import { useTranslation } from 'react-i18next';
import FormModal from '../../components/FormModal.jsx';
import { createSchemaRules } from '../../components/formRules.js';
import { useAccount } from '../../hooks/useAccount.js';
import { useChangePasswordMutation } from '../../services/accountApi.js';
import NewPasswordField from './NewPasswordField.jsx';

export default function ChangePasswordModal({ onClose }) {
  const { t } = useTranslation('account');
  const { message } = App.useApp();
  const { member } = useAccount();
  const [changePassword] = useChangePasswordMutation();

  async function submitForm(values) {
    await changePassword(values).unwrap();
    message.success(t('changePassword.success'));
  }

  return (
    <FormModal
      title={t('changePassword.title')}
      namespace="account"
      width={440}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <Form.Item
        name="currentPassword"
        label={t('changePassword.current')}
        rules={createSchemaRules(passwordChangeSchema.shape.currentPassword, t('signIn.passwordRequired'))}
      >
        <Input.Password autoComplete="current-password" autoFocus />
      </Form.Item>
      <NewPasswordField email={member.email} />
      <p className="mb-5 text-slate-600">{t('changePassword.effect')}</p>
    </FormModal>
  );
}
