import { tokenizeText } from '../language/tokens.js';
import { readLocalTerms } from './readLocalTerms.js';

const MAX_QUESTION_LENGTH = 160;
const MAX_SEARCH_TERM_COUNT = 5;
const METRIC_TAGS = ['visits', 'reports', 'offers'];
const PAST_TAGS = ['done', 'goal', 'weeklyGoal', 'progress', ...METRIC_TAGS];
const QUESTION_TAGS = ['questionWord', 'auxiliary', 'count', 'taskHint', 'progress'];
const FOLLOW_UP_TAGS = ['period', 'until', 'filler', 'searchPrefix', 'questionWord', 'auxiliary'];

/** Returns the words after "for" or "bei" if they hold every unknown word: "tasks for Hotel am See". */
function readSearchText(text, tokens, terms) {
  const tags = terms.map(({ tag }) => tag);
  const [firstIndex, lastIndex] = [tags.indexOf('unknown'), tags.lastIndexOf('unknown')];
  const precedingTags = tags.slice(0, firstIndex).filter((tag) => tag !== 'filler');
  const nameTags = tags.slice(firstIndex, lastIndex + 1);
  const isName =
    nameTags.length <= MAX_SEARCH_TERM_COUNT && nameTags.every((tag) => tag === 'unknown' || tag === 'filler');
  if (precedingTags.at(-1) !== 'searchPrefix' || !isName) return null;
  const searchText = text.slice(tokens[terms[firstIndex].startIndex].start, tokens[terms[lastIndex].endIndex - 1].end);
  return searchText.includes(':') ? null : searchText;
}

function isTaskQuestion({ hasTag, isQuestion, period, tags }) {
  if (hasTag('taskNoun', 'overdue')) return true;
  if (hasTag('taskState')) return isQuestion || period !== null;
  if (!isQuestion) return false;
  return hasTag('taskHint', 'openState', 'next', 'done') || tags.at(-1) === 'finalParticle';
}

function isActivityQuestion({ hasTag, period }) {
  if (hasTag('taskState', 'overdue', 'late', 'next', 'openState')) return false;
  if (hasTag('weeklyGoal')) return true;
  if (hasTag(...METRIC_TAGS)) return hasTag('count', 'goal', 'progress');
  // Goals are weekly, so "my target this month" is about revenue.
  const isWeek = Boolean(period?.name?.endsWith('Week'));
  return hasTag('goal')
    ? isWeek || (period === null && hasTag('firstPerson', 'progress'))
    : hasTag('progress') && isWeek;
}

function getTaskFilter({ hasTag }) {
  if (hasTag('overdue', 'late')) return 'overdue';
  if (hasTag('done')) return 'done';
  return hasTag('next') ? 'next' : 'open';
}

function classifyQuestion(features) {
  const { hasTag, period, searchText } = features;
  if (searchText === null) {
    if (hasTag('streak')) return { topic: 'streak' };
    if (hasTag('tough') && !hasTag('commandVerb')) return { topic: 'toughJob' };
    if (!hasTag('taskNoun') && isActivityQuestion(features)) {
      const metrics = METRIC_TAGS.filter((metric) => hasTag(metric));
      return { topic: 'activity', metrics: metrics.length > 0 ? metrics : METRIC_TAGS, period };
    }
  } else if (!hasTag('taskNoun', 'taskState', 'overdue') && features.tags.at(-1) !== 'finalParticle') return null;
  if (hasTag('commandVerb', 'goal', ...METRIC_TAGS) || !isTaskQuestion(features)) return null;
  return { topic: 'tasks', filter: getTaskFilter(features), period, searchText };
}

function readFeatures(text, { lang, today }, isPast) {
  const tokens = tokenizeText(text).filter(({ value }, index, all) => value !== '-' || all[index + 1]?.type !== 'word');
  const terms = readLocalTerms(tokens, { lang, today, direction: isPast ? 'past' : 'future' });
  const tags = terms.map(({ tag }) => tag).filter((tag) => tag !== 'filler');
  const hasTag = (...candidates) => candidates.some((tag) => tags.includes(tag));
  if (!isPast && hasTag(...PAST_TAGS)) return readFeatures(text, { lang, today }, true);

  const searchText = hasTag('unknown') ? readSearchText(text, tokens, terms) : null;
  if ((hasTag('unknown') && searchText === null) || hasTag('lastDays', 'dayUnit')) return null;
  const periods = terms.filter(({ tag }) => tag === 'period').map((term) => term.period);
  const dates = [
    ...periods.flatMap(({ startDate, endDate }) => [startDate, endDate]),
    ...(hasTag('until') ? [today] : []),
  ].sort();
  const isSpan = periods.length > 1 || (periods.length === 1 && hasTag('until'));
  const period = isSpan ? { startDate: dates[0], endDate: dates.at(-1) } : (periods[0] ?? null);
  return { tags, hasTag, period, searchText, isQuestion: QUESTION_TAGS.includes(tags[0]) };
}

/**
 * Recognises a question about data that stays on the phone, in English or German. Every word must be understood, so
 * any other text gives null and goes to the assistant. Otherwise returns one of:
 *
 * - `{ topic: 'tasks', filter: 'open' | 'overdue' | 'next' | 'done', period, searchText }`
 * - `{ topic: 'activity', metrics, period }`
 * - `{ topic: 'toughJob' }` or `{ topic: 'streak' }`
 *
 * `period` is null or `{ startDate, endDate, name? }`, with a `name` such as `nextWeek` for a calendar period.
 * `previousQuestion` is the result for the preceding turn, which a follow-up such as "And tomorrow?" continues.
 */
export function parseLocalQuestion(text, { lang, today, scenario = 'question', previousQuestion = null }) {
  if (text.length > MAX_QUESTION_LENGTH) return null;
  const features = readFeatures(text, { lang, today }, false);
  if (!features) return null;
  const { tags, hasTag, period, searchText, isQuestion } = features;
  if (scenario !== 'question') {
    // A dictation may contain "What is still open?" or "Tasks for tomorrow", so it takes an unmistakable question.
    const isUnmistakable =
      ['questionWord', 'count'].includes(tags[0]) && (period !== null || hasTag('weeklyGoal', 'tough'));
    return isUnmistakable && searchText === null ? classifyQuestion(features) : null;
  }
  if (period && previousQuestion?.period !== undefined && tags.every((tag) => FOLLOW_UP_TAGS.includes(tag))) {
    const isPast = previousQuestion.topic === 'activity' || previousQuestion.filter === 'done';
    return { ...previousQuestion, period: readFeatures(text, { lang, today }, isPast).period };
  }
  // "Task for Weber call back" is a command.
  if (searchText !== null && !isQuestion && !hasTag('firstPerson') && !text.includes('?') && searchText.includes(' '))
    return null;
  return classifyQuestion(features);
}
