import { LANGUAGES } from '@roadlark/protocol';
import { MESSAGES } from '../drafts/replies/messages.js';

export const EXCERPT_LENGTH = 160;

export const formatDefaultTitle = ({ type, customer }, lang) =>
  MESSAGES[lang].formatTitle(type, customer).slice(0, 300);

/** Returns the title of `record`, or '' for a default title, which only repeats the type and the customer. */
export function getCustomTitle(record) {
  return LANGUAGES.some((lang) => formatDefaultTitle(record, lang) === record.title) ? '' : (record.title ?? '');
}

/** Returns one line for a list: the custom title, else the offered items, else the start of the text. */
export function summarizeRecord(record) {
  const descriptions = (record.lineItems ?? []).map(({ description }) => description).filter(Boolean);
  const excerpt = record.body
    .slice(0, EXCERPT_LENGTH)
    .replace(/^.{1,40}:\n/gm, '')
    .replace(/\s+/g, ' ');
  return getCustomTitle(record) || descriptions.join(', ') || excerpt.trim();
}
