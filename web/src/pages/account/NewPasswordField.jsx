import { MIN_PASSWORD_LENGTH, passwordSetupSchema } from '@roadlark/protocol';
import { Form, Input } from 'antd';
import { useTranslation } from 'react-i18next';
import { createSchemaRules } from '../../components/formRules.js';

const passwordSchema = passwordSetupSchema.shape.password;

/** The hidden `email` tells a password manager which account the new password belongs to. */
export default function NewPasswordField({ email }) {
  const { t } = useTranslation('account');
  const lengths = { minLength: MIN_PASSWORD_LENGTH, maxLength: passwordSchema.maxLength };
  return (
    <>
      <input hidden readOnly autoComplete="username" value={email} />
      <Form.Item
        name="password"
        label={t('newPassword.label')}
        validateDebounce={800}
        rules={createSchemaRules(passwordSchema, t('newPassword.invalid', lengths))}
      >
        <Input.Password autoComplete="new-password" placeholder={t('newPassword.hint', lengths)} />
      </Form.Item>
    </>
  );
}
