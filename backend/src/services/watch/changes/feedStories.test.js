import { describe, expect, it } from 'vitest';
import { buildFeed, findChanges } from '../../../../../test/support/watch.js';
import { createFingerprint, isKnownStory } from './fingerprints.js';

const TITLE = 'Halcott übernimmt Roth & Söhne';
const TEXT = 'Das Werk bleibt erhalten.';

describe('feeds', () => {
  it.each([
    [
      'RSS',
      '<?xml version="1.0"?><!-- <html> --><rss version="2.0"><channel><title>N</title>@</channel></rss>',
      `<item><title>Halcott &#252;bernimmt Roth &amp;amp; Söhne</title><link>/a</link><pubDate>Tue, 16 Mar 2027 10:00:00 CET</pubDate><description><![CDATA[<p>${TEXT}</p><script>run()</script><p>Der Beitrag <a>X</a> erschien zuerst auf Halcott.</p>]]></description></item>`,
    ],
    [
      'RDF',
      '<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#" xmlns="http://purl.org/rss/1.0/" xmlns:dc="http://purl.org/dc/elements/1.1/"><channel><title>N</title></channel>@</rdf:RDF>',
      `<item><title><![CDATA[${TITLE}]]></title><link>/a</link><description>${TEXT}</description><dc:date>2027-03-16T09:00:00Z</dc:date></item>`,
    ],
    [
      'Atom',
      '\ufeff<feed xmlns="http://www.w3.org/2005/Atom"><title>N</title>@</feed>',
      `<entry><id>1</id><title>Halcott übernimmt Roth &amp; Söhne</title><link rel="edit" href="/b"/><link href="/a"/><updated>2027-03-16T09:00:00Z</updated><content type="html">&lt;p>${TEXT}&lt;/p></content></entry>`,
    ],
    [
      'JSON Feed',
      '{"version":"https://jsonfeed.org/version/1.1","title":"N","items":[@]}',
      JSON.stringify({ id: 1, title: TITLE, content_text: TEXT, url: '/a', date_published: '2027-03-16T09:00:00Z' }),
    ],
  ])('reads %s', (_format, template, entry) => {
    expect(findChanges(['', entry].map((content) => template.replace('@', content)))).toMatchObject([
      {
        headline: TITLE,
        summary: TEXT,
        url: 'https://halcott.test/a',
        publishedAtMs: Date.parse('2027-03-16T09:00:00Z'),
      },
    ]);
  });

  it('reports a change without a category', () => {
    const entry = { title: 'Fewer roll changes', description: 'From May all our tape comes on longer rolls.' };
    expect(findChanges([[], [entry]].map(buildFeed))).toMatchObject([
      { category: 'other', headline: entry.title, summary: entry.description },
    ]);
  });

  it('decodes the charset of the XML declaration', () => {
    const versions = [[], [{ title: TITLE }]].map((items) =>
      Buffer.from(`<?xml version="1.0" encoding="ISO-8859-1"?>${buildFeed(items)}`, 'latin1'),
    );
    expect(findChanges(versions, { contentType: 'text/xml' })).toMatchObject([{ headline: TITLE }]);
  });

  it.each([
    ['the first check', [[{ title: TITLE }]]],
    ['an edited title', [[{ guid: 1, title: TITLE }], [{ guid: 1, title: `${TITLE} GmbH` }]]],
    ['a changed id', [[{ guid: 1, title: TITLE }], [{ guid: 2, title: TITLE }]]],
    ['an entry that returns', [[{ title: TITLE }], [], [{ title: TITLE }]]],
    ['an old entry', [[], [{ title: TITLE, pubDate: 'Mon, 05 Jan 2026 10:00:00 GMT' }]]],
  ])('reports nothing for %s', (_description, versions) => {
    expect(findChanges(versions.map(buildFeed))).toEqual([]);
  });
});

describe('one story from two sources', () => {
  const createItem = (sourceId, title, category = 'price') => ({
    sourceId,
    fingerprint: createFingerprint({ category, title, text: '' }, 'Halcott GmbH'),
  });

  it.each([
    ['Halcott acquires Brennfeld', 'Acquisition of Brennfeld Kartonagen GmbH completed', true],
    ['Halcott acquires Brennfeld', 'Halcott übernimmt Brennfeld', true],
    ['Pallet wrap 500 mm €12.90', 'Pallet wrap now 12,90 EUR', true],
    ['Pallet wrap €11.50', 'Pallet wrap now €12.90', false],
    ['Halcott opens a branch in Bremen', 'Halcott opens a branch in Ulm', false],
  ])('compares "%s" with "%s"', (firstTitle, secondTitle, isExpectedDuplicate) => {
    expect(isKnownStory(createItem('page', secondTitle), [createItem('feed', firstTitle)])).toBe(isExpectedDuplicate);
  });

  it.each([
    ['other', true],
    ['launch', false],
  ])('compares a price story with one of category %s', (category, isExpectedDuplicate) => {
    const knownItems = [createItem('feed', 'LoopWrap: new prices from May')];
    expect(isKnownStory(createItem('page', 'LoopWrap from May', category), knownItems)).toBe(isExpectedDuplicate);
  });
});
