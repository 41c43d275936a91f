import { tokenizeText } from '../tokens.js';

const LEGAL_FORMS = new Set(
  `gmbh ggmbh mbh aoer haftungsbeschraenkt ag kg kgaa ohg gbr ug ek ev eg se co cie
  inc incorporated ltd ltda limited llc llp plc corp corporation company sa sarl sas spa srl bv nv ab hb aps oy`.split(
    /\s+/,
  ),
);
const CONNECTORS = new Set(['and', 'the', 'of', 'der', 'die', 'das']);
const CONJUNCTIONS = new Set(['&', '+', 'und']);

export const isLegalForm = (word) => LEGAL_FORMS.has(word);

/** A name is complete without its optional words, and they never identify it. */
export const isOptionalWord = (word) => LEGAL_FORMS.has(word) || CONNECTORS.has(word);

/** Returns the words of `tokens` as `{ text, tokenIndex }`, without punctuation and with one spelling of "and". */
export function extractNameWords(tokens) {
  return tokens.flatMap(({ type, value }, tokenIndex) => {
    if (CONJUNCTIONS.has(value)) return { text: 'and', tokenIndex };
    return type === 'symbol' ? [] : { text: value.replace(/'/g, ''), tokenIndex };
  });
}

export const splitName = (name) => extractNameWords(tokenizeText(name)).map(({ text }) => text);
