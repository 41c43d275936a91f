import { hasHouseNumber, isAddressDetail, isStreet, readPostalCode } from './addressParts.js';
import { GAP, LETTER, listWords } from './cardText.js';
import { isNameSuffix, readPersonName } from './personNames.js';
import { hasLegalForm, hasRoleWord, isLegalFormOnly, isRoleQualifier, isRoleWord, isSlogan } from './wordClasses.js';

const CONFIDENT_NAME_SCORE = 3;
const HARD_SEPARATOR_PATTERN = /( ?(?:[|¦·•∙⋅●▪■◆]|\/\/) ?| [*»>~l] | I (?=\S{3}.* |\d))/;
const SOFT_SEPARATOR_PATTERN = /([,;:] |,(?=\d{4})| [-–—/] | (?:at|bei|@) )/;
const EDGE_NOISE_PATTERN = new RegExp(`^[^${LETTER}\\d&("„“]+|[^${LETTER}\\d&.,)!?"“”'+-]+$`, 'g');
const FIELD_LABEL_PATTERN =
  /^(?:(?:name|firma|company|position|title|a|(?:post|besucher|büro)?(?:adresse|anschrift)|address|(?:head )?office|büro|zentrale|contact|kontakt) ?:|(?:ihre? )?ansprechpartner(?:in)?(?::|$)|your contact:?|t\/a |trading as |ask for |call |contact (?!cent)) ?/i;
