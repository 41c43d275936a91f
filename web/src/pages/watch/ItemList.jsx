import { presentWatchItem } from '@roadlark/assistant/watch/items';
import { Button, Select } from 'antd';
import { ExternalLink, Inbox } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import QueryState from '../../components/QueryState.jsx';
import { useFormat } from '../../hooks/useFormat.js';
import { useListWatchItemsInfiniteQuery } from '../../services/watchApi.js';
import { formatAddress } from './SourceIdentity.jsx';

function ItemRow({ item }) {
  const { t, i18n } = useTranslation('watch');
  const { formatDateTime } = useFormat();
  const { headline, summary } = presentWatchItem(item, i18n.language);
  return (
    <li data-testid="watch-item" className="px-5 py-4 [overflow-wrap:anywhere]">
      <div className="flex items-center gap-2 text-[13px] text-slate-600">
        <span className="shrink-0 rounded-full bg-accent-soft px-2.5 py-0.5 text-xs font-medium text-accent-strong">
          {t(`categories.${item.category}`)}
        </span>
        <span className="grow truncate">{item.competitor}</span>
        <time dateTime={item.publishedAt} className="shrink-0">
          {formatDateTime(item.publishedAt)}
        </time>
      </div>
      <h3 className="mt-2 font-semibold">{headline}</h3>
      {summary && <p className="mt-0.5 whitespace-pre-line text-slate-600">{summary}</p>}
      <a
        href={item.sourceUrl}
        target="_blank"
        rel="noreferrer"
        className="mt-1.5 inline-flex max-w-full items-center gap-1.5 text-[13px] !text-accent hover:!underline"
      >
        <span className="truncate">{formatAddress(item.sourceUrl)}</span>
        <ExternalLink size={13} className="shrink-0" />
      </a>
    </li>
  );
}

export default function ItemList({ competitors }) {
  const { t } = useTranslation('watch');
  const [selectedId, setSelectedId] = useState('');
  const competitorId = competitors.find(({ id }) => id === selectedId)?.id;
  // A finished check changes the argument, which loads the list again.
  const lastCheckedAt = competitors
    .flatMap(({ sources }) => sources.map((source) => source.lastCheckedAt ?? ''))
    .sort()
    .join();
  const query = useListWatchItemsInfiniteQuery({ competitorId, lastCheckedAt });

  const filter = competitors.length > 1 && (
    <Select
      className="w-52"
      aria-label={t('items.filter')}
      virtual={false}
      value={competitorId ?? ''}
      options={[{ id: '', name: t('items.allCompetitors') }, ...competitors].map(({ id, name }) => ({
        value: id,
        label: name,
      }))}
      onChange={setSelectedId}
    />
  );

  function renderPages({ pages }) {
    const items = pages.flatMap((page) => page.items);
    if (items.length === 0)
      return <EmptyState icon={Inbox} title={t('items.emptyTitle')} description={t('items.emptyDescription')} />;
    return (
      <>
        <ul className="divide-y divide-slate-100">
          {items.map((item) => (
            <ItemRow key={item.id} item={item} />
          ))}
        </ul>
        {query.hasNextPage && (
          <div className="border-t border-slate-100 p-4 text-center">
            <Button loading={query.isFetchingNextPage} onClick={() => query.fetchNextPage()}>
              {t('items.loadMore')}
            </Button>
          </div>
        )}
      </>
    );
  }

  return (
    <Card isFlush title={t('items.title')} actions={<div className="min-h-[38px]">{filter}</div>}>
      <QueryState query={query}>{renderPages}</QueryState>
    </Card>
  );
}
