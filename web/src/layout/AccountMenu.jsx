import { Button, Dropdown } from 'antd';
import { ChevronDown, KeyRound, LogOut } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import MemberAvatar from '../components/MemberAvatar.jsx';
import MemberIdentity from '../components/MemberIdentity.jsx';
import { useAccount } from '../hooks/useAccount.js';
import { useFeedback } from '../hooks/useFeedback.js';
import ChangePasswordModal from '../pages/account/ChangePasswordModal.jsx';
import { useSignOutMutation } from '../services/accountApi.js';

export default function AccountMenu() {
  const { t } = useTranslation('account');
  const { member } = useAccount();
  const { reportResult } = useFeedback();
  const [signOut] = useSignOutMutation();
  const [isChangingPassword, setIsChangingPassword] = useState(false);
  const items = [
    { key: 'member', type: 'group', label: <MemberIdentity member={member} /> },
    { type: 'divider' },
    {
      key: 'password',
      icon: <KeyRound size={16} />,
      label: t('changePassword.title'),
      onClick: () => setIsChangingPassword(true),
    },
    { key: 'signOut', icon: <LogOut size={16} />, label: t('signOut'), onClick: () => reportResult(signOut()) },
  ];
  return (
    <>
      <Dropdown trigger={['click']} placement="bottomRight" menu={{ items }}>
        <Button type="text" className="!px-1.5" aria-label={t('menu', { name: member.name })}>
          <MemberAvatar name={member.name} />
          <span className="max-w-40 truncate max-sm:!hidden">{member.name}</span>
          <ChevronDown size={16} className="text-slate-500" />
        </Button>
      </Dropdown>
      {isChangingPassword && <ChangePasswordModal onClose={() => setIsChangingPassword(false)} />}
    </>
  );
}
