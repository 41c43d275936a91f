import { describe, expect, it } from 'vitest';
import { runDictation } from '../../../../../test/support/drafts.js';
import { createClientEvent } from '../../../../../test/support/turns.js';
import { extractTaskSuggestions } from './taskSuggestions.js';

const listTasks = async (text, fields) =>
  (await runDictation(text, fields)).tasks.map(({ title, due }) => [title, due?.slice(5, 10) ?? null]);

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
    ['ring moira on monday and ask about the lift', [['Ring Moira and ask about the lift', '03-22']]],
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
    ['I need to arrange a boiler check for them by Friday.', [['Arrange a boiler check for them', '03-19']]],
    ['i must put a trade price together by friday', [['Put a trade price together', '03-19']]],
    ['First, schedule barista training by Friday.', [['Schedule barista training', '03-19']]],
    ['they liked it get back in touch on monday', [['Get back in touch', '03-22']]],
    ['she lost the cover note forward that tomorrow', [['Forward that (she lost the cover note)', '03-18']]],
    ["tomorrow i'll drive over and swap the hinges", [['Drive over and swap the hinges', '03-18']]],
    [
      'i need to post the swatches tomorrow and work out what it costs by monday',
      [
        ['Post the swatches', '03-18'],
        ['Work out what it costs', '03-22'],
      ],
    ],
    [
      'my jobs are book the van tomorrow and redo the plan',
      [
        ['Book the van', '03-18'],
        ['Redo the plan', null],
      ],
    ],
    [
      'All fine. The demo is on 6 April. Book the van the day before.',
      [
        ['Demo', '04-06'],
        ['Book the van the day before', '04-05'],
      ],
    ],
    ['the lift is stuck in ten minutes ring the porter', [['Ring the porter', '03-17']]],
    ['Could you put in a site visit for Monday?', [['Site visit', '03-22']]],
    ['Ich maile ihr morgen die korrigierte Rechnung', [['Ihr die korrigierte Rechnung mailen', '03-18']]],
    ['bitte morgen noch den aktualisierten plan schicken', [['Den aktualisierten Plan schicken', '03-18']]],
    ['ich bringe morgen noch die gewaschenen jacken', [['Die gewaschenen Jacken bringen', '03-18']]],
    ['ich lass das morgen nachmessen', [['Das nachmessen lassen', '03-18']]],
    ['ich frag morgen im lager nach ob die farbe da ist', [['Im Lager nachfragen, ob die Farbe da ist', '03-18']]],
    ['um den versand kümmer ich mich morgen', [['Um den Versand kümmern', '03-18']]],
    ['Alles gut. Am Montag habe ich dort den Folgetermin.', [['Folgetermin', '03-22']]],
    ['der pächter wechselt zum april am montag den neuling begrüßen', [['Den Neuling begrüßen', '03-22']]],
    ['er fragt ob der lack noch klebt am montag eine probe mitnehmen', [['Eine Probe mitnehmen', '03-22']]],
    [
      'Morgen den Plan prüfen und am Montag Proben ziehen.',
      [
        ['Den Plan prüfen', '03-18'],
        ['Proben ziehen', '03-22'],
      ],
    ],
    [
      'plan prüfen bis freitag muster schicken bis montag',
      [
        ['Plan prüfen', '03-19'],
        ['Muster schicken', '03-22'],
      ],
    ],
    [
      'Quellhorst. Katalog morgen raus, Angebot bis Freitag.',
      [
        ['Katalog raus', '03-18'],
        ['Angebot', '03-19'],
      ],
    ],
    ['My part is updating the price list by Friday.', [['Update the price list', '03-19']]],
    ['All fine. Contract over to her tomorrow.', [['Contract over to her', '03-18']]],
    ["The swatches go to the mill on Monday, that's on me.", [['The swatches go to the mill', '03-22']]],
    ['They have asked me back to measure the hall on Friday.', [['Measure the hall', '03-19']]],
    ['die sind zufrieden i muss morgen no den katalog schicken', [['Den Katalog schicken', '03-18']]],
    ['alles ruhig in zwei wochen die dichtung wechseln', [['Die Dichtung wechseln', '03-31']]],
    ['er ist sauer weil der kran die halle zustellt also morgen den fahrer anrufen', [['Den Fahrer anrufen', '03-18']]],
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
    'aufbauen tun die selber',
    'Ich muss niemanden informieren.',
    'Kleiner Betrieb, liefern seit Januar auch Torten aus.',
    'They will see what they need and call on Friday.',
    'saw kettleby today moira in accounts is happy and will send the order on monday',
    'they have two kitchens and get through a lot of soap',
    'I have checked the pump and put a label on it.',
    'Den Ersatzschlüssel persönlich übergeben.',
    'den katalog muss i net schicken',
  ])('finds none in "%s"', async (text) => {
    expect(await listTasks(text)).toEqual([]);
  });

  it('does not take the terms of an offer for tasks', async () => {
    const text =
      "Kettleby: 4 stepladders at 80 euros. Apply 5% discount. We'll deliver on Monday. Chase Moira on Friday.";
    expect(await listTasks(text, { scenario: 'offer' })).toEqual([['Chase Moira', '03-19']]);
  });

  it('names the offer where its task has only a pronoun', async () => {
    const text = "Kettleby: 4 stepladders at 80 euros. I'll present it on Monday.";
    expect(await listTasks(text, { scenario: 'offer' })).toEqual([['Present the offer', '03-22']]);
  });

  it('extracts suggestions from any text', () => {
    const event = createClientEvent({ id: 'turn-7' });
    expect(extractTaskSuggestions("That is too dear. I'll email you the terms tomorrow.", { event })).toEqual([
      { id: 'turn-7.task1', title: 'Email you the terms', dueAt: '2027-03-18T08:00:00.000Z', customer: null },
    ]);
  });
});
