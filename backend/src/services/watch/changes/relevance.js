import { listWords, splitSentences, truncateText } from '../documents/text.js';
import {
  CHANGE_PATTERN,
  EDITORIAL_PATTERN,
  OFF_TOPIC_PATTERN,
  RELEVANCE_RULES,
  ROUTINE_PATTERN,
} from './relevanceRules.js';

export const UNKNOWN_CATEGORY = 'other';

const MAX_HEADLINE_LENGTH = 160;
const MAX_SUMMARY_LENGTH = 320;
// Later sentences of an article tend to recount the company's history.
const LEAD_SENTENCE_COUNT = 2;
const MIN_COMPOUND_KEYWORD_LENGTH = 5;
const LAUNCH_LABEL = /^(brand[ -]?new|new|(jetzt )?neu) ?[:!–]/i;
const NEW_PRICE_PHRASE = / (now|jetzt) (only |just |nur )?(currency \d|[\d.]+ currency)/;

const joinWords = (text) => listWords(text.replace(/[€£$]/g, ' currency ')).join(' ');

export function classifySentence(sentence) {
  const words = joinWords(sentence);
  if (OFF_TOPIC_PATTERN.test(words)) return null;
  const rule = RELEVANCE_RULES.find(
    ({ all, unless }) => all.every((pattern) => pattern.test(words)) && !unless?.test(words),
  );
  if (rule) return rule.category;
  if (LAUNCH_LABEL.test(sentence)) return 'launch';
  return NEW_PRICE_PHRASE.test(words) ? 'price' : null;
}

/** A longer keyword also matches inside a word, as "Folie" does in "Stretchfolien". */
export function containsKeyword(text, keywords) {
  const words = ` ${joinWords(text)} `;
  return keywords
    .map(joinWords)
    .some(
      (keyword) => keyword && words.includes(keyword.length < MIN_COMPOUND_KEYWORD_LENGTH ? ` ${keyword} ` : keyword),
    );
}

function extractSummary(sentences) {
  let summary = sentences[0] ?? '';
  for (const sentence of sentences.slice(1)) {
    if (summary.length + sentence.length >= MAX_SUMMARY_LENGTH) break;
    summary += ` ${sentence}`;
  }
  return truncateText(summary, MAX_SUMMARY_LENGTH);
}

function matchCategory(leadSentences) {
  if (OFF_TOPIC_PATTERN.test(joinWords(leadSentences[0]))) return null;
  const categories = leadSentences.map(classifySentence);
  const index = categories.findIndex(Boolean);
  return index < 0 ? null : { category: categories[index], index };
}

function matchKeyword(sentences, keywords) {
  const index = sentences.findIndex((sentence) => containsKeyword(sentence, keywords));
  return index < 0 ? null : { category: 'keyword', index };
}

/** A missed announcement costs more than an extra item, so any change that is not routine news matches. */
function matchAnnouncement(leadSentences) {
  const [title, firstSentence = ''] = leadSentences;
  const words = joinWords(leadSentences.join(' '));
  if (EDITORIAL_PATTERN.test(joinWords(title)) || ROUTINE_PATTERN.test(words) || !CHANGE_PATTERN.test(words))
    return null;
  // A title often names the subject and leaves the verb to the first sentence.
  return { category: classifySentence(`${title} ${firstSentence}`) ?? UNKNOWN_CATEGORY, index: 0 };
}

/**
 * Returns `story`, `{ title, text }`, with its category and an extracted headline and summary, or null if it is
 * irrelevant. `isNews` marks an entry of a feed or a newsroom, as opposed to other text of a page.
 */
export function assessStory(story, keywords, { isNews = false } = {}) {
  const sentences = [
    story.title,
    ...splitSentences(story.text).filter((sentence) => sentence && sentence !== story.title),
  ];
  const leadSentences = sentences.slice(0, 1 + LEAD_SENTENCE_COUNT);
  const match =
    matchCategory(leadSentences) ?? matchKeyword(sentences, keywords) ?? (isNews && matchAnnouncement(leadSentences));
  if (!match) return null;
  const summary = extractSummary(sentences.slice(Math.max(match.index, 1)));
  return { ...story, category: match.category, headline: truncateText(story.title, MAX_HEADLINE_LENGTH), summary };
}
