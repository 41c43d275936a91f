import { Button, Tag } from 'antd';
import { UserPlus } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import MemberIdentity from '../../components/MemberIdentity.jsx';
import Page from '../../components/Page.jsx';
import SearchableTable from '../../components/SearchableTable.jsx';
import { useGetMembersQuery } from '../../services/memberApi.js';
import MemberActions from './MemberActions.jsx';
import MemberFormModal from './MemberFormModal.jsx';
import PasswordLinkModal from './PasswordLinkModal.jsx';

function MemberStatus({ member: { isActive, hasPassword } }) {
  const { t } = useTranslation('members');
  if (!isActive) return <Tag>{t('status.inactive')}</Tag>;
  return hasPassword ? (
    <Tag color="success">{t('status.active')}</Tag>
  ) : (
    <Tag color="warning">{t('status.invited')}</Tag>
  );
}

function SalesScope({ scope: { type, values } }) {
  const { t } = useTranslation('members');
  if (type === 'all') return t('scope.types.all');
  return (
    <div className="max-w-64">
      <div className="truncate" title={values.join(', ')}>
        {values.join(', ')}
      </div>
      <div className="text-[13px] text-slate-600 max-md:hidden">
        {t(`scope.counts.${type}`, { count: values.length })}
      </div>
    </div>
  );
}

export default function MembersPage() {
  const { t } = useTranslation('members');
  const query = useGetMembersQuery(undefined, { refetchOnFocus: true });
  const [editedMember, setEditedMember] = useState(null);
  const [passwordLink, setPasswordLink] = useState(null);
  const columns = [
    { title: t('labels.member'), render: (member) => <MemberIdentity member={member} /> },
    {
      title: t('role.label'),
      width: 136,
      stackBelow: 'xl',
      isIndented: true,
      render: ({ role }) => t(`role.names.${role}`),
    },
    {
      title: t('scope.label'),
      width: '24%',
      stackBelow: 'md',
      isIndented: true,
      render: ({ salesScope }) => <SalesScope scope={salesScope} />,
    },
    {
      title: t('status.label'),
      width: 124,
      stackBelow: 'sm',
      isIndented: true,
      render: (member) => <MemberStatus member={member} />,
    },
    {
      title: <span className="sr-only">{t('actions.label')}</span>,
      width: 78,
      render: (member) => <MemberActions member={member} onEdit={setEditedMember} onLinkCreated={setPasswordLink} />,
    },
  ];
  const inviteButton = (
    <Button type="primary" icon={<UserPlus size={16} />} onClick={() => setEditedMember({ role: 'rep' })}>
      {t('invite')}
    </Button>
  );
  return (
    <Page title={t('navigation.members')} description={t('description')} actions={inviteButton}>
      <SearchableTable
        query={query}
        namespace="members"
        columns={columns}
        getSearchTexts={({ name, email, salesScope }) => [name, email, ...(salesScope.values ?? [])]}
      />
      {editedMember && (
        <MemberFormModal member={editedMember} onInvited={setPasswordLink} onClose={() => setEditedMember(null)} />
      )}
      {passwordLink && <PasswordLinkModal link={passwordLink} onClose={() => setPasswordLink(null)} />}
    </Page>
  );
}
