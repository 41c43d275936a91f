import { definePhrases, defineWords } from '../phraseSets.js';

/** Base forms that are hardly ever nouns. */
export const actionVerbs = defineWords(`send resend bring ask prepare arrange organise organize chase invite confirm
  write tell speak discuss clarify submit renew introduce create raise reserve collect remind inform notify find
  reschedule cancel calculate recalculate revise amend verify investigate escalate enquire inquire apologise
  apologize thank meet translate upload register replace finalise finalize compile obtain negotiate explain
  approve deliver install add enter fetch sort dig pop nudge rebook redo requote reorder resolve circulate
  demonstrate attach ensure fill finish remove rework liaise reach propose apply reapply resubmit reissue reprice recheck reconfirm rearrange replenish restock
  activate adjust advise allocate analyse analyze assemble assess assign authorise authorize configure consult convert coordinate
  determine download enrol establish evaluate examine expedite gather generate identify inspect instruct locate notarise persuade
  recommend reconcile refer reimburse retrieve rewrite seek summarise summarize suspend terminate unblock validate`);

/** Base forms that are also nouns or that often describe a state. */
export const ambiguousVerbs = defineWords(`call ring phone email mail text message ping check book order quote price
  visit update draft drop set put get give take make do go come see look work run follow followup schedule plan
  post ship forward pass hand pick let talk contact log file flag fix swap change review request return measure
  print present show walk pull line draw knock have keep head swing drive loop share sign issue credit process
  open close start complete correct brief report answer reply respond offer supply source test try catch circle
  double doublecheck cost spec survey place build shoot fire type scan copy note move push pencil agree extend
  block feed query read research study compare count refund dispatch courier deal lend leave stop cc nip train touch stick bung whizz lodge register tackle quiz sound nail firm tee rustle cancel swap exchange chat hold host benchmark claim design estimate figure map pitch prep
  recover release reset secure sketch transfer turn suggest track`);

/** Those of `ambiguousVerbs` that describe what a business regularly does. */
export const habitVerbs = defineWords(
  'go get run order work do make take keep hold supply ship source build print turn deal',
);
/** Those of `ambiguousVerbs` whose past participle equals the base form. */
export const invariantVerbs = defineWords('put set reset let read cost come run');

export const auxiliaries = defineWords(`is are was were am has have had does did will would can could shall should
  must may might isn't aren't wasn't weren't hasn't haven't hadn't doesn't don't didn't won't wouldn't can't cannot
  couldn't shouldn't mustn't needn't gotta`);

export const presentVerbs = defineWords(`wants want needs need says thinks think reckons reckon likes loves prefers
  prefer expects expect seems seem looks goes comes gets sends buys buy uses use takes makes gives knows know feels
  keeps opens starts ends expires decides decide meets asks tells brings pays arrives runs leaves retires hopes
  agrees confirms handles manages closes begins finishes lands launches shuts returns happens sits signs gives tries believes wonders understands includes owns likes hates love hate falls remains depends sounds appears belongs insists complains sells becomes fails lacks stays`);

export const pastVerbs = defineWords(`was were had did wasn't weren't didn't saw met went came spoke said told gave
  took got sent left made rang brought bought sold thought found knew kept felt paid won lost wrote drove ran sat
  caught swung been done seen gone taken given spoken written rung shown *ted *ded *ked *ped *sed *led *ned *red
  *ved *ged *ced *hed *med *wed *xed *yed *zed *ied *ued *bed *fed agreed`);

/** Verbs after which a clause without "that" is their object. */
export const reportingVerbs = defineWords(`said says say think thinks thought reckon reckons know knows knew tell told
  hope hopes sure promised confirm confirmed prove mentioned explain explained agreed suggested feel feels`);

export const nounCompounds = definePhrases(`price list|lists|increase|rise|sheet|match|review|point|cut|reduction|
  difference|comparison|per, order form|number|book|confirmation|value|volume|history|quantity,
  email|mail address, phone number|call, contact details|person|name, test report|results|run|kit|batch,
  credit note|limit|check|control|terms|application, work boots|wear|gloves, visit report|notes,
  purchase|trial|repeat|standing|back order, site visit|survey|plan|contact, sales|courtesy|conference|video call,
  stock check|take, floor|project|recovery|action plan, supply chain, print run|room|shop, line manager|by_line, by line,
  head office|of, open day, set of, call centre|center|off|out, list|unit|fixed price, walk round|around,
  contact certificate|certificates, test certificate|certificates, line <number>, make that, set|call|pick|drop up|out|off charge|charges|fee|fees|cost|costs, file note, trade|road show,
  start date|up, work experience, sign off|writing from|by, open order|orders|invoice|invoices|items, test rig|lab|phase|period, in touch|place|contact|order|line|return, on order|hold|offer|test`);

const ADVERBS =
  'still|also|just|really|definitely|probably|then|now|urgently|only|actually|personally|certainly|obviously|do';
const NECESSITY = 'need_to|have_to|got_to|have_got_to|gotta|must|should|ought_to|had_better|better';

/** Words between the start of a clause and the verb of an action that its subject has yet to perform. */
export const intentLeads = definePhrases(`
  i|we|i've|we've|i'd|we'd|i'll|we'll? ${ADVERBS}? ${ADVERBS}? will? ${NECESSITY},
  i|we? ${ADVERBS}? will|shall|want_to|plan_to|intend_to|aim_to|would_like_to, i'll|we'll|let's|let_me,
  i'd|we'd ${ADVERBS}? like to,
  i'm|we're|i_am|we_are? ${ADVERBS}? going_to|gonna|planning_to, i'm|i_am supposed|meant|due? to,
  i|we|i've|we've|i_have? ${ADVERBS}? promised|agreed|offered|arranged|committed him|her|them? to,
  i have yet to, i've yet to, i can, i|we|i've|we've|i_have? also? undertook|undertaken|volunteered|pledged|decided to,
  i|we hope|propose|mean to, i was|am asked|told|tasked to, i've|i_have been asked|told|tasked to, i'd|we'd best`);
/** A gerund after one of these is the speaker's action. */
export const ownPartLeads = definePhrases('my|our bit|part|end|side|job|task|homework is|will_be');
/** An intent in reported speech, as in "I told her I'd call". */
export const reportedIntentLeads = definePhrases("i'd|we'd, i|we would");

/** Words between an intent and its action that add nothing to a task title. */
export const actionPrefixes = definePhrases(`to|please, try to|and, remember to, not forget to, make sure to|i|we,
  be sure to, go ahead and, have|need to, that? i|we, do is, about`);

/** Verb phrases that follow "I will" or "we should" without naming an action. */
export const nonActions = definePhrases(`say|admit|confess|wait|hear|know|lose|win|hope|expect|think|guess|bet|survive|
  miss|receive|manage|believe|imagine|need|want|spare|end|bear|mind|face|assume|suppose|skip, stick with|to,
  be honest|surprised|fine|ok|okay|able|lucky|away|off|on_holiday|on_leave|on_vacation|careful|good|fair|enough|
  alright|a|an|worth|happy|glad, leave it|that|them|him|her, see how|what_happens|what_they|what_comes,
  have done|been|known|sent|called|brought|asked|seen|said, get the order|deal|business|contract_if,
  keep it|this short|brief, keep my|our? fingers, let it|that, let them|him|her come|get|think|decide|stew,
  do nothing, hold off, come to think, put it this way, go from there, take it from there, call it a_day|<money>|<number>, come out|from|away|back_from|off, log|record|dictate|note|file this|a_visit|a_call|that|a_report, make this quick|short|brief, get this down, let me think|see`);
