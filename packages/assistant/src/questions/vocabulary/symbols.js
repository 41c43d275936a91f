/** Symbols of both languages. lexicon.js handles the comma, and any other symbol is a filler. */
export const SYMBOLS = {
  'boundary:sentence': '., ?, !, ;, :',
  'boundary:clause': '–, —',
  and: '&, +',
  percent: '%',
  'bound:gt': '>',
  'bound:lt': '<',
  'bound:gte': '≥, > =',
  'bound:lte': '≤, < =',
  'bound:eq': '=',
  negation: '≠, ! =, < >',
  unclear: '÷, ‰, ¢, ±',
};
