import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { startTaskRuntime } from '../../../test/support/tasks';
import { tasks as taskTable } from '../db/tables/tasks';
import { computeReminders } from '../domain/reminderSchedule';

describe('task service', () => {
  it('creates a suggested task once and keeps later edits', async () => {
    const { tasks, readSectionTitles } = await startTaskRuntime();
    const suggestions = [{ id: 's1', title: 'Send samples', dueAt: '2027-03-19T09:00:00+01:00', customer: null }];
    const origin = { source: 'report', sourceId: 'record-1' };
    expect(await tasks.createTasks(suggestions, origin)).toMatchObject([
      { ...origin, dueAt: '2027-03-19T08:00:00.000Z' },
    ]);
    await tasks.updateTask('s1', { title: ' Send two\nsamples ' });
    expect(await tasks.createTasks(suggestions, origin)).toEqual([]);
    expect(await readSectionTitles()).toEqual({ upcoming: ['Send two samples'] });
  });

  it.each([{ title: '  ' }, { title: 'x'.repeat(141) }, { dueAt: 'Friday' }])(
    'rejects %j and keeps the task',
    async (fields) => {
      const { tasks, addTask, readSectionTitles } = await startTaskRuntime();
      await addTask('Call');
      await expect(tasks.updateTask('Call', fields)).rejects.toMatchObject({ code: 'VALIDATION_FAILED' });
      expect(await readSectionTitles()).toEqual({ upcoming: ['Call'] });
    },
  );

  it('has the database refuse a second tough job', async () => {
    const { runtime, addTask } = await startTaskRuntime();
    await Promise.all([addTask('First'), addTask('Second')]);
    const error = await runtime.database
      .update(taskTable)
      .set({ isTough: true })
      .catch((cause) => cause);
    expect(error.cause.message).toMatch(/UNIQUE constraint failed/);
  });

  it('keeps reminders, sections and the tough job consistent after any sequence of operations', async () => {
    const toInstant = (minuteCount) => new Date(Date.now() + minuteCount * 60_000).toISOString();
    const OPERATIONS = {
      save: ({ addTask }, id, minuteCount) => addTask(id, { dueAt: toInstant(minuteCount) }),
      saveTough: ({ addTask }, id) => addTask(id, { isTough: true }),
      clearDueDate: ({ tasks }, id) => tasks.updateTask(id, { dueAt: null }),
      rename: ({ tasks }, id, number) => tasks.updateTask(id, { title: `Task ${number}` }),
      setTough: ({ tasks }, id, number) => tasks.setTough(id, number % 2 === 0),
      complete: ({ tasks }, id) => tasks.completeTask(id),
      reopen: ({ tasks }, id, number) => tasks.reopenTask(id, { isUndo: number % 2 === 0 }),
      snooze: ({ tasks }, id) => tasks.snoozeTask(id),
      delete: async (phone, id) => (phone.deletedTask = await phone.tasks.deleteTask(id)),
      restore: async ({ tasks, deletedTask }) => deletedTask && tasks.restoreTask(deletedTask),
      advance: ({ advanceTo }, _id, minuteCount) => advanceTo(toInstant(Math.abs(minuteCount))),
    };
    const operation = fc.tuple(
      fc.constantFrom(...Object.keys(OPERATIONS)),
      fc.constantFrom('a', 'b', 'c'),
      fc.integer({ min: -60, max: 3000 }),
    );
    const summarizeReminders = (reminders) =>
      reminders.map(({ id, title, fireAt, dailyTime }) => `${id} ${title} ${fireAt ?? dailyTime}`).sort();

    const property = fc.asyncProperty(fc.array(operation, { minLength: 15, maxLength: 25 }), async (operations) => {
      const phone = await startTaskRuntime('2027-03-26T09:00:00Z');
      for (const [name, id, number] of operations) {
        await OPERATIONS[name](phone, id, number).catch(({ code }) =>
          expect(['NOT_FOUND', 'VALIDATION_FAILED']).toContain(code),
        );
        const rows = await phone.runtime.database.select().from(taskTable);
        const expectedReminders = computeReminders(rows, { now: phone.readTime().now, toughReminderTime: '08:30' });
        expect(summarizeReminders(await phone.listPending())).toEqual(summarizeReminders(expectedReminders));
        expect(rows.filter(({ isTough }) => isTough).length).toBeLessThanOrEqual(1);
        expect(
          Object.values(await phone.readSectionTitles())
            .flat()
            .sort(),
        ).toEqual(rows.map(({ title }) => title).sort());
      }
      await phone.runtime.stop();
    });
    await fc.assert(property, { seed: 20270317, numRuns: 25 });
  });
});
