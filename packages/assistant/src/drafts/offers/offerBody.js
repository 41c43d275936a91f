import { formatSentence, groupSentences } from '../text/buildSentences.js';
import { mentionsCompetitor } from '../text/reportBody.js';
import { skipPhrases } from '../text/tokenLists.js';
import { isContentWord } from './itemWords.js';

/** Returns what `clause` says beyond the customer, the lines and the discounts. */
function extractRemark(clause, { sourceTokens, discountTokens, referenceTokens, keepsAll }, vocabulary) {
  const lastIndex = clause.tokens.findLastIndex(
    (token) => sourceTokens.has(token) || token.isAside || (token.type === 'customer' && clause.subject !== 'other'),
  );
  const tokens = clause.tokens.slice(
    lastIndex < 0 ? 0 : skipPhrases(clause.tokens, lastIndex + 1, [vocabulary.conjunctions]),
  );
  const isInformative = (token) =>
    token.type === 'time' ||
    token.amount !== undefined ||
    (isContentWord(token, vocabulary) && !vocabulary.wholeOfferCues.has(token) && !vocabulary.termNouns.has(token));
  const isLineDetail =
    lastIndex >= 0 &&
    sourceTokens.has(clause.tokens[lastIndex]) &&
    !discountTokens.has(clause.tokens[lastIndex]) &&
    ![vocabulary.speakerPronouns, vocabulary.objectPronouns].some((pronouns) => tokens.some(pronouns.has)) &&
    ![vocabulary.definiteArticles, vocabulary.auxiliaries, vocabulary.thirdPersonPossessives].some((words) =>
      words.has(tokens[0]),
    );
  const isPrivate =
    tokens.some((token) => referenceTokens.has(token)) ||
    (clause.subject === 'speaker' && !clause.isElided && clause.form === 'finite' && !clause.isProspective);
  const isForCustomer = keepsAll || (!isPrivate && (isLineDetail || vocabulary.remarkCues.occursIn(tokens)));
  return isForCustomer && tokens.some(isInformative) ? { ...clause, tokens } : null;
}

/**
 * Returns `body` with the remarks of an analysed dictation. The customer reads an offer's body below its lines, so it
 * holds only details of the lines and terms of sale, or with `keepsAll` any sentence but tasks and competitors.
 * The rest stays in the dictated text.
 */
export function extendOfferBody(body, { clauses, taskClauses, vocabulary }, options) {
  const sentences = groupSentences(clauses, vocabulary).flatMap((sentence) => {
    const remarks = [];
    let isDropping = false;
    for (const clause of sentence) {
      const isInternal =
        taskClauses.has(clause) ||
        mentionsCompetitor(clause, vocabulary) ||
        (isDropping &&
          clause.isSubordinate &&
          vocabulary.reasonSubordinators.has({ value: clause.subordinator ?? '' }));
      const remark = isInternal ? null : extractRemark(clause, options, vocabulary);
      isDropping = !remark;
      if (remark) remarks.push(remark);
    }
    return remarks.length > 0 ? formatSentence(remarks, vocabulary) : [];
  });
  return [body, ...sentences].filter(Boolean).join(' ');
}
