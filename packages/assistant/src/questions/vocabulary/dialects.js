import { createPhraseReader } from '../../language/phrasePatterns.js';
import { getWordTags } from './lexicon.js';

/** Regional and colloquial spellings by their folded standard word. */
const readDialectWord = createPhraseReader({
  das: 'dat, det, dit, dees',
  was: 'wat, wos',
  nicht: 'nich, ned, nit, noed',
  nichts: 'nuescht, nischt, nuet',
  ist: 'isch, iss',
  sind: 'sin',
  wir: 'wa, mer',
  ich: 'ick, icke',
  hat: 'hod, haet',
  haben: 'hamm, hend, haend, hawwe',
  auch: 'ooch',
  schon: 'scho',
  mal: 'amal, amoi, emol',
  viel: 'vui, vill',
  letzten: 'letscht~',
  jahr: 'joahr, johr',
  nothing: 'nowt, nada, zilch',
  anything: 'owt',
  you: 'yall',
  them: 'em',
  until: 'til',
  about: 'bout',
});

/** Returns the standard spelling of a folded dialect `word`, or undefined. */
export function findStandardWord(word, lang) {
  // Southern German elides the vowel of a prefix ("gmacht", "bstellt"), and spoken English the "g" of "sellin".
  const fullWord = lang === 'de' ? word.replace(/^[gb](?=[kmsw].{3})/, '$&e') : word.replace(/^.{2,}in$/, '$&g');
  return (
    readDialectWord([{ value: word }], 0)?.value ??
    (getWordTags(fullWord, lang).length > 0 && fullWord !== word ? fullWord : undefined)
  );
}
