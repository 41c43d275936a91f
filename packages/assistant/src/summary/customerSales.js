import { addMonths, countDaysBetween, getDateParts, getPeriodStart } from '../language/dates/index.js';
import { coversPeriodStart, createTrailingPeriod } from '../language/periods/index.js';

const MAX_PRODUCT_COUNT = 3;
const LAPSE_RULE = { historyMonths: 24, minPurchaseMonths: 3, minInactiveDays: 90, intervalFactor: 3 };

const rankProducts = (products) =>
  products
    .sort((left, right) => right.revenue - left.revenue || (left.name < right.name ? -1 : 1))
    .slice(0, MAX_PRODUCT_COUNT);

/** Returns the regularly bought products whose absence is far longer than their usual interval. */
function findLapsedProducts(monthRows, endDate) {
  const productsByName = new Map();
  for (const { keys, revenue, lastDate } of monthRows) {
    const [name] = keys;
    if (name === null || revenue <= 0) continue;
    const { dates = [], revenue: total = 0 } = productsByName.get(name) ?? {};
    productsByName.set(name, { name, dates: [...dates, lastDate].sort(), revenue: total + revenue });
  }
  const lapsedProducts = [...productsByName.values()].filter(({ dates }) => {
    const intervalDays = countDaysBetween(dates[0], dates.at(-1)) / (dates.length - 1);
    const maxInactiveDays = Math.max(LAPSE_RULE.minInactiveDays, LAPSE_RULE.intervalFactor * intervalDays);
    return dates.length >= LAPSE_RULE.minPurchaseMonths && countDaysBetween(dates.at(-1), endDate) > maxInactiveDays;
  });
  return rankProducts(lapsedProducts).map(({ name, dates }) => ({ name, lastDate: dates.at(-1) }));
}

/** Returns the revenue of `period` beside that of the same days a year earlier. */
async function comparePeriod({ startDate, endDate }, { firstDate }, queryRows) {
  const previous = { startDate: addMonths(startDate, -12), endDate: addMonths(endDate, -12) };
  const hasPreviousData = firstDate <= previous.endDate && coversPeriodStart(firstDate, previous.startDate);
  const sumRevenue = async (period) => (await queryRows([], period))[0]?.revenue ?? 0;
  const [revenue, previousRevenue] = await Promise.all([
    sumRevenue({ startDate, endDate }),
    hasPreviousData ? sumRevenue(previous) : null,
  ]);
  const startsLate = firstDate <= endDate && !coversPeriodStart(firstDate, startDate);
  const changePercent = previousRevenue > 0 ? (revenue / previousRevenue) * 100 - 100 : null;
  return { startDate: startsLate ? firstDate : startDate, endDate, revenue, previousRevenue, changePercent };
}

/**
 * Returns the `sales` of a customer summary. Periods end with the newest data, so that a late import does not look
 * like a decline.
 */
export async function computeCustomerSales(customer, { salesSource, catalog, today }) {
  const endDate = catalog.lastDate < today ? catalog.lastDate : today;
  const getMonthsPeriod = (monthCount) => createTrailingPeriod(endDate, monthCount, 'month');
  const filters = [{ field: 'customer', values: [customer], isExcluded: false }];
  const queryRows = (groupBy, { unit, ...dates }, metrics = ['revenue']) =>
    salesSource.queryAggregates({ groupBy, metrics, filters, ...dates });
  const [yearToDate, recent, dayRows, productRows, monthRows] = await Promise.all([
    comparePeriod({ startDate: getPeriodStart(endDate, 'year'), endDate }, catalog, queryRows),
    comparePeriod(getMonthsPeriod(12), catalog, queryRows),
    queryRows(['day'], { endDate }),
    queryRows(['product'], getMonthsPeriod(12)),
    queryRows(['product', 'month'], getMonthsPeriod(LAPSE_RULE.historyMonths), ['revenue', 'lastDate']),
  ]);
  // A day with only credit notes is no order.
  const orderDays = dayRows
    .filter(({ revenue }) => revenue > 0)
    .map(({ keys, revenue }) => ({ date: keys[0], revenue }));
  const isYearInformative = getDateParts(endDate).month > 1 && (yearToDate.revenue || yearToDate.previousRevenue);
  return {
    yearToDate,
    recent,
    mainPeriod: isYearInformative ? 'yearToDate' : 'recent',
    lastOrder: orderDays.reduce((last, order) => (last?.date > order.date ? last : order), null),
    topProducts: rankProducts(
      productRows.flatMap(({ keys: [name], revenue }) => (name !== null && revenue > 0 ? { name, revenue } : [])),
    ),
    lapsedProducts: findLapsedProducts(monthRows, endDate),
  };
}
