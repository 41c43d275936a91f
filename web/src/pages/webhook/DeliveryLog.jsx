import { WEBHOOK_DELIVERY_STATUSES, WEBHOOK_LOG_PAGE_SIZE } from '@roadlark/protocol';
import { Button, Select } from 'antd';
import { Inbox, RotateCw, Send } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import QueryState from '../../components/QueryState.jsx';
import { createServerPagination } from '../../components/serverPagination.js';
import { useFeedback } from '../../hooks/useFeedback.js';
import {
  useListDeliveriesQuery,
  useReplayFailedDeliveriesMutation,
  useSendTestEventMutation,
} from '../../services/webhookApi.js';
import DeliveryTable from './DeliveryTable.jsx';

const POLLING_INTERVAL_MS = 2000;

const countDeliveries = (countsByStatus, status) =>
  status ? countsByStatus[status] : Object.values(countsByStatus).reduce((sum, count) => sum + count);

export default function DeliveryLog({ isPaused }) {
  const { t } = useTranslation('webhook');
  const [{ status, page }, setParams] = useState({ page: 1 });
  const query = useListDeliveriesQuery({ status, page }, { pollingInterval: POLLING_INTERVAL_MS });
  const { reportResult } = useFeedback('webhook');
  const [sendTestEvent, testState] = useSendTestEventMutation();
  const [replayFailed, replayState] = useReplayFailedDeliveriesMutation();
  const failedCount = query.data?.countsByStatus.failed;

  const actions = (
    <div className="flex flex-wrap items-center gap-2 max-sm:w-full max-sm:*:grow">
      <Select
        className="w-40"
        virtual={false}
        aria-label={t('log.status')}
        options={['', ...WEBHOOK_DELIVERY_STATUSES].map((value) => ({ value, label: t(`statuses.${value || 'all'}`) }))}
        value={status ?? ''}
        onChange={(value) => setParams({ status: value || undefined, page: 1 })}
      />
      {failedCount > 0 && (
        <Button
          icon={<RotateCw size={16} />}
          loading={replayState.isLoading}
          onClick={() => reportResult(replayFailed(), t('log.queued'))}
        >
          {t('log.replayFailed', { count: failedCount })}
        </Button>
      )}
      <Button icon={<Send size={16} />} loading={testState.isLoading} onClick={() => reportResult(sendTestEvent())}>
        {t('log.sendTest')}
      </Button>
    </div>
  );

  function renderPage({ items, countsByStatus }) {
    const totalCount = countDeliveries(countsByStatus, status);
    if (totalCount === 0)
      return <EmptyState icon={Inbox} title={t('log.emptyTitle')} description={!status && t('log.emptyDescription')} />;
    const onPageChange = (nextPage) => setParams({ status, page: nextPage });
    const pagination = createServerPagination({ page, pageSize: WEBHOOK_LOG_PAGE_SIZE, totalCount, onPageChange });
    return <DeliveryTable deliveries={items} pagination={pagination} isPaused={isPaused} />;
  }

  return (
    <Card isFlush title={t('log.title')} description={t('log.description')} actions={actions}>
      <QueryState query={query}>{renderPage}</QueryState>
    </Card>
  );
}
