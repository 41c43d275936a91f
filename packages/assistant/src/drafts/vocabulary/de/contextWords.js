// Short word lists that a single rule checks next to a name, a figure or a date.
import { defineWords } from '../phraseSets.js';

// Clauses and commands
export const reminderNounPrefixes = defineWords('eine');
export const trailingAdverbs = defineWords('genau');
export const headingPrepositions = defineWords('fuer an bei beim zu ueber ohne');
export const contrastConjunctions = defineWords('aber sondern denn');
export const acknowledgements = defineWords('ok okay ja');

// Names
export const nameParticles = defineWords('von');
export const namePrepositions = defineWords('bei firma');
export const idiomNouns = defineWords('weitem');
export const venuePrepositions = defineWords('bei beim im fuer');
export const definiteArticles = defineWords('der die das den dem');
export const nameArticles = defineWords('der die das');
export const namingWords = defineWords('firma namens');
export const namingParticiples = defineWords('namens');
export const nameConjunctions = defineWords('& und');
export const nameFunctionWords = defineWords('und von');
export const townPrepositions = defineWords('in aus');

// Corrections
export const ambiguousMarkers = defineWords('ne halt doch');
export const chargeNouns = defineWords('anzahlung kaution *pfand');
export const inclusionWords = defineWords('inklusive inbegriffen frei');
export const changeMarkers = defineWords('auf mach mache');
export const demonstratives = defineWords('der die das');

// Offers
export const pricePurposeWords = defineWords('fuer');
export const multiplicationUnits = defineWords('x mal');
export const genericUnits = defineWords('stueck stk einheit x mal');
export const offerObjectPrepositions = defineWords('fuer ueber');
export const quantityPrepositions = defineWords('fuer bei');
export const netMarkers = defineWords('netto ,');
export const priceLinks = defineWords('von zu fuer ist kostet :');
export const bareArticles = defineWords('ein eine');
export const referenceSuffixes = defineWords('listenpreis');
export const unrelatedPercentWords = defineWords('mehrwertsteuer mwst marge mehr');
export const negativeArticles = defineWords('kein keine');
export const discountPrepositions = defineWords('auf aufs');
export const unitHomonyms = defineWords('er mal');
export const multiplicationSigns = defineWords('x mal');
export const purposePrepositions = defineWords('fuer');
export const plainConjunctions = defineWords('und');
export const deductionVerbs = defineWords('mit');
export const accessoryPrepositions = defineWords('mit');
export const dimensionSigns = defineWords('x mal auf');
export const numberJoiners = defineWords('bis - – / und ,');
export const listJoiners = defineWords('und ,');
export const rangeJoiners = defineWords('bis - – /');
export const partitives = defineWords('davon von');
export const distributives = defineWords('pro');
export const equationWords = defineWords('sind also macht entspricht =');
export const termNouns = defineWords('laufzeit');
export const termPrefixes = defineWords('fuer auf ueber laufzeit von bei mit');
export const currencyPrefixes = defineWords('in auf waehrung');
export const discountTargetPrepositions = defineWords('auf bei fuer');
export const exceptionWords = defineWords('ausser ausgenommen');
export const linePronouns = defineWords('darauf dadrauf');
export const restrictionWords = defineWords('nur');
export const stackingWords = defineWords('weitere zusaetzlich nochmal obendrauf');
export const grossPriceWords = defineWords('brutto mehrwertsteuer');
export const dimensionWords = defineWords('hoch lang breit tief');
export const comparatives = defineWords('weniger guenstiger billiger zurueck');
export const halfWords = defineWords('halbe halben halber halbes');
export const personPronouns = defineWords('er sie sein seine ihr ihre deren haben herr frau');
export const pairWords = defineWords('paar');
export const setWords = defineWords('set');
export const spokenZeros = defineWords('null');

// Tasks
export const thirdPersonPossessives = defineWords('ihrem seinem seiner');
export const locativePrepositions = defineWords('in auf an');
export const teamObjects = defineWords('uns');
export const agentPrepositions = defineWords('von');
export const passiveAuxiliaries = defineWords('wird werden');
export const speakerRecipients = defineWords('mir');
export const receivingVerbs = defineWords('haben sehen');
export const backReferences = defineWords('das reicht');
export const clauseOpeners = defineWords('so also und');
export const taskJoiners = defineWords('und , dann danach sowie');
export const emptyTaskWords = defineWords('versprochen zugesagt lassen');

// Dates
export const sinceWords = defineWords('seit ab nach');
export const originVerbs = defineWords('ist noch war');
export const bareHourPrepositions = defineWords('um gegen');
export const weekdayDeterminers = defineWords('unser ihr');
export const clockUnitHomonyms = defineWords('mal er');
export const ratePrepositions = defineWords('pro je');
export const ordinalNouns = defineWords('mal stock kw kalenderwoche');
export const rateWords = defineWords('pro die je');
export const monthPrepositions = defineWords('im bis');

export const conditionWords = defineWords('wenn falls sofern optional alternativ');
export const itemArticles = defineWords('ein eine einen ne nen einmal');
/** A quantity after one of these is the content of each unit of the item before. */
export const nestingWords = defineWords('mit à je zu x');
/** A quantity after one of these describes something and is not on offer. */
export const attributeWords = defineWords('die der den ihre seine in ab bei auf ueber inklusive inkl ohne');
