import { describePriceList } from '@roadlark/assistant/watch/items';
import { computeDigest, computeTextKey, truncateText } from '../documents/text.js';

const MAX_SEPARATE_ITEM_COUNT = 3;
const MAX_LISTED_CHANGE_COUNT = 5;
const MAX_LABEL_LENGTH = 100;
const MIN_STABLE_PRODUCT_COUNT = 2;
const MIN_STABLE_SHARE = 0.6;
const NEUTRAL_QUALIFIER_WORDS =
  /\b(price|(sonder|aktions|verkaufs|angebots)?preis|regular|regulärer|normaler|sale|special|offer|angebot|aktion|new|neu|in|eur|per|pro|je|20\d\d)\b|\d+ ?%/gi;

const getNameKey = ({ name }) => computeTextKey(name);
const getDetailKey = (product) => [getNameKey(product), ...product.details.map(computeTextKey).sort()].join('|');
const getFullKey = (product) => `${computeTextKey(product.section)}|${getDetailKey(product)}`;
const getAmountKey = ({ prices }) =>
  prices
    .map(({ amount }) => amount)
    .sort()
    .join();

export const computeProductDigest = (product) => computeDigest(`product|${getNameKey(product)}`);

function groupByKey(values, getKey) {
  const groups = new Map();
  for (const value of values) {
    const key = getKey(value);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(value);
  }
  return groups;
}

/** Another size or pack is another product; an added or a removed column is not. */
function hasCompatibleDetails(left, right) {
  const [fewer, more] = [left.details, right.details].sort((first, second) => first.length - second.length);
  return fewer.every((detail) => more.map(computeTextKey).includes(computeTextKey(detail)));
}

/** Pairs products by ever looser keys, never by position. A key that several changed products share pairs none. */
function pairProducts(previousProducts, products) {
  const removed = new Set(previousProducts);
  const added = new Set(products);
  const pairs = [];
  const passes = [
    {
      getKey: (product) => JSON.stringify([product.section, product.name, product.details, product.prices]),
      allowsDuplicates: true,
    },
    { getKey: getFullKey },
    { getKey: (product) => `${getNameKey(product)}|${getAmountKey(product)}`, allowsDuplicates: true },
    { getKey: getDetailKey },
    { getKey: getNameKey },
  ];
  for (const { getKey, allowsDuplicates } of passes) {
    const previousGroups = groupByKey(removed, getKey);
    for (const [key, group] of groupByKey(added, getKey)) {
      const previousGroup = previousGroups.get(key) ?? [];
      const isUnique = group.length === 1 && previousGroup.length === 1;
      if (!allowsDuplicates && !(isUnique && hasCompatibleDetails(group[0], previousGroup[0]))) continue;
      group.slice(0, previousGroup.length).forEach((product, index) => {
        pairs.push([previousGroup[index], product]);
        removed.delete(previousGroup[index]);
        added.delete(product);
      });
    }
  }
  return { pairs, added: [...added], removed: [...removed] };
}

/** Returns the first price of a product that differs from the previous one for the same tier, unit and currency. */
function findChangedPrice({ prices: previousPrices }, { prices }) {
  const getQualifierKey = ({ qualifier }) => computeTextKey(qualifier.replace(NEUTRAL_QUALIFIER_WORDS, ''));
  if (JSON.stringify(prices) === JSON.stringify(previousPrices)) return null;
  const previousGroups = groupByKey(previousPrices, getQualifierKey);
  for (const [key, group] of groupByKey(prices, getQualifierKey)) {
    const previousGroup = previousGroups.get(key) ?? [];
    const findUnmatched = (own, others) => own.find(({ amount }) => !others.some((other) => other.amount === amount));
    const [price, previousPrice] = [findUnmatched(group, previousGroup), findUnmatched(previousGroup, group)];
    if (price && price.currency === previousPrice?.currency) return { price, previousPrice };
  }
  return null;
}

/** Adds the details that distinguish `product` from the other `products` of the same name. */
function createLabel(product, products, qualifier) {
  const sameNameProducts = products.filter((other) => other !== product && other.name === product.name);
  const details = product.details.filter((detail) => sameNameProducts.some((other) => !other.details.includes(detail)));
  const section = sameNameProducts.some((other) => other.section !== product.section) ? product.section : '';
  const additions = [section, ...details, product.prices.length > 1 && qualifier].filter(Boolean).join(', ');
  return truncateText(additions ? `${product.name} (${additions})` : product.name, MAX_LABEL_LENGTH);
}

function createFindings(category, changes, { products, lang }) {
  const groups = changes.length > MAX_SEPARATE_ITEM_COUNT ? [changes] : changes.map((change) => [change]);
  return groups.map((group) => {
    const listedChanges = group.slice(0, MAX_LISTED_CHANGE_COUNT).map(({ product, price, previousPrice }) => ({
      label: createLabel(product, products, price?.qualifier),
      price: price?.text ?? null,
      previousPrice: previousPrice?.text ?? null,
      ...(price && previousPrice && { direction: price.amount > previousPrice.amount ? 'up' : 'down' }),
    }));
    const priceList = { changeCount: group.length, changes: listedChanges };
    const title = listedChanges.map(({ label, price }) => `${label} ${price ?? ''}`).join(' ');
    return { category, priceList, title, text: '', ...describePriceList(priceList, lang) };
  });
}

/** Returns the `findings` among the products of `page`, and the `reportedNames` of the products that they cover. */
export function findPriceChanges(snapshot, page, seenDigests) {
  const { pairs, added, removed } = pairProducts(snapshot.products, page.products);
  const priceChanges = pairs.flatMap(([previousProduct, product]) => {
    const change = findChangedPrice(previousProduct, product);
    return change ? { product, ...change } : [];
  });
  // On one page of several, or in a rotating selection, products come and go without any news.
  const stableCount = pairs.filter(([, product]) => !product.isProse).length;
  const isCompleteList =
    !page.isPaginated && stableCount >= Math.max(MIN_STABLE_PRODUCT_COUNT, snapshot.products.length * MIN_STABLE_SHARE);
  function selectListChanges(products, counterparts) {
    // A counterpart with the same name or the same price is the same product, edited.
    const keys = new Set(counterparts.flatMap((product) => [getNameKey(product), getAmountKey(product)]));
    return products.filter(
      (product) =>
        isCompleteList && !product.isProse && !keys.has(getNameKey(product)) && !keys.has(getAmountKey(product)),
    );
  }
  const launches = selectListChanges(added, removed)
    .filter((product) => !seenDigests.has(computeProductDigest(product)))
    .map((product) => ({ product, price: product.prices[0] }));
  const removals = selectListChanges(removed, added).map((product) => ({ product, previousPrice: product.prices[0] }));
  return {
    findings: [
      ...createFindings('price', priceChanges, page),
      ...createFindings('launch', launches, page),
      ...createFindings('discontinuation', removals, { products: snapshot.products, lang: page.lang }),
    ],
    reportedNames: new Set([...priceChanges, ...launches].map(({ product }) => product.name)),
  };
}
