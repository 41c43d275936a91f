import { toLocalDateTime } from '@roadlark/protocol';
import { analyzeDictation } from '../analyzeDictation.js';
import { resolveDueAt } from '../time/resolveDueAt.js';
import { combineDueTokens } from './dueTimes.js';
import { formatTaskTitle } from './taskTitle.js';

export const MAX_TASK_COUNT = 30;
// An id has at most 100 characters.
const MAX_ID_PREFIX_LENGTH = 90;

export const createTaskId = (event, index) => `${event.id.slice(-MAX_ID_PREFIX_LENGTH)}.task${index + 1}`;

/** Converts the tasks of an analysed dictation to the protocol's task suggestions. */
export function createTaskSuggestions({ tasks, vocabulary }, { event, customer }) {
  const suggestionsByContent = new Map();
  for (const task of tasks) {
    const title = formatTaskTitle(task, vocabulary);
    const time = combineDueTokens(task.dueTokens);
    const dueAt = time && resolveDueAt(time, event);
    if (title && suggestionsByContent.size < MAX_TASK_COUNT)
      suggestionsByContent.set(`${title} ${dueAt}`, { title, dueAt, customer });
  }
  return Array.from(suggestionsByContent.values(), (fields, index) => ({ id: createTaskId(event, index), ...fields }));
}

/** Returns the speaker's open actions in `text` as task suggestions, with dates relative to the client `event`. */
export function extractTaskSuggestions(text, { event, customer = null }) {
  const today = toLocalDateTime(event.createdAt, event.timeZone).date;
  return createTaskSuggestions(analyzeDictation(text, { lang: event.lang, today, type: 'report' }), {
    event,
    customer,
  });
}
