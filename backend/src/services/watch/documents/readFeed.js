import { parseFeed } from 'feedsmith';
import { detectLanguage } from './readPage.js';
import { normalizeText, resolveLink, splitSentences, truncateText } from './text.js';
import { convertHtmlToText } from './textBlocks.js';

const MAX_TEXT_LENGTH = 1500;
const TIME_ZONE_OFFSETS = { CET: '+0100', MEZ: '+0100', BST: '+0100', CEST: '+0200', MESZ: '+0200' };
// WordPress appends these to each excerpt.
const EXCERPT_FOOTER =
  / ?(The post .{1,300} appeared first on .*|Der Beitrag .{1,300} erschien zuerst auf .*|(Read more|Continue reading|Weiterlesen)\W{0,5})$/;

const readHtml = (html) => convertHtmlToText(html ?? '');
const readAtomText = (construct) =>
  /html/.test(construct?.type) ? readHtml(construct.value) : normalizeText(construct?.value ?? '');

const readRssItem = (item) => ({
  id: item.guid?.value ?? item.rdf?.about,
  title: readHtml(item.title),
  text: readHtml(item.description) || readHtml(item.content?.encoded),
  link: item.link ?? (/^https?:/.test(item.guid?.value) ? item.guid.value : null),
  date: item.pubDate ?? item.dc?.dates?.[0],
});

const ENTRY_READERS = {
  rss: readRssItem,
  rdf: readRssItem,
  atom: (entry) => ({
    id: entry.id,
    title: readAtomText(entry.title),
    text: readAtomText(entry.summary) || readAtomText(entry.content),
    link: entry.links?.find(({ rel = 'alternate' }) => rel === 'alternate')?.href,
    date: entry.published ?? entry.updated,
  }),
  json: (item) => ({
    id: item.id,
    title: normalizeText(item.title ?? ''),
    text: normalizeText(item.summary ?? item.content_text ?? '') || readHtml(item.content_html),
    link: item.url,
    date: item.date_published,
  }),
};

function parseTimestamp(date = '') {
  const isoDate = date.replace(/^(\d\d)\.(\d\d)\.(\d{4}).*/, '$3-$2-$1T12:00Z');
  return Date.parse(isoDate.replace(/[A-Z]{3,4}$/, (zone) => TIME_ZONE_OFFSETS[zone] ?? zone)) || null;
}

/** Reads an RSS, RDF, Atom or JSON feed to entries `{ id, title, text, url, publishedAtMs }`. Throws if it is malformed. */
export function readFeed(content, url) {
  const { format, feed } = parseFeed(content);
  const entries = (feed.items ?? feed.entries ?? [])
    .map(ENTRY_READERS[format])
    .map(({ id, title, text, link, date }) => {
      const excerpt = truncateText(text, MAX_TEXT_LENGTH).replace(EXCERPT_FOOTER, '');
      return {
        id,
        title: truncateText(title || splitSentences(excerpt)[0], MAX_TEXT_LENGTH),
        text: excerpt,
        url: resolveLink(link, url),
        publishedAtMs: parseTimestamp(date),
      };
    });
  return {
    kind: 'feed',
    title: format === 'atom' ? readAtomText(feed.title) : readHtml(feed.title),
    lang: detectLanguage(entries.map(({ title, text }) => `${title} ${text}`).join(' ')),
    entries: entries.filter(({ title }) => title),
  };
}
