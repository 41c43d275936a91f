import { useTranslation } from 'react-i18next';
import Card from '../../components/Card.jsx';
import FigureRow from '../../components/FigureRow.jsx';
import { useFormat } from '../../hooks/useFormat.js';

const APPEARANCES_BY_SIGN = new Map([
  [-1, { prefix: '−', colorClass: 'text-danger' }],
  [0, { prefix: '', colorClass: 'text-slate-600' }],
  [1, { prefix: '+', colorClass: 'text-success' }],
]);

function Change({ value, previousValue }) {
  const { t } = useTranslation('overview');
  const { formatPercent } = useFormat();
  const percent = (100 * (value - previousValue)) / previousValue;
  const { prefix, colorClass } = APPEARANCES_BY_SIGN.get(Math.sign(percent));
  return (
    <>
      <span className={`font-semibold ${colorClass}`}>{`${prefix}${formatPercent(Math.abs(percent))}`}</span>
      {` ${t('versusPreviousYear')}`}
    </>
  );
}

export default function KeyFigures({ sales: { totals, previousTotals } }) {
  const { t } = useTranslation('overview');
  const { formatCurrency, formatNumber } = useFormat();
  const figures = ['revenue', 'profit', 'orderCount', 'customerCount']
    .filter((metric) => metric === 'revenue' || totals[metric])
    .map((metric) => ({
      label: t(`salesFields.${metric}`),
      value: metric.endsWith('Count')
        ? formatNumber(totals[metric])
        : formatCurrency(totals[metric], { fractionDigits: 0 }),
      caption: previousTotals?.[metric] > 0 && <Change value={totals[metric]} previousValue={previousTotals[metric]} />,
    }));
  return (
    <Card isFlush>
      <FigureRow figures={figures} />
    </Card>
  );
}
