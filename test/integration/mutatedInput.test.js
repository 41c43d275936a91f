import { createDemoSalesSource } from '@roadlark/assistant';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readTestFile } from '../support/sales.js';
import { runConversation } from '../support/turns.js';

const RUN_OPTIONS = { seed: 20_270_107, numRuns: 200 };
const sources = { salesSource: createDemoSalesSource({ today: '2027-03-17' }) };

/** Each has a scenario, the turn that builds a context and the turns that can follow it. */
const CONVERSATIONS = [
  [
    'question',
    'Top 3 customers for Coffee in 2026',
    ['and last year?', 'by month', 'what about profit', 'their share'],
  ],
  ['question', 'Revenue by region in 2026 versus 2025', ['only North', 'and the year before?', 'the worst one']],
  ['question', 'Revenue of Hotel last month', ['the first one', 'yes', 'Möwenkai']],
  ['report', 'Visited Hotel Möwenkai. I will call them on Friday.', ['make that next month', 'read it back', 'save']],
  ['offer', 'Offer for Hotel Möwenkai: 3 crates at 12 euros, 5% off', ['make it 4', 'valid for two weeks', 'save']],
  ['roleplay', 'What is your biggest problem with deliveries?', ['Can we meet on Friday?', { type: 'session_end' }]],
  ['live', 'That is too expensive. I will send an offer tomorrow.', ['I must ask my boss.', { type: 'session_end' }]],
];

function listNodes(value, path = []) {
  const entries = value !== null && typeof value === 'object' ? Object.entries(value) : [];
  return entries.flatMap(([key, child]) => [
    { path: [...path, key], value: child },
    ...listNodes(child, [...path, key]),
  ]);
}

function replaceNode(root, path, value) {
  const copy = structuredClone(root);
  path.slice(0, -1).reduce((node, key) => node[key], copy)[path.at(-1)] = value;
  return copy;
}

it.each(CONVERSATIONS)(
  'answers in scenario %s after "%s" with any edit of its context',
  async (scenario, text, nextTurns) => {
    const { context } = (await runConversation([text], sources, { scenario })).at(-1);
    const nodes = listNodes(context);
    const boundaryValues = [
      undefined,
      null,
      true,
      0,
      -1,
      0.5,
      1e21,
      '',
      'constructor',
      '0000-01-01',
      '9999-12-31',
      [],
      {},
    ];
    const property = fc.asyncProperty(
      fc.constantFrom(...nodes.map(({ path }) => path)),
      fc.oneof(fc.constantFrom(...boundaryValues), fc.constantFrom(...nodes.map(({ value }) => value))),
      fc.constantFrom(...nextTurns),
      async (path, value, nextTurn) => {
        const events = await runConversation([nextTurn], sources, {
          scenario,
          context: replaceNode(context, path, value),
        });
        expect(events.at(-1).type).toBe('assistant_done');
      },
    );
    await fc.assert(property, RUN_OPTIONS);
  },
);

/** Returns an arbitrary of `text` with up to four ranges replaced by one of `fragments` or by any Unicode text. */
function createEditedText(text, fragments) {
  const fragment = fc.oneof(
    fc.constantFrom('', '1e309', '__proto__', 'constructor', text, ...fragments),
    fc.string({ unit: 'binary' }),
  );
  const applyEdit = (editedText, [index, removedCount, insertedText]) =>
    editedText.slice(0, index) + insertedText + editedText.slice(index + removedCount);
  return fc
    .array(fc.tuple(fc.nat(text.length), fc.nat(12), fragment), { minLength: 1, maxLength: 4 })
    .map((edits) => edits.reduce(applyEdit, text));
}

it.each(CONVERSATIONS)(
  'answers in scenario %s to "%s" with any text inserted or removed',
  async (scenario, text, nextTurns) => {
    const fragments = [
      ...'"\'(*\\.,-%€\n\0\u0301\uD83DİẞΩ½',
      ' constructor ',
      ' 99999999999999999999 ',
      ' 31.02. ',
      ' 0 ',
    ];
    const property = fc.asyncProperty(
      createEditedText(text, fragments).filter((editedText) => editedText.trim() !== ''),
      fc.constantFrom(...nextTurns),
      fc.constantFrom('en', 'de'),
      async (editedText, nextTurn, lang) => {
        const reply = (await runConversation([editedText], sources, { scenario, lang })).at(-1);
        const nextReply = (await runConversation([nextTurn], sources, { scenario, lang, context: reply.context })).at(
          -1,
        );
        expect([reply.type, nextReply.type]).toEqual(['assistant_done', 'assistant_done']);
      },
    );
    await fc.assert(property, RUN_OPTIONS);
  },
);

it('reads or refuses a sales file with any text inserted or removed', async () => {
  const content =
    'Sales\nDate;Customer;Quantity;Revenue\n14.03.2026;"Alpen Bau";2;1.250,50\n15.03.2026;Fjord Tools;1;7,25-\nTotal;;3;1.243,25';
  const property = fc.asyncProperty(createEditedText(content, [...'";,\t\r\n\0\uFEFF.-€', 'sep=']), (editedContent) =>
    readTestFile(editedContent).then(
      ({ totalRevenue }) => Number.isFinite(totalRevenue),
      (error) => error.code === 'IMPORT_REJECTED' || Promise.reject(error),
    ),
  );
  await fc.assert(property, RUN_OPTIONS);
});
