import { RECORD_LABELS, formatRecordAmount, summarizeRecord } from '@roadlark/assistant/records';
import { RECORD_LIST_PAGE_SIZE } from '@roadlark/protocol';
import { useTranslation } from 'react-i18next';
import { Link, useNavigate } from 'react-router';
import DataTable from '../../components/DataTable.jsx';
import { createServerPagination } from '../../components/serverPagination.js';
import { useFormat } from '../../hooks/useFormat.js';

const TYPE_CLASSES = { report: 'bg-slate-100 text-slate-700', offer: 'bg-accent-soft text-accent-strong' };

/** `details` stands in for the columns that a narrow window hides. */
function RecordLink({ record, details }) {
  return (
    <Link to={`/records/${record.remoteId}`} className="block" onClick={(event) => event.stopPropagation()}>
      <div className="truncate font-medium text-slate-900">{record.customer}</div>
      <div className="truncate text-[13px] text-slate-600">{summarizeRecord(record)}</div>
      <div className="text-[13px] text-slate-600 md:hidden">{details}</div>
    </Link>
  );
}

export default function RecordTable({ records, totalCount, page, onPageChange }) {
  const { t, i18n } = useTranslation('records');
  const { formatDate } = useFormat();
  const navigate = useNavigate();
  const lang = i18n.language;
  const labels = RECORD_LABELS[lang];
  const formatAmount = ({ amount, currency }) => amount != null && formatRecordAmount(amount, { lang, currency });
  const formatDetails = (record) =>
    [labels[record.type], formatDate(record.date), formatAmount(record)].filter(Boolean).join(' · ');

  const columns = [
    { title: labels.date, dataIndex: 'date', width: 140, responsive: ['md'], render: (date) => formatDate(date) },
    {
      title: labels.customer,
      key: 'customer',
      render: (record) => <RecordLink record={record} details={formatDetails(record)} />,
    },
    {
      title: labels.type,
      dataIndex: 'type',
      width: 160,
      responsive: ['md'],
      render: (type) => (
        <span className={`rounded-full px-2.5 py-1 text-xs font-medium ${TYPE_CLASSES[type]}`}>{labels[type]}</span>
      ),
    },
    { title: labels.author, dataIndex: 'memberName', width: 180, responsive: ['xl'], ellipsis: true },
    {
      title: labels.netTotal,
      key: 'amount',
      width: 160,
      responsive: ['md'],
      align: 'right',
      className: 'tabular-nums',
      render: formatAmount,
    },
  ];

  return (
    <DataTable
      rowKey="remoteId"
      columns={columns}
      dataSource={records}
      rowClassName="cursor-pointer"
      onRow={({ remoteId }) => ({ onClick: () => navigate(`/records/${remoteId}`) })}
      pagination={{
        ...createServerPagination({ page, pageSize: RECORD_LIST_PAGE_SIZE, totalCount, onPageChange }),
        showTotal: (count) => t('recordCount', { count }),
      }}
    />
  );
}
