import { RoadlarkError } from '@roadlark/protocol';
import { decodeBuffer } from 'encoding-sniffer';
import { readFeed } from './readFeed.js';
import { readPage } from './readPage.js';

// Servers often label a feed as HTML or plain text, so the root element decides.
const FEED_ROOT = /^(rss|(\w+:)?(feed|RDF))$/;

/** Reads a response as a feed or a page. Throws `WATCH_UNSUPPORTED_FORMAT` or `WATCH_NO_TEXT`. */
export function readDocument({ body, contentType = '', url }) {
  const content = decodeBuffer(Buffer.from(body), {
    transportLayerEncodingLabel: /charset=["']?([\w-]+)/i.exec(contentType)?.[1],
    defaultEncoding: 'utf-8',
    maxBytes: 8192,
  }).trim();
  const rootName = /<([a-z][\w:]*)/i.exec(content.slice(0, 8192).replace(/<!--.*?-->/gs, ''))?.[1] ?? '';
  if (content.startsWith('{') || FEED_ROOT.test(rootName)) return readFeed(content, url);
  if (!/html/i.test(contentType) && !/^html$/i.test(rootName)) {
    throw new RoadlarkError('WATCH_UNSUPPORTED_FORMAT', 'body is neither HTML nor a feed');
  }
  const page = readPage(content, url);
  if (page.blocks.length === 0) throw new RoadlarkError('WATCH_NO_TEXT', 'page has no text outside its boilerplate');
  return page;
}
