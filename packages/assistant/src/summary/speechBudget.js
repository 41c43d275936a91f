// About 150 words a minute. A spoken digit takes about as long as a word.
const CHARACTERS_PER_SECOND = 15;
const EXTRA_CHARACTERS_PER_DIGIT = 4;

export const estimateSpeechSeconds = (text) =>
  (text.length + text.replace(/\D/g, '').length * EXTRA_CHARACTERS_PER_DIGIT) / CHARACTERS_PER_SECOND;

/**
 * Joins one sentence of each topic into at most `maxSeconds` of speech. A topic lists its wordings, shortest first.
 * Topics are added in order, and all get their short wording before any gets a longer one.
 */
export function fitSpeech(topics, maxSeconds) {
  let sentences = topics.map(() => '');
  const joinSentences = (list) => list.filter(Boolean).join(' ');
  for (let level = 0; topics.some((wordings) => wordings[level]); level += 1) {
    for (const [topicIndex, wordings] of topics.entries()) {
      const candidate = sentences.map((sentence, index) => (index === topicIndex && wordings[level]) || sentence);
      if (estimateSpeechSeconds(joinSentences(candidate)) <= maxSeconds) sentences = candidate;
    }
  }
  return joinSentences(sentences);
}
