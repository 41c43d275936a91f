import { definePhrases, defineWords } from '../phraseSets.js';

export const currencies = {
  EUR: definePhrases('€|eur|euro|euros'),
  GBP: definePhrases('£|gbp|quid|sterling, british? pound|pounds sterling?'),
  USD: definePhrases('$|usd|bucks, us? dollar|dollars'),
  CHF: definePhrases('chf, swiss? franc|francs|franks'),
};
/** The key `any` is a hundredth of whichever currency the offer has. */
export const minorUnits = { GBP: defineWords('p pence penny pee'), any: defineWords('cent cents centimes') };
export const percentWords = definePhrases('%|percent|per_cent|pct');

export const units = defineWords(`piece pieces pcs pc unit units box boxes pair pairs roll rolls drum drums can cans
  canister canisters litre litres liter liters bay bays pack packs packet packets pallet pallets case cases carton
  cartons bag bags bottle bottles set sets tub tubs tin tins barrel barrels sheet sheets metre metres meter meters
  kilo kilos kg tonne tonnes ton tons gallon gallons crate crates tube tubes sack sacks reel reels bundle bundles
  licence licences license licenses seat seats hour hours day days session sessions off x lengths`);
/** A number before one of these describes an item or its setting and is no quantity. */
export const measureWords = defineWords(`mm cm m millimetre millimetres mil micron microns inch inches foot feet ft watt
  watts w volt volts v kw amp bar gram grams g ml degrees newton nm lumen lumens ply litre liter metre meter kilo
  tonne ton gallon people staff employees men lads guys workers fitters apprentices starters pickers operators
  drivers sites locations branches shifts times things items lines positions options week weeks month months year
  years minutes`);
/** A number after one of these is a label. */
export const labelWords = defineWords(`line item position number no nr size sizes type model version ref reference
  tender rfq po class grade level iso din en hall building gate floor phase option article code sku mark series net`);

export const unitPricePrefixes = definePhrases(
  'at|@|x|times|each, unit price of|is?, price per ~ of|is, each at|for|costs',
);
export const pricePrefixes = definePhrases(`for|costs|cost|costing|price|priced|charge|fee|rate,
  price|cost|charge|fee|rate|sum|total of|is|to|will_be|would_be, comes|come to, call it, can do, said|say|offered|offering|agreed|quoting|told him|her|them|on?, settled on,
  down to, go|went to|with, round|rounded it|that? down|off? to`);
export const priceHedges = defineWords('just only about around roughly exactly a an the special net even round : ,');
export const unitPriceSuffixes = definePhrases('each|apiece|ea, a pop|go|piece|throw|head|time');
export const perWords = defineWords('per a an / the every each');
export const priceScales = definePhrases('a|the dozen|hundred|thousand');
export const totalCues = definePhrases(`altogether|total|flat|lump|lumpsum|package|bundle|together|overall|complete|
  allin|oneoff|fixedprice|combined, all in, fixed price|fee|at|sum, one off, the lot|pair|set, for all|both|everything,
  whole job|thing|lot|project, job lot`);
/** Those of `totalCues` that can as well qualify the next word. */
export const weakTotalCues = definePhrases('complete|together|overall|flat|package|bundle|oneoff, all in, one off');
/** Introduces a price that replaces the sum of the lines. */
export const finalPriceCues = definePhrases(`call it, round|rounded it|that? down|off|to, package|bundle|special|final
  price|deal, do|have|offer ~ the lot|whole|package, for the lot, for everything, bring|take|come|knock|get it|that? down to`);
export const sumCues = definePhrases(`that's|thats|makes|total|totals|totalling|altogether|so|is|be|equals|subtotal,
  comes|come to, works out`);

export const discountCues = definePhrases(`discount|discounted|rebate|reduction|off|less|minus|knock|deduct|reduce|
  reduced|goodwill|credit|tradein|trade_in|allowance|voucher`);
export const discountPrefixes =
  definePhrases(`less|minus|deduct|deducting|deducted|subtract|subtracting|crediting a|an|the|another?, knock|knocking|knocked|take|taking|taken off?,
  discount|rebate|reduction|credit|allowance of|is|to?, reduce|reduced it|that? by`);
export const discountSuffixes = definePhrases(`off|discount|rebate|reduction|goodwill|credit|tradein|trade_in|voucher,
  loyalty|volume|bulk|introductory|project|special|trade|customer discount|rebate|bonus`);
export const grantCues = definePhrases(
  `give|giving|gave|get|gets|do|allow|grant|agreed|settled|offer|apply|go, the|his|her|their usual|standard|customary`,
);
export const otherPercentCues = definePhrases(`vat|tax|deposit|upfront|up_front|advance|humidity|margin|cotton|
  recycled|dearer|more|interest|settlement|commission,
  cheaper than, down payment, on order|delivery|signing|completion,
  if they pay, if paid, for early|prompt payment, early|prompt payment`);
/** A percentage of no known kind needs no question next to one of these. */
export const statisticCues = definePhrases(
  'sales|turnover|growth|grown|sure|chance|fat|alcohol|abv|payment, with the? order',
);
export const surchargeCues = definePhrases('surcharge|uplift|markup|premium|supplement, service|handling charge|fee');
export const wholeOfferCues = definePhrases(`everything|total|overall|whole|lot|all|both|entire|order,
  across the board, on top`);

/** Services that are priced as one sum. */
export const serviceWords = defineWords(`delivery shipping carriage freight postage transport installation install
  fitting assembly setup commissioning labour labor training disposal removal handling callout travel printing
  calibration inspection maintenance servicing repair rental`);
