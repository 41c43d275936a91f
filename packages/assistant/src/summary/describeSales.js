import { getPeriodStart } from '../language/dates/index.js';
import { capitalizeText } from '../language/format.js';
import { createTrailingPeriod } from '../language/periods/index.js';
import { Writer } from '../questions/answers/Writer.js';
import { SUMMARY_MESSAGES } from './messages.js';
import { fitSpeech } from './speechBudget.js';

// The phone fills the rest of the 30 seconds with its own records and tasks.
const MAX_SALES_SPEECH_SECONDS = 20;

function describeRevenue(sales, periodName, writer, messages) {
  const { startDate, endDate, revenue, previousRevenue, changePercent } = sales[periodName];
  const formatAmount = (amount) => (amount === 0 ? null : writer.emphasizeText(writer.formatValue(amount, 'currency')));
  const year = endDate.slice(0, 4);
  const percent = Math.round(Math.abs(changePercent));
  const parts = [
    messages[periodName]({ amount: formatAmount(revenue), year: writer.today.startsWith(year) ? null : year }),
  ];
  if (percent > 0 && revenue > 0)
    parts.push(messages.change({ percent: writer.formatValue(percent, 'percent'), isGrowth: changePercent > 0 }));
  else if (previousRevenue !== null && (previousRevenue !== 0 || revenue !== 0))
    parts.push(messages.previousRevenue(formatAmount(previousRevenue)));
  const fullStartDate =
    periodName === 'recent' ? createTrailingPeriod(endDate, 1, 'year').startDate : getPeriodStart(endDate, 'year');
  const note = startDate > fullStartDate ? ` ${writer.messages.dataStarts(writer.formatDate(startDate))}` : '';
  return `${parts.join(', ')}.${note}`;
}

/** Returns the `text`, `speechText` and `interpretation` of a customer summary. */
export function describeSales(customer, sales, environment) {
  const { catalog, lang, today } = environment;
  const { mainPeriod, lastOrder } = sales;
  const { startDate, endDate } = sales[mainPeriod];
  const messages = SUMMARY_MESSAGES[lang];
  const [markdown, speech, plain] = ['markdown', 'speech', 'plain'].map((mode) => new Writer(environment, mode));
  const writeOpening = (writer) =>
    `${writer.escapeText(customer)}: ${describeRevenue(sales, mainPeriod, writer, messages)}`;
  const formatSpokenDate = (date) => speech.formatDate(date).replace(` ${today.slice(0, 4)}`, '');
  const isStillBought = ({ name }) => !sales.lapsedProducts.some((product) => product.name === name);
  const listWordings = (topic, products) =>
    products.map((_product, index) =>
      messages[topic](speech.joinItems(products.slice(0, index + 1).map(({ name }) => name))),
    );
  const topics = [
    [writeOpening(speech)],
    [catalog.lastDate < today && speech.messages.dataEnds(formatSpokenDate(catalog.lastDate))],
    [lastOrder && messages.lastOrder(formatSpokenDate(lastOrder.date))],
    listWordings('topProducts', sales.topProducts.filter(isStillBought)),
    listWordings('lapsedProducts', sales.lapsedProducts),
    [mainPeriod === 'recent' && capitalizeText(describeRevenue(sales, 'yearToDate', speech, messages))],
  ];
  return {
    text: writeOpening(markdown),
    speechText: fitSpeech(topics, MAX_SALES_SPEECH_SECONDS),
    interpretation: {
      summary: [messages.interpretation, customer, plain.formatDates({ startDate, endDate })].join(' · '),
      measures: ['revenue'],
      filters: [{ field: 'customer', values: [customer], isExcluded: false }],
      startDate,
      endDate,
      newestDataDate: catalog.lastDate,
      currency: catalog.currency,
    },
  };
}
