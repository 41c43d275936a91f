import { truncateText } from '../drafts/text/tokenLists.js';

/** Returns the start of `text` on one line of at most `maxLength` characters. */
export const createExcerpt = (text, maxLength) => truncateText(text.replace(/\s+/g, ' ').trim(), maxLength);