const PRONOUNS_PATTERN = /\(?\b(she|he|they|sie|er) ?\/ ?(her|him|them|they|ihr|ihm|ihn)( ?\/ ?\w+)?\b\)?/gi;
const REGISTER_PATTERN = new RegExp(
  `\\b(?:${`HR[AB] ?\\d|[VP]R \\d|GnR \\d|FN:? ?\\d|ATU ?\\d|CHE[- ]?\\d|DE ?\\d{9}|DX:? \\d|amtsgericht|registergericht
  |handelsregister|firmenbuch|(?:handels|landes)gericht|sitz(?: der|:)|USt\\b|USt-?Id|UID\\b|MWST\\b|VAT\\b|IBAN|BIC\\b
  |BLZ\\b|konto\\b|St(?:euer)?[.-]* ?(?:Nr|nummer)|ZVR|DVR|DUNS|NMLS|NPI\\b|EIN:? \\d|tax id|sort code
  |(?:registered )?(?:company|charity|reg(?:istration|istered)?)\\.? (?:reg\\.? )?(?:no\\b|number)|registered in
  |gas safe|lic(?:en[sc]e)?\\.? ?(?:#|no\\b|\\d)|(?:DRE|CSLB|CCB|ROC) ?#?\\d`.replace(
    /\n */g,
    '',
  )})(?:(?! (?:tel|phone|fax|mobil))[^|·•])*`,
  'gi',
);

/** Returns the register, tax and bank entries, whose digits resemble phone numbers, and the remaining `lines`. */
export function extractRegisterEntries(cardLines) {
  const entries = [];
  const lines = cardLines.map((line) => line.replace(REGISTER_PATTERN, (entry) => entries.push(entry.trim()) && GAP));
  return { lines, entries };
}

/** Splits `text` at `pattern`, whose one group is the separator, into `{ text, separator }`. */
function splitParts(text, pattern, firstSeparator) {
  const pieces = text.split(pattern);
  return pieces.flatMap((piece, index) =>
    index % 2 ? [] : { text: piece, separator: pieces[index - 1] ?? firstSeparator },
  );
}

const joinParts = (parts) => parts.map(({ text, separator }, index) => (index ? separator : '') + text).join('');

const stripParentheses = (text) => text.replace(/^\(([^()]*)\)$/, '$1');

function cleanText(text) {
  const cleanedText = stripParentheses(text)
    .replace(PRONOUNS_PATTERN, '')
    .replace(/[®©]/g, '')
    .replace(EDGE_NOISE_PATTERN, '')
    .replace(FIELD_LABEL_PATTERN, '')
    .replace(/\bG(rn|nn)bH\b/, 'GmbH')
    .replace(/([A-Za-zäöü])([01]{1,2})(?=[a-zäöü]{2})/g, (_match, letter, digits) =>
      letter.concat(digits.replace(/0/g, 'o').replace(/1/g, 'l')),
    );
  // An icon in front of an address is read as one character.
  const [, rest] = /^[^\s] (.*)$/.exec(cleanedText) ?? [];
  const street = rest?.split(SOFT_SEPARATOR_PATTERN)[0];
  const hasIcon =
    rest && !isStreet(cleanedText.split(SOFT_SEPARATOR_PATTERN)[0].replace(/^\D /, '_ ')) && hasHouseNumber(street);
  return hasIcon && !/^[AD] \d{4}/.test(cleanedText) ? rest : cleanedText;
}

/** A surname that the card prints twice, as in a family firm's name, confirms an unlisted first name. */
function isConfidentName(text, { mailbox, cardWords }) {
  const score = readPersonName(text, mailbox)?.score;
  const surname = listWords(text).at(-1);
  return score >= CONFIDENT_NAME_SCORE || (score >= 0 && cardWords.indexOf(surname) !== cardWords.lastIndexOf(surname));
}

/** Splits a name from a role that shares its line without a separator. */
function splitNameAndRole(part, context) {
  const tokens = part.text.split(' ');
  const isRoleToken = (token) => listWords(token).some((word) => isRoleWord(word) || isRoleQualifier(word));
  const isName = (text) => isConfidentName(text, context);
  if (hasLegalForm(part.text) || !hasRoleWord(part.text)) return [part];
  for (let index = 1; index < tokens.length; index += 1) {
    const [left, right] = [tokens.slice(0, index).join(' '), tokens.slice(index).join(' ')];
    const isRoleFirst = hasRoleWord(left) && tokens.slice(0, index).every(isRoleToken) && !isRoleToken(tokens[index]);
    const isRoleLast = isRoleToken(tokens[index]) && hasRoleWord(right) && !/^Dipl/.test(right);
    if (
      (isRoleFirst && !/^(Dipl|Prof)/i.test(left) && (isName(right) || /^Inh/i.test(left))) ||
      (isRoleLast && (isName(left) || (/^\(.*\)$/.test(right) && !hasRoleWord(left))))
    )
      return [
        { ...part, text: left },
        { text: stripParentheses(right), separator: ' ' },
      ];
  }
  return [part];
}

/** Keeps `parts` together, except where a name, a role and a company meet. */
function groupIdentityParts(parts, context) {
  const isName = (text) => readPersonName(text, context.mailbox)?.score >= 0;
  const groups = [];
  for (const [index, part] of parts.entries()) {
    const left = groups.length > 0 ? joinParts(groups.at(-1)) : '';
    const right = joinParts(parts.slice(index));
    const isAttached = isLegalFormOnly(part.text) || (isName(left) && isNameSuffix(part.text));
    const startsField =
      hasLegalForm(left) ||
      (isName(left) && (hasRoleWord(right) || part.separator !== ', ' || !right.includes('&'))) ||
      (hasRoleWord(left) &&
        (hasLegalForm(part.text) ||
          /at|bei|@|:/.test(part.separator) ||
          isConfidentName(part.text, context) ||
          context.domainNames.some((name) => name.length > 3 && listWords(part.text).join('').startsWith(name))));
    if (!left || (startsField && !isAttached && !/^law$/i.test(part.text))) groups.push([part]);
    else groups.at(-1).push(part);
  }
  return groups.flatMap((group) => splitNameAndRole({ ...group[0], text: joinParts(group) }, context));
}

function splitFields({ text, separator }, context) {
  const separatedText = text.replace(/\b(GmbH|AG|KG|Ltd\.?|LLC|Inc\.) (?![&+]|und|u\.)(?=.*\d)/, '$1, ');
  const parts = splitParts(separatedText, SOFT_SEPARATOR_PATTERN, separator).map((part) => {
    const bareText = part.text.replace(/[,.]$/, '');
    const postalCode = readPostalCode(bareText);
    return { ...part, postalCode, isStreet: !postalCode && isStreet(bareText) };
  });
  const addressIndex = parts.findIndex((part) => part.postalCode || part.isStreet);
  if (addressIndex < 0) return groupIdentityParts(parts, context);
  const isIdentity = ({ text: partText }, index) =>
    hasLegalForm(partText) ||
    isLegalFormOnly(partText) ||
    (index === 0 && !isAddressDetail(partText) && (isSlogan(partText) || addressIndex > 1 || parts[1].isStreet));
  const identityCount = parts.slice(0, addressIndex).map(isIdentity).lastIndexOf(true) + 1;
  return [
    ...groupIdentityParts(parts.slice(0, identityCount), context),
    ...parts.slice(identityCount).map((part) => ({ ...part, text: part.text.replace(/,$/, ''), isAddress: true })),
  ];
}

/**
 * Splits `lines` into segments that each hold at most one field:
 * `{ text, separator, index, lineIndex, isAddress, isStreet, postalCode }`.
 */
export function splitSegments(lines, { mailbox, domainNames }) {
  const context = { mailbox, domainNames, cardWords: lines.flatMap(listWords) };
  return lines
    .flatMap((line, lineIndex) =>
      splitParts(line, HARD_SEPARATOR_PATTERN, ' ')
        .map((part) => ({ ...part, text: cleanText(part.text) }))
        .filter(({ text }) => listWords(text).join('').length > 1)
        .flatMap((part) => splitFields(part, context))
        .map((segment) => ({ ...segment, lineIndex })),
    )
    .filter(({ text }) => listWords(text).length > 0)
    .map((segment, index) => ({ ...segment, index }));
}
