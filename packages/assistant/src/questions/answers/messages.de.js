const defineMeasure = (label, article, noun) => ({ label, article, noun, subject: `${article} ${noun}` });
const EXTREMES = { desc: 'höchste', asc: 'niedrigste' };
const EDGES = { first: 'erste', last: 'letzte' };
const UNIT_PREPOSITIONS = { year: 'im Jahr', halfYear: 'in', quarter: 'in', month: 'im', week: 'in', day: 'am' };

/** Returns "Den höchsten Umsatz" or "Die höchste Marge". */
const describeExtreme = ({ article, noun }, direction) =>
  article === 'Der' ? `Den ${EXTREMES[direction]}n ${noun}` : `Die ${EXTREMES[direction]} ${noun}`;

const attachUnit = (name) => (/^\d/.test(name) ? name : `von ${name}`);
const describeBuyer = (customer) => (customer ? ` von ${customer}` : '');
const describeCount =
  (singular, plural) =>
  ({ scope, value, isOne, isPast }) =>
    `Es ${isPast ? 'gab' : 'gibt'} ${value} ${isOne ? singular : plural}${scope}.`;

/** German wording. A `scope` is empty or starts with a space. */
export const GERMAN_MESSAGES = {
  measures: {
    revenue: defineMeasure('Umsatz', 'Der', 'Umsatz'),
    profit: defineMeasure('Gewinn', 'Der', 'Gewinn'),
    margin: defineMeasure('Marge', 'Die', 'Marge'),
    quantity: defineMeasure('Stückzahl', 'Die', 'Stückzahl'),
    orderCount: defineMeasure('Aufträge', 'Die', 'Zahl der Aufträge'),
    customerCount: defineMeasure('Kunden', 'Die', 'Zahl der Kunden'),
    productCount: defineMeasure('Produkte', 'Die', 'Zahl verschiedener Produkte'),
    newCustomerCount: defineMeasure('Neukunden', 'Die', 'Zahl der Neukunden'),
    averageOrderValue: defineMeasure('Ø Auftragswert', 'Der', 'Durchschnittswert je Auftrag'),
    averagePrice: defineMeasure('Ø Preis', 'Der', 'Durchschnittspreis'),
    firstDate: defineMeasure('Erster Auftrag', 'Der', 'Tag des ersten Auftrags'),
    lastDate: defineMeasure('Letzter Auftrag', 'Der', 'Tag des letzten Auftrags'),
  },
  fields: {
    customer: ['Kunde', 'Kunden'],
    product: ['Produkt', 'Produkte'],
    category: ['Kategorie', 'Kategorien'],
    region: ['Region', 'Regionen'],
    country: ['Land', 'Länder'],
    city: ['Stadt', 'Städte'],
    segment: ['Segment', 'Segmente'],
    salesRep: ['Verkäufer', 'Verkäufer'],
    orderId: ['Auftrag', 'Aufträge'],
    year: ['Jahr', 'Jahre'],
    halfYear: ['Halbjahr', 'Halbjahre'],
    quarter: ['Quartal', 'Quartale'],
    month: ['Monat', 'Monate'],
    week: ['Woche', 'Wochen'],
    day: ['Tag', 'Tage'],
  },
  labels: {
    total: 'Gesamt',
    count: 'Anzahl',
    period: 'Zeitraum',
    alignedPeriod: 'Gleicher Zeitraum',
    share: 'Anteil',
    change: 'Veränderung',
    percent: 'Veränderung in %',
    difference: 'Differenz',
    position: 'Platz',
    date: 'Datum',
    base: 'Vorher',
    daysAgo: 'Tage seither',
    missingKey: 'Ohne Angabe',
    allData: 'Alle Daten',
    yes: 'Ja',
  },
  and: 'und',
  or: 'oder',
  versus: 'gegenüber',
  operators: { gt: 'über', gte: 'von mindestens', lt: 'unter', lte: 'von höchstens', eq: 'von genau' },
  averageMeasure: ({ label, article, noun }, unit) =>
    defineMeasure(`${label} je ${unit}`, article, `Durchschnitts${noun[0].toLowerCase()}${noun.slice(1)} je ${unit}`),
  shareMeasure: ({ article, noun }) => ({
    article: 'Der',
    noun: `Anteil ${article === 'Der' ? 'am' : 'an der'} ${noun}`,
  }),
  filter: {
    customer: (names) => `mit ${names}`,
    product: (names) => `für ${names}`,
    category: (names, count) => `${count === 1 ? 'in der Kategorie' : 'in den Kategorien'} ${names}`,
    region: (names, count) => `${count === 1 ? 'in der Region' : 'in den Regionen'} ${names}`,
    country: (names) => `in ${names}`,
    city: (names) => `in ${names}`,
    segment: (names, count) => `${count === 1 ? 'im Segment' : 'in den Segmenten'} ${names}`,
    salesRep: (names) => `von ${names}`,
  },
  exclusion: (names) => `ohne ${names}`,
  period: {
    unit: (name, unit) => `${UNIT_PREPOSITIONS[unit]} ${name}`,
    toDate: (phrase) => `${phrase} bis heute`,
    range: (start, end) => `vom ${start} bis ${end}`,
    since: (start) => `seit dem ${start}`,
    until: (end) => `bis zum ${end}`,
    all: 'insgesamt',
    aligned: (name) => `im gleichen Zeitraum ${attachUnit(name)}`,
  },
  condition: {
    ordered: (scope) => `mit Aufträgen${scope}`,
    notOrdered: (scope) => `ohne Auftrag${scope}`,
    firstOrder: (scope) => `mit dem ersten Auftrag${scope}`,
    lastOrder: (scope) => `mit dem letzten Auftrag${scope}`,
  },
  threshold: ({ article, noun }, operator, value) =>
    `mit ${article === 'Der' ? 'einem' : 'einer'} ${noun} ${operator} ${value}`,
  movement: { gt: 'mit einem Zuwachs', lt: 'mit einem Rückgang' },
  changeMeasure: { article: 'Die', noun: 'Veränderung' },
  groupedBy: (fields) => `je ${fields}`,
  ranking({ direction, count, offset }) {
    const positions = count > 1 ? `Plätze ${offset + 1} bis ${offset + count}` : `Platz ${offset + 1}`;
    if (offset > 0) return `${positions}${direction === 'asc' ? ' von unten' : ''}`;
    if (!count) return direction === 'asc' ? 'Aufsteigend' : 'Absteigend';
    return `${direction === 'asc' ? 'Schwächste' : 'Top'} ${count}`;
  },

  value: ({ measure, scope, value, isPast }) => `${measure.subject}${scope} ${isPast ? 'lag' : 'liegt'} bei ${value}.`,
  counts: {
    quantity: ({ scope, value, isPast }) => `Der Absatz${scope} ${isPast ? 'lag' : 'liegt'} bei ${value} Stück.`,
    orderCount: describeCount('Auftrag', 'Aufträge'),
    customerCount: describeCount('Kunden mit Aufträgen', 'Kunden mit Aufträgen'),
    newCustomerCount: describeCount('Neukunden', 'Neukunden'),
    productCount: ({ scope, value, isOne, isPast }) =>
      `Die Verkäufe${scope} ${isPast ? 'umfassten' : 'umfassen'} ${value} ${isOne ? 'Produkt' : 'verschiedene Produkte'}.`,
  },
  yearOnYear: (percent, isIncrease) =>
    `Das sind ${percent} ${isIncrease ? 'mehr' : 'weniger'} als im Vorjahreszeitraum.`,
  coversTeam: (count) => `Das gilt für alle ${count} Verkäufer zusammen, nicht nur für Sie.`,
  coversAllSales: 'Das gilt für alle Verkäufe, die Sie sehen, denn die Daten nennen keine Verkäufer.',
  outOf: (position, count) => `${position} von ${count}`,
  onlyRow: ({ field, name, scope, value }) => `${field}: ${name}. Der Umsatz${scope} liegt bei ${value}.`,
  topPurchase: ({ customer, name, scope, value }) =>
    `${customer} hat${scope} am meisten für ${name} ausgegeben: ${value}`,
  topOrder: ({ name, scope, value, direction }) =>
    `${name} ist mit ${value} der ${direction === 'asc' ? 'kleinste' : 'größte'}${scope}`,
  leadersByGroup: ({ measure, scope, direction, entries }) =>
    `${describeExtreme(measure, direction)}${scope} haben ${entries}.`,
  dateLeader: ({ name, edge, scope, value, direction }) =>
    `Am ${direction === 'asc' ? 'längsten' : 'kürzesten'} liegt der ${EDGES[edge]} Auftrag${scope} bei ${name} zurück (${value})`,
  samePeriod: (name) => `dem gleichen Zeitraum ${attachUnit(name)}`,
  noSales: (scope) => `Es gibt keine Verkäufe${scope}.`,
  leader: ({ name, measure, scope, value, direction }) =>
    `${describeExtreme(measure, direction)}${scope} hat ${name} mit ${value}`,
  position: ({ name, position, measure, scope, value, direction }) =>
    `Auf Platz ${position}${direction === 'asc' ? ' von unten' : ''} nach ${measure.noun}${scope} liegt ${name} mit ${value}`,
  followers: (names) => `, gefolgt von ${names}`,
  among: (rows, criteria) => ` (nur ${rows}${criteria})`,
  tie: (name, lastName) => `${name} liegt gleichauf mit ${lastName}.`,
  tooFewRows: 'So lang ist die Rangliste nicht.',
  namely: (names) => `: ${names}`,
  series: ({ measure, scope, best, worst }) =>
    `${measure.subject}${scope} war ${best.period} mit ${best.value} am höchsten und ${worst.period} mit ${worst.value} am niedrigsten.`,
  table: ({ measure, fields, scope }) =>
    `Die Tabelle zeigt ${measure.article === 'Der' ? 'den' : 'die'} ${measure.noun} je ${fields}${scope}.`,
  rowCount: ({ rows, scope }) => `Es gibt ${rows.replace(/\bKunde\b/, 'Kunden')}${scope}`,
  notBought: ({ customer, rows, scope }) => `${customer} hat ${rows}${scope ? `${scope} nicht` : ' noch nie'} gekauft`,
  noRows: ({ rows, scope }) => `Es gibt keine ${rows}${scope}.`,
  examples: (names) => `, darunter ${names}`,
  total: (value) => `Zusammen sind das ${value}.`,
  difference: (value) => `Die Differenz beträgt ${value}.`,
  share: ({ measure, partScope, percent, wholeScope, part, whole }) =>
    `${measure.subject}${partScope} hat${wholeScope} einen Anteil von ${percent}: ${part} von ${whole}.`,
  ofRows: (rows, count, direction) =>
    count === 1 ? ` für ${rows}` : ` der ${{ desc: 'stärksten ', asc: 'schwächsten ' }[direction] ?? ''}${rows}`,
  change: ({ statement, amount, isIncrease, basePeriod, base }) =>
    `${statement.slice(0, -1)}, ${amount ? `${amount} ${isIncrease ? 'mehr' : 'weniger'} als` : 'genau wie'} ${basePeriod} (${base}).`,
  percentagePoints: (amount) => `${amount} Prozentpunkte`,
  rowChange: ({ name, measure, amount, isIncrease, scope }) =>
    `${measure.subject} für ${name} ist${scope} um ${amount} ${isIncrease ? 'gestiegen' : 'gesunken'}`,
  comparedWith: (name) => `gegenüber ${name}`,
  previousUnit: (unit) => `${unit === 'Woche' ? 'der' : 'dem'} ${unit} davor`,
  order: ({ name, edge, scope, date, customer, measure, value }) =>
    `${name || `Der ${EDGES[edge]} Auftrag`}${describeBuyer(customer)}${scope} kam am ${date}${measure ? `. ${measure.subject}${scope}` : ' und'} lag bei ${value}.`,
  orders: ({ edge, scope, customer, measure, entries }) =>
    `${measure.subject} der ${EDGES[edge]}n Aufträge${describeBuyer(customer)}${scope} lag bei ${entries}.`,
  datedValue: (value, date) => `${value} am ${date}`,
  items: (names, count) => (count ? `Das umfasst ${count} Produkte, vor allem ${names}.` : `Das umfasst ${names}.`),
  sameDayOrders: ({ edge, scope, date, customer, count }) =>
    `Die ${EDGES[edge]}n Aufträge${describeBuyer(customer)}${scope} kamen am ${date}; an diesem Tag waren es ${count}.`,
  daysAgo: (count, isOne) => `Das ist ${count} ${isOne ? 'Tag' : 'Tage'} her.`,
  truncated: (visibleCount, count) => `Die Tabelle zeigt ${visibleCount} von ${count} Zeilen.`,
  dataRange: (start, end) => `Die Daten reichen vom ${start} bis ${end}.`,
  dataEnds: (date) => `Die Daten enden am ${date}.`,
  dataStarts: (date) => `Die Daten beginnen am ${date}.`,
};
