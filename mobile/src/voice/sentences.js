const MAX_SENTENCE_LENGTH = 400;
/** A full stop after an ordinal ("3. Quartal"), an initial or an abbreviation ends no sentence. */
const ABBREVIATION_PATTERN = /(^|[\s(.])(\d{1,2}|[a-zäöü]|mrs?|ms|dr|prof|st|nr|ca|co|bzw|inkl|zzgl|mio|mrd|vs)\.$/i;

function splitLongSentence(sentence) {
  const parts = [];
  let remainder = sentence.trim();
  while (remainder.length > MAX_SENTENCE_LENGTH) {
    const spaceOffset = remainder.lastIndexOf(' ', MAX_SENTENCE_LENGTH);
    const offset = spaceOffset > 0 ? spaceOffset : MAX_SENTENCE_LENGTH;
    parts.push(remainder.slice(0, offset));
    remainder = remainder.slice(offset).trim();
  }
  return remainder ? [...parts, remainder] : parts;
}

/**
 * Splits `text` into sentences short enough for any synthesiser. Unless `isComplete`, the text after the last
 * sentence boundary is returned as `remainder`, because a stream may continue it.
 */
export function splitSpeechSentences(text, { isComplete = true } = {}) {
  const sentences = [];
  let startOffset = 0;
  for (const match of text.matchAll(/[.!?…]["“”»«]?(?=\s)|\n/g)) {
    const endOffset = match.index + match[0].length;
    if (ABBREVIATION_PATTERN.test(text.slice(Math.max(0, endOffset - 8), endOffset))) continue;
    sentences.push(text.slice(startOffset, endOffset));
    startOffset = endOffset;
  }
  const remainder = text.slice(startOffset);
  if (isComplete) sentences.push(remainder);
  return { sentences: sentences.flatMap(splitLongSentence), remainder: isComplete ? '' : remainder };
}
