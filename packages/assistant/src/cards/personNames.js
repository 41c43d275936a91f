import { LETTER, capitalizeWord, listWords } from './cardText.js';
import { SLOGAN_WORDS } from './vocabulary/organisations.js';
import {
  CREDENTIALS,
  FIRST_NAMES,
  GENERATION_SUFFIXES,
  MEMBERSHIP_PATTERN,
  NAME_PARTICLES,
  OCCUPATIONAL_SURNAME_PATTERN,
  TITLE_WORDS,
} from './vocabulary/people.js';
import { hasLegalForm, isConnector, isOrganisationWord, isRoleQualifier, isRoleWord } from './wordClasses.js';

const MAX_NAME_TOKEN_COUNT = 6;
const NAME_TOKEN_PATTERN = new RegExp(`^["“„(]?[${LETTER}][${LETTER}'’.-]*["”“)]?,?$`);
const LETTERS_PATTERN = new RegExp(`[${LETTER}]+`, 'g');

const joinWords = (token) => listWords(token).join('');
const isLowerCase = (text) => text === text.toLowerCase();
const isUpperCase = (text) => text.replace(/ß/g, '') === text.replace(/ß/g, '').toUpperCase();
/** Mailboxes spell "ü" as "ue" or as "u". */
export const dropUmlauts = (word) => word.replace(/([aou])e/g, '$1');

function isTitle(token, index) {
  if (/^(Di|St\.)$/.test(token)) return false;
  const isAbbreviation = /^[^.]{2,7}\.|^(i\.[AV]|h\.c)\./.test(token) && (token.endsWith('.') || index > 0);
  return isAbbreviation || TITLE_WORDS.has(listWords(token)[0]) || /^([BM]\.(Sc|Eng|A)\.|Diplom-.*)$/.test(token);
}

function isCredential(token, precedingTokens, mailbox) {
  const word = joinWords(token);
  if (GENERATION_SUFFIXES.has(word) || /^[A-Z][a-z]$/.test(token)) return false;
  const isMembership = isUpperCase(token) && MEMBERSHIP_PATTERN.test(word);
  if (word === '' || isMembership || CREDENTIALS.has(word) || /^\(.*\)$|^Dipl|^(Sc|Eng|[BM])\.$/.test(token))
    return true;
  const hasSeveralCapitals = /^[A-Z]\.?[A-Z]|^[A-Z][a-z]{1,3}[A-Z]{2}/.test(token) && word.length <= 8;
  return hasSeveralCapitals && !isUpperCase(precedingTokens.at(-1)) && !mailbox.includes(dropUmlauts(word));
}

/** True when `text` holds only titles and degrees. */
export const isTitleOnly = (text) =>
  text.split(/,? /).every((token, index) => isTitle(token, index) || CREDENTIALS.has(joinWords(token)));

/** True when `text` can follow a name after a comma, as degrees and "Jr." do. */
export const isNameSuffix = (text) =>
  !listWords(text).some((word) => isRoleWord(word) && !/^Dipl/.test(text)) &&
  text
    .split(/,? /)
    .every((token) => GENERATION_SUFFIXES.has(joinWords(token)) || isTitle(token, 1) || isCredential(token, ['a'], ''));

function formatToken(token, index, tokens) {
  const isUniform = isUpperCase(token) || tokens.every(isLowerCase);
  if (!isUniform || /^(II|III|IV)$/.test(token) || (token.length === 2 && !tokens.every(isUpperCase))) return token;
  if (index > 0 && index < tokens.length - 1 && /^(von|vom|van|der|den|zu[mr]?)$/i.test(token))
    return token.toLowerCase();
  return token.replace(LETTERS_PATTERN, capitalizeWord).replace(/^Mc./, (start) => `Mc${start[2].toUpperCase()}`);
}

