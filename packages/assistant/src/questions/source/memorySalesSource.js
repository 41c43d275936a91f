import { SALES_DIMENSIONS, SALES_FIELDS } from '@roadlark/protocol';
import { aggregateLines } from './aggregateLines.js';
import { compareKeys } from './rowOrder.js';

const OPTIONAL_FIELDS = SALES_FIELDS.filter((field) => field !== 'date' && field !== 'revenue');

const listDistinctValues = (lines, field) =>
  [...new Set(lines.map((line) => line[field]))].filter((value) => value != null).sort(compareKeys);

function collectCustomerCities(lines) {
  const citiesByCustomer = new Map();
  for (const { customer, city } of lines) {
    if (customer == null || city == null) continue;
    const cities = citiesByCustomer.get(customer) ?? [];
    if (!cities.includes(city)) citiesByCustomer.set(customer, [...cities, city].sort(compareKeys));
  }
  return citiesByCustomer;
}

function describeLines(lines) {
  const dates = listDistinctValues(lines, 'date');
  return {
    firstDate: dates[0] ?? null,
    lastDate: dates[dates.length - 1] ?? null,
    fields: OPTIONAL_FIELDS.filter((field) => lines.some((line) => line[field] != null)),
    values: Object.fromEntries(SALES_DIMENSIONS.map((field) => [field, listDistinctValues(lines, field)])),
    customerCities: collectCustomerCities(lines),
  };
}

/** Returns a `SalesSource` over `lines`, which are `{ date, revenue, customer, … }` with amounts in major units. */
export function createMemorySalesSource({ lines, currency, synonyms = [], isDemo = false }) {
  let catalog;
  return {
    async getCatalog() {
      catalog ??= { currency, isDemo, synonyms, ...describeLines(lines) };
      return catalog;
    },
    queryAggregates: async (query) => aggregateLines(lines, query),
  };
}
