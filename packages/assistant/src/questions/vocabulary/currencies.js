/** Words for a currency in either language, by the ISO codes that they can stand for. */
const WORDS_BY_CODES = {
  EUR: '€, eur, euro(|s)',
  'USD|CAD|AUD|NZD|SGD|HKD': 'dollar(|s), bucks',
  'USD|CAD|AUD|NZD|SGD|HKD|MXN|ARS|CLP|COP': '$',
  USD: 'usd, (us|usa|u s|u . s|u . s .|american|amerikanisch~) (dollar|dollars|$)',
  CAD: 'cad, (canadian|kanadisch~) dollar(|s)',
  AUD: 'aud, (australian|aussie|australisch~) dollar(|s)',
  NZD: 'nzd, (new zealand|Neuseeland) dollar(|s)',
  SGD: 'sgd, (singapore|Singapur) dollar(|s)',
  GBP: '£, gbp, (|british|britisch~) (pounds|Pfund) (|sterling), sterling, quid',
  CHF: 'chf, sfr, Stutz, (|swiss|Schweizer) (francs|Franken)',
  'DKK|NOK|SEK|CZK|ISK': '(|danish|norwegian|swedish|dänisch~|norwegisch~|schwedisch~) (kroner|kronor|Kronen)',
  DKK: 'dkk',
  NOK: 'nok',
  SEK: 'sek',
  CZK: 'czk',
  PLN: 'pln, (|polish|polnisch~) zloty(|s)',
  HUF: 'forint(|s)',
  JPY: 'jpy, (|japanese|japanisch~) yen',
  CNY: 'cny, (|chinese|chinesisch~) (yuan|renminbi)',
  'JPY|CNY': '¥',
  INR: '₹, inr, rupees, Rupien',
  'MXN|ARS|CLP|COP|PHP': '(|mexican|mexikanisch~) pesos',
  KRW: '₩',
  RUB: '₽, r(|o)ubles, Rubel',
  TRY: '₺, lira',
};

export const CURRENCIES = Object.fromEntries(
  Object.entries(WORDS_BY_CODES).map(([codes, words]) => [`hint:revenue money:${codes}`, words]),
);
