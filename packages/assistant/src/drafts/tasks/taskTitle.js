import { LIMITS } from '@roadlark/protocol';
import { capitalizeText, isSentenceEnd, joinTokens, trimPhrases, truncateText } from '../text/tokenLists.js';
import { isFunctionWord } from '../vocabulary/index.js';

/** Returns whether the title of `action` names anything besides its verb. */
export function hasObject({ verb, titleTokens }, vocabulary) {
  const isContent = (token) =>
    token.type !== 'symbol' &&
    token.value !== verb &&
    !isFunctionWord(token, vocabulary) &&
    !vocabulary.anaphors.has(token) &&
    !vocabulary.emptyTaskWords.has(token) &&
    token.amount !== 1;
  return titleTokens.some(isContent);
}

function formatTokens(tokens, vocabulary) {
  const words = trimPhrases(tokens, [vocabulary.titleNoise, vocabulary.conjunctions]).filter(
    (token, index, all) => !isSentenceEnd(token) && !(token.value === ',' && all[index + 1]?.value === ','),
  );
  return joinTokens(words);
}

/** Returns the title of a task of `findTasks`, or '' if it has no content. "Send it" gets the statement it refers to. */
export function formatTaskTitle(task, vocabulary) {
  const { leadTokens = [] } = task.clauses[0];
  const isFollowUpNote = leadTokens.at(-1)?.value === 'wiedervorlage' && !task.verb;
  const words = formatTokens(isFollowUpNote ? [leadTokens.at(-1), ...task.titleTokens] : task.titleTokens, vocabulary);
  const action =
    task.verb || vocabulary.lang !== 'de' ? words : words.replace(/^(an )?((de[nr]|die|das|einen?|ein) )?(?=.)/, '');
  const isSelfContained =
    isFollowUpNote ||
    hasObject(task, vocabulary) ||
    vocabulary.contactVerbs.has({ value: task.verb ?? '' }) ||
    (task.contextTokens?.some(({ type }) => type === 'money') && action);
  const isRequested = action || vocabulary.reminderRequests.occursIn(leadTokens);
  const context = isSelfContained || !isRequested ? '' : formatTokens(task.contextTokens ?? [], vocabulary);
  const title = action && context ? `${action} (${context})` : action || context;
  return truncateText(capitalizeText(title), LIMITS.taskTitleLength);
}
