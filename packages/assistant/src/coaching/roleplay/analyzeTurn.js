import { findConcepts } from '../concepts/findConcepts.js';
import { createExcerpt } from '../createExcerpt.js';
import { readUtterance } from '../vocabulary/index.js';
import { findQuestions } from './findQuestions.js';
import { extractStems, isKeywordList, isRepetition } from './turnForm.js';

export const MAX_QUOTE_LENGTH = 100;
export const MAX_TURN_TEXT_LENGTH = 400;

const MAX_ANALYZED_LENGTH = 3000;
const MONOLOGUE_WORD_COUNT = 65;
const MIN_QUESTION_WORD_COUNT = 3;
const INTERROGATION_QUESTION_COUNT = 3;
const NEGATABLE_CONCEPTS = new Set([
  'discount',
  'overclaim',
  'pressure',
  'disparagement',
  'acknowledgement',
  'ownership',
]);

const DIRECT_SKILLS = ['acknowledgement', 'ownership', 'honesty', 'benefit', 'reference', 'trial'];
const DIRECT_FAULTS = ['insult', 'blame', 'pressure', 'deflection'];
/** The words of these faults are harmless inside an open question, as in "What makes their service useless to you?". */
const STATEMENT_FAULTS = ['overclaim', 'boasting', 'resignation', 'disparagement'];
/** Concepts that are listed separately because their phrases contain a negation or must survive one. */
const MOVES_BY_CONCEPT = { dismissal: 'disparagement', pleading: 'pressure' };

/** Splits the words into sentences, each with its text, its concepts and its question type. */
function readSentences(text, words, vocabulary) {
  const { grammar } = vocabulary;
  const sentencesByIndex = new Map();
  for (const word of words) {
    if (!sentencesByIndex.has(word.sentenceIndex))
      sentencesByIndex.set(word.sentenceIndex, { words: [], concepts: new Set() });
    sentencesByIndex.get(word.sentenceIndex).words.push(word);
  }
  const getSentence = ({ startIndex }) => sentencesByIndex.get(words[startIndex].sentenceIndex);
  const options = { matchConcepts: vocabulary.matchSellingConcepts, grammar, negatableConcepts: NEGATABLE_CONCEPTS };
  for (const [concept, matches] of findConcepts(words, options)) {
    for (const match of matches) getSentence(match).concepts.add(concept);
  }
  for (const question of findQuestions(text, words, grammar)) getSentence(question).questionType = question.type;
  return [...sentencesByIndex.values()].map((sentence) => ({
    ...sentence,
    questionType: sentence.concepts.has('invitation') ? 'open' : sentence.questionType,
    quote: createExcerpt(text.slice(sentence.words[0].start, sentence.words.at(-1).end + 1), MAX_QUOTE_LENGTH),
  }));
}

function classifyStep({ concepts, questionType }, { hasTime, isTimeExpected }) {
  if (concepts.has('opener') && !hasTime && !concepts.has('approximateTime')) return null;
  if (concepts.has('vagueness') && !hasTime) return questionType === 'open' ? null : 'vagueStep';
  const hasSubject = concepts.has('meeting') || concepts.has('closing');
  const isProposal = concepts.has('proposal');
  if (concepts.has('time') && (isProposal || (questionType !== 'open' && (isTimeExpected || hasSubject))))
    return 'datedStep';
  if (!isProposal || !(hasSubject || concepts.has('approximateTime'))) return null;
  return hasTime || (concepts.has('closing') && questionType) ? 'datedStep' : 'undatedStep';
}

function classifyQuestion({ concepts, questionType, words }) {
  if (!questionType || words.length < MIN_QUESTION_WORD_COUNT || concepts.has('blame')) return [];
  if (concepts.has('smallTalk')) return [];
  if (questionType === 'closed') return concepts.has('paraphrase') ? [] : ['closedQuestion'];
  if (concepts.has('impact')) return ['openQuestion', 'impactQuestion'];
  return concepts.has('businessTopic') || concepts.has('customerReference') ? ['openQuestion'] : [];
}

