import { beforeEach, expect, it } from 'vitest';
import { createFakePhoneServices } from '../../../test/fakes/phoneServices';
import { startTestRuntime } from '../../../test/support/phoneRuntime';
import { activities, records } from '../db/tables/records';
import { tasks } from '../db/tables/tasks';
import { findCurrentDraft } from '../domain/draftState';
import { readDraftState } from './draftSession';

const VISIT = 'I was at Brightmoor Bakery today. They liked the samples. I need to send the price list tomorrow.';
const OFFER = 'New offer for Tarnwick Garage: 20 oil filters at 7.50 euros each.';

let runtime;

const sendText = (text, scenario = 'report') => runtime.conversation.sendText({ text, scenario });
const listRows = (table) => runtime.database.select().from(table);
const listDrafts = async () => (await readDraftState(runtime.database)).drafts;

beforeEach(async () => {
  const clock = { now: () => new Date('2027-03-17T10:00:00Z'), getTimeZone: () => 'Europe/Berlin' };
  runtime = await startTestRuntime(createFakePhoneServices({ clock }));
  runtime.consent.setConsent('salesData', true);
  await sendText(VISIT);
});

it('files one record and no unaccepted task for a double tap on Save', async () => {
  const [draft] = await listDrafts();
  await Promise.all([runtime.draft.saveDraft(draft), runtime.draft.saveDraft(draft)]);
  expect(await listRows(records)).toMatchObject([{ customer: 'Brightmoor Bakery', revision: 1, dictatedText: VISIT }]);
  expect(await listRows(activities)).toMatchObject([{ metric: 'reports' }, { metric: 'visits' }]);
  expect(await listRows(tasks)).toEqual([]);
  expect(await listDrafts()).toEqual([]);
});

it('files the record and its tasks on "save", also after a restart', async () => {
  await runtime.stop();
  runtime = await startTestRuntime(runtime.services);
  await sendText('save');
  const [record] = await listRows(records);
  expect(await listRows(tasks)).toMatchObject([
    { dueAt: '2027-03-18T08:00:00.000Z', source: 'report', sourceId: record.id },
  ]);
  expect(await listDrafts()).toEqual([]);
});

it('keeps the draft and reports the failure when saving fails', async () => {
  await runtime.database.run(`CREATE TRIGGER fail BEFORE INSERT ON records BEGIN SELECT RAISE(ABORT, 'full'); END`);
  expect(await sendText('save')).toMatchObject({ type: 'error' });
  expect(await listDrafts()).toHaveLength(1);
  expect(await listRows(tasks)).toEqual([]);
});

it('can undo a spoken "discard"', async () => {
  const drafts = await listDrafts();
  await sendText('discard');
  expect(await listDrafts()).toEqual([]);
  await runtime.draft.undoDiscard();
  expect(await listDrafts()).toEqual(drafts);
});

it('returns to an unsaved report after the offer that interrupted it', async () => {
  for (const text of [OFFER, 'save', 'save']) await sendText(text);
  expect(await listRows(records)).toMatchObject([{ type: 'offer', amount: 150 }, { type: 'report' }]);
});

it('leaves the older draft alone when the newer one is closed during a "discard" turn', async () => {
  await sendText(OFFER);
  const [, sentDraft] = await listDrafts();
  await runtime.draft.saveDraft(sentDraft);
  const doneEvent = { type: 'assistant_done', replyTo: 'turn', context: {}, clientAction: { type: 'discardDraft' } };
  await runtime.draft.applyTurn({ events: [doneEvent], sessionId: 'session', ownerKey: null, sentDraft });
  expect(await listDrafts()).toMatchObject([{ record: { type: 'report' } }]);
});

it('applies a correction to a task that was already accepted', async () => {
  const [draft] = await listDrafts();
  await runtime.tasks.createTasks(draft.tasks, { source: 'report', sourceId: draft.record.id });
  await sendText('The customer was Quillfeather Books');
  expect(await listRows(tasks)).toMatchObject([{ customer: 'Quillfeather Books' }]);
});

it('creates a reminder from a question without touching the draft', async () => {
  await sendText('Remind me to book the hotel tomorrow', 'question');
  expect(await listRows(tasks)).toMatchObject([{ title: 'Book the hotel', source: 'conversation' }]);
  expect(await listDrafts()).toMatchObject([{ tasks: [{ title: 'Send the price list' }] }]);
});

it('continues the draft of a workspace there and in demo mode, but in no other workspace', () => {
  const draft = { ownerKey: 'a' };
  expect(['a', null, 'b'].map((ownerKey) => findCurrentDraft({ drafts: [draft] }, ownerKey))).toEqual([
    draft,
    draft,
    undefined,
  ]);
});
