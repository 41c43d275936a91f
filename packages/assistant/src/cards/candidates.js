import { isLegalForm } from '../language/names/index.js';
import { isAddressDetail } from './addressParts.js';
import { listWords, restoreCase } from './cardText.js';
import { dropUmlauts, isTitleOnly, readPersonName } from './personNames.js';
import { AFFILIATION_PATTERN, UNIT_PATTERN } from './vocabulary/organisations.js';
import { OCCUPATIONAL_SURNAME_PATTERN } from './vocabulary/people.js';
import { OPEN_ROLE_PATTERN, ROLE_MODIFIERS } from './vocabulary/roles.js';
import {
  hasLegalForm,
  hasRoleWord,
  isConnector,
  isDepartment,
  isLegalFormOnly,
  isOrganisationWord,
  isRoleQualifier,
  isRoleWord,
  isSlogan,
} from './wordClasses.js';

const OPEN_END_PATTERN = /(\S-|[&,+]| (and|und|of|for|für|the|der|des|de|to))$/i;
const OPEN_START_PATTERN =
  /^(&|(and|und|et|of|for|für|de[rs]?|du|di|to|am|im|in|an|zu[mr]|AND|UND|OF|FOR|FÜR|DU|DES) )/;

/** True when the wording shows that `second` continues `first`. */
const isWrapped = (first, second) => OPEN_END_PATTERN.test(first.text) || OPEN_START_PATTERN.test(second.text);
const listPairs = (segments) => segments.slice(1).map((second, index) => [segments[index], second]);

function joinSegments(segments) {
  const text = listPairs(segments).reduce((joinedText, [first, second]) => {
    if (first.lineIndex === second.lineIndex) return joinedText + second.separator + second.text;
    if (!/\S-$/.test(joinedText) || /^(&|und |and |u\. )/i.test(second.text)) return `${joinedText} ${second.text}`;
    return (/^[a-zäöü]/.test(second.text) ? joinedText.slice(0, -1) : joinedText) + second.text;
  }, segments[0].text);
  return text.replace(/^& |[ ,&-]+$/g, '');
}

/** Returns the share, from 0 to 1, of `domainName` that `words` or their initials spell. */
function measureDomainCoverage(words, domainName) {
  const mainWords = words.filter((word) => !isLegalForm(word) && !isConnector(word));
  const initials = mainWords.map((word) => word[0]).join('');
  const name = dropUmlauts(domainName);
  const remainder = words
    .filter((word) => word.length > 2 || name.startsWith(word))
    .reduce((rest, word) => rest.replace(dropUmlauts(word), ''), name);
  const coveredLength = name.length - remainder.length;
  const hasInitials = initials.length > 1 && (name === initials || (initials.length > 2 && name.startsWith(initials)));
  return Math.max(coveredLength > 2 || remainder === '' ? coveredLength / name.length : 0, hasInitials ? 0.9 : 0);
}

export function readNameCandidate(segments, { mailbox }) {
  const isFragment = ({ text }) => !(readPersonName(text, mailbox)?.score > 0) || /-$|^(von|van|de) /i.test(text);
  const person = readPersonName(joinSegments(segments), mailbox);
  if (!person || listPairs(segments).some(([first, second]) => first.lineIndex === second.lineIndex)) return null;
  const nameSegments = segments.filter(({ text }) => !isTitleOnly(text));
  const joinPenalty = nameSegments.length > 1 ? nameSegments.length - 1 + (nameSegments.every(isFragment) ? 0 : 1) : 0;
  const addressPenalty = isAddressDetail(person.name) ? 2 : 0;
  const truncationPenalty = segments.at(-1).text.endsWith('-') ? 4 : 0;
  return { value: person.name, score: person.score - joinPenalty - addressPenalty - truncationPenalty - 1.25 };
}

function scoreCompanyJoin([first, second]) {
  if (isLegalFormOnly(second.text)) return 1;
  if (hasLegalForm(first.text) && !OPEN_END_PATTERN.test(first.text)) return -10;
  if (isWrapped(first, second)) return 1;
  const secondText = listWords(second.text).join('');
  const repeatsLogo = listWords(first.text).some((word) => word.length > 2 && secondText.includes(word));
  const isAcronym = measureDomainCoverage(listWords(second.text), listWords(first.text).join('')) > 0.8;
  const hasOtherField = [first, second].some(({ text }) => hasRoleWord(text) && !hasLegalForm(text));
  const isSubtitle = [AFFILIATION_PATTERN, UNIT_PATTERN].some((pattern) =>
    pattern.test(listWords(second.text).join(' ')),
  );
  return repeatsLogo || isAcronym || hasOtherField || isSubtitle ? -10 : -1.75;
}

