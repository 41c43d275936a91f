import { escapeMarkdown, fitSpeech, formatDate, formatSpokenValue } from '@roadlark/assistant';
import { summarizeRecord } from '@roadlark/assistant/records';
import { readCurrentTime } from '../domain/localCalendar';
import { getCustomerItems } from '../redux/endpoints/contactEndpoints';

// Leaves room within 30 seconds for the notice that precedes a demo answer.
const MAX_SPEECH_SECONDS = 27;

function listSpeechTopics({ tasks, reports: [report], offers: [offer] }, { t, lang, today }) {
  const speakDate = (date) => formatDate(date, { lang, isLong: true }).replace(` ${today.slice(0, 4)}`, '');
  const listWordings = (key, values, detail) => [
    t(`speech.${key}`, values),
    detail && t(`speech.${key}WithDetail`, { ...values, detail: detail.replace(/[.!?]$/, '') }),
  ];
  const amount =
    offer?.amount && formatSpokenValue(offer.amount, offer.currency ? 'currency' : 'number', { ...offer, lang });
  return [
    tasks.length > 0 && listWordings('tasks', { count: tasks.length }, tasks[0].title),
    report &&
      listWordings(
        'report',
        { date: speakDate(report.date) },
        /^.*?[^\d\s]{3}[.!?](?= |$)/.exec(summarizeRecord(report))?.[0],
      ),
    offer && listWordings('offer', { date: speakDate(offer.date) }, amount),
  ].filter(Boolean);
}

/**
 * Adds the phone's own tasks and records to a spoken customer summary. A name outside the sales data becomes an answer
 * if the phone has items for it, and otherwise stays a question.
 */
export async function addLocalSummarySpeech(runtime, doneEvent, lang) {
  const summary = doneEvent.attachments.find(({ type }) => type === 'customerSummary');
  if (!summary) return doneEvent;
  const { customer, sales } = summary;
  // Loading through the cache lets the card render at its final height, so that the list scrolls to its start.
  const items = await runtime.store
    .dispatch(getCustomerItems.initiate({ customer }, { subscribe: false, forceRefetch: true }))
    .unwrap();
  if (!sales && Object.values(items).every((list) => list.length === 0))
    return { ...doneEvent, attachments: doneEvent.attachments.filter((attachment) => attachment !== summary) };

  const t = runtime.i18n.getFixedT(lang, 'contacts');
  const topics = listSpeechTopics(items, { t, lang, today: readCurrentTime(runtime.services.clock).today });
  return {
    ...doneEvent,
    outcome: 'answered',
    text: sales ? doneEvent.text : t('speech.noSales', { customer: escapeMarkdown(customer) }),
    speechText: fitSpeech(
      [[sales ? doneEvent.speechText : t('speech.noSales', { customer })], ...topics],
      MAX_SPEECH_SECONDS,
    ),
  };
}
