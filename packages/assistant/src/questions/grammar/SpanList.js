/** Spans that only modify an adjacent span; `getNext` and `getPrevious` skip them. */
const MARKER_TYPES = [
  'we',
  'grammaticalNumber',
  'distinct',
  'total',
  'whole',
  'only',
  'followUp',
  'opener',
  'reference',
  'anything',
  'items',
  'title',
  'exclusionVerb',
];

const tagsBySelector = new Map();

/** `selector` is a type, `type:value`, or several of these separated by spaces. */
export function isSpan(span, selector) {
  if (!span) return false;
  if (!tagsBySelector.has(selector))
    tagsBySelector.set(
      selector,
      selector.split(/\s+/).map((tag) => tag.split(':')),
    );
  return tagsBySelector.get(selector).some(([type, value]) => type === span.type && (!value || value === span.value));
}

export const retypeSpan = (span, type, value) => Object.assign(span, { type, value });

const findSignificantSpan = (spans, skippedSelector) =>
  spans.find((span) => !MARKER_TYPES.includes(span.type) && !isSpan(span, skippedSelector));

/** The spans of one question. A grammar rule consumes the spans whose meaning it has put into the plan. */
export class SpanList {
  constructor({ text, tokens, spans }) {
    this.text = text;
    this.tokens = tokens;
    this.spans = spans.filter(({ type }) => type !== 'filler');
  }

  /** Returns the unconsumed spans that match `selector`. */
  listByTag(selector) {
    return this.spans.filter((span) => !span.isConsumed && isSpan(span, selector));
  }

  listIncludedNames() {
    return this.listByTag('name').filter(({ isExcluded }) => !isExcluded);
  }

  findByTag(selector) {
    return this.listByTag(selector)[0];
  }

  /** True when the question has such a span, consumed or not. */
  hasTag(selector) {
    return this.spans.some((span) => isSpan(span, selector));
  }

  hasWord(pattern) {
    return this.tokens.some(({ value }) => pattern.test(value));
  }

  /** Returns the folded words and numbers of the question, separated by spaces. */
  joinWords() {
    return this.tokens.flatMap(({ type, value }) => (type === 'symbol' ? [] : value)).join(' ');
  }

  consumeSpans(...spans) {
    for (const span of spans) if (span) span.isConsumed = true;
  }

  /** Consumes and returns the spans that match `selector`. */
  takeByTag(selector) {
    const spans = this.listByTag(selector);
    this.consumeSpans(...spans);
    return spans;
  }

  removeSpans(...spans) {
    this.spans = this.spans.filter((span) => !spans.includes(span));
  }

  /** Replaces `span` by one span for each of `tags`, over the same tokens. */
  replaceSpan(span, tags) {
    this.insertAfter(span, tags);
    this.removeSpans(span);
  }

  insertAfter(span, tags) {
    const { startIndex, endIndex } = span;
    this.spans.splice(this.indexOf(span) + 1, 0, ...tags.map((tag) => ({ ...tag, startIndex, endIndex })));
  }

  indexOf(span) {
    return this.spans.indexOf(span);
  }

  isBefore(left, right) {
    return this.indexOf(left) < this.indexOf(right);
  }

  /** Returns the spans strictly between two spans; a missing one stands for that end of the question. */
  listBetween(left, right) {
    return this.spans.slice(left ? this.indexOf(left) + 1 : 0, right ? this.indexOf(right) : undefined);
  }

  getNext(span, skippedSelector = '') {
    return findSignificantSpan(this.listBetween(span, null), skippedSelector);
  }

  getPrevious(span, skippedSelector = '') {
    return findSignificantSpan(this.listBetween(null, span).reverse(), skippedSelector);
  }

  /** Returns another tag of the phrase that `span` belongs to. */
  getSibling(span, selector) {
    return this.spans.find((other) => other.startIndex === span?.startIndex && isSpan(other, selector));
  }

  /** Returns the offsets in the question of the tokens from `first` through `last`. */
  getTextRange(first, last = first) {
    return { start: this.tokens[first.startIndex].start, end: this.tokens[last.endIndex - 1].end };
  }

  getText(first, last) {
    const { start, end } = this.getTextRange(first, last);
    return this.text.slice(start, end);
  }

  /** Returns the folded word `offset` tokens from the first token of `span`. */
  getWord(span, offset = 0) {
    return this.tokens[span.startIndex + offset]?.value ?? '';
  }
}
