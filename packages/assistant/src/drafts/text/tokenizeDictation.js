import { WEEKDAY_NUMBERS } from '../../language/dates/index.js';
import { readNumber } from '../../language/numbers/index.js';
import { tokenizeText } from '../../language/tokens.js';
import { detectVocabulary } from '../vocabulary/index.js';
import { createToken, isPunctuation, mergeSpans } from './tokenLists.js';

const ABBREVIATION_PATTERN =
  /^(mrs?|ms|dr|prof|hr|fr|fa|gebr|bros|co|st|stk|nr|pos|ca|approx|bzw|inkl|incl|exkl|excl|zzgl|abzgl|ggf|evtl|mtl|bzgl|wg|lt|vs|zb|eg|ie|ua|dh|mio|tsd)$/;
const NUMBER_PREFIX_PATTERN = /^(kw|cw|eur|gbp|usd|chf|x|a|mid)$/;
const WEEKDAY_COMPOUND_PATTERN = /^(.{6,10}?)(frueh|morgen|vormittag|nachmittag|mittag|abend)$/;

/** Reads a word with inner hyphens, dots or digits, such as "follow-up", "p.m.", "A4" or an e-mail address. */
function readCompoundWord(tokens, index) {
  const isAttached = (tokenIndex) => tokens[tokenIndex]?.hasSpaceBefore === false;
  const isAttachedText = (tokenIndex) => isAttached(tokenIndex) && tokens[tokenIndex].type !== 'symbol';
  if (tokens[index].type !== 'word' || !isAttached(index + 1)) return null;
  const isDotted = tokens[index + 1].value === '.';
  if (readNumber(tokens, index) || (NUMBER_PREFIX_PATTERN.test(tokens[index].value) && !isDotted)) return null;
  let { value } = tokens[index];
  let endIndex = index + 1;
  while (isAttached(endIndex)) {
    const isInnerDot = tokens[endIndex].value === '.' && /^([a-z]|.$)/.test(tokens[endIndex + 1]?.raw ?? '');
    if ((isInnerDot || /^[-@_]$/.test(tokens[endIndex].value)) && isAttachedText(endIndex + 1)) endIndex += 1;
    if (!isAttachedText(endIndex)) break;
    value += tokens[endIndex].value;
    endIndex += 1;
  }
  const isContinued =
    /^[a-zäöü,]/.test(tokens[endIndex + 1]?.raw ?? '') && /^([ap]m|ltd|inc|ek|etc|usw|mwst)$/.test(value);
  if (tokens[endIndex]?.value === '.' && (ABBREVIATION_PATTERN.test(value) || isContinued)) endIndex += 1;
  return endIndex > index + 1 ? { type: 'word', value, endIndex } : null;
}

function splitWeekdayCompound(token) {
  const [, weekday, dayPart] = WEEKDAY_COMPOUND_PATTERN.exec(token.value) ?? [];
  if (!WEEKDAY_NUMBERS.has(weekday)) return token;
  return [
    createToken(token, { value: weekday, raw: token.raw.slice(0, weekday.length) }),
    createToken(token, {
      value: dayPart,
      raw: token.raw.slice(weekday.length),
      hasSpaceBefore: false,
      isLineStart: false,
    }),
  ];
}

/** Removes hesitation sounds with the punctuation that sets them off. An acronym such as "ER" stays. */
function removeFillers(tokens, { fillers }) {
  const isFiller = (token) => fillers.has(token) && token.raw !== token.raw.toUpperCase();
  const markedTokens = tokens.map((token, index) =>
    isFiller(tokens[index - 1]) ? createToken(token, { followsFiller: true }) : token,
  );
  return markedTokens.filter((token, index) => {
    const opensPhrase = index < 2 || isPunctuation(tokens[index - 2]);
    return !isFiller(token) && !(/^[,.…]$/.test(token.value) && isFiller(tokens[index - 1]) && opensPhrase);
  });
}

/** Returns the `{ tokens, vocabulary }` of `text`, which need not be in `preferredLang`. */
export function tokenizeDictation(text, preferredLang) {
  const spacedTokens = tokenizeText(text).map((token, index, allTokens) => {
    const gap = index === 0 ? '\n' : text.slice(allTokens[index - 1].end, token.start);
    return createToken(token, { hasSpaceBefore: gap !== '', isLineStart: gap.includes('\n') });
  });
  const tokens = mergeSpans(spacedTokens, (index) => readCompoundWord(spacedTokens, index)).flatMap(
    splitWeekdayCompound,
  );
  const vocabulary = detectVocabulary(tokens, preferredLang);
  return { tokens: removeFillers(tokens, vocabulary), vocabulary };
}
