import { getCurrencyName } from '../../language/format.js';
import { MAX_PENDING_OPTIONS } from '../questionContext.js';
import { MAX_QUESTION_LENGTH } from '../spans/segmentQuestion.js';
import { createChoices } from './attachments.js';
import { listPlanParts } from './interpretation.js';
import { REFUSAL_MESSAGES } from './refusalMessages.js';
import { Writer, writeReply } from './Writer.js';

const MAX_CHOICES = 8;
const MAX_SPOKEN_CHOICES = 4;
const MAX_PHRASE_LENGTH = 80;
const UNSUPPORTED_REASONS = [
  'noData',
  'tooLong',
  'unsupportedTopic',
  'foreignCurrency',
  'unknownWords',
  'unknownOrder',
  'missingField',
  'incompleteField',
  'outsideData',
];

/** Returns questions that the data of `catalog` can answer. */
function listExampleQuestions(environment) {
  const {
    catalog: { values, lastDate },
    lang,
  } = environment;
  const { examples } = REFUSAL_MESSAGES[lang];
  const labels = new Writer(environment, 'plain');
  const year = lastDate.slice(0, 4);
  const breakdownField = ['region', 'category', 'country', 'segment'].find((field) => values[field].length > 1);
  const rankedField = ['customer', 'product'].find((field) => values[field].length > 1);
  const [customer] = values.customer;
  return [
    breakdownField && examples.breakdown(labels.getFieldNoun(breakdownField)),
    rankedField && examples.ranking(labels.getFieldNoun(rankedField, 2), year),
    examples.trend(year),
    customer && examples.lastOrder(customer),
    customer && examples.lapsed(),
  ].filter(Boolean);
}

function appendExamples(reply, environment) {
  const questions = listExampleQuestions(environment);
  return {
    ...reply,
    speechText: `${reply.speechText} ${REFUSAL_MESSAGES[environment.lang].tryExample(questions[0])}`,
    attachments: [createChoices(questions.map((question) => ({ label: question, text: question })))],
  };
}

function createSmallTalkReply(topic, environment) {
  const text = REFUSAL_MESSAGES[environment.lang].smallTalk[topic];
  if (topic === 'thanks') return { text };
  return appendExamples(
    { outcome: topic === 'offTopic' ? 'unsupported' : 'clarify', text, speechText: text },
    environment,
  );
}

/** Asks which of `matches` is meant. Each choice repeats the question with the full name. */
function createNameQuestion(reason, { phrase, prefix, suffix, matches }, environment) {
  const messages = REFUSAL_MESSAGES[environment.lang];
  const labels = new Writer(environment, 'plain');
  const hasSeveralFields = matches.some(({ field }) => field !== matches[0].field);
  const options = matches.slice(0, MAX_PENDING_OPTIONS).map(({ field, value }) => ({
    field,
    value,
    text: hasSeveralFields ? `${labels.getFieldNoun(field)} ${value}` : value,
  }));
  const getLabel = ({ field, value }) => {
    const cities = field === 'customer' ? environment.catalog.customerCities.get(value) : null;
    if (hasSeveralFields) return `${value} (${labels.getFieldNoun(field)})`;
    return cities?.length === 1 ? messages.inCity(value, cities[0]) : value;
  };
  const isLongList = matches.length > MAX_SPOKEN_CHOICES;
  const formatQuestion = isLongList
    ? messages.manyNames
    : messages[reason === 'unknownWords' ? 'suggestion' : 'ambiguousName'];
  const listNames = (writer) =>
    writer.joinItems(
      options.slice(0, isLongList ? 2 : undefined).map((option) => writer.escapeText(getLabel(option))),
      writer.messages.or,
    );
  return {
    outcome: 'clarify',
    ...writeReply(environment, (writer) => [
      formatQuestion({ phrase: writer.escapeText(phrase), count: matches.length, names: listNames(writer) }),
    ]),
    attachments: [
      createChoices(
        options
          .slice(0, MAX_CHOICES)
          .map((option) => ({ label: getLabel(option), text: prefix + option.text + suffix })),
      ),
    ],
    pending: { prefix, suffix, options },
  };
}

/** Asks whether `plan`, the reading of the rephrased `question`, is what was meant. */
export function createPlanConfirmation({ plan, question, omittedWord }, environment) {
  const messages = REFUSAL_MESSAGES[environment.lang];
  return {
    outcome: 'clarify',
    ...writeReply(environment, (writer) => [
      omittedWord && messages.unknownWord(writer.escapeText(omittedWord.slice(0, MAX_PHRASE_LENGTH))),
      messages.confirmPlan({ summary: writer.emphasizeText(listPlanParts(plan, writer).join(', ')) }),
    ]),
    attachments: [createChoices([{ label: new Writer(environment, 'plain').messages.labels.yes, text: question }])],
    pending: { prefix: '', suffix: '', options: [{ text: question }] },
  };
}

/** Returns the reply to a `Refusal`. One that asks back has `pending`, the options that the next turn can choose from. */
export function createRefusalReply({ reason, details }, environment) {
  const { catalog, lang } = environment;
  const messages = REFUSAL_MESSAGES[lang];
  if (reason === 'smallTalk') return createSmallTalkReply(details.topic, environment);
  if (reason === 'unknownWords' && !details.isSalesQuestion) return createSmallTalkReply('offTopic', environment);
  if (details.matches?.length > 0) return createNameQuestion(reason, details, environment);
  const describeReason = (writer) =>
    messages.topics[details.topic] ??
    messages[reason]({
      maxLength: MAX_QUESTION_LENGTH,
      currency: getCurrencyName(catalog.currency, lang),
      phrase: details.phrase && writer.escapeText(details.phrase.slice(0, MAX_PHRASE_LENGTH).replace(/\s+/g, ' ')),
      field: details.field && (messages.optionalFields[details.field] ?? writer.getFieldNoun(details.field, 2)),
      ...(details.period && {
        period: writer.describePeriod(details.period),
        dataRange: writer.messages.dataRange(writer.formatDate(catalog.firstDate), writer.formatDate(catalog.lastDate)),
      }),
    });
  const reply = {
    outcome: UNSUPPORTED_REASONS.includes(reason) ? 'unsupported' : 'clarify',
    ...writeReply(environment, (writer) => [describeReason(writer)]),
  };
  // The other topics say what the data lacks; this one only quotes a word.
  return details.topic === 'attribute' ? appendExamples(reply, environment) : reply;
}
