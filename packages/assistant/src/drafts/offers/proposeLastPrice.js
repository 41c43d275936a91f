import Big from 'big.js';
import { findIncompleteLine, findPriceChoice } from '../draftState.js';
import { findCatalogProduct } from './findCatalogProduct.js';

async function queryLastPrice(salesSource, customer, product) {
  const filters = Object.entries({ customer, product }).map(([field, value]) => ({
    field,
    values: [value],
    isExcluded: false,
  }));
  const days = await salesSource.queryAggregates({ groupBy: ['day'], metrics: ['revenue', 'quantity'], filters });
  // A day of returns or free goods has no price.
  const [lastDay] = days
    .filter(({ revenue }) => revenue > 0)
    .sort((left, right) => (left.keys[0] < right.keys[0] ? 1 : -1));
  if (!(lastDay?.quantity > 0)) return null;
  const unitPrice = new Big(lastDay.revenue).div(lastDay.quantity);
  return { amounts: [unitPrice.round(unitPrice.lt(1) ? 4 : 2).toNumber()], date: lastDay.keys[0] };
}

/** Adds the customer's last price for the first unpriced line to `priceChoices`. It counts only once confirmed. */
export async function proposeLastPrice(draft, { salesSource, draftCatalog }, catalog) {
  const { customer, currency } = draft.record;
  const ownChoices = draft.priceChoices.filter(({ date }) => !date);
  const unproposedDraft = { ...draft, priceChoices: ownChoices };
  const line = findIncompleteLine(draft);
  const hasSales = !draftCatalog && catalog.fields.includes('quantity') && currency === catalog.currency;
  const needsPrice = customer && line && line.unitPrice == null && !findPriceChoice(unproposedDraft, line);
  const product = hasSales && needsPrice && findCatalogProduct(line.description, catalog);
  const lastPrice = product && (await queryLastPrice(salesSource, customer, product));
  return lastPrice
    ? { ...draft, priceChoices: [...ownChoices, { description: line.description, ...lastPrice }] }
    : unproposedDraft;
}
