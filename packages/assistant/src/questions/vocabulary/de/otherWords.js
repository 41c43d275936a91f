/** German words that name what sales lines cannot answer, and words that never change a result. */
export const OTHER_WORDS = {
  'unsupported:inventory':
    'Lager, (|Lager|Waren)(bestand|bestände), vorrätig, Vorrat, verfügbar, Verfügbarkeit, lieferbar, Inventur',
  'unsupported:forecast': `Prognose(|n), prognostizier(e|t), Vorhersage, Hochrechnung, voraussichtlich~, erwart(en|et|ete), werden wir, Ausblick
    Potenzial, Potential, Chancen, Interessenten, soll(|te) ich, sollten wir, empfiehlst`,
  'unsupported:target':
    'Ziel(|e|en), Zielerreichung, Vorgabe(|n), Budget(|s), Plan(|ung), Provision(|en), Bonus, Gehalt',
  'unsupported:payment': `bezahlt, unbezahlt~, zahlt, Zahlung(|en|s), überfällig~, Außenstände, schulde(t|n), Kreditkarte, bar, Vorkasse, Mahnung(|en)
    (|Umsatz|Mehrwert)steuer(|n), brutto, Bonität, (auf|per) Rechnung`,
  'unsupported:delivery': `Versand, versandt, versendet, verschickt, (|aus)geliefert, Liefer, Lieferung(|en), Fracht, Retoure(|n), retourniert, Rücksendung(|en)
    zurück(geschickt|gegeben), storniert~, Storno(|s), Stornierung(|en), Reklamation(|en), reklamiert, offen~, Status, verspätet~, Express, Auftragsbestand`,
  'unsupported:price':
    'Rabatt(|e|en), rabattiert~, Nachlass, Skonto, Preis(|e|en), Kosten, kostet, teuer, teuerst~, (billigst|günstigst)~, Aktion(|en|s)',
  'unsupported:reason': 'warum, wieso, weshalb, Grund, Gründe, woran (liegt|lag), erklär(|e)',
  'unsupported:attribute': `(|Vertriebs)(kanal|kanäle|kanälen), online, Onlineshop, Webshop, telefonisch, Bundes(land|länder|ländern|staat|staaten), Staaten, Unterkategorie(|n)
    Marken, Lieferant(|en), Hersteller(|n), Alter, Jahre alt, Geschlecht, Frauen, Männer(|n), weiblich~, männlich~, Zufriedenheit, zufrieden~, Kampagne(|n), Messe
    Wettbewerb(|er), Konkurrenz, Marktanteil(|e), Postleitzahl(|en), PLZ, Farbe(|n), Wochenende(|n), Wochentag(|e|en), Median, Geschäftsjahr(|es), Telefonnummer
    Adresse, Ansprechpartner, Ausland(|s), Inland(|s), Export, Wetter, Stau, Nachrichten, Filiale(|n), Stammkunde(|n), Bestandskunde(|n), Großkunde(|n)
    Rest, restlich~, übrig(e|en), ander~, sonstig~, Werbung`,
  filler: `der, die, den, dem, ein, eine(|n|m|r|s), nen, ner, nem, n, s, all~, mir, mich, uns, du, dir, dich, man, sich, euch, etwas, irgendwas, irgendetwas, sämtlich~
    (können|könnten|würden|zeigen|geben|sagen|wissen) Sie (|mir|uns)
    bitte, gern(|e), okay, ok, gut, na, naja, ach, oh, tja, so, doch, denn, eigentlich, eben, halt, schon, bereits, noch, auch, wohl, etwa, ungefähr, circa, ca, rund, grob
    kurz, schnell, einfach, gerade, grad, gleich, nachher, vielleicht, eventuell, wirklich, tatsächlich, konkret, speziell, übrigens, quasi, sozusagen, irgendwie, ganz, sehr
    bisher, bislang, bisherig~, bis (jetzt|heute|dato), (stand) (heute|jetzt), aktuell~, derzeit, momentan, zurzeit, jemals, inzwischen, mittlerweile, seitdem, seither, danach, wieder
    früher, vorher, zuvor, immer, erst, zwar, rein, her, hin, um, hier, wie, ob, dass, wenn, falls, viel, hoch, weit, weitem, mit Abstand, hinweg, lang, sonst, soweit, so weit
    hab(|e|en|t), hat(|s), hast, hatte(|n|st), hätt(|e|en), gehabt, ham, hamma, gewesen, wäre(|n), wird, werden, wurde(|n), worden, geworden, würd(|e|en|est)
    kann(|st), können, könnt(|e|en|est), konnte(|n), möcht(|e|en), will, wollen, wollte, darf, brauch(|e|en), bräuchte, wüsste, wissen, weißt, ich weiß, weiß (ich|man), interessier(t|en)
    zeig(|e|en|st|t), anzeigen, gib(|t|ts|st), geben, gab(|s|en), gegeben, sag(|e|en|st), verrat(|e|en), lies, vorlesen, vor, schau(|e|en|t), guck(|e|en), nachschauen, seh(|e|en), sieht, sah(|en), gesehen
    such(|e|en), raussuchen, find(|e|en), prüf(|e|en), check, hol(|e|en|t), geholt, mach(|e|st), gemacht, stell(|e|en|t), darstellen, erstell(|e|en), geh(|e), durchgehen
    berechne(|n), ausrechnen, gerechnet, ermittle, ermitteln, bring(|t|en), brachte(|n), (|ein|rein)gebracht, einbring(t|en), erziel(t|en|te|ten), erwirtschafte(t|n|te|ten)
    generier(t|en|te|ten), erreich(t|en|te|ten), geschafft, schaff(t|en|te|ten), (|rein|herein|raus|heraus|zusammen|rum|an)gekommen, reinkam(|en), reinkommt, (|ein|raus|weg)gegangen, eingegangen~
    (|ge|ver)bucht, verzeichne(t|n|te|ten), eingefahren, abgeworfen, wirft, werfen, warf, erhalten, (|rein)bekommen, gekriegt, (|an|auf)gelaufen, läuft(|s), lief(|en|s), laufen, liefert(|e), liefern
    lieg(t|en|e), lag(|en), gelegen, steh(t|en|ts), stand(|en), betr(ägt|ug|agen|ugen), bel(äuft|ief), bleib(t|en), blieb(|en), (|übrig|hängen)geblieben, hängen, übrig, lautet, heiß(t|en), namens
    ausgemacht, ausmach(t|en), (trägt|tragen|trug|trugen), beigetragen, beigesteuert, steuert, sitz(t|en), ansässig, abgeschnitten, schneide(t|n), schnitt(en), ausgefallen, gelandet, landen, angefallen
    abgewickelt, erfasst, ergibt, ergab, ergeben, sorg(t|en|te), gesorgt, passiert, erfolgt(|e), gehören, datiert, über den Tisch, über die Theke, aufs Konto, auf das Konto, Konto
    unterm Strich, unter dem Strich, am Ende, letztlich, netto, gemessen, bezogen auf, betrachtet, hinsichtlich, bezüglich, in Sachen, angeht, betrifft, anhand, Basis, ausgedrückt
    Zahl(|en), Daten, Ergebnis(|se), Auswertung, Statistik, Tabelle, Diagramm, Grafik, Frage, kurze Frage, Info(|s), Höhe, Größe, Geschäft(|e|s), Bücher(|n), System, Ware(|n), Sachen, Sortiment
    Bereich, Zeitraum(|s), Zeit, Laufe, Ebene, Marke, Grenze, Schwelle, Bringer(|n), Träger, Treiber, Kasse, Team, Vertrieb(|s), Raum, mäßig, technisch, weise, Roadlark
    normalerweise, üblicherweise, typischerweise, hauptsächlich, vor allem, einzig~, super, prima, klasse, perfekt, alles klar, schön, interessant, verstehe, hör, pass auf`,
};
