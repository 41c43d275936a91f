// Short word lists that a single rule checks next to a name, a figure or a date.
import { defineWords } from '../phraseSets.js';

// Clauses and commands
export const reminderNounPrefixes = defineWords('further corrective take took taken payment');
export const trailingAdverbs = defineWords('well right now');
export const headingPrepositions = defineWords('for to at without');
export const contrastConjunctions = defineWords('but');
export const acknowledgements = defineWords('ok okay');

// Names
export const nameParticles = defineWords('of a');
export const namePrepositions = defineWords('visited at');
export const idiomNouns = defineWords('first last best short full next');
export const venuePrepositions = defineWords('at into for');
export const definiteArticles = defineWords('the');
export const nameArticles = defineWords('the');
export const namingWords = defineWords('called named');
export const namingParticiples = defineWords('called named');
export const nameConjunctions = defineWords('& and');
export const nameFunctionWords = defineWords('and of');
export const townPrepositions = defineWords('in');

// Corrections
export const ambiguousMarkers = defineWords('no actually');
export const chargeNouns = defineWords('deposit minimum');
export const inclusionWords = defineWords('included inclusive');
export const changeMarkers = defineWords('to');
export const demonstratives = defineWords('the that');

// Offers
export const pricePurposeWords = defineWords('for of');
export const multiplicationUnits = defineWords('x off');
export const genericUnits = defineWords('piece pcs unit units x off');
export const offerObjectPrepositions = defineWords('for');
export const quantityPrepositions = defineWords('for on');
export const netMarkers = defineWords('net ,');
export const priceLinks = defineWords('is of at :');
export const bareArticles = defineWords('a an the');
export const referenceSuffixes = defineWords('list rrp normally');
export const unrelatedPercentWords = defineWords('vat tax margin more');
export const negativeArticles = defineWords('no');
export const discountPrepositions = defineWords('on');
export const unitHomonyms = defineWords('times');
export const multiplicationSigns = defineWords('x times');
export const purposePrepositions = defineWords('for');
export const plainConjunctions = defineWords('and');
export const deductionVerbs = defineWords('knock take give them with');
export const accessoryPrepositions = defineWords('with');
export const dimensionSigns = defineWords('x');
export const numberJoiners = defineWords('to - – / by and ,');
export const listJoiners = defineWords('and ,');
export const rangeJoiners = defineWords('to - – / by');
export const partitives = defineWords('of');
export const distributives = defineWords('each per');
export const equationWords = defineWords("that's is so makes =");
export const termNouns = defineWords('term contract plan subscription commitment');
export const termPrefixes = defineWords('for over');
export const currencyPrefixes = defineWords('in to currency');
export const discountTargetPrepositions = defineWords('on off for');
export const exceptionWords = defineWords('except excluding');
export const linePronouns = defineWords('those these');
export const restrictionWords = defineWords('only just those these');
export const stackingWords = defineWords('another extra further additional');
export const grossPriceWords = defineWords('gross vat');
export const dimensionWords = defineWords('high tall long wide deep');
export const comparatives = defineWords('less back');
export const halfWords = defineWords('half');
export const personPronouns = defineWords("he she they he's she's they're they've he'd she'd they'd his her their");
export const pairWords = defineWords('pair');
export const setWords = defineWords('set');
export const spokenZeros = defineWords('oh o');

// Tasks
export const thirdPersonPossessives = defineWords('their his her');
export const locativePrepositions = defineWords('at in on');
export const teamObjects = defineWords('us');
export const agentPrepositions = defineWords('from by');
export const passiveAuxiliaries = defineWords('be');
export const speakerRecipients = defineWords('me');
export const receivingVerbs = defineWords('like see have get need want');
export const backReferences = defineWords("that that's that'll");
export const clauseOpeners = defineWords('so and but also');
export const taskJoiners = defineWords('and , then plus');
export const emptyTaskWords = defineWords('done sorted promised got be sent submitted needs doing');

// Dates
export const sinceWords = defineWords('since after');
export const originVerbs = defineWords("is one's was");
export const bareHourPrepositions = defineWords('at by');
export const weekdayDeterminers = defineWords('the their our a');
export const clockUnitHomonyms = defineWords('set');
export const ratePrepositions = defineWords('a per');
export const ordinalNouns = defineWords('one floor thing time');
export const rateWords = defineWords('a per');
export const monthPrepositions = defineWords('in by until till');

export const conditionWords = defineWords('if unless optional optionally alternatively');
export const itemArticles = defineWords('a an');
/** A quantity after one of these is the content of each unit of the item before. */
export const nestingWords = defineWords('of with x');
/** A quantity after one of these describes something and is not on offer. */
export const attributeWords = defineWords(
  'the their his her all in on over from above about around including incl without free',
);
