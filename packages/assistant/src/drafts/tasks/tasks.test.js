import { describe, expect, it } from 'vitest';
import { dictate } from '../../../../../test/support/drafts.js';
import { createClientEvent } from '../../../../../test/support/turns.js';
import { extractTaskSuggestions } from './taskSuggestions.js';

const listTasks = async (text, fields) =>
  (await dictate(text, fields)).tasks.map(({ title, due }) => [title, due?.slice(5, 10) ?? null]);

describe('open actions of the speaker', () => {
  it.each([
    ["kettleby liked the towels i'll post the swatches on friday", [['Post the swatches', '03-19']]],
    [
      'I need to book the van tomorrow and update the floor plan.',
      [
        ['Book the van', '03-18'],
        ['Update the floor plan', null],
      ],
    ],
    ['ring moira on monday and ask about the lift', [['Ring moira and ask about the lift', '03-22']]],
    ['I must redo the layout. That has to be done by Friday.', [['Redo the layout', '03-19']]],
    ["She wants a brochure. I'll send it tomorrow.", [['Send it (She wants a brochure)', '03-18']]],
    ['Next steps: Moira to confirm sizes by Friday, me to send costings by Tuesday.', [['Send costings', '03-23']]],
    ['All fine at Kettleby. Next visit on 6 April.', [['Next visit', '04-06']]],
    ['die sind zufrieden ich bring am montag den katalog vorbei', [['Den Katalog vorbeibringen', '03-22']]],
    [
      'Ich muss morgen den Plan zeichnen und die Statik prüfen.',
      [
        ['Den Plan zeichnen', '03-18'],
        ['Die Statik prüfen', '03-18'],
      ],
    ],
    ['die wollen neue leitern bis freitag angebot schicken', [['Angebot schicken', '03-19']]],
    ['Sie hat mich gebeten, ihr übermorgen die Maße durchzugeben.', [['Ihr die Maße durchgeben', '03-19']]],
  ])('finds those of "%s"', async (text, expectedTasks) => {
    expect(await listTasks(text)).toEqual(expectedTasks);
  });

  it.each([
    "I don't need to send the swatches tomorrow.",
    'No need to ring them on Friday.',
    'I have already posted the swatches.',
    "moira's going to measure the room and send the figures on friday",
    'Send the swatches tomorrow, actually no, forget that.',
    'I must say the lobby looks splendid.',
    'Their board meeting is on Friday.',
    'anrufen muss ich da nicht',
    'Den Katalog habe ich schon geschickt.',
    'die chefin prüft das und meldet sich am montag',
    'den transport organisieren die selber',
  ])('finds none in "%s"', async (text) => {
    expect(await listTasks(text)).toEqual([]);
  });

  it('does not take the terms of an offer for tasks', async () => {
    const text =
      "Kettleby: 4 stepladders at 80 euros. Apply 5% discount. We'll deliver on Monday. Chase Moira on Friday.";
    expect(await listTasks(text, { scenario: 'offer' })).toEqual([['Chase Moira', '03-19']]);
  });

  it('extracts suggestions from any text', () => {
    const event = createClientEvent({ id: 'turn-7' });
    expect(extractTaskSuggestions("That is too dear. I'll email you the terms tomorrow.", { event })).toEqual([
      { id: 'turn-7.task1', title: 'Email you the terms', dueAt: '2027-03-18T08:00:00.000Z', customer: null },
    ]);
  });
});
