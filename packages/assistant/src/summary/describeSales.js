import { Writer } from '../questions/answers/Writer.js';
import { SUMMARY_MESSAGES } from './messages.js';
import { fitSpeech } from './speechBudget.js';

// The phone fills the rest of the 30 seconds with its own records and tasks.
const MAX_SALES_SPEECH_SECONDS = 20;

function describeRevenue(customer, { current, previous, changePercent }, writer, messages) {
  const formatAmount = ({ revenue }) =>
    revenue === 0 ? null : writer.emphasize(writer.formatValue(revenue, 'currency'));
  const year = current.endDate.slice(0, 4);
  const percent = Math.round(Math.abs(changePercent));
  const parts = [
    messages.revenue({ amount: formatAmount(current), year: writer.today.startsWith(year) ? null : year }),
  ];
  if (percent > 0 && current.revenue > 0)
    parts.push(messages.change({ percent: writer.formatValue(percent, 'percent'), isGrowth: changePercent > 0 }));
  else if (previous && (previous.revenue !== 0 || current.revenue !== 0))
    parts.push(messages.previousRevenue(formatAmount(previous)));
  return `${writer.escape(customer)}: ${parts.join(', ')}.`;
}

/** Returns the `text`, `speechText` and `interpretation` of a customer summary. */
export function describeSales(customer, sales, environment) {
  const { catalog, lang, today } = environment;
  const messages = SUMMARY_MESSAGES[lang];
  const [markdown, speech, plain] = ['markdown', 'speech', 'plain'].map((mode) => new Writer(environment, mode));
  const speakDate = (date) => speech.formatDate(date).replace(` ${today.slice(0, 4)}`, '');
  const listWordings = (topic) =>
    sales[topic].map((_product, index) =>
      messages[topic](speech.joinItems(sales[topic].slice(0, index + 1).map(({ name }) => name))),
    );
  const topics = [
    [describeRevenue(customer, sales, speech, messages)],
    [catalog.lastDate < today && speech.messages.dataEnds(speakDate(catalog.lastDate))],
    [sales.lastOrder && messages.lastOrder(speakDate(sales.lastOrder.date))],
    listWordings('topProducts'),
    listWordings('lapsedProducts'),
  ];
  const periods = [sales.current, sales.previous].filter(Boolean).map((period) => plain.formatDates(period));
  return {
    text: describeRevenue(customer, sales, markdown, messages),
    speechText: fitSpeech(topics, MAX_SALES_SPEECH_SECONDS),
    interpretation: {
      summary: [messages.interpretation, customer, periods.join(` ${plain.messages.versus} `)].join(' · '),
      measures: ['revenue'],
      filters: [{ field: 'customer', values: [customer], isExcluded: false }],
      startDate: sales.current.startDate,
      endDate: sales.current.endDate,
      newestDataDate: catalog.lastDate,
      currency: catalog.currency,
    },
  };
}
