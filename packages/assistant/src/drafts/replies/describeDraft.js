import { toLocalDateTime } from '@roadlark/protocol';
import { countDaysBetween } from '../../language/dates/index.js';
import { formatDate, formatNumber, formatPercent } from '../../language/format.js';
import { escapeMarkdown, stripMarkdown } from '../../language/markdown.js';
import { findIncompleteLine, findPriceChoice } from '../draftState.js';
import { computeOfferTotal } from '../offers/offerTotals.js';
import { formatPrice } from '../text/markAmounts.js';
import { capitalizeText } from '../text/tokenLists.js';
import { MESSAGES } from './messages.js';

const formatBold = (text) => `**${escapeMarkdown(text)}**`;
const formatList = (entries) => entries.map((entry) => `- ${escapeMarkdown(entry)}`).join('\n');
const formatExactPercent = (percent, lang) => formatPercent(percent, { lang, maximumFractionDigits: 4 });
const createChoices = (labels) => [{ type: 'choices', options: labels.map((label) => ({ label, text: label })) }];

function formatDay(date, { event: { lang }, today }) {
  return MESSAGES[lang].relativeDays[countDaysBetween(today, date)] ?? formatDate(date, { lang, isLong: true });
}

function describeLine({ description, quantity, unit, unitPrice, periodCount, discountPercent }, options) {
  const { lang } = options;
  const messages = MESSAGES[lang];
  const parts = [
    quantity != null && `${formatNumber(quantity, { lang, maximumFractionDigits: 4 })} ${unit || '×'}`,
    description,
    unitPrice != null && messages.formatUnitPrice(formatPrice(unitPrice, options)),
    periodCount && messages.formatPeriodCount(formatNumber(periodCount, options)),
    discountPercent && messages.formatDiscount(formatExactPercent(discountPercent, lang)),
  ];
  return parts.filter(Boolean).join(' ');
}

function describeOffer({ lineItems, discountPercent, discountAmount, amount, currency, validUntil }, lang) {
  const messages = MESSAGES[lang];
  const options = { lang, currency };
  const discounts = [
    discountPercent && formatExactPercent(discountPercent, lang),
    discountAmount && formatPrice(discountAmount, options),
  ].filter(Boolean);
  const terms = [
    amount != null && messages.formatTotal(formatBold(formatPrice(amount, options))),
    validUntil && messages.formatValidity(formatDate(validUntil, { lang, isLong: true })),
  ];
  const entries = [
    ...(lineItems ?? []).map((line) => describeLine(line, options)),
    ...discounts.map(messages.formatDiscount).map(capitalizeText),
  ];
  return [formatList(entries), terms.filter(Boolean).join(' ')];
}

export function describeTasks(tasks, turn) {
  const { lang, timeZone } = turn.event;
  const describeDueAt = ({ date, time }) => MESSAGES[lang].formatDueTime(formatDay(date, turn), time);
  return formatList(
    tasks.map(({ title, dueAt }) => (dueAt ? `${title}, ${describeDueAt(toLocalDateTime(dueAt, timeZone))}` : title)),
  );
}

/** Returns the Markdown paragraphs that summarise `draft`. */
export function describeDraft({ record, tasks }, turn, { includesBody = false } = {}) {
  const { lang } = turn.event;
  const messages = MESSAGES[lang];
  const isDated = record.type === 'report' || record.date !== turn.today;
  return [
    `${formatBold(messages.formatTitle(record.type, record.customer))}${isDated ? `, ${formatDay(record.date, turn)}` : ''}.`,
    ...(record.type === 'offer' ? describeOffer(record, lang) : []),
    includesBody && escapeMarkdown(record.body),
    ...(tasks.length > 0 ? [messages.formatTaskHeading(tasks.length), describeTasks(tasks, turn)] : []),
  ];
}

/** Returns the `{ text, attachments? }` of the question for the first thing that `draft` lacks, or null. */
function findOpenQuestion(draft, lang) {
  const { record, customerChoices } = draft;
  const messages = MESSAGES[lang];
  const joinChoices = (labels) => labels.map(formatBold).join(` ${messages.or} `);
  if (!record.customer && customerChoices.length === 0) return { text: messages.askCustomer };
  if (!record.customer)
    return {
      text: messages.formatCustomerChoice(joinChoices(customerChoices)),
      attachments: createChoices(customerChoices),
    };
  if (record.type !== 'offer' || record.amount != null) return null;
  const line = findIncompleteLine(draft);
  const total = computeOfferTotal(record);
  if (total !== null && draft.unclearPhrase) {
    const price = formatBold(formatPrice(total, { lang, currency: record.currency }));
    return { text: messages.formatTotalQuestion(escapeMarkdown(draft.unclearPhrase), price) };
  }
  if (!line) return { text: messages.askLines };
  const description = formatBold(line.description || messages.unnamedLine);
  if (line.unitPrice != null) return { text: messages.formatQuantityQuestion(description) };
  const choice = findPriceChoice(draft, line);
  if (!choice) return { text: messages.formatPriceQuestion(description) };
  const prices = choice.amounts.map((amount) => formatPrice(amount, { lang, currency: record.currency }));
  const text = choice.date
    ? messages.formatPriceProposal(description, joinChoices(prices), formatDate(choice.date, { lang, isLong: true }))
    : messages.formatPriceChoice(description, joinChoices(prices));
  return { text, attachments: createChoices(prices) };
}

/** Returns the `text` and `speechText` of a reply with the non-empty `paragraphs`. */
export function createReply(paragraphs) {
  const text = paragraphs.filter(Boolean).join('\n\n');
  const sentences = stripMarkdown(text)
    .split(/\n+/)
    .map((line) =>
      line
        .replace(/^- /, '')
        .replace(' × ', ' ')
        .replace(/[^.!?:]$/, '$&.'),
    );
  return { text, speechText: sentences.join(' ') };
}

/** Returns a reply with `paragraphs`, followed by the open question of `draft` or else how to save it. */
export function createDraftReply(draft, { event }, paragraphs) {
  const question = findOpenQuestion(draft, event.lang);
  const reply = createReply([...paragraphs, question?.text ?? MESSAGES[event.lang].saveHint]);
  return {
    ...reply,
    outcome: question ? 'clarify' : 'answered',
    attachments: question?.attachments ?? [],
    context: { draft },
  };
}
