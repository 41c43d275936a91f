export { parseDigits } from './parseDigits.js';
export { readNumber } from './readNumber.js';
