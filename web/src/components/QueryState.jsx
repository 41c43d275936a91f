import { Button, Skeleton } from 'antd';
import { CloudOff } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../hooks/useErrorMessage.js';
import EmptyState from './EmptyState.jsx';

/** Renders `children(data)` once `query` has data, else a skeleton or the error with a retry button. */
export default function QueryState({ query, namespace, children }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage(namespace);
  if (query.isError && query.currentData === undefined) {
    return (
      <EmptyState
        icon={CloudOff}
        title={t('states.loadFailed')}
        description={getErrorMessage(query.error)}
        action={<Button onClick={query.refetch}>{t('actions.retry')}</Button>}
      />
    );
  }
  if (query.data !== undefined) return children(query.data);
  return (
    <div role="status" aria-label={t('states.loading')} className="p-5">
      <Skeleton active title={false} paragraph={{ rows: 5 }} />
    </div>
  );
}
