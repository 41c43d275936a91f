import { createMemorySalesSource } from '@roadlark/assistant';
import { toLocalDateTime } from '@roadlark/protocol';
import { runConversation } from './turns.js';

const CITIES_BY_CUSTOMER = {
  'Meier Sanitär GmbH': 'Kassel',
  'Mayer Getränke KG': 'Fulda',
  'Tischlerei Brückmann OHG': 'Celle',
  'Quellhorst Anlagenbau AG': 'Minden',
  'Darlowe Foundry Ltd': 'Derby',
  'Darlowe Textiles Ltd': 'Halifax',
  'Kettleby Hotels plc': 'York',
  'Green Otter Roasters Ltd': 'Bath',
};

const createLine = (customer, date, product, quantity, revenue) => ({
  customer,
  city: CITIES_BY_CUSTOMER[customer],
  date,
  product,
  quantity,
  revenue,
});

export const salesSource = createMemorySalesSource({
  currency: 'EUR',
  lines: [
    ...Object.keys(CITIES_BY_CUSTOMER).map((customer) => createLine(customer, '2026-05-04', 'Stepladder', 1, 80)),
    createLine('Kettleby Hotels plc', '2026-06-01', 'Copy paper', 10, 45),
    createLine('Kettleby Hotels plc', '2027-01-12', 'Copy paper', 30, 126),
  ],
});

/**
 * Runs `turns` on Wednesday, 2027-03-17 at 11:00 in Berlin. Returns the last turn's `record`, its `tasks` with their
 * local `due` time, and its `reply`.
 */
export async function runDictation(turns, { sources = { salesSource }, ...fields } = {}) {
  const events = await runConversation([turns].flat(), sources, { scenario: 'report', inputMode: 'voice', ...fields });
  const formatDue = (dueAt) => dueAt && Object.values(toLocalDateTime(dueAt, 'Europe/Berlin')).join(' ');
  return {
    record: events.find(({ type }) => type === 'draft_record')?.record,
    tasks: events.flatMap(({ task }) => (task ? { ...task, due: formatDue(task.dueAt) } : [])),
    reply: events.at(-1),
  };
}
