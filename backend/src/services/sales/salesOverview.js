import { addMonths, countDaysBetween, getPeriodEnd, getPeriodStart } from '@roadlark/assistant/language/dates';
import { toLocalDateTime } from '@roadlark/protocol';
import { listDevices } from '../../repositories/deviceRepository.js';
import { getLatestImport } from '../../repositories/importRepository.js';
import { listMembers } from '../../repositories/memberRepository.js';
import { getWorkspace } from '../../repositories/workspaceRepository.js';
import { withConsistentSales } from './salesSource.js';

const MONTH_COUNT = 12;
const TOP_CUSTOMER_COUNT = 6;
// Holidays and a weekend can delay a period's first sale by this many days.
const MAX_START_GAP_DAYS = 6;

const getMonthKey = (date) => date.slice(0, 7);

/** Returns the same days a year earlier, or null when the data starts too late for a fair comparison. */
function getPreviousPeriod({ startDate, endDate }, firstDate) {
  const [previousStart, previousEnd] = [startDate, endDate].map((date) => addMonths(date, -MONTH_COUNT));
  if (countDaysBetween(previousStart, firstDate) > MAX_START_GAP_DAYS) return null;
  const endsWithMonth = endDate === getPeriodEnd(endDate, 'month');
  return { startDate: previousStart, endDate: endsWithMonth ? getPeriodEnd(previousEnd, 'month') : previousEnd };
}

async function summarizePeriod({ queryAggregates }, period) {
  const [[totals], monthRows] = await Promise.all([
    queryAggregates({ ...period, metrics: ['revenue', 'profit', 'orderCount', 'customerCount'] }),
    queryAggregates({ ...period, groupBy: ['month'], metrics: ['revenue'] }),
  ]);
  const { keys, ...figures } = totals ?? { revenue: 0 };
  const getMonthRevenue = (date) => monthRows.find((row) => row.keys[0] === getMonthKey(date))?.revenue ?? 0;
  return { totals: figures, getMonthRevenue };
}

/** Summarises the twelve calendar months up to the newest sale in `salesSource`; null without sales. */
async function summarizeSales(salesSource, today) {
  const [extent] = await salesSource.queryAggregates({ metrics: ['firstDate', 'lastDate', 'lineCount'] });
  if (!extent) return null;
  const { firstDate, lastDate, lineCount } = extent;
  const monthStarts = Array.from({ length: MONTH_COUNT }, (_, index) =>
    addMonths(getPeriodStart(lastDate, 'month'), index + 1 - MONTH_COUNT),
  ).filter((date) => date >= getPeriodStart(firstDate, 'month'));
  const period = { startDate: monthStarts[0] > firstDate ? monthStarts[0] : firstDate, endDate: lastDate };
  const previousPeriod = getPreviousPeriod(period, firstDate);
  const top = { metric: 'revenue', direction: 'desc', count: TOP_CUSTOMER_COUNT + 1 };
  const [current, previous, customerRows] = await Promise.all([
    summarizePeriod(salesSource, period),
    previousPeriod && summarizePeriod(salesSource, previousPeriod),
    salesSource.queryAggregates({ ...period, groupBy: ['customer'], metrics: ['revenue'], top }),
  ]);
  return {
    firstDate,
    lastDate,
    lineCount,
    ageDays: countDaysBetween(lastDate, today),
    period,
    totals: current.totals,
    previousTotals: previous?.totals ?? null,
    trend: monthStarts.map((date) => ({
      month: getMonthKey(date),
      revenue: current.getMonthRevenue(date),
      previousRevenue: previous?.getMonthRevenue(addMonths(date, -MONTH_COUNT)) ?? null,
    })),
    topCustomers: customerRows
      .map(({ keys: [name], revenue }) => ({ name, revenue }))
      .filter(({ name }) => name !== null)
      .slice(0, TOP_CUSTOMER_COUNT),
  };
}

async function getSetupStatus(transaction, { brandPrimary, logoHash }, now) {
  return {
    hasBranding: Boolean(brandPrimary ?? logoHash),
    hasTeam: (await listMembers(transaction)).filter(({ isActive }) => isActive).length > 1,
    hasDevice: (await listDevices(transaction, { now })).length > 0,
  };
}

/** Returns `{ sales, importedAt, setup }` for the member `auth`. `setup` is null for a rep. */
export async function getOverview(dependencies, auth) {
  const now = dependencies.clock.now();
  const { timeZone, ...status } = await dependencies.database.withWorkspace(auth.workspaceId, async (transaction) => {
    const workspace = await getWorkspace(transaction);
    return {
      timeZone: workspace.timeZone,
      importedAt: (await getLatestImport(transaction))?.completedAt ?? null,
      setup: auth.role === 'admin' ? await getSetupStatus(transaction, workspace, now) : null,
    };
  });
  const today = toLocalDateTime(now, timeZone).date;
  const sales = await withConsistentSales(dependencies, auth, (salesSource) => summarizeSales(salesSource, today));
  return { ...status, sales };
}
