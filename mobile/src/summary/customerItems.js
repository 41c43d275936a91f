import { listCustomerSpellings } from '@roadlark/assistant';
import { listCustomerItems, listItemCustomerNames } from '../db/repositories/customerItemRepository';

const RECORD_LIMIT = 20;

/** Returns the phone's own `{ reports, offers, tasks, contacts }` for `customer`, under any spelling of its name. */
export async function loadCustomerItems({ database, vocabulary }, { customer, contactId }) {
  const names = listCustomerSpellings(customer, await listItemCustomerNames(database), await vocabulary.getCatalog());
  return listCustomerItems(database, { names, contactId, recordLimit: RECORD_LIMIT });
}
