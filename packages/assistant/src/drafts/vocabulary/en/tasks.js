import { definePhrases, defineWords } from '../phraseSets.js';

const REMINDER_REQUESTS = `can|could|would|will you please? remind me, remind me,
  can_you|could_you? set|add|create|make|put_in me|up? a|an|another? new? reminder|task|todo|to_do for_me?,
  new task|reminder|todo, note to self|myself, don't|do_not let me forget`;

/** Requests for a task, which are commands at the start of a turn. */
export const reminderRequests = definePhrases(REMINDER_REQUESTS);

/** Phrases that introduce a task within a dictation. */
export const reminderLeads = definePhrases(`${REMINDER_REQUESTS},
  i? don't|do_not|mustn't|must_not|can't|dont forget, remember to, make a note to, reminder|todo|todos,
  first|second|third|another|one|my|only|other? task|tasks|action|actions item|items|point|points? <number>?
    for_me|on_me|on_my_side? is|are?,
  my|the? next step|steps for_me? is|are?, to do list|for_me, my job|homework is,
  what|all|thing i ~ do is, the? only thing left|for_me|outstanding to_do? is, that leaves me to`);

/** Another person's request; the speaker's action follows. */
export const requestLeads = definePhrases(`asked|asks|wants|want|needs|need|like|expects|expect|told|wanted me|us to,
  asked if|whether i|we could|can|would, waiting for|on me to, up|down to me to, on me to`);

/** Phrases that make a clause an obligation of the speaker whatever its subject is. */
export const obligationCues = definePhrases(`i|we still|also? owe, owe him|her|them,
  needs|need|has|have|must|should got? to? go out|off|over, needs|need sending|doing|chasing|booking|raising|updating|
    sorting|checking|ordering|writing|renewing|arranging|changing|logging|fixing_by,
  needs|need|has|have|must to? be sent|submitted|raised|booked|updated|chased|prepared|emailed|with_them|in_by,
  wants|want|needs|need|expects|expect|expecting|gets|get|have|hear ~ from me, is|that's|it's on me, down to me`);
export const promiseCues = definePhrases("i|i've|we|we've have? also? promised");

/** A customer's wish that is a task when it has a deadline and no explicit action follows. */
export const deliverableRequests = definePhrases(`wants|want|needs|need|expects|expect|expecting|like|asked_for|
  asking_for|requested|waiting_for ~ quote|quotation|offer|proposal|sample|samples|callback|call|answer|price|prices|
  pricing|figures|drawings|datasheet|sheet|certificate|certificates|catalogue|brochure|reply|response`);

export const appointmentCues = definePhrases(`meeting|appointment|visit|demo|demonstration|survey|presentation|
  followup|follow_up|callback|call|walkthrough|training|lunch|review|catchup|catch_up|session|fitting,
  i'm|we're|i_am|we_are due? back|there|on_site|in_again, back in|there|on_site|again, back <time>, in the diary`);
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
  he|she|they wants|want|needs|need|expects|expect it|them|that|those ~ <time>, promised it|them|that ~ <time>`);
export const undatedCues = definePhrases(`at some point|stage, sometime|eventually|whenever, some time, no rush|hurry|
  date|deadline, when i get a chance|minute|moment`);

export const contactVerbs = defineWords(
  'call ring phone email go pop come drive head visit speak talk contact nip swing',
);
/** After a contact verb and "and", these give the purpose of the same task. */
export const purposeVerbs = defineWords(`ask see check find tell let discuss show go talk explain confirm chase look
  apologise apologize get have walk measure arrange book sort agree thank push take fix do pick collect`);
/** Words that are dropped from the start and the end of a task title. */
export const titleNoise = definePhrases(`and|but|so|then|also|please|too|though|anyway|okay|ok|still|just|really|
  definitely|probably|oh|right|first|firstly|secondly|second|finally, as well, at some point, i think|guess|suppose,
  that's it|all, nothing else, thanks|cheers, end of report|note`);

export const necessityCues = definePhrases('need|must|gotta|should, have|got to');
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
