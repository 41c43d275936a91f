/** Compiles alternatives, separated by commas or line breaks, to a pattern that matches whole words of folded text. */
function compileTerms(terms) {
  const alternatives = terms
    .trim()
    .split(/\s*[,\n]\s*/)
    .join('|');
  // `*` continues a word, `#` is a number, and ` … ` skips up to eight words.
  const source = alternatives
    .replaceAll('*', '[a-z]{0,30}')
    .replaceAll(' … ', '(?: \\S+){0,8} ')
    .replaceAll('#', '[\\d.]{1,12}');
  return new RegExp(`(?:^| )(?:${source})(?= |$)`);
}

const PRICE = `prices?, pricing, (shipping|freight|our) rates, surcharges?, fees, *preise, *preisen, preisliste, *zuschlag, *zuschlaege, gebuehren
  konditionen, versandkosten, preis (fuer|von|pro|je)`;
const EXECUTIVE = `ceo, cfo, coo, cto, cso, cco, cmo, chief … officer, chief executive, (managing|sales|commercial|finance|executive) directors?
  director of, president, vp, chair(man|woman|person)?, head of, general manager, board, leadership, management team
  geschaeftsfuehr*, geschaeftsleit*, *vorstand*, aufsichtsrat*, (vertriebs|verkaufs|marketing|werks?|niederlassungs)leit*, *chef, *chefin, *spitze`;
const SITE = `branch(es)?, offices?, plants?, factory, facility, facilities, warehouses?, depots?, stores?, showrooms?, sites?, locations?, hubs?
  cent(re|er)s?, headquarters, subsidiary, *standort*, *niederlassung*, filiale*, *werk, *werks, *lager, *lagers, *zentrum, *zentrums, *buero, *halle
  fabrik, *zentrale, *sitz, tochtergesellschaft, produktionsstaette`;

