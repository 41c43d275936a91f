import { Button } from 'antd';
import { CircleCheck, Timer, TimerOff } from 'lucide-react';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import CopyField from '../../components/CopyField.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import QueryState from '../../components/QueryState.jsx';
import { useCreatePairingCodeMutation } from '../../services/deviceApi.js';
import { usePairingStatus } from './usePairingStatus.js';

const STATUS_ICONS = { used: CircleCheck, expired: TimerOff };

const formatCountdown = (seconds) => `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

function PairingCode({ code, onRenew }) {
  const { t } = useTranslation('devices', { keyPrefix: 'connect' });
  const { status, deviceName, remainingSeconds } = usePairingStatus(code);
  if (status !== 'pending') {
    const renewButton = (
      <Button type={status === 'expired' ? 'primary' : 'default'} onClick={onRenew}>
        {t(`${status}.action`)}
      </Button>
    );
    return (
      <div role="status">
        <EmptyState
          icon={STATUS_ICONS[status]}
          title={t(`${status}.title`, { deviceName })}
          description={t(`${status}.description`)}
          action={renewButton}
        />
      </div>
    );
  }
  return (
    <div className="mx-auto flex w-full max-w-sm flex-col items-center">
      <img
        src={code.qrCodeUrl}
        alt={t('qrCode')}
        className="aspect-square w-72 rounded-2xl border border-slate-200 shadow-sm"
      />
      <p className="mt-4 break-all font-medium">{new URL(code.apiBase).host}</p>
      <p role="timer" className="mb-6 mt-1 flex items-center gap-1.5 tabular-nums text-slate-600">
        <Timer size={16} />
        {t('countdown', { time: formatCountdown(remainingSeconds) })}
      </p>
      <CopyField label={t('link')} value={code.url} />
      <div className="mt-3 w-full md:hidden">
        <Button type="primary" block href={code.url}>
          {t('openApp')}
        </Button>
      </div>
    </div>
  );
}

export default function PairingPanel({ memberId }) {
  const [createCode, creation] = useCreatePairingCodeMutation();
  const renewCode = () => createCode(memberId);
  useEffect(() => {
    createCode(memberId);
  }, [createCode, memberId]);
  return (
    <QueryState query={{ ...creation, refetch: renewCode }}>
      {(code) => <PairingCode key={code.id} code={code} onRenew={renewCode} />}
    </QueryState>
  );
}
