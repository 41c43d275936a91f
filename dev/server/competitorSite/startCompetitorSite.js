import { once } from 'node:events';
import express from 'express';
import { PAGE_RENDERERS, renderFeed, renderLayout } from './pages.js';

const DAY_MS = 24 * 3600_000;
const PRODUCTS = [
  { name: 'Pallet wrap', unit: 'Roll of 300 m', price: 14.5 },
  { name: 'Folding carton', unit: 'Piece', price: 0.82 },
  { name: 'Paper tape', unit: 'Roll of 50 m', price: 2.45 },
  { name: 'Strapping band', unit: 'Coil', price: 29.9 },
  { name: 'Air cushions', unit: 'Bag', price: 25 },
];

/** Starts a fictional competitor's website on loopback. Its page `/edit` changes prices and publishes news. */
export async function startCompetitorSite({ port = 0 } = {}) {
  const site = { viewCount: 0, products: structuredClone(PRODUCTS), stories: [] };

  function setPrices(pricesByName) {
    for (const product of site.products) product.price = Number(pricesByName[product.name]) || product.price;
  }

  function publishStory({ title, text = '', ageDays = 0 }) {
    site.stories.unshift({
      id: `story-${site.stories.length + 1}`,
      title,
      text,
      publishedAt: new Date(Date.now() - ageDays * DAY_MS),
    });
  }

  publishStory({ title: 'Thirty years of Halcott', text: 'We celebrated with customers and neighbours.', ageDays: 40 });

  const app = express().use(express.urlencoded());
  for (const [path, renderPage] of Object.entries(PAGE_RENDERERS)) {
    app.get(path, (_request, response) => {
      site.viewCount += 1;
      response.send(renderLayout(site, renderPage(site)));
    });
  }
  app.get('/robots.txt', (_request, response) => response.type('text').send('User-agent: *\nDisallow: /edit\n'));
  app.get('/feed.xml', (request, response) =>
    response.type('application/rss+xml').send(renderFeed(site, `http://${request.host}`)),
  );
  app.post('/prices', ({ body = {} }, response) => {
    setPrices(body);
    response.redirect(303, '/prices');
  });
  app.post('/news', ({ body = {} }, response) => {
    if (body.title) publishStory({ title: String(body.title), text: String(body.text ?? '') });
    response.redirect(303, '/news');
  });

  const server = app.listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    port: server.address().port,
    origin: `http://127.0.0.1:${server.address().port}`,
    setPrices,
    publishStory,
    stop: () => server.close().closeAllConnections(),
  };
}
