import { Button } from 'antd';
import { Download, FileClock } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import Card from '../../components/Card.jsx';
import Page from '../../components/Page.jsx';
import QueryState from '../../components/QueryState.jsx';
import { getTemplateUrl, useListImportsQuery } from '../../services/importApi.js';
import ImportHistory from './ImportHistory.jsx';
import UploadCard from './UploadCard.jsx';

function PendingImport({ id, fileName, status }) {
  const { t } = useTranslation('import');
  const navigate = useNavigate();
  return (
    <div className="flex flex-wrap items-center gap-3 rounded-xl border border-accent/25 bg-accent-soft px-5 py-3">
      <FileClock size={20} className="shrink-0 text-accent" />
      <p className="min-w-0 grow basis-48 break-words">
        {t(status === 'importing' ? 'pending.running' : 'pending.waiting', { fileName })}
      </p>
      <Button className="max-sm:grow" onClick={() => navigate(`/import/${id}`)}>
        {t('pending.resume')}
      </Button>
    </div>
  );
}

export default function ImportHome() {
  const { t, i18n } = useTranslation('import');
  const query = useListImportsQuery();
  const templateButton = (
    <Button href={getTemplateUrl(i18n.language)} download icon={<Download size={16} />}>
      {t('downloadTemplate')}
    </Button>
  );
  return (
    <Page title={t('navigation.import')} description={t('description')} actions={templateButton}>
      {query.data?.pendingItems.map((item) => (
        <PendingImport key={item.id} {...item} />
      ))}
      <UploadCard />
      <Card title={t('history.title')} isFlush>
        <QueryState query={query}>{({ items }) => <ImportHistory items={items} />}</QueryState>
      </Card>
    </Page>
  );
}
