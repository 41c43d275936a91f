/** Escapes `text` so that a Markdown renderer shows it literally. */
export function escapeMarkdown(text) {
  return text.replace(/[\\`*_[\]<>#|~]|&(?=#?\w+;)/g, '\\$&');
}

/** Returns the plain text of an answer, whose only markup is `**bold**` and backslash escapes. */
export function stripMarkdown(markdown) {
  return markdown.replace(/\\([\\`*_[\]<>#|~&.])|\*\*/g, (_match, escapedCharacter) => escapedCharacter ?? '');
}
