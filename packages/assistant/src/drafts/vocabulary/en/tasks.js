import { definePhrases, defineWords } from '../phraseSets.js';

const REMINDER_REQUESTS = `can|could|would|will you please? remind me, remind me,
  can_you|could_you? set|add|create|make|put_in me|up? a|an|another? new? reminder|task|todo|to_do for_me?,
  nudge|ping|prompt|alert|poke|prod|nag|buzz me, give me a nudge|prod|poke|shout|ping|buzz|reminder|kick,
  stick|pop|put|chuck|bung|drop|log|schedule|leave in|me? a reminder|task|todo|to_do in?, i need|want a reminder,
  can_you|could_you? please? put|stick|pop|add|note it|that|this|something|a_note|an_entry|a_slot? in|on|to my|the diary|calendar|list|todo_list|to_do_list|tasks,
  new task|reminder|todo, note to self|myself, don't|do_not let me forget`;

/** Requests for a task, which are commands at the start of a turn. */
export const reminderRequests = definePhrases(REMINDER_REQUESTS);

/** Phrases that introduce a task within a dictation. */
export const reminderLeads = definePhrases(`${REMINDER_REQUESTS},
  i? don't|do_not|mustn't|must_not|can't|dont forget, remember to, make a note to, diary|calendar note|entry, reminder|todo|todos,
  first|second|third|another|one|my|only|other? task|tasks|action|actions item|items|point|points? <number>?
    for_me|on_me|on_my_side? is|are?,
  my|the? next step|steps for_me? is|are?, to do list|for_me, my job|homework is,
  what|all|thing i ~ do is, the? only thing left|for_me|outstanding to_do? is, that leaves me to, for me :, on my side|list|plate :, to do :|<time>, outstanding|mine :, diarise|diarize, my|our bit|part|end|side|plan is to, the plan is to, can|could|would you please? note|diarise|schedule|block_out|pencil_in|put_down|book, need reminding, got to remember, first|one|main job, job for me, all|what that's|that_is|is left to_do? is, all that remains is, my only action|task|job is, can|could|would you please? put|pop|stick|set|add|pencil|block|log in|up|down|out?,
  my job|jobs|list|todos|to_dos|actions|followups|follow_ups|priorities is|are|:, <number> actions|jobs|things|tasks|points for_me|to_do,
  <number> actions|jobs|tasks out_of|from it|that|this, for me it's|that_means|that_leaves, put|add|pop|stick <number>|a_couple_of|a_few things|items|dates|entries|tasks|reminders in|on|to my|the diary|calendar|list`);

/** Another person's request; the speaker's action follows. */
export const requestLeads = definePhrases(`asked|asks|wants|want|needs|need|like|expects|expect|told|wanted me|us to,
  asked|invited|wants|want me|us in|back|over|round to,
  asked if|whether i|we could|can|would, waiting for|on me to, up|down to me to, on me to, said|says to, suggested|suggests that? i, asked for me to, falls|left|over to|with me to, remains for me to, relying|counting on me to, is for me to`);

/** Phrases that make a clause an obligation of the speaker whatever its subject is. */
export const obligationCues = definePhrases(`i|we still|also? owe, owe him|her|them,
  needs|need|has|have|must|should got? to? go out|off|over, needs|need sending|doing|chasing|booking|raising|updating|
    sorting|checking|ordering|writing|renewing|arranging|changing|logging|fixing_by,
  needs|need|has|have|must to? be sent|submitted|raised|booked|updated|chased|prepared|emailed|with_them|in_by,
  wants|want|needs|need|expects|expect|expecting|gets|get|have|hear ~ from me, is|that's|it's on me, down to me, is|are? to be sent|submitted|raised|prepared|issued|arranged|drafted,
  over|across|out|off to him|her|them <time>, will be ~ by me, quote|quotation|proposal|samples|prices|pricing to follow, is mine to, my job to, is|that's on my list, needs|need posting|emailing|calling|ringing|phoning|quoting|pricing|confirming|
  submitting|preparing|amending|correcting|crediting|collecting|following_up|setting_up|picking_up|dropping,
  wants|want|needs|need|expects|expect|expecting ~ from us <time>`);
/** Makes the preceding statement a task of the speaker. */
export const ownershipCues = definePhrases("that's|that_is|which_is|that_one's on_me|mine|my_job|down_to_me");
export const promiseCues = definePhrases("i|i've|we|we've have? also? promised");

/** A customer's wish that is a task when it has a deadline and no explicit action follows. */
export const requestVerbs = definePhrases(`wants|want|needs|need|expects|expect|expecting|like|requested,
  asked|asking|waiting for, is|are|he's|she's|they're after, he'll|she'll|they'll|he'd|she'd|they'd have|get, gets`);
/** Things that a salesperson sends or does for a customer. */
export const deliverables = defineWords(`quote quotation offer proposal sample samples callback call answer price prices
  pricing figures drawings datasheet datasheets sheet sheets certificate certificates catalogue brochure reply response
  replacement replacements paperwork estimate costings specs specification specifications`);

