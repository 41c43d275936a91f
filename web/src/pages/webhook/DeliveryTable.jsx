import { Badge, Button } from 'antd';
import { useTranslation } from 'react-i18next';
import DataTable from '../../components/DataTable.jsx';
import QueryState from '../../components/QueryState.jsx';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useGetDeliveryPayloadQuery, useReplayDeliveryMutation } from '../../services/webhookApi.js';

const BADGE_STATUSES = { pending: 'default', delivered: 'success', failed: 'error' };

function DeliveryPayload({ deliveryId }) {
  return (
    <QueryState query={useGetDeliveryPayloadQuery(deliveryId)}>
      {(payload) => (
        <pre className="whitespace-pre-wrap text-xs [overflow-wrap:anywhere]">{JSON.stringify(payload, null, 2)}</pre>
      )}
    </QueryState>
  );
}

function DeliveryResult({ delivery, isPaused }) {
  const { t } = useTranslation('webhook');
  const { formatDateTime } = useFormat();
  const { status, attemptCount, responseStatus, errorCode, nextAttemptAt } = delivery;
  const details = [
    responseStatus && `HTTP ${responseStatus}`,
    errorCode && t(`failures.${errorCode}`),
    attemptCount > 1 && t('log.attemptCount', { count: attemptCount }),
    attemptCount > 0 && nextAttemptAt && !isPaused && t('log.nextAttempt', { time: formatDateTime(nextAttemptAt) }),
  ];
  return (
    <>
      <Badge status={BADGE_STATUSES[status]} text={t(`statuses.${status}`)} />
      <div className="text-[13px] text-slate-600">{details.filter(Boolean).join(' · ')}</div>
    </>
  );
}

export default function DeliveryTable({ deliveries, pagination, isPaused }) {
  const { t } = useTranslation('webhook');
  const { formatDateTime } = useFormat();
  const { reportResult } = useFeedback('webhook');
  const [replayDelivery] = useReplayDeliveryMutation();

  const columns = [
    {
      title: t('log.event'),
      key: 'event',
      render: ({ eventType, customer }) => (
        <>
          <div className="font-medium">{t(`events.${eventType}`)}</div>
          <div className="truncate text-[13px] text-slate-600">{customer}</div>
        </>
      ),
    },
    { title: t('log.time'), width: 180, stackBelow: 'xl', render: ({ createdAt }) => formatDateTime(createdAt) },
    {
      title: t('log.status'),
      key: 'status',
      stackBelow: 'md',
      render: (delivery) => <DeliveryResult delivery={delivery} isPaused={isPaused} />,
    },
    {
      title: <span className="sr-only">{t('actions.label')}</span>,
      key: 'actions',
      align: 'right',
      width: 160,
      stackBelow: 'md',
      render: ({ id }) => (
        <Button size="small" disabled={isPaused} onClick={() => reportResult(replayDelivery(id), t('log.queued'))}>
          {t('log.replay')}
        </Button>
      ),
    },
  ];

  const expandable = {
    columnTitle: <span className="sr-only">{t('log.payload')}</span>,
    expandedRowRender: ({ id }) => <DeliveryPayload deliveryId={id} />,
  };
  return <DataTable columns={columns} dataSource={deliveries} pagination={pagination} expandable={expandable} />;
}
