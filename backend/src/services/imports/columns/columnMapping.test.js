import { LANGUAGES, SALES_FIELDS } from '@roadlark/protocol';
import { expect, it } from 'vitest';
import { readTestFile } from '../../../../../test/support/sales.js';
import { getImportTemplate } from '../importTemplate.js';

const HEADERS_BY_FIELD = {
  date: 'Order_Date|InvoiceDate|Inv. Date|Posting Date|Doc. Date|TxnDate|Date of Sale|Date (DD/MM/YYYY)|Created at|Billing Date|Date Ordered|Belegdatum|Re.-Datum|Rechn.-Datum|Rg.Datum|Fakturadatum|Buchungstag|Bestelldatum|Leistungsdatum|Beleg-Dat.|Auftr.-Datum|Abrechnungsdatum',
  revenue:
    'Net Sales|Net Value|Sales Amount|SalesAmount|Line Total|LineAmount|Ext. Price|Extended Amount|Amount (EUR)|Amount excl. VAT|Total ex VAT|Line Amount Excl. VAT|Net Revenue €|Turnover|Total Price|Invoice Amount|Sales (LCY)|NET_AMT|Sales Amount (Actual)|Goods Value|Umsatz|Umsatz in €|Umsatz (netto)|Nettoumsatz EUR|Netto-Umsatz|Nettobetrag|Nettowert|Nettowarenwert|Umsatzerlöse|Erloes|Gesamtpreis|Gesamt netto|Positionswert|Pos.-Betrag|Rechnungsbetrag netto|Betrag ohne MwSt.|Auftragswert|Zeilensumme|VK gesamt|Umsaetze|Warenwert [EUR]|Ges.-Preis|UMSATZEUR|Betrag in EUR netto|Netto o. USt',
  quantity:
    'Qty|Qty.|Qty Sold|Quantity Shipped|OrderQty|Billed Quantity|Menge|Menge (Stk.)|Stück|Stueckzahl|Anzahl|Absatzmenge|Fakturierte Menge',
  unitPrice: 'Unit Price|Price|Price per Unit|Net Price|Einzelpreis netto|E-Preis|VK-Preis|Stückpreis (€)|Preis/Stück',
  profit: 'Gross Profit|Profit (EUR)|Rohertrag|Deckungsbeitrag|DB I|Gewinn',
  orderId:
    'Order #|Order No.|SalesOrderNumber|Invoice Number|Document No.|Auftrags-Nr.|Auftragsnr|Rechnungsnummer|Re.-Nr.|Belegnr.|Bestellnummer',
  customerNumber: 'Customer No.|Cust #|Account Code|Kd.-Nr.|Kundennr|Debitorennummer',
  customer:
    'Client|Account Name|Sell-to Customer Name|Sold-to party|Company|Kunde|Kundenname|Firma|Auftraggeber|Rechnungsempfänger|Name 1',
  product: 'Item|Item Description|Product/Service|SKU|Artikel|Artikelbezeichnung|Art.-Nr.|Materialkurztext|Produktname',
  category: 'Product Group|Item Category|Warengruppe|Produktkategorie|Artikelgruppe',
  region: 'Sales Territory|Area|Vertriebsgebiet|Gebiet|Bundesland',
  country: 'Country/Region|Billing Country|Land|Länderkennzeichen',
  city: 'Town|Customer City|Ort|Stadt',
  segment: 'Customer Type|Market Segment|Kundengruppe|Branche',
  salesRep:
    'Salesperson|Rep|Account Manager|Vertreter|Verkäufer|Verkaeufer|Außendienstmitarbeiter|Kundenbetreuer|Vertriebsmitarbeiter',
};
const SAMPLE_CELLS = { date: '2026-03-14', revenue: '10', quantity: '2', unitPrice: '5', profit: '1' };

it.each(SALES_FIELDS)('recognises English and German headers of %s', async (field) => {
  const unrecognisedHeaders = [];
  for (const header of [field, ...HEADERS_BY_FIELD[field].split('|')]) {
    const headers = { date: 'Date', revenue: 'Revenue', [field]: header };
    const cells = Object.keys(headers).map((name) => SAMPLE_CELLS[name] ?? 'Text');
    const result = await readTestFile(`${Object.values(headers).join(';')}\n${cells.join(';')}`).catch(() => null);
    if (result?.columns[field] !== header) unrecognisedHeaders.push(header);
  }
  expect(unrecognisedHeaders).toEqual([]);
});

