export { analyzeBusinessCard, parseBusinessCard } from './parseBusinessCard.js';
export { formatPhoneNumber, normalizePhoneNumber } from './phoneNumbers.js';
