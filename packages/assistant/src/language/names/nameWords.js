import { tokenizeText } from '../tokens.js';

const LEGAL_FORMS = new Set(
  `gmbh ggmbh mbh aoer haftungsbeschraenkt ag kg kgaa ohg gbr ug ek ev eg se co cie
  inc incorporated ltd ltda limited llc llp plc corp corporation company sa sarl sas spa srl bv nv ab hb aps oy cic cyf lp pty`.split(
    /\s+/,
  ),
);
const CONNECTORS = new Set(['and', 'the', 'of', 'der', 'die', 'das', 'com']);
const CANONICAL_SPELLINGS = new Map(
  Object.entries({
    '&': 'and',
    '+': 'and',
    und: 'and',
    gebr: 'gebrueder',
    bros: 'brothers',
    saint: 'st',
    sankt: 'st',
    intl: 'international',
  }),
);

export const isLegalForm = (word) => LEGAL_FORMS.has(word);

/** A name is complete without its optional words, and they never identify it. */
export const isOptionalWord = (word) => LEGAL_FORMS.has(word) || CONNECTORS.has(word);

/** Returns the words of `tokens` as `{ text, tokenIndex }`, without punctuation and with one spelling per abbreviation. */
export function extractNameWords(tokens) {
  return tokens.flatMap(({ type, value }, tokenIndex) => {
    if (CANONICAL_SPELLINGS.has(value)) return { text: CANONICAL_SPELLINGS.get(value), tokenIndex };
    return type === 'symbol' ? [] : { text: value.replace(/'/g, ''), tokenIndex };
  });
}

export const splitName = (name) => extractNameWords(tokenizeText(name)).map(({ text }) => text);
