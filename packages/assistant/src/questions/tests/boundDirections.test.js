import { expect, it } from 'vitest';
import { askConversation } from '../../../../../test/support/questions.js';

const source = {
  lines: [
    { date: '2026-01-01', customer: 'Fjord Tools', revenue: 100 },
    { date: '2026-02-10', customer: 'Alpen Bau', revenue: 900 },
    { date: '2027-02-10', customer: 'Alpen Bau', revenue: 300 },
    { date: '2027-03-17', customer: 'Fjord Tools', revenue: 500 },
  ],
};

it.each([
  ['Which customers are below last year?', 'Alpen Bau', 'Fjord Tools'],
  ['Welche Kunden liegen unter Vorjahr?', 'Alpen Bau', 'Fjord Tools'],
  ['Which customers are above last year?', 'Fjord Tools', 'Alpen Bau'],
  ['Welche Kunden liegen über dem Vorjahr?', 'Fjord Tools', 'Alpen Bau'],
  ['Which customers were below February 2026 in February 2027?', 'Alpen Bau', 'Fjord Tools'],
  ['Which customers bought less in 2026 than in 2027?', 'Fjord Tools', 'Alpen Bau'],
  ['Welche Kunden lagen 2026 über 2027?', 'Alpen Bau', 'Fjord Tools'],
  ['Best customer over 2026 and 2027', 'Alpen Bau', 'Fjord Tools'],
])('answers "%s" with %s only', async (text, expectedCustomer, excludedCustomer) => {
  const reply = await askConversation(text, { source });
  expect(reply.text).toContain(expectedCustomer);
  expect(JSON.stringify([reply.text, reply.attachments])).not.toContain(excludedCustomer);
});

it.each([
  ['Umsatz zum Vorjahr', '**€800**, **20%** less'],
  ['Umsatz im Februar zum Vorjahr', '**€300**, **66.7%** less'],
])('reads "%s" as a comparison', async (text, expectedText) => {
  expect((await askConversation(text, { source })).text).toContain(expectedText);
});
