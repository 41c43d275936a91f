import { Button, Tag } from 'antd';
import { History } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import DataTable from '../../components/DataTable.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRevertImportMutation } from '../../services/importApi.js';

const Caption = ({ children }) => <p className="text-[13px] text-slate-500">{children}</p>;

function RevertButton({ id, fileName, summary, replacedRowCount }) {
  const { t } = useTranslation('import');
  const { confirmAction } = useFeedback();
  const [revertImport] = useRevertImportMutation();
  const sentences = [t('revert.removes', { count: summary.rowCount, fileName })];
  if (replacedRowCount > 0) sentences.push(t('revert.restores', { count: replacedRowCount }));
  const confirmRevert = () =>
    confirmAction({
      title: t('revert.title'),
      description: sentences.join(' '),
      confirmText: t('revert.confirm'),
      successText: t('revert.success'),
      onConfirm: () => revertImport({ id }),
    });
  return (
    <Button size="small" onClick={confirmRevert}>
      {t('revert.action')}
    </Button>
  );
}

export default function ImportHistory({ items }) {
  const { t } = useTranslation('import');
  const { formatCurrency, formatDate, formatDateTime } = useFormat();
  if (items.length === 0)
    return <EmptyState icon={History} title={t('history.emptyTitle')} description={t('history.emptyDescription')} />;

  const columns = [
    {
      title: t('history.file'),
      key: 'file',
      render: ({ fileName, completedAt, memberName }) => (
        <>
          <p className="font-medium [overflow-wrap:anywhere]">{fileName}</p>
          <Caption>{`${formatDateTime(completedAt)} · ${memberName ?? t('history.commandLine')}`}</Caption>
        </>
      ),
    },
    {
      title: t('summary.period'),
      key: 'period',
      width: 240,
      stackBelow: 'md',
      render: ({ summary, replacedRowCount }) => (
        <>
          {`${formatDate(summary.firstDate)} – ${formatDate(summary.lastDate)}`}
          <Caption>
            {t('history.rows', { count: summary.rowCount })}
            {replacedRowCount > 0 && ` · ${t('history.replaced', { count: replacedRowCount })}`}
          </Caption>
        </>
      ),
    },
    {
      title: t('salesFields.revenue'),
      key: 'revenue',
      align: 'right',
      width: 170,
      stackBelow: 'md',
      render: ({ summary }) => <span className="tabular-nums">{formatCurrency(summary.totalRevenue)}</span>,
    },
    {
      title: t('history.status'),
      key: 'status',
      width: 260,
      stackBelow: 'xl',
      render: (item) => (
        <div className="flex flex-wrap items-center gap-2 xl:justify-between">
          <Tag color={item.status === 'completed' ? 'success' : 'default'}>{t(`history.${item.status}`)}</Tag>
          {item.canRevert && <RevertButton {...item} />}
        </div>
      ),
    },
  ];
  return <DataTable columns={columns} dataSource={items} />;
}
