import { WEEKDAY_NUMBERS } from '../language/dates/index.js';
import { createPhraseReader } from '../language/phrasePatterns.js';
import { tokenizeText } from '../language/tokens.js';
import { getWordTags } from '../questions/vocabulary/lexicon.js';

const MAX_QUESTION_LENGTH = 300;
const FIELDS_BY_TOPIC = {
  phone: ['phone'],
  number: ['phone'],
  email: ['email'],
  address: ['address'],
  reach: ['phone', 'email'],
  identity: ['role', 'company'],
  details: ['role', 'company', 'phone', 'email', 'address'],
};
/** These also occur in sales questions, as in "number of orders". */
const AMBIGUOUS_TOPICS = ['number', 'identity'];

const readPhrase = createPhraseReader({
  phone: `(phone|telephone|mobile|mobile phone|cell|cell phone|cellphone)(| number), direct (line|number), contact number
    call, ring, (Telefon|Handy|Mobil|Mobilfunk|Ruf)(| )nummer, Telefon, Handy, Durchwahl, anrufen, ruf(|e|en)`,
  number: 'number, Nummer',
  email: '(email|e mail|e - mail|mail)(| address| adresse| - adresse|adresse)',
  address: '(|postal |office |street )address, based, located, Adresse, Anschrift, Postadresse, sitzt',
  reach: 'reach, get hold of, get in touch with, erreich(e|en|t man|bar), kontaktiere(|n)',
  identity: `who, who's, work(|s), company, employer, role, job(| title), position, title
    wer, arbeitet, Firma, Arbeitgeber, Rolle, Funktion, beruflich`,
  details: `contact(|s)(| details| info| information| person), business card
    Kontakt(|e|daten|person), Ansprechpartner(|in), Ansprechperson, Visitenkarte`,
  pronoun: 'he, she, him, his, her, er, sie, ihn, ihm, sein~, ihr~',
  filler: `what, what's, whats, which, where, where's, how, is, are, was, do, does, can, could, have, has, got, i, we, you, me
    my, our, the, a, an, of, for, at, from, and, or, give, tell, show, get, find, read, need, know, look up, please, again
    hey, ok, okay, about, mr, mrs, ms, miss, dr, prof, wie, wo, welch~, ist, war, sind, lautet, lauten, heißt, hat, hast
    habe, haben, kann, kannst, können, ich, wir, man, du, mir, mein~, unser~, der, die, das, den, dem, ein~, von, vom, bei
    beim, für, und, oder, gib, geben, sag(|e|en), nenn(|e|en), zeig(|e|en), brauche, macht, bitte, mal, noch, nochmal, denn
    should, shall, must, to, soll, sollte, muss, eigentlich, gleich, Herr, Herrn, Frau`,
});

const readDayWord = createPhraseReader({ day: 'today, tomorrow, next, heute, (|über)morgen' });

/** "Who should I call tomorrow?" names nobody. */
const namesDay = (tokens) =>
  tokens.length === 1 && (Boolean(readDayWord(tokens, 0)) || WEEKDAY_NUMBERS.has(tokens[0].value));

/**
 * Reads a question about a contact as `{ fields, subject, subjectTokens, hasSalesWord, isExplicit }`, or returns null.
 * `subject` is the text that names the person or company, and is empty after a pronoun.
 */
export function parseContactQuestion(text, lang) {
  if (text.length > MAX_QUESTION_LENGTH) return null;
  const tokens = tokenizeText(text);
  const tags = [];
  const subjectTokens = [];
  for (let index = 0; index < tokens.length;) {
    const phrase = readPhrase(tokens, index);
    if (phrase) tags.push(phrase.value);
    else if (tokens[index].type !== 'symbol') subjectTokens.push(tokens[index]);
    index = phrase?.endIndex ?? index + 1;
  }
  const topics = tags.filter((tag) => FIELDS_BY_TOPIC[tag]);
  if (topics.length === 0 || (subjectTokens.length === 0 && !tags.includes('pronoun'))) return null;
  const subject = subjectTokens.length > 0 ? text.slice(subjectTokens[0].start, subjectTokens.at(-1).end) : '';
  return {
    fields: [...new Set(topics.flatMap((topic) => FIELDS_BY_TOPIC[topic]))],
    subject: subject.replace(/['’]s$/, ''),
    subjectTokens,
    hasSalesWord:
      subjectTokens.some(({ type, value }) => type === 'number' || getWordTags(value, lang).length > 0) ||
      namesDay(subjectTokens),
    isExplicit:
      topics.some((topic) => !AMBIGUOUS_TOPICS.includes(topic)) || /['’]s? number|number for|\bnummer/i.test(text),
  };
}
