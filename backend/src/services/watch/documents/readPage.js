import { DomUtils, parseDocument } from 'htmlparser2';
import { getElementNames, isMainElement } from './boilerplate.js';
import { readProducts } from './pagePrices.js';
import { normalizeText, resolveLink } from './text.js';
import { readTextBlocks } from './textBlocks.js';

const FEED_TYPE = /^application\/(rss\+xml|atom\+xml|rdf\+xml|feed\+json)/i;
const FEED_PATH = /(\/(feed|rss|atom)(\/|\.xml|\.json)?|\.(rss|atom))$/i;
const SUGGESTED_PAGE_LABELS = [
  /^(our |unsere )?(prices|pricing|price list|preise|preisliste)$/i,
  /^(news(room)?|press( releases)?|presse(mitteilungen)?|aktuelles|neuigkeiten)$/i,
];
const MAX_LEADING_BLOCK_COUNT = 5;

/** The language only decides how `1.234` is read and how a price change is worded for API clients. */
export function detectLanguage(text) {
  const countMatches = (pattern) => text.slice(0, 20_000).match(pattern)?.length ?? 0;
  const germanCount = countMatches(/\b(und|der|die|das|für|mit|ab|preise?)\b|\d,\d\d\b/gi);
  return germanCount > countMatches(/\b(and|the|for|with|from|of|prices?)\b|\d\.\d\d\b(?!\.)/gi) ? 'de' : 'en';
}

/** Returns the URLs of the site's feed, price list and newsroom, as far as the page links to them. */
function discoverLinks(elements, baseUrl) {
  const links = elements.filter(({ name, attribs }) => (name === 'a' || name === 'link') && attribs.href);
  const contentLinks = links.filter(({ attribs }) => !/comment|kommentar/i.test(`${attribs.href} ${attribs.title}`));
  const feedLink =
    contentLinks.find(({ attribs }) => FEED_TYPE.test(attribs.type ?? '')) ??
    contentLinks.find(({ attribs }) => FEED_PATH.test(attribs.href));
  const pageLinks = SUGGESTED_PAGE_LABELS.map((label) =>
    links.find((link) => label.test(DomUtils.textContent(link).trim())),
  );
  return [feedLink, ...pageLinks].map((link) => resolveLink(link?.attribs.href, baseUrl)).filter(Boolean);
}

/** A few lines above the only first-level heading belong to the site's header, however they are marked up. */
function removeLeadingBlocks(blocks) {
  const headings = blocks.filter(({ titleRank }) => titleRank === 1);
  const startIndex = headings.length === 1 ? blocks.indexOf(headings[0]) : 0;
  return startIndex <= MAX_LEADING_BLOCK_COUNT ? blocks.slice(startIndex) : blocks;
}

function getElementPath(element) {
  return [element.parent, element]
    .map((node) => (node?.attribs ? `${node.name}${getElementNames(node).slice(0, 40)}` : ''))
    .join('>');
}

/** Reads the main content of an HTML page: its text blocks and its products with their prices. */
export function readPage(html, url) {
  const document = parseDocument(html);
  const elements = DomUtils.findAll(() => true, document.children);
  const findElement = (tagName) => elements.find(({ name }) => name === tagName);
  const baseUrl = resolveLink(findElement('base')?.attribs.href, url) ?? url;
  const mainElements = elements.filter(isMainElement);
  const allBlocks = readTextBlocks(mainElements.length === 1 ? mainElements[0] : document);
  const lang = /^de/i.test(findElement('html')?.attribs.lang ?? '')
    ? 'de'
    : detectLanguage(
        allBlocks
          .slice(0, 200)
          .map(({ text }) => text)
          .join(' '),
      );
  const products = readProducts(allBlocks, lang);
  const blocks = removeLeadingBlocks(allBlocks);
  const leadingTexts = allBlocks.slice(0, allBlocks.length - blocks.length).map(({ text }) => text);
  const isInContent = ({ name }) =>
    !leadingTexts.some((text) => text.includes(name)) || blocks.some(({ text }) => text.includes(name));
  return {
    kind: 'page',
    title: normalizeText(DomUtils.textContent(findElement('title') ?? findElement('h1') ?? [])),
    lang,
    products: products.filter(isInContent),
    blocks: blocks.map(({ text, titleRank, link, productName, element }) => ({
      text,
      titleRank,
      productName,
      link,
      path: normalizeText(getElementPath(element)),
    })),
    baseUrl,
    isPaginated: elements.some(
      ({ attribs }) => attribs.rel === 'next' || /pagination|pager\b|load-more/i.test(attribs.class ?? ''),
    ),
    discoverLinks: () => discoverLinks(elements, baseUrl),
  };
}
