/** German words for what sales lines do not record. */
export const UNSUPPORTED_TOPICS = {
  'unsupported:inventory':
    'Lager, (|Lager|Waren)(bestand|bestaende), vorraetig, Vorrat, verfuegbar, Verfuegbarkeit, lieferbar, Inventur',
  'unsupported:forecast': `Prognose(|n), prognostizier(e|t), Vorhersage, Hochrechnung, voraussichtlich~, erwart(en|et|ete), werden wir, Ausblick
    Potenzial, Potential, Chancen, Interessenten, empfiehlst`,
  'unsupported:target':
    'Ziel(|e|en), Zielerreichung, Vorgabe(|n), Budget(|s), Plan(|ung), Provision(|en), Bonus, Gehalt',
  'unsupported:payment': `bezahlt, unbezahlt~, zahlt, Zahlung(|en|s), ueberfaellig~, Aussenstaende, schulde(t|n), Kreditkarte, bar, Vorkasse, Mahnung(|en)
    Bonitaet, (auf|per) Rechnung`,
  'unsupported:delivery': `Versand, versandt, versendet, verschickt, (|aus)geliefert, Liefer, Lieferung(|en), Fracht, Retoure(|n), retourniert, Ruecksendung(|en)
    zurueck(geschickt|gegeben), storniert~, Storno(|s), Stornierung(|en), Reklamation(|en), reklamiert, offen~, Status, verspaetet~, Express, Auftragsbestand`,
  'unsupported:price': `Rabatt(|e|en), rabattiert~, Nachlass, Skonto, Preis(|e|en), Kosten, kostet, teuer, teuerst~, (billigst|guenstigst)~, Aktion(|en|s)
    Betriebs(gewinn|ergebnis), Aufschlag`,
  'unsupported:reason': 'warum, wieso, weshalb, Grund, Gruende, woran (liegt|lag), erklaer(|e)',
  'unsupported:attribute': `(|Vertriebs)(kanal|kanaele|kanaelen), online, Onlineshop, Webshop, telefonisch, Bundes(land|laender|laendern|staat|staaten), Staaten, Unterkategorie(|n)
    Marken, Lieferant(|en), Hersteller(|n), Alter, Jahre alt, Geschlecht, Frauen, Maenner(|n), weiblich~, maennlich~, Zufriedenheit, zufrieden~, Kampagne(|n), Messe
    Wettbewerb(|er), Konkurrenz, Marktanteil(|e), Postleitzahl(|en), PLZ, Farbe(|n), Wochenende(|n), Wochentag(|e|en), Median, Telefonnummer
    Adresse, Ansprechpartner, Ausland(|s), Inland(|s), Export, Wetter, Stau, Nachrichten, Filiale(|n), Stammkunde(|n), Bestandskunde(|n), Grosskunde(|n)
    Rest, restlich~, uebrig(e|en), ander~, sonstig~, Werbung, am (Morgen|Vormittag|Nachmittag|Abend), Uhrzeit
    (Auftrags|Bestell)(position|positionen|zeile|zeilen), Ostern, Weihnachten, Feiertag(|e|en), wie alt`,
  'unsupported:tax': '(|Umsatz|Mehrwert)steuer(|n), MwSt, USt, brutto',
  'unsupported:fiscalYear': '(Geschaefts|Wirtschafts|Fiskal|Finanz)jahr(|e|en|es|s), GJ, WJ',
  'unsupported:unit':
    'Kilogramm, Gramm, Tonne(|n), (nach|an) Gewicht, (|Hekto)liter(|n), (|Quadrat|Kubik)meter(|n), Palette(|n)',
  'unsupported:distance': 'Naehe, Umkreis, Umgebung, Umland, Kilometer(|n)',
};
