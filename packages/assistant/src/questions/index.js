export { answerSalesQuestion } from './answerSalesQuestion.js';
export { createMemorySalesSource } from './source/memorySalesSource.js';
