import { formatCurrency } from '../language/format.js';
import { escapeMarkdown } from '../language/markdown.js';

const TEXTS = {
  en: { title: 'Revenue by region', revenue: 'Revenue', leads: 'leads with', unknown: 'Try “Revenue by region?”' },
  de: {
    title: 'Umsatz nach Region',
    revenue: 'Umsatz',
    leads: 'führt mit',
    unknown: 'Beispiel: „Umsatz nach Region?“',
  },
};

export async function answerSalesQuestion({ event: { text, lang }, salesSource }) {
  const { title, revenue, leads, unknown } = TEXTS[lang];
  const { currency, lastDate } = await salesSource.getCatalog();
  if (!lastDate || !/^(revenue by|umsatz nach) region\W?$/i.test(text))
    return { outcome: 'unsupported', text: unknown };
  const top = { metric: 'revenue', direction: 'desc', count: 25 };
  const groups = await salesSource.queryAggregates({ groupBy: ['region'], metrics: ['revenue'], filters: [], top });
  const rows = groups.map((group) => [group.keys[0], group.revenue]);
  const columns = [
    { label: 'Region', format: 'text', field: 'region' },
    { label: revenue, format: 'currency' },
  ];
  const dates = { startDate: null, endDate: null, newestDataDate: lastDate };
  return {
    text: `${title}: **${escapeMarkdown(rows[0][0] ?? '–')}** ${leads} **${formatCurrency(rows[0][1], { lang, currency })}**.`,
    interpretation: { summary: title, measures: ['revenue'], filters: [], ...dates, currency },
    attachments: [{ type: 'table', columns, rows, totalRowCount: rows.length, chartType: 'bar' }],
  };
}
