import { getCatalogNameIndex, isLegalForm, listTranslations, matchName } from '../../language/names/index.js';
import { readNumber } from '../../language/numbers/index.js';
import { foldText } from '../../language/tokens.js';
import { getSubject } from '../clauses/clauseHeads.js';
import { isVerbForm } from '../clauses/de/verbForms.js';
import { capitalizeText, isCapitalized, isPunctuation, joinTokens } from '../text/tokenLists.js';
import { isCommonWord, resemblesCommonWord, isFunctionWord } from '../vocabulary/index.js';
import { defineWords } from '../vocabulary/phraseSets.js';
import { isCompanyWord, isTradeWord } from './catalogMentions.js';

const MAX_NAME_TOKEN_COUNT = 7;
// Cities with one name in both languages; `listTranslations` knows the others.
const LARGE_CITIES = defineWords(`london birmingham manchester leeds liverpool sheffield bristol newcastle nottingham
  leicester coventry southampton glasgow edinburgh aberdeen cardiff belfast dublin chicago berlin hamburg stuttgart
  duesseldorf dortmund leipzig dresden bremen duisburg bochum bielefeld bonn mannheim karlsruhe augsburg kassel graz
  linz salzburg innsbruck basel bern`);
const LEGAL_FORM_SPELLINGS = new Map(
  'GmbH gGmbH AG KG OHG GbR UG SE eG LLC LLP plc und and of'.split(' ').map((word) => [word.toLowerCase(), word]),
);

/** Returns the text of `tokens` with the capitals that a speech recogniser omits. */
export function formatName(tokens) {
  if (tokens.some((token) => token.raw !== token.raw.toLowerCase())) return joinTokens(tokens);
  const formatWord = ({ raw }) => LEGAL_FORM_SPELLINGS.get(raw) ?? raw.split('-').map(capitalizeText).join('-');
  return joinTokens(tokens.map((token) => ({ ...token, raw: formatWord(token) })));
}

/** Returns whether `index` is the "zur" of a name such as "Gasthaus zur Post". */
const isInnSign = (tokens, index) =>
  /^zu[rm]$/.test(tokens[index]?.value ?? '') &&
  /^(.*gast(hof|haus|staette)|hotel|restaurant|pension|cafe|apotheke)$/.test(tokens[index - 1].value);

function findCapitalizedEnd(tokens, index, vocabulary) {
  const isNameWord = (token) =>
    (isCapitalized(token) && !isFunctionWord(token, vocabulary) && !/day$|tag$|^mittwoch$/.test(token.value)) ||
    isLegalForm(token?.value);
  let endIndex = index;
  while (endIndex < index + MAX_NAME_TOKEN_COUNT && (endIndex === index || !tokens[endIndex]?.isLineStart)) {
    const isJoined =
      endIndex > index && (vocabulary.nameConjunctions.has(tokens[endIndex]) || isInnSign(tokens, endIndex));
    if (!isNameWord(tokens[endIndex + Number(isJoined)])) break;
    endIndex += 1 + Number(isJoined);
  }
  return endIndex;
}

/** Returns whether the words from `index` show that the unknown words before it are one name. */
function endsName(tokens, index, vocabulary) {
  const isVisitDay = vocabulary.lang === 'en' && /^(today|yesterday)$/.test(tokens[index]?.value ?? '');
  const startsStatement = Boolean(getSubject(tokens[index], vocabulary) || readNumber(tokens, index));
  return isVisitDay || startsStatement || vocabulary.newCustomerCues.matchAt(tokens, index) > 0;
}

const isUnknownWord = (tokens, index, vocabulary) =>
  tokens[index]?.type === 'word' &&
  !resemblesCommonWord(tokens[index], vocabulary) &&
  !readNumber(tokens, index) &&
  !(vocabulary.lang === 'de' && isVerbForm(tokens[index]));

