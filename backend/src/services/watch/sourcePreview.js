import { LIMITS, RoadlarkError } from '@roadlark/protocol';
import pLimit from 'p-limit';
import { runAnalysisTask } from './analysisPool.js';
import { fetchSource } from './fetchSource.js';

// Each fetch holds a database connection for its host lock.
const limitConcurrency = pLimit(4);

async function previewUrl(dependencies, url) {
  const response = await limitConcurrency(() =>
    fetchSource(dependencies, { url }, { lockTimeoutMs: LIMITS.fetchTimeoutMs }),
  );
  return {
    url,
    finalUrl: response.url.split('#')[0],
    ...(await runAnalysisTask(dependencies, 'previewResponse', { response })),
  };
}

/** Reads `url` and the feed, price list and newsroom that it links to. Returns `{ url, outline, samples }` for each. */
export async function previewSources(dependencies, url) {
  const previews = [await previewUrl(dependencies, url)];
  const isListed = (link) => previews.some(({ finalUrl }) => finalUrl === link.split('#')[0]);
  for (const link of previews[0].links) {
    if (isListed(link)) continue;
    try {
      const preview = await previewUrl(dependencies, link);
      if (!isListed(preview.finalUrl)) previews.push(preview);
    } catch (error) {
      // A discovered link that cannot be read is not offered.
      if (!(error instanceof RoadlarkError)) throw error;
    }
  }
  return previews.map(({ finalUrl, links, ...preview }) => preview);
}
