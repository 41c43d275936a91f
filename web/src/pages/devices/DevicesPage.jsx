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

function DeviceName({ device }) {
  const { name, member } = device;
  return (
    <div className="flex items-center gap-3">
      <Smartphone size={18} className="shrink-0 text-slate-500" />
      <div className="min-w-0">
        <div className="truncate font-medium" title={name}>
          {name}
        </div>
        <div className="md:hidden">
          <div className="truncate text-[13px] text-slate-600">{member.name}</div>
          <div className="-ml-2">
            <RevokeButton device={device} />
          </div>
        </div>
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
    <Button type="text" className="!px-2" danger onClick={confirmRevocation}>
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
    { title: t('device'), render: (device) => <DeviceName device={device} /> },
    {
      title: t('labels.member'),
      width: '32%',
      responsive: ['md'],
      render: ({ member }) => <MemberIdentity member={member} />,
    },
    {
      title: t('connectedSince'),
      width: '20%',
      responsive: ['md'],
      render: ({ createdAt }) => formatDateTime(createdAt),
    },
    {
      title: <span className="sr-only">{t('actions.label')}</span>,
      align: 'right',
      width: 176,
      responsive: ['md'],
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
