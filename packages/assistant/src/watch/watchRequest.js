import { readPeriod } from '../language/periods/index.js';
import { createPhraseReader } from '../language/phrasePatterns.js';
import { tokenizeText } from '../language/tokens.js';

const MAX_REQUEST_LENGTH = 300;

const readPhrase = createPhraseReader({
  news: `news, headlines, announcements, announce(|d), Neuigkeiten, Nachrichten, Meldungen, Schlagzeilen, angekündigt
    (gibt es|gibt's|gibts) (|was |etwas |irgendwas |denn )Neues, (irgendwas|etwas|was) Neues`,
  // These also occur in sales questions, as in "What changed last month?".
  change: `new, latest, update(|s), happen(ed|ing), going on, up to, doing, done, change(d|s), heard, alerts, brief me, tell me about
    launch(|ed|es), neu, Neues, (neuest|aktuell)~, los, passiert, tut sich, getan, mach(t|en), treib(t|en), geändert, Änderung(|en), gehört`,
  competitors: `competitor(|s|'s), competition, rival(|s), watch, watchlist, Wettbewerb(|s|er|ern|ers), Konkurrenz, Konkurrent(|en)
    Mitbewerb(|er|ern), Radar`,
  filler: `what, what's, whats, is, are, was, were, has, have, had, been, did, do, there, there's, any, anything, something, some, got, can
    could, you, i, we, me, my, our, a, an, the, on, about, of, for, from, with, at, in, by, over, regarding, give, show, read, tell, get
    want, i'd like, to hear, out, please, hey, ok, okay, so, and, lately, recent(|ly), these days, all, gibt, gibt's, gibts, gab, es, ist, sind
    hat, haben, hast, sich, etwas, irgendwas, irgendwelche, welche, kannst, können, du, Sie, ich, wir, mir, mein~, unser~, ein~, der, die, das
    den, dem, des, über, zu, zum, zur, von, vom, bei, beim, mit, für, auf, aus, im, gib, zeig(|e|en), lies, vor, sag, bitte, mal, denn
    eigentlich, und, Firma, alle, gerade, zuletzt, in letzter Zeit`,
});

/**
 * Reads `text` as a request for news: `{ subject, subjectTokens, period, isNewsRequest, mentionsCompetitors }`, or null.
 * The subject spans every word that is not part of such a request.
 */
export function parseWatchRequest(text, { today, lang }) {
  if (text.length > MAX_REQUEST_LENGTH) return null;
  const tokens = tokenizeText(text);
  if (tokens.every((_token, index) => (readPhrase(tokens, index)?.value ?? 'filler') === 'filler')) return null;
  const tags = new Set();
  const subjectIndexes = [];
  let period = null;
  for (let index = 0; index < tokens.length;) {
    const expression = period
      ? null
      : readPeriod(tokens, index, { today, lang, firstYear: 2000, isQuantity: () => false });
    period ??= expression?.computePeriod({});
    const phrase = expression && period ? expression : readPhrase(tokens, index);
    if (!phrase && tokens[index].type !== 'symbol') subjectIndexes.push(index);
    tags.add(phrase?.value);
    index = phrase?.endIndex ?? index + 1;
  }
  if (!tags.has('news') && !tags.has('change')) return null;
  const subjectTokens = subjectIndexes.length > 0 ? tokens.slice(subjectIndexes[0], subjectIndexes.at(-1) + 1) : [];
  return {
    subject: subjectTokens.length > 0 ? text.slice(subjectTokens[0].start, subjectTokens.at(-1).end) : '',
    subjectTokens,
    period,
    isNewsRequest: tags.has('news'),
    mentionsCompetitors: tags.has('competitors'),
  };
}
