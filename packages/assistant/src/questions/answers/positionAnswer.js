import { computeTable } from '../execution/computeTable.js';
import { findIncludingFilter } from '../queryPlan.js';
import { createKeyColumn, createMeasureColumn, createTable, createValue } from './attachments.js';

/** States the rank of the one value that the plan's group is filtered by. Rows with equal figures share a rank. */
export async function answerWithPosition(plan, environment, labels) {
  const {
    groupBy: [field],
    measures: [measureName],
    averagePer,
  } = plan;
  const ownFilter = findIncludingFilter(plan.filters, field);
  const filters = plan.filters.filter((filter) => filter !== ownFilter);
  const rows = (await computeTable({ ...plan, filters }, environment)).rows.filter(({ keys }) => keys[0] !== null);
  const row = rows.find(({ keys }) => keys[0] === ownFilter.values[0]);
  if (!row) {
    return {
      attachments: [],
      listSentences: (writer) => [writer.messages.noSales(writer.describeScope(plan.filters, plan.periods))],
    };
  }
  const position = rows.findIndex((other) => other[measureName] === row[measureName]) + 1;
  const describePosition = (writer) => {
    const measure = writer.getMeasure(measureName, averagePer);
    return writer.messages.position({
      name: writer.formatKey(row.keys[0], field),
      position: writer.emphasizeText(writer.messages.outOf(position, writer.formatValue(rows.length, 'number'))),
      measure,
      scope: writer.describePlanScope(plan),
      value: writer.emphasizeText(writer.formatValue(row[measureName], measure.format)),
    });
  };
  return {
    attachments: [
      createValue(labels.messages.labels.position, 'number', position),
      createTable([createKeyColumn(labels, field), createMeasureColumn(labels, measureName, averagePer)], [row]),
    ],
    listSentences: (writer) => [`${describePosition(writer)}.`],
  };
}
