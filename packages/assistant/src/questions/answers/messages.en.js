import { capitalizeText } from '../../language/format.js';

const defineMeasure = (label, noun, hasArticle = true) => ({
  label,
  noun,
  subject: hasArticle ? `The ${noun}` : capitalizeText(noun),
});
const describeCount =
  (singular, plural) =>
  ({ scope, value, isOne, isPast }) =>
    `There ${(isPast ? ['were', 'was'] : ['are', 'is'])[Number(isOne)]} ${value} ${isOne ? singular : plural}${scope}.`;
const describeBuyer = (customer) => (customer ? ` from ${customer}` : '');
const EXTREMES = { desc: 'highest', asc: 'lowest' };

/** English wording. A `scope` is empty or starts with a space. */
export const ENGLISH_MESSAGES = {
  measures: {
    revenue: defineMeasure('Revenue', 'revenue', false),
    profit: defineMeasure('Profit', 'profit', false),
    margin: defineMeasure('Margin', 'margin'),
    quantity: defineMeasure('Units', 'number of units sold'),
    orderCount: defineMeasure('Orders', 'number of orders'),
    customerCount: defineMeasure('Customers', 'number of customers'),
    productCount: defineMeasure('Products', 'number of different products'),
    newCustomerCount: defineMeasure('New customers', 'number of new customers'),
    averageOrderValue: defineMeasure('Average order value', 'average order value'),
    averagePrice: defineMeasure('Average price', 'average price'),
    firstDate: defineMeasure('First order', 'date of the first order'),
    lastDate: defineMeasure('Last order', 'date of the last order'),
  },
  fields: {
    customer: ['customer', 'customers'],
    product: ['product', 'products'],
    category: ['category', 'categories'],
    region: ['region', 'regions'],
    country: ['country', 'countries'],
    city: ['city', 'cities'],
    segment: ['segment', 'segments'],
    salesRep: ['sales rep', 'sales reps'],
    orderId: ['order', 'orders'],
    year: ['year', 'years'],
    halfYear: ['half-year', 'half-years'],
    quarter: ['quarter', 'quarters'],
    month: ['month', 'months'],
    week: ['week', 'weeks'],
    day: ['day', 'days'],
  },
  labels: {
    total: 'Total',
    count: 'Count',
    period: 'Period',
    alignedPeriod: 'Same period in',
    share: 'Share',
    change: 'Change',
    percent: 'Change in %',
    difference: 'Difference',
    position: 'Rank',
    date: 'Date',
    base: 'Before',
    daysAgo: 'Days since',
    missingKey: 'Not specified',
    allData: 'All data',
    yes: 'Yes',
  },
  and: 'and',
  or: 'or',
  versus: 'versus',
  operators: { gt: 'above', gte: 'at least', lt: 'below', lte: 'at most', eq: 'exactly' },
  averageMeasure: ({ label, noun }, unit) => defineMeasure(`${label} per ${unit}`, `average ${noun} per ${unit}`),
  shareMeasure: ({ noun }) => ({ noun: `share of ${noun.replace(/^number of /, '')}` }),
  filter: {
    customer: (names) => `with ${names}`,
    product: (names) => `for ${names}`,
    category: (names) => `for ${names}`,
    region: (names, count) => `in the ${names} ${count === 1 ? 'region' : 'regions'}`,
    country: (names) => `in ${names}`,
    city: (names) => `in ${names}`,
    segment: (names, count) => `in the ${names} ${count === 1 ? 'segment' : 'segments'}`,
    salesRep: (names) => `for ${names}`,
  },
  exclusion: (names) => `excluding ${names}`,
  period: {
    unit: (name, unit) => `${unit === 'day' ? 'on' : 'in'} ${name}`,
    toDate: (phrase) => `${phrase} so far`,
    range: (start, end) => `from ${start} to ${end}`,
    since: (start) => `since ${start}`,
    until: (end) => `up to ${end}`,
    all: 'overall',
    aligned: (name) => `in the same period of ${name}`,
  },
  condition: {
    ordered: (scope) => `with orders${scope}`,
    notOrdered: (scope) => `with no order${scope}`,
    firstOrder: (scope) => `with a first order${scope}`,
    lastOrder: (scope) => `with a last order${scope}`,
  },
  threshold: (measure, operator, value) => `with ${measure.noun} ${operator} ${value}`,
  movement: { gt: 'with an increase', lt: 'with a decline' },
  changeMeasure: { noun: 'a change' },
  groupedBy: (fields) => `by ${fields}`,
  ranking({ direction, count, offset }) {
    const positions = count > 1 ? `Numbers ${offset + 1} to ${offset + count}` : `Number ${offset + 1}`;
    if (offset > 0) return `${positions}${direction === 'asc' ? ' from the bottom' : ''}`;
    return count
      ? `${direction === 'asc' ? 'Bottom' : 'Top'} ${count}`
      : `${capitalizeText(EXTREMES[direction])} first`;
  },

  value: ({ measure, scope, value, isPast }) => `${measure.subject}${scope} ${isPast ? 'was' : 'is'} ${value}.`,
  counts: {
    quantity: ({ scope, value, isOne, isPast }) =>
      `Sales${scope} ${isPast ? 'came' : 'come'} to ${value} ${isOne ? 'unit' : 'units'}.`,
    orderCount: describeCount('order', 'orders'),
    customerCount: describeCount('customer with orders', 'customers with orders'),
    newCustomerCount: describeCount('new customer', 'new customers'),
    productCount: ({ scope, value, isOne, isPast }) =>
      `Sales${scope} ${isPast ? 'covered' : 'cover'} ${value} ${isOne ? 'product' : 'different products'}.`,
  },
  yearOnYear: (percent, isIncrease) =>
    `That is ${percent} ${isIncrease ? 'more' : 'less'} than in the same period a year earlier.`,
  coversTeam: (count) => `This covers all ${count} sales reps, not just you.`,
  coversAllSales: 'This covers all sales that you can see, as the data names no sales rep.',
  outOf: (position, count) => `${position} of ${count}`,
  onlyRow: ({ field, name, scope, value }) => `${field}: ${name}. Revenue${scope} is ${value}.`,
  topPurchase: ({ customer, name, scope, value }) => `${customer} spent the most on ${name}${scope}: ${value}`,
  topOrder: ({ name, scope, value, direction }) =>
    `${name} is the ${direction === 'asc' ? 'smallest' : 'largest'}${scope} at ${value}`,
  leadersByGroup: ({ measure, scope, direction, entries }) =>
    `The ${EXTREMES[direction]} ${measure.noun}${scope}: ${entries}.`,
  dateLeader: ({ name, edge, scope, value, direction }) =>
    `${name} has the ${direction === 'asc' ? 'oldest' : 'most recent'} ${edge} order${scope}, on ${value}`,
  samePeriod: (name) => `the same period of ${name}`,
  noSales: (scope) => `There are no sales${scope}.`,
  leader: ({ name, measure, scope, value, direction }) =>
    `${name} has the ${EXTREMES[direction]} ${measure.noun}${scope} at ${value}`,
  position: ({ name, position, measure, scope, value, direction }) =>
    `${name} is number ${position}${direction === 'asc' ? ' from the bottom' : ''} by ${measure.noun}${scope} at ${value}`,
  followers: (names) => `, followed by ${names}`,
  among: (rows, criteria) => ` among ${rows}${criteria}`,
  tie: (name, lastName) => `${name} is level with ${lastName}.`,
  tooFewRows: 'The ranking is not that long.',
  namely: (names) => `: ${names}`,
  series: ({ measure, scope, best, worst }) =>
    `${measure.subject}${scope} was highest ${best.period} at ${best.value} and lowest ${worst.period} at ${worst.value}.`,
  table: ({ measure, fields, scope }) => `The table shows the ${measure.noun} by ${fields}${scope}.`,
  rowCount: ({ count, rows, scope }) => `There ${count === 1 ? 'is' : 'are'} ${rows}${scope}`,
  notBought: ({ customer, rows, scope }) => `${customer} has ${scope ? 'not' : 'never'} bought ${rows}${scope}`,
  noRows: ({ rows, scope }) => `There are no ${rows}${scope}.`,
  examples: (names) => `, including ${names}`,
  total: (value) => `Together that is ${value}.`,
  difference: (value) => `The difference is ${value}.`,
  share: ({ measure, partScope, percent, wholeScope, part, whole }) =>
    `${measure.subject}${partScope} is ${percent} of the total${wholeScope}: ${part} of ${whole}.`,
  ofRows: (rows, count, direction) =>
    ` of ${count === 1 ? '' : ({ desc: 'the top ', asc: 'the bottom ' }[direction] ?? 'the ')}${rows}`,
  change: ({ statement, amount, isIncrease, basePeriod, base }) =>
    `${statement.slice(0, -1)}, ${amount ? `${amount} ${isIncrease ? 'more' : 'less'} than` : 'the same as'} ${basePeriod} (${base}).`,
  percentagePoints: (amount) => `${amount} percentage points`,
  rowChange: ({ name, measure, amount, isIncrease, scope }) =>
    `${name} is ${isIncrease ? 'up' : 'down'} ${amount} in ${measure.noun}${scope}`,
  comparedWith: (name) => `compared with ${name}`,
  previousUnit: (unit) => `the ${unit} before`,
  order: ({ name, edge, scope, date, customer, measure, value }) =>
    `${name || `The ${edge} order`}${describeBuyer(customer)}${scope} was placed on ${date}${measure ? `. ${measure.subject}${scope} was` : ' and came to'} ${value}.`,
  orders: ({ edge, scope, customer, measure, entries }) =>
    `${measure.subject} of the ${edge} orders${describeBuyer(customer)}${scope} was ${entries}.`,
  datedValue: (value, date) => `${value} on ${date}`,
  items: (names, count) => (count ? `That covers ${count} products, led by ${names}.` : `That covers ${names}.`),
  sameDayOrders: ({ edge, scope, date, customer, count }) =>
    `The ${edge} orders${describeBuyer(customer)}${scope} were placed on ${date}; there were ${count} that day.`,
  daysAgo: (count, isOne) => `That was ${count} ${isOne ? 'day' : 'days'} ago.`,
  truncated: (visibleCount, count) => `The table shows ${visibleCount} of ${count} rows.`,
  dataRange: (start, end) => `The data runs from ${start} to ${end}.`,
  dataEnds: (date) => `The data ends on ${date}.`,
  dataStarts: (date) => `The data starts on ${date}.`,
};
