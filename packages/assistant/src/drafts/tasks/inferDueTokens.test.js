import { expect, it } from 'vitest';
import { runDictation } from '../../../../../test/support/drafts.js';

it.each([
  ["they like the towels next week i'll post the swatches", ['03-22']],
  ["they open a second hotel in june i'll post the swatches", [null]],
  ["they are closed next week i'll post the swatches", [null]],
  ["She's back on Monday, I'll call her then.", ['03-22']],
  ['Die Chefin entscheidet am Freitag, dann schicke ich den Vertrag.', ['03-19']],
  ["I'm here today. Then send the price list.", [null]],
  ["Tomorrow, once I'm in the office, send the price list.", ['03-18']],
  ['they liked it tomorrow resend the invoice friday send the swatches', ['03-18', '03-19']],
  ['they liked it resend the invoice friday send the swatches', ['03-19', null]],
  ["I'll send the swatches by Monday. No, I'm away then, so say Tuesday.", ['03-23']],
  ["I'll call on Monday. Sorry, I also need to send swatches by Friday.", ['03-22', '03-19']],
  ['Send the swatches ten days from today.', ['03-27']],
  ['All fine. Demo at their site on Friday at ten.', ['03-19']],
  ['die probe hab ich mitgenommen weil die seife schäumt die geb ich freitag im labor ab', ['03-19']],
])('gives the tasks of "%s" the due days %j', async (text, expectedDays) => {
  const { tasks } = await runDictation(`Kettleby. ${text}`);
  expect(tasks.map(({ due }) => due && due.slice(5, 10))).toEqual(expectedDays);
});
