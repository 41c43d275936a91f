export { answerContactQuestion } from './answerContactQuestion.js';
export { selectTurnContacts } from './turnContacts.js';
