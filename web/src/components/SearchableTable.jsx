import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Card from './Card.jsx';
import DataTable from './DataTable.jsx';
import { matchesSearch } from './matchesSearch.js';
import QueryState from './QueryState.jsx';
import SearchInput from './SearchInput.jsx';

/** Lists the `items` of `query` in a card. `namespace` provides the `count` and `search` texts. */
export default function SearchableTable({ query, namespace, getSearchTexts, emptyState, ...tableProps }) {
  const { t } = useTranslation(namespace);
  const [search, setSearch] = useState('');
  const count = query.data?.items.length;
  const header = count > 0 && {
    title: t('count', { count }),
    actions: <SearchInput label={t('search')} value={search} onChange={setSearch} />,
  };
  return (
    <Card isFlush {...header}>
      <QueryState query={query}>
        {({ items }) =>
          items.length === 0 ? (
            emptyState
          ) : (
            <DataTable
              dataSource={items.filter((item) => matchesSearch(getSearchTexts(item), search))}
              locale={{ emptyText: <p className="py-8 text-slate-600">{t('states.noMatches')}</p> }}
              {...tableProps}
            />
          )
        }
      </QueryState>
    </Card>
  );
}
