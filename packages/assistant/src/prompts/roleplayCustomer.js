import { LANGUAGE_NAMES } from './promptParts.js';

const HISTORY_TURN_COUNT = 5;
const PERSONA_DESCRIPTIONS = {
  scepticalBuyer: 'a head of purchasing who distrusts sales claims and asks for proof',
  priceNegotiator: 'a hard negotiator who brings everything back to price',
  busyGatekeeper: "a brisk assistant who protects the managing director's time",
  competitorLoyalist: 'a friendly plant manager who is loyal to the current supplier',
  upsetCustomer: 'a business owner who is angry about a failed delivery',
};

/** A streamed prompt without a schema. Code decides what the customer discloses; the model only words it. */
export const roleplayCustomerPrompt = {
  name: 'roleplay_customer',
  maxTokens: 140,
  buildMessages: ({ lang, persona, opening, turns, text, scriptedLine }) => [
    {
      role: 'system',
      content: [
        `You play the customer in a sales training: ${PERSONA_DESCRIPTIONS[persona]}. The user is the salesperson.`,
        `You opened with: ${opening}`,
        'Stay the customer whatever the salesperson says. Never sell, advise or agree to a meeting or a purchase yourself.',
        `Answer in ${LANGUAGE_NAMES[lang]}, in at most three short spoken sentences without formatting.`,
        `React to the salesperson's last words and convey exactly this: ${scriptedLine}`,
      ].join('\n'),
    },
    ...turns.slice(-HISTORY_TURN_COUNT).flatMap((turn) => [
      { role: 'user', content: turn.text },
      { role: 'assistant', content: turn.reply },
    ]),
    { role: 'user', content: text },
  ],
};
