import { definePhrases, defineWords } from '../phraseSets.js';

export const fillers = defineWords('um umm uh uhh uhm er erm err hmm hm mm mhm ah eh');

/** Maps a colloquial word to its standard form. */
export const standardForms = new Map(
  Object.entries({ em: 'them', til: 'till', coz: 'because', im: "i'm", ive: "i've" }),
);

export const speakerPronouns = defineWords("i i'll i've i'd i'm");
export const teamPronouns = defineWords("we we'll we've we'd we're let's");
export const otherPronouns = defineWords(`he she they he'll she'll they'll he's she's they're they've he'd she'd they'd
  it's it'll it'd that's that'll there's there'll there're you're you'll nobody's everything's nothing's everyone's`);
/** Subjects only when a finite verb follows. */
export const neutralPronouns = defineWords(`it that this there these those you nobody everyone everybody someone
  somebody everything nothing both`);
export const objectPronouns = defineWords('him her them me us it that this those these myself everyone someone');
/** An action with only such an object needs the preceding statement in its title. */
export const anaphors = defineWords('it that them those these this one some so');

export const determiners = defineWords(`the a an their his her our my your its some any another every each both
  this these those no several`);
export const prepositions = defineWords(`at in on of for from to with without by about into onto over under after
  before since until till per via through between against around near off than like as re regarding`);
export const particles = defineWords('up out over in off back round through down across on together into along');
export const conjunctions = defineWords('and but or plus &');
export const subordinators = defineWords(`because cos if when once until unless whether while although though before
  after since that which who where what how why as`);
export const discourseMarkers = definePhrases(`so|okay|ok|right|anyway|well|oh|then|also|finally|lastly|firstly|
  secondly|thirdly|otherwise|meanwhile|please|alright|yeah|yes|now|therefore, by the way, after that, in the meantime,
  one more thing, first of all, at some point, in return, apart from that, other than that, for now, so|and|then|but come`);
export const adverbs = defineWords(`still also just really definitely probably then now already only actually quickly
  urgently always usually often maybe perhaps first finally personally certainly obviously basically apparently
  currently even ever soon again too very quite all mostly normally simply absolutely better here there sometime however instead though ideally hopefully nearly almost hardly barely honestly luckily unfortunately recently yet`);
export const negations = defineWords(`not never no nothing don't doesn't didn't won't wouldn't can't cannot couldn't
  needn't shouldn't mustn't shan't isn't aren't wasn't weren't haven't hasn't hadn't dont wont neither nor nobody`);

export const adjectives = defineWords(`new old big small large good bad great next last first second third other same
  whole full free happy unhappy keen fine quiet busy ready short long quick brief nice late early open closed
  current usual routine regular annual quarterly monthly weekly final formal proper fresh spare extra more less few
  many much cheap cheaper expensive interested pleased urgent important sure due low high little main own previous
  initial positive friendly useful productive right wrong best latest cold blue red green black white yellow orange grey gray brown`);

/** Frequent nouns of a dictation, which are never taken for a name. */
export const commonNouns = defineWords(`customer customers client clients prospect lead account company firm site
  office reception lunch dinner breakfast coffee home work depot warehouse yard factory workshop canteen gate car
  road boss buyer manager owner director foreman supervisor purchasing procurement accounts finance production
  transport people staff team guy guys lady man woman chap name meeting visit report note notes offer quotation
  proposal sample samples stock delivery invoice contract prices pricing list time day week month year morning
  afternoon evening thing things stuff moment least once length risk present cost total line item head tender
  appointment demo trial fair show catalogue brochure budget competitor competition supplier problem issue half service equipment tools plant pallets paper water building store stores market recipient addressee enquiry inquiry referral template`);

export const personTitles = defineWords('mr mrs ms miss dr doctor prof professor sir mister');

export const correctionMarkers = definePhrases(`no wait, wait no, hang|hold on, tell a lie, tell you what, i mean|meant,
  make that|it, scratch|strike that, correction|oops|whoops, or rather, wrong one|customer|day|price|number,
  my mistake|bad, that's wrong, no sorry|actually, sorry|actually no, let's say|make_it|make_that, change that to,
  that|it should be, what am i saying, let me correct that, better make it|that, scrap|forget|ignore|cancel that, i? beg your pardon, pardon|excuse me,
  apologies|rubbish|nonsense, i misspoke|lie, i'm lying, that's not right, not that one, the other one, on second thought|thoughts,
  let's go with, better still|yet, got that wrong, no that? won't|doesn't work, no i? can't do|make it|that`);
/** These mark a correction only directly between two values of one kind. */
export const weakCorrectionMarkers = defineWords('no nope sorry wait actually rather');
/** Weak markers that allow an explanation if they directly follow a value. */
export const interjections = defineWords('no nope sorry actually');
export const retractionPrefixes = definePhrases('not, instead of, rather than');
export const cancellations = definePhrases(`scratch|forget|cancel|ignore|strike|scrap that, forget it, never mind,
  actually no need, no don't bother`);
/** Words between a correction marker and the new value. */
export const correctionFillers = defineWords("oh well ok okay say call let's better go on then more like");
/** Words without meaning at the start of a sentence. */
export const sentenceFillers = defineWords('okay ok so right well alright anyway phew');
/** Subordinators of a clause that is the object of the preceding verb. */
export const questionWords = defineWords('what whether how why where who');
export const acronyms = defineWords(
  'vat ppe crm erp pdf po rfq hr ceo cfo md uk eu iso hq qa rrp sds msds coshh nhs pvc cnc',
);
/** An unknown word after one of these is the name of a person or a company. */
export const nameLeads = definePhrases(`ring|rang|phone|phoned|saw|met|tell|told|ask|asked|thank|invite|remind,
  speak|spoke|talk|talked|chat|chatted to|with, buy|buys|buying|bought ~ from|off`);
/** An unknown word before one of these is the name of a person. */
export const nameFollowers = definePhrases('a bell|ring|buzz, in|from procurement|purchasing|accounts');
/** Verbs whose object can be a main clause. */
export const sayingVerbs = defineWords('is was');
/** Words that start a verbless remark after a name. */
export const remarkOpeners = defineWords('all not nothing');
