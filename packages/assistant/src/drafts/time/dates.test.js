import { describe, expect, it } from 'vitest';
import { runDictation } from '../../../../../test/support/drafts.js';

describe('due dates, said on Wednesday 2027-03-17 at 11:00', () => {
  it.each([
    ['today', '2027-03-17 13:00'],
    ['this evening', '2027-03-17 18:00'],
    ['in half an hour', '2027-03-17 11:30'],
    ['at nine', '2027-03-18 09:00'],
    ['on Wednesday', '2027-03-24 09:00'],
    ['Friday at quarter to four', '2027-03-19 15:45'],
    ['a week on Monday at 7:15 p.m.', '2027-03-29 19:15'],
    ['next week', '2027-03-22 09:00'],
    ['by the end of next week', '2027-03-26 09:00'],
    ['before the month is out', '2027-03-31 09:00'],
    ['in three working days', '2027-03-22 09:00'],
    ['on the 4th', '2027-04-04 09:00'],
    ['Tuesday at ten, no, Thursday', '2027-03-18 10:00'],
    ['friday seven in the morning', '2027-03-19 07:00'],
    ['friday ten thirty', '2027-03-19 10:30'],
  ])('reads "%s"', async (phrase, due) => {
    expect((await runDictation(`Remind me ${phrase} to water the ferns`)).tasks).toMatchObject([
      { title: 'Water the ferns', due },
    ]);
  });

  it.each([
    ['morgen früh', '2027-03-18 08:00'],
    ['übermorgen um halb drei', '2027-03-19 14:30'],
    ['Montagnachmittag', '2027-03-22 15:00'],
    ['nächste Woche Donnerstag um sechzehn Uhr dreißig', '2027-03-25 16:30'],
    ['Freitag in vierzehn Tagen', '2027-04-02 09:00'],
    ['in KW 12', '2027-03-22 09:00'],
    ['in Kalenderwoche drei', '2028-01-17 09:00'],
    ['Mitte Mai', '2027-05-15 09:00'],
    ['am 6.4.', '2027-04-06 09:00'],
  ])('reads "%s"', async (phrase, due) => {
    const { tasks } = await runDictation(`Erinnere mich ${phrase} an den Messestand`, { lang: 'de' });
    expect(tasks).toMatchObject([{ title: 'Messestand', due }]);
  });

  it('uses the UTC offset of the due date across a daylight-saving change', async () => {
    const { tasks } = await runDictation('Dienstag um neun den Plan schicken', {
      lang: 'de',
      createdAt: '2027-10-29T12:00:00Z',
    });
    expect(tasks[0].dueAt).toBe('2027-11-02T08:00:00.000Z');
  });

  it('keeps a task for today on today late at night', async () => {
    expect((await runDictation('Send the plan today', { createdAt: '2027-03-17T22:20:00Z' })).tasks[0].due).toBe(
      '2027-03-17 23:59',
    );
  });

  it('does not take a surname for a weekday', async () => {
    expect((await runDictation('Ich muss Frau Freitag anrufen.', { lang: 'de' })).tasks).toMatchObject([
      { title: 'Frau Freitag anrufen', due: null },
    ]);
  });
});

describe('the visit date', () => {
  it.each([
    ['Called in at Kettleby on Monday.', '2027-03-15'],
    ['kettleby two days ago all quiet', '2027-03-15'],
    ['Quellhorst, Besuch vom 9. März.', '2027-03-09'],
    ['letzten donnerstag bei brückmann gewesen', '2027-03-11'],
    ['meant to log this on monday i was at kettleby', '2027-03-15'],
    ['nachtrag vom montag war bei quellhorst in der halle', '2027-03-15'],
    ['Quellhorst, heute vor einer Woche.', '2027-03-10'],
    ["kettleby yesterday's delivery was late", '2027-03-17'],
    ['Visited Kettleby. Their boiler failed last Friday.', '2027-03-17'],
    ['Quellhorst hat seit dem 2. März einen neuen Einkäufer.', '2027-03-17'],
    ['Der Termin bei Quellhorst fand gestern statt.', '2027-03-16'],
    ["this note's for the twelfth of march kettleby all quiet", '2027-03-12'],
    ['On Monday we audited Kettleby.', '2027-03-15'],
    ['Am Montag haben wir Quellhorst auditiert.', '2027-03-15'],
    ['Am Montag haben wir Quellhorst beliefert.', '2027-03-17'],
    ['War bei Quellhorst. Am Montag hatten wir dort eine Reklamation.', '2027-03-17'],
    ["yesterday's last call was kettleby", '2027-03-16'],
    ['Visited Kettleby on Monday. Actually, they are closed on Friday.', '2027-03-15'],
    ['visit on 9 march to kettleby moira will send the order', '2027-03-09'],
    ['Visit on 9 March to Kettleby.', '2027-03-09'],
    ['Yesterday I measured the lobby at Kettleby.', '2027-03-16'],
    ['It was two days ago that I visited Kettleby.', '2027-03-15'],
    ['monday just gone i was at kettleby', '2027-03-15'],
    ['Yesterday I emailed the buyer at Kettleby.', '2027-03-17'],
    ['Our fitter was at Kettleby on Monday and left a mess.', '2027-03-17'],
    ['I called at Kettleby on Monday but only saw Moira today.', '2027-03-17'],
    ['Kettleby. They like the towels. Nothing else. Backdate it to Monday.', '2027-03-15'],
    ['Gestern habe ich die Azubis von Brückmann eingewiesen.', '2027-03-16'],
  ])('of "%s" is %s', async (text, date) => {
    expect((await runDictation(text)).record.date).toBe(date);
  });
});
