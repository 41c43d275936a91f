import { canNameProduct } from './priceText.js';
import { EMPHASIS_RANK } from './textBlocks.js';

const MAX_NAME_BLOCK_LENGTH = 240;

/** A heading such as "Pro" or "Plus" names a plan although the word also qualifies prices. */
export function isNameBlock(block) {
  block.isName ??=
    !block.row &&
    block.prices.length === 0 &&
    block.text.length <= MAX_NAME_BLOCK_LENGTH &&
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
export function findContainer(block, blocks) {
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

export function selectNameBlock(block, blocks, { names, titles, isAlternating, isCard }) {
  if (isAlternating && !block.row) return blocks[block.index - 1];
  if (titles.length === 0) return names[0];
  if (!isCard) return titles.findLast(({ index }) => index < block.index) ?? titles[0];
  return titles.reduce((best, title) =>
    title.index < block.index && title.titleRank <= best.titleRank && best.titleRank < EMPHASIS_RANK ? title : best,
  );
}
