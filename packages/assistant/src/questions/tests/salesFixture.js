import { createMemorySalesSource } from '../source/memorySalesSource.js';

const CUSTOMERS = {
  ash: ['Ashgrove Hardware Ltd', 'Leeds', 'United Kingdom', 'North', 'Retail', 'Ines Kurz'],
  bel: ['Bellamy Timber', 'York', 'United Kingdom', 'North', 'Industry', 'Ines Kurz'],
  kie: ['Seifert Bau GmbH', 'Kiel', 'Germany', 'North', 'Industry', 'Oskar Lindner'],
  tri: ['Seyfert Garten KG', 'Trier', 'Germany', 'West', 'Retail', 'Oskar Lindner'],
  dun: ['Dunmore Marine', 'Tampa', 'USA', 'West', 'Industry', 'Oskar Lindner'],
};
const CATEGORIES = { 'Claw Hammer': 'Tools', 'Torque Wrench': 'Tools', 'Oak Bench': 'Furniture' };

/** Order, date, customer, product, quantity, revenue, profit. The tests ask on 2027-03-17. */
const ROWS = [
  ['A1', '2025-01-06', 'ash', 'Claw Hammer', 10, 100, 20],
  ['A1', '2025-01-06', 'ash', 'Oak Bench', 1, 300, 60],
  ['A2', '2025-06-10', 'bel', 'Oak Bench', 2, 600, -50],
  ['A3', '2025-11-20', 'kie', 'Torque Wrench', 20, 1000, 300],
  ['B1', '2026-02-03', 'ash', 'Claw Hammer', 20, 200, 40],
  ['B2', '2026-03-25', 'kie', 'Torque Wrench', 10, 500, 150],
  ['B3', '2026-07-14', 'tri', 'Oak Bench', 5, 1500, 300],
  ['B3', '2026-07-14', 'tri', 'Claw Hammer', 10, 100, 20],
  ['B4', '2026-12-01', 'ash', 'Torque Wrench', 14, 700, 240],
  ['C1', '2027-02-09', 'dun', 'Claw Hammer', 15, 150, 30],
  ['C2', '2027-03-10', 'ash', 'Claw Hammer', 5, 50, 10],
  ['C2', '2027-03-10', 'ash', 'Torque Wrench', 2, 100, 35],
];

export const FIXTURE_LINES = ROWS.map(([orderId, date, customerKey, product, quantity, revenue, profit]) => {
  const [customer, city, country, region, segment, salesRep] = CUSTOMERS[customerKey];
  const customerFields = { customer, city, country, region, segment, salesRep };
  return { orderId, date, ...customerFields, product, category: CATEGORIES[product], quantity, revenue, profit };
});

export const NAMES = Object.fromEntries(Object.entries(CUSTOMERS).map(([key, [name]]) => [key, name]));

export const createFixtureSource = (options) =>
  createMemorySalesSource({ lines: FIXTURE_LINES, currency: 'EUR', ...options });

const findAttachment = (reply, type) => reply.attachments.find((attachment) => attachment.type === type);

export const getValue = (reply) => findAttachment(reply, 'value')?.value;
export const getTable = (reply) => findAttachment(reply, 'table');
export const getChoices = (reply) => findAttachment(reply, 'choices')?.options;

/** Returns the label and the first figure of each row. */
export const getRows = (reply) => getTable(reply)?.rows.map((row) => row.slice(0, 2));
