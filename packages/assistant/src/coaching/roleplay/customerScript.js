import { TEXTS } from '../texts/index.js';

/** Returns everything that the customer of a set-up can say in `lang`. */
export function getCustomerScript({ persona, goal }, lang) {
  const { personas, customer } = TEXTS[lang];
  const { greeting, concerns, objections } = personas[persona];
  return {
    ...customer,
    concerns,
    objections: goal === 'defendPrice' ? [customer.priceObjection, ...objections] : objections,
    opening: `${greeting} ${customer.openings[goal]}`,
  };
}

/** Returns the customer's first line, which the phone shows and speaks before the learner's first turn. */
export const getRoleplayOpening = (setup, lang) => getCustomerScript(setup, lang).opening;
