/** English words that leave the result unchanged. grammar/fillers.js says where their classes matter. */
export const FILLERS = {
  'filler:performance': `do, doing, done, perform(|s|ed|ing|ance|er), fare(|d), figures, numbers, result(|s), stats
    business, go, going, went, look(|s|ed|ing) like, looking, make(|s), made, making, bring(|s|ing) (|in)
    brought (|in), (come|comes|came|coming) in, generat(e|es|ed|ing), pull(|s|ed|ing) in, (take|took|taken) in
    (made|make|makes|bring|brings|brought) us, book(ed), stand
    figure, number, tally, haul, (turn|turned|shape|shaped|shaping) (out|up), picture
    (key|main|headline) (figures|numbers), the damage, rack(|ed) in
    (shake|shook|pan|panned) out, sitting at, where (|did|do) we (land|finish|end up)`,
  'filler:plain': `a, an, the, all, me, us, (with|from|for|to|give|show|tell) us, you, please, ok, okay, alright, well
    so, oh, how, hows, did, does, has, have, had, been, show, give, tell, can, could, about, so far, to date, yet
    again, quickly, lets, see, check, try, pull up, need, want, id, roadlark
    (till|until|as on) date, (yeah|yes) nah, nah yeah`,
  'filler:adjective': `big, huge, solid, healthy, important, successful, strong, direct, short, final, real, raw
    simple, easy, plain, good, great, nice, fine, own, specific, particular, current, interesting, existing, regular
    special`,
  'filler:noun': `data, dataset, database, system, file, records, statistics, detail(|s), info, information, level(|s)
    basis, side, size, trade, thing, stuff, merchandise, range, time, period, mark, way, point, team, pie, chart
    graph, table, view, summary, report, update, recap, snapshot, sense, idea, story, score, tab, damage
    books, boss, manager, word, answer, portfolio, catalog(|ue), assortment, lineup, bunch, management, review
    qbr, director, supervisor, ceo, cfo, finance, head office, hq, pitch, briefing, notes, sheet, spreadsheet, car
    road, lunch, dinner, coffee break, minute, hurry, part, bit, weight, scale, extent, degree, magnitude, spot
    position, standing(|s), outcome, output, activity, effort, footprint, presence, hand, source, question, driver
    earner, contributor, combination, lowdown`,
  'filler:other': `any, some
    (with|from|for|to|by|of|give|show|tell|get|made|make|makes|bring|brings|brought) us, your, ill, youve
    let, pls, kindly, all right, right, you know, yo, mate, buddy, assistant, real quick, quick (one|question)
    briefly, simply, basically, really, roughly, approximately, ballpark, exact, actual, currently, right now
    at the moment, these days, nowadays, thus far, (up to|until|till|by|as of) now, ever, already, still, anymore
    any more, anyway, maybe, perhaps, probably, honestly, kind of, sort of
    kinda, a bit, a lot, very, quite, pretty, even, by far, far, much, either, be, being, am, having, would, may
    might, shall, must, get(|s|ting), got, gotten, give(|s|n), gave, gimme, show(|s|n|ed|ing), tell(|s), told
    say, said, seen, saw, look(|s|ed|ing) (|up|like), find (|out), pull(|s|ed|ing) (|up|in), fetch, display
    read (|out|off), run(|s|ning) (|through|down), ran, go(|es|ing) (|through|over), gone, walk me through
    talk me through, take me through, calculate, compute, work(|s|ed) out (|to|at), figure out, determine
    identify, provide, summari(s|z)e, plot, draw, visuali(s|z)e, (bar|line) (chart|graph), remind me, remember, know
    want(|s|ed), wanna, need(|s|ed), wonder(|ing), curious, interested, ask(|ing), think, guess, love, hear, mind
    help me, happen(|s|ed), matter(|s), kept, use, using, switch, bring(|s|ing) (|in|up), achiev(e|es|ed)
    produc(e|es|ed|ing), yield(|s|ed), book(|s|ed), come(|s) (|in|to|out), came (|in|to|out), coming (|in)
    receiv(e|es|ed), record(ed), on record, log(|ged), register(|ed)
    (rack|racked|ring|rang|rung|end|ended|clock|clocked|chalk|chalked|line|notch|notched) up, rak(e|ed) in
    manag(e|ed), process(|ed), driv(e|es), drove, put, turn(|s|ed) (|out), stand(|s), stood, sit(|s), finish(|ed)
    serv(e|ed), suppl(y|ied), appear(|s), track(|ing), ship to, deliver to, based (|on|in), located, situated
    measured, according to, in terms of, terms, wise, regarding, concerning, when it comes to, as for, as, going by
    judging by, something, goods, howd, if, whether, theres, single
    a single, in particular, general(|ly), usually, normally, typically, net, cool, perfect, called
    named, back, off, along, inclusive, course, sec, (a|one) (second|moment), hang on, for a moment
    bottom line it, completely, entirely, totally, whatsoever, historically, in the past, respective, got it, guys
    folks, by the way, both (days|dates|ends|months|years) (included|inclusive), included, amounts to, amounted to
    extend, expand (that|it|the list), widen, shorten, trim, bump (|it|that) up, cut (it|that) (|down) to
    change (it|that) to, redo, rerun, trim (it|that) down, narrow (|it|that) down, drill down, zoom (|in), focus
    stick, apply, swap, flip, cover, consider, hit me with, talk to me, fill me in, catch me up, lay out, spell out
    rattle off, reel off, dig (|up|out), grab, throw, send, look at, dig into, present, state of play, on the books
    through the door, out the door, under our belt, all the way, at the end of the day, end of the day, for now
    for once, first off, first of all, one more (thing|question), lastly, when you get a chance, if you dont mind
    if possible, out of (interest|curiosity), no (worries|problem), not sure, never mind that, hope, suppose, reckon
    recall, forgot, confirm, verify, double check, clarify, mention, speak, talk, estimate, nett(ed|ing), bag(ged)
    snag(ged), secure, collect, accumulate, amass, gather, attain, realize, realise, stem, originate, arrive
    rough, precise, complete, straight, brief, finally, eventually, ultimately, definitely, certainly, essentially
    literally, obviously, apparently, seriously, frankly, anyhow, anyways, meanwhile, presently, operate, belong, span
    cope, seem, become, became, remain, stay, hold, held, carry, carried, deal with, dealt with, somewhere, anywhere
    nationwide, overall picture, collection of, (|board|slide|sales) (deck|slides|slide|presentation)
    (the|our|my) board, (quarterly|annual|monthly|weekly) (|business) (review|meeting|call)
    (|sales|team|board) meeting
    of the (bunch|lot|pack), the (pack|field|way|pile|charts|podium), of all, later, soon
    shortly, sketch, map (|out), trace, illustrate, outline, describe
    spit out, lay, set, stack, pit, weigh, measure, assess, evaluate, analy(s|z)e, crunch, owing to, thanks to
    responsible for, attribut(e|ed), tied to, linked to, associated with, related to, belonging to, piece of
    overall level, onwards, altogether now, all the, each other, one another, itself, themselves, ourselves, myself
    personally, mine, yours, its own, lot, lots, nicely, well off, heavily, sharply, significantly, no idea
    dont (know|remember), cant (remember|recall), asked, wants to know, let me know, id say, be told, lemme
    gonna, gotta, ya, pal, man, dude, will (do|you|suffice), will be (fine|enough), enough, suffices, strongly
    specifically, exists, exist, posted, clear, deliver(|s), delivered (the|more|us|our), in (table|chart) form, a few
    a little, of the time
    form(|s|ed), constitute(|s|d), compris(e|es|ed), equal(|s|led|ed), translate(|s|d) (|into|to), boil(|s) down to, weigh(|s|ed) in at, clock(|s|ed) in at
    turn(|s|ed) in, chip(|s|ped) in, kick(|s|ed) in, roll(|s|ed) in, flow(|s|ed) (|in), drew (|in), drawn, fetched, scored, tallied, rung, wrap(|ped) up, round(|ed) (|up|off)
    occur(|s|red), (take|took|taken) place, feature(|s|d), emerge(|s|d), prove(|s|d), sat, lie(|s), contain(|s|ed), involv(e|es|ed|ing), concern(|s), relate(|s)
    obtain, retrieve, compile, prepare, build, create, whip up, draw up, quantify, gauge, establish, pinpoint, flag, highlight, single out, point out
    advise, inform, enlighten, refresh, memory, jog, learn, understand, care, appreciate, fancy, require, wish, prefer, be able to, able, happen to, possibly
    offhand, handy, at hand, at a glance, in a nutshell, for me, for context, for reference, for the record, as it stands, as things stand, at present, at this point
    quick
    left (|over), once (you|we), on file, tend(|s) to, tend(|s)
    as in, wide, broad, meaning, namely, in other words, that is to say, or so, or something, and so on
    in (thousands|millions), work(|s|ed|ing), (next|another) (question|thing), next up
    (last|first|new|final|different) (question|one for you), (one|and) last thing, change of (topic|subject), no rush
    on (a different|another) note, (|off the) top of (your|my) head, any chance, grateful, (so|be) kind, furnish
    first (tell|show|give) (me|us), tell me more, (you|please) (share|state), we record
    righto, aye, wee, innit, revert (|with)
    (chuck|flick|shoot|bung|ping|sling) (me|us), gies, intimate, real fast, grand so, tot up, tabulate, roll up, a peep
    lads, cobber, blimey, for starters, rn, plz, asap`,
  'filler:other:relation': 'since, such as',
  'filler:plain:relation': 'like',
  'filler:other:vicinity': 'around',
  'filler:other:majority': 'mainly, mostly',
  'filler:other:complement': '(all|of) the others, (everyone|everybody|anyone|anything) else, any other',
  'filler:other:timeOfDay': 'this (morning|afternoon|evening), tonight',
  'filler:other:location': 'here',
};