function listSentenceMoves(sentence, turnFacts) {
  const { concepts, words, questionType } = sentence;
  const step = classifyStep(sentence, turnFacts);
  const directMoves = [...DIRECT_SKILLS, ...DIRECT_FAULTS, ...(questionType === 'open' ? [] : STATEMENT_FAULTS)];
  const moves = [...concepts]
    .map((concept) => MOVES_BY_CONCEPT[concept] ?? concept)
    .filter((move) => directMoves.includes(move));
  moves.push(...(step ? [step] : classifyQuestion(sentence)));
  if (concepts.has('paraphrase') && words.length > MIN_QUESTION_WORD_COUNT) moves.push('reflection');
  if (concepts.has('discount') && !turnFacts.hasTradeOff) moves.push('discount');
  const isValueStatement = !questionType && (concepts.has('benefit') || concepts.has('reference'));
  if (isValueStatement && words.some(({ isNumber }) => isNumber)) moves.push('figure');
  return moves;
}

function isInterrogation(sentences, moves, previousTurns) {
  const isBareClosedQuestion = (turnMoves) =>
    turnMoves.closedQuestion && !turnMoves.openQuestion && !turnMoves.reflection;
  const recentMoves = [...previousTurns.slice(1 - INTERROGATION_QUESTION_COUNT).map((turn) => turn.moves), moves];
  return (
    sentences.filter(({ questionType, concepts }) => questionType && !concepts.has('smallTalk')).length >=
      INTERROGATION_QUESTION_COUNT || recentMoves.filter(isBareClosedQuestion).length === INTERROGATION_QUESTION_COUNT
  );
}

/**
 * Returns a learner's turn as `{ text, stems, moves }`. `moves` maps each skill and fault of `moves.js` that the
 * turn shows to the sentence that shows it. A keyword list or a repetition shows no skill.
 */
export function analyzeTurn(utterance, { lang, previousTurns, customerLine }) {
  const text = utterance.slice(0, MAX_ANALYZED_LENGTH);
  const { words, vocabulary } = readUtterance(text, lang);
  const stems = extractStems(words, vocabulary.grammar);
  const quote = createExcerpt(text, MAX_QUOTE_LENGTH);
  const createTurn = (moves) => ({ text: createExcerpt(text, MAX_TURN_TEXT_LENGTH), stems, moves });
  if (isKeywordList(words, vocabulary.grammar)) return createTurn({ keywordList: quote });
  if (isRepetition(createTurn({}), previousTurns)) return createTurn({ repetition: quote });

  const sentences = readSentences(text, words, vocabulary);
  const findQuote = (concept) => sentences.find(({ concepts }) => concepts.has(concept))?.quote;
  const turnFacts = {
    hasTime: Boolean(findQuote('time')),
    hasTradeOff: Boolean(findQuote('tradeOff')),
    isTimeExpected: Boolean(previousTurns.at(-1)?.moves.undatedStep),
  };
  const moves = {};
  for (const sentence of sentences) {
    for (const move of listSentenceMoves(sentence, turnFacts)) moves[move] ??= sentence.quote;
  }

  const customerUtterance = readUtterance(customerLine, lang);
  const customerStems = extractStems(customerUtterance.words, customerUtterance.vocabulary.grammar);
  if (stems.filter((stem) => customerStems.includes(stem)).length >= 2) moves.reflection ??= quote;
  const hasSpecificMove = moves.openQuestion || moves.figure || moves.trial || moves.datedStep || moves.reflection;
  if (!hasSpecificMove && findQuote('stockPhrase')) moves.stockPhrase = findQuote('stockPhrase');
  if (!hasSpecificMove && findQuote('smallTalk') && previousTurns.length > 0) moves.offTopic = findQuote('smallTalk');
  if (words.length > MONOLOGUE_WORD_COUNT) moves.monologue = quote;
  if (isInterrogation(sentences, moves, previousTurns)) moves.interrogation = quote;
  return createTurn(moves);
}
