/** Splits a hint or a tip, which is a quotation and advice on separate lines, into `{ quote, advice }`. */
export function splitQuotedAdvice(text) {
  const separatorIndex = text.indexOf('\n');
  return { quote: separatorIndex < 0 ? null : text.slice(0, separatorIndex), advice: text.slice(separatorIndex + 1) };
}
