export { handleDraftCommand } from './commands/handleDraftCommand.js';
export { isDraftCommand } from './commands/readCommand.js';
export { handleDraftTurn } from './handleDraftTurn.js';
export { computeLineTotal, computeOfferTotal } from './offers/offerTotals.js';
