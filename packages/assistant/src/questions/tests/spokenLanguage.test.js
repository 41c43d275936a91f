import { expect, it } from 'vitest';
import { NAMES } from '../../../../../test/support/questionFixture.js';
import {
  askConversation,
  describeTables,
  describeValues,
  getChoices,
  getValue,
} from '../../../../../test/support/questions.js';

const { ashgrove, seifert, seyfert } = NAMES;

describeValues({
  'the time of a visit': {
    'I was at Ashgrove yesterday. What have they spent in total?': 1450,
    'I was in Leeds in December, how much did we sell there then?': 700,
    'Ich bin um 14 Uhr bei Ashgrove. Wie viel haben die 2026 ausgegeben?': 900,
    "I'm seeing Bellamy in 20 minutes, how much have they spent?": 600,
  },
  'an operator word in a preamble': {
    "I've lost track, what was revenue in 2026?": 3000,
    'letzte Frage wie viel hat Ashgrove bestellt': 1450,
    'Last time, how much did Ashgrove order?': 150,
    'First, how much did Ashgrove order?': 1450,
    'revenue in 2025 > no furniture': 1100,
    'Can you share revenue for Germany?': 3100,
  },
  'verb senses': {
    'How many different products has Ashgrove picked up?': 3,
    'Wie viele Kunden führen Werkzeuge, haben aber nie Möbel gekauft?': 2,
    'Wie viele Kunden liegen seit einem Jahr brach?': 1,
    'How many orders fall in Q1 2026?': 2,
    'Wie viel Umsatz fiel auf Leeds?': 1450,
  },
  dialects: {
    'wat ham wa letztes jahr umgesetzt': 3000,
    'wie viel hod Bellamy bstellt': 600,
    'der heurige Umsatz': 300,
    "Where'd we land in the final quarter of 2026?": 700,
    'revenue for the month just gone': 150,
    'revenue till date': 5300,
    'revenue in the March quarter of 2026': 700,
  },
});

describeTables({
  preambles: {
    "I'm new here, who are our customers in Leeds?": [ashgrove, 1450],
    'Ich weiß nicht mehr, wer 2026 Möbel gekauft hat': [seyfert, 1500],
    'Wer ist seit einem Jahr inaktiv, was Aufträge angeht?': [NAMES.bellamy, 600],
  },
  'implied breakdowns': {
    'revenue across the quarters of 2026': ['2026-Q1', 700, '2026-Q3', 1600, '2026-Q4', 700],
    'year-wise units': ['2025', 33, '2026', 59, '2027', 22],
    "I'm off to Germany next week, who are the top two there?": [seyfert, 1600, seifert, 1500],
  },
});

it('reads a capitalised subject as a customer although the word names an unsupported topic', async () => {
  const lines = [{ date: '2027-01-04', revenue: 5, customer: 'Express Couriers' }];
  expect(getValue(await askConversation('Wie viel hat Express bei uns bestellt?', { source: { lines } }))).toBe(5);
});

it('offers examples after a topic that the data does not have', async () => {
  expect(getChoices(await askConversation('Wie ist das Wetter?'))[0].text).toBe('Revenue by region?');
});
