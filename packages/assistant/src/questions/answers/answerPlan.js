import { coversPeriodStart } from '../../language/periods/index.js';
import { isSelection } from '../queryPlan.js';
import { Refusal } from '../refusal.js';
import { answerWithCount, answerWithTable, answerWithValues } from './aggregateAnswers.js';
import { answerWithChangedRows, answerWithPeriods } from './changeAnswers.js';
import { createInterpretation } from './interpretation.js';
import { answerWithOrders } from './orderAnswer.js';
import { answerWithPosition } from './positionAnswer.js';
import { answerWithShare } from './shareAnswer.js';
import { Writer, writeReply } from './Writer.js';

const MAX_RESULT_VALUES = 50;

/** For each operation, the answer without groups and the one with groups. */
const ANSWERS_BY_OPERATION = {
  aggregate: [answerWithValues, answerWithTable],
  count: [null, answerWithCount],
  share: [answerWithShare, answerWithShare],
  comparison: [answerWithPeriods, answerWithChangedRows],
  change: [answerWithPeriods, answerWithChangedRows],
  order: [answerWithOrders, null],
};

/** Returns the values that a pronoun in the next question can refer to. */
function describeResult(plan, rows = []) {
  const { groupBy } = plan;
  const isReferable =
    isSelection(plan) &&
    groupBy.length === 1 &&
    groupBy[0] !== 'orderId' &&
    rows.length > 0 &&
    rows.length <= MAX_RESULT_VALUES;
  return isReferable ? { field: groupBy[0], values: rows.map(({ keys }) => keys[0]) } : undefined;
}

/** Returns what "both" or "the difference" in the next question needs of a previous `plan` with a single figure. */
function selectEarlierPlan(plan) {
  if (plan?.operation !== 'aggregate' || plan.groupBy.length > 0) return undefined;
  return { measures: plan.measures, filters: plan.filters, periods: plan.periods };
}

/** "My revenue" is everything that the member may see, so the answer says when that is more than one rep's. */
function describeCoverage({ messages }, { filters, groupBy }, { values }) {
  const namesSalesRep = groupBy.includes('salesRep') || filters.some(({ field }) => field === 'salesRep');
  if (namesSalesRep || values.salesRep.length === 1) return null;
  return values.salesRep.length > 1 ? messages.coversTeam(values.salesRep.length) : messages.coversAllSales;
}

function describeDataRange(writer, firstDate, lastDate) {
  const { dataRange, dataStarts, dataEnds } = writer.messages;
  if (!firstDate) return lastDate && dataEnds(writer.formatDate(lastDate));
  const start = writer.formatDate(firstDate);
  return lastDate ? dataRange(start, writer.formatDate(lastDate)) : dataStarts(start);
}

/** Runs `plan` and returns the reply. A period that the data does not reach is refused, because zero would be wrong. */
export async function answerPlan(plan, environment) {
  const {
    catalog: { firstDate, lastDate },
    today,
  } = environment;
  const periods = [...plan.periods, ...plan.conditions.flatMap(({ period }) => period ?? [])];
  const uncoveredPeriod = periods.find(
    ({ startDate, endDate }) => (startDate && startDate > lastDate) || (endDate && endDate < firstDate),
  );
  if (uncoveredPeriod?.startDate > today) throw new Refusal('unsupportedTopic', { topic: 'forecast' });
  if (uncoveredPeriod) throw new Refusal('outsideData', { period: uncoveredPeriod });
  const createAnswer =
    plan.summary === 'position'
      ? answerWithPosition
      : ANSWERS_BY_OPERATION[plan.operation][Math.min(plan.groupBy.length, 1)];
  const answer = await createAnswer(plan, environment, new Writer(environment, 'plain'));
  const endsEarly = periods.some(({ endDate }) => (endDate ?? today) > lastDate);
  const startsLate = periods.some(({ startDate }) => startDate && !coversPeriodStart(firstDate, startDate));
  return {
    ...writeReply(environment, (writer) => [
      ...answer.listSentences(writer),
      plan.isPersonal && describeCoverage(writer, plan, environment.catalog),
      describeDataRange(writer, startsLate && firstDate, endsEarly && lastDate),
    ]),
    interpretation: createInterpretation(plan, environment),
    attachments: answer.attachments.filter(Boolean),
    context: {
      question: {
        plan,
        earlierPlan: selectEarlierPlan(environment.previous.plan),
        result: answer.result ?? describeResult(plan, answer.rows),
      },
    },
  };
}
