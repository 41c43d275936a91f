import { createToken, isSentenceEnd } from './tokenLists.js';

const isLetter = (token) => token?.type === 'word' && token.value.length === 1;

/** Gives each colloquial word the `value` of its standard form and keeps its text. A name or a code stays as it is. */
export function normalizeDialect(tokens, { standardForms }) {
  return tokens.map((token, index) => {
    const value = standardForms.get(token.value);
    const isCode =
      value &&
      ((/[A-Z]/.test(token.raw) && !token.isLineStart && !isSentenceEnd(tokens[index - 1])) ||
        (isLetter(token) &&
          [-1, 1].some((step) => isLetter(tokens[index + step]) && tokens[index + step].value !== 'a')));
    return value && !isCode ? createToken(token, { value }) : token;
  });
}
