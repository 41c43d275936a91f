import { NAMES } from '../../../../../test/support/questionFixture.js';
import { describeTables, describeValues } from '../../../../../test/support/questions.js';

const { ashgrove, bellamy, seifert, seyfert, dunmore } = NAMES;

const VALUES_BY_TOPIC = {
  measures: {
    'What is our total revenue?': 5300,
    'Wie viel haben wir 2026 verdient?': 750,
    'Wie hoch fiel der Umsatz 2026 aus?': 3000,
    'margin in 2026': 25,
    'how many claw hammers have we sold': 60,
    'Wie viele Aufträge hatten wir letztes Jahr?': 4,
    'How many customers do we have in Britain?': 2,
    'Was war ein Auftrag 2026 im Schnitt wert?': 750,
    'average revenue per customer in 2026': 1000,
    'average price of the oak bench': 300,
    'In wie viele Länder verkaufen wir?': 3,
  },
  filters: {
    'werkzeugumsatz im norden': 2650,
    'revenue outside Germany in 2026': 900,
    'Umsatz 2026, Möbel nicht mitgerechnet': 1500,
    'Take tools out of it: revenue in 2025': 900,
    'revenue from us customers': 150,
    'what has ashgrove spent with us': 1450,
    'Umsatz von Frau Kurz': 2050,
    'Leeds and York combined, revenue please': 2050,
    'how much did belamy timbre spend': 600,
    'revenue without leeds no sorry york': 4700,
  },
  shares: {
    'Wie viel Prozent der Aufträge kamen 2026 aus dem Westen?': 25,
    'What share of 2026 revenue was furniture?': 50,
    'Welchen Anteil hatten Werkzeuge 2026 am Umsatz im Westen?': 6.25,
    'What percentage of furniture revenue comes from Germany?': 62.5,
    'What percentage of customers have never bought tools?': 20,
    'What share of 2025 revenue did the top two customers make?': 80,
  },
  changes: {
    'By what percentage did revenue grow from 2025 to 2026?': 50,
    'Wie viel mehr Umsatz war es 2026 als 2025?': 1000,
    'Are we up on last year?': 50,
    'How much more did Germany spend than the UK?': 1050,
  },
  orders: {
    'When did Ashgrove last order?': '2027-03-10',
    'Seit wann ist Dunmore Kunde?': '2027-02-09',
    'Wie hoch war der letzte Auftrag von Ashgrove?': 150,
    'How many days since Ashgrove last ordered?': 7,
    'How many orders were above 650 euros?': 3,
    'How many customers have had no orders for six months?': 3,
    'Wie viele Neukunden gab es 2026?': 1,
  },
  'follow-ups': {
    'Revenue in Germany in 2026 > and the year before?': 1000,
    'Revenue in Germany in 2026 > How much profit did we make on that?': 470,
    'Umsatz im Westen 2026 > Und über alle Regionen?': 3000,
    'How many customers spent over 1000? > And over 1550?': 1,
    'Umsatz 2026 > nur im Westen': 1600,
    'Revenue in Germany in 2026 > what about Leeds?': 900,
    'Revenue in February 2026 > and July?': 1600,
    'Revenue in Germany in 2026 > How many orders was that?': 2,
    'Revenue in Germany in 2026 > as a percentage?': 70,
    'Bester Kunde 2025 > Und wie viel hat er 2026 umgesetzt?': 500,
    'When did Ashgrove last order? > How much was it?': 150,
    'Who has not ordered in 12 months? > how many?': 1,
    'Revenue in Germany in 2026 > What is our total profit?': 1155,
  },
};

const ROWS_BY_TOPIC = {
  breakdowns: {
    'Revenue by region?': ['North', 3550, 'West', 1750],
    'Jahresumsätze bitte': ['2025', 2000, '2026', 3000, '2027', 300],
    'customers per region': ['North', 3, 'West', 2],
    'Was kauft Bellamy bei uns?': ['Oak Bench', 600],
    "I'm in Leeds today, what has each customer spent?": [ashgrove, 1450],
  },
  rankings: {
    'top two customers': [seyfert, 1600, seifert, 1500],
    'Wer ist unser drittgrößter Kunde?': [ashgrove, 1450],
    'Welches Land ist am umsatzschwächsten?': ['USA', 150],
    'Of our three countries, which has the most revenue?': ['Germany', 3100],
    'Who orders most often?': [ashgrove, 4],
    'Which tool sells best by units?': ['Claw Hammer', 60],
    'Rank the cities, first two only': ['Trier', 1600, 'Kiel', 1500],
    'Who sold the most in 2026?': ['Oskar Lindner', 2100],
    'bester Monat 2025': ['2025-11', 1000],
    'What was our largest order?': ['B3', 1600],
    'best product in each region': ['North', 'Torque Wrench', 'West', 'Oak Bench'],
  },
  comparisons: {
    'Werkzeuge gegen Möbel 2025': ['Tools', 1100, 'Furniture', 900],
    'Compare first and third quarter 2026': ['2026-Q1', 700, '2026-Q3', 1600],
    'Which customer grew the most in 2026?': [seyfert, 1600],
    'Welche Kunden haben 2026 weniger gekauft als im Vorjahr?': [bellamy, -600, seifert, -500],
    'Biggest customer decline, 2026 versus 2025': [bellamy, -600],
  },
  selections: {
    'customers with at least 1,500 euros in revenue': [seyfert, 1600, seifert, 1500],
    'kunden mit mehr als fünfzehnhundert euro umsatz': [seyfert, 1600],
    'On which customers have we lost more than 10 euros?': [bellamy, -50],
    'Wer hat seit einem Jahr nichts mehr bestellt?': [bellamy, 600],
    'Who became a customer in 2026?': [seyfert, 1600],
    'Who buys tools but has never bought furniture?': [seifert, 1500, dunmore, 150],
    'welche kunden haben 2025 bestellt 2026 aber nicht': [bellamy, 600],
    'customers with furniture but without tools': [bellamy, 600],
    'Who bought both the bench and the wrench?': [ashgrove, 300],
    'Which products has Ashgrove not ordered this year?': ['Oak Bench', 2400],
  },
  'follow-ups': {
    'top two customers > and in 2025?': [seifert, 1000, bellamy, 600],
    'top two customers > und die schlechtesten?': [dunmore, 150, bellamy, 600],
    'top two cities > drop Trier': ['Kiel', 1500, 'Leeds', 1450],
    'best product > make it two': ['Oak Bench', 2400, 'Torque Wrench', 2300],
    'best customer > what do they buy?': ['Oak Bench', 1500, 'Claw Hammer', 100],
    'how many customers in the US > which ones?': [dunmore, 150],
  },
};

describeValues(VALUES_BY_TOPIC);
describeTables(ROWS_BY_TOPIC);
