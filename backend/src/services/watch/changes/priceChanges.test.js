import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildPage, buildTable, findChanges } from '../../../../../test/support/watch.js';

const listHeadlines = (...contents) => findChanges(contents.map(buildPage)).map(({ headline }) => headline);
const listChanges = (...contents) =>
  findChanges(contents.map(buildPage)).flatMap((finding) => finding.priceList?.changes ?? finding);
const buildList = (rows) => buildTable(['Product', 'Price'], rows);

const ROWS = [
  ['Pallet wrap', '€14.50'],
  ['Paper tape', '€2.45'],
  ['Carton 400', '€0.85'],
  ['Strapping band', '€31.00'],
];
const CHANGED_ROWS = ROWS.with(0, ['Pallet wrap', '€12.90']).toReversed();

const repeatMarkup =
  (buildItem, tagName = 'div') =>
  (rows) =>
    `<h1>Shop</h1><${tagName}>${rows.map(([name, price]) => buildItem(name, price)).join('')}</${tagName}>`;
const LAYOUTS = {
  table: buildList,
  list: repeatMarkup((name, price) => `<li>${name} – ${price} per roll</li>`, 'ul'),
  'definition list': repeatMarkup((name, price) => `<dt>${name}</dt><dd>${price}</dd>`, 'dl'),
  'line breaks': repeatMarkup((name, price) => `<b>${name}</b> ........ ${price}<br>`, 'p'),
  'adjacent spans': repeatMarkup((name, price) => `<div><span>${name}</span><span>${price}</span></div>`),
  'flat grid': repeatMarkup((name, price) => `<div>${name}</div><div>${price}</div>`),
  'flat headings': repeatMarkup((name, price) => `<h3>${name}</h3><p>Made for daily use.</p><p>Price: ${price}</p>`),
  'price above the name': repeatMarkup(
    (name, price) => `<a href="/p"><div class="x1">${price}</div><div class="x2">${name}</div></a>`,
  ),
  'layout table': (rows) =>
    `<table><tr><td><a href="/">Home</a></td><td><h1>Shop</h1>${buildList(rows)}</td></tr></table>`,
  'linked cards': repeatMarkup(
    (
      name,
      price,
    ) => `<li class="product product_cat-banners has-post-thumbnail"><a href="/p"><img src="a.jpg"><h2 class="loop-product__title">${name}</h2>
      <span class="price"><bdi><span class="currencySymbol">€</span>${price.slice(1)}</bdi></span></a><a href="?add" class="button">Add to cart</a></li>`,
    'ul',
  ),
  'nested cards': repeatMarkup(
    (
      name,
      price,
    ) => `<div class="card product-box"><div class="badge">Bestseller</div><header><a class="product-name" href="/p">${name}</a></header>
      <div class="description">Tough and light.</div><footer><div class="price-info"><p>Trade customers pay</p><span class="visually-hidden">Regular price</span>
      <span class="product-price"> ${price}* </span></div><button>Buy</button></footer></div>`,
  ),
};

describe.each(Object.entries(LAYOUTS))('%s', (_layoutName, buildLayout) => {
  it('reports only the changed price of reordered products', () => {
    expect(listHeadlines(buildLayout(ROWS), buildLayout(CHANGED_ROWS))).toEqual(['Pallet wrap: €12.90, was €14.50']);
  });

  it('reports nothing when it replaces another layout', () => {
    for (const buildPreviousLayout of Object.values(LAYOUTS))
      expect(listHeadlines(buildPreviousLayout(ROWS), buildLayout(ROWS))).toEqual([]);
  });
});

