import { Button, Modal } from 'antd';
import { useTranslation } from 'react-i18next';
import CopyField from '../../components/CopyField.jsx';
import { useFormat } from '../../hooks/useFormat.js';

export default function PasswordLinkModal({ link: { member, url, expiresAt }, onClose }) {
  const { t } = useTranslation('members');
  const { formatDateTime } = useFormat();
  const keyPrefix = member.hasPassword ? 'resetLink' : 'invitationLink';
  const doneButton = (
    <Button type="primary" onClick={onClose}>
      {t('actions.done')}
    </Button>
  );
  return (
    <Modal
      open
      title={t(`${keyPrefix}.title`, { name: member.name })}
      footer={doneButton}
      mask={{ closable: false }}
      onCancel={onClose}
    >
      <p className="mb-4 text-slate-600">{t(`${keyPrefix}.description`, { email: member.email })}</p>
      <CopyField label={t(`${keyPrefix}.label`)} value={url} />
      <p className="mt-3 text-[13px] text-slate-600">{t('linkValidity', { expiresAt: formatDateTime(expiresAt) })}</p>
    </Modal>
  );
}
