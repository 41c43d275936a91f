const defineMeasure = (label, article, noun) => ({ label, article, noun, subject: `${article} ${noun}` });
const EXTREMES = { desc: 'höchste', asc: 'niedrigste' };
const EDGES = { first: 'erste', last: 'letzte' };
const UNIT_PREPOSITIONS = { year: 'im Jahr', halfYear: 'in', quarter: 'in', month: 'im', week: 'in', day: 'am' };

/** Returns "Den höchsten Umsatz" or "Die höchste Marge". */
const describeExtreme = ({ article, noun }, direction) =>
  article === 'Der' ? `Den ${EXTREMES[direction]}n ${noun}` : `Die ${EXTREMES[direction]} ${noun}`;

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
    defineMeasure(`${label} je ${unit}`, article, `${noun} je ${unit} im Schnitt`),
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
    if (offset > 0) return `Platz ${offset + 1}${direction === 'asc' ? ' von unten' : ''}`;
    if (!count) return direction === 'asc' ? 'Aufsteigend' : 'Absteigend';
    return `${direction === 'asc' ? 'Schwächste' : 'Top'} ${count}`;
  },

  value: ({ measure, scope, value, isPast }) => `${measure.subject}${scope} ${isPast ? 'lag' : 'liegt'} bei ${value}.`,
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
  rowCount: ({ count, rows, scope }) => `Es ${count === 1 ? 'ist' : 'gibt'} ${rows}${scope}`,
  noRows: ({ rows, scope }) => `Es gibt keine ${rows}${scope}.`,
  examples: (names) => `, darunter ${names}`,
  total: (value) => `Zusammen sind das ${value}.`,
  difference: (value) => `Die Differenz beträgt ${value}.`,
  share: ({ measure, partScope, percent, wholeScope, part, whole }) =>
    `${measure.subject}${partScope} macht ${percent} des Gesamtwerts${wholeScope} aus: ${part} von ${whole}.`,
  ofRows: (rows, count) => ` für ${count === 1 ? '' : 'diese '}${rows}`,
  change: ({ statement, amount, isIncrease, basePeriod, base }) =>
    `${statement.slice(0, -1)}, ${amount ? `${amount} ${isIncrease ? 'mehr' : 'weniger'} als` : 'genau wie'} ${basePeriod} (${base}).`,
  percentagePoints: (amount) => `${amount} Prozentpunkte`,
  rowChange: ({ name, measure, amount, isIncrease, scope }) =>
    `${measure.subject} für ${name} ist${scope} um ${amount} ${isIncrease ? 'gestiegen' : 'gesunken'}`,
  comparedWith: (name) => `gegenüber ${name}`,
  previousUnit: (unit) => `${unit === 'Woche' ? 'der' : 'dem'} ${unit} davor`,
  order: ({ edge, scope, date, customer, measure, value }) =>
    `Der ${EDGES[edge]} Auftrag${customer ? ` von ${customer}` : ''}${scope} kam am ${date}. ${measure.subject} lag bei ${value}.`,
  sameDayOrders: ({ edge, scope, date, count }) =>
    `Die ${EDGES[edge]}n Aufträge${scope} kamen am ${date}; an diesem Tag waren es ${count}.`,
  daysAgo: (count, isOne) => `Das ist ${count} ${isOne ? 'Tag' : 'Tage'} her.`,
  truncated: (visibleCount, count) => `Die Tabelle zeigt ${visibleCount} von ${count} Zeilen.`,
  dataEnds: (date) => `Die Daten enden am ${date}.`,
  dataStarts: (date) => `Die Daten beginnen am ${date}.`,
};