describe('amounts', () => {
  it.each([
    ['14,50&nbsp;€', '12,90&nbsp;€', '12,90 €'],
    ['EUR 1.450,00', 'EUR 1.290,00', 'EUR 1.290,00'],
    ['1 450,00 €', '2 450,00 €', '2\u202f450,00 €'],
    ["CHF 1'450.–", "CHF 1'290.–", "CHF 1'290.–"],
    ['15,- Euro', '13,- Euro', '13,- Euro'],
    ['£14<sup>50</sup>', '£12<sup>90</sup>', '£12.90'],
    ['<span>14,</span><span class="cents">50</span> €', '<span>12,</span><span class="cents">90</span> €', '12,90 €'],
    ['$14.50<sup>1</sup>', '$12.90<sup>2</sup>', '$12.90'],
    [
      '€14.50',
      '<span class="onsale">Sale!</span><del aria-hidden="true">€14.50</del><span class="screen-reader-text">Original price was: €14.50.</span><ins aria-hidden="true">€12.90</ins>',
      '€12.90',
    ],
    ['14,50 €', 'statt 14,50 € jetzt nur 12,90 €', '12,90 €'],
    ['14,50 €', '<p>Sonderpreis 12,90 €</p><p class="old-price">14,50 €</p><p>Sie sparen 1,60 €</p>', '12,90 €'],
    ['<p>14,50 € netto</p><p>17,26 € brutto</p>', '<p>12,90 € netto</p><p>15,35 € brutto</p>', '12,90 €'],
  ])('reads the change from %s to %s', (previousMarkup, markup, expectedPrice) => {
    const buildCard = (price) => `<article><h3>Stretchfolie 500</h3><div>${price}</div></article>`;
    expect(listChanges(buildCard(previousMarkup), buildCard(markup))).toMatchObject([
      { label: expect.stringMatching(/^Stretchfolie 500/), price: expectedPrice },
    ]);
  });

  it.each([
    ['€14.50', '14,50 EUR'],
    ['€14.50', '$15.90'],
  ])('does not report %s becoming %s', (previousPrice, price) => {
    expect(listHeadlines(buildList([['Wrap', previousPrice]]), buildList([['Wrap', price]]))).toEqual([]);
  });
});

describe('tables', () => {
  it('takes the currency and the tier from the header and ignores the stock', () => {
    const buildTiers = (price, stock) =>
      buildTable(
        ['Art.-Nr.', 'Bezeichnung', 'Gewicht', 'Bestand', 'Preis in €', 'ab 100 Stück'],
        [
          ['SF-500', 'Stretchfolie', '2,40', stock, '14,50', price],
          ['KB-50', 'Klebeband', '0,20', stock, '2,45', '2,10'],
        ],
      );
    expect(listHeadlines(buildTiers('13,20', 80), buildTiers('11,90', 12))).toEqual([
      'Stretchfolie (ab 100 Stück): 11,90 € statt 13,20 €',
    ]);
  });

  it('tells variants apart under a spanning cell', () => {
    const buildVariants = (price) =>
      `<table><tr><td rowspan="2">Carton</td><td>300 mm</td><td>€0.60</td></tr><tr><td>400 mm</td><td>${price}</td></tr></table>`;
    expect(listHeadlines(buildVariants('€0.85'), buildVariants('€0.95'))).toEqual([
      'Carton (400 mm): €0.95, was €0.85',
    ]);
  });

  it('distinguishes products of one name by their section', () => {
    const buildSections = (price) =>
      `<h2>Film</h2>${buildList([['Standard', '€9.00']])}<h2>Tape</h2>${buildList([['Standard', price]])}`;
    expect(listHeadlines(buildSections('€2.00'), buildSections('€2.20'))).toEqual([
      'Standard (Tape): €2.20, was €2.00',
    ]);
  });

  it("names a quantity tier after the page's product", () => {
    const buildDetail = (price) =>
      `<h1>Stretchfolie</h1><div>${buildTable(
        ['Menge', 'Stückpreis'],
        [
          ['bis 9', '14,50 €'],
          ['ab 10', price],
        ],
      )}</div>`;
    expect(listHeadlines(buildDetail('13,50 €'), buildDetail('12,90 €'))).toEqual([
      'Stretchfolie (ab 10): 12,90 € statt 13,50 €',
    ]);
  });

  it('reads plans that are columns', () => {
    const buildPlans = (price) =>
      `<h1>Pricing</h1>${buildTable(
        ['', 'Starter', 'Pro'],
        [
          ['Users', '5', '50'],
          ['Price per month', '$19', price],
        ],
      )}`;
    expect(listChanges(buildPlans('$49'), buildPlans('$59'))).toMatchObject([
      { label: expect.stringContaining('Pro'), price: '$59', direction: 'up' },
    ]);
  });

  it('does not compare the prices of different pack sizes', () => {
    const buildPack = (size, price) => buildTable(['Product', 'Pack', 'Price'], [['Wrap', size, price]]);
    expect(listHeadlines(buildPack('300 m', '€14.50'), buildPack('150 m', '€7.90'))).toEqual([]);
  });

  it('finds exactly the edited row under any permutation', () => {
    const rows = Array.from({ length: 12 }, (_, index) => [`Carton ${index}00`, `€${1 + (index % 4)}.50`]);
    const property = fc.property(fc.shuffledSubarray(rows, { minLength: 12 }), fc.nat(11), (shuffledRows, index) => {
      const [label, previousPrice] = shuffledRows[index];
      expect(listChanges(buildList(rows), buildList(shuffledRows.with(index, [label, '€9.99'])))).toEqual([
        { label, price: '€9.99', previousPrice, direction: 'up' },
      ]);
    });
    fc.assert(property, { seed: 9, numRuns: 40 });
  });
});

