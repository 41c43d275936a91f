/** English words that say what to compute. lexicon.js explains the notation. */
export const OPERATORS = {
  'wh:who': 'who, whom, whos, anyone, anybody, everyone, everybody, someone',
  'wh:which': 'which, whose',
  'wh:which grammaticalNumber:singular': 'which one',
  'wh:which grammaticalNumber:plural': 'which ones',
  'wh:what': 'what, whats, whatd, everything',
  'wh:when': 'when, whens, date(|s), how long (|ago|has it been), how recently, how much time',
  'wh:when edge:first verb:buy': 'since when, (been|become|became) (a|our) (customer|client), customer since',
  'wh:where': 'where, wheres',
  'wh:howMuch': 'how (much|big|large|high)',
  'wh:howMany': 'how many, count (|up)',
  countOf: '(number|numbers|count|no|amount) of, headcount',
  list: 'list(|ing), name(|s), enumerate, rundown, overview, (call|hit|short) list, shortlist, roster',
  by: `by, per, each, every, (each|every) (single|one), individual, grouped by
    (one|a) (line|row|figure|number|total|bar|value) (per|for each|for every)`,
  split: `break(|s|ing), broken, breakdown, split(|s), divide(|d), distribution, distributed, spread, separately
    respectively, individually, apiece, group(|ed), slice(|d), drill, itemi(s|z)e(|d), mix, segmented
    one by one, one at a time, one after (the other|another), (one|a) (line|row|figure|number) each
    carve(|d) up, bucket(|ed), unpack, pivot`,
  'sort:desc': `rank(|s|ed|ing|ings), sort(|ed), in order of, in (rank|size) order, descending (|order), league table, leaderboard
    (|from) (best|highest|biggest|largest|top|most|high) to (worst|lowest|smallest|bottom|least|low)
    (best|highest|biggest|largest) first`,
  'sort:asc': `ascending (|order), (|from) (worst|lowest|smallest|least|low) to (best|highest|biggest|largest|most|high)
    (worst|lowest|smallest|weakest) first`,
  'rank:desc': `top, best, biggest, largest, highest, greatest, strongest, leading, lead(|s), led, leader(|s), tops, topped the (list|table|ranking|charts)
    number (one|1), no 1, first place, main, major, key, maximum, max, peak(|ed), record, winner(|s), star, heaviest, fattest
    most (important|valuable|successful|popular), favo(|u)rite(|s), (come|comes|came) (first|out on top), sharpest, steepest
    hardest, dominant, dominates, healthiest, champion, hottest
    outsold (everyone|everything|all) (|else), front(| )runner, standout, stood out, stands out, dominated, flagship, richest, widest, deepest
    f(u|a)rthest, top dog, pole position, (is|was|out) (|out) in front, takes the cake`,
  'rank:desc:quantifier': 'most',
  'rank:desc percent': 'fastest, quickest',
  'rank:desc hint:orderCount': 'busiest, most active',
  'rank:asc': `bottom, worst, smallest, lowest, weakest, poorest, slowest, minimum, last place, laggard(|s), flop(|s)
    (come|comes|came|ranks|ranked) (|in) last, dead last, (bring|brings|bringing|brought) up the rear, thinnest, quietest
    least (important|valuable|successful|popular), trails, slimmest, tiniest, leanest
    trail(ed|ing), lag(|s|ged|ging) (|behind), at the bottom, underperform(|s|ed|ing|er|ers), struggl(e|es|ed|ing), softest, lightest, wooden spoon
    (back|bottom|foot) of the (pack|field|table|pile|list|league), prop(s|ping|ped) up the table, weak(|est) link`,
  'rank:asc:quantifier': 'least, fewest',
  'edge:last': 'last (|time), latest, most recent(|ly), newest',
  'edge:first': '(|very) first, earliest, oldest, maiden',
  'edge:first verb:buy': '(start|started|began|begin) (buying|ordering|purchasing)',
  longest: 'longest',
  new: `new(|ly), brand new, first time(|rs), newcomers, acquire(|d), onboard(|ed), sign(|ed) up, (came|come) on board
    joined, became customers, debut(|s|ed), fresh, new logos, never ordered before
    opened, sign(|ed) on, signed, started with us`,
  lapsed: `lapsed, inactive, dormant, churn(|ed), (gone|went|go|been|fallen|fell) (quiet|silent|cold|dark), silent, quiet
    sleeping, idle
    drifted (away|off), (dropped|fallen|fell) off (the|our) (map|radar), disappeared, vanished, ghosted, (gone|went) (inactive|dormant|missing|awol), dried up, stale, stopped
    (|over)due for (an|a|another) (order|reorder), radio silen(t|ce), awol`,
  gain: 'gain(|s|ed|ing), add(|s|ed|ing), win, won, pick(|ed) up, put on, land(|ed), gainer(|s)',
  lose: 'lose(|s), lost, losing, loser(|s), shed, bleed(|s|ing), cost(|s|ing) us',
  'change:up': `grow(|s|n|th|ing), grew, grower(|s), increas(e|es|ed|ing), rise(|s|n), rose, rising, improv(e|es|ed|ing|ement)
    (go|goes|going|gone|went) up, jump(|s|ed), climb(|s|ed|er|ers), uplift, boost(|ed), expand(|ed), riser(|s), ramped up
    surg(e|ed), soar(|ed), (shot|stepped|moved) up, spik(e|ed), rebound(|ed), bump, upswing, progress(|ed), lift(|ed)
    leap(|t|ed), stride(|s), headway`,
  'change:down': `declin(e|es|ed|ing|er|ers), decreas(e|es|ed|ing), drop(|s|ped|ping) (|off), (fall|falls|fallen|falling|fell) (|off)
    shrink(|s|ing), shrank, shrunk, (go|goes|going|gone|went) (down|backwards), slip(|s|ped|ping), slump(|ed), dip(|ped)
    cut (|back), reduc(e|ed|tion), slid(|e)
    plung(e|ed), plummet(|ed), tank(|ed), sank, sunk, erod(e|ed), contract(ed|ion), collaps(e|ed), tumbl(e|ed), (scaled|pulled) back, downturn, dropoff, fallers
    negative growth`,
  change: `change(|s|d), delta, variance, swing, (|go|gone|went) up or down, (grow|grew|grown) or (shrink|shrank|shrunk|decline|fall)
    better or worse`,
  'change step:year': 'year (over|on) year, yoy',
  'change step:quarter': 'quarter (over|on) quarter, qoq',
  'change step:month': 'month (over|on) month, mom',
  'change step:week': 'week (over|on) week',
  likeForLike: 'like for like',
  'particle:up': 'up, ahead',
  'particle:down': 'down, behind',
  trend: `trend(|s|ed|ing), over time, develop(|s|ed|ing|ment), evolv(e|ed|ing), evolution, timeline, trajectory, progression, curve
    (sales|revenue|profit) history`,
  versus: `versus, vs, v, against, compar(e|es|ed|ing|ison), relative to, side by side, head to head, stack(|s|ed) up
    next to, as opposed to, contrast, alongside, beat(|s), outsell, outsold, outperform(|ed)
    (measure|measures|measured|hold|holds|held|line|lines|match|matches) up, matchup, face off, set against, beside, benchmark(|ed), differences`,
  'versus difference': 'difference, gap, differ(|s|ed)',
  'comparative:gt': 'more, higher, greater, bigger, larger, better, stronger',
  'comparative:lt': 'less, fewer, lower, smaller, worse, weaker',
  than: 'than',
  'bound:gt': `over, above, exceed(|s|ed|ing), in excess of, beyond, north of, upwards of, pass(|ed), surpass(|ed), cross(|ed), crack(|ed), clear(ed), broke, past
    topp(ed|ing)`,
  'bound:gte': 'at least, (no|not) (less|fewer) than, (|a) minimum of, reach(|ed), hit',
  'bound:lt': 'under, below, beneath, south of, short of',
  'bound:lte': 'at most, (no|not) more than, up to, (|a) maximum of',
  'bound:eq': 'exactly, precisely',
  'bound:between': 'between',
  'trailingBound:gte': '(or|and) (more|above|over|up|higher|better)',
  'trailingBound:lte': '(or|and) (less|fewer|below|under|lower)',
  share: `share(|s), proportion, portion, fraction, (what|which) part, chunk, slice of, contribution
    (dependent|reliant|depend|depends|rely|relies) (|on), cut of, (what|which) slice, dependence, dependency`,
  'wh:howMuch share preposition:of': 'how much of (our|the|all|my|its|their|total)',
  'wh:howMuch share followUp': 'how much of (that|this|it)',
  percent: 'percent(|age|ages), per cent, pct, relative(|ly), rate',
  absolute: 'absolute(|ly), counts',
  average: 'averag(e|es|ed|ing), avg, mean, typical',
  distinct: 'different, distinct, unique, various, separate',
  total: `total(|s|ed|led), overall, altogether, all together, together, combined, sum(|med) (|up), (add|added|adds) (up|together)
    all (in|told|up), in all, grand total, aggregate, (across|over) all, as a whole, between them
    across the board
    in sum, sum total, in aggregate, lumped together, put together, rolled up, taken together, jointly, collectively, one (figure|number|total)`,
  whole: 'whole, entire, full, all of',
  negation: `not, no, none, nothing, zero, (have|has|had|did|does|do|is|are|was|were)nt, no longer, yet to, neither, nor, non
    fail(|ed) to`,
  'negation:never': 'never, not (once|ever)',
  anything: 'anything, at all',
  exclusion: `without (|counting|including), exclud(e|es|ing), excl, ex, except (|for), (apart|aside) from, other than, outside (|of), besides, minus
    (not|dont) (counting|including|count|include), (leave|leaving|take|taking|strip|stripping|filter|filtering|cut|throw|back|knock) out
    ignor(e|ing), omit(|ting), remov(e|ing), skip(|ping), bar(|ring), net of, with the exception of, disregard(|ing)
    (everything|everywhere|everyone|anything|anywhere|all) but
    (get|getting) rid of, ditch, forget (|about), subtract(|ing), save for, sans
    (everyone|everybody|everything) (apart from|aside from|except|except for|other than|besides)
    after (excluding|removing|taking out|leaving out), take away, away from`,
  trailingExclusion: 'excluded, (left|taken|stripped|filtered) out, aside, removed, omitted, not (included|counted)',
  exclusionVerb: 'leav(e|ing), strip(|ping), keep',
  exclusionParticle: 'out, away',
  only: 'only, exclusively, solely, nothing but, alone, purely, (limit|limited|restrict|restricted|narrow|narrowed|filter|filtered)',
  'only:weak': 'just',
  both: 'both',
  and: 'and, plus, as well as, along with, together with',
  or: 'or',
  but: 'but, though, although, however, while, whereas',
  'verb:buy': `buy(|s|ing), bought, ordered, ordering, purchas(ed|ing), reorder(|ed), shop(|s|ped), plac(e|es|ed|ing), active
    heard from, tried, touched
    picked, chosen, chose, opted for, go for, went for, (do|did|done|doing) business, (put|puts|sent|send|sends) in, submitted, stocked up on
    hear from, (showed|shown|turned) up, (purchase|order|buying) history, to order`,
  'verb:buy exclusionVerb': 'take(|s|n), took, taking',
  'verb:sell': `sell(|s|ing), sold, clos(e|es|ed), handle(|s|d), wrote, written, shipped to, flog(|s|ged)
    we (bill|write)`,
  'verb:link': `(come|comes|came|coming) (from|out of|through), account(|s|ed|ing) for, (make|makes|made|making) up, represent(|s|ed)
    contribut(e|es|ed|ing), (go|goes|went) to, (generated|driven|made|brought in) by, (due|down|attributable) to, belongs to`,
  'verb:be grammaticalNumber:singular': 'is, was',
  'verb:be grammaticalNumber:plural': 'are, were',
  'grammaticalNumber:plural': 'ones, performers, earners, contributors, drivers',
  'preposition:of': 'of',
  'preposition:in': 'in, within, inside, among(|st), across, throughout, during',
  'preposition:to': 'to',
  preposition: 'from, for, with, at, on, into, via, through',
  we: 'we, weve, wed, our(|s), i, my, ive',
  'reference:entity': `they, them, their(|s), theyve, theyre, he, him, his, she, her(|s), its, those, these, (that|this) one`,
  'reference:weak': 'that, it, this, there, thats',
  'followUp reference:weak': `(is|was|does|did|has|of|make|do|show|put|break|split|for|in) that, in (there|it)`,
  followUp: `(what|how) about, same (|thing|again|question|but|for|list), instead, what if, likewise`,
  'followUp:additive': 'also, too, as well, includ(e|ing)',
  opener: 'now, then',
  correction: `(|no|oh) (sorry|wait), i mean(|t), (|or) rather, correction, scratch that, no (actually|make that|make it|hang on), actually no`,
  hesitation: 'uh, um, er, erm, uhm, umm, eh, ah, hmm, hm, actually',
  replacement: 'instead of, rather than',
  situation: `(im|i am|ill be|i will be), visit(|ing), meeting (|with), seeing, heading, driving, on (my|the) way, appointment
    about to, walk(|ing), call(|ing) (with|on), parked, standing, sitting, travel(|l)ing, flying, prep(|ping|aring)
    (before|when|after) i (|go|see|get|meet|speak|talk|ring|phone|call|head|pop|drop|leave), call, meet, (pop|popping|drop|dropping|stop|stopping|swing|swinging) (by|in on), head(|ed) (|over|out), trip, next stop
    off to, due (at|in), catching up with`,
  'smallTalk:greeting': 'hi, hello, hey, good (morning|afternoon|evening), morning, howdy, gday, howzit, hiya',
  'smallTalk:thanks': 'thanks (|a lot), thank you (|very much), cheers, bye, goodbye, never mind, cancel, forget it',
  'smallTalk:help': `help, what (|else) (can|could|should) (i|you) (ask|do|say|answer), what (|kind of|sort of) questions, example(|s)
    how does (this|it) work, who are you, what do you know, what data (do you have|is there)`,
  'confirmation:yes': 'yes, yeah, yep, yup, correct, sure, thats (right|it)',
  'rank:desc hint:revenue': 'most expensive, priciest',
  'exclusionParticle preposition:of': 'out of',
  reverse: '(|the) other way (round|around), reverse(|d), (|the) (opposite|other) end, opposite',
  'wh:which dimension:product:singular': 'which piece of',
  'wh:which dimension:product:plural': 'which pieces of',
  'lapsed verb:buy': '(stop|stopped|quit) (ordering|buying|purchasing)',
  'and bound:gt': 'and more than',
  'and bound:lt': 'and (less|fewer) than',
  'ordinal:2 rank:desc': 'runner up, next (best|biggest|largest|highest)',
  'rank:desc verb:sell': '(fly|flies|flying|flew) off the shelves',
  'bound:gte number:10000': 'five figures',
  'bound:gte number:100000': 'six figures',
  'bound:gte number:1000000': 'seven figures',
  unclear: 'with (and|or) without, how many times (bigger|larger|more|higher|as much), dont want',
  successor: 'after',
  weakly: 'badly, poorly, slowly, (very|too) little, hardly, barely, rarely',
  'habit:former': 'used to',
  'verb:buy habit:resumed': '(come|came|been) back, (ordered|bought) again',
  'verb:buy habit:ongoing': 'still (active|buy|buys|buying|ordering)',
  'total everywhere': 'everywhere, worldwide, globally, company wide, (whole|entire) (company|business)',
  'modal:should': 'should (i|we)',
  modal: '(|else) (could|can) (i|we), do (i|we) (need|have) to',
  'action:contact':
    'go (|and) see, chase (|up), follow up (|with), get in touch with, reach out to, win back, (visit|call|see) next',
  'action:offer': 'offer, (up|cross)(| )sell',
  position: '(what|which) (rank|place|position|spot)',
  'sort:desc verb:sell': '(sell|sells|selling) well',
  overview: 'how (are we|am i) doing, how(s| is) business, how business',
  recent: 'recently, lately',
  'periodReference:same': '(at|over|in|during|for) that (time|period|stretch), back then',
  'periodReference:after': '(|ever) since (then|that time), afterwards',
  'periodReference:before': 'before, previously',
  notOnly: 'not (only|just)',
  'total:cumulative': 'cumulative, running total',
  nextRows: 'next, another',
  'number:250000': '(|a) quarter (|of a) million',
  clockUnit: '(|half an) hour, hours, (|a few) min(s|utes), oclock, pm',
  'situation:past': 'i was (|just) (at|in|with), i (|just) (saw|met|visited|called|spoke|left)',
  'rank:desc dimension:customer:plural': '(heavy|big) hitters, whales',
};