/** Without capitals, a name is a few unknown words before a line of business, or one unknown word after it or alone. */
function findLowercaseEnd(tokens, index, vocabulary, isProductWord) {
  const isProperWord = (tokenIndex) => isUnknownWord(tokens, tokenIndex, vocabulary);
  const isNameWord = (tokenIndex) => isProperWord(tokenIndex) || vocabulary.nameAdjectives.has(tokens[tokenIndex]);
  const skipCompanyWords = (startIndex, isMember = isCompanyWord) => {
    let endIndex = startIndex;
    while (endIndex < index + MAX_NAME_TOKEN_COUNT) {
      const nextIndex = endIndex + Number(vocabulary.nameConjunctions.has(tokens[endIndex]));
      if (
        !(nextIndex > endIndex ? isCompanyWord : isMember)(tokens[nextIndex]) ||
        isFunctionWord(tokens[nextIndex], vocabulary)
      )
        break;
      endIndex = nextIndex + 1;
    }
    return endIndex;
  };
  if (vocabulary.leadingTradeWords.has(tokens[index])) {
    const nameIndex = skipCompanyWords(index);
    if (isInnSign(tokens, nameIndex) && tokens[nameIndex + 1]?.type === 'word') return nameIndex + 2;
    return isNameWord(nameIndex) ? skipCompanyWords(nameIndex + 1, (token) => isLegalForm(token?.value)) : nameIndex;
  }
  for (let endIndex = index + 1; endIndex <= index + 3; endIndex += 1) {
    const token = tokens[endIndex - 1];
    const isJoined = endIndex === index + 2 && vocabulary.nameConjunctions.has(token);
    // One everyday noun can stand between a name and its line of business: "ashby road tyres".
    const isInnerNoun = endIndex === index + 2 && vocabulary.lang === 'en' && vocabulary.commonNouns.has(token);
    if (!isNameWord(endIndex - 1) && !isJoined && !isInnerNoun) break;
    if (!isJoined && skipCompanyWords(endIndex) > endIndex) return skipCompanyWords(endIndex);
  }
  const wordCount = [0, 1, 2, 3].findIndex((offset) => !isProperWord(index + offset));
  const isNamed =
    vocabulary.namingParticiples.has(tokens[index - 1]) ||
    (endsName(tokens, index + wordCount, vocabulary) && !tokens.slice(index, index + wordCount).some(isProductWord)) ||
    (wordCount === 2 && vocabulary.newCustomerCues.measureBefore(tokens, index));
  return index + (isNamed && wordCount > 0 ? wordCount : Number(wordCount !== 0));
}

function isPlaceName(name, catalog) {
  const isListed = (field) => listTranslations(field, name).length > 0 || catalog.values[field]?.includes(name);
  return LARGE_CITIES.has({ value: foldText(name) }) || ['city', 'region'].some(isListed);
}

/** Reads a name that need not be in the catalog. Returns `{ endIndex, spokenName, isCompanyName, canContinue }` or null. */
export function readNewName(tokens, index, { vocabulary, catalog, isCased }) {
  const isProductWord = (word) =>
    vocabulary.serviceWords.has(word) || getCatalogNameIndex(catalog, 'product').entriesByTerm.has(word.value);
  const endIndex = (isCased ? findCapitalizedEnd : findLowercaseEnd)(tokens, index, vocabulary, isProductWord);
  const words = tokens.slice(index, endIndex);
  const isCompanyName = words.length > 1 && words.some(isCompanyWord);
  const isProperWord = (word) =>
    word.type === 'word' &&
    !isCompanyWord(word) &&
    !vocabulary.commonNouns.has(word) &&
    (!(isCased ? isCommonWord : resemblesCommonWord)(word, vocabulary) ||
      (isCompanyName && vocabulary.nameAdjectives.has(word)));
  // The name in "Hotel Birkenhof" has the ending of a line of business.
  const followsTrade =
    vocabulary.leadingTradeWords.has(words[0]) && !vocabulary.commonNouns.has(words[0]) && isTradeWord(words[1]);
  if (!words.some(isProperWord) && !((isCased || followsTrade) && isCompanyName)) return null;
  const opensSentence = words[0].isLineStart || isPunctuation(tokens[index - 1]);
  const isOpeningWord =
    opensSentence &&
    (vocabulary.customerLeads.has(words[0]) ||
      (resemblesCommonWord(words[0], vocabulary) && !vocabulary.adjectives.has(words[0])));
  if ((isOpeningWord || vocabulary.commonNouns.has(words[0])) && !isTradeWord(words[0])) return null;
  const spokenName = formatName(words);
  if (!isCompanyName && !vocabulary.namingWords.has(tokens[index - 1]) && isPlaceName(spokenName, catalog)) return null;
  const isProduct = () => matchName(getCatalogNameIndex(catalog, 'product'), spokenName)[0]?.similarity > 0.95;
  // Without capitals, an unknown word after a name can be part of it: "redfern stables".
  const canContinue =
    !isCased && !isCompanyName && isUnknownWord(tokens, endIndex, vocabulary) && !isProductWord(tokens[endIndex]);
  const isProductName =
    (!isCased || !isCompanyName) &&
    !followsTrade &&
    words.filter(isProperWord).every(isProductWord) &&
    !words.some(({ value }) => isLegalForm(value));
  return isProductName || (!isCompanyName && (words.some(vocabulary.topicNouns.has) || isProduct()))
    ? null
    : { endIndex, spokenName, isCompanyName, canContinue };
}
