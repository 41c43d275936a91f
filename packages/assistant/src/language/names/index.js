export { getCatalogNameIndex } from './catalogNames.js';
export { createNameIndex } from './nameIndex.js';
export { CONFIDENT_NAME_SIMILARITY, findNameSpans, matchName, selectPlausibleMatches } from './nameMatching.js';
export { isLegalForm } from './nameWords.js';
export { computePhoneticKey } from './phonetics.js';
export { listTranslations } from './translations.js';
