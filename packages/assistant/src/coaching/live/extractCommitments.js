import { LIMITS } from '@roadlark/protocol';
import { createTaskId, extractTaskSuggestions } from '../../drafts/tasks/taskSuggestions.js';
import { capitalizeText } from '../../language/format.js';
import { createExcerpt } from '../createExcerpt.js';
import { TEXTS } from '../texts/index.js';
import { readUtterance } from '../vocabulary/index.js';
import { detectSignal } from './detectSignal.js';

const MAX_SENTENCE_COUNT = 20;
const MAX_SENTENCE_LENGTH = 2000;

/** A full stop after a digit is part of a German date, as in "am 3. Mai". */
const splitSentences = (text) => text.replace(/(\D[.!?])\s+/g, '$1\n').split('\n');

/** A commitment addresses the customer, but the salesperson reads its task: "Call you" becomes "Call the customer". */
function replaceAddressee(title, addresseeWords) {
  const replacements = new Map(Object.entries(addresseeWords));
  const text = title.replace(/\S+/g, (word) => replacements.get(word) ?? word);
  return createExcerpt(capitalizeText(text), LIMITS.taskTitleLength);
}

/** Restates the words after "could you send me" as the salesperson's own commitment. */
function restateRequest(sentence, words, request, { sendingLead, sendingVerbs, politeWords }) {
  const omittedWords = [...sendingVerbs, ...politeWords];
  const objectWords = words.slice(request.endIndex).filter(({ value }) => !omittedWords.includes(value));
  const spans = new Map(objectWords.map(({ start, end }) => [start, sentence.slice(start, end)]));
  return [sendingLead, ...spans.values()].join(' ');
}

function extractSentenceTasks(sentence, event) {
  const { words, vocabulary } = readUtterance(sentence, event.lang);
  const { commitments } = TEXTS[vocabulary.grammar.lang].live;
  const matches = vocabulary.matchSignalConcepts(words);
  const findMatch = (name) => matches.find(({ concept }) => concept === name);

  // In "können Sie mir … schicken" the verb comes last.
  const endsWithSendingWord = commitments.sendingVerbs.includes(words.at(-1)?.value);
  const request = findMatch('sendingRequest') ?? (endsWithSendingWord && findMatch('politeRequest'));
  if (request) return extractTaskSuggestions(restateRequest(sentence, words, request, commitments), { event });
  const appointment = findMatch('appointment');
  if (appointment) {
    const timeText = sentence.slice(words[appointment.endIndex - 1].end).replace('?', '');
    const dueAt = extractTaskSuggestions(`${commitments.meetingLead} ${timeText}`, { event })[0]?.dueAt;
    if (dueAt) return [{ title: commitments.meetingTitle, dueAt }];
  }
  // With a signal, "we need to …" is the customer's remark; with small talk, it is a private errand.
  if (!findMatch('sellerSpeech') && (findMatch('smallTalk') || detectSignal(sentence, event.lang))) return [];
  return extractTaskSuggestions(sentence, { event }).map(({ title, dueAt }) => ({
    title: replaceAddressee(title, commitments.addresseeWords),
    dueAt,
  }));
}

/** Returns task suggestions for what the salesperson promises, is asked to send, or arranges in an utterance. */
export function extractCommitments(event) {
  return splitSentences(event.text)
    .slice(-MAX_SENTENCE_COUNT)
    .flatMap((sentence) => extractSentenceTasks(sentence.slice(-MAX_SENTENCE_LENGTH), event))
    .map(({ title, dueAt }, index) => ({ id: createTaskId(event, index), title, dueAt, customer: null }));
}
