import { toLocalDateTime } from '@roadlark/protocol';
import { formatDate } from '../../language/format.js';
import { updateRecord } from '../draftState.js';
import { capitalizeText } from '../text/tokenLists.js';
import { resolveDueAt } from '../time/resolveDueAt.js';
import { UNCLEAR_EDIT, filterTargets, listTargetWords, reviseBody } from './readEdit.js';

/** Rewrites the one mention of `oldDate` in a report's body; with several, it is unknown which one is meant. */
function reviseDate({ body }, oldDate, newDate, { lang }, options) {
  const isOldDate = ({ time }) => [time?.pastDate, time?.futureDate].includes(oldDate);
  const formatMention = ({ time, raw }) => {
    const preposition = { en: { deadline: 'by', point: 'on' }, de: { deadline: 'bis', point: 'am' } }[lang][
      time.role === 'deadline' ? 'deadline' : 'point'
    ];
    const text = `${preposition} ${formatDate(newDate, { lang, isLong: true })}`;
    return /^(On|By|Am|Bis|To|Ye|Ge|He|Mor)/.test(raw) ? capitalizeText(text) : text;
  };
  return oldDate === newDate
    ? body
    : reviseBody(body, { isOldValue: isOldDate, formatValue: formatMention, maxCount: 1 }, options);
}

/** Applies "the visit was yesterday". */
export function editRecordDate(draft, edit, { options }) {
  const { tokens, values, vocabulary } = edit;
  const { time } = values.length === 1 ? values[0] : {};
  const isAboutRecord = vocabulary.dateEditCues.occursIn(tokens)
    ? !vocabulary.taskWords.occursIn(tokens)
    : time?.pastDate && !time.futureDate;
  const date = time?.pastDate ?? time?.futureDate;
  if (!date || !isAboutRecord || listTargetWords(edit, [vocabulary.dateEditWords]).length > 0) return null;
  const body =
    draft.record.date === options.today
      ? draft.record.body
      : reviseDate(draft.record, draft.record.date, date, vocabulary, options);
  return updateRecord(draft, { date, body });
}

/** Keeps the day when only a time is said, and a spoken time of day when only a day is said. */
function rescheduleTask(draft, task, time, { vocabulary }, { event, options }) {
  const previous = task.dueAt && toLocalDateTime(task.dueAt, event.timeZone);
  const dayPart = time.dayPart ?? (!time.clock && previous?.date > options.today ? previous.time : undefined);
  const dueAt = resolveDueAt({ ...time, dayPart, futureDate: time.futureDate ?? previous?.date }, event);
  const body = previous
    ? reviseDate(draft.record, previous.date, toLocalDateTime(dueAt, event.timeZone).date, vocabulary, options)
    : draft.record.body;
  return {
    ...updateRecord(draft, { body }),
    tasks: draft.tasks.map((other) => (other === task ? { ...task, dueAt } : other)),
  };
}

/** Applies "move the call to Friday" and "remove the second task". */
export function editTasks(draft, edit, context) {
  const { tokens, values, oldValue, position, vocabulary } = edit;
  const { taskWords, removalCues, removalWords, allWords, changeVerbs, dateEditCues } = vocabulary;
  const words = listTargetWords(edit, [taskWords, removalWords, allWords, dateEditCues]);
  const hasOldDate = ({ dueAt }) =>
    !oldValue || (dueAt && toLocalDateTime(dueAt, context.event.timeZone).date === oldValue.time?.futureDate);
  const tasks = filterTargets(draft.tasks, ({ title }) => title, words, position).filter(hasOldDate);
  const namesTask = taskWords.occursIn(tokens);
  if (
    values.length === 0 &&
    removalCues.occursIn(tokens) &&
    (namesTask || (words.length > 0 && tasks.length > 0 && removalWords.occursIn(tokens)))
  ) {
    const isClear = tasks.length === 1 || (tasks.length > 1 && allWords.occursIn(tokens));
    return isClear ? { ...draft, tasks: draft.tasks.filter((task) => !tasks.includes(task)) } : UNCLEAR_EDIT;
  }
  const { time } = values.length === 1 ? values[0] : {};
  if (!time || (time.hasDay && !time.futureDate)) return null;
  if (tasks.length === 1) return rescheduleTask(draft, tasks[0], time, edit, context);
  return (tasks.length > 1 || words.length === 0) && changeVerbs.occursIn(tokens) ? UNCLEAR_EDIT : null;
}
