import { findCountry, hasHouseNumber, isAddressDetail, isPoBox } from './addressParts.js';
import { listWords, restoreCase } from './cardText.js';
import { hasRoleWord, isSlogan } from './wordClasses.js';

const MAX_GAP_SEGMENT_COUNT = 3;
const MAX_TOWN_WORD_COUNT = 4;
const FOUR_DIGIT_COUNTRIES = ['AT', 'CH'];

const isBareCode = ({ text }) => /^([A-Z]{1,2}-)?\d{4,5}(-\d{4})?$/.test(text);
const canBeTown = ({ text }) =>
  listWords(text).length <= MAX_TOWN_WORD_COUNT && !isSlogan(text.replace(/\b(on|in)\b/g, '')) && !hasRoleWord(text);

/** Of several postal codes, prefers the first one that follows a street. */
function selectAnchor(segments) {
  const scoreAnchor = ({ index, postalCode }) => {
    const previous = segments[index - 1];
    const followsStreet =
      postalCode.hasStreet || (previous && !isPoBox(previous.text) && hasHouseNumber(previous.text));
    return Number(Boolean(postalCode.country)) * 2 + Number(Boolean(followsStreet && postalCode.digitCount));
  };
  const [anchor] = segments.filter(({ postalCode }) => postalCode).sort((a, b) => scoreAnchor(b) - scoreAnchor(a));
  const street = segments.find(({ isStreet }) => isStreet);
  return anchor ?? segments.find((segment) => isBareCode(segment) && (street || segment.text.length > 4)) ?? street;
}

function selectStreet(segments, anchor) {
  const measureDistance = ({ index, text }) =>
    Math.abs(index - anchor.index) + (index > anchor.index ? 1.5 : 0) + (isPoBox(text) ? 2 : 0);
  return segments.filter(({ isStreet }) => isStreet).sort((a, b) => measureDistance(a) - measureDistance(b))[0];
}

/** Returns the segments of the card's main address in reading order. `usedSegments` belong to other fields. */
export function collectAddress(segments, usedSegments) {
  const anchor = selectAnchor(segments);
  if (!anchor) return [];
  const street = anchor.postalCode?.hasStreet ? anchor : selectStreet(segments, anchor);
  const parts = new Set([anchor, street ?? anchor]);
  const isOtherAddress = (segment) =>
    (segment.postalCode && (segment.postalCode.country || anchor.postalCode?.digitCount)) ||
    (segment.isStreet && segment.index > Math.max(anchor.index, street.index));
  const isFree = (segment) =>
    segment && !usedSegments.includes(segment) && !parts.has(segment) && !isOtherAddress(segment);
  const isEnclosed = ({ index }) =>
    street &&
    (index - street.index) * (index - anchor.index) < 0 &&
    Math.abs(street.index - anchor.index) <= MAX_GAP_SEGMENT_COUNT + 1;

  for (const origin of [...parts]) {
    for (const step of [-1, 1]) {
      for (let index = origin.index + step; isFree(segments[index]); index += step) {
        const segment = segments[index];
        const isMissingTown =
          !anchor.postalCode?.hasTown && index === anchor.index + (street?.index === anchor.index - 1 ? 1 : -1);
        const followsDetail =
          !street && step < 0 && isFree(segments[index - 1]) && isAddressDetail(segments[index - 1].text);
        const isTown = canBeTown(segment) && (isMissingTown || followsDetail || isEnclosed(segment));
        const continuesLine = segment.isAddress && segment.lineIndex === segments[index - step].lineIndex;
        if (!continuesLine && !isTown && (!isAddressDetail(segment.text) || isSlogan(segment.text))) break;
        parts.add(segment);
      }
    }
  }
  const isAfterAnchor = (segment) =>
    segment.index >= anchor.index && !(street?.index > anchor.index && segment.index >= street.index);
  return [...parts].sort((a, b) => isAfterAnchor(a) - isAfterAnchor(b) || a.index - b.index);
}

export function formatAddress(parts) {
  const texts = parts.map(({ text, postalCode }) => restoreCase(postalCode?.text ?? text));
  return texts.join(', ').replace(/\b([A-Z]{2}), (?=\d{5}(-\d{4})?$)|(, \d{4,5}), /, '$1$3 ') || null;
}

/** Returns the country whose national phone numbers the card prints. */
export function inferCountry(parts, { email, defaultCountry }) {
  const { country, digitCount } = parts.find(({ postalCode }) => postalCode)?.postalCode ?? {};
  const printedCountry = country ?? parts.map(({ text }) => findCountry(text)).find(Boolean);
  if (printedCountry) return printedCountry;
  const domainCountry = /\.(de|at|ch)$/.exec(email ?? '')?.[1].toUpperCase();
  const fitsPostalCode = digitCount === (FOUR_DIGIT_COUNTRIES.includes(domainCountry) ? 4 : 5);
  if (domainCountry && (fitsPostalCode || !defaultCountry)) return domainCountry;
  const hasGermanAddress =
    digitCount === 5 && parts.some(({ text }) => /(stra(ß|ss)e|str\.|weg|platz|allee) ?\d/i.test(text));
  return hasGermanAddress ? 'DE' : defaultCountry;
}
