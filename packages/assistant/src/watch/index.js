export { answerWatchQuestion } from './answerWatchQuestion.js';
export * from './items/index.js';
export { writeWatchSummary } from './writeWatchSummary.js';
