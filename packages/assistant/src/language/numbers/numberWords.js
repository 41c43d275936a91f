const indexWords = (text, getValue) =>
  text.split(' ').flatMap((spellings, index) => spellings.split('|').map((word) => [word, getValue(index)]));
const getOnes = (index) => index;
const getTens = (index) => (index + 2) * 10;

const ENGLISH_CARDINALS = new Map([
  ...indexWords(
    'zero|nought one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen ' +
      'sixteen seventeen eighteen nineteen',
    getOnes,
  ),
  ...indexWords('twenty thirty forty|fourty fifty sixty seventy eighty ninety', getTens),
]);

const ENGLISH_ORDINALS = new Map([
  ...indexWords(
    'zeroth first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth ' +
      'fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth',
    getOnes,
  ),
  ...indexWords('twentieth thirtieth fortieth fiftieth', getTens),
]);

const GERMAN_CARDINALS = new Map([
  ...indexWords(
    'null eins|ein zwei|zwo drei vier fuenf sechs sieben acht neun zehn elf zwoelf dreizehn vierzehn fuenfzehn ' +
      'sechzehn siebzehn achtzehn neunzehn',
    getOnes,
  ),
  ...indexWords('zwanzig dreissig vierzig fuenfzig|fuffzig sechzig siebzig achtzig neunzig', getTens),
  ['anderthalb', 1.5],
]);

const GERMAN_ORDINAL_STEMS = new Map(Object.entries({ ers: 1, drit: 3, sieb: 7, ach: 8 }));
const GERMAN_INFIX_SCALES = Object.entries({ tausend: 1000, hundert: 100 });
const MAX_WORD_LENGTH = 80;

/** Indefinite articles, which mean 1 only where a number is expected. */
export const INDEFINITE_ARTICLES = new Set('a an ein eine einen einem einer eines ne nen ner nem'.split(' '));

/** Words that multiply the preceding number. */
export const SCALE_WORDS = new Map([
  ...indexWords('dozen|dutzend', () => 12),
  ...indexWords('hundred|hundert thousand|tausend|tsd|k|grand|mille', (index) => 10 ** (index + 2)),
  ...indexWords(
    'million|millions|millionen|mio|mn billion|bn|milliarde|milliarden|mrd',
    (index) => 1000 ** (index + 2),
  ),
]);

function parseGermanCardinal(word) {
  if (GERMAN_CARDINALS.has(word)) return GERMAN_CARDINALS.get(word);
  for (const [infix, scale] of GERMAN_INFIX_SCALES) {
    const infixIndex = word.indexOf(infix);
    if (infixIndex < 0) continue;
    const suffix = word.slice(infixIndex + infix.length).replace(/^und(?=.)/, '');
    const multiplier = infixIndex === 0 ? 1 : parseGermanCardinal(word.slice(0, infixIndex));
    const remainder = suffix === '' ? 0 : parseGermanCardinal(suffix);
    return multiplier === null || remainder === null || remainder >= scale ? null : multiplier * scale + remainder;
  }
  const [, wholeWord] = /^(.+?)(?:und)?einhalb$/.exec(word) ?? [];
  if (wholeWord) {
    const whole = parseGermanCardinal(wholeWord);
    return whole === null ? null : whole + 0.5;
  }
  const [ones, tens, excess] = word.split('und').map((part) => GERMAN_CARDINALS.get(part) ?? NaN);
  return ones >= 1 && ones <= 9 && tens >= 20 && excess === undefined ? tens + ones : null;
}

function parseGermanOrdinal(word) {
  const [, stem] = /^(.+)te[mnrs]?$/.exec(word) ?? [];
  if (!stem || stem === 'ein') return null;
  const smallValue = GERMAN_ORDINAL_STEMS.get(stem) ?? GERMAN_CARDINALS.get(stem);
  if (smallValue >= 1 && smallValue < 20) return smallValue;
  const value = stem.endsWith('s') ? parseGermanCardinal(stem.slice(0, -1)) : null;
  return value >= 20 ? value : null;
}

/** Returns `{ value, isOrdinal, lang }` for one folded English or German number word, or null. */
export function parseNumberWord(word) {
  if (ENGLISH_CARDINALS.has(word)) return { value: ENGLISH_CARDINALS.get(word), isOrdinal: false, lang: 'en' };
  if (ENGLISH_ORDINALS.has(word)) return { value: ENGLISH_ORDINALS.get(word), isOrdinal: true, lang: 'en' };
  if (
    word.length > MAX_WORD_LENGTH ||
    !/^(ein|ers|zw|dr|vier|fue|fuf|sec|sieb|ach|n|zehn|elf|hund|taus|and)/.test(word)
  ) {
    return null;
  }
  const cardinal = parseGermanCardinal(word);
  const value = cardinal ?? parseGermanOrdinal(word);
  return value === null ? null : { value, isOrdinal: cardinal === null, lang: 'de' };
}
