import { computePhoneticKey } from '@roadlark/assistant/language';
import { listStableWords, resolveLink, splitSentences } from '../documents/text.js';
import { EMPHASIS_RANK } from '../documents/textBlocks.js';
import { assessStory, classifySentence, containsKeyword } from './relevance.js';

const MAX_BODY_BLOCK_COUNT = 6;
const MIN_PROSE_WORD_COUNT = 4;
const FUNCTION_WORD = /^(the|its|our|of|to|in|at|on|for|and|is|has|d(er|ie|as|en|em|es)|ein(e|en)?|und|im|zu[mr]?)$/;
const MAX_BANNER_LENGTH = 160;
const MIN_BLOCK_COUNT_WITH_BANNER = 5;

const isProse = ({ text }) => listStableWords(text).length >= MIN_PROSE_WORD_COUNT;

function isRespelling(left, right) {
  const sortLetters = (word) => [...word].sort().join('');
  if (/\d/.test(right) || left[0] !== right[0] || Math.abs(left.length - right.length) > 1) return false;
  return sortLetters(left) === sortLetters(right) || computePhoneticKey(left) === computePhoneticKey(right);
}

/** Returns a predicate that is true for text which `removedBlocks` had, apart from dates, counters, markup or a typo. */
function createEditDetector(removedBlocks, keywords) {
  const joinedText = removedBlocks.map(({ text }) => listStableWords(text).join('')).join('');
  const describeRelevance = (text) =>
    [classifySentence(text), containsKeyword(text, keywords), text.match(/\d+(?= ?%)/g)].join();
  let sentences;
  return function isEdit(text) {
    const words = listStableWords(text);
    if (joinedText.includes(words.join(''))) return true;
    sentences ??= removedBlocks
      .flatMap((block) => splitSentences(block.text))
      .map((sentence) => ({ sentence, wordSet: new Set(listStableWords(sentence)) }));
    return sentences.some(({ sentence, wordSet }) => {
      const newWords = words.filter((word) => !wordSet.has(word));
      if (newWords.length === 0) return true;
      const isCorrection = (word) =>
        FUNCTION_WORD.test(word) || [...wordSet].some((other) => isRespelling(other, word));
      return (
        newWords.length <= 2 && newWords.every(isCorrection) && describeRelevance(sentence) === describeRelevance(text)
      );
    });
  };
}

/** An unmarked banner is a short line whose element is the only one of its kind and held other text before. */
function isBannerSlot(block, blocks, previousBlocks) {
  if (block.productName || block.titleRank < EMPHASIS_RANK || block.text.length > MAX_BANNER_LENGTH) return false;
  if (blocks.length < MIN_BLOCK_COUNT_WITH_BANNER || /^(main|body|article)[^>]*>p$/.test(block.path)) return false;
  return [blocks, previousBlocks].every((list) => list.filter(({ path }) => path === block.path).length === 1);
}

/** Groups each new title with the new blocks below it. Any other new block is a group of its own. */
function groupNewBlocks(blocks, seenDigests) {
  const groups = [];
  let openGroup = null;
  for (const block of blocks) {
    const isNew = !seenDigests.has(block.digest);
    const isTitle =
      block.titleRank < EMPHASIS_RANK ||
      (block.titleRank &&
        !(openGroup?.[0].titleRank < EMPHASIS_RANK) &&
        isNew &&
        listStableWords(block.text).length > 2);
    if (isTitle || block.productName || openGroup?.length > MAX_BODY_BLOCK_COUNT) openGroup = null;
    if (openGroup) openGroup.push({ ...block, isNew });
    else if (isNew) groups.push([block]);
    if (isTitle && isNew && !block.productName) openGroup = groups.at(-1);
  }
  return groups;
}

/** Yields the relevant stories among the text that `page` has gained since `snapshot`. */
export function* findPageStories(snapshot, page, { seenDigests, reportedNames, keywords }) {
  const digests = new Set(page.blocks.map(({ digest }) => digest));
  const isEdit = createEditDetector(
    snapshot.blocks.filter(({ digest }) => !digests.has(digest)),
    keywords,
  );
  const previousNames = new Set(snapshot.products.map(({ name }) => name));
  const coveredNames = new Set(reportedNames);

  function assessBlock(block) {
    if (coveredNames.has(block.productName) || listStableWords(block.text).length < 2 || isEdit(block.text))
      return null;
    const sentences = splitSentences(block.text);
    const index = sentences.findIndex((title) => assessStory({ title, text: '' }, keywords) && !isEdit(title));
    if (index < 0) return null;
    const url = resolveLink(block.link, page.baseUrl);
    const story = assessStory({ title: sentences[index], text: sentences.slice(index + 1).join(' '), url }, keywords);
    const isAdvertisement = ['promotion', 'launch', 'keyword'].includes(story.category);
    if (isAdvertisement && isBannerSlot(block, page.blocks, snapshot.blocks)) return null;
    if (!block.productName) return story;
    if (!previousNames.has(block.productName) && story.category !== 'launch') return null;
    coveredNames.add(block.productName);
    return story;
  }

  for (const [firstBlock, ...bodyBlocks] of groupNewBlocks(page.blocks, seenDigests)) {
    const newBlocks = bodyBlocks.filter(({ isNew }) => isNew);
    const paragraphs = newBlocks.filter((block) => isProse(block) && !isEdit(block.text));
    const link = [firstBlock, ...bodyBlocks].find((block) => block.link && block.titleRank)?.link;
    const article = {
      title: firstBlock.text,
      text: paragraphs.map(({ text }) => text).join(' '),
      url: resolveLink(link, page.baseUrl),
    };
    const isArticle = paragraphs.length > 0 && !isEdit(firstBlock.text);
    const stories = isArticle
      ? [assessStory(article, keywords, { isNews: article.url !== null })]
      : [firstBlock, ...newBlocks].map(assessBlock);
    yield* stories.filter(Boolean);
  }
}
