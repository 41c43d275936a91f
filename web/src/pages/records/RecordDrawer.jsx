import { RECORD_LABELS, getCustomTitle } from '@roadlark/assistant/records';
import { Checkbox, Drawer } from 'antd';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import QueryState from '../../components/QueryState.jsx';
import { useFormat } from '../../hooks/useFormat.js';
import { getOfferPdfUrl, useGetRecordQuery } from '../../services/recordApi.js';
import DownloadMenu from './DownloadMenu.jsx';
import OfferFigures from './OfferFigures.jsx';

function PdfDownload({ offer }) {
  const { t } = useTranslation('records');
  const [includesNotes, setIncludesNotes] = useState(false);
  return (
    <div className="flex flex-wrap items-center justify-end gap-x-4 gap-y-3 px-2 py-1 max-sm:*:w-full">
      {offer.body && (
        <Checkbox checked={includesNotes} onChange={({ target }) => setIncludesNotes(target.checked)}>
          {t('download.includeNotes')}
        </Checkbox>
      )}
      <DownloadMenu format="pdf" getUrl={(lang) => getOfferPdfUrl(offer.remoteId, { lang, includesNotes })} />
    </div>
  );
}

function RecordContent({ record }) {
  const { t, i18n } = useTranslation('records');
  const { formatDate, formatDateTime } = useFormat();
  const labels = RECORD_LABELS[i18n.language];
  const facts = [
    [labels.date, formatDate(record.date)],
    [labels.author, record.memberName],
    [labels.validUntil, record.validUntil && formatDate(record.validUntil)],
    [t('updatedAt'), formatDateTime(record.updatedAt)],
  ].filter(([, value]) => value);

  return (
    <article tabIndex={0} className="flex flex-col gap-6 break-words">
      <header>
        <h2 className="text-xl font-semibold tracking-tight">{record.customer}</h2>
        <p className="mt-1 text-base text-slate-600">{getCustomTitle(record)}</p>
      </header>
      <dl className="grid grid-cols-2 gap-4 rounded-xl bg-slate-50 p-4">
        {facts.map(([label, value]) => (
          <div key={label}>
            <dt className="text-[13px] text-slate-600">{label}</dt>
            <dd className="font-medium">{value}</dd>
          </div>
        ))}
      </dl>
      {record.type === 'offer' && <OfferFigures offer={record} />}
      <p className="whitespace-pre-wrap text-[15px] leading-relaxed">{record.body}</p>
    </article>
  );
}

export default function RecordDrawer({ remoteId, onClose }) {
  const { t, i18n } = useTranslation('records');
  const query = useGetRecordQuery(remoteId);
  const type = query.data?.type;
  return (
    <Drawer
      open
      size={600}
      onClose={onClose}
      title={RECORD_LABELS[i18n.language][type] ?? t('record')}
      footer={type === 'offer' && <PdfDownload offer={query.data} />}
    >
      <QueryState query={query} namespace="records">
        {(record) => <RecordContent record={record} />}
      </QueryState>
    </Drawer>
  );
}
