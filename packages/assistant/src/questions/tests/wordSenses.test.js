import { describeRefusals, describeTables, describeValues } from '../../../../../test/support/questions.js';

describeValues({
  'a part of the total': {
    'How much is furniture of the whole in 2026?': 50,
    'How much is furniture of all sales in 2026?': 50,
    'Wie viel sind Möbel vom Gesamtumsatz 2026?': 50,
    'Furniture revenue of the whole company in 2026': 1500,
  },
  'fall as a season': {
    'How was the fall of 2025?': 1000,
    'Revenue fall 2025': 1000,
    'Revenue since the fall': 1000,
  },
  'a typical customer': {
    'What does a customer spend per order in 2026?': 750,
    'Was bestellt ein Retail-Kunde 2027 pro Bestellung?': 150,
  },
  'the present': {
    'What is our revenue currently?': 300,
    'Wie hoch ist der Umsatz derzeit?': 300,
    'Revenue in 2025 > and how much right now?': 300,
    'What is our current total revenue?': 5300,
    'How many active customers do we have?': 2,
    'Wie viele aktive Kunden haben wir?': 2,
    'How many active customers did we have in 2025?': 3,
  },
});

describeTables({
  'losing money': {
    'Which cities lose money, by profit?': ['York', -50],
  },
});

describeRefusals({
  'a sense that no plan holds': {
    'What sells with tools?': 'smaller steps',
    'Was wird zusammen mit Möbeln gekauft?': 'smaller steps',
    'What did we gain from tools?': '“gain”',
    'Was haben wir mit Möbeln gewonnen?': '“gewonnen”',
    'Revenue in the Leeds area': 'no distances',
    'Umsatz im Raum Kiel': 'no distances',
  },
});