function scoreMailbox(words, mailbox) {
  const mainWords = words.filter((word) => !NAME_PARTICLES.has(word) && !GENERATION_SUFFIXES.has(word));
  const matchCount = mainWords.filter((word) => word.length > 2 && mailbox.includes(dropUmlauts(word))).length;
  const initials = [words, mainWords, [words[0], words.at(-1)]].map((list) => list.map((word) => word[0]).join(''));
  const isNickname = mailbox.startsWith(words[0].slice(0, 3)) || (mailbox.length > 3 && words[0].endsWith(mailbox));
  if (matchCount === 0) return initials.includes(mailbox) ? 3 : Number(isNickname) * 2;
  const hasInitial = mailbox[0] === words[0][0] && !mailbox.startsWith(dropUmlauts(words[0]));
  return matchCount > 1 || hasInitial ? 4.5 : 3;
}

function scoreVocabulary(words) {
  const startsWithFirstName = FIRST_NAMES.has(words[0]);
  const penalties = words.map((word, index) => {
    if (NAME_PARTICLES.has(word) || FIRST_NAMES.has(word)) return 0;
    const isCommonWord = [isRoleWord, isRoleQualifier, isOrganisationWord, isConnector].some((test) => test(word));
    if (!isCommonWord && !SLOGAN_WORDS.has(word))
      return /...(ing|ions?|ment|ity|[ckprt]s|ly|al|ung|ungen|keit|ware)$/.test(word) ? 1 : 0;
    const canBeSurname = (startsWithFirstName && words.length === 2) || OCCUPATIONAL_SURNAME_PATTERN.test(word);
    return canBeSurname && index > 0 && index === words.length - 1 ? 1 : 4;
  });
  return (startsWithFirstName ? 3 : 0) - penalties.reduce((sum, penalty) => sum + penalty, 0);
}

/**
 * Reads `text` as a person and returns `{ name, score }`, without titles and degrees, or null if it has another shape.
 * `mailbox` is the local part of the card's email address, reduced to letters.
 */
export function readPersonName(text, mailbox) {
  const allTokens = text
    .replace(/^i\. ?[AV]\. ?/, '')
    .replace(/\b(Dr|Prof|Ing|Mag)\.(?=[A-Z][a-z]{2,} )/, '$1. ')
    .split(' ');
  const titleCount = allTokens.findIndex((token, index) => !isTitle(token, index));
  if (titleCount < 0) return null;
  let tokens = allTokens.slice(titleCount);
  const commaIndex = tokens.findIndex((token) => token.endsWith(','));
  const isSuffix = (token) =>
    isCredential(token, tokens.slice(0, -1), mailbox) ||
    (commaIndex > 0 &&
      tokens.length > commaIndex + 1 &&
      !GENERATION_SUFFIXES.has(joinWords(token)) &&
      isNameSuffix(token));
  while (tokens.length > 2 && isSuffix(tokens.at(-1))) tokens.pop();
  tokens.push(tokens.pop().replace(/,$/, ''));
  const hasTitle = tokens.length < allTokens.length;
  const isSurnameFirst =
    commaIndex === 0 ||
    (tokens.length === 2 && /^[^.]{4}/.test(tokens[0]) && isUpperCase(tokens[0]) && !isUpperCase(tokens[1]));
  if (isSurnameFirst) tokens = [...tokens.slice(1), tokens[0].replace(/,$/, '')];

  const words = listWords(tokens.join(' '));
  const hasNameShape = tokens.length >= 2 && tokens.length <= MAX_NAME_TOKEN_COUNT && words.length >= 2;
  if (!hasNameShape || !tokens.every((token) => NAME_TOKEN_PATTERN.test(token)) || hasLegalForm(tokens.join(' ')))
    return null;
  const mainTokens = tokens.filter((token) => !NAME_PARTICLES.has(joinWords(token)));
  const hasPunctuation = /[^ .]{4}\.|,(?! (Jr|Sr|I))/i.test(tokens.join(' '));
  const casePenalty = mainTokens.every(isLowerCase) ? 1.5 : Number(mainTokens.some(isLowerCase)) * 5;
  const lengthPenalty = Math.max(0, mainTokens.filter((token) => !token.endsWith('.')).length - 2) * 0.75;
  const shapeScore = 1 + hasTitle * 2.5 - casePenalty - lengthPenalty - hasPunctuation * 5 - isSurnameFirst * 1.5;
  return {
    name: tokens.map(formatToken).join(' '),
    score: shapeScore + scoreVocabulary(words) + scoreMailbox(words, mailbox),
  };
}