it.each([
  ['Datum;Brutto;MwSt-Betrag;Netto', '119;19;100'],
  ['Datum;Umsatz;Umsatz netto', '119;100'],
  ['Date;Gross Sales;Discount Amount;Sales', '120;20;100'],
  ['Date;Total;Sales Tax;Subtotal', '119;19;100'],
  ['Date;Line Total;Tax;Subtotal', '119;19;100'],
  ['Date;Total Amount;VAT Amount;Amount', '119;19;100'],
  ['Datum;Umsatz;\n;brutto;netto', '119;100'],
  ['Date;Invoice Value;Taxable Value', '118;100'],
  ['Datum;Umsatz;Nettoumsatz Vorjahr', '100;80'],
  ['Date;Amount incl. VAT;Amount', '119;100'],
  ['Date;Order Total;Line Total', '500;100'],
  ['Date;Currency;Amount USD;Amount EUR', 'USD;110;100'],
  ['Date;Currency;Amount;Amount (LCY)', 'USD;110;100'],
  ['Date;Sales;Value', 'Ida Berg;100'],
  ['Date;Amount;Price;Total', '4;25;100'],
  ['Date;Total Cost;Total Units;Net Weight;Total Revenue', '60;4;12;100'],
  ['Date;Quantity;Discount;Unit Price', '8000;0%;0.0125'],
])('takes the net line amount from %s', async (header, cells) => {
  expect((await readTestFile(`${header}\n2026-03-14;${cells}`)).totalRevenue).toBe(100);
});

it('prefers the order date to other dates, and names to identifiers', async () => {
  const { columns } = await readTestFile(
    'Ship Date;Due Date;Order Date;Kunde;Name;Artikel;Bezeichnung;Rep ID;Rep Name;Sales\n' +
      '2026-03-20;2026-04-20;2026-03-14;10017;Fjord Tools;A-100;Hammer;7;Ida Berg;10',
  );
  expect(columns).toMatchObject({ date: 'Order Date', customer: 'Name', product: 'Bezeichnung', salesRep: 'Rep Name' });
});

it.each([
  ['Date;Amount;Amount\n2026-03-14;1;2', 'ambiguousColumn'],
  ['Datum;Umsatz;Rechnungsbetrag netto\n2026-03-14;119;500', 'ambiguousColumn'],
  ['Date;Revenue;Sales\n2026-03-14;1;2', 'ambiguousColumn'],
  ['Datum;Brutto;Netto nach Skonto\n2026-03-14;119;98', 'ambiguousColumn'],
  ['Datum;Menge;Einzelpreis netto;Brutto\n2026-03-14;2;50;119', 'ambiguousColumn'],
  ['Date;Order;Item;Order Total\n2026-03-14;1;Saw;30\n2026-03-14;1;Axe;30', 'repeatedOrderTotal'],
  ['Date;Umsatz Vorjahr;Sales Target;Tax Amount\n2026-03-14;1;2;3', 'missingColumn'],
  ['Datum;Menge;Preis;Endpreis nach Bonus\n2026-03-14;2;10;19', 'missingColumn'],
  ['Datum;Rechnung;Menge;Rechnungssumme\n2026-03-14;1;2;30\n2026-03-14;1;1;30', 'repeatedOrderTotal'],
  ['Due Date;Revenue\n2026-03-14;1', 'missingColumn'],
])('asks instead of guessing for %j', async (content, cause) => {
  await expect(readTestFile(content)).rejects.toMatchObject({ details: { cause } });
});

it('reads exactly the mapped columns, and a repeated header by its position', async () => {
  const content = 'When;Customer; Amount;Amount\n2026-03-14;Fjord Tools;1;2';
  const { lines } = await readTestFile(content, { columns: { date: ' when', revenue: 'Amount #4' } });
  expect(lines).toMatchObject([{ date: '2026-03-14', revenue: 20_000, names: [] }]);
  await expect(readTestFile(content, { columns: { date: 'When', revenue: 'Amount' } })).rejects.toThrow(
    'column "Amount" is not one of "When", "Customer", "Amount #3", "Amount #4"',
  );
});

it.each(LANGUAGES)('maps every column of the %s template', async (lang) => {
  const { columns, totalRevenue } = await readTestFile(getImportTemplate(lang).content);
  expect(SALES_FIELDS.filter((field) => !columns[field])).toEqual(['unitPrice']);
  expect(totalRevenue).toBe(937.5);
});
