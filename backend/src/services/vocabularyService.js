import { foldText } from '@roadlark/assistant';
import { createSalesSource } from './sales/salesSource.js';

const MAX_SEARCH_RESULTS = 100;
const foldedValuesByList = new WeakMap();

/** Returns the customer and product names in the scope of `auth`, in the shape of `vocabularySchema`. */
export async function getVocabulary(dependencies, auth) {
  const { values, customerCities } = await createSalesSource(dependencies, auth).getCatalog();
  return {
    customers: values.customer.map((name) => ({ name, cities: customerCities.get(name) ?? [] })),
    products: values.product.map((name) => ({ name })),
  };
}

/** Returns the first values of dimension `field` that contain `search`, ignoring case and diacritics. */
export async function searchDimensionValues(dependencies, auth, { field, search }) {
  const values = (await createSalesSource(dependencies, auth).getCatalog()).values[field];
  if (!foldedValuesByList.has(values)) foldedValuesByList.set(values, values.map(foldText));
  const foldedValues = foldedValuesByList.get(values);
  const foldedSearch = foldText(search.trim());
  const matches = values.filter((_value, index) => foldedValues[index].includes(foldedSearch));
  return { items: matches.slice(0, MAX_SEARCH_RESULTS), valueCount: values.length };
}
