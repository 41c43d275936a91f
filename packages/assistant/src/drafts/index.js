export { computeLineTotal, computeOfferBreakdown, computeOfferTotal } from './offers/offerTotals.js';
export const handleDraftCommand = () => null;
export { handleDraftTurn } from './handleDraftTurn.js';
