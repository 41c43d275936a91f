import { Button, Dropdown } from 'antd';
import { Ellipsis, Link2, Pencil, QrCode, UserCheck, UserX } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useCreatePasswordLinkMutation, useUpdateMemberMutation } from '../../services/memberApi.js';

export default function MemberActions({ member, onEdit, onLinkCreated }) {
  const { t } = useTranslation('members');
  const navigate = useNavigate();
  const { reportResult, confirmAction } = useFeedback('members');
  const [updateMember] = useUpdateMemberMutation();
  const [createPasswordLink] = useCreatePasswordLinkMutation();
  const { id, name, isActive, hasPassword } = member;

  async function createLink() {
    const { data: link } = await reportResult(createPasswordLink(id));
    if (link) onLinkCreated({ ...link, member });
  }

  function confirmDeactivation() {
    confirmAction({
      title: t('deactivate.title', { name }),
      description: t('deactivate.description'),
      confirmText: t('deactivate.action'),
      successText: t('deactivate.success', { name }),
      onConfirm: () => updateMember({ id, isActive: false }),
    });
  }

  const reactivateMember = () => reportResult(updateMember({ id, isActive: true }), t('reactivate.success', { name }));
  const createItem = (key, Icon, onClick) => ({ key, label: t(key), icon: <Icon size={16} />, onClick });
  const items = isActive
    ? [
        createItem('actions.edit', Pencil, () => onEdit(member)),
        createItem('navigation.connect', QrCode, () => navigate(`/connect?member=${id}`)),
        createItem(hasPassword ? 'resetLink.action' : 'invitationLink.action', Link2, createLink),
        { type: 'divider' },
        { ...createItem('deactivate.action', UserX, confirmDeactivation), danger: true },
      ]
    : [
        createItem('actions.edit', Pencil, () => onEdit(member)),
        createItem('reactivate.action', UserCheck, reactivateMember),
      ];

  return (
    <Dropdown trigger={['click']} placement="bottomRight" menu={{ items }}>
      <Button type="text" icon={<Ellipsis size={18} />} aria-label={t('menu', { name })} />
    </Dropdown>
  );
}