export const freeCues = definePhrases(`free|foc|complimentary|gratis, no charge|cost, throw|thrown|throwing|chuck in,
  on the house`);
export const additionCues = defineWords('plus and also add then with');
export const recurringPeriods = {
  week: definePhrases('weekly, a|per|each|every|/ week'),
  month: definePhrases('monthly|pcm, a|per|each|every|/ month'),
  quarter: definePhrases('quarterly, a|per|each|every|/ quarter'),
  year: definePhrases('yearly|annually|annual, a|per|each|every|/ year|annum'),
};
export const billingCues = defineWords(
  'billed billing invoiced invoicing paid payable payment charged advance upfront',
);

export const validityCues =
  definePhrases(`valid|validity|expires|expiry|expiring, good|open|stands|stand|holds|hold|firm|held|binding for|until|<time>,
  hold the|that|this price`);
/** A duration beside one of these is not the term of a contract. */
export const otherDurationCues = definePhrases(`warranty|guarantee|notice|payment|terms|invoice|delivery|lead|valid|
  validity|free|net|credit`);

/** Words that are dropped from both ends of an item description. */
export const descriptionNoise = defineWords(`offer quote quotation proposal draft estimate new price priced prices cost
  costs costing fixed flat lump sum fee rate charge total altogether line item unit x times want wants need needs
  add include is are was be would will can do get give take like after make said first second third next @ worth
  please too well more supply comes come start top oneoff prepare create comprising many`);
/** Verbs that, in an offer, state its terms or instruct the assistant. */
export const termVerbs = defineWords(`offer quote price give knock take add include apply make put do deliver ship
  install supply throw charge invoice draft create prepare write note show leave keep let round hold go say call
  mention set start stick waive match honour fit collect remove have come work line order cost be use attach`);
/** Verbs that name a term of an offer even with a date. */
export const deliveryVerbs = defineWords('deliver ship install supply invoice fit hold start dispatch offer keep make');
/** Phrases around an amount or a percentage that make it a deduction. */
export const deductionCues =
  definePhrases(`<figure> back|cashback|less, <figure> comes|coming|knocked|taken|to_come off,
  <figure> is|to_be? deducted|credited, <figure> as a? goodwill|credit|discount, <figure> for the|their old, <figure> part exchange,
  down|drop|dropping|shave|shaving|discount|discounted|lop|cut|lower it|that|the_price|the_total? by? <figure>,
  tradein|trade_in|voucher|credit|goodwill ~ of|worth <figure>`);
export const priceSuffixes = defineWords(
  'installed delivered fitted including inc excluding ex net flat inclusive complete',
);
/** A sentence with one of these is meant for the customer who reads the offer. */
export const remarkCues =
  defineWords(`delivery delivered deliver shipping carriage freight terms payment payable warranty
  guarantee vat included includes including inclusive excluded excluding subject availability installation assembly
  fitted deposit lead optional optionally alternatively instalments colour color size sizes discount`);
export const samePriceCues = definePhrases('same price|rate|money, ditto');
export const sameCountCues = definePhrases('as many, same number|quantity|amount');

export const ownPriceCues = definePhrases("our|my offer|price|quote|quotation, we|i|we'll|i'll can? offer|quote");
export const feeCues = definePhrases('fee|charge|surcharge|extra|additional|another, on top');
export const sharedPriceCues = definePhrases('all|both of_them|sizes? at|for');
export const freePeriodCues = definePhrases('<number>? month|months|week|weeks is|are? free');
export const revisionCues = definePhrases(
  'actually|sorry|instead|correction|wait, make it|that, change|changed|bump|increase',
);
/** A count after one of these replaces the one before. */
export const recountLeads = definePhrases(
  'no|actually|sorry|wait he|she|they|it said|says|wants|want|wanted|needs|need|was|asked_for',
);
export const lineRemovalCues = definePhrases(
  'forget|scrap|scratch|strike|cancel|skip, leave|take out, leave|take the ~ out',
);
export const partialDiscountCues = definePhrases(`half price|off, <number> of them|those|these is|are|for? free,
  <number> is|are free, get <number> free,
  first|second|third|last one is|for? free, a third|quarter off, for the price of <number>`);
export const repetitionCues = definePhrases('same again, twice over, double that|it, that|everything times <number>');
export const distributionCues =
  definePhrases(`<number> ~ each|apiece at|for, each get|gets|need|needs|with? a|an|<number>,
  per ~ at <money>`);
/** Within a line, one of these makes its quantity or its price uncertain. */
export const uncertainLineCues =
  definePhrases(`for|at|in|to each|every of the|their, for every, for each at, between <number>|<money> and,
  <number> or <number>, and a half, including|inc|incl vat, <money> a|an|per day|hour|shift each|per`);
export const countPartitives = definePhrases('of them|those|these');
/** Words that are an amount of money by themselves. */
export const banknotes = { 5: definePhrases('a fiver'), 10: definePhrases('a tenner') };
/** A quantity after one of these repeats an earlier one in another unit. */
export const restatementLeads = definePhrases(
  "that's|that_is|which_is|that_makes|that'll_be|comes_to|so then|about|roughly|exactly?",
);
/** Words about the customer that cannot start the description of a lump sum. */
export const headingWords = defineWords('customer client account prospect name unnamed follow confirmed');
/** A number before one of these is a budget and no quantity. */
export const spendingVerbs = definePhrases('to spend|play_with, budget|max|tops');
export const vagueItemWords = defineWords('job work project package bundle deal thing');