export const appointmentCues = definePhrases(`meeting|appointment|visit|demo|demonstration|survey|presentation|
  followup|follow_up|callback|call|walkthrough|training|lunch|review|catchup|catch_up|session|fitting,
  i'm|we're|i_am|we_are due? back|there|on_site|in_again, back in|there|on_site|again, back <time>, in the diary, workshop|talk|briefing|handover|walkround|debrief|tour|assessment, pencilled|penciled|rescheduled|rebooked, booked in|<time>`);
export const followUpCues = definePhrases('next|followup|follow_up|callback|again|back|another|second|return');
export const agreementCues = definePhrases(`agreed|booked|arranged|scheduled|fixed|pencilled|penciled|confirmed|
  planned|moved|rescheduled|set|made|got`);
/** Marks an event as one that the speaker does not attend. */
export const foreignEventCues = definePhrases(`their|his|internal|internally|board|management|cancelled|canceled,
  they|he|she have|has|hold|holds|are_having, they've|he's|she's got, they're having`);
export const participationCues = definePhrases('me|us|our|we|i');

/** A clause that only supplies the date of the preceding task. */
export const dueDateLeads =
  definePhrases(`deadline|due, that|this|it|which|both|that_one needs|need|has|have|must|should ~ <time>,
  that's|it's|that_is for|due? <time>, put that|it|this down|in, do|sort that|it|this|so <time>, make that|it <time>,
  get that|it done, ideally|preferably|say|latest|probably|let's_say <time>, aim for, remind me <time>,
  he|she|they wants|want|needs|need|expects|expect it|them|that|those ~ <time>, promised it|them|that ~ <time>, that|it|which can wait|be ~ <time>, which is due|for, which i'll|i_will do, <time> will|would do, <time> is fine`);
export const undatedCues = definePhrases(`at some point|stage, sometime|eventually|whenever, some time, no rush|hurry|
  date|deadline, when i get a chance|minute|moment`);

export const contactVerbs = defineWords(
  `call ring phone email go pop come drive head visit speak talk contact nip swing follow followup`,
);
/** Whatever follows one of these and "and" is the purpose of the same task. */
export const motionVerbs = defineWords('go pop come drive head nip swing');
/** After a contact verb and "and", these give the purpose of the same task. */
export const purposeVerbs = defineWords(`ask see check find tell let discuss show go talk explain confirm chase look
  apologise apologize get have walk measure arrange book sort agree thank push take fix do pick collect`);
/** Words that are dropped from the start and the end of a task title. */
export const titleNoise = definePhrases(`and|but|so|then|also|please|too|though|anyway|okay|ok|still|just|really|
  definitely|probably|oh|right|first|firstly|secondly|second|finally, as well, at some point, sometime, i think|guess|suppose,
  that's it|all, nothing else, thanks|cheers, end of report|note`);

export const necessityCues = definePhrases(`need|must|gotta|should, have|got to, needs|due, has to`);
/** Shows that the left-out subject of a clause is not the speaker. */
export const otherSubjectCues = definePhrases(
  'me|us|himself|herself|themselves, his|her|their boss|board|manager|director',
);
/** A date after one of these is the date of the reason, not of the task. */
export const reasonSubordinators = defineWords('because cos as since before while although though who which');
/** After "remind me", these ask for a fact and not for a task. */
export const recallCues = definePhrases("again? what|what's|who|who's|how|which|when|where|whether|of|did|was|is");
export const appointmentModifiers = definePhrases(
  'next|site|followup|follow_up|second|return|product|teams|video|phone',
);
export const pendingCues = definePhrases("haven't|have_not|not ~ yet, still haven't, forgot");
/** Refers to the day that was named last. */
export const earlierDateCues = definePhrases('by then');
/** Each key is a distance in days from the day that was named last. */
export const earlierDateOffsets = {
  '-7': definePhrases('a|the week before|earlier|beforehand'),
  '-1': definePhrases('a|the day before|earlier|beforehand'),
  0: definePhrases('by then, the same day'),
  1: definePhrases('the next|following day, the day after'),
  7: definePhrases('a week later'),
};
/** Within an action, these refer to the date of the preceding statement. */
export const dateAnaphors = definePhrases('then, see|attend to it|that, take care of it|that, handle|sort it|that');

/** A date directly after one of these belongs to the same statement. */
export const eventWords = defineWords(
  'away closed shut due open holiday leave vacation audit inspection delivery stocktake shutdown opening launch',
);

export const urgencyCues = defineWords('urgent important priority');
/** A subordinate clause after one of these describes something that will not happen. */
export const counterfactualCues = definePhrases(
  "thought|assumed|feared|doubt, don't|didn't|not|never think|say|said|promise|promised|sure",
);
export const preferredDateCues = definePhrases('ideally|preferably <time>');
/** Stand for the verb in a note such as "samples out tomorrow". */
export const dispatchParticles = defineWords('out');
export const assistantPronouns = defineWords('you');
/** Words before and after the noun that names an appointment or a deliverable in a task title. */
export const nounTitleNoise =
  definePhrases(`i|we|i've|we've have|got|have_got a|an|the|my|our, there's|there_is a|an, a|an|the|my|our,
  i|we|i've|we've? have? agreed|booked|arranged|scheduled|fixed on? a|an|the|our, is|are|will_be,
  is|are booked|set|scheduled|planned|fixed|agreed|arranged|pencilled in?`);
/** The object that an action in an offer refers to if it names none. */
export const offerNoun = 'offer';
