import { RoadlarkError } from '@roadlark/protocol';
import { collectAddress, formatAddress, inferCountry } from './addresses.js';
import { listWords, splitCardLines } from './cardText.js';
import { extractEmails } from './emails.js';
import { assignIdentity } from './identity.js';
import { dropUmlauts } from './personNames.js';
import { formatPhoneNumber } from './phoneNumbers.js';
import { extractPhones, rankPhoneNumbers } from './phones.js';
import { extractRegisterEntries, splitSegments } from './segments.js';

/** Like `parseBusinessCard`, and returns `{ fields, unusedLines }`: the text that went into no field. */
export function analyzeBusinessCard(lines, { defaultCountry } = {}) {
  if (!Array.isArray(lines) || lines.some((line) => typeof line !== 'string'))
    throw new RoadlarkError('VALIDATION_FAILED', 'lines must be an array of strings');
  const { lines: linesWithoutEmails, emails, websites, domainNames } = extractEmails(splitCardLines(lines));
  const { lines: linesWithoutEntries, entries } = extractRegisterEntries(linesWithoutEmails);
  const { lines: textLines, phones } = extractPhones(linesWithoutEntries);
  const [email = null, ...otherEmails] = emails;
  const mailbox = dropUmlauts(listWords(email?.split('@')[0] ?? '').join(''));
  const segments = splitSegments(textLines, { mailbox, domainNames });
  const { name, company, role, usedSegments } = assignIdentity(segments, { mailbox, domainNames });
  const addressParts = collectAddress(segments, usedSegments);
  const [phone = null, ...otherPhones] = rankPhoneNumbers(
    phones,
    inferCountry(addressParts, { email, defaultCountry }),
  );
  const unusedTexts = segments
    .filter((segment) => !usedSegments.includes(segment) && !addressParts.includes(segment))
    .map(({ text }) => text);
  return {
    fields: {
      name: name.value,
      company: company.value,
      role: role.value,
      email,
      phone,
      address: formatAddress(addressParts),
    },
    unusedLines: [
      ...new Set([...unusedTexts, ...otherPhones.map(formatPhoneNumber), ...otherEmails, ...websites, ...entries]),
    ],
  };
}

/**
 * Classifies the recognised `lines` of a business card by content; an item may hold several lines. Returns
 * `{ name, company, role, email, phone, address }` with null for a missing field and `phone` in E.164.
 * `defaultCountry` (ISO 3166-1 alpha-2) applies to national numbers when the card does not show its country.
 */
export const parseBusinessCard = (lines, options) => analyzeBusinessCard(lines, options).fields;
