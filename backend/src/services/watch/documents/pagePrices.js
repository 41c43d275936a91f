import { canNameProduct, findCurrency, findPrices } from './priceText.js';
import { createRowReader } from './tablePrices.js';
import { splitSentences, truncateText } from './text.js';
import { EMPHASIS_RANK } from './textBlocks.js';

const MAX_NAME_LENGTH = 120;
const MAX_CARD_BLOCK_COUNT = 12;
const UNIT_SUFFIX = /^[ *]*((?:\/ ?|per |pro |je )(?:\d+ )?\p{L}+|net(?:to)?\b|brutto|gross)/iu;
const BADGE = /^(new|neu|sale)[:!] ?| [([]?(new|neu|sale)!?[)\]]?$/i;
const TRAILING_FILLER = /(?:[\s:.…,|·(*–—-]|\b(?:from|only|now|for|at|just|price|ab|nur|jetzt|für|je|preis)\b){1,80}$/i;

function cleanName(text) {
  const name = text
    .replace(/^[\s,;|·/()*•–-]+/, '')
    .replace(TRAILING_FILLER, '')
    .replace(BADGE, '');
  return truncateText(name, MAX_NAME_LENGTH);
}

/** A heading such as "Pro" or "Plus" names a plan although the word also qualifies prices. */
function isNameBlock(block) {
  block.isName ??=
    !block.row &&
    block.prices.length === 0 &&
    block.text.length <= 2 * MAX_NAME_LENGTH &&
    (canNameProduct(block.text) || (block.titleRank < EMPHASIS_RANK && /^(pro|plus|[a-z])$/i.test(block.text)));
  return block.isName;
}

function describeContainer(element, blocks) {
  if (element.contents) return element.contents;
  const ownBlocks = blocks.slice(...element.blockRange);
  const names = ownBlocks.filter(isNameBlock);
  const priceBlocks = ownBlocks.filter(({ prices }) => prices.length > 0);
  const headings = names.filter(({ titleRank }) => titleRank < EMPHASIS_RANK);
  const titles = headings.length > 0 ? headings : names.filter(({ titleRank }) => titleRank);
  const followsName = ({ index }) => index > element.blockRange[0] && isNameBlock(blocks[index - 1]);
  const isAlternating = priceBlocks.length > Math.max(titles.length, 1) && priceBlocks.every(followsName);
  const isCard =
    !isAlternating && !titles.some(({ index }) => index > priceBlocks[0]?.index && index < priceBlocks.at(-1).index);
  return (element.contents = { ownBlocks, names, titles, priceCount: priceBlocks.length, isAlternating, isCard });
}

/** Returns the smallest container of `block` with a title, or with any name if a larger one would add other prices. */
function findContainer(block, blocks) {
  let container = null;
  for (let element = block.element; element; element = element.parent) {
    if (!element.blockRange) continue;
    const contents = describeContainer(element, blocks);
    if (container && contents.priceCount > container.priceCount) break;
    if (contents.names.length > 0) container = contents;
    if (contents.titles[0]?.titleRank < EMPHASIS_RANK) break;
  }
  return container;
}

function selectNameBlock(block, blocks, { names, titles, isAlternating, isCard }) {
  if (isAlternating && !block.row) return blocks[block.index - 1];
  if (titles.length === 0) return names[0];
  if (!isCard) return titles.findLast(({ index }) => index < block.index) ?? titles[0];
  return titles.reduce((best, title) =>
    title.index < block.index && title.titleRank <= best.titleRank && best.titleRank < EMPHASIS_RANK ? title : best,
  );
}

function readLine({ prices }) {
  let name;
  return prices.map((price, index) => {
    const prefix = cleanName(splitSentences(index > 0 ? price.prefix.replace(UNIT_SUFFIX, '') : price.prefix).at(-1));
    const isName = canNameProduct(prefix);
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
  const products = new Map();
  let headings = [];
  for (const block of blocks) {
    const isHeading = block.titleRank < EMPHASIS_RANK && isNameBlock(block);
    if (isHeading) headings = headings.filter(({ titleRank }) => titleRank < block.titleRank);
    block.section = headings.at(-1)?.text ?? '';
    if (isHeading) headings.push(block);
    for (const { name: ownName, details, qualifier, group, price, isProse = false } of block.entries ??
      readLine(block)) {
      const container = ownName ? null : findContainer(block, blocks);
      if (!ownName && !container) continue;
      const nameBlock = container ? selectNameBlock(block, blocks, container) : block;
      const name = cleanName(ownName ?? nameBlock.text);
      const key = [nameBlock.index, name, ...details].join('\n');
      if (!products.has(key))
        products.set(key, { name, section: group ?? nameBlock.section ?? block.section, details, isProse, prices: [] });
      const { prices } = products.get(key);
      const { text, amount, currency } = price;
      if (block.row || !prices.some((other) => other.amount === amount))
        prices.push({ text, amount, currency, qualifier });
      const isSmallCard = container?.isCard && container.ownBlocks.length <= MAX_CARD_BLOCK_COUNT;
      if (!isProse) for (const part of isSmallCard ? container.ownBlocks : [block, nameBlock]) part.productName = name;
    }
  }
  return [...products.values()];
}
