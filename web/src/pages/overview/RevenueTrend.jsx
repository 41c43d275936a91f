import { getPeriodEnd } from '@roadlark/assistant/language/dates';
import { useTranslation } from 'react-i18next';
import { Bar, BarChart, CartesianGrid, ResponsiveContainer, Tooltip, XAxis, YAxis } from 'recharts';
import Card from '../../components/Card.jsx';
import { useFormat } from '../../hooks/useFormat.js';
import { COLORS, NEUTRALS } from '../../theme/tokens.js';

const SERIES = [
  { dataKey: 'previousRevenue', color: NEUTRALS.controlBorder, className: 'bg-slate-300' },
  { dataKey: 'revenue', color: COLORS.accent.DEFAULT, className: 'bg-accent' },
];
const AXIS_PROPS = { axisLine: false, tickLine: false, tick: { fill: NEUTRALS.textSecondary, fontSize: 12 } };

function SeriesLabel({ dataKey, className }) {
  return (
    <span className="flex items-center gap-2 text-slate-600">
      <span className={`size-2.5 rounded-sm ${className}`} />
      {useTranslation('overview').t(`trend.${dataKey}`)}
    </span>
  );
}

function MonthTooltip({ series, payload }) {
  const { formatCurrency, formatPeriod } = useFormat();
  const row = payload?.[0]?.payload;
  if (!row) return null;
  return (
    <div role="status" className="rounded-lg border border-slate-200 bg-white px-3 py-2 shadow-md">
      <p className="mb-1 font-semibold">{formatPeriod(row.month, { isLong: true })}</p>
      {series.toReversed().map((item) => (
        <p key={item.dataKey} className="flex justify-between gap-6">
          <SeriesLabel {...item} />
          <span className="font-medium tabular-nums">{formatCurrency(row[item.dataKey])}</span>
        </p>
      ))}
    </div>
  );
}

export default function RevenueTrend({ sales: { trend, previousTotals, lastDate } }) {
  const { t } = useTranslation('overview');
  const { formatCompactNumber, formatDate, formatPeriod } = useFormat();
  const series = previousTotals ? SERIES : SERIES.slice(1);
  const legend = previousTotals && (
    <div className="flex gap-4">
      {series.toReversed().map((item) => (
        <SeriesLabel key={item.dataKey} {...item} />
      ))}
    </div>
  );
  const description =
    lastDate !== getPeriodEnd(lastDate, 'month') &&
    t(previousTotals ? 'trend.partialComparison' : 'trend.partial', { date: formatDate(lastDate) });
  return (
    <Card title={t('trend.title')} description={description} actions={legend}>
      <ResponsiveContainer height={260}>
        <BarChart data={trend} barGap={3} margin={{ top: 8 }} aria-label={t('trend.title')}>
          <CartesianGrid vertical={false} stroke={NEUTRALS.border} />
          <XAxis {...AXIS_PROPS} dataKey="month" tickMargin={8} tickFormatter={(month) => formatPeriod(month)} />
          <YAxis {...AXIS_PROPS} width="auto" tickFormatter={(value) => formatCompactNumber(value)} />
          <Tooltip
            cursor={{ fill: NEUTRALS.fill, stroke: 'none' }}
            isAnimationActive={false}
            content={<MonthTooltip series={series} />}
          />
          {series.map(({ dataKey, color }) => (
            <Bar
              key={dataKey}
              dataKey={dataKey}
              fill={color}
              radius={[3, 3, 0, 0]}
              maxBarSize={48 / series.length}
              isAnimationActive={false}
            />
          ))}
        </BarChart>
      </ResponsiveContainer>
    </Card>
  );
}
