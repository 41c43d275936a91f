import { createHash } from 'node:crypto';
import { addDays, addMonths, getIsoWeekday, getPeriodStart } from '@roadlark/assistant';

const SALES_REPS = { North: 'Jonas Feld', South: 'Mira Kessler', West: 'Deniz Acar', Alps: 'Livia Tanner' };
const CUSTOMERS = [
  ['Deichgraf Logistik GmbH', 'Hamburg', 'Germany', 'North'],
  ['Förde Feinkost KG', 'Kiel', 'Germany', 'North'],
  ['Weserblick Versand GmbH', 'Bremen', 'Germany', 'North'],
  ['Leinetal Druckhaus', 'Hannover', 'Germany', 'North'],
  ['Isarwerk Elektronik AG', 'München', 'Germany', 'South'],
  ['Albtrauf Möbel GmbH', 'Reutlingen', 'Germany', 'South'],
  ['Pegnitzer Spielwaren', 'Nürnberg', 'Germany', 'South'],
  ['Ruhrbogen Stahlhandel GmbH', 'Essen', 'Germany', 'West'],
  ['Domblick Kosmetik', 'Köln', 'Germany', 'West'],
  ['Moselhang Kellerei', 'Trier', 'Germany', 'West'],
  ['Traunfels Sportartikel GmbH', 'Linz', 'Austria', 'Alps'],
  ['Aarelauf Pharma AG', 'Bern', 'Switzerland', 'Alps'],
];
const PRODUCTS = [
  ['Pallet wrap 500 mm', 'Film', 13.9],
  ['Shrink hood', 'Film', 4.2],
  ['Folding carton 400', 'Cartons', 0.85],
  ['Heavy-duty crate', 'Cartons', 6.4],
  ['Paper tape', 'Tapes', 2.6],
  ['Strapping band', 'Tapes', 31],
  ['Air cushions', 'Cushioning', 24.5],
  ['Edge protector', 'Cushioning', 0.45],
];

/** Returns an integer below `limit` that depends only on `key`. */
const deriveInteger = (key, limit) => createHash('sha256').update(key).digest().readUInt32LE() % limit;

/** Returns a fictional packaging supplier's order lines from two calendar years ago through `today`. */
export function generateSalesCsv(today) {
  const rows = ['date,orderId,customer,city,country,region,salesRep,product,category,quantity,revenue,profit'];
  for (let date = getPeriodStart(addMonths(today, -24), 'year'); date <= today; date = addDays(date, 1)) {
    CUSTOMERS.forEach((customer, customerIndex) => {
      const orderId = `${date.replaceAll('-', '')}-${customerIndex}`;
      if (getIsoWeekday(date) > 5 || deriveInteger(orderId, 4 + (customerIndex % 5) * 2) > 0) return;
      for (const [product, category, unitPrice] of PRODUCTS) {
        if (deriveInteger(orderId + product, 3) > 0) continue;
        const quantity = (1 + deriveInteger(product + orderId, 12)) * (unitPrice < 3 ? 100 : 10);
        const revenue = quantity * unitPrice;
        const profit = (revenue * (18 + deriveInteger(product, 20))) / 100;
        rows.push(
          [
            date,
            orderId,
            ...customer,
            SALES_REPS[customer.at(-1)],
            product,
            category,
            quantity,
            revenue.toFixed(2),
            profit.toFixed(2),
          ].join(),
        );
      }
    });
  }
  return `${rows.join('\n')}\n`;
}
