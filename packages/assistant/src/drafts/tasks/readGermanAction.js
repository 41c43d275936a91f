import { getInfinitiveKind, isModal, toInfinitive } from '../clauses/de/verbForms.js';
import { isPunctuation, omitPhrases } from '../text/tokenLists.js';
import * as vocabulary from '../vocabulary/de/index.js';

const isSubjectWord = ({ value }) => /^(ich|wir|dass)$/.test(value);
const removeZu = (word) => word.replace(/^(dazu|(?!dazu).{2,8}?)zu(?=.{4})/, '$1');

function isNegated(tokens) {
  return tokens.some(
    (token, index) =>
      vocabulary.negations.has(token) &&
      !/^(vergessen|nur|besonderes|weiter|neues)$/.test(tokens[index + 1]?.value ?? '') &&
      tokens[index - 1]?.value !== 'sonst',
  );
}

/** Returns the separated prefix of the finite verb: the "an" of "ich rufe ihn an". */
function findParticle(tokens, verbIndex) {
  return tokens.find((token, index) => {
    const next = tokens[index + 1];
    const isPreposition =
      (vocabulary.prepositions.has(token) || token.value === 'ein') &&
      next &&
      !isPunctuation(next) &&
      ![vocabulary.prepositions, vocabulary.conjunctions, vocabulary.discourseMarkers, vocabulary.adverbs].some(
        (words) => words.has(next),
      );
    return index > verbIndex && vocabulary.SEPARABLE_PREFIXES.includes(token.value) && !isPreposition;
  });
}

/** Turns "ich bring ihm die Muster vorbei" into "ihm die Muster vorbeibringen". */
function readPresentAction(clause, tokens) {
  const particle = findParticle(tokens, tokens.indexOf(clause.verb));
  const value =
    (particle?.value ?? '') + (clause.subject === 'team' ? clause.verb.value : toInfinitive(clause.verb.value));
  const raw =
    (particle?.raw ?? '') + (clause.subject === 'team' ? clause.verb.raw.toLowerCase() : toInfinitive(clause.verb.raw));
  const infinitive = { ...clause.verb, value, raw, hasSpaceBefore: true };
  const kind = getInfinitiveKind(infinitive);
  const words = tokens.filter((token) => token !== clause.verb && !isSubjectWord(token));
  const endIndex = particle ? words.indexOf(particle) : words.findLastIndex((token) => !isPunctuation(token)) + 1;
  if (
    isNegated(words.slice(0, endIndex)) ||
    [vocabulary.stativeVerbs, vocabulary.nonActions].some((verbs) => verbs.has(infinitive))
  )
    return null;
  const titleTokens = [...words.slice(0, endIndex), infinitive, ...words.slice(endIndex + 1)];
  const isExplicit = clause.subject === 'speaker' && (!clause.isElided || clause.isCoordinated);
  return {
    verb: value,
    titleTokens,
    needsDueDate: !(isExplicit && kind && (kind !== 'other' || vocabulary.lightVerbs.has(infinitive))),
  };
}

