import { listWords, splitSentences, truncateText } from '../documents/text.js';
import { OFF_TOPIC_PATTERN, RELEVANCE_RULES } from './relevanceRules.js';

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

/** Returns `story`, `{ title, text }`, with its category and an extracted headline and summary, or null if it is irrelevant. */
export function assessStory(story, keywords) {
  const sentences = [
    story.title,
    ...splitSentences(story.text).filter((sentence) => sentence && sentence !== story.title),
  ];
  const isOffTopic = OFF_TOPIC_PATTERN.test(joinWords(story.title));
  const categories = isOffTopic ? [] : sentences.slice(0, 1 + LEAD_SENTENCE_COUNT).map(classifySentence);
  const category = categories.find(Boolean) ?? 'keyword';
  const matchIndex =
    category === 'keyword'
      ? sentences.findIndex((sentence) => containsKeyword(sentence, keywords))
      : categories.indexOf(category);
  if (matchIndex < 0) return null;
  const summary = extractSummary(sentences.slice(Math.max(matchIndex, 1)));
  return { ...story, category, headline: truncateText(story.title, MAX_HEADLINE_LENGTH), summary };
}
