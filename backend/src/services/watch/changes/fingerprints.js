import { isLegalForm } from '@roadlark/assistant/language';
import { computeDigest, computeTextKey, listWords } from '../documents/text.js';
import { UNKNOWN_CATEGORY } from './relevance.js';

// Function words, and the words in which two reports of one event differ.
const GENERIC_WORD = new RegExp(
  `^(${`a an the of to in on at for from by with and as is are has have will be its our we s now new only
  der die das den dem des ein eine einen von vom zu zum zur im am ab auf fuer mit und als ist wird werden wir unser.* jetzt neue?[rsnm]? nur vor
  announc.* complet.* acqui.* buys takes? over takeover joins? launch.* introduc.* unveil.* present.* available open.* appoint.* name[sd] becomes
  prices? eur euro ueber(nimmt|nahme) kauft erwirbt stellt praesentiert eroeffn.* ernennt ernannt preise?`
    .trim()
    .split(/\s+/)
    .join('|')})$`,
);

function normalizeUrl(url) {
  const { hostname, pathname, searchParams, hash } = new URL(url);
  const parameters = [...searchParams].filter(([name]) => !/^(utm_|mtm_|pk_|ref$|source$)/.test(name));
  return `${hostname.replace(/^www\./, '')}${pathname.replace(/\/$/, '')}?${new URLSearchParams(parameters)}${hash}`;
}

/** Returns what identifies the story of `finding`, whichever source tells it and however it is summarised. */
export function createFingerprint({ category, title, text, url, priceList }, competitorName) {
  const nameWords = listWords(competitorName);
  function listSubjectWords(content) {
    const words = listWords(content).filter(
      (word) => !GENERIC_WORD.test(word) && !isLegalForm(word) && !nameWords.includes(word),
    );
    return [...new Set(words.map((word) => word.replace(/(?<=\p{L}{4})(en|es|e|s)$/u, '')))];
  }
  return {
    category,
    url: url ? normalizeUrl(url) : null,
    // A price may return to an earlier value, which is news again.
    digest: priceList ? null : computeDigest(computeTextKey(`${title} ${text}`)),
    titleWords: listSubjectWords(title),
    words: listSubjectWords(`${title} ${text.slice(0, 400)}`),
  };
}

function isSameStory(left, right) {
  const isCoveredBy = ({ titleWords }, { words }) =>
    titleWords.length > 0 && titleWords.every((word) => words.includes(word));
  // Different stories may link to one landing page.
  if (left.url && left.url === right.url && left.titleWords.some((word) => right.words.includes(word))) return true;
  const categories = [left.category, right.category];
  const isSameCategory = left.category === right.category || categories.includes(UNKNOWN_CATEGORY);
  return isSameCategory && (isCoveredBy(left, right) || isCoveredBy(right, left));
}

/** True if one of `items` tells the same story. Within one source, only identical text does. */
export function isKnownStory({ sourceId, fingerprint }, items) {
  return items.some(
    (item) =>
      (fingerprint.digest && fingerprint.digest === item.fingerprint.digest) ||
      (item.sourceId !== sourceId && isSameStory(fingerprint, item.fingerprint)),
  );
}
