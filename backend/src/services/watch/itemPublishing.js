import { writeWatchSummary } from '@roadlark/assistant/watch';
import { insertItem, listFingerprints } from '../../repositories/watch/itemRepository.js';
import { createFingerprint, isKnownStory } from './changes/fingerprints.js';

const DUPLICATE_WINDOW_MS = 30 * 24 * 3600_000;
const MAX_MODEL_TEXT_LENGTH = 3000;
const MAX_NOTIFICATION_BYTES = 7500;

export function listRecentFingerprints({ clock }, transaction, competitorId) {
  return listFingerprints(transaction, { competitorId, publishedFrom: new Date(clock.now() - DUPLICATE_WINDOW_MS) });
}

/** Turns the unknown stories among `findings` into item rows. It calls the language model, so it takes no transaction. */
export async function prepareItems({ clients, clock }, { source, competitor, knownItems }, { findings, lang }) {
  const rows = [];
  const nowMs = clock.now().getTime();
  for (const finding of findings) {
    const { category, headline, summary, priceList, title, text } = finding;
    const row = {
      competitorId: competitor.id,
      sourceId: source.id,
      category,
      headline,
      summary,
      priceList,
      fingerprint: createFingerprint(finding, competitor.name),
      sourceUrl: finding.url ?? source.url,
      publishedAt: new Date(Math.min(finding.publishedAtMs ?? nowMs, nowMs)),
    };
    if (isKnownStory(row, [...knownItems, ...rows])) continue;
    const story = { competitor: competitor.name, title, text: text.slice(0, MAX_MODEL_TEXT_LENGTH), lang };
    rows.push({
      ...row,
      ...(clients.languageModel && text && (await writeWatchSummary(clients.languageModel, story))),
    });
  }
  return rows;
}

/** Inserts and pushes the `rows` that no other source has reported meanwhile. The caller holds the competitor's lock. */
export async function publishItems(dependencies, transaction, competitor, rows) {
  if (rows.length === 0) return;
  const knownItems = await listRecentFingerprints(dependencies, transaction, competitor.id);
  // Among items of one instant the last insert is listed first.
  for (const row of rows.toReversed()) {
    if (isKnownStory(row, knownItems)) continue;
    const item = { ...(await insertItem(transaction, row)), competitor: competitor.name, read: false };
    if (Buffer.byteLength(JSON.stringify(item)) > MAX_NOTIFICATION_BYTES) item.priceList = null;
    await dependencies.eventBus.publish(transaction, 'phoneEvent', { event: { type: 'watch_item', item } });
  }
}
