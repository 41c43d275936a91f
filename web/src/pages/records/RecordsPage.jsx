import { Button } from 'antd';
import { FileText, SearchX } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useNavigate, useParams } from 'react-router';
import Card from '../../components/Card.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import Page from '../../components/Page.jsx';
import QueryState from '../../components/QueryState.jsx';
import { getRecordExportUrl, useListRecordsQuery } from '../../services/recordApi.js';
import DownloadMenu from './DownloadMenu.jsx';
import RecordDrawer from './RecordDrawer.jsx';
import RecordFilters from './RecordFilters.jsx';
import RecordTable from './RecordTable.jsx';
import { useRecordFilter } from './useRecordFilter.js';

export default function RecordsPage() {
  const { t } = useTranslation('records');
  const navigate = useNavigate();
  const openRemoteId = useParams()['*'];
  const { values, filter, page, isFiltered, setPage, updateValues, clearValues } = useRecordFilter();
  const query = useListRecordsQuery({ ...filter, page });

  const emptyState = isFiltered ? (
    <EmptyState
      icon={SearchX}
      title={t('noMatches')}
      action={<Button onClick={clearValues}>{t('filters.clear')}</Button>}
    />
  ) : (
    <EmptyState
      icon={FileText}
      title={t('empty.title')}
      description={t('empty.description')}
      action={
        <Button type="primary" onClick={() => navigate('/connect')}>
          {t('navigation.connect')}
        </Button>
      }
    />
  );

  return (
    <Page
      title={t('navigation.records')}
      description={t('description')}
      actions={
        <DownloadMenu
          format="csv"
          getUrl={(lang) => getRecordExportUrl(filter, lang)}
          isDisabled={!query.data?.totalCount}
        />
      }
    >
      <Card isFlush actions={<RecordFilters values={values} onChange={updateValues} />}>
        <QueryState query={query}>
          {({ items, totalCount }) =>
            totalCount === 0 ? (
              emptyState
            ) : (
              <RecordTable records={items} totalCount={totalCount} page={page} onPageChange={setPage} />
            )
          }
        </QueryState>
      </Card>
      {openRemoteId && <RecordDrawer key={openRemoteId} remoteId={openRemoteId} onClose={() => navigate('/records')} />}
    </Page>
  );
}
