import { readDocument } from '../documents/readDocument.js';
import { computeDigest, computeTextKey, truncateText } from '../documents/text.js';
import { findPageStories } from './pageStories.js';
import { computeProductDigest, findPriceChanges } from './priceChanges.js';
import { assessStory } from './relevance.js';

const MAX_STORY_COUNT = 20;
const MAX_STORY_AGE_MS = 30 * 24 * 3600_000;
const MAX_FORMER_DIGEST_COUNT = 5000;
const MAX_BADGE_LENGTH = 40;
const MAX_LINE_LENGTH = 140;
const SAMPLE_COUNT = 4;

/** Keeps the digests of text that has left the source, so that its return is no change. */
function mergeDigests(digests, previousDigests = []) {
  return [...new Set([...digests, ...previousDigests])].slice(0, digests.length + MAX_FORMER_DIGEST_COUNT);
}

/** Some feeds change an entry's id on each request and others edit its title, so either identifies it. */
function listEntryDigests({ id, url, title }) {
  return [id && `id|${id}`, `${url}|${computeTextKey(title)}`].filter(Boolean).map(computeDigest);
}

function compareFeed({ entries }, { snapshot, keywords, nowMs }) {
  const seenDigests = new Set(snapshot?.digests);
  const findings = (snapshot ? entries : [])
    .filter((entry) => !listEntryDigests(entry).some((digest) => seenDigests.has(digest)))
    .filter(({ publishedAtMs }) => nowMs - (publishedAtMs ?? nowMs) < MAX_STORY_AGE_MS)
    .flatMap((entry) => assessStory(entry, keywords, { isNews: true }) ?? [])
    .slice(0, MAX_STORY_COUNT);
  return {
    findings,
    snapshot: { kind: 'feed', digests: mergeDigests(entries.flatMap(listEntryDigests), snapshot?.digests) },
  };
}

/** A badge such as "Discontinued" has a meaning only together with its product. */
function identifyBlock(block) {
  const { productName, text: ownText } = block;
  const isBadge = productName && ownText.length <= MAX_BADGE_LENGTH && !ownText.includes(productName);
  const text = isBadge ? `${productName}: ${ownText}` : ownText;
  return { ...block, text, digest: computeDigest(computeTextKey(text)) };
}

function comparePage(document, { snapshot, keywords }) {
  const page = { ...document, blocks: document.blocks.map(identifyBlock) };
  const digests = [...page.blocks.map(({ digest }) => digest), ...page.products.map(computeProductDigest)];
  const nextSnapshot = {
    kind: 'page',
    digests: mergeDigests(digests, snapshot?.digests),
    products: page.products,
    blocks: page.blocks.map(({ text, digest, path }) => ({ text, digest, path })),
  };
  if (!snapshot) return { findings: [], snapshot: nextSnapshot };
  const seenDigests = new Set(snapshot.digests);
  const { findings, reportedNames } = findPriceChanges(snapshot, page, seenDigests);
  for (const story of findPageStories(snapshot, page, { seenDigests, reportedNames, keywords })) {
    if (findings.push(story) >= MAX_STORY_COUNT) break;
  }
  // A maintenance notice in place of the list must not erase the prices that the next check compares with.
  if (page.products.length === 0) nextSnapshot.products = snapshot.products;
  return { findings, snapshot: nextSnapshot };
}

function createOutline({ kind, title, entries, blocks, products = [] }) {
  return {
    kind,
    title: truncateText(title, MAX_LINE_LENGTH),
    entryCount: (entries ?? blocks).length,
    priceCount: products.length,
  };
}

/** Returns `{ outline, lang, findings, snapshot }`. Without a `snapshot` of the same kind there are no findings. */
export function analyzeResponse({ response, snapshot, keywords, nowMs }) {
  const document = readDocument(response);
  const compareDocument = document.kind === 'feed' ? compareFeed : comparePage;
  const result = compareDocument(document, {
    snapshot: snapshot?.kind === document.kind ? snapshot : null,
    keywords,
    nowMs,
  });
  return { ...result, outline: createOutline(document), lang: document.lang };
}

/** Returns `{ outline, samples, links }`: the first lines read, and the site's other sources that the page links to. */
export function previewResponse({ response }) {
  const document = readDocument(response);
  const { entries, blocks, products = [] } = document;
  const priceLines = products
    .filter(({ isProse }) => !isProse)
    .map(({ name, prices }) => ({ text: name, price: prices[0].text }));
  const headings = blocks?.filter(({ titleRank }) => titleRank > 1 && titleRank < 5);
  const lines =
    [entries?.map(({ title }) => ({ text: title })), priceLines, headings, blocks].find((list) => list?.length > 0) ??
    [];
  return {
    outline: createOutline(document),
    samples: lines
      .slice(0, SAMPLE_COUNT)
      .map(({ text, price }) => ({ text: truncateText(text, MAX_LINE_LENGTH), price })),
    links: document.discoverLinks?.() ?? [],
  };
}
