import { useTranslation } from 'react-i18next';
import Card from '../../components/Card.jsx';
import { useFormat } from '../../hooks/useFormat.js';

export default function TopCustomers({ customers }) {
  const { t } = useTranslation('overview');
  const { formatCurrency } = useFormat();
  return (
    <Card title={t('topCustomers')}>
      <ol aria-label={t('topCustomers')} className="flex flex-col gap-3.5">
        {customers.map(({ name, revenue }) => (
          <li key={name}>
            <div className="flex justify-between gap-4">
              <span className="truncate font-medium" title={name}>
                {name}
              </span>
              <span className="whitespace-nowrap tabular-nums">{formatCurrency(revenue, { fractionDigits: 0 })}</span>
            </div>
            <div className="mt-1.5 h-1.5 rounded-full bg-slate-100">
              {revenue > 0 && (
                <div
                  className="h-full rounded-full bg-accent"
                  style={{ width: `${(100 * revenue) / customers[0].revenue}%` }}
                />
              )}
            </div>
          </li>
        ))}
      </ol>
    </Card>
  );
}
