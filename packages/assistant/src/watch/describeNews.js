import { toLocalDateTime } from '@roadlark/protocol';
import { formatDate } from '../language/format.js';
import { escapeMarkdown } from '../language/markdown.js';
import { WATCH_MESSAGES } from './messages.js';
import { presentWatchItem } from './items/index.js';

export const MAX_ANSWER_ITEM_COUNT = 3;
const MAX_SPOKEN_ITEM_COUNT = 2;

const endSentence = (text) => (text === '' || /[.!?…]$/.test(text) ? text : `${text}.`);

function describePeriod({ startDate, endDate }, { today, lang }) {
  const messages = WATCH_MESSAGES[lang];
  const [start, end] = [startDate, endDate].map((date) => date && formatDate(date, { lang, isLong: true }));
  if (!start) return messages.until(end);
  if (start === end) return messages.day(start);
  return !end || endDate >= today ? messages.since(start) : messages.range(start, end);
}

/** Returns the reply for `items`, newest first. `competitor` and `period` are the filters that selected them. */
export function describeNews(items, { competitor, period }, { today, event: { lang, timeZone } }) {
  const messages = WATCH_MESSAGES[lang];
  const scope = [competitor?.name ?? messages.allCompetitors, period && describePeriod(period, { today, lang })]
    .filter(Boolean)
    .join(' ');
  if (items.length === 0) return { text: escapeMarkdown(messages.nothing(scope)) };
  const entries = items.slice(0, MAX_ANSWER_ITEM_COUNT).map((item) => {
    const date = formatDate(toLocalDateTime(item.publishedAt, timeZone).date, { lang, isLong: true });
    const { headline, summary } = presentWatchItem(item, lang);
    // The summary of a single price change repeats its headline.
    return {
      headline,
      summary: item.priceList?.changeCount === 1 ? '' : summary,
      origin: competitor ? date : `${item.competitor}, ${date}`,
    };
  });
  const lines = entries.map(({ headline, summary, origin }) => {
    const details = `${endSentence(summary.replace(/\n/g, '; '))} (${origin})`.trim();
    return `- **${escapeMarkdown(endSentence(headline))}** ${escapeMarkdown(details)}`;
  });
  const spokenEntries = entries
    .slice(0, MAX_SPOKEN_ITEM_COUNT)
    .map(({ headline, origin }) => `${origin}: ${endSentence(headline)}`);
  return {
    text: [escapeMarkdown(messages.latest(scope)), lines.join('\n'), items.length > entries.length && messages.more]
      .filter(Boolean)
      .join('\n\n'),
    speechText: [messages.latest(scope).replace(/:$/, '.'), ...spokenEntries].join(' '),
  };
}
