import { Button } from 'antd';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card.jsx';
import DataTable from '../../components/DataTable.jsx';
import FigureRow from '../../components/FigureRow.jsx';
import { useFormat } from '../../hooks/useFormat.js';
import ImportErrorAlert from './ImportErrorAlert.jsx';
import OverlapChoice from './OverlapChoice.jsx';
import WizardActions from './WizardActions.jsx';

function SkippedRows({ skippedRows, skippedRowCount }) {
  const { t } = useTranslation('import');
  const columns = [
    { title: t('skipped.reason'), render: ({ reason }) => t(`skipped.reasons.${reason}`) },
    {
      title: t('skipped.content'),
      width: '55%',
      stackBelow: 'md',
      render: ({ text }) => (
        <p title={text} className="truncate text-slate-600">
          {text}
        </p>
      ),
    },
    { title: t('skipped.line'), dataIndex: 'lineNumber', width: 104, align: 'right', className: 'tabular-nums' },
  ];
  const description = t(skippedRowCount > skippedRows.length ? 'skipped.partial' : 'skipped.description');
  return (
    <Card title={t('skipped.title', { count: skippedRowCount })} description={description} isFlush>
      <DataTable rowKey="lineNumber" columns={columns} dataSource={skippedRows} />
    </Card>
  );
}

export default function ReviewStep({ summary, wizard }) {
  const { t } = useTranslation('import');
  const { formatCurrency, formatDate, formatNumber } = useFormat();
  const [mode, setMode] = useState(null);
  const { columns, overlap, isDuplicate } = summary;
  const getSource = (column) => t('summary.source', { column });
  const figures = [
    { label: t('summary.rows'), value: formatNumber(summary.rowCount), caption: t('summary.valid') },
    {
      label: t('summary.total'),
      value: formatCurrency(summary.totalRevenue),
      caption: columns.revenue ? getSource(columns.revenue) : t('columns.computed'),
    },
    {
      label: t('summary.period'),
      value: `${formatDate(summary.firstDate)} – ${formatDate(summary.lastDate)}`,
      caption: getSource(columns.date),
    },
  ];
  return (
    <>
      {isDuplicate && <ImportErrorAlert type="warning" error={{ details: { cause: 'duplicateFile' } }} />}
      <Card title={t('summary.title')} description={t('summary.description')} isFlush>
        <FigureRow figures={figures} />
      </Card>
      {overlap && <OverlapChoice summary={summary} mode={mode} onChange={setMode} />}
      {summary.skippedRowCount > 0 && <SkippedRows {...summary} />}
      <WizardActions onDiscard={wizard.discardUpload}>
        <Button onClick={() => wizard.editOptions({})}>{t('actions.back')}</Button>
        <Button
          type="primary"
          disabled={overlap ? mode === null : isDuplicate}
          loading={wizard.isSubmitting}
          onClick={() => wizard.startCommit(mode)}
        >
          {t('summary.commit', { count: summary.rowCount })}
        </Button>
      </WizardActions>
    </>
  );
}
