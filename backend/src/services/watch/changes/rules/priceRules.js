const PRICE = `prices?, pricing, (shipping|freight|our|rental|hourly) (# )?rates, surcharges?, fees?, charges, (delivery|shipping|service) charge, *preise, *preisen, preisliste
  *zuschlag, *zuschlaege, *gebuehr(en)?, *pauschalen?, tarife, konditionen, versandkosten, preis (fuer|von|pro|je)`;
const TIME_LIMIT = `until, through*, this (week|weekend|month), limited time, while stocks last, when you (buy|order|spend), with every
  bis (zum|ende|#|*tag), beim kauf, zu jede[rm], solange, nur (heute|im|diese*|fuer kurze)`;

export const PRICE_RULES = [
  {
    category: 'price',
    all: [
      `*preis(erhoehung|senkung|anpassung|aenderung|anhebung|reduzierung|steigerung|sturz|update|runde)*, teuerungszuschlag
      (wird|werden|jetzt|sofort|dauerhaft) … (teurer|guenstiger|billiger), koste[nt] (jetzt|kuenftig|ab), verteuer*
      (now|gets?|got|becomes?) (#% )?(cheaper|more (expensive|affordable)), now costs?, will cost
      (up|down|by|um) (currency #|# currency|# euros?) (per|pro|je|a)`,
    ],
  },
  {
    category: 'promotion',
    all: [
      `#%? off, save (up to )?(#%|currency), discounts?, half price, currency # back, cashback, rebates?, trade in (your|offer|bonus), clearance
      (spring|summer|autumn|fall|winter|flash|january|stock|year|anniversary|easter) (sale|deals|offers?|specials?), on sale, sale$, sale (starts|ends|now)
      special offers?, (limited time|introductory|launch|bundle) (offer|price|deal), (deals?|offers?) of the (day|week|month), offer (ends|runs|valid)
      promo, promotion(al)?, voucher, coupon, black (friday|week), cyber monday, buy … get … free, # for #, (two|three|four|five|six) for (the price of )?(one|two|three|four|five), 0% financ*
      *rabatt*, *nachlass, sonder(angebot|preis|aktion|kondition|posten)*, aktions(preis|angebot|woche|zeitraum|paket)*, gutschein*
      *schlussverkauf, abverkauf, lagerraeumung, restposten, (eintausch|wechsel)praemie, 0% finanzierung, zum halben preis
      (fruehjahrs|fruehlings|oster|sommer|herbst|winter|preis|jubilaeums|messe|monats|kennenlern|einfuehrungs)(aktion|angebot)*, einfuehrungspreis*
      aktion$, #% (auf|guenstiger|sparen|reduziert), sparen sie … (#%|currency|euro), zum preis von #$, gratis dazu, # kaufen … (be)?zahlen, aktion (gilt|endet), angebote? (der woche|des monats)`,
    ],
    unless: 'energy, energie*, co2, emission*, health',
  },
  {
    category: 'promotion',
    all: [
      'free (shipping|delivery|gift|installation|upgrade), (a|get|receive) … free, for free, gratis, geschenkt, kostenlos*, versandkostenfrei, frei haus',
      TIME_LIMIT,
    ],
    unless: '*tickets?, regist*, anmeld*, eintritt*, hotline, *seminar*',
  },
  {
    category: 'price',
    all: [
      PRICE,
      `increas*, rais(e|es|ed|ing), ris(e|es|ing), hikes?, cuts?, cutting, lower(s|ed|ing)?, reduc*, decreas*, drops?, dropped, falls?, adjust*
      chang(e|es|ed|ing), updat(e|es|ing), revis*, go(es|ing)? (up|down), slash*, freez*, effective
      new (\\S+ )?(prices?|pricing|surcharge|fees?), introduc* … surcharges?, surcharges? … (introduc*|appl(y|ies)|added|ends?|removed)
      erhoeh*, steigen, steigt, senk(t|en|ung), gesenkt, sink(t|en), anpass*, angepasst, anzupassen, (pass|heb)(t|en) … an, an(zu)?heb*, angehoben
      reduzier*, aender*, geaendert, erheb(t|en), berechnen (wir )?(ab|kuenftig), entfaellt, neue[rn]? (*preis*|konditionen|tarife|*zuschlag)
      fuehr(t|en) … *zuschlag … ein, *zuschlag … (eingefuehrt|erhoben)`,
    ],
    unless: 'may change, (share|stock) price, last (update|changed), zuletzt',
  },
];
