export { parseLocalQuestion } from './parseLocalQuestion.js';
