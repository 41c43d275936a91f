import { createPhraseReader } from '../phrasePatterns.js';

export const readSingularUnit = createPhraseReader({
  day: 'day, Tag(|es)',
  week: '(|calendar) week, (|Kalender)woche, KW',
  month: '(|calendar) month, (|Kalender)monat(|s)',
  quarter: '(|calendar) quarter, Quartal(|s), Vierteljahr, Jahresviertel',
  halfYear: 'half (|a) year, Halbjahr(|es|s), halb~ Jahr(|es), Jahreshaelfte, Semester',
  year: '(|calendar) year, (|Kalender)jahr(|es|s)',
});

export const readPluralUnit = createPhraseReader({
  day: 'days, Tage(|n)',
  week: '(|calendar) weeks, wks, (|Kalender)wochen',
  month: 'months, Monate(|n)',
  quarter: 'quarters, Quartale(|n)',
  year: 'years, Jahre(|n)',
});

/** `previous` counts back from today, and `preceding` from the period under discussion. */
export const readPosition = createPhraseReader({
  current: 'this, (|this) current, present, ongoing, dies~, laufend~, aktuell~, jetzig~',
  previous: 'last, this past, (|this) last, most recent, letzt~, vergangen~, vorig~, zurueckliegend~',
  complete: `(last|past|previous) (full|complete|completed), abgelaufen~, letzt~ (voll|abgeschlossen|komplett)~`,
  secondPrevious: 'vorletzt~, vorvergangen~',
  preceding: 'previous, prior, preceding, vorherig~, vorangegangen~, vorhergehend~',
  trailing: 'past, trailing, rolling',
  first: 'first, opening, erst~',
  final: 'final, closing',
  following: 'following, folgend~, darauffolgend~',
  next: 'next, coming, upcoming, naechst~, kommend~',
  same: 'same, corresponding, equivalent, gleich~, selb~, (dem|den|der|das|die)selb~, entsprechend~',
});

export const readOffsetWord = createPhraseReader({
  ago: 'ago, back, her, zurueck',
  earlier: '(before|prior to|previous to) (that|it|then|those), earlier, prior, davor, zuvor, vorher, frueher',
  before: 'before',
  beforeLast: 'before last',
  later: 'after (that|it), later, danach, darauf, spaeter',
  after: 'after',
});

/** Values are `kind unit [count] [anchorUnit]`; see `readIdiom`. */
export const readIdiomWords = createPhraseReader({
  'toDate year': 'ytd, (|this) year to date, the year so far, so far this year, this year so far',
  'toDate quarter': 'qtd, (|this) quarter to date, the quarter so far',
  'toDate month': 'mtd, (|this) month to date, the month so far',
  'toDate week': 'wtd, (|this) week to date, the week so far',
  'calendar year 0': 'heuer, heurig~, diesjaehrig~',
  'calendar year -1': 'letztjaehrig~, ly, year just (gone|ended)',
  'calendar quarter -1': 'quarter just (gone|ended)',
  'calendar month -1': 'month just (gone|ended)',
  'calendar week -1': 'week just (gone|ended)',
  'calendar day 0': 'heutig~, heute (Morgen|frueh)',
  'calendar day -1': 'gestrig~',
  'trailing day 14': '(last|past) fortnight',
  'trailing month 12': 'ttm, ltm',
  'offset year -1': 'Vorjahr(|es|s)',
  'offset year -2': 'Vorvorjahr',
  'offset quarter -1': 'Vorquartal(|s)',
  'offset month -1': 'Vormonat(|s)',
  'offset week -1': 'Vorwoche',
  'offset day -1': 'Vortag',
  'offset year 1': 'Folgejahr',
  'offset quarter 1': 'Folgequartal',
  'offset month 1': 'Folgemonat',
  'offset any -1': `(previous|prior|preceding) (period|one), (period|one) before (|that|it), before that, Vorperiode
    (|Zeitraum) davor`,
  'shift year -1 year': `Vorjahres(zeitraum|zeitraums|periode), (this|that|same) (time|point|stage) last year
    (last|prior|previous) (ytd|year to date|year ytd), last year at this (time|point|stage)
    (letztes|voriges) Jahr um diese Zeit, um diese Zeit (letztes Jahr|im Vorjahr)`,
  'shift year -1 day': 'a year ago today, (today|this day) (last year|a year ago), heute vor einem Jahr',
  'shift year -1 halfYear': 'Vorjahreshalbjahr',
  'shift year -1 quarter': 'Vorjahresquartal(|s)',
  'shift year -1 month': 'Vorjahresmonat(|s)',
  'shift year -1 week': 'Vorjahreswoche',
  'enclosing year': 'the (whole|entire|full) year, (das|im|fuers|aufs) (ganz|gesamt|komplett)~ Jahr',
  all: `all time, alltime, (across|over) all (|the) years, all years (combined|together), lifetime, (whole|entire|full) (period|history|time)
    since (the beginning|the start|we started|day one|inception|records began), aller Zeiten, ueber alle Jahre
    alle Jahre zusammen, (gesamt|ganz|komplett)~ (Zeitraum|Zeit|Laufzeit|Historie), Gesamtzeitraum
    seit (Beginn|Anfang an|jeher), von Anfang an, alle Zeiten`,
});