function readInfinitiveAction(clause, tokens) {
  const startIndex =
    clause.form === 'reminder'
      ? tokens.indexOf(clause.leadTokens.at(-1)) + 1
      : (vocabulary.promiseCues.findIn(tokens) ?? vocabulary.requestLeads.findIn(tokens))?.endIndex;
  const verbEndIndex = Math.max(tokens.indexOf(clause.infinitive) + 1, tokens.indexOf(clause.verb) + 5);
  if (
    isNegated(
      tokens.slice(
        startIndex,
        clause.infinitive
          ? verbEndIndex + Number(/^(nicht|unnoetig|entfaellt)$/.test(tokens[verbEndIndex]?.value ?? '')) * 2
          : undefined,
      ),
    )
  )
    return null;
  const isCommandVerb = (token) =>
    clause.form === 'reminder' &&
    vocabulary.reminderVerbs.has(token) &&
    !clause.leadTokens.some(({ value }) => /aufgabe|vergessen|do/.test(value));
  const titleTokens = tokens
    .slice(startIndex)
    .filter(
      (token, index, words) =>
        !isSubjectWord(token) &&
        !isModal(token) &&
        !isCommandVerb(token) &&
        !(token.value === 'zu' && words[index + 1] === clause.infinitive),
    )
    .map((token) =>
      token === clause.infinitive ? { ...token, raw: removeZu(token.raw), value: removeZu(token.value) } : token,
    );
  const canBeParticiple =
    vocabulary.invariantVerbs.has(clause.infinitive) &&
    !tokens.some(({ value }) => /^(noch|bitte|unbedingt|dringend)$/.test(value));
  const needsDueDate =
    clause.form === 'imperative' &&
    !clause.isCoordinated &&
    (canBeParticiple || (getInfinitiveKind(clause.infinitive) ?? 'other') === 'other') &&
    clause.infinitive.value !== 'vergessen' &&
    !vocabulary.lightVerbs.has(clause.infinitive);
  if (
    clause.form !== 'reminder' &&
    vocabulary.stativeVerbs.has(clause.infinitive) &&
    !/^(denken|finden|hoeren|bleiben)$/.test(clause.infinitive.value)
  )
    return null;
  return { verb: clause.infinitive && removeZu(clause.infinitive.value), titleTokens, needsDueDate };
}

function readAction(clause, tokens, previousClause) {
  if (clause.form === 'reminder') return readInfinitiveAction(clause, tokens);
  const isCommitment = (words) => vocabulary.promiseCues.occursIn(words) || vocabulary.requestLeads.occursIn(words);
  // "Die Liste ist noch zu ergänzen" names no agent, so it is the speaker's to do.
  const isGerundive =
    /^(ist|sind|bleibt)$/.test(clause.verb?.value ?? '') &&
    getInfinitiveKind(clause.infinitive) !== 'other' &&
    tokens.some(({ value }) => /^(noch|meinerseits|unsererseits)$/.test(value)) &&
    !tokens.some(({ value }) => /^(er|sie|intern|kundenseitig|seitens|vom|dabei|bereit)$/.test(value));
  if (clause.infinitive && isGerundive)
    return readInfinitiveAction(
      clause,
      tokens.filter((token) => token !== clause.verb),
    );
  if (clause.infinitive && isCommitment(tokens)) return readInfinitiveAction(clause, tokens);
  if (clause.subject === 'other' || !clause.subject || vocabulary.nonActions.occursIn(tokens)) return null;
  if (clause.isSubordinate) {
    const isIntended =
      previousClause?.form === 'reminder' || isCommitment([...(previousClause?.tokens ?? []), ...tokens]);
    if (!isIntended || !clause.verb) return null;
  }
  if (
    clause.form === 'imperative' ||
    vocabulary.intentModals.has(clause.verb) ||
    tokens.some(({ value }, index) => value === 'vergessen' && tokens[index - 1]?.value === 'nicht')
  ) {
    return readInfinitiveAction(clause, tokens);
  }
  const isPlan =
    clause.subject === 'speaker' &&
    !clause.isElided &&
    /^(kann|wollte|wuerde|darf)$/.test(clause.verb?.value ?? '') &&
    (clause.verb.value !== 'wollte' || tokens.some(({ value }) => value === 'noch'));
  const plan = isPlan && clause.infinitive && readInfinitiveAction(clause, tokens);
  if (plan) return { ...plan, needsDueDate: true };
  const isLexicalVerb = clause.verb && !isModal(clause.verb) && !vocabulary.auxiliaries.has(clause.verb);
  return isLexicalVerb && !clause.isPast ? readPresentAction(clause, tokens) : null;
}

/** Returns the open action of the speaker in `clause`, whose `tokens` lack the due date, as `{ verb, titleTokens }`. */
export function readGermanAction(clause, tokens, previousClause) {
  const action = readAction(clause, tokens, previousClause);
  return action && { ...action, titleTokens: omitPhrases(action.titleTokens, [vocabulary.titleNoise]) };
}
