import { describe, expect, it } from 'vitest';
import { runDictation } from '../../../../../test/support/drafts.js';

const OFFER = 'Kettleby: 200 hinges at 2 euros and 10 stools at 30 euros, 5% off.';
const REPORT = 'Visited Kettleby. They want 4% off. Post the swatches by Friday. Ring Moira on Monday at 3 pm.';

describe('a later turn on an offer', () => {
  it.each([
    ['make it ten percent', 630],
    ['make it 250', 760],
    ['not 10, 20', 950],
    ['the stools are 27.50', 641.25],
    ['mach 400 draus', 1045],
    ['the stools are 200 in total', 570],
    ['no discount', 700],
    ['remove the stools', 380],
    ['add 2 tables at 150 euros', 950],
  ])('"%s" gives %d', async (text, amount) => {
    expect(
      (await runDictation([OFFER, { text, lang: text.startsWith('mach') ? 'de' : 'en' }], { scenario: 'offer' })).record
        .amount,
    ).toBe(amount);
  });

  it('asks when a figure could replace more than one', async () => {
    const { record, reply } = await runDictation([OFFER, 'make it 20'], { scenario: 'offer' });
    expect([record, reply.outcome, reply.context.draft.record.amount]).toEqual([undefined, 'clarify', 665]);
  });

  it('respects a manual edit of the record', async () => {
    const { draft } = (await runDictation(OFFER, { scenario: 'offer' })).reply.context;
    const record = {
      ...draft.record,
      title: 'Lobby',
      lineItems: [{ description: 'Bench', quantity: 2, unitPrice: 500 }],
    };
    const turns = [
      { text: 'make it ten percent', context: { draft: { ...draft, record } } },
      'the customer was Green Otter',
    ];
    expect((await runDictation(turns, { scenario: 'offer' })).record).toMatchObject({
      id: record.id,
      title: 'Lobby',
      amount: 900,
      customer: 'Green Otter Roasters Ltd',
    });
  });
});

describe('a later turn on a report', () => {
  it('changes the customer in the record, its body and its tasks, and keeps the ids', async () => {
    const { record, tasks } = await runDictation([{ text: REPORT, id: 'turn-1' }, 'der Kunde war Quellhorst']);
    expect(record).toMatchObject({ id: 'turn-1', title: 'Visit to Quellhorst Anlagenbau AG' });
    expect(record.body).toContain('Visited Quellhorst Anlagenbau AG.');
    expect(tasks).toMatchObject(
      ['turn-1.task1', 'turn-1.task2'].map((id) => ({ id, customer: 'Quellhorst Anlagenbau AG' })),
    );
  });

  it.each([
    ['the visit was yesterday', { date: '2027-03-16' }],
    ['Title: Spring round', { title: 'Spring round' }],
    ['make it six percent', { body: expect.stringContaining('They want 6% off.') }],
    ['add that they are hiring', { body: expect.stringContaining('They want 4% off. They are hiring.') }],
    ['ergänze, dass sie im Mai umziehen', { body: expect.stringContaining('Sie ziehen im Mai um.') }],
    ['replace swatches with towels', { body: expect.stringContaining('Post the towels') }],
    [
      'the customer is very happy',
      { customer: 'Kettleby Hotels plc', body: expect.stringContaining('is very happy.') },
    ],
  ])('applies "%s"', async (text, fields) => {
    expect((await runDictation([REPORT, text])).record).toMatchObject(fields);
  });

  it.each([
    ['move Moira to Thursday', ['2027-03-19 09:00', '2027-03-18 15:00']],
    ['delete the first task', ['2027-03-22 15:00']],
    ['remind me to park elsewhere', ['2027-03-19 09:00', '2027-03-22 15:00', null]],
  ])('emits the whole task list after "%s"', async (text, dueTimes) => {
    expect((await runDictation([REPORT, text])).tasks.map(({ due }) => due)).toEqual(dueTimes);
  });

  it('treats an invalid draft in the context as absent', async () => {
    const { record } = await runDictation({
      text: 'Visited Kettleby.',
      id: 'turn-9',
      context: { draft: { record: 7 } },
    });
    expect(record).toMatchObject({ id: 'turn-9', body: 'Visited Kettleby.' });
  });

  it('refuses more text than fits into a draft and keeps the draft', async () => {
    const text = 'They like the towels. '.repeat(800).trim();
    const { reply } = await runDictation([text, text]);
    expect([reply.outcome, reply.context.draft.record.body]).toEqual(['unsupported', text]);
  });
});
