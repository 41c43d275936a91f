const EXECUTIVE = `ceo, cfo, coo, cto, cso, cco, cmo, chief … officer, chief executive, director, president, vp, chair(man|woman|person)?
  head of, (general|country) manager, (executive|management|supervisory|the|its) board, leadership, (management|executive) team
  geschaeftsfuehr*, geschaeftsleit*, *vorstand*, aufsichtsrat*, verwaltungsrat*, leiter(in)?, leitung, *chef, *chefin, *spitze
  (vertriebs|verkaufs|marketing|werks?|niederlassungs|bereichs|standort)leit*, fuehrung(steam)?, prokur*`;
const SITE = `branch(es)?, offices?, plants?, mills?, factory, facility, facilities, warehouses?, depots?, stores?, showrooms?, sites?
  locations?, hubs?, trade counters?, outlets?, premises, cent(re|er)s?, headquarters, subsidiary, *standort*, *niederlassung*, filiale*, *werk, *werks, *lager
  *lagers, *zentrum, *zentrums, *center, *buero, *halle, *fabrik, *zentrale, *sitz, (tochter|vertriebs|landes)gesellschaft
  produktionsstaette, *stuetzpunkt, (abhol|fach|gross|bau)markt, geschaeftsstelle`;
const BUSINESS = `business(es)?, compan(y|ies), division, unit, subsidiary, stake, rival, competitor, start ?up, maker, manufacturer
  distributor, specialist, *sparte, geschaeftsbereich*, *geschaeft, tochter*, *anteile, *mehrheit, wettbewerber, *hersteller
  *haendler, *spezialisten`;

export const COMPANY_RULES = [
  {
    category: 'management',
    all: [
      EXECUTIVE,
      `appoint*, names, named, joins?, (steps?|stepping|stepped|stands?) (down|up|aside), resign*, retire*, retiring, succeeds?
      success(or|ion), transition, promote[sd] … to, promoted, leaves, to leave, depart(s|ure), hires, welcomes … as, becomes
      elect(s|ed), takes? over as, hands over, taps, picks, changes? (in|to|at|of), (leadership|board) changes?, strengthens, expands … (board|team)
      new (\\S+ )?(ceo|cfo|coo|cto|chief|head|president|chair*|director|leadership)
      ernannt, ernennt, beruft, berufen, bestellt, gewaehlt, befoerdert, nachfolge*, folgt auf, verlaesst, scheidet, ruhestand
      tritt … (zurueck|ab|an), *wechsel, wechselt, veraenderung(en)?, verstaerkung, holt … (in|als), gewinnt … als, (rueckt|steigt) … auf
      neue[rn]? (ceo|cfo|geschaeftsf*|geschaeftsl*|*vorstand*|*leit(er|erin|ung)|*chef|*chefin|*spitze|fuehrung), neu (im|in der|an der|auf*)
      wird (\\S+ )?(ceo|cfo|geschaeftsf*|*vorstand*|*leiter*|*chef*)
      (uebernimmt|verstaerkt|erweitert|uebergibt|verabschiedet) … (geschaeftsf*|*leitung|vorstand*|fuehrung*)`,
    ],
    unless: 'of the year, des jahres, interview, (market|technology) leadership',
  },
  {
    category: 'management',
    all: [
      `(fuehrungs|generations|chef|vorstands|geschaeftsfuehrer|stab)wechsel, staffel(stab)?uebergabe, personalie, doppelspitze
      (leitet|verantwortet) (ab|jetzt|kuenftig|seit), takes? the (helm|reins), management changes?, (joins|appointed|hired) … to lead`,
    ],
  },
  {
    category: 'acquisition',
    all: [
      `acquir(e|es|ed|ing), acquisition, takeover, (takes?|taken|taking) over, merg(e|es|ed|er|ing), buys, bought by, buyout, divest*
      (agrees|plans|set|deal) to (buy|sell), (buy|purchases?|sells?|sold) … for currency # (million|billion|m|bn), joint venture
      (majority|minority|#%|a) stake, (becomes?|now) part of, (joins|welcomes) … (group|family)$, new owners?(hip)?, spins? off
      uebernimmt, uebernommen, *uebernahme, fusion*, zusammenschluss, schliessen sich … zusammen, verschmelzung, erwirbt, erworben
      kauft, zukauf, akquisition, akquiriert, veraeusser*, *heitsbeteiligung, steigt bei … ein, gemeinschaftsunternehmen
      (wird|jetzt|nun|kuenftig) teil (der|von|des), gehoert (jetzt|nun|kuenftig|ab sofort) zu[rm]?, neue[rn]? (eigentuemer|gesellschafter|inhaber)`,
    ],
    unless: `(talent|customer|data) acquisition, skills, certif*, trucks, vehicles, zertifi*, *verantwortung, *patenschaft
      schirmherrschaft, *kosten, kostenuebernahme, haftung, gewaehr, garantie, fuer sie, aufgaben?, wer, lkw, *fahrzeuge`,
  },
  {
    category: 'acquisition',
    all: [
      BUSINESS,
      'sells … to, sale of, to buy, purchases, snaps up, verkauft … an, verkauf (der|des), trennt sich von, beteiligt sich',
    ],
  },
  {
    category: 'location',
    all: [
      SITE,
      `opens?, opened, opening, inaugurat*, establish(es)?, relocat*, mov(es|ed|ing) (to|into), builds?, (breaks?|broke|broken) ground, ground ?(breaking|broken)
      ribbon, expands, expansion, clos(es|ing|ure), (to|will) (close|move), shuts?
      (new|second|third) (\\S+ )?(branch|office|plant|mill|factory|facility|warehouse|depot|store|showroom|site|location|hub|cent(re|er)|headquarters)
      (er)?oeffne*, *eroeffnung, eingeweiht, weiht, einweihung, bezieht, baut, errichtet, gruendet, spatenstich, grundstein*, richtfest
      in betrieb, neubau, erweitert, erweiterung, schliesst, schliessung, verlagert, verlegt, umzug, zieht … um
      (neue|zweite|dritte|weitere)[rsnm]? (*standort|*niederlassung|filiale|werk|*lager|*zentrum|*center|*buero|*halle|*sitz|*zentrale)s?`,
    ],
    unless: `opening (hours|times), open (day|house|from|monday|daily|until|on), holidays?, christmas, offenen tuer, feiertag*, weihnacht*
      netzwerk, handwerk`,
  },
  {
    category: 'location',
    all: [
      `expands? (in)?to, expansion (in)?to, enters … market, (expands|strengthens) … (presence|footprint), (we are|we re|we have|we ve) mov(ed|ing)
      expandiert (nach|in), markteintritt, neueroeffnung, (standort|werks)(schliessung|erweiterung), wir (ziehen um|sind umgezogen)`,
    ],
  },
];
