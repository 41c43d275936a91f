export { answerCustomerSummary } from './answerCustomerSummary.js';
export { listCustomerSpellings } from './customerSpellings.js';
export { formatSummaryRequest } from './messages.js';
export { estimateSpeechSeconds, fitSpeech } from './speechBudget.js';
