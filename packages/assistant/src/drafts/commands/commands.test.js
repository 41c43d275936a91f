import { describe, expect, it } from 'vitest';
import { runDictation } from '../../../../../test/support/drafts.js';
import { isDraftCommand } from './readCommand.js';

const REPORT = { id: 'turn-1', text: 'Visited Kettleby. Post the swatches by Friday.' };

describe('commands on an open draft', () => {
  it('are explained after the summary', async () => {
    expect((await runDictation(REPORT)).reply.speechText).toBe(
      'Visit to Kettleby Hotels plc, today. One task: Post the swatches, 19 March 2027 at 09:00. Say “save”, or tell me what to change.',
    );
  });

  it.each([
    ['Save.', { type: 'saveDraft', acceptedTaskIds: ['turn-1.task1'] }],
    ['ja bitte speichern', { type: 'saveDraft', acceptedTaskIds: ['turn-1.task1'] }],
    ['save it without the tasks', { type: 'saveDraft', acceptedTaskIds: [] }],
    ['no, discard that', { type: 'discardDraft' }],
    ['Entwurf verwerfen', { type: 'discardDraft' }],
  ])('"%s" closes it', async (text, clientAction) => {
    expect((await runDictation([REPORT, text])).reply).toMatchObject({ clientAction, context: { draft: null } });
  });

  it('ask for the customer before saving', async () => {
    const { reply } = await runDictation(['It went well.', 'save']);
    expect([reply.outcome, reply.clientAction, reply.context.draft.record.body]).toEqual([
      'clarify',
      undefined,
      'It went well.',
    ]);
  });

  it('read the body back without changing the draft', async () => {
    const { record, reply } = await runDictation([REPORT, 'read it back']);
    expect(record).toBeUndefined();
    expect(reply.speechText).toContain('Visited Kettleby.');
  });

  it.each([
    'They want to save money',
    'they discard the old towels',
    'new offer needed by Friday',
    'next visit on Tuesday',
  ])('are content in "%s"', async (text) => {
    const { record, reply } = await runDictation([REPORT, text]);
    expect([record.id, reply.clientAction]).toEqual(['turn-1', undefined]);
    expect(record.body.toLowerCase()).toContain(text.toLowerCase());
  });
});

describe('switching the scenario', () => {
  it('drafts in the same turn and names the unsaved draft', async () => {
    const { record, reply } = await runDictation([REPORT, 'New offer for Green Otter, 3 stools at 30 euros']);
    expect(record).toMatchObject({ type: 'offer', customer: 'Green Otter Roasters Ltd', amount: 90 });
    expect(reply.clientAction).toEqual({ type: 'switchScenario', scenario: 'offer' });
    expect(reply.speechText).toContain('“Visit to Kettleby Hotels plc” is not saved yet');
  });

  it('keeps the draft on the way back to questions', async () => {
    const { reply } = await runDictation([REPORT, 'back to questions']);
    expect([reply.clientAction.scenario, reply.context.draft.record.id]).toEqual(['question', 'turn-1']);
  });

  it.each([[['new report', 'Nobody was in.']], [['Visited Green Otter, nobody was in.']]])(
    'starts another report after %j',
    async (turns) => {
      expect((await runDictation([REPORT, ...turns])).record.body).toBe(turns.at(-1));
    },
  );
});

describe('without a draft', () => {
  it.each(['question', 'report', 'offer'])('"remind me" accepts a task in the %s scenario', async (scenario) => {
    const { record, tasks, reply } = await runDictation('remind me to ring Kettleby tomorrow', { scenario });
    expect([record, tasks]).toMatchObject([undefined, [{ title: 'Ring Kettleby', customer: 'Kettleby Hotels plc' }]]);
    expect(reply.clientAction).toEqual({ type: 'acceptTasks', acceptedTaskIds: [tasks[0].id] });
  });

  it.each([
    'Revenue by customer?',
    'Remind me what revenue was last year',
    'Create a report of revenue by customer',
    'Neue Kunden letztes Jahr',
  ])('"%s" stays a sales question', async (text) => {
    const { record, tasks, reply } = await runDictation(text, { scenario: 'question' });
    expect([record, tasks, reply.clientAction, reply.context.draft]).toEqual([undefined, [], undefined, undefined]);
  });
});

it('recognises an utterance that is only a command', () => {
  expect(
    ['save it', 'nein', 'new offer', 'save the date', 'done'].map((text) => isDraftCommand(text, { lang: 'en' })),
  ).toEqual([true, true, true, false, false]);
});
