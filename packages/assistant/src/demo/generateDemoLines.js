import { addDays, countDaysBetween, getDateParts, getIsoWeekday } from '../language/dates/index.js';
import { DEMO_CUSTOMERS, DEMO_PRODUCTS } from './demoCompany.js';

const EPOCH_DATE = '2020-01-01';
const PAST_YEAR_COUNT = 3;
const DAYS_PER_YEAR = 365.25;
// A customer who is no key account buys for three years, then pauses long enough to come back as a new one.
const LIFECYCLE_DAYS = 2400;
const ACTIVE_DAYS = 1100;
const ASSORTMENT_SIZE = 9;

/** Returns a number in [0, 1) that depends only on the integer `seeds`, so that no day depends on another. */
function hashToFraction(...seeds) {
  let hash = 0x2545f491;
  for (const seed of seeds) {
    hash = Math.imul(hash ^ seed, 0x9e3779b1);
    hash = Math.imul(hash ^ (hash >>> 15), 0x85ebca6b);
    hash ^= hash >>> 13;
  }
  return (hash >>> 0) / 2 ** 32;
}

const roundToCents = (amount) => Math.round(amount * 100) / 100;

const CUSTOMER_PROFILES = DEMO_CUSTOMERS.map(({ fields, isKeyAccount }, customerId) => ({
  customerId,
  isKeyAccount,
  fields: { ...fields, customerNumber: `C-${1001 + customerId}` },
  orderProbability: (isKeyAccount ? 0.09 : 0.06) + 0.05 * hashToFraction(customerId, 1),
  size: (isKeyAccount ? 0.9 : 0.5) + 0.9 * hashToFraction(customerId, 2),
  discount: isKeyAccount ? 0.03 + 0.06 * hashToFraction(customerId, 3) : 0,
  // The golden ratio spreads the phases evenly, so every year has new and lapsed customers.
  phase:
    (DEMO_CUSTOMERS.slice(0, customerId).filter((other) => other.isKeyAccount === isKeyAccount).length * 0.618) % 1,
}));

function isOrderDay({ customerId, isKeyAccount, orderProbability, phase }, { dayNumber, day, month, isWeekend }) {
  const hasStandingOrder = isKeyAccount && day === 1 && (customerId + month) % 3 === 0;
  if (hasStandingOrder) return true;
  const isActive = isKeyAccount || Math.abs(dayNumber + phase * LIFECYCLE_DAYS) % LIFECYCLE_DAYS < ACTIVE_DAYS;
  return isActive && !isWeekend && hashToFraction(dayNumber, customerId) < orderProbability;
}

function generateOrderLines({ customerId, fields, size, discount, phase }, { date, dayNumber, year, month }) {
  const elapsedYears = Math.max(0, dayNumber / DAYS_PER_YEAR);
  const demand =
    size * (0.25 + 0.13 * elapsedYears) * (1 + 0.35 * Math.sin(2 * Math.PI * (elapsedYears / 7 + 3 * phase)));
  const priceLevel = 0.9 + 0.02 * Math.floor(elapsedYears);
  const orderId = `SO-${date.replace(/-/g, '').slice(2)}-${String(customerId + 1).padStart(2, '0')}`;
  const requiredSlot = Math.floor(hashToFraction(dayNumber, customerId, 4) * ASSORTMENT_SIZE);
  const lines = [];
  for (let slot = 0; slot < ASSORTMENT_SIZE; slot += 1) {
    if (slot !== requiredSlot && hashToFraction(dayNumber, customerId, slot, 5) > 0.3) continue;
    // Each year a customer's assortment drops one product and gains another.
    const productIndex = (customerId * 3 + (slot + year) * 7) % DEMO_PRODUCTS.length;
    const { product, category, listPrice, typicalQuantity, margin, season } = DEMO_PRODUCTS[productIndex];
    const variation = 0.6 + 0.8 * hashToFraction(dayNumber, customerId, slot, 6);
    const quantity = Math.max(1, Math.round(typicalQuantity * demand * season[month - 1] * variation));
    const unitPrice = roundToCents(listPrice * priceLevel * (1 - discount));
    const revenue = roundToCents(unitPrice * quantity);
    const profit = roundToCents(revenue - listPrice * priceLevel * (1 - margin) * quantity);
    lines.push({ date, orderId, ...fields, product, category, quantity, unitPrice, revenue, profit });
  }
  return lines;
}

/** Returns the sales lines of the three past calendar years and the current one. A day's lines never change. */
export function generateDemoLines(today) {
  const startDate = `${String(getDateParts(today).year - PAST_YEAR_COUNT).padStart(4, '0')}-01-01`;
  const lastDayNumber = countDaysBetween(EPOCH_DATE, today);
  const lines = [];
  for (let dayNumber = countDaysBetween(EPOCH_DATE, startDate); dayNumber <= lastDayNumber; dayNumber += 1) {
    const date = addDays(EPOCH_DATE, dayNumber);
    const calendarDay = { date, dayNumber, ...getDateParts(date), isWeekend: getIsoWeekday(date) > 5 };
    for (const profile of CUSTOMER_PROFILES) {
      if (isOrderDay(profile, calendarDay)) lines.push(...generateOrderLines(profile, calendarDay));
    }
  }
  return lines;
}
