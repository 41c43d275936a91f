/** German words that say what to compute. lexicon.js explains the notation. */
export const OPERATORS = {
  'wh:who': 'wer, wem, wen, wessen, jemand(|en)',
  'wh:which': 'welche(|n), was fuer',
  'wh:which grammaticalNumber:singular': 'welche(r|s|m)',
  'wh:what': 'was',
  'wh:which dimension:product:either': 'womit, wofuer, wovon, woran',
  'wh:when': 'wann, Datum, wie lange',
  'wh:when edge:first verb:buy': 'seit wann, schon (|unser) Kunde',
  'wh:where': 'wo, woher, wohin',
  'wh:howMuch': 'wie (viel|hoch|gross|stark|sehr), wieviel',
  'wh:howMany': 'wie viele(|n), wieviele(|n), zaehl(|e|en)',
  countOf: 'Anzahl (|der|an|von), Zahl (der|an|von|unserer)',
  list: 'Liste, list, auflisten, Auflistung, nenn(|e|en), Namen, Uebersicht, Ueberblick, Aufstellung, aufzaehlen, namentlich',
  by: 'nach, pro, je, per, jed~, einzeln(e|en|er|es|em), je nach, jeweilig~, eine (Zeile|Zahl|Summe) (pro|je)',
  split: `auf(geteilt|teilen|teilung|geschluesselt|schluesseln|schluesselung|gegliedert|gliedern|gedroeselt|droeseln|gesplittet|splitten)
    verteil(t|en|te|ten|ung), teil(|t), schluess(el|le|ele), droesel, split(|te|ten), glieder(|e|n), gegliedert, getrennt, gruppier(|e|t|en)
    jeweils, einzeln, separat, unterteilt, (he|)runter(gebrochen|brechen), brich
    nacheinander, der Reihe nach, im Einzelnen, fuer sich, gestaffelt, differenziert, aufgefaechert, faecher(|e)`,
  'sort:desc': 'Rang(liste|folge), Ranking, Reihenfolge, sortier(|e|t|en), geordnet, ordne, absteigend~, Hitliste',
  'sort:asc': 'aufsteigend~',
  'rank:desc': `top, (|aller)(best|groesst|hoechst|staerkst)~, (wichtigst|wertvollst|erfolgreichst|beliebtest|dickst|gefragtest|kraeftigst|deutlichst)~, fuehrend~
    fuehr(t|en|te), Spitze(|n), Spitzenreiter(|in), (|ganz) vorn(|e), ganz oben, (Nummer|Platz|Nr) (eins|1), Haupt, Lieblings, Rekord, Sieger, die Nase vorn
    Maximum
    (fleissigst|fettest|oberst|bedeutendst|heftigst|massivst)~, Primus, Champion, Favorit(|en), Hoehepunkt, Bestwert, dominier(t|te), Platzhirsch, erste(n|r) (Platz|Stelle)
    am (tiefsten|weitesten|haertesten), ober(e|en) Ende, Tabellenfuehrer, Spitzenplatz, Spitzengruppe
    (aergst|krassest|extremst|steilst|schaerfst|drastischst|rasantest)~`,
  'rank:desc:quantifier': 'meist~',
  'rank:desc percent': 'schnellst~',
  'rank:desc measure:revenue': 'umsatz(staerkst|best|groesst|traechtigst)~',
  'rank:asc measure:revenue': 'umsatz(schwaechst|aermst)~',
  'rank:desc hint:profit:strict':
    '(profitabelst|rentabelst|lukrativst|gewinnstaerkst|ertragsstaerkst|gewinnbringendst|eintraeglichst|ertragreichst|gewinntraechtigst)~',
  'rank:asc hint:profit:strict': '(unprofitabelst|unrentabelst|gewinnschwaechst|ertragsschwaechst)~',
  'rank:desc measure:margin': 'margenstaerkst~',
  'rank:asc measure:margin': 'margenschwaechst~',
  'rank:desc hint:quantity': 'meist(verkauft|gekauft|bestellt)~, absatzstaerkst~',
  'rank:asc hint:quantity': 'absatzschwaechst~',
  'rank:desc hint:orderCount': 'haeufigst~, oeftesten, aktivst~, auftragsstaerkst~',
  'rank:asc hint:orderCount': 'seltenst~',
  'rank:desc change:up': 'wachstumsstaerkst~',
  'rank:asc': `(schlechtest|schwaechst|kleinst|niedrigst|geringst|miesest|magerst)~, Schlusslicht(|er), Flop(|s), (|ganz) hinten, ganz unten
    letzte(|n|r) (Platz|Stelle), Minimum, rote Laterne
    hinkt, (abgeschlagen|mauest|duennst|flauest|ruhigst|schlimmst)~, Sorgenkind(|er), Tiefpunkt, unterst~, hinterst~
    tiefste(|n|r), unter(e|en) Ende, Tabellenende, im Keller`,
  'rank:asc:quantifier': 'wenigst(e|en)',
  'edge:last': '(|aller)letzt~ (|Mal), zuletzt, letztmal(s|ig), (neuest|neust|juengst|aktuellst)~',
  'edge:first': '(|aller)erst(e|en|er|es|em) (|Mal), erstmal(s|ig), zuerst, (fruehest|aeltest)~',
  longest: 'am laengsten',
  new: 'neu~, akquiriert, frisch~, angeworben, geworben, eingestiegen',
  lapsed: `inaktiv~, abgewandert~, abgesprungen~, eingeschlafen~, schlafend~, ruhend~, verloren(e|en), still, verstummt, Funkstille
    aufgehoert, weggeblieben, Karteileichen
    abgetaucht, untergetaucht, verschwunden, weggefallen, passiv~, ruhig geworden, (sich|uns) verabschiedet, ferngeblieben
    Flaute, Sendepause, Ebbe, Stille`,
  gain: '(|dazu|hinzu)(gewonnen|gewinnen), (dazu|hinzu)(gekommen|kamen), hinzu, Gewinner, gewann(|en)',
  lose: 'verloren, verlier(e|en|t|er), verlor',
  'change:up': `Wachstum(|s), (|an)gewachsen, wachs(en|end|ende|enden), waechst, wuchs(|en), (|an)gestiegen, steig(t|en|ern|erte|erten), stieg(|en), gesteigert
    Steigerung(|en|s), Anstieg, Zuwachs, Zuwaechse(|n), Zunahme, zugenommen, zugelegt, zulegen, legte(|n), erhoeht, verbessert, Aufsteiger, nach oben
    (hoch|rauf)gegangen, ausgebaut, Sprung, steigend~, (das|groesste|groessten|staerkste|hoechste|ein) Plus
    geklettert, kletterte, angezogen, aufgeholt, draufgepackt, Aufschwung, Verbesserung, Erhoehung, bergauf, hochgefahren, aufgestockt, legt
    legen, Boden gutgemacht`,
  'change:down': `Rueckgang(|s), Rueckgaenge(|n), zurueckgegangen, ruecklaeufig~, gesunken, sink(t|en), sinkend~, sank(|en), (|ab)gefallen, fiel(|en), geschrumpft, schrumpf(t|en)
    eingebrochen, Einbruch, Einbrueche, Einbussen, eingebuesst, nachgelassen, abgebaut, verschlechtert, Absteiger, nach unten, runtergegangen, abgerutscht
    abgesackt, reduziert, verringert, weggebrochen, zurueckgefahren, abgestuerzt
    eingeknickt, abgeflaut, nachgegeben, geschwaechelt, schwaechel(t|n), bergab, Delle, Abschwung, Verschlechterung, brach(|en), schrumpfte(|n), gekuerzt
    negativ~ Wachstum, (Negativ|Minus)wachstum, Federn gelassen, Boden verloren`,
  'change:up measure:revenue': 'Umsatz(plus|gewinner), Mehrumsatz',
  'change:down measure:revenue': 'Umsatz(minus|verlust|verluste|verlierer)',
  change: `Veraenderung(|en), veraendert(|e), Aenderung, geaendert, Abweichung, (gestiegen|gewachsen) oder (gesunken|gefallen|geschrumpft)
    (rauf|hoch) oder runter, (|im) Plus oder (|im) Minus
    weich(t|en), wich(|en), abgewichen, (vor|ueber) oder (hinter|unter), besser oder schlechter`,
  'change step:year': 'Vorjahresvergleich',
  'versus step:year': 'Jahresvergleich',
  'change step:month': 'Vormonatsvergleich',
  'particle:down': 'zurueck, runter',
  'particle:up': 'rauf',
  trend:
    'Trend(|s), Entwicklung, entwickel(t|te|n|ten), Verlauf, Zeitverlauf, verlief, ueber die Zeit, Historie, Kurve, Zeitreihe',
  'trend:month': 'Jahresverlauf, uebers Jahr',
  versus: `gegen, gegenueber, ggue, versus, vs, Vergleich, vergleich(e|en|st), verglichen, gegenueberstell(en|ung), gegenuebergestellt, nebeneinander
    gegeneinander, kontra, contra, Duell, verhaelt, verhalten, (im|ins) Verhaeltnis, Relation, abgleichen`,
  'versus difference': 'Unterschied, Differenz, Abstand, unterscheide(t|n), Vorsprung',
  'comparative:gt': 'mehr, (hoeher|groesser|besser|staerker)~',
  'comparative:lt': 'weniger, (niedriger|kleiner|geringer|schlechter|schwaecher)~',
  than: 'als',
  'bound:gt': 'ueber, oberhalb (|von), jenseits (|von)',
  'bound:gte': 'mindestens, wenigstens, ab, nicht weniger als',
  'bound:lt': 'unter, unterhalb (|von), hinter',
  'bound:lte': 'hoechstens, maximal, bis (|zu), nicht mehr als',
  'bound:eq': 'genau, exakt',
  'bound:between': 'zwischen',
  'trailingBound:gte': '(oder|und) (mehr|darueber|hoeher|oefter), aufwaerts',
  'trailingBound:gt': 'geknackt, ueberschritten, uebertroffen',
  'trailingBound:lte': '(oder|und) (weniger|darunter)',
  share: `Anteil(|e|en|s), anteilig, anteilsmaessig, (welcher|welchen) Teil
    Beitrag, abhaengig, Abhaengigkeit, Bruchteil`,
  'wh:howMuch share preposition:of': '(wie viel|wieviel) (vom|des|unseres|von unserem|von dem)',
  percent: 'Prozent(|e|en|satz), prozentual~, relativ~, Rate, Quote',
  absolute: 'absolut~',
  average: 'Durchschnitt(|s), durchschnittlich~, Schnitt, im Mittel, mittler~, typisch~, Mittelwert',
  distinct: 'verschieden~, unterschiedlich~, eindeutig~',
  total: `insgesamt, gesamt~, zusammen(|gerechnet|genommen|gezaehlt|rechnen), Summe, summier(e|t), addier(e|t), total, alles in allem
    ueber alle, gemeinsam, summa summarum
    zusammenaddiert, aufaddiert, zusammengefasst, zusammenzaehlen, im Ganzen, Gesamtsumme, (landes|bundes)weit, in einer Zahl`,
  whole: 'ganz(e|en|er|es), komplett~, voll(e|en|es)',
  negation: 'nicht (|mehr), kein~, nichts (|mehr), nix (|mehr), null, weder, kein~ einzig~ (|Mal)',
  'negation:never': 'nie, niemals',
  anything: 'gar, ueberhaupt',
  exclusion: `ohne, ausser, ausserhalb (|von|der|des), exklusive, abzueglich, abgesehen (von|vom), mit Ausnahme (|von|der|des), bis auf, minus
    streich(|e), entfern(|e), ignorier(|e), (raus|weg) mit`,
  'exclusion:either': 'ausgenommen',
  trailingExclusion: `(raus|heraus)(gerechnet|rechnen|rechnet|rechne|genommen|nehmen|nimmt|nehme|lassen|laesst|gelassen), weg(gelassen|lassen|laesst|lasse)
    aussen vor, aus(geklammert|klammern|klammert|geschlossen|schliessen|blenden), nicht (mitgerechnet|mitgezaehlt|mitzaehlen|mitrechnen|mitzaehlt|eingerechnet|beruecksichtigt)
    abgezogen, abzieh(t|en|e)`,
  exclusionVerb: 'lass(|e|en), laesst, rechne(|n|t), nimm',
  exclusionParticle: 'raus, weg, heraus',
  only: 'ausschliesslich, nur, lediglich, allein(|e), beschraenk(|e|t|en), (ein|be)grenz(en|t), gefiltert, filter(|e|n), einschraenken',
  'only:weak': 'bloss',
  both: 'sowohl, beide(|n|s)',
  and: 'und, sowie, plus, als auch, samt',
  or: 'oder, bzw, beziehungsweise',
  but: 'aber, jedoch, allerdings, obwohl',
  'but:instead': 'sondern',
  'verb:buy': `(|ein)(kauft|kaufen|kaufte|kauften|gekauft), gekauft~, (|nach)bestell(t|en|te|ten), bestellt~, geordert, order(t|n|te|ten), bezieh(t|en), bezogen
    abgenommen, abnehmen, abnimmt, aktiv~, gehoert, gemeldet, probiert, aufgegeben, erteilt, platziert, getaetigt, beauftragt
    zugeschlagen, geshoppt, angefordert, abgerufen, eingereicht, bestelle, nachgeordert, angeruehrt, ausprobiert, getestet, zugegriffen
    (|ge|rein|zu)schick(t|en|te|ten), gesendet, kaufend~, bestellend~, reingegeben, ausgeloest(e|en), vergeben, unterschrieben
    aufgetaucht, blicken lassen, eingedeckt, geruehrt, Mucks, Lebenszeichen`,
  'verb:buy exclusionVerb': 'nehmen, nimmt, nahm(|en), genommen',
  'verb:sell': `verkauf(e|en|t), verkauft~, abgeschlossen, geschrieben, vertrieben, betreut, bearbeitet, (rein|herein)geholt, losgeworden, beliefer(n|t)
    eingetuetet, an Land gezogen, verkaufst, vertickt, bedien(t|en), vermittelt`,
  'verb:link': `(entfaellt|entfallen|entfiel|entfielen|stammt|stammen|stammte|kommt|kommen|kam|kamen|geht|gehen|ging|gingen|macht|machen|machte|machten)
    besteh(t|en), bestand(en), bestand (der|die|das|unser)`,
  'verb:be grammaticalNumber:singular': 'ist, war, isses, wars',
  'verb:be grammaticalNumber:plural': 'sind, waren, warens',
  'preposition:of': 'von, vom, des',
  'preposition:in': 'in, im, innerhalb, waehrend',
  'preposition:whole': 'an, am, zum',
  preposition: 'mit, bei, beim, fuer, fuers, aus, auf, zu, zur, durch, ins, aufs, ans',
  we: 'wir, unser~, unsre(|m|n|r), ich, mein~',
  'reference:entity':
    'er, ihm, ihn, ihnen, ihr~, sein(e|en|er|em|es), sie, dafuer, damit, dort, dorthin, davon, daran, dies(e|er|em|en|es), von denen, darunter',
  'reference:weak': 'das, es, da, deren, dessen, denen, dabei, dazu, drin, darin, sein',
  'followUp reference:weak': '(sieht|sah) (das|es|s), siehts, sahs',
  followUp: `(was|wie) (ist|war|wars|waers|steht|stehts) (|es) mit, dasselbe, das (gleiche|selbe|ganze), gleiche(|s) (Frage|Spiel), stattdessen`,
  'followUp:additive': 'zusaetzlich, ausserdem, inklusive, einschliesslich',
  opener: 'jetzt, nun, dann, nochmal, noch (mal|einmal)',
  correction: `ne, (|ach) (quatsch|nee|nein), sorry, ich mein(|e|te), mein(|e|te) ich, Entschuldigung, pardon, Korrektur, (|oder) besser gesagt, (|oder|doch) lieber
    warte, Moment, falsch, stopp`,
  hesitation: 'aeh, aehm, oeh, oehm, hm, hmm, ehm, mhm, also',
  replacement: 'statt, anstatt, anstelle (|von)',
  situation: `bin, fahr(|e), besuch(|e), treff(|e), Termin, Kunden(termin|besuch), unterwegs, auf dem Weg, steh(|e), sitz(|e), flieg(|e), Gespraech, muss
    bevor, ehe, anruf(e|en), ruf(|e), telefonier(e|en), reingeh(e|en), vorbei(|schauen|fahre), Tour, Reise, Vorbereitung auf`,
  'smallTalk:greeting': `hallo, hi, hey, moin, servus, guten (Morgen|Tag|Abend), gruess (dich|Gott), grueezi
    servas, griass di, sali, hoi, Mahlzeit`,
  'smallTalk:thanks': `danke (|schoen|dir|sehr), (vielen|besten) Dank, dankeschoen, tschuess, abbrechen, vergiss es, egal
    merci`,
  'smallTalk:help': `Hilfe, was kannst du, was (kann|soll) ich (|dich|hier) (|alles|so|noch) (fragen|sagen|tun|machen), (welche|was fuer) Fragen, Beispiel(|e)
    wie funktioniert das, wer bist du, was weisst du, welche Daten (hast du|gibt es)`,
  'confirmation:yes': 'ja, jawohl, jo, jep, richtig, stimmt, korrekt',
  'dimension:customer:plural vague': 'Leute(|n)',
  'hint:profit': 'abgeworfen, wirft, werfen, warf(|en), abwirft, abwerfen',
  reverse: 'umgekehrt, anders(| )(rum|herum), (am|das) andere(|n) Ende, Gegenteil',
  'and bound:gt': 'und mehr als',
  'and bound:lt': 'und weniger als',
  'ordinal:2 rank:desc': 'Zweitplatzierte(|n|r), naechst(best|groesser)~',
  'rank:desc dimension:product:singular': 'Zugpferd',
  'rank:desc dimension:product:plural': 'Zugpferde',
  'bound:gte number:10000': 'fuenfstellig~',
  'bound:gte number:100000': 'sechsstellig~',
  'bound:gte number:1000000': 'siebenstellig~',
  unclear: 'mit (und|oder) ohne, wie viel mal (groesser|mehr|hoeher|so viel)',
  successor: 'neben',
  weakly: 'schlecht, schwach, wenig, kaum, schleppend',
  'verb:buy habit:resumed': 'wieder (bestellt|gekauft), zurueckgekommen',
  'verb:buy habit:ongoing': 'noch aktiv',
  'total everywhere': 'ueberall, weltweit, global, (firmen|unternehmens)weit',
  'modal:should': 'soll(|te) ich, soll(|t)en wir',
  modal: '(kann|koennte|muss) ich, (koennen|koennten|muessen) wir',
  'action:contact':
    'besuchen, kontaktieren, nachfassen, anfahren, zurueckgewinnen, reaktivieren, als naechstes (besuchen|anrufen)',
  'action:offer': 'anbieten',
  position: 'welche(|m|n|r) (Platz|Rang|Stelle|Position), wievielte(|m|n|r) (Platz|Stelle)',
  overview: 'wie (laeuft das Geschaeft|laufen die Geschaefte)',
  recent: 'in letzter Zeit, kuerzlich, neulich',
  'periodReference:same': 'damals, (in|zu) (dieser|der) Zeit, in (diesem|dem) Zeitraum',
  'periodReference:after': 'seitdem, seither, danach',
  'periodReference:before': 'vorher, zuvor',
  notOnly: 'nicht (nur|bloss)',
  'total:cumulative': 'kumuliert~, aufsummiert',
  nextRows: 'naechste(|n), weitere(|n)',
  'number:250000': '(|eine|einer) Viertel(| )million',
  clockUnit: '(|halben) Stunde(|n), Viertelstunde, Minuten, Uhr',
  'situation:past': 'ich war, war (gerade|eben), komme (gerade|eben) (von|vom|aus), besucht, getroffen',
  'negation verb:buy': 'net (|mehr) (bestellt|gekauft)',
};
