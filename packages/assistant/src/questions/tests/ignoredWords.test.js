import { expect, it } from 'vitest';
import { NAMES } from '../../../../../test/support/questionFixture.js';
import {
  askConversation,
  describeRefusals,
  describeTables,
  describeValues,
  getValue,
} from '../../../../../test/support/questions.js';

const { ashgrove, bellamy, seifert, seyfert, dunmore } = NAMES;

describeRefusals({
  'another currency': {
    'revenue in dollars': 'The sales data is in euros, and I can’t convert it to “dollars”.',
    'orders over $500': '“$”',
    'customers over ¥500': '“¥”',
    'Umsatz in Schweizer Franken': '“Schweizer Franken”',
    'revenue in Leeds > and in British pounds?': '“British pounds”',
  },
  'units, taxes and fiscal years': {
    'how many pounds of tools did we sell': 'no weights',
    'Kunden mit mehr als 10 Paletten': 'no weights',
    'Umsatz ohne MwSt': 'no taxes',
    'operating profit in 2026': 'costs',
    'revenue in FY26': 'fiscal year',
    'Umsatz 2025/2026': 'fiscal year',
  },
  'the future': {
    'Wie hoch wird der Umsatz 2027?': 'no forecasts',
    'How much could we sell in 2027?': 'no forecasts',
    'How much do we need to sell this year?': 'no targets',
    'How many deals did we lose?': 'order status',
  },
  'a name that is no filter': {
    'customers above Ashgrove': '“above”',
    'Who outsold Ines?': '“outsold”',
    'customers like Ashgrove': '“like”',
    'Who ordered before Ashgrove?': '“before”',
    'revenue north of Leeds': '“north of”',
    'customers around Leeds': '“around”',
    'customers near Leeds': 'no distances',
  },
  'a restrictive filler': {
    'revenue this morning': '“this morning”',
    'revenue from everyone else': '“everyone else”',
    'Who are my customers here?': '“here”',
    'Kunden, die hauptsächlich Möbel kaufen': '“hauptsächlich”',
    'revenue since the last order': '“since”',
  },
  'an operator that no plan holds': {
    'cumulative revenue by month': '“cumulative”',
    'average growth per year': '“average”',
    'revenue divided by orders': '“divided”',
    'revenue by March 2026': '“by”',
    'revenue per head': '“per”',
    'top 20 percent customers': '“20”',
    'customers not in the top three': '“not”',
    'products under 20 euros': '“under”',
    'customers with an order value over 500': '“over”',
    'customers with a margin over 0.3': '“0.3”',
    'top two customers > sort by name': '“name”',
  },
  'a combination that no plan holds': {
    'revenue in Germany or with tools': 'smaller steps',
    'revenue in Germany except for retail in Trier': 'smaller steps',
    'total revenue of customers who bought furniture': 'smaller steps',
    'Which customers spent more on tools than on furniture?': 'smaller steps',
    'Was July 2026 a record month?': 'smaller steps',
    'December revenue over the last two years': 'Which two periods',
  },
});

describeValues({
  exclusions: {
    'Umsatz weder in Leeds noch in York': 3250,
    'revenue ≠ Germany': 2200,
    'revenue beyond Germany': 2200,
    'Umsatz 2025 > Möbel raus': 1100,
    'revenue without Leeds and with tools': 1750,
    'revenue not only in Leeds but also in York': 2050,
    "Hasn't Ashgrove ordered in 2026?": 900,
  },
  amounts: {
    'tools revenue minus furniture': 500,
    'margin in EUR in 2026': 750,
    'revenue in dollars, sorry, euros': 5300,
    'What did we take last year?': 3000,
  },
});

describeTables({
  selections: {
    'Kunden mit mehr als 400 Euro Marge': [seifert, 450, ashgrove, 405],
    'Who buys tools only?': [seifert, 1500, dunmore, 150],
    "What hasn't Bellamy bought?": ['Torque Wrench', 2300, 'Claw Hammer', 600],
    'customers with negative growth in 2026': [bellamy, -600, seifert, -500],
    'revenue from lost customers': [seyfert, 1600, seifert, 1500, bellamy, 600],
  },
  rankings: {
    'die beiden besten Kunden': [seyfert, 1600, seifert, 1500],
    'Was 2025 our best year?': ['2026', 3000],
  },
});

it.each([
  ['USD', 'revenue in US dollars', 5300],
  ['USD', 'Umsatz in US-Dollar', 5300],
  ['CAD', 'How many orders were above $650?', 3],
  ['CAD', 'revenue in US dollars', undefined],
  ['GBP', 'revenue in British pounds', 5300],
  ['CHF', 'Umsatz in Euro', undefined],
])('in a %s workspace, answers "%s" with %s', async (currency, question, expected) => {
  expect(getValue(await askConversation(question, { source: { currency } }))).toBe(expected);
});
