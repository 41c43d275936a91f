import { describe, expect, it } from 'vitest';
import { buildPage, findChanges } from '../../../../../test/support/watch.js';

const OLD_STORY = ['Halcott opens a branch in Bremen', 'The branch serves the whole coast from May.'];
const NEW_STORY = ['Halcott übernimmt Brennfeld', 'Der Betrieb in Kassel bleibt mit 85 Beschäftigten erhalten.'];
const CONTENT = '<h1>About us</h1><p>We make film.</p><p>We make tape.</p><h2>History</h2><p>Founded in Kassel.</p>';

const findStories = (contents, options) => findChanges(contents.map(buildPage), options);

describe('changes that are no news', () => {
  it.each([
    (text) => `<div class="promoBanner">${text}</div>${CONTENT}`,
    (text) => `<div class="x7f3">${text}</div>${CONTENT}`,
    (text) => `<main>${CONTENT}<div class="x7f3">${text}</div></main>`,
    (text) => `<main><div class="hero swiper"><h2>${text}</h2></div>${CONTENT}</main>`,
    (text) => `<main>${CONTENT}<section aria-roledescription="carousel"><h2>${text}</h2></section></main>`,
    (text) =>
      `<header><p>${text}</p></header><nav><a>${text}</a></nav>${CONTENT}<aside>${text}</aside><footer>${text}</footer>`,
    (text) => `${CONTENT}<div id="CybotCookiebotDialog"><h2>${text}</h2><p>${'We use cookies. '.repeat(50)}</p></div>`,
    (text) => `${CONTENT}<script>const offer = "${text}"</script><!-- ${text} --><h2 hidden>${text}</h2>`,
  ])('ignores rotating text, case %#', (buildContent) => {
    expect(
      findStories(['Free samples', 'Spring sale: 20% off all tapes'].map(buildContent), { keywords: ['tapes'] }),
    ).toEqual([]);
  });

  it.each([
    ['Prices updated on Monday, 1 March 2027', 'Prices updated on Tuesday, 6 April 2027'],
    ['20 % Rabatt: noch 3 Tage', '20 % Rabatt: noch 14 Stunden'],
    ['1,204 customers use our new product', '1,219 customers use our new product'],
    ['Halcott launches LoopWrap · yesterday', 'Halcott launches LoopWrap · 2 days ago'],
    ['Halcott acquires Brennfeld in Kasel', 'Halcott acquires Brennfeld in Kassel'],
    [
      'Halcott acquires Brennfeld. The price is secret.',
      '<b>HALCOTT</b> acquires <a href="/b">Brennfeld</a>.</p><p>The price is secret.',
    ],
  ])('ignores "%s" becoming "%s"', (previousText, text) => {
    expect(findStories([previousText, text].map((content) => `${CONTENT}<p>${content}</p>`))).toEqual([]);
  });

  it('does not report text that returns', () => {
    const offer = `${CONTENT}<h2>Spring sale: 20% off</h2>`;
    expect(findStories([CONTENT, offer])).toHaveLength(1);
    expect(findStories([offer, CONTENT, offer])).toEqual([]);
  });
});

describe('newsrooms', () => {
  const [headline, summary] = NEW_STORY;
  const url = 'https://halcott.test/news/story';

  it.each([
    [
      (title, text) =>
        `<article class="post tag-cookies"><header><time>3. März 2027</time><h2><a href="story">${title}</a></h2></header><p>${text}</p><footer>4 Kommentare</footer></article>`,
      { summary, url },
    ],
    [
      (title, text) => `<a href="story"><div class="teaser__title">${title}</div><div>${text}</div></a>`,
      { summary, url },
    ],
    [
      (title, text) => `<h3>${title}</h3><p>03.03.2027</p><p>${text}</p><p><a href="story">Weiterlesen</a></p>`,
      { summary, url },
    ],
    [(title, text) => `<p><strong>${title}</strong><br>${text}</p>`, { summary, url: null }],
    [(title) => `<li><a href="story">${title}</a></li>`, { summary: '', url }],
    [(title) => `<h2><a href="javascript:open()">${title}</a></h2>`, { url: null }],
  ])('reports the one new story, case %#', (buildStory, expectedFields) => {
    const buildNewsroom = (stories) =>
      `<div class="page has-sidebar"><h1>Presse</h1>${stories.map((story) => buildStory(...story)).join('')}</div>`;
    const versions = [
      [OLD_STORY],
      [['Unser Sommerfest im Hafen', 'Alle Familien waren dazu eingeladen.'], NEW_STORY, OLD_STORY],
    ];
    expect(findStories(versions.map(buildNewsroom))).toMatchObject([
      { category: 'acquisition', headline, ...expectedFields },
    ]);
  });

  it.each([
    ['Halcott opens a branch in Bremen', 'Halcott opens a branch in Ulm'],
    ['Halcott opens a branch in Hamburg', 'Halcott opens a branch in Hannover'],
    ['Halcott launches the X200', 'Halcott launches the X300'],
    ['10% off all tapes', '25% off all tapes'],
  ])('reports "%s" being replaced by "%s"', (previousTitle, title) => {
    expect(findStories([previousTitle, title].map((text) => `<h1>News</h1><h2>${text}</h2>`))).toMatchObject([
      { headline: title },
    ]);
  });

  it("reports this year's notice beside last year's", () => {
    const buildNotices = (years) => years.map((year) => `<h2>Preisanpassung zum 1. Januar ${year}</h2>`).join('');
    expect(findStories([[2026], [2027, 2026]].map(buildNotices))).toMatchObject([
      { headline: 'Preisanpassung zum 1. Januar 2027' },
    ]);
  });

  it('reports a change without a category in a linked article, but not in other text', () => {
    const addSection = (title) => [
      CONTENT,
      `${CONTENT}<h2>${title}</h2><p>From May all our tape comes on longer rolls.</p>`,
    ];
    expect(findStories(addSection('<a href="story">Fewer roll changes</a>'))).toMatchObject([
      { category: 'other', url },
    ]);
    expect(findStories(addSection('Fewer roll changes'))).toEqual([]);
  });

  it('reports the sentence that a paragraph gained', () => {
    const versions = [
      CONTENT,
      CONTENT.replace('We make tape.', 'We make tape. PVC tape will be discontinued in June.'),
    ];
    expect(findStories(versions)).toMatchObject([
      { category: 'discontinuation', headline: 'PVC tape will be discontinued in June.' },
    ]);
  });

  it('refuses a page without text', () => {
    expect(() => findStories(['<div id="root"></div><noscript>Enable JavaScript</noscript>'])).toThrow('no text');
  });
});
