import { SALES_DIMENSIONS } from '@roadlark/protocol';

const values = Object.fromEntries(SALES_DIMENSIONS.map((field) => [field, []]));
const catalog = {
  currency: 'EUR',
  isDemo: false,
  firstDate: null,
  lastDate: null,
  fields: [],
  values,
  customerCities: new Map(),
  synonyms: [],
};

export const createSalesSource = () => ({ getCatalog: async () => catalog, queryAggregates: async () => [] });
