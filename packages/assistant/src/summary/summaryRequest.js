import { createPhraseReader } from '../language/phrasePatterns.js';
import { tokenizeText } from '../language/tokens.js';

const MAX_REQUEST_LENGTH = 400;
const MAX_READING_COUNT = 40;

const readPhrase = createPhraseReader({
  explicit: `brief (me|us), briefing, fill me in, catch me up, prep(|are) me, (bring|get) me up to speed, should i know
    (do|anything) i (need|have) to know, anything i should know, (customer|account|client) (summary|profile|brief)
    lowdown, was (muss|soll|sollte) (ich|man), brief(e|en Sie|) mich, briefen
    bereit(e|en Sie|) mich, vorbereiten, Steckbrief, Kunden(profil|steckbrief|zusammenfassung|akte|briefing|überblick)
    Besuchsvorbereitung, auf den (neuesten|aktuellen) Stand`,
  // These also open sales questions, as in "overview of last year".
  implicit: `summary, summari(s|z)e, sum up, overview, rundown, profile, background, update, prep(|are), know about
    tell me (|everything |all |more |something )about, how (is|are), how's, the (latest|story|status), info(|rmation)
    Zusammenfassung, zusammenfassen, fass(|e|en), Überblick, Übersicht, Kundenübersicht, Profil, erzähl(|e|en)
    weißt du, wissen (wir|Sie), wie (läuft|steht|sieht)(| es|'s|s), Infos, Informationen, Stand
    (need|want|like) to know, what('s| is) new, wissen, gibt(| es|'s|s) Neues`,
  filler: `what, what's, is, there, do, can, could, would, you, i, i'm, am, we, me, my, our, a, an, the, on, about, of, for, with
    at, to, before, ahead, give, show, get, need, want, like, i'd, tell, help, quick(|ly), short, please, thanks, hey, ok, okay
    so, and, now, next, anything, everything, things, going, doing, go, in, into, see(|ing), visit(|ing), meet(|ing), call
    appointment, heading, way, them, customer, account, client, was, wie, ist, muss, sollte, soll, gibt es, kannst, können
    du, Sie, ich, man, mir, mich, mein~, unser~, ein~, der, die, das, den, dem, über, zu, zum, zur, von, vom, bei, beim, mit
    für, auf, vor, aus, gib, geben, zeig(|e|en), bring(|e|en), mach, brauche, kurz~, bitte, danke, mal, doch, noch, denn, alles
    etwas, und, jetzt, gleich, fahre, bin, Besuch, Termin, Gespräch, Kunde(|n), Firma, zusammen`,
});

/** Reads phrases from `startIndex` and returns each position reached with the tags read so far. */
function listPhraseRuns(tokens, startIndex) {
  const runs = [{ endIndex: startIndex, tags: [] }];
  for (;;) {
    const { endIndex, tags } = runs.at(-1);
    const phrase = tokens[endIndex]?.type === 'symbol' ? { endIndex: endIndex + 1 } : readPhrase(tokens, endIndex);
    if (!phrase) return runs;
    runs.push({ endIndex: phrase.endIndex, tags: [...tags, phrase.value] });
  }
}

/**
 * Returns the ways to read `text` as a request for a summary: `{ subject, tokens, isExplicit }`, longest subject first.
 * There are several because a name may begin or end with a word of the request. Every other word is in the subject.
 */
export function listSummaryReadings(text) {
  if (text.length > MAX_REQUEST_LENGTH) return [];
  const tokens = tokenizeText(text);
  const endings = [...tokens.keys(), tokens.length]
    .map((index) => ({ ...listPhraseRuns(tokens, index).at(-1), startIndex: index }))
    .filter(({ endIndex }) => endIndex === tokens.length);
  const readings = listPhraseRuns(tokens, 0).flatMap((opening) =>
    endings.flatMap((ending) => {
      const tags = [...opening.tags, ...ending.tags];
      const subjectTokens = tokens.slice(opening.endIndex, ending.startIndex);
      if (opening.endIndex > ending.startIndex || !(tags.includes('explicit') || tags.includes('implicit'))) return [];
      const subject = subjectTokens.length > 0 ? text.slice(subjectTokens[0].start, subjectTokens.at(-1).end) : '';
      return { subject, tokens: subjectTokens, isExplicit: tags.includes('explicit') };
    }),
  );
  return readings.sort((left, right) => right.subject.length - left.subject.length).slice(-MAX_READING_COUNT);
}
