import { ChartColumn } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import Page from '../../components/Page.jsx';
import QueryState from '../../components/QueryState.jsx';
import { useFormat } from '../../hooks/useFormat.js';
import { useGetOverviewQuery } from '../../services/overviewApi.js';
import DataFreshness from './DataFreshness.jsx';
import KeyFigures from './KeyFigures.jsx';
import RevenueTrend from './RevenueTrend.jsx';
import SetupChecklist from './SetupChecklist.jsx';
import TopCustomers from './TopCustomers.jsx';

function OverviewContent({ sales, setup, importedAt }) {
  const { t } = useTranslation('overview');
  if (!sales && setup) return <SetupChecklist setup={setup} />;
  if (!sales) {
    return (
      <Card>
        <EmptyState icon={ChartColumn} title={t('empty.title')} description={t('empty.description')} />
      </Card>
    );
  }
  const hasCustomers = sales.topCustomers.length > 0;
  return (
    <>
      <KeyFigures sales={sales} />
      <RevenueTrend sales={sales} />
      <div className={`grid gap-6 ${hasCustomers ? 'lg:grid-cols-[3fr_2fr]' : ''}`}>
        {hasCustomers && <TopCustomers customers={sales.topCustomers} />}
        <DataFreshness sales={sales} importedAt={importedAt} />
      </div>
      {setup && !setup.hasDevice && <SetupChecklist setup={{ ...setup, hasSales: true }} />}
    </>
  );
}

export default function OverviewPage() {
  const { t } = useTranslation('overview');
  const { formatDate } = useFormat();
  const query = useGetOverviewQuery();
  const period = query.data?.sales?.period;
  const description =
    period &&
    t(query.data.setup ? 'period' : 'scopedPeriod', {
      startDate: formatDate(period.startDate),
      endDate: formatDate(period.endDate),
    });
  return (
    <Page title={t('navigation.overview')} description={description}>
      <QueryState query={query}>{(overview) => <OverviewContent {...overview} />}</QueryState>
    </Page>
  );
}
