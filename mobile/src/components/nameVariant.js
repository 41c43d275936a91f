const MAX_TITLE_LENGTH = 32;
const MAX_TITLE_WORD_LENGTH = 16;

/** Returns the text variant for a name that heads a screen. A long name is set smaller, so that no word breaks. */
export function selectNameVariant(name) {
  const hasLongWord = name.split(/[\s-]/).some((word) => word.length > MAX_TITLE_WORD_LENGTH);
  return hasLongWord || name.length > MAX_TITLE_LENGTH ? 'heading' : 'title';
}
