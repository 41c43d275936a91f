import { Button } from 'antd';
import { CircleAlert, CircleCheck, Trash2 } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../hooks/useErrorMessage.js';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useCheckSourceMutation, useRemoveSourceMutation } from '../../services/watchApi.js';
import SourceIdentity, { formatAddress } from './SourceIdentity.jsx';

function SourceError({ source: { errorCode, responseStatus, nextCheckAt } }) {
  const { t } = useTranslation('watch');
  const { formatDateTime } = useFormat();
  const getErrorMessage = useErrorMessage('watch');
  return (
    <div className="flex basis-full gap-2 rounded-lg bg-danger/5 px-3 py-2 text-[13px]">
      <CircleAlert size={15} className="mt-0.5 shrink-0 text-danger" />
      <div>
        {getErrorMessage({ code: errorCode, details: { status: responseStatus } })}
        <div className="text-slate-600">{t('source.nextAttempt', { time: formatDateTime(nextCheckAt) })}</div>
      </div>
    </div>
  );
}

export default function SourceRow({ source }) {
  const { t } = useTranslation('watch');
  const { formatDateTime } = useFormat();
  const { reportResult, confirmAction } = useFeedback('watch');
  const [checkSource, checkState] = useCheckSourceMutation();
  const [removeSource] = useRemoveSourceMutation();
  const { id, url, errorCode, lastCheckedAt, isChecking } = source;
  const address = formatAddress(url);

  function confirmRemoval() {
    confirmAction({
      title: t('source.removeTitle'),
      description: t('source.removeDescription', { address }),
      confirmText: t('remove'),
      onConfirm: () => removeSource(id),
    });
  }

  return (
    <li data-testid="watch-source" className="flex flex-wrap items-center gap-3 px-5 py-3.5">
      <SourceIdentity source={source}>
        {!errorCode && (
          <div className="flex items-center gap-1.5 text-[13px] text-slate-600">
            {lastCheckedAt && <CircleCheck size={13} className="shrink-0 text-success" />}
            {lastCheckedAt ? t('source.checkedAt', { time: formatDateTime(lastCheckedAt) }) : t('source.firstCheck')}
          </div>
        )}
      </SourceIdentity>
      <div className="ml-auto flex gap-1">
        <Button loading={isChecking || checkState.isLoading} onClick={() => reportResult(checkSource(id))}>
          {t('source.checkNow')}
        </Button>
        <Button
          type="text"
          icon={<Trash2 size={16} />}
          aria-label={t('source.remove', { address })}
          onClick={confirmRemoval}
        />
      </div>
      {errorCode && <SourceError source={source} />}
    </li>
  );
}