/** A sentence gets the category of the first rule whose `all` patterns match it and whose `unless` pattern does not. */
export const RELEVANCE_RULES = [
  {
    category: 'management',
    all: [
      EXECUTIVE,
      `appoint*, names, named, joins … as, (steps?|stepping|stepped|stands?) down, resign*, retires?, retiring, succeeds?, successor, promote[sd] … to, promoted
      leaves, to leave, depart(s|ure), hires, welcomes … as, becomes, elect(s|ed), takes? over as, changes? (in|to|at|of), joins? (\\S+ )?board
      new (ceo|cfo|coo|cto|chief|managing|head|president|chair*|sales director|leadership)
      holt … (in|als), gewinnt … als, rueckt … (auf|in), steigt … auf, befoerdert, gewaehlt, verabschiedet … (geschaeftsf*|vorstand*), to lead, hands over, strengthens
      ernannt, ernennt, beruft, berufen, bestellt, nachfolge*, folgt auf, verlaesst, scheidet, tritt … (zurueck|ab|an), ruhestand, *wechsel, wechselt
      neue[rn]? (ceo|cfo|geschaeftsf*|geschaeftsl*|*vorstand*|*leit(er|erin|ung)|*chef|*chefin|*spitze), neu (im|in der)
      wird (\\S+ )?(ceo|cfo|geschaeftsf*|*vorstand*|*leiter*|*chef*), (uebernimmt|verstaerkt|erweitert|uebergibt) (\\S+ )?(\\S+ )?(\\S+ )?(geschaeftsf*|*leitung|vorstand*)`,
    ],
    unless: 'of the year, des jahres',
  },
  {
    category: 'management',
    all: ['(fuehrungs|generations|chef|vorstands|geschaeftsfuehrer)wechsel, takes the helm, staffeluebergabe'],
  },
  {
    category: 'acquisition',
    all: [
      `acquir(e|es|ed|ing), acquisition, takeover, (takes?|taken|taking) over, merg(e|es|ed|er|ing), buys, to buy … (business|company|group), bought by, buyout
      (agrees|plans|set|deal) to (buy|sell), (buy|purchases?|sells?|sold) … for currency # (million|billion|m|bn), joint venture, joins forces
      beteiligt sich an (?!(der |dem |einer )?*(aktion|projekt|studie|initiative|tag|lauf))*, gemeinschaftsunternehmen, neue[rn]? (eigentuemer|gesellschafter|inhaber), new owners?(hip)?
      (majority|minority|#%|a) stake, (becomes?|now) part of, joins … group, sells … (division|business|unit|subsidiary), divest*
      uebernimmt, uebernommen, *uebernahme, fusion*, zusammenschluss, schliessen sich … zusammen, erwirbt, kauft, akquisition, akquiriert
      mehrheit an, *heitsbeteiligung, steigt bei … ein, (wird|jetzt|nun|kuenftig) teil (der|von|des), gehoert (jetzt|nun|kuenftig|ab sofort) zu[rm]?, verkauft … *sparte`,
    ],
    unless: `(talent|customer|data) acquisition, skills, certif*, zertifi*, *verantwortung, *patenschaft, schirmherrschaft, *kosten, kostenuebernahme, haftung
      gewaehr, garantie, fuer sie, aufgaben?, wer, trucks, vehicles, lkw, *fahrzeuge`,
  },
  {
    category: 'discontinuation',
    all: [
      `discontinu*, end of (life|sale|production|support), phas(e|es|ed|ing) out, no longer (be )?(available|offer*|sold|sell|produc*|suppl*|stock*|manufactur*)
      (stops?|ceases?|ends?|stopping) (selling|making|producing|production|sales), withdraw* … (range|market|sale), (be|being|been|is|are) (withdrawn|retired|delisted), last (time buy|order date), retir(e|es|ing) … (range|line|series), product recall, sunsetting
      abkuendigung*, produktabkuendigung*, abgekuendigt, auslauf(artikel|modell)*, laeuft … aus$, nicht mehr (lieferbar|erhaeltlich|verfuegbar|im sortiment|angeboten|produziert|hergestellt)
      aus dem (sortiment|programm), vom markt, (wird|werden|wurde|wurden|produktion|vertrieb) … eingestellt, stell(t|en) … (produktion|vertrieb|verkauf|fertigung|*serie|*reihe|*linie) … ein
      einstellung (der|des) (produktion|vertriebs|*serie|*reihe), produktrueckruf`,
    ],
    unless: 'mitarbeite*, *aktion, *rabatt',
  },
  {
    category: 'price',
    all: [
      'preis(erhoehung|senkung|anpassung|aenderung|anhebung|reduzierung|steigerung|sturz|update)*, teuerungszuschlag, (wird|werden|jetzt|sofort|dauerhaft) … (teurer|guenstiger|billiger), (now|gets?|becomes?) (#% )?(cheaper|more expensive), now costs?, will cost, (up|down|by|um) (currency #|# currency|# euros?) (per|pro|je|a), koste[nt] (jetzt|kuenftig|ab)',
    ],
  },
  {
    category: 'promotion',
    all: [
      `#%? off, save (up to )?(#%|currency), #% discount, discounts? (of|on), (spring|summer|autumn|winter|flash|clearance|january|stock|year|anniversary) sale, on sale, sale$, clearance
      half price, (deals?|offers?) of the (day|week|month), zum halben preis, #% reduziert, bis … (gratis|versandkostenfrei), until … free (shipping|delivery)
      special offers?, (limited time|introductory|launch) (offer|price), promo(tion(al)?)? (code|price|offer), promotion, voucher, coupon, black (friday|week), cashback, buy … get … free, # for #
      free (shipping|delivery) … (until|this|through*), *rabatt*, sonder(angebot|preis|aktion)*, aktions(preis|angebot|woche)*, einfuehrungs(preis|angebot)*, gutschein*, *schlussverkauf, abverkauf, lagerraeumung
      (fruehjahrs|fruehlings|sommer|herbst|winter|preis|jubilaeums)(aktion|angebot)*, aktion$, #% (auf|guenstiger|sparen|nachlass), sparen sie … (#%|currency), zum preis von #$, (gratis|versandkostenfrei) … bis, gratis dazu, angebot (der woche|des monats)`,
    ],
    unless: 'energy, energie*, co2, emission*, customs, health',
  },
  {
    category: 'price',
    all: [
      PRICE,
      `increas*, rais(e|es|ed|ing), ris(e|es|ing), hikes?, cuts?, cutting, lower(s|ed|ing)?, reduc*, drops?, dropped, adjust*, chang(e|es|ed|ing), updates?, go(es|ing)? (up|down), slash*, freez*
      new (\\S+ )?(prices?|pricing|surcharge), introduc* … surcharges?, surcharges? … (introduc*|appl(y|ies)|ends?|removed), *zuschlag … (eingefuehrt|erhoben), effective, erhoeh*, steigen, steigt, senk(t|en), gesenkt, sink(t|en), anpass*, angepasst, (pass|heb)(t|en) … an, angehoben, reduzier*, aender*, geaendert
      neue[rn]? (*preis*|konditionen|*zuschlag), fuehr(t|en) … *zuschlag … ein, erheb(t|en), entfaellt`,
    ],
    unless: 'may change, (share|stock) price, last (update|changed), zuletzt',
  },
  {
    category: 'location',
    all: [
      SITE,
      `opens?, opened, opening, inaugurat*, relocat*, mov(es|ed|ing) (to|into), builds?, breaks ground, clos(es|ing|ure), to close
      (new|second|third) (\\S+ )?(branch|office|plant|factory|facility|warehouse|depot|store|showroom|site|location|hub|cent(re|er)|headquarters)
      eroeffne*, *eroeffnung, eingeweiht, weiht, einweihung, bezieht, baut, errichtet, gruendet, spatenstich, richtfest, in betrieb, schliesst, schliessung, verlagert, verlegt, umzug
      (neue|zweite|dritte|weitere)[rsnm]? (*standort|*niederlassung|filiale|werk|*lager|*zentrum|*buero|*halle|*sitz)`,
    ],
    unless:
      'opening (hours|times), open (day|house|from|monday|daily|until|on), holidays?, christmas, offenen tuer, feiertag*, netzwerk, weihnacht*',
  },
  {
    category: 'location',
    all: [
      'expands? (in)?to, expansion (in)?to, enters … market, expandiert (nach|in), markteintritt, neueroeffnung, (we are|we re|we have|we ve) mov(ed|ing), wir (ziehen um|sind umgezogen)',
    ],
  },
  {
    category: 'launch',
    all: [
      `launch*, say hello to, coming soon, out now, starte[nt] … (*service|*dienst|*shop|verkauf|produktion), biete[nt] (jetzt|nun|ab sofort|kuenftig), introduc(es|ing), unveil*, debuts?, releases (new|\\S+ #), rolls? out, now (available|offers?|shipping), available now, new$, new in (our|the) range, new arrivals?, (meet|presents?|announces?) (the |our |its |a )?new
      new (\\S+ )?(\\S+ )?(products?|range|line|series|models?|generation|service), (adds?|added) … (range|portfolio|line ?up|catalogue), (expands?|extends?) … (range|portfolio|line)
      neu$, (produkt|welt|messe)?neuheit*, (markt|produkt|neu)einfuehrung, (markt|verkaufs)start, weltpremiere, neu im (sortiment|programm|shop), (ab sofort|jetzt|neu) … (erhaeltlich|verfuegbar|lieferbar|bestellbar)
      auf den markt, lanciert, stell(t|en) … neue* … vor, praesentier* … neue*, fuehr(t|en) … neue* … ein, erweiter(t|n) … (*sortiment|*portfolio|*programm|*palette|angebot), sortimentserweiterung
      neue[rsn]? (\\S+ )?(produkt|produkte|*serie|*reihe|*linie|modell*|*generation)`,
    ],
    unless: `website, web site, homepage, newsletter, podcast, blog, campaign, initiative, survey, report, logo, brochure, video, team, webseite, internetauftritt, *kampagne
      umfrage, *bericht, broschuere, *magazin, richtlinie, mitarbeite*, kolleg*, what s new`,
  },
].map(({ category, all, unless }) => ({
  category,
  all: all.map(compileTerms),
  unless: unless && compileTerms(unless),
}));

/** Company news that borrows the vocabulary above: vacancies, awards, charity, training, advice and disclaimers. */
export const OFF_TOPIC_PATTERN =
  compileTerms(`m w d, w m d, m f d, f m d, we re hiring, we are hiring, vacanc*, apprentice*, charity, donat*, sponsor*
  wins … (award|prize), webinar, how to, # (tips|ways|reasons), wir suchen, stellenangebot*, azubi*, auszubildende*, ausbildung*, spende, spenden*, spendet
  gewinnt … (*preis|*preise|*award), # (tipps|gruende), ratgeber, vorbehalten, subject to change`);
