import { authorityConcepts } from './authority.js';
import { competitorConcepts } from './competitor.js';
import { conversationConcepts } from './conversation.js';
import { needConcepts } from './need.js';
import { priceConcepts } from './price.js';
import { timingConcepts } from './timing.js';
import { trustConcepts } from './trust.js';
import { weakCueConcepts } from './weakCues.js';

export { grammar } from './grammar.js';
export { sellingConcepts } from './selling.js';

export const signalConcepts = {
  ...priceConcepts,
  ...competitorConcepts,
  ...timingConcepts,
  ...authorityConcepts,
  ...needConcepts,
  ...trustConcepts,
  ...conversationConcepts,
  ...weakCueConcepts,
};
