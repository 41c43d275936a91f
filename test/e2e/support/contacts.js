import { getField, pressButton } from './controls.js';
import { openTab } from './phone.js';

export async function openFromDashboard(page, name) {
  await openTab(page, /Dashboard|Übersicht/);
  await pressButton(page, name);
}

/** Fills the open contact form with `valuesByLabel` and saves it. */
export async function submitContact(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) await getField(page, label).fill(value);
  await pressButton(page, /^(Save contact|Kontakt speichern)$/);
}

export const updateCamera = (page, state) =>
  page.evaluate((fields) => window.roadlarkServices.camera.simulation.updateState(fields), state);

export const showSampleCard = (page, name) =>
  page.evaluate((cardName) => window.roadlarkServices.camera.showSampleCard(cardName), name);