export const readIntervalWord = createPhraseReader({
  stretch: `(|time) (period|span|frame), stretch, time, timeframe, window, dates, days, weeks, months, point
    Zeitraum(|s), Zeit, Zeitpunkt, Zeitspanne, Periode, Stichtag, Monate(|n), Tage(|n)`,
});

/** Values are the first month and the month count. */
export const readSeason = createPhraseReader({
  '3 3': 'spring, Fruehling, Fruehjahr',
  '6 3': 'summer, Sommer',
  '9 3': 'autumn, fall, Herbst',
});

export const readIndexedUnit = createPhraseReader({
  quarter: 'q, quarter(|s), Quartal(|e|en)',
  halfYear: 'h, hj, Halbjahr',
  week: 'w, cw, (|calendar|iso) week(|s) (|number), KW, k w, (|Kalender)woche(|n)',
});

export const readHalfWord = createPhraseReader({ halfYear: 'half, Haelfte' });

export const readYearLink = createPhraseReader({
  genitive: 'of (|the), des, vom, von',
  plain: 'in (|the), for, im, aus',
});

export const readYearNoun = createPhraseReader({
  year: '(|calendar|full) year(|s), cy, (|Kalender|Gesamt|Berichts)jahr(|e|es|en|s)',
});

export const readRangeOpener = createPhraseReader({
  from: 'from, von, vom',
  between: 'between, zwischen',
  since: '(|ever) since, starting (|from|in|on|with), beginning (in|on), seit, ab',
  after: 'after, later than, nach',
  before: 'before, prior to, earlier than, pre, vor',
  until: '(|up) (until|till), up to (|and including), through, as of, by the end of, bis (|zum|zur|einschliesslich)',
});

export const readRangeLink = createPhraseReader({
  to: `(|up|through) (to|until|till) (|and including), through, thru
    bis (|zum|zur|zu|einschliesslich|inklusive|einschliesslich zum|ins|in den)`,
  onto: 'auf, aufs, zu, zum',
  and: 'and, und',
});

export const readListLink = createPhraseReader({
  link: `(and|or|to|through|versus|vs|against|than|than in|with|compared to|compared with) (|the)
    (und|oder|bis|auf|aufs|zum|gegen|gegenueber|als|mit|im Vergleich zum|verglichen mit) (|das|die|dem|der|im|zum)`,
});

export const readRangeEnd = createPhraseReader({
  open: 'onward(|s), (and|or) later, (to|until|till) (now|date), bis (jetzt|dato), oder spaeter',
  earlier: '(or|and) earlier, or before, oder frueher',
});

/** Words that can precede a bound of a range without changing its dates, and those that select one end of it. */
export const readBoundPrefix = createPhraseReader({
  article: 'the, de(m|n|r|s), das, die',
  start: '(|the) (start|beginning) of (|the), Anfang (|des|der|vom|von), Beginn (|des|der|von)',
  end: '(|the) end of (|the), Ende (|des|der|vom|von)',
  middle: 'mid, (|the) middle of (|the), Mitte (|des)',
});

export const readUnitStart = createPhraseReader({
  year: 'Jahres(anfang|beginn|start|wechsel), Neujahr, new year, turn of the year',
  quarter: 'Quartals(anfang|beginn)',
  month: 'Monats(anfang|beginn|ersten)',
  week: 'Wochen(anfang|beginn)',
});

export const readDurationOpener = createPhraseReader({
  within: `(for|in) (over|more than|at least), seit (|ueber|mehr als|mindestens|gut), within, innerhalb (|von), binnen`,
  during: 'for, in',
  beyond: `(more|longer|older) than, over, at least, (laenger|aelter|mehr) als, ueber, mindestens`,
  ago: 'vor',
  longAgo: 'vor (ueber|mehr als|mindestens)',
});

export const readAnchorLink = createPhraseReader({
  until: '(|up) to, through, until, (ending|ended) (|in|on|with), bis (|zum|einschliesslich)',
  before: 'before, prior to, leading up to, vor',
  after: 'after, following, nach',
});

export const readWeekOpener = createPhraseReader({ week: 'week of, Woche (vom|des)' });
