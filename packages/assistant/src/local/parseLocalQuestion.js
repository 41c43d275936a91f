import { addDays } from '../language/dates/index.js';
import { tokenizeText } from '../language/tokens.js';
import { readLocalTerms } from './readLocalTerms.js';

const MAX_QUESTION_LENGTH = 160;
const MAX_SEARCH_TERM_COUNT = 5;
const METRIC_TAGS = ['visits', 'reports', 'offers'];
const PAST_TAGS = ['done', 'goal', 'weeklyGoal', 'progress', ...METRIC_TAGS];
const QUESTION_TAGS = ['questionWord', 'request', 'auxiliary', 'count', 'taskHint', 'progress'];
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

const isWeek = (period) => Boolean(period?.name?.endsWith('Week'));

function isTaskQuestion({ hasTag, isQuestion, isFuture, period, tags }) {
  if (hasTag('taskNoun', 'overdue')) return true;
  if (hasTag('taskState')) return isQuestion || period !== null;
  // The remaining words are ambiguous, so each needs a second sign.
  if (!isQuestion || (tags[0] === 'request' && !hasTag('questionWord'))) return false;
  if (hasTag('done')) return hasTag('questionWord', 'firstPerson');
  if (hasTag('late')) return hasTag('firstPerson');
  if (hasTag('taskHint')) return period !== null || hasTag('taskVerb', 'openState', 'next');
  if (tags.at(-1) === 'finalParticle') return hasTag('auxiliary');
  return hasTag('openState', 'next') || (isFuture && !hasTag('searchPrefix', 'count'));
}

function isActivityQuestion({ hasTag, period, tags, isFuture }) {
  if (isFuture || hasTag('overdue', 'late', 'next', 'openState')) return false;
  if (hasTag('weeklyGoal')) return true;
  if (hasTag('taskState') && !hasTag('firstPerson')) return false;
  if (hasTag(...METRIC_TAGS))
    return hasTag('count', 'goal', 'progress') || (tags[0] === 'possessive' && isWeek(period));
  // Goals are weekly, so "my target this month" is about revenue.
  if (hasTag('goal')) return isWeek(period) || (period === null && hasTag('firstPerson', 'possessive', 'progress'));
  return isWeek(period) && (hasTag('progress') || tags.join(' ') === 'questionWord auxiliary possessive period');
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
    if (hasTag('streakDetail')) return null;
    if (hasTag('tough') && !hasTag('commandVerb')) return { topic: 'toughJob' };
    if (!hasTag('taskNoun') && isActivityQuestion(features)) {
      const metrics = METRIC_TAGS.filter((metric) => hasTag(metric));
      return { topic: 'activity', metrics: metrics.length > 0 ? metrics : METRIC_TAGS, period };
    }
  } else if (!hasTag('taskNoun', 'taskState', 'overdue') && features.tags.at(-1) !== 'finalParticle') return null;
  if (hasTag('commandVerb', 'goal', ...METRIC_TAGS) || !isTaskQuestion(features)) return null;
  return { topic: 'tasks', filter: getTaskFilter(features), period, searchText };
}

/** Combines the time expressions: "Friday next week" is one day, "today and tomorrow" or "by Friday" a span. */
function combinePeriods(terms, today) {
  const periodTerms = terms.filter(({ period }) => period);
  if (periodTerms.length === 0) return terms.find(({ defaultPeriod }) => defaultPeriod)?.defaultPeriod ?? null;
  const week = periodTerms.find(({ period }) => isWeek(period))?.period;
  const weekdays = periodTerms.flatMap(({ weekday }) => weekday ?? []);
  const dates =
    week && weekdays.length > 0
      ? weekdays.map((weekday) => addDays(week.startDate, weekday - 1))
      : periodTerms.flatMap(({ period }) => [period.startDate, period.endDate]);
  const startsToday = terms.some(({ tag, startIndex }) => tag === 'until' && startIndex < periodTerms[0].startIndex);
  if (periodTerms.length === 1 && !startsToday) return periodTerms[0].period;
  const sortedDates = (startsToday ? [today, ...dates] : dates).sort();
  return { startDate: sortedDates[0], endDate: sortedDates.at(-1) };
}

function readFeatures(text, { lang, today }, isPast) {
  const tokens = tokenizeText(text).filter(({ value }, index, all) => value !== '-' || all[index + 1]?.type !== 'word');
  const terms = readLocalTerms(tokens, { lang, today, direction: isPast ? 'past' : 'future' });
  const tags = terms.map(({ tag }) => tag).filter((tag) => tag !== 'filler');
  const hasTag = (...candidates) => candidates.some((tag) => tags.includes(tag));
  if (!isPast && hasTag(...PAST_TAGS)) return readFeatures(text, { lang, today }, true);

  const searchText = hasTag('unknown') ? readSearchText(text, tokens, terms) : null;
  if ((hasTag('unknown') && searchText === null) || hasTag('lastDays', 'dayUnit')) return null;
  // "I have a task for tomorrow" is a statement.
  if (terms[0]?.tag === 'firstPerson') return null;
  const period = combinePeriods(terms, today);
  const isFuture = period !== null && period.startDate > today;
  return { tags, hasTag, period, isFuture, searchText, isQuestion: QUESTION_TAGS.includes(tags[0]) };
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
      ['questionWord', 'request', 'count'].includes(tags[0]) && (period !== null || hasTag('weeklyGoal', 'tough'));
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
