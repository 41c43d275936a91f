import { Button } from 'antd';
import { Plus, Radar } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import Page from '../../components/Page.jsx';
import QueryState from '../../components/QueryState.jsx';
import { useListCompetitorsQuery } from '../../services/watchApi.js';
import CompetitorCard from './CompetitorCard.jsx';
import CompetitorFormModal from './CompetitorFormModal.jsx';
import ItemList from './ItemList.jsx';

const POLLING_INTERVAL_MS = 2000;

export default function WatchPage() {
  const { t } = useTranslation('watch');
  const query = useListCompetitorsQuery(undefined, {
    pollingInterval: POLLING_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });
  const [dialog, setDialog] = useState(null);

  const addButton = (
    <Button type="primary" icon={<Plus size={16} />} onClick={() => setDialog({ mode: 'addCompetitor' })}>
      {t('titles.addCompetitor')}
    </Button>
  );

  function renderCompetitors({ items: competitors }) {
    if (competitors.length === 0) {
      return (
        <Card>
          <EmptyState icon={Radar} title={t('emptyTitle')} description={t('emptyDescription')} action={addButton} />
        </Card>
      );
    }
    return (
      <div className="grid items-start gap-6 xl:grid-cols-2">
        <div className="flex min-w-0 flex-col gap-6">
          {competitors.map((competitor) => (
            <CompetitorCard
              key={competitor.id}
              competitor={competitor}
              onEdit={() => setDialog({ mode: 'editCompetitor', competitor })}
              onAddSource={() => setDialog({ mode: 'addSource', competitor })}
            />
          ))}
        </div>
        <ItemList competitors={competitors} />
      </div>
    );
  }

  return (
    <Page
      title={t('navigation.watch')}
      description={t('description')}
      actions={query.data?.items.length > 0 && addButton}
    >
      <QueryState query={query}>{renderCompetitors}</QueryState>
      {dialog && <CompetitorFormModal {...dialog} onClose={() => setDialog(null)} />}
    </Page>
  );
}
