import { definePhrases, defineWords } from '../phraseSets.js';

/** Phrases after which any name is the customer's. */
export const customerLeads = definePhrases(`visited|visiting, visit|trip to|at|with,
  report|note|notes|offer|quote|quotation|proposal|estimate|pricing|one|one's|this is? for|to|on,
  called|call|popped|dropped|stopped|looked|swung|went|been|was in|round|over? at|into|by|on|to|to_see,
  meeting|appointment|stop|demo at, just left, leaving, out of, back from,
  new? customer|client|prospect|account|company|lead|firm|outfit is|was|called|name_is?, quote|offer|one goes|going|is_going to, knocked ~ at, coldcalled|cold_called on?, place|business|shop|lot|one|startup|garage|bakery|brewery|they're|it's called|named, name of, report|note|notes regarding|re|about|from`);
/** Phrases after which a name is the customer's if it is known or looks like a company's. */
export const weakCustomerLeads = definePhrases('at|for|with|from|to|saw|met|see|seen|quote|offer|was|is|of|left|into');
/** Those of `customerLeads` that a town can follow as well. */
export const travelLeads = definePhrases('went|been|trip over|round? to|into, back from, left|leaving');

/** Near the start of a dictation these count as `customerLeads`. */
export const openingCustomerLeads = definePhrases('at|for');
export const newCustomerCues =
  definePhrases(`new customer|client|prospect|account|lead|one, prospect, cold call|called|visit,
  not a customer, not in|on the system|list, not on our books, first visit|contact, no account, never bought, first time at|in|with, new to us, never dealt|ordered|traded, not yet a customer, potential customer|client`);

/** Phrases after which a company is a third party. */
export const thirdPartyLeads = definePhrases(`recommended|referred|supplied|owned|beaten|undercut to_us? by,
  referral|recommendation|tip|lead|quote|offer|price|prices from, competitor|competitors|rival|supplier is|was|called?,
  buy|buys|buying|bought|get|gets|getting|order|ordering|sourcing ~ from|off, switch|switched|switching|moved|lost ~ to,
  like|unlike|than|such_as|same_as|much_as|well_as|big_as at|for|with?, as at|for|with, same as ~ for|at, used to work|be at|for|with, came|joined over? from,
  next door? to, opposite|near|behind|against|supplies|supply, road|corner|across from, way to|back_from, did|gave for?`);
export const competitorCues = definePhrases(`competitor|competitors|competitor's|competition|rival|rivals|undercut|
  undercutting|undercuts|incumbent, sniffing around|round, current|other|another|existing|cheaper supplier|vendor,
  buy|buys|buying|bought|sourcing ~ from|off|elsewhere, invited to tender|quote|bid, had ~ in offering|quoting,
  cheaper|rival|competing quote|offer, quoted|offered|offering them, switch|switched|switching to, is|are ~ cheaper`);
export const ownCompanyCues = definePhrases("from|off|to us, i|we|i've|we've quoted|offered, we are ~ cheaper");

/** Words that name a line of business, so that they belong to a company name without identifying it. */
export const tradeWords = defineWords(`engineering engineers electrical electrics electric electronics foods food
  logistics marine services service packaging plant hire care home homes plastics brewing brewery breweries
  fabrications fabrication dairies dairy aerospace print printing printers group joinery brothers bros sons daughters
  wholesale recycling storage motors garage garages autos tyres tires bakery bakeries bakers farm farms hotel hotels
  construction builders building contractors roofing plumbing heating scaffolding haulage transport freight couriers
  steel metals metalwork tools tooling machining manufacturing industries industrial systems solutions technologies
  technology supplies trading partners associates holdings international interiors furniture kitchens glass glazing
  timber textiles chemicals coatings pharma pharmacy labs laboratories medical dental clinic hospital surgery school
  college academy university council nurseries nursery garden centre center landscapes landscaping cleaning catering
  restaurant cafe inn distillery distribution warehousing foundry castings forge *mill *mills *works *craft *smiths *makers boatyard shipyard vineyard scrapyard quarry aggregates
  concrete components precision automotive coaches bodyshop boats shipping energy utilities
  welding windows flooring signs studios media retail stores market meats butchers fisheries seafoods produce
  vets veterinary leisure estates properties facilities hydraulics pumps cycles removals laundry ceramics
  agricultural machinery equipment repairs trailers crafts cabinets carpentry shopfitters roasters drinks paper exports imports cider wines
  orchards growers feeds poultry confectionery bakehouse brewhouse smokehouse coffee caterers contracting installations
  insulation fencing paving stone masonry brickworks demolition drainage refrigeration ventilation lifts security
  plating polymers rubber mouldings pressings fasteners bearings cables optics instruments robotics software
  upholstery carpets blinds bedding clothing workwear tannery pottery woodworking
  sheetmetal fabricators coachbuilders boatbuilders marina yachts aviation airport rail buses trucks vans cars
  commercials salvage skips waste water rentals merchants wholesalers distributors suppliers enterprises products
  designs design gym club trust hospice lodge resort dentistry practice electricians plumbers decorators pallets`);

