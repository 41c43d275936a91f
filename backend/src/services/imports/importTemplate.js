const TEMPLATES = {
  en: {
    fileName: 'sales-template.csv',
    lines: [
      'Order date,Order number,Customer number,Customer,Product,Category,Region,Country,City,Segment,Sales rep,Quantity,Net revenue,Profit',
      '2026-01-15,SO-1001,00417,Example Trading Ltd,Example product,Tools,North,United Kingdom,Leeds,Retail,Sam Example,4,1250.00,310.50',
      '2026-01-22,CN-1002,00417,Example Trading Ltd,Example product,Tools,North,United Kingdom,Leeds,Retail,Sam Example,-1,-312.50,-77.60',
    ],
  },
  de: {
    fileName: 'umsatz-vorlage.csv',
    lines: [
      'Auftragsdatum;Auftragsnummer;Kundennummer;Kunde;Artikel;Warengruppe;Region;Land;Ort;Segment;Außendienst;Menge;Nettoumsatz;Rohertrag',
      '15.01.2026;AB-1001;00417;Beispiel Handel GmbH;Beispielartikel;Werkzeug;Nord;Deutschland;Lübeck;Fachhandel;Kim Beispiel;4;1250,00;310,50',
      '22.01.2026;GS-1002;00417;Beispiel Handel GmbH;Beispielartikel;Werkzeug;Nord;Deutschland;Lübeck;Fachhandel;Kim Beispiel;-1;-312,50;-77,60',
    ],
  },
};

/** Returns `{ fileName, content }` of an example file that Excel opens correctly in the locale of `lang`. */
export function getImportTemplate(lang) {
  const { fileName, lines } = TEMPLATES[lang];
  return { fileName, content: `\uFEFF${lines.join('\r\n')}\r\n` };
}
