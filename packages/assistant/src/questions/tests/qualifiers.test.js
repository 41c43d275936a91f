import { expect, it } from 'vitest';
import { NAMES } from '../../../../../test/support/questionFixture.js';
import { askConversation, describeTables, describeValues } from '../../../../../test/support/questions.js';

const { ashgrove, bellamy, seifert, seyfert, dunmore } = NAMES;

describeValues({
  'a plural subject': {
    'What did our industry customers spend in 2025?': 1600,
    'Was haben die Kunden im Westen 2026 ausgegeben?': 1600,
  },
  'the situation of the speaker': {
    "I'm parked outside Bellamy, how much have they spent?": 600,
    "I'm driving to York, how much has Ashgrove spent?": 1450,
    'Ines asked me for the total revenue in 2026': 3000,
  },
  ratios: {
    'revenue per unit for furniture': 300,
    'profit relative to sales in 2026': 25,
    'What share of 2026 revenue in the West is not furniture?': 6.25,
  },
  'inclusion and loss': {
    'revenue including furniture': 5300,
    'How many loss-making orders did we have?': 1,
  },
  periods: {
    'revenue in the six months to July 2026': 2300,
    'Umsatz in den drei Monaten vor Mai 2026': 700,
    'revenue in the first ten days of February 2026': 200,
    'revenue in the week of 15 July 2026': 1600,
    'revenue from July 2026 on': 2600,
    'Umsatz bis Anfang Juni 2025': 400,
    'revenue in the past year': 3100,
    'revenue last March': 500,
    'revenue in November 2026 sorry 2025': 1000,
    'revenue in January 2025 sorry June': 600,
    'revenue in Germany sorry in York': 600,
  },
  'customers of two periods': {
    'How many of the 2025 customers ordered again in 2026?': 2,
    'How many customers ordered in 2025 or 2026?': 4,
  },
  'follow-ups that drop a part': {
    'Revenue in Germany in 2026 > and without Germany?': 900,
    'Revenue in Germany in 2026 > und weltweit?': 3000,
    'Revenue in Germany in 2026 > and Ashgrove?': 900,
    'Revenue without Germany > now with Germany again': 5300,
    'Revenue in July 2026 > and the whole year?': 3000,
    'Best customer in 2025 > when did they last order?': '2026-03-25',
    'How many orders in Germany? > and customers?': 2,
  },
});

describeTables({
  'negated limits': {
    'Which customers have not reached 700 euros?': [bellamy, 600, dunmore, 150],
    'Kunden, die nicht über 200 Euro kommen': [dunmore, 150],
  },
  selections: {
    'Wer hat im dritten Quartal 2026 zum ersten Mal bestellt?': [seyfert, 1600],
    'Who ordered only in 2025?': [bellamy, 600],
    'Who bought the hammer and the bench but never the wrench?': [seyfert, 100],
    'Which products do Ashgrove and Dunmore both buy?': ['Claw Hammer', 350],
    'our two newest customers': [dunmore, '2027-02-09', seyfert, '2026-07-14'],
  },
  rankings: {
    'Who was buying less in 2026?': [bellamy, -600, seifert, -500],
    'Which products sell badly?': ['Claw Hammer', 600, 'Torque Wrench', 2300, 'Oak Bench', 2400],
    'Which customer earns us the least?': [bellamy, -50],
    'Which customer had the worst growth in 2026?': [bellamy, -600],
    'Who is the biggest customer after Seyfert Garten?': [seifert, 1500],
    'Who has the most customers?': ['Oskar Lindner', 3],
    'best customer in Germany and in Britain': ['Germany', seyfert, 'United Kingdom', ashgrove],
  },
  'a selection as a follow-up': {
    'Revenue with Bellamy in 2025 > What have they never bought?': ['Torque Wrench', 2300, 'Claw Hammer', 600],
    'Revenue in 2026 > And who did not order?': [bellamy, 600, dunmore, 150],
  },
  'a share within each row': {
    'furniture share by year': ['2025', 45, '2026', 50, '2027', 0],
    "each region's share of furniture revenue": ['West', 62.5, 'North', 37.5],
  },
});

it.each([
  'tools revenue in 2025 versus furniture revenue in 2026',
  'revenue in Leeds and the West',
  'Who ordered in every quarter of 2026?',
  'How many orders had both tools and furniture?',
  'What do furniture buyers also buy?',
  'What does our best customer buy?',
  'How many of the top three customers are in Germany?',
  'What did the top customer of 2025 spend in 2026?',
  'revenue in March of each year',
  'customers under 200 or over 1500',
  'customers who never spent more than 500',
  'Which of our top three customers declined in 2026?',
  'Which region changed the most in 2026?',
  'Leeds as a percentage of Kiel',
  'Um wie viel Prozent lag 2025 unter 2026?',
  'profit per unit',
  'revenue with and without tools',
  'How many order lines were there?',
  'revenue from January to March 2026 sorry April',
  'Which customers came back in 2026?',
  'How many units of the claw hammer are left?',
  'Wie viel haben wir 2026 ausgegeben?',
  'Who do we buy the oak bench from?',
  'How much does Ines earn?',
  'How many employees does Ashgrove have?',
  'How many days between orders for Ashgrove?',
  'How many orders did Ashgrove send back?',
  'Add a new customer in Leeds',
])('states no figure for a meaning that no plan holds: %s', async (question) => {
  const { outcome, text, attachments } = await askConversation(question);
  expect(outcome, text).not.toBe('answered');
  expect(attachments.filter(({ type }) => type !== 'choices')).toEqual([]);
});
