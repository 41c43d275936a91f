import { SALES_DIMENSIONS, toInstant } from '@roadlark/protocol';
import { addDays } from '../language/dates/index.js';
import { escapeMarkdown } from '../language/markdown.js';
import { CONFIDENT_NAME_SIMILARITY, createNameIndex, getCatalogNameIndex, matchName } from '../language/names/index.js';
import { getWordTags } from '../questions/vocabulary/lexicon.js';
import { MAX_ANSWER_ITEM_COUNT, describeNews } from './describeNews.js';
import { WATCH_MESSAGES } from './messages.js';
import { parseWatchRequest } from './watchRequest.js';

const MAX_NAME_TOKEN_COUNT = 5;
const MAX_CHOICE_COUNT = 6;

const isConfident = ({ similarity }) => similarity >= CONFIDENT_NAME_SIMILARITY;

/** Returns the competitors that the request names: `[]` for a name outside Watch, or null if it is about sales. */
function resolveSubject(request, competitors, catalog, { lang, inputMode }) {
  const { subject, subjectTokens, isNewsRequest, mentionsCompetitors } = request;
  const findMatches = (index) => matchName(index, subject, { isSpoken: inputMode === 'voice' });
  const matches = findMatches(createNameIndex(competitors.map(({ name }) => name))).filter(isConfident);
  const salesMatches = mentionsCompetitors
    ? []
    : SALES_DIMENSIONS.flatMap((field) => findMatches(getCatalogNameIndex(catalog, field)));
  const isSalesWord = ({ type, value }) => type === 'word' && getWordTags(value, lang).length > 0;
  if (matches.length === 0) {
    const isName = subjectTokens.length <= MAX_NAME_TOKEN_COUNT && !subjectTokens.some(isSalesWord);
    return isName && salesMatches.length === 0 && (isNewsRequest || mentionsCompetitors) ? [] : null;
  }
  // A name that the sales data has too, or a word of a sales question, needs an unmistakable request.
  const isAmbiguous = salesMatches.some(isConfident) || (!mentionsCompetitors && subjectTokens.every(isSalesWord));
  const isBetterMatch = ({ isComplete, isPrefix, similarity }) =>
    salesMatches.every((match) => match.similarity <= similarity) &&
    (isComplete || (isPrefix && !salesMatches.some((match) => match.isComplete) && !subjectTokens.every(isSalesWord)));
  if (isAmbiguous && !(isNewsRequest && matches.some(isBetterMatch))) return null;
  return competitors.filter(({ name }) => matches.some(({ value }) => value === name));
}

function askForCompetitor(createText, competitors, messages) {
  const names = competitors.slice(0, MAX_CHOICE_COUNT).map(({ name }) => name);
  const options = names.map((name) => ({ label: name, text: messages.request(name) }));
  return { outcome: 'clarify', text: escapeMarkdown(createText(names)), attachments: [{ type: 'choices', options }] };
}

/**
 * Answers "Any news on …?" from `watchSource`, `{ listCompetitors(), listItems(filter) }`, which is absent in demo mode.
 * Returns null for any other text, and for news on a customer, a product or a figure.
 */
export async function answerWatchQuestion(turn) {
  const { event, today, salesSource, watchSource } = turn;
  const request = parseWatchRequest(event.text, { today, lang: event.lang });
  if (!request) return null;
  const { subject, period, isNewsRequest, mentionsCompetitors } = request;
  if (!subject && !isNewsRequest && !mentionsCompetitors) return null;
  const competitors = (await watchSource?.listCompetitors()) ?? [];
  const matches = subject ? resolveSubject(request, competitors, await salesSource.getCatalog(), event) : [];
  if (!matches) return null;

  const messages = WATCH_MESSAGES[event.lang];
  if (!watchSource) return { outcome: 'unsupported', text: messages.needsCompany };
  if (competitors.length === 0) return { outcome: 'unsupported', text: messages.noCompetitors };
  if (matches.length > 1) return askForCompetitor(messages.whichCompetitor, matches, messages);
  if (subject && matches.length === 0) {
    return askForCompetitor((names) => messages.notWatched(subject, names.join(', ')), competitors, messages);
  }
  const [competitor] = matches;
  const getDayStart = (date) => new Date(toInstant({ date, time: '00:00' }, event.timeZone));
  const items = await watchSource.listItems({
    competitorId: competitor?.id,
    publishedFrom: period?.startDate ? getDayStart(period.startDate) : undefined,
    publishedBefore: period?.endDate ? getDayStart(addDays(period.endDate, 1)) : undefined,
    limit: MAX_ANSWER_ITEM_COUNT + 1,
  });
  return describeNews(items, { competitor, period }, turn);
}
