import { IMPORT_MODES } from '@roadlark/protocol';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card.jsx';
import { useFormat } from '../../hooks/useFormat.js';

export default function OverlapChoice({ summary: { overlap, totalRevenue, isDuplicate }, mode, onChange }) {
  const { t } = useTranslation('import');
  const { formatCurrency } = useFormat();
  const revenueByMode = { replace: totalRevenue, append: totalRevenue + overlap.totalRevenue };
  const description = t('overlap.description', {
    count: overlap.rowCount,
    revenue: formatCurrency(overlap.totalRevenue),
  });
  return (
    <Card title={t('overlap.title')} description={description}>
      <div role="radiogroup" aria-label={t('overlap.title')} className="grid gap-3 md:grid-cols-2">
        {IMPORT_MODES.filter((value) => value === 'replace' || !isDuplicate).map((value) => (
          <label
            key={value}
            className="flex cursor-pointer gap-3 rounded-lg border border-slate-300 p-4 hover:border-accent has-[:checked]:border-accent has-[:checked]:bg-accent-soft"
          >
            <input
              type="radio"
              name="mode"
              className="mt-0.5 size-4 shrink-0 accent-accent"
              checked={mode === value}
              onChange={() => onChange(value)}
            />
            <span className="flex flex-col">
              <span className="font-semibold">{t(`overlap.${value}`)}</span>
              <span className="grow text-slate-600">{t(`overlap.${value}Hint`)}</span>
              <span className="mt-2 font-medium">
                {t('overlap.result', { revenue: formatCurrency(revenueByMode[value]) })}
              </span>
            </span>
          </label>
        ))}
      </div>
    </Card>
  );
}
