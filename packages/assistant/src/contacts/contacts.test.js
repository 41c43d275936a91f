import { describe, expect, it } from 'vitest';
import { runConversation } from '../../../../test/support/turns.js';
import { createMemorySalesSource } from '../questions/index.js';
import { selectTurnContacts } from './index.js';

const CONTACTS = [
  {
    id: 'kolb',
    name: 'Sören Kolb',
    company: 'Talwerk AG',
    role: 'Buyer',
    phone: '+491713920042',
    email: 's_kolb@talwerk.example',
  },
  { id: 'roos', name: 'Ilka von Roos', company: 'Best Orders Ltd' },
  { id: 'thiele', name: 'Ilka Thiele', company: 'Ostwind GmbH', phone: '040 66969300' },
  { id: 'may', name: 'Will May' },
];
const lines = [{ date: '2027-03-01', customer: 'Talwerk AG', orderId: '1', revenue: 5 }];
const sources = { salesSource: createMemorySalesSource({ lines, currency: 'EUR' }) };

const askAssistant = async (turns, fields) =>
  (await runConversation([turns].flat(), sources, { contacts: CONTACTS, ...fields })).at(-1);

describe('contact answers', () => {
  it.each([
    "What's Sören's number?",
    'wie ist die handynummer von herrn kolb',
    'Gib mir Soerens Nummer',
    'whats sorens number',
    'How can I reach Mr. Kolb?',
    "Who's my contact at Talwerk?",
    'phone number for Sören from Talwerk',
  ])('answers %j', async (text) => {
    const reply = await askAssistant(text);
    expect(reply.text).toMatch(/^\*\*Sören Kolb\*\*[^]*Phone: \+49 171 3920042/);
    expect(reply.speechText).toContain('+ 4 9, 1 7 1, 3 9 2 0 0 4 2');
  });

  it('resolves a pronoun to the contact of the previous answer', async () => {
    expect((await askAssistant(["What's Kolb's number?", 'And his email?'])).text).toContain(
      's\\_kolb@talwerk.example',
    );
  });

  it('lists every namesake and says what is not saved', async () => {
    expect((await askAssistant('Nummer von Ilka', { lang: 'de' })).text).toBe(
      '**Ilka von Roos, Best Orders Ltd**\n\n- Telefon: nicht gespeichert\n\n**Ilka Thiele, Ostwind GmbH**\n\n- Telefon: 040 66969300',
    );
  });

  it('explains sharing when no contact matches', async () => {
    const reply = await askAssistant("What's Sören's number?", { contacts: undefined });
    expect(reply).toMatchObject({ outcome: 'unsupported', text: expect.stringContaining('Share with assistant') });
  });

  it.each(['What is the number of orders?', "What's Talwerk's number of orders?"])(
    'leaves %j to the sales questions',
    async (text) => {
      expect((await askAssistant(text)).attachments[0].value).toBe(1);
    },
  );
});

describe('selectTurnContacts', () => {
  it.each([
    ['report', 'Met Frau Roos today about the new range', ['roos']],
    ['report', 'Spoke to Ilka Thiele and Mr May', ['thiele', 'may']],
    ['report', 'They will order in May, a report von Kassel', []],
    ['question', 'Revenue for Talwerk', []],
    ['question', 'What is the number of orders?', []],
    ['question', 'Who is my contact at Talwerk?', ['kolb']],
    ['question', 'And his email?', []],
  ])('selects the contacts that a %s mentions in %j', (scenario, text, expectedIds) => {
    const { contacts = [] } = selectTurnContacts(CONTACTS, { text, scenario, lang: 'en', context: {} });
    expect(contacts.map(({ id }) => id)).toEqual(expectedIds);
  });
});
