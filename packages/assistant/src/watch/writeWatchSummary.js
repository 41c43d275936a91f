import { readNumber } from '../language/numbers/index.js';
import { tokenizeText } from '../language/tokens.js';
import { watchSummaryPrompt } from '../prompts/watchSummary.js';

const SENTENCE_OPENERS = new Set(
  `a an the this these it its they their he she from on in at as for with by after until all new now prices price starting
  der die das den dem ein eine dies diese dieser es er sie ab am im zum zur bis mit fuer nach von seit alle neu neue neuer
  neues damit dort preise preis`.split(/\s+/),
);
const UNITS = new Map(
  Object.entries({
    percent: '% percent prozent per',
    eur: '€ eur euro euros',
    usd: '$ usd dollar dollars',
    gbp: '£ gbp pound pounds pfund',
    chf: 'chf franken francs',
  }).flatMap(([unit, words]) => words.split(' ').map((word) => [word, unit])),
);
const RATIO_WORD = /^(doubl|tripl|halv|half|twice|verdoppel|verdreifach|halbier|doppelt)/;

function readUnit(tokens, index) {
  const word = tokens[index]?.value;
  return word === 'per' && tokens[index + 1]?.value !== 'cent' ? undefined : UNITS.get(word);
}

/** Returns each number of `tokens`, in digits or words, as `{ value, unit }`. */
function listFigures(tokens, lang) {
  const figures = [];
  for (let index = 0; index < tokens.length; index += 1) {
    const number = readNumber(tokens, index, { lang });
    if (!number && tokens[index].type !== 'number') continue;
    const { value, endIndex } = number ?? { value: tokens[index].raw, endIndex: index + 1 };
    figures.push({ value, unit: readUnit(tokens, endIndex) ?? readUnit(tokens, index - 1) });
    index = endIndex - 1;
  }
  return figures;
}

/** Any word with a capital letter may be a name, so German nouns must come from the source too. */
function isSupportedBySource(text, sourceTokens, lang) {
  const tokens = tokenizeText(text);
  const sourceFigures = listFigures(sourceTokens, lang);
  const removePossessive = (word) => word.replace(/'?s$/, '');
  const sourceWords = new Set(sourceTokens.map(({ value }) => removePossessive(value)));
  const isSupportedFigure = ({ value, unit }) =>
    sourceFigures.some((figure) => figure.value === value && (!unit || figure.unit === unit));
  const isSupportedWord = ({ raw, value }) =>
    (raw === raw.toLowerCase() && !RATIO_WORD.test(value)) ||
    SENTENCE_OPENERS.has(value) ||
    sourceWords.has(removePossessive(value));
  return listFigures(tokens, lang).every(isSupportedFigure) && tokens.every(isSupportedWord);
}

/** Returns the model's `{ headline, summary }`, or null if it fails or adds a number or a name that the source lacks. */
export async function writeWatchSummary(languageModel, { competitor, title, text, lang }) {
  const reply = await languageModel.generateJson(watchSummaryPrompt, { competitor, title, text }, {});
  if (!reply) return null;
  const sourceTokens = tokenizeText([competitor, title, text].join(' | '));
  return isSupportedBySource(`${reply.headline} | ${reply.summary}`, sourceTokens, lang) ? reply : null;
}