export function readCompanyCandidate(segments, { mailbox, domainNames, listedLineIndexes }) {
  const text = joinSegments(segments);
  const words = listWords(text);
  if (words.length === 0 || isLegalFormOnly(text) || isTitleOnly(text) || /^[\d ]+$|@/.test(text)) return null;
  const coverage = Math.max(0, ...domainNames.map((name) => measureDomainCoverage(words, name)));
  const isRegistered = hasLegalForm(text);
  const isGeneric = words.every((word) => isOrganisationWord(word) || isConnector(word) || isLegalForm(word));
  const evidence = [
    [isRegistered, 7],
    [words.some(isOrganisationWord), isRegistered ? 0.5 : 2.5],
    [coverage > 0, 1.5 + coverage * 2.5],
    [domainNames.length === 0 && mailbox && measureDomainCoverage(words, mailbox) > 0.4, 1.5],
    [segments[0].index === 0, 1],
    [words.length > 1, /^(the|zum|zur)$/.test(words[0]) || text.includes(' & ') ? 0.5 : 0.25],
    [isGeneric, -1],
    [isSlogan(text) && coverage < 1, isRegistered ? -1.5 : -4],
    [!isRegistered && (isDepartment(words) || UNIT_PATTERN.test(words.join(' '))), -3],
    [!isRegistered && words.some((word) => isRoleWord(word) && !isOrganisationWord(word)), -2],
    [!isRegistered && coverage === 0 && isAddressDetail(text), -1.5],
    [!isRegistered && coverage === 0 && (listedLineIndexes.has(segments[0].lineIndex) || /, | [-–/] /.test(text)), -3],
    [AFFILIATION_PATTERN.test(words.join(' ')) && !/^A ?[&.]/.test(text), -9],
  ];
  const scores = [
    ...evidence.map(([applies, score]) => (applies ? score : 0)),
    ...listPairs(segments).map(scoreCompanyJoin),
  ];
  return { value: restoreCase(text), score: scores.reduce((sum, score) => sum + score, -0.75) };
}

function continuesRole([first, second]) {
  const [firstWords, secondWords] = [listWords(first.text), listWords(second.text)];
  if (first.lineIndex === second.lineIndex)
    return hasRoleWord(first.text) && (hasRoleWord(second.text) || isDepartment(secondWords));
  const startsRole =
    firstWords.some((word) => isRoleWord(word) || isRoleQualifier(word)) ||
    (OPEN_END_PATTERN.test(first.text) && !first.text.endsWith(','));
  return (
    (startsRole && isWrapped(first, second) && !second.text.endsWith('.')) ||
    (isDepartment(firstWords) && ROLE_MODIFIERS.has(firstWords[0]) && hasRoleWord(second.text)) ||
    (OPEN_ROLE_PATTERN.test(firstWords.join(' ')) && secondWords.some(isRoleQualifier) && !hasRoleWord(second.text))
  );
}

export function readRoleCandidate(segments) {
  const text = joinSegments(segments);
  const words = listWords(text);
  if (words.length === 0 || hasLegalForm(text) || !listPairs(segments).every(continuesRole)) return null;
  if (/^inh\.?$/i.test(text)) return { value: 'Inhaber', score: 4 };
  if (isTitleOnly(text) && !/^professor$/i.test(text)) return null;
  const isUnlisted = !words.some(isRoleWord) && !isDepartment(words);
  // An unlisted role counts only through its position under the name.
  if (isUnlisted && (/\d|, | [-–] /.test(text) || isSlogan(text) || isAddressDetail(text) || words.length > 5))
    return null;
  if (!words.some(isRoleWord) && UNIT_PATTERN.test(words.join(' '))) return null;
  const baseScore = isUnlisted ? -1.75 : words.some(isRoleWord) ? 4 : 0.5;
  const isAdvertising = /^(ihre?|your|dein|the|der|die|wir|we)$/.test(words[0]) || /\b(seit|since)\b|!/i.test(text);
  const isQualification = /^(dipl|eidg|staatl)/.test(words[0]);
  const canBeName = words.length === 2 && !isRoleQualifier(words[0]) && OCCUPATIONAL_SURNAME_PATTERN.test(words[1]);
  const isTruncated = OPEN_END_PATTERN.test(segments.at(-1).text);
  const penalty = isTruncated + canBeName * 1.5 + isAdvertising * 7 + isSlogan(text) * 1.5 + isQualification * 2.5;
  return { value: restoreCase(text), score: baseScore - penalty + segments.length - 1, isUnlisted };
}
