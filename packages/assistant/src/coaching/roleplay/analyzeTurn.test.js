import { expect, it } from 'vitest';
import { analyzeTurn } from './analyzeTurn.js';
import { findFault } from './moves.js';

it.each([
  ['en', 'What kind of problems do you see on your side?', 'openQuestion'],
  ['en', "Hi, I'm Sam from Orvane. How are you? Do you have a minute? What is your biggest challenge?", 'openQuestion'],
  ['en', 'If you had a free hand, what would you change?', 'openQuestion'],
  ['en', 'tell me more about your process', 'openQuestion'],
  ['en', "You must have been furious, and I'm sorry.", 'ownership'],
  ['en', "That's a fair concern, and I promise to check it.", 'acknowledgement'],
  ['en', 'Our solution would save you time.', 'benefit'],
  ['en', "I can't give you a discount, but it lasts twice as long.", 'benefit'],
  ['en', 'If you commit for two years, I can offer three percent and you save the setup.', 'benefit'],
  ['en', 'So your problem is the late notice, have I got that right?', 'reflection'],
  ['en', 'I can put you in touch with one of our customers.', 'reference'],
  ['en', 'would you be open to a short meeting next tuesday', 'datedStep'],
  ['en', 'Shall we go ahead with the first order?', 'datedStep'],
  ['de', 'Wie läuft das heute bei Ihnen?', 'openQuestion'],
  ['de', 'was müssen ihre leute heute von hand machen', 'openQuestion'],
  ['de', 'Was sind Ihre größten Herausforderungen?', 'openQuestion'],
  ['de', 'Ihr Problem ist also die späte Nachricht.', 'reflection'],
  ['de', 'Unsere Lösung spart Ihnen Zeit.', 'benefit'],
  ['de', 'Einen Rabatt kann ich nicht geben, aber das Gerät hält länger.', 'benefit'],
  ['de', 'Das tut mir leid, ich verspreche, es zu klären.', 'ownership'],
  ['de', 'Ausgezeichnet. Passt Ihnen Donnerstag um 14 Uhr?', 'datedStep'],
])('finds no fault in %s "%s", which shows %s', (lang, text, expectedSkill) => {
  const { moves } = analyzeTurn(text, { lang, previousTurns: [], customerLine: '' });
  expect(findFault(moves)).toBeUndefined();
  expect(moves).toHaveProperty(expectedSkill);
});
