import { escapeMarkdown } from '@roadlark/assistant/language';
import { countActivities, readGoals } from '../db/repositories/goalRepository';
import { getPeriodInstants } from '../domain/localCalendar';
import { computeRings, listRecentWeeks } from '../domain/weeklyGoals';
import { formatPeriodPhrase } from './dueLabels';
import { readToughJob } from './taskViews';

/** Gives the counts of a period, and for this week and last week compares them with the current goals. */
export async function answerActivityQuestion(database, question, time, locale) {
  const { t } = locale;
  const period = question.period ?? { ...listRecentWeeks(time, 1)[0], name: 'thisWeek' };
  const counts = await countActivities(database, getPeriodInstants(period, time.timeZone));
  const rings = computeRings(counts, await readGoals(database)).filter(({ metric }) =>
    question.metrics.includes(metric),
  );
  const hasGoals = ['thisWeek', 'lastWeek'].includes(period.name);

  const lines = rings.map(({ metric, count, target }) => {
    const amount = t(`dashboard:counts.${metric}`, { count });
    const status = t(count >= target ? 'answers.goalReached' : `answers.goalOpen.${period.name}`, {
      count: target - count,
      target,
    });
    return { amount, suffix: hasGoals ? `, ${status}` : '' };
  });
  const heading = t('answers.activity', { period: formatPeriodPhrase(period, time, locale) });
  return {
    text: `${heading}\n\n${lines.map(({ amount, suffix }) => `- **${amount}**${suffix}`).join('\n')}`,
    speechText: `${heading} ${lines.map(({ amount, suffix }) => `${amount}${suffix}.`).join(' ')}`,
  };
}

export async function answerToughJobQuestion(database, _question, time, { t }) {
  const { task, candidate, isCompletedToday } = await readToughJob(database, time);
  if (task) return { text: t('answers.toughJob', { title: escapeMarkdown(task.title) }) };
  const proposal = candidate && t('answers.toughProposal', { title: escapeMarkdown(candidate.title) });
  return {
    text: [t(isCompletedToday ? 'tough.completedToday' : 'answers.noToughJob'), proposal].filter(Boolean).join(' '),
  };
}

export async function answerStreakQuestion(database, _question, time, { t }) {
  const { streak, isCompletedToday } = await readToughJob(database, time);
  const sentences = [
    t('answers.streak', { count: streak.current }),
    streak.best > 0 && t('answers.bestStreak', { count: streak.best }),
    !isCompletedToday && t(streak.current > 0 ? 'answers.keepStreak' : 'answers.startStreak'),
  ];
  return { text: sentences.filter(Boolean).join(' ') };
}