describe('the range', () => {
  it('reports an added and a removed product', () => {
    expect(listHeadlines(buildList(ROWS), buildList(ROWS.with(1, ['Edge protector', '€0.45'])))).toEqual([
      'Edge protector: newly listed at €0.45',
      'Paper tape: no longer listed',
    ]);
  });

  it('reports neither for a renamed product or on one page of several', () => {
    expect(listHeadlines(buildList(ROWS), buildList(ROWS.with(1, ['Kraft tape', '€2.45'])))).toEqual([]);
    const nextLink = '<a rel="next" href="?p=2">2</a>';
    expect(
      listHeadlines(buildList(ROWS) + nextLink, buildList(ROWS.with(1, ['Edge protector', '€0.45'])) + nextLink),
    ).toEqual([]);
  });

  it('reports a badge with its product', () => {
    const buildCards = (badge) =>
      `<div><h3>Paper tape</h3>${badge}<p>€2.45</p></div><div><h3>Twine</h3><p>Discontinued</p><p>€1.10</p></div>`;
    expect(listHeadlines(buildCards('<p>14 in stock</p>'), buildCards('<p>Discontinued</p>'))).toEqual([
      'Paper tape: Discontinued',
    ]);
  });

  it('combines a general increase into one item', () => {
    const buildAll = (price) => buildList(Array.from({ length: 40 }, (_, index) => [`Carton ${index}`, price]));
    const findings = findChanges([buildAll('€1.00'), buildAll('€1.10')].map(buildPage));
    expect(findings).toMatchObject([
      { headline: '40 prices changed', summary: expect.stringMatching(/^Carton 0: €1.10, was €1.00\n.*and 35 more$/s) },
    ]);
  });

  it('compares across a maintenance page', () => {
    const notice = '<h1>Back soon</h1>';
    expect(listHeadlines(buildList(ROWS), notice)).toEqual([]);
    expect(listHeadlines(buildList(ROWS), notice, buildList(CHANGED_ROWS))).toEqual([
      'Pallet wrap: €12.90, was €14.50',
    ]);
  });
});

describe('declared charsets', () => {
  it.each([
    ['text/html; charset=ISO-8859-1', '', '\x80'],
    ['text/html', '<meta charset="iso-8859-15">', '\xa4'],
    ['text/html', '<meta http-equiv="Content-Type" content="text/html; charset=windows-1252">', '\x80'],
  ])('decodes %s %s', (contentType, declaration, euroSign) => {
    const versions = ['14,50', '12,90'].map((price) =>
      Buffer.from(`<html>${declaration}<li>Füllstoff groß: ${price} ${euroSign}`, 'latin1'),
    );
    expect(findChanges(versions, { contentType })).toMatchObject([
      { headline: 'Füllstoff groß: 12,90 € statt 14,50 €' },
    ]);
  });
});
