import { Button, Grid, Steps } from 'antd';
import { CircleCheck } from 'lucide-react';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import Card from '../../components/Card.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import Page from '../../components/Page.jsx';
import QueryState from '../../components/QueryState.jsx';
import { useFormat } from '../../hooks/useFormat.js';
import MappingStep from './MappingStep.jsx';
import ProgressPanel from './ProgressPanel.jsx';
import ReviewStep from './ReviewStep.jsx';
import { isRunning, useImportWizard } from './useImportWizard.js';

const STEP_NAMES = ['upload', 'columns', 'review', 'import'];
const STEP_INDEXES_BY_STATUS = { uploaded: 1, checking: 2, checked: 2, importing: 3 };

function ResultStep({ upload: { status, summary } }) {
  const { t } = useTranslation('import');
  const navigate = useNavigate();
  const revenue = useFormat().formatCurrency(summary.totalRevenue);
  const actions = (
    <div className="flex flex-wrap gap-2 *:grow">
      <Button onClick={() => navigate('/import')}>{t('result.showHistory')}</Button>
      <Button type="primary" onClick={() => navigate('/overview')}>
        {t('result.showOverview')}
      </Button>
    </div>
  );
  const description = status === 'completed' && t('result.description', { count: summary.rowCount, revenue });
  return (
    <Card>
      <EmptyState
        icon={CircleCheck}
        title={t(description ? 'result.title' : 'revert.success')}
        description={description}
        action={actions}
      />
    </Card>
  );
}

function WizardStep({ status, upload, wizard }) {
  const { t } = useTranslation('import');
  if (status === 'uploaded') return <MappingStep upload={upload} wizard={wizard} />;
  if (status === 'checked') return <ReviewStep summary={upload.summary} wizard={wizard} />;
  if (!isRunning(upload)) return <ResultStep upload={upload} />;
  return (
    <Card>
      <ProgressPanel key={status} title={t(`progress.${status}`)} percent={Math.min(upload.progressPercent, 99)}>
        <p className="text-slate-600">{t(`progress.${status}Hint`)}</p>
      </ProgressPanel>
    </Card>
  );
}

export default function ImportWizard({ importId }) {
  const { t } = useTranslation('import');
  const wizard = useImportWizard(importId);
  const isNarrow = Grid.useBreakpoint().xs;
  const upload = wizard.query.data;
  const status = upload?.status === 'checked' && wizard.isEditing ? 'uploaded' : upload?.status;
  const errorKey = JSON.stringify(upload?.error);
  useEffect(() => {
    window.scrollTo(0, 0);
  }, [status, errorKey]);

  const steps = STEP_NAMES.map((name) => ({ title: t(`steps.${name}`) }));
  return (
    <Page title={t('wizardTitle')} description={upload?.fileName}>
      <QueryState query={wizard.query}>
        {() => (
          <>
            <Steps
              size="small"
              responsive={false}
              titlePlacement={isNarrow ? 'vertical' : 'horizontal'}
              current={STEP_INDEXES_BY_STATUS[status] ?? steps.length}
              items={steps}
            />
            <WizardStep status={status} upload={upload} wizard={wizard} />
          </>
        )}
      </QueryState>
    </Page>
  );
}
