// Cues that keep a spoken figure out of an offer's total. `<figure>` is the price or the discount in question.
import { definePhrases, defineWords } from '../phraseSets.js';

/** A price or percentage after one of these is not a term of the offer. */
export const referenceCues =
  definePhrases(`list|normally|usually|rrp|budget|budget's|previously|currently|were|was|paid|paying|pay|
  pays|quoted|charges|charging|competitor|competition|worth|deposit|minimum|saves|saving|save|spend|spent|turnover|
  limit|owe|owes|outstanding|wanted|asked|asking|pushing|catalogue, instead of, rather than, down|reduced from,
  last time|year|order, orders? over|above, more|less than, normal|usual|regular|old|their price, are|is at|offering|doing, budgeted|allowed|earmarked|hoping|expecting|expected|ceiling|retail|retails|cost_price|target, set aside, up to`);
/** Those of `referenceCues` that can be part of an item's name. */
export const itemModifiers = defineWords(
  'budget retail charging list catalogue deposit saving ceiling target limit competition',
);
/** Nouns that continue a reference cue and name no item. */
export const referenceNouns = defineWords(
  'price prices rate rates value quote quotes offer offers order cap range figure payment amount payable set',
);
/** Cancels a preceding reference cue. */
export const offerCues = definePhrases(`but|now|so|we|we'll|we're|i'll|i'm|i|our|ours|offer|quote|give|make|special,
  we are offering|doing|at, this time, quoted at, for them|him|her, they get, they can have, agreed|settled, at the? list, same as last time|year`);
/** Past forms that describe a product and do not report an earlier price. */
export const productParticiples = defineWords(`used refurbished reconditioned remanufactured overhauled serviced heated
  chilled refrigerated insulated printed branded coated painted plated mounted assembled certified calibrated
  extended *ised *ized`);
/** Those of `referenceCues` that name the seller's regular price. */
export const listPriceCues = definePhrases(
  'list|normally|usually|rrp|catalogue|retail|retails, normal|usual|regular price',
);

/** Marks an option or a part payment. */
export const exclusionCues =
  definePhrases(`optional|optionally|alternatively ~ <figure>, as an option|alternative ~ <figure>,
  payable|paid? in <number> equal|monthly? instalments|installments|payments of|at <figure>,
  of_which|including|includes <figure>`);
/** Marks a figure that probably does not count, so that the speaker has to confirm the total without it. */
export const probableExclusionCues = definePhrases(`waive|waiving|waived|without|no the|their|that? <figure>,
  the <figure> ~ waived|dropped|on_us, won't|not|don't charge|charging|want|need|taking ~ <figure>,
  including|includes|incl|inc|inclusive_of|after a|the|their? <figure>, <figure> off|discount? is|are? already included|deducted|in|applied,
  <figure> upfront|up_front|deposit|down_payment, or <number>|a|an|the ~ <figure>, option <number>|b ~ <figure>,
  from|above <number> ~ <figure>, <figure> off|discount from|above|over <number>|<money>,
  if they|he|she take|takes|order|orders|buy|buys|want|wants|need|needs ~ <figure>,
  <figure> if they|he|she? want|wants|need|needs|required|needed|wanted, <figure> as an option,
  <figure> off|discount? on|off|for? the|their|his|her|any? next|future|repeat order|orders`);
/** After a discount, one of these says that it was not granted. */
export const refusalCues =
  definePhrases(`refused|declined|rejected, said|told_him|told_her|told_them no, no chance|way|can_do,
  not|isn't possible|happening|approved, can't|cannot|won't do|give, turned that|it|him|her|them down`);
/** With one of these, a refusal concerns a higher discount. */
export const limitWords = defineWords('more better lower further');

/** In a task, a figure beside one of these is the task's topic and no term of the offer. */
export const topicCues = defineWords('about regarding re whether if ask check chase discuss approval approved invoice');

/** These reverse a negation: "don't forget the discount" grants it. */
export const forgetVerbs = defineWords('forget forgetting');
