/** German words for measures and dimensions. Compounds of listed words need no entry of their own. */
export const NOUNS = {
  'measure:revenue':
    '(|Netto)umsatz(|es), (|Netto)umsaetze(|n), (|Umsatz|Verkaufs)erloes(|e|en), Einnahmen, umsatzmaessig, Umsatzvolumen, umsatzseitig',
  'measure:profit': `(|Roh|Brutto)gewinn(|s|e|es), Profit(|s|e), (|Roh)ertrag(|s), Ertraege, Deckungsbeitrag(|s), Deckungsbeitraege(|n), DB
    gewinnmaessig, (Rein|Netto)(gewinn|ertrag), Ueberschuss, Gewinn oder Verlust, Reibach`,
  'measure:margin': `(|Gewinn|Profit|Brutto|Handels)(marge|margen|spanne), (|Umsatz)(rendite|rentabilitaet), Profitabilitaet
    Gewinn in Prozent (vom|des) Umsatz(|es)`,
  'measure:quantity': `Stueck(|e|zahl|zahlen), Stk, (|Absatz|Verkaufs|Bestell|Abnahme)menge(|n), Einheit(|en), Absatz(|es|zahlen), Absaetze
    mengenmaessig, stueckzahlmaessig, stueckmaessig, Exemplare(|n), Teile`,
  'measure:orderCount':
    '(Auftrags|Bestell)(anzahl|zahl|zahlen|haeufigkeit|frequenz), wie (oft|haeufig|viele Male|viel mal)',
  'measure:customerCount': 'Kunden(anzahl|zahl|zahlen|stamm|bestand)',
  'measure:productCount': '(Produkt|Artikel)(anzahl|zahl)',
  'measure:averageOrderValue': `(durchschnittlich~|mittler~|typisch~|Durchschnitts) (Auftrags|Bestell|Warenkorb|Rechnungs)(wert|werts|werte|groesse|summe|volumen|hoehe|betrag)
    Durchschnitts(auftrag|bestellung|bon|auftragswert|bestellwert), (|durchschnittlich~) Warenkorb`,
  'measure:averagePrice': `(durchschnittlich~|mittler~) (|Verkaufs|Stueck)preis(|e) (|pro Stueck), Durchschnittspreis(|e) (|pro Stueck)`,
  'hint:revenue': `umgesetzt, umsetzen, umsetzt, setz(t|te|ten|en), ausgegeben, ausgeben, ausgibt, Ausgaben, eingenommen, erloest, Verkaeufe(|n)
    Verkauf(|s), Verkaufszahlen, Wert(|e), wertmaessig, Betrag, Volumen, fakturiert, abgerechnet, gelassen, investiert
    (Auftrags|Bestell|Einkaufs|Waren|Verkaufs)(wert|werts|werte|volumen|summe), Auftragseingang
    Betraege(|n), Summen, gezahlt, dagelassen, hingeblaettert, Knete, Moneten, Umsatzzahlen, Verkaufsergebnis
    springen (lassen|gelassen), auf den Tisch gelegt, betragsmaessig, liegen (lassen|gelassen), verbraten`,
  'hint:revenue money': 'Geld, Kohle',
  'measure:profit verb:earn': 'verdien(e|en|t|te|ten), Verdienst',
  'hint:quantity': 'abgesetzt, Flaschen, Packungen, Kisten',
  'hint:orderCount': 'oft, haeufig',
  'comparative:gt hint:orderCount': 'oefter, haeufiger',
  times: 'mal',
  'number:1 times': 'einmal, ein (|einziges) Mal, einmalig',
  'number:2 times': 'zweimal',
  'number:3 times': 'dreimal',
  'number:1 times dimension:customer:plural': 'Einmal(kunden|kaeufer)',
  'bound:gt number:1 times': 'mehrmals, mehrfach, wiederholt',
  'bound:gt number:1 times dimension:customer:plural': 'Wiederholungskaeufer, Wiederkaeufer',
  profitable: 'profitabel, profitabl~, rentabel, rentabl~, im Plus, schwarze(|n) Zahlen',
  loss: `Verlust(|e|en|bringer|bringern|geschaeft), unprofitabel, unprofitabl~, unrentabel, unrentabl~, defizitaer~, negativ~, (im|ins) Minus
    rote(|n) Zahlen, Miese(|n), draufgezahlt, draufzahlen, zahlen wir, draufgelegt, verlustbringend~, Minusgeschaeft`,
  'rank:desc loss': 'verlustreichst~, (groesst|meist|dickst|hoechst)~ Minus',
  'dimension:customer:singular': 'Kunde, Kundin, Firma, Account',
  'dimension:customer:either': 'Kunden, Unternehmen',
  'dimension:customer:plural': `Firmen, Kundschaft, Kundinnen
    Kundenliste, Geschaeftspartner, Accounts, Betriebe`,
  'dimension:customer:either verb:buy': 'Kaeufer(|n), Abnehmer(|n), Besteller(|n), Auftraggeber(|n)',
  'new dimension:customer:plural': '(Neu|Erst)(kunde|kunden|kaeufer|besteller), Neuzugaenge',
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
  'dimension:country:plural': 'Laender(|n), (|Absatz)maerkte(|n)',
  'dimension:city:singular': 'Stadt, Ort, Standort',
  'dimension:city:plural': 'Staedte(|n), Orte(|n), Standorte(|n)',
  'dimension:segment:singular': '(|Kunden|Markt)segment(|s), Kunden(gruppe|typ|art), Branche',
  'dimension:segment:plural': '(|Kunden|Markt)segmente(|n), Kunden(gruppen|typen|arten), Branchen',
  'dimension:salesRep:singular': 'Verkaeuferin, (|Vertriebs|Aussendienst)mitarbeiterin, Vertreterin, Kollege, Kollegin',
  'dimension:salesRep:either': `Verkaeufer(|s), (|Vertriebs|Aussendienst)mitarbeiter(|s), Vertreter, Vertriebler, Aussendienstler, (|Kunden)betreuer
    Kollegen`,
  'dimension:salesRep:plural': `Verkaeufer(n|innen), (|Vertriebs|Aussendienst)mitarbeiter(n|innen), Vertretern, Vertrieblern, Aussendienstlern
    Vertriebsleute(|n), Mitarbeitende(|n)`,
  'wh:which dimension:salesRep:either': `wer (im|vom|aus dem|in unserem|von unserem|aus unserem) (Team|Vertrieb|Aussendienst|Vertriebsteam), wer von uns
    wer (ist|war|hat|liegt) im (Team|Vertrieb|Aussendienst)`,
  'wh:which dimension:salesRep:plural': 'wer (betreut|ist zustaendig fuer)',
  'dimension:orderId:singular': '(|Einzel)auftrag(|s|es), (|Einzel)bestellung, Bestell, Order, Rechnung, Abschluss',
  'dimension:orderId:plural':
    '(|Einzel)auftraege(|n), (|Einzel)bestellungen, Orders, Rechnungen, Abschluesse(|n), (Auftrags|Bestell)eingaenge',
  'dimension:orderId:singular verb:buy': 'Kauf(|s), Einkauf(|s)',
  'dimension:orderId:plural hint:revenue verb:buy': 'Kaeufe(|n), Einkaeufe(|n)',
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
  'by:implied dimension:week:either measure:revenue': 'Wochen(umsatz|umsaetze)',
  'by dimension:year:plural': 'jaehrlich~, jahresweise, jahrweise, Jahr fuer Jahr, von Jahr zu Jahr, ueber die Jahre',
  'by dimension:quarter:plural':
    'quartalsweise(|n), vierteljaehrlich~, Quartal fuer Quartal, von Quartal zu Quartal, ueber die Quartale',
  'by dimension:month:plural': 'monatlich~, monatsweise(|n), Monat fuer Monat, von Monat zu Monat, ueber die Monate',
  'by dimension:week:plural': 'woechentlich~, wochenweise, Woche fuer Woche, von Woche zu Woche',
  'by dimension:day:plural': 'taeglich~, tageweise, tagesweise, Tag fuer Tag',
  'by dimension:region:plural': 'regional~, Region fuer Region',
  'by dimension:country:plural': 'laenderweise, Land fuer Land',
  'by dimension:city:plural': 'Stadt fuer Stadt',
  'by dimension:customer:plural': 'kundenweise, Kunde fuer Kunde',
  'rank:desc dimension:product:either': 'Bestseller(|n), Top(| )seller(|n), Renner, Verkaufsschlager, Kassenschlager',
  'rank:asc dimension:product:either': 'Ladenhueter(|n)',
  title: 'Herr(|n), Frau, Dr',
};