/** Phrases that date the visit wherever they stand. */
export const presenceCues = definePhrases(`was|were there|in_there|on_site|round_there|with_them|over_there,
  visit|meeting|call|appointment|this|that|one|report itself|actually? was|took_place|happened|is_from|is_for,
  this|one|one's is? from, visit date, date of the? visit, saw|visited|met them, went there|in|round, date|backdate it|this,
  this all happened, i saw|met ~ there <time>, showed me, had me in|over|round`);
/** Phrases that date the visit at the start of a report or beside the customer's name. */
export const visitCues = definePhrases(`visit|visited|visiting|saw|met|meeting|appointment|popped|called|call|dropped|
  stopped|swung|went|spoke|talked|chat|conversation|review|demo|report|report's|notes|note|note's|entry|lunch|seen|spent|looked_in|
  caught_up|catchup|sat_down|writeup|logging, was|were|been at|in|with|to|over|out|round|down|up, bumped|ran into, had ~ with, walked|toured|presented|attended|dropin|sitdown`);
export const remoteContactVerbs = defineWords(
  'emailed mailed texted messaged wrote sent posted rang phoned tried promised quoted invoiced chased heard received missed lost won delivered shipped supplied billed credited',
);
/** Stands for the customer's premises. */
export const premisesCues = definePhrases('on site, their site|stores|warehouse|plant|factory|workshop|kitchen|staff');

export const otherVisitCues = definePhrases(`last|previous|next|earlier visit|meeting|time|call, last saw|visited|met,
  supposed|meant to, cancelled|postponed`);
const REPORTING_PHRASE =
  'do|done|log|logged|logging|dictate|dictated|write|written|writing|record|file this|it|these|notes one? up?';

/** A date after one of these is when the report should have been made. */
export const omissionCues = definePhrases(REPORTING_PHRASE);
export const lateReportCues = definePhrases(
  `forgot|meant|didn't|never|should_have|no_time ~ ${REPORTING_PHRASE}, forgot|didn't|never ~ dictate|dictating`,
);
/** Lines of business that can precede the name. */
export const leadingTradeWords = defineWords('hotel cafe restaurant studio');
/** A capitalised name after one of these may be the customer or a person, so it is only proposed. */
export const possibleCustomerLeads = definePhrases('meeting|call|met|lunch|review with, from|at|offer|quote');
export const recordNouns = defineWords('report note notes offer quotation proposal estimate pricing one this');
/** Besides `recordNouns`, these end a heading that names no customer. */
export const headingNouns = defineWords(
  'quote figures numbers prices costing costings calculation summary recap draft',
);
/** The word before one of these stands for a customer who is not named. */
export const openCustomerCues = definePhrases(
  'is? still? unknown|open|blank|tbc|tbd|missing|to_follow|to_be_confirmed|not_known|not_yet',
);
/** Everyday words that are part of a name next to a line of business. */
export const nameAdjectives = defineWords('red green blue black white grey gray brown orange little long high');
/** Words that name the subject of an offer or a circumstance, never a company by themselves. */
export const topicNouns = defineWords(
  'parts spares consumables lighting shelving safety ppe refit refurbishment upgrade project renewal',
);
/** A customer before one of these was probably not the one visited. */
export const absenceCues = definePhrases(
  'have|has|had? cancelled|canceled|postponed, was|were closed|shut, sent|referred|pointed me over|round|on? to',
);
/** A customer after one of these was probably not the one visited. */
export const absenceLeads =
  definePhrases(`nobody|no_one|noone was? in|there|home|around at, meant|supposed|wanted to see|visit,
  before i go|head|drive in|on|over? to|into`);
/** Names the company of the person met, which outranks the new name of a venue. */
export const affiliationLeads = definePhrases('with|met|saw the buyer|boss|owner|manager|director|team of|from');
/** With the speaker as subject and today's date, these show that an earlier day is not that of the visit. */
export const revisitCues = definePhrases('but|so ~ saw|met|visited, went|came back|round|over, was there');
/** People whose visit is not the speaker's. */
export const visitorNouns = defineWords(
  'engineer technician fitter driver courier inspector auditor colleague competitor competition rival',
);
