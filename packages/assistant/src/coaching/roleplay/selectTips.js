import { SCORE_PARTS } from '@roadlark/protocol';
import { createExcerpt } from '../createExcerpt.js';
import { MAX_QUOTE_LENGTH } from './analyzeTurn.js';
import { FAULTS } from './moves.js';

const TIP_COUNT = 3;
const STRONG_PART_SCORE = 70;
const STRENGTH_SKILLS = [
  'impactQuestion',
  'reflection',
  'reference',
  'trial',
  'ownership',
  'datedStep',
  'openQuestion',
];

/** Per part, `[tip, skill that makes the tip unnecessary, moves whose sentence the tip quotes]`, basic tips first. */
const GAPS_BY_PART = {
  discovery: [
    ['askOpenQuestion', 'openQuestion', ['closedQuestion']],
    ['askForImpact', 'impactQuestion', ['openQuestion']],
    ['askFurther', null, ['openQuestion']],
  ],
  listening: [['summarize', 'reflection', ['acknowledgement', 'openQuestion']]],
  objectionHandling: [
    ['acknowledge', 'acknowledgement', ['benefit']],
    ['offerProof', 'objectionHandled', ['acknowledgement']],
  ],
  value: [
    ['nameBenefit', 'benefit', ['trial', 'reflection']],
    ['quantifyBenefit', 'figure', ['benefit']],
  ],
  nextStep: [
    ['proposeDate', 'datedStep', ['undatedStep']],
    ['earnStep', 'goalReached', ['datedStep']],
  ],
};

/** Returns exactly three `{ key, quote }`: faults first, then the gaps of the weakest parts, then strengths. */
export function selectTips(turns, scoreParts) {
  const listQuotes = (names) => names.flatMap((name) => turns.flatMap(({ moves }) => moves[name] ?? []));
  const listMoveTips = (names) =>
    names.map((key) => ({ key, quotes: listQuotes([key]) })).filter(({ quotes }) => quotes.length > 0);
  const turnQuotes = turns.map(({ text }) => createExcerpt(text, MAX_QUOTE_LENGTH));
  const listGapTips = (parts) =>
    parts.flatMap((part) => {
      const [key, , quotedMoves] = GAPS_BY_PART[part].find(([, skill]) => listQuotes([skill]).length === 0) ?? [];
      if (!key) return [];
      const quotes = listQuotes(quotedMoves);
      return {
        key,
        quotes: quotes.length > 0 ? quotes : part === 'discovery' ? turnQuotes : [...turnQuotes].reverse(),
      };
    });

  const parts = [...SCORE_PARTS].sort((left, right) => scoreParts[left] - scoreParts[right]);
  const strengths = listMoveTips(STRENGTH_SKILLS);
  const candidates = [
    ...listMoveTips(FAULTS).slice(0, TIP_COUNT - 1),
    ...listGapTips(parts.filter((part) => scoreParts[part] < STRONG_PART_SCORE)),
    ...strengths.slice(0, TIP_COUNT - 1),
    ...listGapTips(parts.filter((part) => scoreParts[part] >= STRONG_PART_SCORE)),
    ...strengths.slice(TIP_COUNT - 1),
  ];
  const usedQuotes = [];
  return candidates.slice(0, TIP_COUNT).map(({ key, quotes }) => {
    usedQuotes.push(quotes.find((quote) => !usedQuotes.includes(quote)) ?? quotes[0]);
    return { key, quote: usedQuotes.at(-1) };
  });
}
