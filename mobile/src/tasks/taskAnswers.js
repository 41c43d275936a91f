import { escapeMarkdown, foldText } from '@roadlark/assistant/language';
import { listTasks } from '../db/repositories/taskQueryRepository';
import { getPeriodInstants } from '../domain/localCalendar';
import { getSectionFilters } from '../domain/taskSections';
import { formatInstant, formatPeriodPhrase } from './dueLabels';

const MAX_LISTED_COUNT = 10;
const MAX_SPOKEN_COUNT = 3;

function buildTaskFilter({ filter, period }, time) {
  const range = period && getPeriodInstants(period, time.timeZone);
  const futureStart = getSectionFilters(time).overdue.endAt;
  if (filter === 'done') return { status: 'done', ...range };
  if (range) return { status: 'open', ...range };
  if (filter === 'overdue') return { status: 'open', endAt: futureStart };
  return { status: 'open', includesUndated: true, startAt: filter === 'next' ? futureStart : undefined };
}

async function findTasks(database, filter, searchText, limit) {
  if (!searchText) return listTasks(database, filter, limit);
  const foldedText = foldText(searchText);
  const { items } = await listTasks(database, filter);
  const matches = items.filter(({ title, customer }) => foldText(`${title}\n${customer ?? ''}`).includes(foldedText));
  return { items: matches.slice(0, limit), totalCount: matches.length };
}

/** Answers a `tasks` question of `parseLocalQuestion`. `locale` is `{ t, lang }`. */
export async function answerTaskQuestion(database, question, time, locale) {
  const { t } = locale;
  const { filter, searchText } = question;
  // "What is overdue today?" asks about every overdue task, not only about those that fell due today.
  const period = filter === 'overdue' && question.period?.endDate >= time.today ? null : question.period;
  const taskFilter = buildTaskFilter({ filter, period }, time);
  const { items, totalCount } = await findTasks(
    database,
    taskFilter,
    searchText,
    filter === 'next' ? MAX_SPOKEN_COUNT : MAX_LISTED_COUNT,
  );

  const includesToday = !period || (period.startDate <= time.today && time.today <= period.endDate);
  const mayOmitOverdue = filter !== 'done' && includesToday && taskFilter.startAt;
  const earlierTasks =
    mayOmitOverdue && (await findTasks(database, { status: 'open', endAt: taskFilter.startAt }, searchText, 0));
  const overdueNote = earlierTasks?.totalCount > 0 && t('answers.alsoOverdue', { count: earlierTasks.totalCount });

  function composeAnswer(maxCount, escapeText, joinItems) {
    const scopes = [
      period && formatPeriodPhrase(period, time, locale),
      searchText && t('answers.search', { text: escapeText(searchText) }),
    ];
    const scope = scopes.map((text) => (text ? ` ${text}` : '')).join('');
    const listedItems = items.slice(0, maxCount).map((task) => {
      const instant = task.completedAt ?? task.dueAt;
      const customer = !task.title.includes(task.customer) && task.customer;
      return {
        title: escapeText(task.title),
        details: [instant && formatInstant(instant, time, locale), customer].filter(Boolean).map(escapeText),
      };
    });
    const remainder = totalCount > listedItems.length && t('answers.more', { count: totalCount - listedItems.length });
    return [
      t(`answers.${filter}`, { count: totalCount, scope }),
      joinItems(listedItems),
      [remainder, overdueNote].filter(Boolean).join(' '),
    ].filter(Boolean);
  }

  const joinWritten = (list) => list.map(({ title, details }) => [`- **${title}**`, ...details].join(' · ')).join('\n');
  const joinSpoken = (list) => list.map(({ title, details }) => `${[title, ...details].join(', ')}.`).join(' ');
  return {
    text: composeAnswer(MAX_LISTED_COUNT, escapeMarkdown, joinWritten).join('\n\n'),
    speechText: composeAnswer(MAX_SPOKEN_COUNT, String, joinSpoken).join(' '),
  };
}
