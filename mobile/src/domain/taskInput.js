import { addDays, getNextWeekday } from '@roadlark/assistant/language/dates';
import { LIMITS, dateTimeSchema, toInstant, toLocalDateTime } from '@roadlark/protocol';
import { z } from 'zod';

const TASK_LIMITS = { title: LIMITS.taskTitleLength, customer: 300, note: 20_000 };

const MORNING_TIME = '09:00';
const EVENING_TIME = '18:00';
const LAST_TIME_FOR_EVENING = '17:00';
const MINUTE_MS = 60_000;

const createOptionalTextSchema = (maxLength) =>
  z
    .string()
    .trim()
    .max(maxLength)
    .nullable()
    .transform((text) => text || null);

export const taskInputSchema = z.object({
  title: z
    .string()
    .trim()
    .min(1, 'tasks:form.titleRequired')
    .max(TASK_LIMITS.title, 'tasks:form.titleTooLong')
    .transform((title) => title.replace(/\s+/g, ' ')),
  dueAt: dateTimeSchema
    .transform((instant) => new Date(instant).toISOString())
    .nullable()
    .optional(),
  customer: createOptionalTextSchema(TASK_LIMITS.customer).optional(),
  note: createOptionalTextSchema(TASK_LIMITS.note).optional(),
});

/** Returns the columns that change when `input` is applied to `task`. A later due date counts as a postponement. */
export function computeTaskChanges(task, input) {
  if (input.dueAt === undefined || input.dueAt === task.dueAt) return input;
  const isPostponed = task.dueAt !== null && input.dueAt !== null && input.dueAt > task.dueAt;
  return { ...input, snoozedUntil: null, postponeCount: task.postponeCount + Number(isPostponed) };
}

/** Returns the form's shortcuts as `{ name, dueAt }`, all in the future and all different. */
export function listQuickDueDates({ now, today, timeZone }) {
  const tomorrow = addDays(today, 1);
  const hasEvening = toLocalDateTime(now, timeZone).time < LAST_TIME_FOR_EVENING;
  return [
    { name: 'inOneHour', dueAt: new Date((Math.floor(Date.parse(now) / MINUTE_MS) + 60) * MINUTE_MS).toISOString() },
    hasEvening && { name: 'thisEvening', dueAt: toInstant({ date: today, time: EVENING_TIME }, timeZone) },
    { name: 'tomorrow', dueAt: toInstant({ date: tomorrow, time: MORNING_TIME }, timeZone) },
    { name: 'nextWeek', dueAt: toInstant({ date: getNextWeekday(tomorrow, 1), time: MORNING_TIME }, timeZone) },
  ].filter(Boolean);
}
