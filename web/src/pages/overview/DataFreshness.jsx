import { Button, Tag } from 'antd';
import { Upload } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import Card from '../../components/Card.jsx';
import { useAccount } from '../../hooks/useAccount.js';
import { useFormat } from '../../hooks/useFormat.js';

const MAX_CURRENT_AGE_DAYS = 4;

export default function DataFreshness({ sales: { firstDate, lastDate, lineCount, ageDays }, importedAt }) {
  const { t } = useTranslation('overview');
  const navigate = useNavigate();
  const { isAdmin } = useAccount();
  const { formatDate, formatDateTime, formatNumber } = useFormat();
  const isCurrent = ageDays <= MAX_CURRENT_AGE_DAYS;
  const facts = {
    lastDate: formatDate(lastDate),
    firstDate: formatDate(firstDate),
    lineCount: formatNumber(lineCount),
    importedAt: importedAt && formatDateTime(importedAt),
  };
  const status = (
    <Tag color={isCurrent ? 'success' : 'warning'}>
      {t(isCurrent ? 'freshness.current' : 'freshness.age', { ageDays })}
    </Tag>
  );
  return (
    <Card title={t('freshness.title')} actions={status}>
      <dl className="-mt-3 divide-y divide-slate-100">
        {Object.entries(facts).map(([key, value]) => (
          <div key={key} className="flex justify-between gap-4 py-2.5">
            <dt className="text-slate-600">{t(`freshness.${key}`)}</dt>
            <dd className="text-right font-medium">{value}</dd>
          </div>
        ))}
      </dl>
      <p className="mt-2 text-[13px] text-slate-500">{t('freshness.hint')}</p>
      {isAdmin && (
        <Button className="mt-4" block icon={<Upload size={16} />} onClick={() => navigate('/import')}>
          {t('freshness.action')}
        </Button>
      )}
    </Card>
  );
}
