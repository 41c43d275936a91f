import { useTranslation } from 'react-i18next';
import { readCurrentTime } from '../../../domain/localCalendar';
import { useServices } from '../../../runtime/RuntimeContext';
import { formatInstant } from '../../../tasks/dueLabels';

/** Returns the `title`, `goal` and start `time` of a stored session in the interface language. */
export function useSessionLabels({ kind, persona, goal, startedAt }) {
  const { t, i18n } = useTranslation('coaching');
  const time = formatInstant(startedAt, readCurrentTime(useServices().clock), { t, lang: i18n.language });
  if (kind === 'live') return { title: t('live.title'), goal: null, time };
  return { title: t(`personas.${persona}.title`), goal: t(`goals.${goal}.title`), time };
}
