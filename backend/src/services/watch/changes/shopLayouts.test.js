import { describe, expect, it } from 'vitest';
import { buildPage, findChanges } from '../../../../../test/support/watch.js';

// Cards in the structure of common shop systems and site builders. `counter` changes with each request.
const CARD_BUILDERS = {
  'repeated heading and price': ({
    name,
    amount,
  }) => `<li class="grid__item slider__slide"><div class="card"><div class="card__inner">
    <h3 class="card__heading"><a href="/p">${name}</a></h3></div><div class="card__information"><h3 class="card__heading h5"><a href="/p">${name}</a></h3>
    <div class="caption">Halcott</div><div class="price"><div class="price__regular"><span>€${amount} EUR</span></div>
    <div class="price__sale"><s>€99,00 EUR</s><span>€${amount} EUR</span></div></div></div></div></li>`,
  'base price before the price': ({
    name,
    amount,
  }) => `<div class="card product-box"><a class="product-name" href="/p">${name}</a><div class="product-description">Reißfest und transparent.</div>
    <div class="product-price-info"><p class="product-price-unit"><span>Inhalt:</span><span>300 Meter</span><span>(0,${amount.slice(0, 2).replace(',', '0')}&nbsp;€* / 1 Meter)</span></p>
    <div class="product-price-wrapper"><span class="product-price with-list-price">${amount}&nbsp;€*<span class="list-price"><span class="list-price-price">99,00&nbsp;€*</span></span></span></div></div></div>`,
  'price label and review counter': ({
    name,
    amount,
    counter,
  }) => `<li class="item product"><strong class="product name product-item-name"><a href="/p">${name}</a></strong>
    <div class="product-reviews-summary"><span>Rating:</span><span>${counter}%</span><a href="#r">${counter} Reviews</a></div>
    <div class="price-box"><span class="price-label">As low as</span><span class="price">${amount} €</span></div><a href="#">Add to Wish List</a><a href="#">Add to Compare</a></li>`,
  'price in a heading above the name': ({ name, amount }) =>
    `<div class="thumbnail"><h4 class="pull-right price">${amount} €</h4><h4><a class="title" href="/p">${name}</a></h4><p>Clear, 23 µm</p></div>`,
  'brand line above the name': ({ name, amount }) =>
    `<div class="tile"><div class="tile__brand-name">Halcott Pro</div><div class="tile__title">${name}</div><div class="tile__subtitle">transparent</div><div>${amount} €</div></div>`,
  'subheading below the name': ({ name, amount }) =>
    `<article><h2>${name}</h2><h3>Our most popular choice</h3><h4>Pricing</h4><p>${amount} €</p></article>`,
  'plan with a split amount': ({
    name,
    amount,
  }) => `<div class="price-table"><div class="price-table__header"><h3>${name}</h3><span>For small teams</span></div>
    <div class="price-table__price"><span class="currency">€</span> <span class="integer-part"> ${amount.split(',')[0]} </span>
    <div class="after-price"><span class="fractional-part"> ${amount.split(',')[1]} </span></div><span>Monthly</span></div><ul><li>5 users</li></ul></div>`,
  'plan with a header': ({ name, amount }) =>
    `<div class="flex flex-col"><header><h3>${name}</h3></header><div><span>€</span><span>${amount}</span><span>/mo</span></div><footer>Cancel any time</footer></div>`,
  'currency in its own block': ({ name, amount }) =>
    `<div><h3>${name}</h3><div class="flex"><div>€</div><div>${amount}</div><div>per month</div></div></div>`,
  'text split by comments': ({ name, amount }) =>
    `<div class="css-1x"><p class="css-2y">${name}</p><p class="css-3z">${amount}<!-- -->&nbsp;<!-- -->€</p></div>`,
  'inline card with a counter': ({ name, amount, counter }) =>
    `<a href="/p"><span class="name">${name}</span><span class="stock">${counter} auf Lager</span><span>${amount}</span><span>€</span><span>1 Rolle</span></a>`,
  'unknown price label': ({ name, amount }) =>
    `<div><h3>${name}</h3><p>Ihr Vorteil online: ${amount} €</p><p>Pfand 0,25 €</p></div>`,
  'former price with a bare class': ({ name, amount }) =>
    `<div><h3>${name}</h3><p><span class="was">99,00 €</span> <span class="now">${amount} €</span></p></div>`,
  'variant table in a card': ({ name, amount, counter }) =>
    `<section><h2>${name}</h2><table><tr><th>Art.-Nr.</th><td>A-${name.length}</td></tr><tr><th>Vorrat</th><td>${counter}</td></tr><tr><th>Preis</th><td>${amount} €</td></tr></table></section>`,
  'cells with headings and counters': ({ name, amount, counter }) =>
    `<table><tr><td><img src="a.jpg"></td><td><h3>${name}</h3><p>${counter} verkauft</p></td><td>${amount} €</td><td><input value="1"><a href="#">Kaufen</a></td></tr></table>`,
};

describe.each(Object.entries(CARD_BUILDERS))('%s', (_layoutName, buildCard) => {
  function buildShop(wrapAmount, counter) {
    const products = [
      ['Stretchfolie 500', wrapAmount],
      ['Klebeband', '2,45'],
      ['Faltkarton B2', '7,85'],
    ];
    const cards = products.map(([name, amount]) => buildCard({ name, amount, counter }));
    return buildPage(`<h1>Shop</h1><div class="listing">${(counter % 2 ? cards.toReversed() : cards).join('')}</div>`);
  }

  it('reports the changed price under its product', () => {
    const changes = findChanges([buildShop('14,50', 40), buildShop('12,90', 57)]).flatMap(
      (finding) => finding.priceList?.changes ?? finding,
    );
    expect(changes).toMatchObject([
      {
        label: expect.stringMatching(/^Stretchfolie 500( \(|$)/),
        price: expect.stringMatching(/12.90/),
        previousPrice: expect.stringMatching(/14.50/),
      },
    ]);
  });

  it('reports nothing for another order and other counters', () => {
    expect(findChanges([buildShop('14,50', 40), buildShop('14,50', 57)])).toEqual([]);
  });
});
