import { MONTH_NUMBERS, WEEKDAY_NUMBERS } from '../../language/dates/index.js';
import { isLegalForm } from '../../language/names/index.js';
import { tokenizeText } from '../../language/tokens.js';
import { isNoun } from '../clauses/de/phraseStarts.js';
import { isInseparableParticiple, isVerbForm } from '../clauses/de/verbForms.js';
import { formatName } from '../customers/newNames.js';
import { capitalizeText, joinTokens } from './tokenLists.js';

const GERMAN_TIME_NOUN_PATTERN =
  /^(uhr|ende|anfang|mitte|(vor|nach)?mittag|abend|minuten?|stunden?|tagen?|wochen?|monat|quartal|jahr|kalender|wochen)/;

function removeLegalForm(name) {
  const legalForm = tokenizeText(name).find(({ value }, index) => index > 0 && isLegalForm(value));
  return name.slice(0, legalForm?.start).replace(/[\s,&]+$/, '');
}

function formatSpokenName({ name, raw, parts }) {
  const offset = name?.toLowerCase().indexOf(raw) ?? -1;
  return offset < 0 ? formatName(parts) : name.slice(offset, offset + raw.length);
}

function formatTimePart(part, index, parts) {
  const isName = WEEKDAY_NUMBERS.has(part.value) || MONTH_NUMBERS.has(part.value);
  const isNounPart =
    GERMAN_TIME_NOUN_PATTERN.test(part.value) &&
    !/(tag|abend)s$|^minutes?$/.test(part.value) &&
    (index === 0 || part.hasSpaceBefore);
  const isMorning = part.value === 'morgen' && /^(heute|gestern)$/.test(parts[index - 1]?.value ?? '');
  return {
    ...part,
    raw: part.value === 'kw' ? 'KW' : isName || isNounPart || isMorning ? capitalizeText(part.raw) : part.raw,
  };
}

function isGermanNoun(token, previous, clause, vocabulary) {
  if (vocabulary.personTitles.has(token) || vocabulary.commonNouns.has(token)) return true;
  if (
    token === clause.verb ||
    !isNoun(token) ||
    vocabulary.adjectives.has(token) ||
    isVerbForm(token) ||
    isInseparableParticiple(token)
  )
    return false;
  const { determiners, prepositions, adjectives, units } = vocabulary;
  const isIntroduced =
    previous?.type === 'number' || [determiners, prepositions, adjectives, units].some((words) => words.has(previous));
  return (
    isIntroduced || /(ung|heit|keit|schaft|tion|taet)(en)?$/.test(token.value) || vocabulary.serviceWords.has(token)
  );
}

/** Sets the capitals that a speech recogniser omits on the tokens of `clauses`: names, "I" and German nouns. */
export function restoreCapitals(clauses, vocabulary) {
  for (const clause of clauses) {
    clause.tokens.forEach((token, index) => {
      const previous = clause.tokens[index - 1];
      const isUnchanged = token.parts && token.raw === joinTokens(token.parts);
      if (token.type === 'customer')
        token.raw = token.isMisheard ? removeLegalForm(token.name) : formatSpokenName(token);
      if (token.type === 'time' && isUnchanged) token.raw = joinTokens(token.parts.map(formatTimePart));
      if (token.type !== 'word' || /[@.]./.test(token.raw)) return;
      const isProper =
        vocabulary.lang === 'de'
          ? isGermanNoun(token, previous, clause, vocabulary)
          : /^i('|$)|^(mrs?|ms|dr)$/.test(token.value);
      if (isProper || (vocabulary.personTitles.has(previous) && isNoun(token) && token !== clause.verb))
        token.raw = capitalizeText(token.raw);
    });
  }
}
