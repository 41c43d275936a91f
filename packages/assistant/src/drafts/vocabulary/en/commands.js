import { definePhrases } from '../phraseSets.js';

const DRAFT = 'it|that|this|everything|all|the|my? whole? draft|report|offer|quote|record|visit_report|one|thing?';
const START = 'start|create|make|write|draft|dictate|begin|open|log|record|prepare|do|file';
const SWITCH = 'switch|go|change|back back|over? to the?';

/** Words around a command that do not change it. */
export const courtesyWords = definePhrases(`please|ok|okay|now|thanks|right|alright|so|and|then|just|great|good|perfect|
  fine|actually|oh|hey|roadlark|well|sorry|wait, thank you, can|could|would you, i want|need to, i'd like to,
  i would like to, let's, go ahead and?, looks|sounds|that's good|fine|great`);

export const commands = {
  save: definePhrases(
    `save|file|submit|store ${DRAFT} with_the_tasks|with_tasks|and_the_tasks|as_it_is|as_is?, safe it?`,
  ),
  saveWithoutTasks: definePhrases(`save|file ${DRAFT} without|but_not|but_no|with_no the|any? task|tasks|reminders`),
  discard: definePhrases(`discard|delete|cancel|scrap|bin|forget|drop|trash ${DRAFT}, throw ${DRAFT} away,
    don't|do_not save ${DRAFT}, start over|again`),
  readBack: definePhrases(`read me? back|out? ${DRAFT} back|out|aloud? to_me? again?, repeat the draft|report|offer,
    what do|have you|we|i have|got so_far?, what's|what_is in the draft`),
};

export const scenarioSwitches = {
  report:
    definePhrases(`${START}? a|an? new|another|next visit_report|report|visit, ${START} a visit_report|report|visit,
    ${SWITCH} visit? report|reports mode?, report mode`),
  offer: definePhrases(`${START}? a|an? new|another|next offer|quote|quotation, ${START} me? a|an offer|quote|quotation,
    ${SWITCH} offer|offers|quotes mode?, offer mode`),
  question: definePhrases(`${SWITCH} question|questions mode?, question mode, new question, ask a question,
    i have|have_got a question, i've got a question`),
};
/** After "report", these make the turn a sales question. */
export const analysisCues = definePhrases(`revenue|sales|turnover|profit|margin|top by|per|for|in|of|last|this|<number>,
  of|on|about|showing|with the|our|my? revenue|sales|turnover|profit|margin|orders|top`);

export const confirmations = definePhrases(`yes|yeah|yep|yup|correct|exactly|confirm|confirmed|sure|ok|okay|fine|right,
  that's right|correct|fine|it, use|take|keep it|that|that_one|that_price|the_last_price, same|last price, same as last time`);
export const rejections = definePhrases('no|nope|neither|wrong, none of them|those, not that one');

export const appendLeads = definePhrases(`also? add|note|append|mention|include to_the_report|to_the_offer? that?,
  one more thing, addendum`);
export const customerEditLeads = definePhrases(`the? customer|client|company name? is|was|should_be actually|called?,
  change|set|correct|switch the? customer|client|company name? to, wrong customer it's|it_was|it_is?, customer|client,
  the|this? offer|quote|report is for`);
/** Words that may surround a bare value in a correction or an answer. */
export const valueEditWords =
  definePhrases(`make|change|set|correct|update|move|put|push|reschedule|postpone|it|that|this|
  them|those|the|to|is|was|it's|that's|they're|are|were|be|should|no|not|but|instead|rather|of|i|mean|meant|said|say|
  use|at|for|with|one|in|a|only|do|give|correction|than|from|we|all|prices|currency`);
export const changeVerbs = definePhrases(`make|change|set|correct|update|move|push|reschedule|postpone|increase|reduce|
  lower|raise|instead|actually|correction, should be, i meant`);
export const dateEditCues = definePhrases(`date|was|were|happened, took place`);
export const dateEditWords = definePhrases('visit|meeting|report|offer|date|there|happened|took_place|already');
export const titleEditLeads = definePhrases('change|set the title to, the? title is|should_be, title, rename it to');
export const replacementLeads = definePhrases('replace|change');
export const replacementSeparators = definePhrases('with|to|by');
export const removalCues = definePhrases(`remove|delete|drop|cancel|scrap|forget|without|no, take|leave ~ out|off,
  get rid of`);
export const taskWords = definePhrases('task|tasks|reminder|reminders|todo|todos|due|deadline');
export const allWords = definePhrases('all|both|tasks|reminders|todos');
export const lastWords = definePhrases('last|latter');
export const priceWords = definePhrases('price|cost|costs|each|per|at');
export const quantityWords = definePhrases('quantity|number|amount');
export const lineWords = definePhrases('line|item|position');
export const completions = definePhrases("i'm? done|finished, that's all");
export const removalWords = definePhrases('remove|delete|drop|cancel|scrap|forget|without|take|leave|out|off|get_rid');
