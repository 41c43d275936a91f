import * as vocabulary from '../../vocabulary/de/index.js';

const PREFIXES = vocabulary.SEPARABLE_PREFIXES.join('|');
const PARTICIPLE_PATTERN = new RegExp(`^(${PREFIXES}|dazu)?ge.{2,}(t|en)$`);
const PREFIX_PATTERN = new RegExp(`^(${PREFIXES}|be|ver|er|ent|ueber).{5}`);
const INSEPARABLE_PATTERN = /^(be|ver|er|ent|ueber|unter|hinter).{3,}[^aiou]t$|iert$/;
const DIRECTIONAL_VERB_PATTERN =
  /^(vorbei|raus|rein|rueber|runter|nach|zurueck|zusammen|weiter|durch|hin|dazu).{3,}(en|ern|eln)$/;
const FIRST_PERSON_RULES = [
  [/$/, 'en'],
  [/$/, 'n'],
  [/e$/, 'n'],
  [/le$/, 'eln'],
];
const THIRD_PERSON_RULES = [
  [/e?t$/, 'en'],
  [/t$/, 'n'],
];
const PAST_RULES = [
  [/e?ten?$/, 'en'],
  [/ten?$/, 'n'],
];

const isBaseVerb = (value) => vocabulary.actionVerbs.has({ value }) || vocabulary.otherVerbs.has({ value });

function isSeparableVerb(value) {
  return vocabulary.SEPARABLE_PREFIXES.some(
    (prefix) => value.startsWith(prefix) && isBaseVerb(value.slice(prefix.length).replace(/^zu/, '')),
  );
}

const matchesRules = ({ value }, rules, isVerb = isBaseVerb) =>
  rules.some(([ending, replacement]) => ending.test(value) && isVerb(value.replace(ending, replacement)));

/** Returns `action`, `other` or `separable` for a word in the form of an infinitive, else null. */
export function getInfinitiveKind(token) {
  if (token?.type !== 'word' || vocabulary.verbLookalikes.has(token)) return null;
  if (vocabulary.otherVerbs.has(token)) return 'other';
  if (isSeparableVerb(token.value)) return 'separable';
  if (vocabulary.actionVerbs.has(token) || /.{3}ieren$/.test(token.value)) return 'action';
  return DIRECTIONAL_VERB_PATTERN.test(token.value) && !PARTICIPLE_PATTERN.test(token.value) ? 'separable' : null;
}

export const hasVerbPrefix = ({ value }) => PREFIX_PATTERN.test(value);
export const isModal = (token) => vocabulary.intentModals.has(token) || vocabulary.otherModals.has(token);
export const isFirstPersonForm = (token) => matchesRules(token, FIRST_PERSON_RULES);
/** The form of a separable verb at the end of a subordinate clause, as in "dass ich anrufe". */
export const isJoinedFirstPersonForm = (token) => matchesRules(token, FIRST_PERSON_RULES, isSeparableVerb);
export const isJoinedThirdPersonForm = (token) => matchesRules(token, THIRD_PERSON_RULES, isSeparableVerb);
export const isPastForm = (token) =>
  vocabulary.pastVerbs.has(token) ||
  (matchesRules(token, PAST_RULES) && !isFirstPersonForm(token) && !isBaseVerb(token.value));

export function isThirdPersonForm(token) {
  if (vocabulary.verbLookalikes.has(token)) return false;
  return vocabulary.irregularVerbs.has(token) || matchesRules(token, THIRD_PERSON_RULES) || isPastForm(token);
}

export function isParticiple(token) {
  if (vocabulary.irregularParticiples.has(token)) return true;
  return PARTICIPLE_PATTERN.test(token.value) && !vocabulary.verbLookalikes.has(token) && !isThirdPersonForm(token);
}

/** Words such as "bestellt" are both a participle and a present-tense form. */
export const isInseparableParticiple = (token) =>
  INSEPARABLE_PATTERN.test(token.value) && !vocabulary.verbLookalikes.has(token);

export function isFiniteForm(token) {
  if (token?.type !== 'word') return false;
  return isModal(token) || vocabulary.auxiliaries.has(token) || isThirdPersonForm(token) || isFirstPersonForm(token);
}

/** Returns whether `tokens[index]` is the verb of a following "ich". */
export const isInvertedVerb = (tokens, index) =>
  tokens[index + 1]?.value === 'ich' && isFirstPersonForm(tokens[index]) && !isFiniteForm(tokens[index + 2]);

export const isVerbForm = (token) =>
  Boolean(getInfinitiveKind(token)) || isParticiple(token) || isThirdPersonForm(token) || isModal(token);

/** Returns the infinitive of a first-person form: "schick" and "schicke" give "schicken". */
export function toInfinitive(word) {
  const stem = word
    .toLowerCase()
    .replace(/([^aeiouhl])le$/, '$1el')
    .replace(/e$/, '');
  return /[^i]e[rl]$/.test(stem) && stem.length > 4 ? `${stem}n` : `${stem}en`;
}

/** Returns whether `token` ends like a third-person verb and unlike most nouns. */
export const hasVerbEnding = ({ value }) => /([^wz]e[rl]t|[gb]t|nnt|mmt|ckt|ppt)$/.test(value);

/** Returns whether `token` is a participle with the ending of an adjective, as in "die gelieferten Kisten". */
export function isInflectedParticiple(token) {
  const stem = { ...token, value: token.value.replace(/e[mnrs]?$/, '') };
  const isUninflected = stem.value === token.value || /(boten|halten|itten|beten|raten|treten)$/.test(token.value);
  return (
    !isUninflected &&
    (isParticiple(stem) || isInseparableParticiple(stem)) &&
    !getInfinitiveKind(token) &&
    !isFirstPersonForm(token)
  );
}
