import { describe, expect, it, vi } from 'vitest';
import { startTaskRuntime } from '../../../test/support/tasks';
import { writeGoals } from '../db/repositories/goalRepository';
import { activities } from '../db/tables/records';
import { updateSettings } from '../redux/slices/settingsSlice';

async function startPhone(assistantLang = 'en') {
  const phone = await startTaskRuntime();
  phone.runtime.store.dispatch(updateSettings({ assistantLang }));
  await phone.addTask('Send price list', { dueAt: '2027-03-16T13:00:00Z' });
  await phone.addTask('Call *back*', { dueAt: '2027-03-17T14:30:00Z', customer: 'Bäckerei Okonkwo' });
  await phone.addTask('Pack samples', { dueAt: '2027-03-18T08:00:00Z' });
  return { ...phone, sendText: (text) => phone.runtime.conversation.sendText({ text }) };
}

describe('local answers', () => {
  it("list today's tasks without consent or a transport, and keep their text literal", async () => {
    const { runtime, sendText } = await startPhone();
    const sendEvent = vi.spyOn(runtime.assistant, 'sendEvent');
    expect(await sendText("What's due today?")).toMatchObject({
      text: 'You have one open task today:\n\n- **Call \\*back\\*** · Today, 15:30 · Bäckerei Okonkwo\n\nOne earlier task is overdue.',
      speechText:
        'You have one open task today: Call *back*, Today, 15:30, Bäckerei Okonkwo. One earlier task is overdue.',
    });
    expect((await sendText('And on Friday?')).text).toBe('You have no open tasks on 19 March 2027.');
    expect(sendEvent).not.toHaveBeenCalled();
  });

  it.each([
    ['de', 'Was steht morgen an?', 'Sie haben morgen eine offene Aufgabe: Pack samples, Morgen, 09:00.'],
    ['de', 'What is overdue today?', 'Sie haben eine überfällige Aufgabe: Send price list, Gestern, 14:00.'],
    [
      'en',
      'Any tasks for baeckerei?',
      'You have one open task for “baeckerei”: Call *back*, Today, 15:30, Bäckerei Okonkwo.',
    ],
    ['en', 'What did I finish this week?', 'You completed no tasks this week.'],
    ['en', 'What is my tough job?', 'You have not set a tough job. My suggestion for the next one: Send price list'],
  ])('answer in %s: %s', async (lang, text, expectedSpeech) => {
    const { sendText } = await startPhone(lang);
    expect((await sendText(text)).speechText).toBe(expectedSpeech);
  });

  it('speak three tasks and count the rest', async () => {
    const { addTask, sendText } = await startPhone();
    await Promise.all([addTask('Expenses'), addTask('Brochures')]);
    const { text, speechText } = await sendText('Show my tasks');
    expect(text.match(/^- /gm)).toHaveLength(5);
    expect(speechText).toMatch(/^You have 5 open tasks: .+ Tomorrow, 09:00\. 2 more are on the Tasks tab\.$/);
  });

  it('compare the week with the goals', async () => {
    const { runtime, sendText, readTime } = await startPhone();
    await writeGoals(runtime.database, { visits: 5, reports: 1, offers: 2 });
    await runtime.database
      .insert(activities)
      .values(['visits', 'reports'].map((metric) => ({ id: metric, metric, occurredAt: readTime().now })));
    expect((await sendText('How is my week going?')).text.split('\n')).toEqual([
      'Your activity this week:',
      '',
      '- **1 visit**, 4 more to your goal of 5',
      '- **1 report**, goal of 1 reached',
      '- **0 offers**, 2 more to your goal of 2',
    ]);
  });

  it('give the streak', async () => {
    const { tasks, sendText, advanceTo } = await startPhone();
    await tasks.setTough('Pack samples', true);
    await tasks.completeTask('Pack samples');
    await advanceTo('2027-03-18T09:00:00Z');
    expect((await sendText("What's my streak?")).speechText).toBe(
      'Your streak is one day. Your best is 1. Finish a tough job today to keep it going.',
    );
  });
});
