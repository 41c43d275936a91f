import { foldText } from '@roadlark/assistant';
import { SALES_DIMENSIONS, vocabularySchema } from '@roadlark/protocol';
import { listOwnCustomerNames } from '../db/repositories/customerNameRepository';
import { readStoredValue, writeStoredValue } from '../db/repositories/storedValueRepository';
import { selectIsOnline, selectOwnerKey, selectWorkspace } from '../redux/slices/workspaceSlice';

const STORAGE_KEY = 'vocabulary';
const EMPTY_VOCABULARY = { customers: [], products: [] };
const MAX_SUGGESTION_COUNT = 5;

function buildCatalog({ customers, products }, ownCustomerNames, currency) {
  return {
    currency,
    isDemo: false,
    firstDate: null,
    lastDate: null,
    fields: ['customer', 'product', 'city'],
    values: {
      ...Object.fromEntries(SALES_DIMENSIONS.map((dimension) => [dimension, []])),
      customer: [...new Set([...ownCustomerNames, ...customers.map(({ name }) => name)])],
      product: products.map(({ name }) => name),
      city: [...new Set(customers.flatMap(({ cities }) => cities))],
    },
    customerCities: new Map(customers.map(({ name, cities }) => [name, cities])),
    synonyms: [],
  };
}

/** The names known on the phone: the user's own customers, then the workspace's names, cached until disconnect. */
export function createVocabulary({ database, session, select, observe, invalidateTags, reportError }) {
  let storedVocabulary = null;
  let cachedCatalog = null;

  async function storeVocabulary(vocabulary) {
    storedVocabulary = vocabulary;
    await writeStoredValue(database, STORAGE_KEY, vocabulary);
    invalidateTags(['Vocabulary']);
  }

  async function downloadVocabulary() {
    // After a failed download the cached names stay in use until the next connection.
    const vocabulary = await session.request('GET', '/vocabulary', { schema: vocabularySchema }).catch(() => null);
    if (vocabulary) await storeVocabulary({ ...vocabulary, ownerKey: select(selectOwnerKey) });
  }

  /** Returns the same object while the names are unchanged, so that the engine reuses its name index. */
  async function getCatalog() {
    storedVocabulary ??= await readStoredValue(database, STORAGE_KEY);
    const vocabulary = storedVocabulary?.ownerKey === select(selectOwnerKey) ? storedVocabulary : EMPTY_VOCABULARY;
    const ownNames = await listOwnCustomerNames(database);
    const currency = select(selectWorkspace)?.currency ?? 'EUR';
    const cacheKey = JSON.stringify([currency, ownNames]);
    if (cachedCatalog?.vocabulary !== vocabulary || cachedCatalog.cacheKey !== cacheKey) {
      cachedCatalog = { vocabulary, cacheKey, catalog: buildCatalog(vocabulary, ownNames, currency) };
    }
    return cachedCatalog.catalog;
  }

  async function suggestCustomers(text) {
    const names = (await getCatalog()).values.customer;
    const foldedNames = (cachedCatalog.foldedNames ??= names.map(foldText));
    const searchText = foldText(text.trim());
    return names
      .filter((name, index) => name !== text && foldedNames[index].includes(searchText))
      .slice(0, MAX_SUGGESTION_COUNT);
  }

  const startModule = () => [
    observe(selectIsOnline, (isOnline) => isOnline && downloadVocabulary().catch(reportError)),
    observe(selectOwnerKey, (ownerKey) => !ownerKey && storeVocabulary(null).catch(reportError)),
  ];

  return { startModule, getCatalog, suggestCustomers };
}
