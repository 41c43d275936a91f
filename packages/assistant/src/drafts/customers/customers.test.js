import { describe, expect, it } from 'vitest';
import { runDictation } from '../../../../../test/support/drafts.js';

describe('the customer of a dictation', () => {
  it.each([
    ['bei Maier in Fulda war alles ruhig', 'Mayer Getränke KG'],
    ['bei Meier in Fulda war alles ruhig', 'Mayer Getränke KG'],
    ['war eben bei quell horst die bauen an', 'Quellhorst Anlagenbau AG'],
    ['kettle bee hotels are refurbishing the spa', 'Kettleby Hotels plc'],
    ['saw the buyer at darlow in halifax', 'Darlowe Textiles Ltd'],
    ['They buy their beans from Green Otter. That was at Kettleby.', 'Kettleby Hotels plc'],
    ['Met Mr Darlowe at Kettleby.', 'Kettleby Hotels plc'],
    ['Notes for Darlowe Foundry, I beg your pardon, Darlowe Textiles.', 'Darlowe Textiles Ltd'],
    ['Visited Halverton Bakery today.', 'Halverton Bakery'],
    ['Visited Hotel Eschenhain today. I need to send samples by Friday.', 'Hotel Eschenhain'],
    ['war heute im hotel birkenhof', 'Hotel Birkenhof'],
    ['erstbesuch bei der tischlerei sommerfeld sechs leute', 'Tischlerei Sommerfeld'],
    ['Heute beim Weingut Lorenzen, Empfehlung von Quellhorst.', 'Weingut Lorenzen'],
    ['dropped in on black swan bakery today', 'Black Swan Bakery'],
    ['had a chat with pellam tileworks new to us', 'Pellam Tileworks'],
    ['i went to see harlan sash frames yesterday', 'Harlan Sash Frames'],
    ['neuer kontakt fliesen obermaier', 'Fliesen Obermaier'],
    ['kaltakquise bei der tischlerei klein', 'Tischlerei Klein'],
    ['Erstbesuch im Gasthaus zur Post.', 'Gasthaus zur Post'],
    ['quellhorst hat abgesagt deshalb war ich bei brückmann', 'Tischlerei Brückmann OHG'],
    ['Bericht, Adressat noch offen.', null],
    ['Bei Frost klemmt das Tor.', null],
    ['she was pleased with the green aprons', null],
    ['marquee hire for kettleby went well', 'Kettleby Hotels plc'],
    ['Vorläufige Kalkulation, der Kunde ist noch offen.', null],
    ['bin spontan ins hotel seerose die haben umgebaut', 'Hotel Seerose'],
    ['Heute den Chef der Brauerei Lindner getroffen.', 'Brauerei Lindner'],
    ['Nobody there at Green Otter so I visited Kettleby.', 'Kettleby Hotels plc'],
    ['Nobody there at Kettleby.', 'Kettleby Hotels plc'],
    ['Breakfast at Riverside Cafe with the owner of Green Otter.', 'Green Otter Roasters Ltd'],
  ])('of "%s" is %s', async (text, customer) => {
    expect((await runDictation(text)).record.customer).toBe(customer);
  });

  it('asks between homophones and accepts a town as the answer', async () => {
    const { record, reply } = await runDictation('war bei Maier', { lang: 'de' });
    expect(record.customer).toBeNull();
    expect(reply.outcome).toBe('clarify');
    expect(reply.attachments[0].options.map(({ text }) => text).sort()).toEqual([
      'Mayer Getränke KG',
      'Meier Sanitär GmbH',
    ]);
    expect((await runDictation(['war bei Maier', 'der in Kassel'], { lang: 'de' })).record).toMatchObject({
      customer: 'Meier Sanitär GmbH',
      title: 'Besuch bei Meier Sanitär GmbH',
    });
  });

  it('asks when a known name comes with another line of business', async () => {
    const turns = ['Visited Kettleby Plumbing.', 'Kettleby Plumbing'];
    expect((await runDictation(turns[0])).record.customer).toBeNull();
    expect((await runDictation(turns)).record.customer).toBe('Kettleby Plumbing');
  });

  it('proposes a name that could be a person and takes it after a yes', async () => {
    const text = 'Had a long meeting with Pemberly this morning.';
    expect((await runDictation(text)).record.customer).toBeNull();
    expect((await runDictation([text, 'yes'])).record.customer).toBe('Pemberly');
  });

  it('takes names from the draft catalog and not from the sales source', async () => {
    const draftCatalog = { currency: 'CHF', values: { customer: ['Zwyssig Optik AG'], product: [] }, synonyms: [] };
    const { record } = await runDictation('angebot für zwissig zwei leitern', {
      scenario: 'offer',
      lang: 'de',
      sources: { draftCatalog },
    });
    expect(record).toMatchObject({ customer: 'Zwyssig Optik AG', currency: 'CHF', amount: null });
  });
});

describe('a name that need not be a company', () => {
  it.each([
    ['Went to Leeds, they want new aprons.', 'Which customer'],
    ['Just back from Halifax, they want new aprons.', 'Which customer'],
    ['Komme gerade aus München, die wollen neue Schürzen.', 'Which customer'],
    ['Went to Pickering, they want new aprons.', 'Is the customer Pickering?'],
    ['visited redfern stables with the new aprons', 'Is the customer Redfern?'],
  ])('leaves the customer of "%s" open', async (text, question) => {
    const { record, reply } = await runDictation(text);
    expect(record.customer).toBeNull();
    expect(reply.speechText).toContain(question);
  });
});

describe('shared contacts', () => {
  const contacts = [{ id: 'contact-1', name: 'Ilse Vogeler', company: 'Quellhorst Anlagenbau' }];
  const firstTurn = { text: 'Met Frau Vogeler, she is pleased.', contacts };

  it('fill the customer and the contact id', async () => {
    expect((await runDictation(firstTurn)).record).toMatchObject({
      customer: 'Quellhorst Anlagenbau AG',
      contactId: 'contact-1',
    });
  });

  it('are not linked to a visit at another company', async () => {
    expect((await runDictation({ text: 'Met Frau Vogeler at Kettleby.', contacts })).record.contactId).toBeNull();
  });

  it.each([
    [{ text: 'Add that they are hiring.', contacts }, 'contact-1'],
    [{ text: 'Add that they are hiring.' }, null],
    [{ text: 'Revenue by customer?', scenario: 'question' }, null],
  ])('stay in the context only while a turn carries them: %o', async (turn, contactId) => {
    expect((await runDictation([firstTurn, turn])).reply.context.draft.record.contactId).toBe(contactId);
  });
});
