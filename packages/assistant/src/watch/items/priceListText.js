const TEXTS = {
  en: {
    changed: ({ label, price, previousPrice }) => `${label}: ${price}, was ${previousPrice}`,
    added: ({ label, price }) => `${label}: newly listed at ${price}`,
    removed: ({ label }) => `${label}: no longer listed`,
    changedSummary: ({ price, previousPrice, direction }) =>
      `The listed price ${direction === 'up' ? 'rose' : 'fell'} from ${previousPrice} to ${price}.`,
    addedSummary: () => 'It was not on this page at the previous check.',
    removedSummary: ({ previousPrice }) => `Its last listed price was ${previousPrice}.`,
    changedGroup: (count) => `${count} prices changed`,
    addedGroup: (count) => `${count} products newly listed`,
    removedGroup: (count) => `${count} products no longer listed`,
    remainder: (count) => `and ${count} more`,
  },
  de: {
    changed: ({ label, price, previousPrice }) => `${label}: ${price} statt ${previousPrice}`,
    added: ({ label, price }) => `${label}: neu gelistet für ${price}`,
    removed: ({ label }) => `${label}: nicht mehr gelistet`,
    changedSummary: ({ price, previousPrice, direction }) =>
      `Der Preis ist von ${previousPrice} auf ${price} ${direction === 'up' ? 'gestiegen' : 'gesunken'}.`,
    addedSummary: () => 'Bei der letzten Prüfung stand der Artikel noch nicht auf dieser Seite.',
    removedSummary: ({ previousPrice }) => `Der letzte Preis war ${previousPrice}.`,
    changedGroup: (count) => `${count} Preise geändert`,
    addedGroup: (count) => `${count} Artikel neu gelistet`,
    removedGroup: (count) => `${count} Artikel nicht mehr gelistet`,
    remainder: (count) => (count === 1 ? 'und ein weiterer' : `und ${count} weitere`),
  },
};

/** Returns `{ headline, summary }` for `changes`, which are of one type and the first of `changeCount`. */
export function describePriceList({ changes, changeCount }, lang) {
  const texts = TEXTS[lang];
  const [change] = changes;
  const type = (change.price === null && 'removed') || (change.previousPrice === null && 'added') || 'changed';
  if (changeCount === 1) return { headline: texts[type](change), summary: texts[`${type}Summary`](change) };
  const lines = changes.map(texts[type]);
  if (changeCount > changes.length) lines.push(texts.remainder(changeCount - changes.length));
  return { headline: texts[`${type}Group`](changeCount), summary: lines.join('\n') };
}

/** Returns `{ headline, summary }` of a watch item. A story stays in the language of its source. */
export function presentWatchItem({ priceList, headline, summary }, lang) {
  return priceList ? describePriceList(priceList, lang) : { headline, summary };
}
