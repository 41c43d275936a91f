import { Button } from 'antd';
import { QrCode, Smartphone } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import EmptyState from '../../components/EmptyState.jsx';
import MemberIdentity from '../../components/MemberIdentity.jsx';
import Page from '../../components/Page.jsx';
import SearchableTable from '../../components/SearchableTable.jsx';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useGetDevicesQuery, useRevokeDeviceMutation } from '../../services/deviceApi.js';

function DeviceName({ name }) {
  return (
    <div className="flex items-center gap-3">
      <Smartphone size={18} className="mx-[7px] shrink-0 text-slate-500 md:mx-0" />
      <div className="truncate font-medium" title={name}>
        {name}
      </div>
    </div>
  );
}

function RevokeButton({ device: { id, name, member } }) {
  const { t } = useTranslation('devices');
  const { confirmAction } = useFeedback();
  const [revokeDevice] = useRevokeDeviceMutation();

  function confirmRevocation() {
    confirmAction({
      title: t('revoke.title', { name }),
      description: t('revoke.description', { name: member.name }),
      confirmText: t('revoke.action'),
      successText: t('revoke.success', { name }),
      onConfirm: () => revokeDevice(id),
    });
  }

  return (
    <Button size="small" onClick={confirmRevocation}>
      {t('revoke.action')}
    </Button>
  );
}

export default function DevicesPage() {
  const { t } = useTranslation('devices');
  const navigate = useNavigate();
  const { formatDateTime } = useFormat();
  const query = useGetDevicesQuery(undefined, { refetchOnFocus: true });
  const columns = [
    { title: t('device'), render: ({ name }) => <DeviceName name={name} /> },
    {
      title: t('labels.member'),
      width: '32%',
      stackBelow: 'md',
      render: ({ member }) => <MemberIdentity member={member} />,
    },
    {
      title: t('connectedSince'),
      width: '20%',
      isIndented: true,
      stackBelow: 'md',
      render: ({ createdAt }) => (
        <>
          <div className="text-[13px] text-slate-600 md:hidden">{t('connectedSince')}</div>
          {formatDateTime(createdAt)}
        </>
      ),
    },
    {
      title: <span className="sr-only">{t('actions.label')}</span>,
      align: 'right',
      width: 176,
      isIndented: true,
      stackBelow: 'md',
      render: (device) => <RevokeButton device={device} />,
    },
  ];
  const connectButton = (
    <Button type="primary" icon={<QrCode size={16} />} onClick={() => navigate('/connect')}>
      {t('navigation.connect')}
    </Button>
  );
  return (
    <Page
      title={t('navigation.devices')}
      description={t('description')}
      actions={query.data?.items.length > 0 && connectButton}
    >
      <SearchableTable
        query={query}
        namespace="devices"
        columns={columns}
        getSearchTexts={({ name, member }) => [name, member.name, member.email]}
        emptyState={
          <EmptyState
            icon={Smartphone}
            title={t('empty.title')}
            description={t('empty.description')}
            action={connectButton}
          />
        }
      />
    </Page>
  );
}
