export { createErrorEvent, runTurn } from './runTurn.js';
