/** English words that name what sales lines cannot answer, and words that never change a result. */
export const OTHER_WORDS = {
  'unsupported:inventory': 'stock(|s), inventory, warehouse(|s), on hand, availab(le|ility), backorder(|s|ed)',
  'unsupported:forecast': `forecast(|s|ed), predict(|ed|ion|ions), project(ed|ion|ions), expect(|ed), will, going to, outlook
    likely, pipeline, opportunit(y|ies), prospect(|s), at risk, potential, run rate, should (i|we), recommend`,
  'unsupported:target':
    'target(|s), quota(|s), budget(|s|ed), goal(|s), plan(|ned), on track, commission(|s), bonus(|es), salary',
  'unsupported:payment': `paid (by|with|in|late), pay(|s) (by|late), unpaid, payment(|s), overdue, outstanding, owe(|s|d), credit, receivable(|s)
    paypal, tax(|es), vat, gross`,
  'unsupported:delivery': `ship(ped|ping|ment|ments), ship mode, deliver(|ed|y|ies), freight, return(s|ed), return rate, refund(|s|ed)
    cancel(led|ed|lation|lations), complaint(|s), pending, open, on hold, disputed, status, late, delayed, express
    (first|second|standard) class, same day, backlog`,
  'unsupported:price':
    'discount(|s|ed), price(|s|d), pricing, cost(|s), expens(e|es|ive), cheap(|er|est), rebate(|s), msrp, promotion(|s), promo, coupon(|s)',
  'unsupported:reason': 'why, reason(|s), how come, explain',
  'unsupported:attribute': `channel(|s), online, offline, in store, by (phone|mail|email), state(|s), sub(| )categor(y|ies), brand(|s), supplier(|s)
    vendor(|s), manufacturer(|s), age(|d), (year|years) old, gender, male, female, women, men, satisfaction, rating(|s), happy, campaign(|s)
    competitor(|s), market share, (zip|postal|post) code(|s), colo(|u)r(|s), deal size, weekend(|s), weekday(|s), day of the week, median
    fiscal, financial year, phone number, address, email, contact, small, medium, large, wholesale, retail, export(|s), domestic, abroad
    international, overseas, foreign, weather, traffic, news, web, website, marketing, loyalty, rest, other(|s), else`,
  filler: `a, an, the, all, any, some, me, us, (with|from|for|to|by|of|give|show|tell|get|made|make|makes|bring|brings|brought|earned|earns) us
    you, your, id, ill, youve, lets, let, please, pls, kindly, ok, okay, alright, all right, right, well, so, oh, like, you know
    yo, mate, buddy, roadlark, assistant, quick(|ly), real quick, quick (one|question), question, briefly, simply, basically, really
    roughly, approximately, about, around, ballpark, exact, actual, currently, current, right now, at the moment, these days, nowadays
    so far, thus far, to date, (up to|until|till|by|as of) now, yet, ever, already, still, again, anymore, any more, since, since then, before, previously
    anyway, maybe, perhaps, probably, honestly, kind of, sort of, kinda, a bit, a lot, very, quite, pretty, even, by far, far, much, either
    be, been, being, am, do, does, did, done, doing, have, has, had, having, can, could, would, may, might, shall, must, used to
    get(|s|ting), got, gotten, give(|s|n), gave, gimme, show(|s|n|ed|ing), tell(|s), told, say, said, see, seen, saw, look(|s|ed|ing) (|up|like)
    find (|out), check, pull(|s|ed|ing) (|up|in), fetch, display, read (|out|off), run(|s|ning) (|through|down), ran, go(|es|ing) (|through|over), went, gone
    walk me through, talk me through, take me through, calculate, compute, work(|s|ed) out (|to|at), figure out, tally, determine, identify, provide, report
    summari(s|z)e, summary, plot, chart, graph, draw, table, visuali(s|z)e, view, (bar|line) (chart|graph), remind me, remember, know, want(|s|ed), wanna, need(|s|ed)
    wonder(|ing), curious, interested, ask(|ing), think, guess, love, hear, mind, help me, happen(|s|ed), matter(|s), keep, kept, try, use, using, switch
    make(|s), made, making, bring(|s|ing) (|in|up), brought (|in), generat(e|es|ed|ing), achiev(e|es|ed), produc(e|es|ed|ing), yield(|s|ed), book(|s|ed)
    come(|s) (|in|to|out), came (|in|to|out), coming (|in), receiv(e|es|ed), record(ed), on record, log(|ged), post(|ed), register(|ed), (take|took|taken) in
    (rack|racked|ring|rang|rung|end|ended|clock|clocked|chalk|chalked|line|notch|notched) up, rak(e|ed) in, manag(e|ed), process(|ed), driv(e|es), drove, put, turn(|s|ed) (|out)
    perform(|s|ed|ing|ance|er), fare(|d), stand(|s), stood, sit(|s), finish(|ed), serv(e|ed), suppl(y|ied), exist(|s), appear(|s), track(|ing), ship to, deliver to
    based (|on|in), located, situated, measured, according to, in terms of, terms, wise, regarding, concerning, when it comes to, as for, as, going by, judging by
    figure(|s), number(|s), data, dataset, database, system, file, records, result(|s), stats, statistics, detail(|s), info, information, level(|s), basis, side, size
    business, trade, thing, stuff, everything, something, goods, merchandise, range, time, period, mark, way, point, here, how, hows, howd, if, whether, theres
    single, a single, specific(|ally), particular, in particular, general(|ly), usually, normally, typically, mainly, mostly, own, net, good, great, nice, cool, fine, perfect
    called, named, earner, contributor, driver, team, pie, back, off, away, along, such, inclusive, course, sec, (a|one) (second|moment), hang on, for a moment
    bottom line it, completely, entirely, totally, whatsoever, historically, in the past, combination, respective, interesting, got it, guys, folks, by the way`,
};
