import { SALES_FIELDS } from '@roadlark/protocol';
import { listSynonyms } from '../../repositories/synonymRepository.js';
import { getWorkspace } from '../../repositories/workspaceRepository.js';

// Each grouping is answered by one rollup; together they cover every field.
const GROUPINGS = [
  ['customer', 'city', 'customerNumber'],
  ['product', 'category'],
  ['region', 'salesRep', 'country', 'segment'],
];
const COUNT_METRICS_BY_FIELD = { orderId: 'orderLineCount', quantity: 'quantityLineCount', profit: 'profitLineCount' };

function collectCustomerCities(rows, sortedCities) {
  const indexesByCity = new Map(sortedCities.map((city, index) => [city, index]));
  const pairs = rows.map(({ keys }) => keys).filter(([customer, city]) => customer !== null && city !== null);
  const citiesByCustomer = new Map();
  for (const [customer, city] of pairs.sort(
    (left, right) => indexesByCity.get(left[1]) - indexesByCity.get(right[1]),
  )) {
    if (!citiesByCustomer.has(customer)) citiesByCustomer.set(customer, []);
    if (citiesByCustomer.get(customer).at(-1) !== city) citiesByCustomer.get(customer).push(city);
  }
  return citiesByCustomer;
}

/** Builds the `SalesSource` catalog from what `queryAggregates`, which applies the member's scope, returns. */
export async function buildCatalog(transaction, dataset, queryAggregates) {
  const [totals] = await queryAggregates({
    metrics: ['firstDate', 'lastDate', ...Object.values(COUNT_METRICS_BY_FIELD)],
  });
  const namesByField = {};
  const rowsByGrouping = [];
  for (const groupBy of GROUPINGS) {
    const rows = await queryAggregates({ groupBy });
    rowsByGrouping.push(rows);
    groupBy.forEach((field, index) => {
      const visibleNames = new Set(rows.map(({ keys }) => keys[index]));
      namesByField[field] = [...dataset.keysByField.get(field).keys()].filter((name) => visibleNames.has(name));
    });
  }
  const { customerNumber, ...values } = namesByField;
  // A synonym would reveal the name of a customer outside the scope.
  const isVisible = ({ field, value }) => field === 'measure' || values[field].includes(value);
  return {
    currency: (await getWorkspace(transaction)).currency,
    isDemo: false,
    firstDate: totals?.firstDate ?? null,
    lastDate: totals?.lastDate ?? null,
    fields: SALES_FIELDS.filter(
      (field) => (namesByField[field]?.length ?? totals?.[COUNT_METRICS_BY_FIELD[field]]) > 0,
    ),
    values,
    customerCities: collectCustomerCities(rowsByGrouping[0], values.city),
    synonyms: (await listSynonyms(transaction))
      .filter(isVisible)
      .map(({ term, field, value }) => ({ term, field, value })),
  };
}
