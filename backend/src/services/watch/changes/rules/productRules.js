const OFFERING = `products?, production, range, line, line ?up, series, models?, generation, version, brand, business, segment, services?, sales
  support, portfolio, catalog(ue)?, market, produkt*, fertigung, vertrieb*, verkauf*, *serie, *reihe, *linie, modell*, marke
  *sortiment*, *programm, *palette, angebot, *geschaeft, *service, *markt`;

export const DISCONTINUATION_RULES = [
  {
    category: 'discontinuation',
    all: [
      `discontinu*, end of (life|sale|production|support), eol, phas(e|es|ed|ing) out, sunsetting, deprecat*, last (time buy|order date), recalls?
      no longer (be )?(available|offer*|sold|sell|mak*|produc*|suppl*|support*|stock*|manufactur*), (stops?|ceases?) (selling|making|producing|offering)
      (be|being|been|is|are) (withdrawn|retired|delisted), *abkuendigung*, abgekuendigt, produkt(auslauf|einstellung), auslauf(artikel|modell)*
      laeuft … aus$, auslistung, sortimentsbereinigung, ausgelistet, produktrueckruf, (produktions|support|verkaufs|vertriebs)(ende|stopp), aus dem (sortiment|programm), vom markt
      nicht mehr (lieferbar|erhaeltlich|verfuegbar|bestellbar|im sortiment|angeboten|produziert|hergestellt), (wird|werden|wurde|wurden) … eingestellt`,
    ],
    unless: 'mitarbeite*, *aktion, *rabatt, *frist',
  },
  {
    category: 'discontinuation',
    all: [
      OFFERING,
      `withdraw*, retir(e|es|ing), exits?, ceases?, halts?, stops, ends, to end, winds? down, goodbye, farewell
      beende[nt], endet, stoppt, stell(t|en) … ein$, eingestellt, einstellung, auslauf, abschied, rueckzug, ausstieg, (gibt|geben) … auf$, zieht sich … zurueck`,
    ],
    unless: 'year, quarter, offer, sale, promotion, discount, mitarbeite*, *jahr, *aktion, *rabatt, angebot',
  },
];

const NO_LAUNCH = `website, web site, homepage, newsletter, podcast, blog, campaign, initiative, programme, survey, study, report, results, strategy
  magazine, issue, rules?, regulations?, laws?, guide(lines)?, new (year|look|partner*), logo, brochure, video, team, what s new, webseite, internetauftritt, *kampagne, umfrage, studie, *bericht, bilanz, *strategie
  broschuere, *magazin, *richtlinie, *verordnung, *gesetz, mitarbeite*, kolleg*, neue[ns]? jahr, regeln, pflichten, *termine?, *partner*, trikots`;

export const LAUNCH_RULES = [
  {
    category: 'launch',
    all: [
      `launch*, introduc(es|ing), unveil*, debuts?, *premieren?, releases \\S+, rolls? out, say hello to, coming soon, (is|are) here$, (has|have) arrived
      now (available|offers?|shipping|in stock), (available|out) (now|to order), pre ?order, brings? … to (the )?market, new$, new in (our|the) range, new arrivals?
      (meet|discover|presents?|announces?|reveals?|showcases?|develops?) … (new|next gen*|first), all new, the new \\S+ #
      ^(\\S+ )?new \\S+ (\\S+ )?(\\S+ )?(for|with|from), ^(\\S+ )?neue[rs]? \\S+ (\\S+ )?(fuer|mit|aus|von), (announces|general) availability
      jetzt auch (als|mit|fuer|in der), ab \\S+ … (erhaeltlich|bestellbar)
      new (\\S+ )?(\\S+ )?(products?|range|line|series|models?|generation|version|service|solutions?|system)
      neu$, (produkt|welt|messe)?neuheit*, (markt|produkt|neu)einfuehrung, (markt|verkaufs|serien)start, neuentwicklung, auf den markt, lanciert
      neu (im (sortiment|programm|shop)|von|bei), (sofort|jetzt|neu) … (erhaeltlich|verfuegbar|lieferbar|(vor)?bestellbar), neue[rsn]? … (ist|sind) da
      stell(t|en) … (neue|erste|naechste)* … vor, (praesentier*|zeigt|entwickelt) … (neue|erste|naechste)*, fuehr(t|en) … neue* … ein
      starte[nt] … (*service|*dienst|*shop|verkauf|*produktion|*fertigung), biete[nt] (jetzt|nun|ab sofort|kuenftig), sortimentserweiterung
      (der|die|das) neue \\S+ (\\S+ )?#, (neue|naechste)[rsn]? (\\S+ )?(produkt*|*serie|*reihe|*linie|modell*|*generation|version|variante*|*loesung)`,
    ],
    unless: NO_LAUNCH,
  },
  {
    category: 'launch',
    all: [
      OFFERING,
      'adds?, added, addition to, expands?, extends?, broadens, erweiter(t|n), ergaenz(t|en), zuwachs (im|fuer|bei), baut … aus',
    ],
    unless: NO_LAUNCH,
  },
];
