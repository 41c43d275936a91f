import { createNameIndex, getCatalogNameIndex, matchName } from '../../language/names/index.js';
import { filterByQualifiers } from '../customers/catalogMentions.js';
import { formatName } from '../customers/newNames.js';
import { applyCustomerToken, setCustomer, updateRecord } from '../draftState.js';
import { skipPhrases, trimPhrases } from '../text/tokenLists.js';
import { resemblesCommonWord, isFunctionWord } from '../vocabulary/index.js';
import { filterTargets, listTargetWords, reviseBody } from './readEdit.js';

const MAX_NAME_WORD_COUNT = 6;

/** Resolves the answer to "which customer?": a name, "the second" or "the one in Fulda". */
function selectChoice({ customerChoices }, edit, catalog) {
  const exactChoice = customerChoices.find((choice) => choice.toLowerCase() === edit.text.toLowerCase());
  if (exactChoice) return exactChoice;
  const words = edit.tokens.flatMap((token) => token.parts ?? token);
  if (words.length > MAX_NAME_WORD_COUNT || edit.vocabulary.negations.occursIn(words)) return null;
  const selections = [
    edit.position ? filterTargets(customerChoices, String, [], edit.position) : [],
    matchName(createNameIndex(customerChoices), edit.text)
      .filter(({ isComplete, matchedWordCount }) => isComplete && matchedWordCount > 1)
      .map(({ value }) => value),
    filterByQualifiers(customerChoices, words, catalog),
  ];
  return selections.find((names) => names.length === 1)?.[0] ?? null;
}

/** Reads words as a name unless they look like a statement, as in "the customer is happy". */
function readUnlistedName(tokens, { vocabulary }, catalog) {
  const words = trimPhrases(tokens, [vocabulary.courtesyWords, vocabulary.valueEditWords]).flatMap((token) =>
    token.type === 'customer' ? token.parts : token,
  );
  const isNameWord = (word) =>
    word.value === '&' ||
    (word.type === 'word' && (!isFunctionWord(word, vocabulary) || vocabulary.nameFunctionWords.has(word)));
  const isProperWord = (word) =>
    !resemblesCommonWord(word, vocabulary) &&
    (/^[^a-zäöü]/.test(word.raw) ||
      !/(ing|ly|ful|ous|ive|able|ant|ent|iert|end)$|^(ge|ver|un|be|ent).*t$/.test(word.value));
  const hasVerb = words.some((word) =>
    [vocabulary.presentVerbs, vocabulary.otherVerbs].some((verbs) => verbs?.has(word)),
  );
  if (words.length > MAX_NAME_WORD_COUNT || hasVerb || !words.every(isNameWord) || !words.some(isProperWord))
    return null;
  const spokenName = formatName(words);
  const candidates = matchName(getCatalogNameIndex(catalog, 'customer'), spokenName).map(({ value }) => value);
  return { name: candidates.length === 0 ? spokenName : null, candidates, spokenName };
}

function findSpokenCustomer(draft, edit, catalog) {
  const { tokens, values, vocabulary } = edit;
  const startIndex = skipPhrases(tokens, 0, [vocabulary.courtesyWords, vocabulary.rejections]);
  const leadEndIndex = vocabulary.customerEditLeads.matchAt(tokens, startIndex);
  const isOnlyValue =
    values.length === 1 &&
    listTargetWords(edit, [vocabulary.customerEditLeads]).length <=
      Number(tokens.some(vocabulary.townPrepositions.has));
  const knownToken = isOnlyValue && values[0].type === 'customer' && !values[0].isNew ? values[0] : null;
  if (knownToken || (draft.record.customer && leadEndIndex - startIndex < 2)) return knownToken;
  const token = readUnlistedName(tokens.slice(leadEndIndex), edit, catalog);
  // "The customer is sceptical": one unknown word in lower case replaces a customer only after the speaker confirms it.
  const isUncertain =
    draft.record.customer &&
    token?.name &&
    !/\s/.test(token.name) &&
    !edit.text.includes(token.name) &&
    startIndex === 0;
  return isUncertain ? { name: null, candidates: [draft.record.customer], spokenName: token.name } : token;
}

/** Applies "the customer was …" and answers to the question for the customer. Returns null for any other turn. */
export function editCustomer(draft, edit, { options }) {
  const choice = draft.record.customer ? null : selectChoice(draft, edit, options.catalog);
  if (choice) return setCustomer(draft, choice);
  const token = findSpokenCustomer(draft, edit, options.catalog);
  if (!token) return null;
  const { customer, body } = draft.record;
  const revisedBody =
    customer && token.name
      ? reviseBody(body, { isOldValue: ({ name }) => name === customer, formatValue: () => token.name }, options)
      : body;
  return updateRecord(applyCustomerToken(draft, token), { body: revisedBody });
}
