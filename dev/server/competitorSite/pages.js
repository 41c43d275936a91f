export const COMPETITOR_NAME = 'Halcott Packaging';

const BANNERS = [
  'Save 10% on your first order',
  'New: next-day delivery to Austria',
  'Free samples for trade customers',
];
const STYLE = `body{margin:0;font:16px/1.5 system-ui,sans-serif;color:#22302a;background:#f7f4ec}a{color:inherit}
header,main,footer{max-width:720px;margin:auto;padding:20px}header{display:flex;flex-wrap:wrap;justify-content:space-between}
nav a{margin-left:20px}h1,h2,strong{font-family:Georgia,serif}.banner{background:#24513f;color:#fff;text-align:center;padding:8px}
table{width:100%;border-collapse:collapse;background:#fff}td,th{padding:12px;text-align:left;border-bottom:1px solid #e3ddcc}
input,button{font:inherit;padding:6px 12px}label{display:flex;justify-content:space-between;align-items:center;margin:8px 0}
input:not([type]){width:70%}button{background:#24513f;color:#fff;border:0;border-radius:4px}footer,time{color:#5c6a63}`;

const escapeHtml = (text) => text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);

export function renderLayout({ viewCount }, { title, content }) {
  return `<!doctype html><html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width">
<title>${title} | ${COMPETITOR_NAME}</title><style>${STYLE}</style>
<link rel="alternate" type="application/rss+xml" href="/feed.xml"></head><body>
<div class="banner">${BANNERS[viewCount % BANNERS.length]}</div>
<header><strong>${COMPETITOR_NAME}</strong><nav><a href="/prices">Prices</a><a href="/news">News</a><a href="/edit">Edit this site</a></nav></header>
<main><h1>${title}</h1>${content}<p>Page view ${viewCount}, generated ${new Date().toUTCString()}</p></main>
<footer>A fictional company for trying Roadlark's Watch.</footer></body></html>`;
}

export const PAGE_RENDERERS = {
  '/': () => ({
    title: 'Packaging that arrives first',
    content: '<p>Film, cartons and tapes for warehouses of every size.</p>',
  }),

  '/prices'({ products }) {
    const rows = products.map(
      ({ name, unit, price }) => `<tr><td>${name}</td><td>${unit}</td><td>€${price.toFixed(2)}</td></tr>`,
    );
    return {
      title: 'Price list',
      content: `<table><tr><th>Product</th><th>Unit</th><th>Price</th></tr>${rows.join('')}</table>`,
    };
  },

  '/news'({ stories }) {
    const articles = stories.map(
      ({ id, title, text, publishedAt }) => `<article id="${id}"><h2><a href="#${id}">${escapeHtml(title)}</a></h2>
<time>${publishedAt.toDateString()}</time><p>${escapeHtml(text)}</p></article>`,
    );
    return { title: 'News', content: articles.join('') };
  },

  '/edit'({ products }) {
    const inputs = products.map(
      ({ name, price }) =>
        `<label>${name}<input name="${name}" type="number" min="0.01" step="0.01" value="${price.toFixed(2)}" required></label>`,
    );
    const content = `<p>Change something, then press “Check now” on the Watch page of the web workspace.</p>
<form method="post" action="/prices"><h2>Prices in euros</h2>${inputs.join('')}<button>Save prices</button></form>
<form method="post" action="/news"><h2>News</h2><label>Headline<input name="title" required></label>
<label>Text<input name="text"></label><button>Publish</button></form>`;
    return { title: 'Edit this site', content };
  },
};

export function renderFeed({ stories }, origin) {
  const items = stories.map(
    ({
      id,
      title,
      text,
      publishedAt,
    }) => `<item><title>${escapeHtml(escapeHtml(title))}</title><link>${origin}/news#${id}</link>
<description>${escapeHtml(escapeHtml(text))}</description><pubDate>${publishedAt.toUTCString()}</pubDate></item>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?><rss version="2.0"><channel><title>${COMPETITOR_NAME} news</title>${items.join('')}</channel></rss>`;
}
