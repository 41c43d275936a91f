/** German words that say what to compute. lexicon.js explains the notation. */
export const OPERATORS = {
  'wh:who': 'wer, wem, wen, wessen, jemand(|en)',
  'wh:which': 'welche(|n), was für',
  'wh:which grammaticalNumber:singular': 'welche(r|s|m)',
  'wh:what': 'was',
  'wh:which dimension:product:either': 'womit, wofür, wovon, woran',
  'wh:when': 'wann, Datum, wie lange',
  'wh:when edge:first verb:buy': 'seit wann, schon (|unser) Kunde',
  'wh:where': 'wo, woher, wohin',
  'wh:howMuch': 'wie (viel|hoch|groß|stark|sehr), wieviel',
  'wh:howMany': 'wie viele(|n), wieviele(|n), zähl(|e|en)',
  countOf: 'Anzahl (|der|an|von), Zahl (der|an|von|unserer)',
  list: 'Liste, list, auflisten, Auflistung, nenn(|e|en), Namen, Übersicht, Überblick, Aufstellung, aufzählen, namentlich',
  by: 'nach, pro, je, per, jed~, einzeln(e|en|er|es|em), je nach, jeweilig~, eine (Zeile|Zahl|Summe) (pro|je)',
  split: `auf(geteilt|teilen|teilung|geschlüsselt|schlüsseln|schlüsselung|gegliedert|gliedern|gedröselt|dröseln|gesplittet|splitten)
    verteil(t|en|te|ten|ung), teil(|t), schlüss(el|le|ele), drösel, split(|te|ten), glieder(|e|n), gegliedert, getrennt, gruppier(|e|t|en)
    jeweils, einzeln, separat, unterteilt, (he|)runter(gebrochen|brechen), brich
    nacheinander, der Reihe nach, im Einzelnen, für sich, gestaffelt, differenziert, aufgefächert, fächer(|e)`,
  'sort:desc': 'Rang(liste|folge), Ranking, Reihenfolge, sortier(|e|t|en), geordnet, ordne, absteigend~, Hitliste',
  'sort:asc': 'aufsteigend~',
  'rank:desc': `top, (|aller)(best|größt|höchst|stärkst)~, (wichtigst|wertvollst|erfolgreichst|beliebtest|dickst|gefragtest|kräftigst|deutlichst)~, führend~
    führ(t|en|te), Spitze(|n), Spitzenreiter(|in), (|ganz) vorn(|e), ganz oben, (Nummer|Platz|Nr) (eins|1), Haupt, Lieblings, Rekord, Sieger, die Nase vorn
    Maximum
    (fleißigst|fettest|oberst|bedeutendst|heftigst|massivst)~, Primus, Champion, Favorit(|en), Höhepunkt, Bestwert, dominier(t|te), Platzhirsch, erste(n|r) (Platz|Stelle)
    am (tiefsten|weitesten|härtesten), ober(e|en) Ende, Tabellenführer, Spitzenplatz, Spitzengruppe
    (ärgst|krassest|extremst|steilst|schärfst|drastischst|rasantest)~`,
  'rank:desc:quantifier': 'meist~',
  'rank:desc percent': 'schnellst~',
  'rank:desc measure:revenue': 'umsatz(stärkst|best|größt|trächtigst)~',
  'rank:asc measure:revenue': 'umsatz(schwächst|ärmst)~',
  'rank:desc hint:profit:strict':
    '(profitabelst|rentabelst|lukrativst|gewinnstärkst|ertragsstärkst|gewinnbringendst|einträglichst|ertragreichst|gewinnträchtigst)~',
  'rank:asc hint:profit:strict': '(unprofitabelst|unrentabelst|gewinnschwächst|ertragsschwächst)~',
  'rank:desc measure:margin': 'margenstärkst~',
  'rank:asc measure:margin': 'margenschwächst~',
  'rank:desc hint:quantity': 'meist(verkauft|gekauft|bestellt)~, absatzstärkst~',
  'rank:asc hint:quantity': 'absatzschwächst~',
  'rank:desc hint:orderCount': 'häufigst~, öftesten, aktivst~, auftragsstärkst~',
  'rank:asc hint:orderCount': 'seltenst~',
  'rank:desc change:up': 'wachstumsstärkst~',
  'rank:asc': `(schlechtest|schwächst|kleinst|niedrigst|geringst|miesest|magerst)~, Schlusslicht(|er), Flop(|s), (|ganz) hinten, ganz unten
    letzte(|n|r) (Platz|Stelle), Minimum, rote Laterne
    hinkt, (abgeschlagen|mauest|dünnst|flauest|ruhigst|schlimmst)~, Sorgenkind(|er), Tiefpunkt, unterst~, hinterst~
    tiefste(|n|r), unter(e|en) Ende, Tabellenende, im Keller`,
  'rank:asc:quantifier': 'wenigst(e|en)',
  'edge:last': '(|aller)letzt~ (|Mal), zuletzt, letztmal(s|ig), (neuest|neust|jüngst|aktuellst)~',
  'edge:first': '(|aller)erst(e|en|er|es|em) (|Mal), erstmal(s|ig), zuerst, (frühest|ältest)~',
  longest: 'am längsten',
  new: 'neu~, akquiriert, frisch~, angeworben, geworben, eingestiegen',
  lapsed: `inaktiv~, abgewandert~, abgesprungen~, eingeschlafen~, schlafend~, ruhend~, verloren(e|en), still, verstummt, Funkstille
    aufgehört, weggeblieben, Karteileichen
    abgetaucht, untergetaucht, verschwunden, weggefallen, passiv~, ruhig geworden, (sich|uns) verabschiedet, ferngeblieben
    Flaute, Sendepause, Ebbe, Stille`,
  gain: '(|dazu|hinzu)(gewonnen|gewinnen), (dazu|hinzu)(gekommen|kamen), hinzu, Gewinner, gewann(|en)',
  lose: 'verloren, verlier(e|en|t|er), verlor',
  'change:up': `Wachstum(|s), (|an)gewachsen, wachs(en|end|ende|enden), wächst, wuchs(|en), (|an)gestiegen, steig(t|en|ern|erte|erten), stieg(|en), gesteigert
    Steigerung(|en|s), Anstieg, Zuwachs, Zuwächse(|n), Zunahme, zugenommen, zugelegt, zulegen, legte(|n), erhöht, verbessert, Aufsteiger, nach oben
    (hoch|rauf)gegangen, ausgebaut, Sprung, steigend~, (das|größte|größten|stärkste|höchste|ein) Plus
    geklettert, kletterte, angezogen, aufgeholt, draufgepackt, Aufschwung, Verbesserung, Erhöhung, bergauf, hochgefahren, aufgestockt, legt
    legen, Boden gutgemacht`,
  'change:down': `Rückgang(|s), Rückgänge(|n), zurückgegangen, rückläufig~, gesunken, sink(t|en), sinkend~, sank(|en), (|ab)gefallen, fiel(|en), geschrumpft, schrumpf(t|en)
    eingebrochen, Einbruch, Einbrüche, Einbußen, eingebüßt, nachgelassen, abgebaut, verschlechtert, Absteiger, nach unten, runtergegangen, abgerutscht
    abgesackt, reduziert, verringert, weggebrochen, zurückgefahren, abgestürzt
    eingeknickt, abgeflaut, nachgegeben, geschwächelt, schwächel(t|n), bergab, Delle, Abschwung, Verschlechterung, brach(|en), schrumpfte(|n), gekürzt
    negativ~ Wachstum, (Negativ|Minus)wachstum, Federn gelassen, Boden verloren`,
  'change:up measure:revenue': 'Umsatz(plus|gewinner), Mehrumsatz',
  'change:down measure:revenue': 'Umsatz(minus|verlust|verluste|verlierer)',
  change: `Veränderung(|en), verändert(|e), Änderung, geändert, Abweichung, (gestiegen|gewachsen) oder (gesunken|gefallen|geschrumpft)
    (rauf|hoch) oder runter, (|im) Plus oder (|im) Minus
    weich(t|en), wich(|en), abgewichen, (vor|über) oder (hinter|unter), besser oder schlechter`,
  'change step:year': 'Vorjahresvergleich',
  'versus step:year': 'Jahresvergleich',
  'change step:month': 'Vormonatsvergleich',
  'particle:down': 'zurück, runter',
  'particle:up': 'rauf',
  trend:
    'Trend(|s), Entwicklung, entwickel(t|te|n|ten), Verlauf, Zeitverlauf, verlief, über die Zeit, Historie, Kurve, Zeitreihe',
  'trend:month': 'Jahresverlauf, übers Jahr',
  versus: `gegen, gegenüber, ggü, versus, vs, Vergleich, vergleich(e|en|st), verglichen, gegenüberstell(en|ung), gegenübergestellt, nebeneinander
    gegeneinander, kontra, contra, Duell, verhält, verhalten, (im|ins) Verhältnis, Relation, abgleichen`,
  'versus difference': 'Unterschied, Differenz, Abstand, unterscheide(t|n), Vorsprung',
  'comparative:gt': 'mehr, (höher|größer|besser|stärker)~',
  'comparative:lt': 'weniger, (niedriger|kleiner|geringer|schlechter|schwächer)~',
  than: 'als',
  'bound:gt': 'über, oberhalb (|von), jenseits (|von)',
  'bound:gte': 'mindestens, wenigstens, ab, nicht weniger als',
  'bound:lt': 'unter, unterhalb (|von), hinter',
  'bound:lte': 'höchstens, maximal, bis (|zu), nicht mehr als',
  'bound:eq': 'genau, exakt',
  'bound:between': 'zwischen',
  'trailingBound:gte': '(oder|und) (mehr|darüber|höher|öfter), aufwärts',
  'trailingBound:gt': 'geknackt, überschritten, übertroffen',
  'trailingBound:lte': '(oder|und) (weniger|darunter)',
  share: `Anteil(|e|en|s), anteilig, anteilsmäßig, (welcher|welchen) Teil
    Beitrag, abhängig, Abhängigkeit, Bruchteil`,
  'wh:howMuch share preposition:of': '(wie viel|wieviel) (vom|des|unseres|von unserem|von dem)',
  percent: 'Prozent(|e|en|satz), prozentual~, relativ~, Rate, Quote',
  absolute: 'absolut~',
  average: 'Durchschnitt(|s), durchschnittlich~, Schnitt, im Mittel, mittler~, typisch~, Mittelwert',
  distinct: 'verschieden~, unterschiedlich~, eindeutig~',
  total: `insgesamt, gesamt~, zusammen(|gerechnet|genommen|gezählt|rechnen), Summe, summier(e|t), addier(e|t), total, alles in allem
    über alle, gemeinsam, summa summarum
    zusammenaddiert, aufaddiert, zusammengefasst, zusammenzählen, im Ganzen, Gesamtsumme, (landes|bundes)weit, in einer Zahl`,
  whole: 'ganz(e|en|er|es), komplett~, voll(e|en|es)',
  negation: 'nicht (|mehr), kein~, nichts (|mehr), nix (|mehr), null, weder, kein~ einzig~ (|Mal)',
  'negation:never': 'nie, niemals',
  anything: 'gar, überhaupt',
  exclusion: `ohne, außer, außerhalb (|von|der|des), exklusive, abzüglich, abgesehen (von|vom), mit Ausnahme (|von|der|des), bis auf, minus
    streich(|e), entfern(|e), ignorier(|e), (raus|weg) mit`,
  'exclusion:either': 'ausgenommen',
  trailingExclusion: `(raus|heraus)(gerechnet|rechnen|rechnet|rechne|genommen|nehmen|nimmt|nehme|lassen|lässt|gelassen), weg(gelassen|lassen|lässt|lasse)
    außen vor, aus(geklammert|klammern|klammert|geschlossen|schließen|blenden), nicht (mitgerechnet|mitgezählt|mitzählen|mitrechnen|mitzählt|eingerechnet|berücksichtigt)
    abgezogen, abzieh(t|en|e)`,
  exclusionVerb: 'lass(|e|en), lässt, rechne(|n|t), nimm',
  exclusionParticle: 'raus, weg, heraus',
  only: 'ausschließlich, nur, lediglich, allein(|e), beschränk(|e|t|en), (ein|be)grenz(en|t), gefiltert, filter(|e|n), einschränken',
  'only:weak': 'bloß',
  both: 'sowohl, beide(|n|s)',
  and: 'und, sowie, plus, als auch, samt',
  or: 'oder, bzw, beziehungsweise',
  but: 'aber, jedoch, allerdings, obwohl',
  'but:instead': 'sondern',
  'verb:buy': `(|ein)(kauft|kaufen|kaufte|kauften|gekauft), gekauft~, (|nach)bestell(t|en|te|ten), bestellt~, geordert, order(t|n|te|ten), bezieh(t|en), bezogen
    abgenommen, abnehmen, abnimmt, aktiv~, gehört, gemeldet, probiert, aufgegeben, erteilt, platziert, getätigt, beauftragt
    zugeschlagen, geshoppt, angefordert, abgerufen, eingereicht, bestelle, nachgeordert, angerührt, ausprobiert, getestet, zugegriffen
    (|ge|rein|zu)schick(t|en|te|ten), gesendet, kaufend~, bestellend~, reingegeben, ausgelöst(e|en), vergeben, unterschrieben
    aufgetaucht, blicken lassen, eingedeckt, gerührt, Mucks, Lebenszeichen`,
  'verb:buy exclusionVerb': 'nehmen, nimmt, nahm(|en), genommen',
  'verb:sell': `verkauf(e|en|t), verkauft~, abgeschlossen, geschrieben, vertrieben, betreut, bearbeitet, (rein|herein)geholt, losgeworden, beliefer(n|t)
    eingetütet, an Land gezogen, verkaufst, vertickt, bedien(t|en), vermittelt`,
  'verb:link': `(entfällt|entfallen|entfiel|entfielen|stammt|stammen|stammte|kommt|kommen|kam|kamen|geht|gehen|ging|gingen|macht|machen|machte|machten)
    besteh(t|en), bestand(en), bestand (der|die|das|unser)`,
  'verb:be grammaticalNumber:singular': 'ist, war, isses, wars',
  'verb:be grammaticalNumber:plural': 'sind, waren, warens',
  'preposition:of': 'von, vom, des',
  'preposition:in': 'in, im, innerhalb, während',
  'preposition:whole': 'an, am, zum',
  preposition: 'mit, bei, beim, für, fürs, aus, auf, zu, zur, durch, ins, aufs, ans',
  we: 'wir, unser~, unsre(|m|n|r), ich, mein~',
  'reference:entity':
    'er, ihm, ihn, ihnen, ihr~, sein(e|en|er|em|es), sie, dafür, damit, dort, dorthin, davon, daran, dies(e|er|em|en|es), von denen, darunter',
  'reference:weak': 'das, es, da, deren, dessen, denen, dabei, dazu, drin, darin, sein',
  'followUp reference:weak': '(sieht|sah) (das|es|s), siehts, sahs',
  followUp: `(was|wie) (ist|war|wars|wärs|steht|stehts) (|es) mit, dasselbe, das (gleiche|selbe|ganze), gleiche(|s) (Frage|Spiel), stattdessen`,
  'followUp:additive': 'zusätzlich, außerdem, inklusive, einschließlich',
  opener: 'jetzt, nun, dann, nochmal, noch (mal|einmal)',
  correction: `ne, (|ach) (quatsch|nee|nein), sorry, ich mein(|e|te), mein(|e|te) ich, Entschuldigung, pardon, Korrektur, (|oder) besser gesagt, (|oder|doch) lieber
    warte, Moment, falsch, stopp`,
  hesitation: 'äh, ähm, öh, öhm, hm, hmm, ehm, mhm, also',
  replacement: 'statt, anstatt, anstelle (|von)',
  situation: `bin, fahr(|e), besuch(|e), treff(|e), Termin, Kunden(termin|besuch), unterwegs, auf dem Weg, steh(|e), sitz(|e), flieg(|e), Gespräch, muss
    bevor, ehe, anruf(e|en), ruf(|e), telefonier(e|en), reingeh(e|en), vorbei(|schauen|fahre), Tour, Reise, Vorbereitung auf`,
  'smallTalk:greeting': `hallo, hi, hey, moin, servus, guten (Morgen|Tag|Abend), grüß (dich|Gott), grüezi
    servas, griaß di, sali, hoi, Mahlzeit`,
  'smallTalk:thanks': `danke (|schön|dir|sehr), (vielen|besten) Dank, dankeschön, tschüss, abbrechen, vergiss es, egal
    merci`,
  'smallTalk:help': `Hilfe, was kannst du, was (kann|soll) ich (|dich|hier) (|alles|so|noch) (fragen|sagen|tun|machen), (welche|was für) Fragen, Beispiel(|e)
    wie funktioniert das, wer bist du, was weißt du, welche Daten (hast du|gibt es)`,
  'confirmation:yes': 'ja, jawohl, jo, jep, richtig, stimmt, korrekt',
  'dimension:customer:plural vague': 'Leute(|n)',
  'hint:profit': 'abgeworfen, wirft, werfen, warf(|en), abwirft, abwerfen',
  reverse: 'umgekehrt, anders(| )(rum|herum), (am|das) andere(|n) Ende, Gegenteil',
  'and bound:gt': 'und mehr als',
  'and bound:lt': 'und weniger als',
  'ordinal:2 rank:desc': 'Zweitplatzierte(|n|r), nächst(best|größer)~',
  'rank:desc dimension:product:singular': 'Zugpferd',
  'rank:desc dimension:product:plural': 'Zugpferde',
  'bound:gte number:10000': 'fünfstellig~',
  'bound:gte number:100000': 'sechsstellig~',
  'bound:gte number:1000000': 'siebenstellig~',
  unclear: 'mit (und|oder) ohne, wie viel mal (größer|mehr|höher|so viel)',
  successor: 'neben',
  weakly: 'schlecht, schwach, wenig, kaum, schleppend',
  'verb:buy habit:resumed': 'wieder (bestellt|gekauft), zurückgekommen',
  'verb:buy habit:ongoing': 'noch aktiv',
  'total everywhere': 'überall, weltweit, global, (firmen|unternehmens)weit',
  'modal:should': 'soll(|te) ich, soll(|t)en wir',
  modal: '(kann|könnte|muss) ich, (können|könnten|müssen) wir',
  'action:contact':
    'besuchen, kontaktieren, nachfassen, anfahren, zurückgewinnen, reaktivieren, als nächstes (besuchen|anrufen)',
  'action:offer': 'anbieten',
  position: 'welche(|m|n|r) (Platz|Rang|Stelle|Position), wievielte(|m|n|r) (Platz|Stelle)',
  overview: 'wie (läuft das Geschäft|laufen die Geschäfte)',
  recent: 'in letzter Zeit, kürzlich, neulich',
  'periodReference:same': 'damals, (in|zu) (dieser|der) Zeit, in (diesem|dem) Zeitraum',
  'periodReference:after': 'seitdem, seither, danach',
  'periodReference:before': 'vorher, zuvor',
  notOnly: 'nicht (nur|bloß)',
  'total:cumulative': 'kumuliert~, aufsummiert',
  nextRows: 'nächste(|n), weitere(|n)',
  'number:250000': '(|eine|einer) Viertel(| )million',
  clockUnit: '(|halben) Stunde(|n), Viertelstunde, Minuten, Uhr',
  'situation:past': 'ich war, war (gerade|eben), komme (gerade|eben) (von|vom|aus), besucht, getroffen',
  'negation verb:buy': 'net (|mehr) (bestellt|gekauft)',
};
