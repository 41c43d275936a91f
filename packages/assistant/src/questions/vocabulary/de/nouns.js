/** German words for measures and dimensions. Compounds of listed words need no entry of their own. */
export const NOUNS = {
  'measure:revenue':
    '(|Netto)umsatz(|es), (|Netto)umsätze(|n), (|Umsatz|Verkaufs)erlös(|e|en), Einnahmen, umsatzmäßig, Umsatzvolumen, umsatzseitig',
  'measure:profit': `(|Roh|Brutto)gewinn(|s|e|es), Profit(|s|e), (|Roh)ertrag(|s), Erträge, Deckungsbeitrag(|s), Deckungsbeiträge(|n), DB
    gewinnmäßig, (Rein|Netto)(gewinn|ertrag), Überschuss, Gewinn oder Verlust, Reibach`,
  'measure:margin': `(|Gewinn|Profit|Brutto|Handels)(marge|margen|spanne), (|Umsatz)(rendite|rentabilität), Profitabilität
    Gewinn in Prozent (vom|des) Umsatz(|es)`,
  'measure:quantity': `Stück(|e|zahl|zahlen), Stk, (|Absatz|Verkaufs|Bestell|Abnahme)menge(|n), Einheit(|en), Absatz(|es|zahlen), Absätze
    mengenmäßig, stückzahlmäßig, stückmäßig, Exemplare(|n), Teile`,
  'measure:orderCount':
    '(Auftrags|Bestell)(anzahl|zahl|zahlen|häufigkeit|frequenz), wie (oft|häufig|viele Male|viel mal)',
  'measure:customerCount': 'Kunden(anzahl|zahl|zahlen|stamm|bestand)',
  'measure:productCount': '(Produkt|Artikel)(anzahl|zahl)',
  'measure:averageOrderValue': `(durchschnittlich~|mittler~|typisch~|Durchschnitts) (Auftrags|Bestell|Warenkorb|Rechnungs)(wert|werts|werte|größe|summe|volumen|höhe|betrag)
    Durchschnitts(auftrag|bestellung|bon|auftragswert|bestellwert), (|durchschnittlich~) Warenkorb`,
  'measure:averagePrice': `(durchschnittlich~|mittler~) (|Verkaufs|Stück)preis(|e) (|pro Stück), Durchschnittspreis(|e) (|pro Stück)`,
  'hint:revenue': `umgesetzt, umsetzen, umsetzt, setz(t|te|ten|en), ausgegeben, ausgeben, ausgibt, Ausgaben, eingenommen, erlöst, Verkäufe(|n)
    Verkauf(|s), Verkaufszahlen, Wert(|e), wertmäßig, Betrag, Volumen, fakturiert, abgerechnet, gelassen, investiert
    (Auftrags|Bestell|Einkaufs|Waren|Verkaufs)(wert|werts|werte|volumen|summe), Auftragseingang
    Beträge(|n), Summen, gezahlt, dagelassen, hingeblättert, Knete, Moneten, Umsatzzahlen, Verkaufsergebnis
    springen (lassen|gelassen), auf den Tisch gelegt, betragsmäßig, liegen (lassen|gelassen), verbraten`,
  'hint:revenue money': 'Geld, Kohle',
  'measure:profit verb:earn': 'verdien(e|en|t|te|ten), Verdienst',
  'hint:quantity': 'abgesetzt, Flaschen, Packungen, Kisten',
  'hint:orderCount': 'oft, häufig',
  'comparative:gt hint:orderCount': 'öfter, häufiger',
  times: 'mal',
  'number:1 times': 'einmal, ein (|einziges) Mal, einmalig',
  'number:2 times': 'zweimal',
  'number:3 times': 'dreimal',
  'number:1 times dimension:customer:plural': 'Einmal(kunden|käufer)',
  'bound:gt number:1 times': 'mehrmals, mehrfach, wiederholt',
  'bound:gt number:1 times dimension:customer:plural': 'Wiederholungskäufer, Wiederkäufer',
  profitable: 'profitabel, profitabl~, rentabel, rentabl~, im Plus, schwarze(|n) Zahlen',
  loss: `Verlust(|e|en|bringer|bringern|geschäft), unprofitabel, unprofitabl~, unrentabel, unrentabl~, defizitär~, negativ~, (im|ins) Minus
    rote(|n) Zahlen, Miese(|n), draufgezahlt, draufzahlen, zahlen wir, draufgelegt, verlustbringend~, Minusgeschäft`,
  'rank:desc loss': 'verlustreichst~, (größt|meist|dickst|höchst)~ Minus',
  'dimension:customer:singular': 'Kunde, Kundin, Firma, Account',
  'dimension:customer:either': 'Kunden, Unternehmen',
  'dimension:customer:plural': `Firmen, Kundschaft, Kundinnen
    Kundenliste, Geschäftspartner, Accounts, Betriebe`,
  'dimension:customer:either verb:buy': 'Käufer(|n), Abnehmer(|n), Besteller(|n), Auftraggeber(|n)',
  'new dimension:customer:plural': '(Neu|Erst)(kunde|kunden|käufer|besteller), Neuzugänge',
  'dimension:product:singular': 'Produkt(|s|es), Artikels, Modell, Artikelnummer, Sorte',
  'dimension:product:either': 'Artikel',
  'dimension:product:plural': 'Produkte(|n), Artikeln, Modelle(|n), Artikelnummern, Sorten',
  'dimension:category:singular':
    '(|Produkt|Waren|Artikel)kategorie, (Produkt|Waren|Artikel)(gruppe|linie|familie|reihe|bereich), Sparte, Linie',
  'dimension:category:plural':
    '(|Produkt|Waren|Artikel)kategorien, (Produkt|Waren|Artikel)(gruppen|linien|familien|reihen|bereiche|bereichen), Sparten, Linien',
  'dimension:region:singular': '(|Vertriebs|Verkaufs)(region|gebiet|gebiets|bezirk), Territorium',
  'dimension:region:plural': '(|Vertriebs|Verkaufs)(regionen|gebiete|gebieten|bezirke|bezirken), Territorien',
  'dimension:country:singular': 'Land(|es), (|Absatz)markt',
  'dimension:country:plural': 'Länder(|n), (|Absatz)märkte(|n)',
  'dimension:city:singular': 'Stadt, Ort, Standort',
  'dimension:city:plural': 'Städte(|n), Orte(|n), Standorte(|n)',
  'dimension:segment:singular': '(|Kunden|Markt)segment(|s), Kunden(gruppe|typ|art), Branche',
  'dimension:segment:plural': '(|Kunden|Markt)segmente(|n), Kunden(gruppen|typen|arten), Branchen',
  'dimension:salesRep:singular': 'Verkäuferin, (|Vertriebs|Außendienst)mitarbeiterin, Vertreterin, Kollege, Kollegin',
  'dimension:salesRep:either': `Verkäufer(|s), (|Vertriebs|Außendienst)mitarbeiter(|s), Vertreter, Vertriebler, Außendienstler, (|Kunden)betreuer
    Kollegen`,
  'dimension:salesRep:plural': `Verkäufer(n|innen), (|Vertriebs|Außendienst)mitarbeiter(n|innen), Vertretern, Vertrieblern, Außendienstlern
    Vertriebsleute(|n), Mitarbeitende(|n)`,
  'wh:which dimension:salesRep:either': `wer (im|vom|aus dem|in unserem|von unserem|aus unserem) (Team|Vertrieb|Außendienst|Vertriebsteam), wer von uns
    wer (ist|war|hat|liegt) im (Team|Vertrieb|Außendienst)`,
  'wh:which dimension:salesRep:plural': 'wer (betreut|ist zuständig für)',
  'dimension:orderId:singular': '(|Einzel)auftrag(|s|es), (|Einzel)bestellung, Bestell, Order, Rechnung, Abschluss',
  'dimension:orderId:plural':
    '(|Einzel)aufträge(|n), (|Einzel)bestellungen, Orders, Rechnungen, Abschlüsse(|n), (Auftrags|Bestell)eingänge',
  'dimension:orderId:singular verb:buy': 'Kauf(|s), Einkauf(|s)',
  'dimension:orderId:plural hint:revenue verb:buy': 'Käufe(|n), Einkäufe(|n)',
  'edge:first dimension:orderId:singular': 'Erst(auftrag|bestellung|kauf)',
  'dimension:year:singular': '(|Kalender)jahr',
  'dimension:year:plural': '(|Kalender)jahre(|n)',
  'dimension:quarter:singular': 'Quartal',
  'dimension:quarter:plural': 'Quartale(|n)',
  'dimension:month:singular': '(|Kalender)monat',
  'dimension:month:plural': 'Monate(|n)',
  'dimension:week:singular': '(|Kalender)woche, KW',
  'dimension:week:plural': '(|Kalender)wochen',
  'dimension:day:singular': 'Tag',
  'dimension:day:plural': 'Tage(|n)',
  'by:implied dimension:year:either': 'Jahres',
  'by:implied dimension:quarter:either': 'Quartals',
  'by:implied dimension:month:either': 'Monats',
  'by:implied dimension:day:either': 'Tages',
  'by:implied dimension:week:either measure:revenue': 'Wochen(umsatz|umsätze)',
  'by dimension:year:plural': 'jährlich~, jahresweise, jahrweise, Jahr für Jahr, von Jahr zu Jahr, über die Jahre',
  'by dimension:quarter:plural':
    'quartalsweise(|n), vierteljährlich~, Quartal für Quartal, von Quartal zu Quartal, über die Quartale',
  'by dimension:month:plural': 'monatlich~, monatsweise(|n), Monat für Monat, von Monat zu Monat, über die Monate',
  'by dimension:week:plural': 'wöchentlich~, wochenweise, Woche für Woche, von Woche zu Woche',
  'by dimension:day:plural': 'täglich~, tageweise, tagesweise, Tag für Tag',
  'by dimension:region:plural': 'regional~, Region für Region',
  'by dimension:country:plural': 'länderweise, Land für Land',
  'by dimension:city:plural': 'Stadt für Stadt',
  'by dimension:customer:plural': 'kundenweise, Kunde für Kunde',
  'rank:desc dimension:product:either': 'Bestseller(|n), Top(| )seller(|n), Renner, Verkaufsschlager, Kassenschlager',
  'rank:asc dimension:product:either': 'Ladenhüter(|n)',
  title: 'Herr(|n), Frau, Dr',
};
