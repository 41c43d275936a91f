import { NAMES } from '../../../../../test/support/questionFixture.js';
import { describeRefusals, describeTables, describeValues } from '../../../../../test/support/questions.js';

const { ashgrove, bellamy, seifert } = NAMES;

describeValues({
  'a row of the previous answer': {
    'best customer in 2025 > revenue for that customer in 2026': 500,
    'top two customers > How much did the second one spend in 2025?': 1000,
    'Top 3 Kunden > Wann hat der erste zuletzt bestellt?': '2026-07-14',
    'best month in 2025 > profit in that month': 300,
  },
  'the period of the previous answer': {
    'revenue in Leeds in 2025 > and since then?': 1050,
    'Umsatz 2026 > und vorher?': 2000,
    'revenue in 2025 > How much profit did we make back then?': 330,
  },
  'the last two answers': {
    'revenue in Leeds in 2025 > and in Kiel? > both together?': 1400,
    'revenue in Leeds in 2025 > and in Kiel? > and the difference?': 600,
    'Umsatz Januar 2025 > und November 2025? > Wie viel Prozent mehr ist das?': 150,
  },
  'additions and withdrawals': {
    'revenue in 2026 > plus 2025': 5000,
    'revenue in 2026 > does that include tools?': 3000,
    'revenue in Leeds > not Leeds, York': 600,
    'revenue in Leeds > tools instead of Leeds': 2900,
    'revenue in Leeds in 2026 > not just Leeds': 3000,
    'revenue in Leeds in 2026 > remove the Leeds filter': 3000,
  },
});

describeTables({
  'follow-ups': {
    'top two customers > the next two': [ashgrove, 1450, bellamy, 600],
    'bester Kunde > noch zwei': [seifert, 1500, ashgrove, 1450],
    'Umsatz 2025 > Wer war in dem Jahr der beste Kunde?': [seifert, 1000],
    'revenue in Germany in 2025 > no, all countries': ['Germany', 1000, 'United Kingdom', 1000],
    'revenue in 2026 > versus last year': ['2025', 2000, '2026', 3000],
  },
});

describeRefusals({
  'a reference without an antecedent': {
    'revenue of this customer': '“this customer”',
    'Umsatz damals': 'Which dates',
    'revenue in Leeds > both together?': '“both”',
    'top two customers > What did the third one buy?': '“third”',
  },
});
