import { createMemorySalesSource } from '@roadlark/assistant';

const CUSTOMERS = {
  ashgrove: ['Ashgrove Hardware Ltd', 'Leeds', 'United Kingdom', 'North', 'Retail', 'Ines Kurz'],
  bellamy: ['Bellamy Timber', 'York', 'United Kingdom', 'North', 'Industry', 'Ines Kurz'],
  seifert: ['Seifert Bau GmbH', 'Kiel', 'Germany', 'North', 'Industry', 'Oskar Lindner'],
  seyfert: ['Seyfert Garten KG', 'Trier', 'Germany', 'West', 'Retail', 'Oskar Lindner'],
  dunmore: ['Dunmore Marine', 'Tampa', 'USA', 'West', 'Industry', 'Oskar Lindner'],
};
const CATEGORIES = { 'Claw Hammer': 'Tools', 'Torque Wrench': 'Tools', 'Oak Bench': 'Furniture' };

/** Order, date, customer, product, quantity, revenue, profit. The tests ask on 2027-03-17. */
const ROWS = [
  ['A1', '2025-01-06', 'ashgrove', 'Claw Hammer', 10, 100, 20],
  ['A1', '2025-01-06', 'ashgrove', 'Oak Bench', 1, 300, 60],
  ['A2', '2025-06-10', 'bellamy', 'Oak Bench', 2, 600, -50],
  ['A3', '2025-11-20', 'seifert', 'Torque Wrench', 20, 1000, 300],
  ['B1', '2026-02-03', 'ashgrove', 'Claw Hammer', 20, 200, 40],
  ['B2', '2026-03-25', 'seifert', 'Torque Wrench', 10, 500, 150],
  ['B3', '2026-07-14', 'seyfert', 'Oak Bench', 5, 1500, 300],
  ['B3', '2026-07-14', 'seyfert', 'Claw Hammer', 10, 100, 20],
  ['B4', '2026-12-01', 'ashgrove', 'Torque Wrench', 14, 700, 240],
  ['C1', '2027-02-09', 'dunmore', 'Claw Hammer', 15, 150, 30],
  ['C2', '2027-03-10', 'ashgrove', 'Claw Hammer', 5, 50, 10],
  ['C2', '2027-03-10', 'ashgrove', 'Torque Wrench', 2, 100, 35],
];

export const FIXTURE_LINES = ROWS.map(([orderId, date, customerKey, product, quantity, revenue, profit]) => {
  const [customer, city, country, region, segment, salesRep] = CUSTOMERS[customerKey];
  const customerFields = { customer, city, country, region, segment, salesRep };
  return { orderId, date, ...customerFields, product, category: CATEGORIES[product], quantity, revenue, profit };
});

export const NAMES = Object.fromEntries(Object.entries(CUSTOMERS).map(([key, [name]]) => [key, name]));

export const createFixtureSource = (options) =>
  createMemorySalesSource({ lines: FIXTURE_LINES, currency: 'EUR', ...options });
