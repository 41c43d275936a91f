import { describe, expect, it } from 'vitest';
import { parseLocalQuestion } from './parseLocalQuestion.js';

// A Wednesday.
const TODAY = '2027-03-17';
const ALL_METRICS = ['visits', 'reports', 'offers'];

const parseText = (text, options) => parseLocalQuestion(text, { lang: 'de', today: TODAY, ...options });
const createPeriod = (start, end = start) => (start ? { startDate: `2027-${start}`, endDate: `2027-${end}` } : null);

describe('parseLocalQuestion', () => {
  it.each([
    ['What’s due today?', 'open', '03-17'],
    ['what do i have to do tomorrow', 'open', '03-18'],
    ["What's on my to-do list?", 'open'],
    ['Do I have anything on Friday?', 'open', '03-19'],
    ['Any follow-ups next week?', 'open', '03-22', '03-28'],
    ['What do I need to get done by Friday?', 'open', '03-17', '03-19'],
    ['Tasks for today and tomorrow', 'open', '03-17', '03-18'],
    ['What is coming up in the next three days?', 'open', '03-17', '03-20'],
    ['What is due on April 2nd?', 'open', '04-02'],
    ['What is due next Wednesday?', 'open', '03-24'],
    ['How many open tasks do I have?', 'open'],
    ['What is due on Friday next week?', 'open', '03-26'],
    ['What does tomorrow look like?', 'open', '03-18'],
    ['What does my week look like?', 'open', '03-15', '03-21'],
    ['Was ist in drei Tagen fällig?', 'open', '03-20'],
    ['Was steht von morgen bis Freitag an?', 'open', '03-18', '03-19'],
    ['Was muss ich noch machen?', 'open'],
    ['Is anything overdue?', 'overdue'],
    ['Which tasks are late?', 'overdue'],
    ['Am I behind on anything?', 'overdue'],
    ["What's next?", 'next'],
    ['What did I get done on Monday?', 'done', '03-15'],
    ['Was steht morgen an?', 'open', '03-18'],
    ['was steht heute morgen an', 'open', '03-17'],
    ['Was habe ich übermorgen vor?', 'open', '03-19'],
    ['Was muss ich diese Woche noch erledigen?', 'open', '03-15', '03-21'],
    ['Welche Aufgaben sind am 24.3. fällig?', 'open', '03-24'],
    ['Gibt es am Wochenende etwas zu tun?', 'open', '03-20', '03-21'],
    ['Was ist noch nicht erledigt?', 'open'],
    ['Lies mir meine Aufgaben vor', 'open'],
    ['Hab ich was vergessen?', 'overdue'],
    ['Was ist liegen geblieben?', 'overdue'],
    ['Was steht als Nächstes an?', 'next'],
    ['Was habe ich gestern erledigt?', 'done', '03-16'],
  ])('reads the task question %s', (text, filter, start, end) => {
    expect(parseText(text)).toMatchObject({
      topic: 'tasks',
      filter,
      period: createPeriod(start, end),
      searchText: null,
    });
  });

  it.each([
    ['Which tasks do I have for Hotel am See?', 'Hotel am See'],
    ['Was steht bei Brandl-Huber morgen an?', 'Brandl-Huber'],
    ['Aufgaben für Okonkwo', 'Okonkwo'],
  ])('reads the customer in %s', (text, searchText) => {
    expect(parseText(text)).toMatchObject({ topic: 'tasks', searchText });
  });

  it.each([
    ['How is my week going?', ALL_METRICS],
    ['Am I on track?', ALL_METRICS],
    ['Did I reach my goals last week?', ALL_METRICS, '03-08', '03-14'],
    ['How am I doing this week?', ALL_METRICS, '03-15', '03-21'],
    ['How many visits do I have left?', ['visits']],
    ['How many offers did I write this month?', ['offers'], '03-01', '03-31'],
    ['Wie läuft meine Woche?', ALL_METRICS],
    ['Habe ich mein Wochenziel schon geschafft?', ALL_METRICS],
    ['Wie viele Besuche und Berichte fehlen mir noch?', ['visits', 'reports']],
    ['Wie viele Besuche hatte ich am Montag?', ['visits'], '03-15'],
  ])('reads the activity question %s', (text, metrics, start, end) => {
    expect(parseText(text)).toMatchObject({ topic: 'activity', metrics, period: createPeriod(start, end) });
  });

  it.each([
    ["What's my tough job of the day?", 'toughJob'],
    ['Was ist heute meine harte Nuss?', 'toughJob'],
    ['How long is my tough job streak?', 'streak'],
    ['Wie lang ist meine Serie?', 'streak'],
  ])('reads %s', (text, topic) => {
    expect(parseText(text)).toEqual({ topic });
  });

  it.each([
    'Revenue this week',
    'How is my revenue this week?',
    'How was last week?',
    'What did I sell today?',
    'What is my target this month?',
    'How am I doing this year?',
    'What was my best day?',
    'Which customers are overdue?',
    'Which orders are still open?',
    'How many offers are open?',
    'What do I have on Okonkwo?',
    'And last week?',
    'Umsatz diese Woche',
    'Wie viel habe ich diese Woche gemacht?',
    'Welche Serie verkauft sich am besten?',
    'Wie viele Kunden habe ich?',
    'Remind me to call Okonkwo tomorrow',
    'Create a task for tomorrow',
    'Task for Okonkwo: send samples',
    'Aufgabe für Brandl Muster schicken',
    'Neue Aufgabe für morgen',
    'Create a report',
    'Show next',
    'What is the next best?',
    'Who should I call?',
    'Um wen soll ich mich kümmern?',
    'Was soll ich sagen?',
    'Lies das vor',
    'I have a task for tomorrow',
    'Are you done?',
    'Done',
    "I'm done",
    'Morgen',
    '?',
    '',
  ])('leaves "%s" to the assistant', (text) => {
    expect(parseText(text)).toBeNull();
  });

  it.each([
    'Tasks for tomorrow',
    'Due next week',
    'Ist morgen fällig',
    'Was ist noch offen?',
    "What's next?",
    'Friday',
  ])('leaves "%s" in a dictation', (text) => {
    expect(parseText(text, { scenario: 'report', previousQuestion: parseText('My tasks') })).toBeNull();
  });

  it('answers an unmistakable question in a dictation scenario', () => {
    expect(parseText("What's due today?", { scenario: 'offer' })).toMatchObject({ topic: 'tasks' });
  });

  it.each([
    ["What's due today?", 'What about Monday?', '03-22'],
    ['Wie viele Besuche hatte ich heute?', 'Und am Montag?', '03-15'],
  ])('continues %s with %s', (firstText, text, day) => {
    const previousQuestion = parseText(firstText);
    expect(parseText(text, { previousQuestion })).toEqual({ ...previousQuestion, period: createPeriod(day) });
  });
});
