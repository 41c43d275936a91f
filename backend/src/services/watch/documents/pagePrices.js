import { canNameProduct, findCurrency, findPrices, removeStockPhrases } from './priceText.js';
import { findContainer, isNameBlock, selectNameBlock } from './productCards.js';
import { createRowReader } from './tablePrices.js';
import { splitSentences, truncateText } from './text.js';
import { EMPHASIS_RANK } from './textBlocks.js';

const MAX_NAME_LENGTH = 120;
const MIN_LABEL_COUNT = 3;
const MAX_CARD_BLOCK_COUNT = 12;
const UNIT_SUFFIX = /^[ *]*((?:\/ ?|per |pro |je )(?:\d+ )?\p{L}+|net(?:to)?\b|brutto|gross)/iu;
const BADGE = /^(new|neu|sale)[:!] ?| [([]?(new|neu|sale)!?[)\]]?$/i;
const TRAILING_FILLER = /(?:[\s:.…,|·(*–—-]|\b(?:from|only|now|for|at|just|price|ab|nur|jetzt|für|je|preis)\b){1,80}$/i;

function cleanName(text) {
  const name = removeStockPhrases(text)
    .replace(/^[\s,;|·/()*•–-]+/, '')
    .replace(TRAILING_FILLER, '')
    .replace(BADGE, '');
  return truncateText(name, MAX_NAME_LENGTH);
}

/** Returns the texts that precede the price in so many lines that they are labels, not the names of products. */
function findPriceLabels(blocks) {
  const counts = new Map();
  for (const { prefix } of blocks.flatMap(({ row, prices }) => (row ? [] : prices))) {
    counts.set(prefix, (counts.get(prefix) ?? 0) + 1);
  }
  return new Set([...counts.keys()].filter((prefix) => counts.get(prefix) >= MIN_LABEL_COUNT));
}

function readLine({ prices }, priceLabels) {
  let name;
  return prices.map((price, index) => {
    const prefix = cleanName(splitSentences(index > 0 ? price.prefix.replace(UNIT_SUFFIX, '') : price.prefix).at(-1));
    const isName = !priceLabels.has(price.prefix) && canNameProduct(prefix);
    if (isName) name = prefix;
    const tier = !isName && /\d/.test(prefix) ? prefix : '';
    const qualifier = [tier, UNIT_SUFFIX.exec(price.suffix)?.[1] ?? (isName || tier ? '' : prefix)].join(' ').trim();
    const isProse =
      isName &&
      ((/[.!?]$/.test(price.suffix) && !/(MwSt|USt|Stk|St)\.$/.test(price.suffix)) || price.suffix.length > 60);
    return { name, details: [], qualifier, price, isProse };
  });
}

/**
 * Returns the products of a page as `{ name, section, details, isProse, prices }`, read from tables, cards and lines.
 * Each block that describes a product receives its `productName`.
 */
export function readProducts(blocks, lang) {
  const currencies = new Set(blocks.map(({ text }) => findCurrency(text)).filter(Boolean));
  const readRow = createRowReader({ lang, currency: currencies.size === 1 ? [...currencies][0] : undefined });
  blocks.forEach((block, index) => {
    const entries = block.row && readRow(block.row);
    Object.assign(block, {
      index,
      entries,
      prices: entries?.map(({ price }) => price) ?? findPrices(block.text, lang),
    });
  });
  const priceLabels = findPriceLabels(blocks);
  const products = new Map();
  let headings = [];
  for (const block of blocks) {
    const isHeading = block.titleRank < EMPHASIS_RANK && isNameBlock(block);
    if (isHeading) headings = headings.filter(({ titleRank }) => titleRank < block.titleRank);
    block.section = headings.at(-1)?.text ?? '';
    if (isHeading) headings.push(block);
    for (const { name: ownName, details, qualifier, group, price, isProse = false } of block.entries ??
      readLine(block, priceLabels)) {
      const container = ownName ? null : findContainer(block, blocks);
      if (!ownName && !container) continue;
      const nameBlock = container ? selectNameBlock(block, blocks, container) : block;
      const name = cleanName(ownName ?? nameBlock.text);
      const key = [nameBlock.index, name, ...details].join('\n');
      if (!products.has(key))
        products.set(key, { name, section: group ?? nameBlock.section ?? block.section, details, isProse, prices: [] });
      const { prices } = products.get(key);
      const { text, amount, currency } = price;
      if (block.row || !prices.some((other) => other.amount === amount && other.qualifier === qualifier))
        prices.push({ text, amount, currency, qualifier, isSecondary: /\( ?$|grundpreis/i.test(price.prefix) });
      const isSmallCard = container?.isCard && container.ownBlocks.length <= MAX_CARD_BLOCK_COUNT;
      if (!isProse) for (const part of isSmallCard ? container.ownBlocks : [block, nameBlock]) part.productName = name;
    }
  }
  // A price in brackets, such as the price per metre, follows the price of the product.
  for (const { prices } of products.values()) prices.sort((left, right) => left.isSecondary - right.isSecondary);
  return [...products.values()];
}
