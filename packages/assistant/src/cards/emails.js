import { GAP, LETTER, defineWords, listWords } from './cardText.js';

const TOP_LEVEL_DOMAINS = 'com|org|net|edu|gov|info|biz|example|de|at|ch|li|uk|us|eu|io|co|fr|it|nl|ie';
const KNOWN_ENDING_PATTERN = new RegExp(`\\.(${TOP_LEVEL_DOMAINS})$`, 'i');
const BROKEN_ENDING_PATTERN = new RegExp(`(@[\\w.-]*\\w)(?: ?[.,] ?| )(${TOP_LEVEL_DOMAINS})(?![\\w-])`, 'gi');
const EMAIL_PATTERN = new RegExp(`[${LETTER}\\d][${LETTER}\\d._+'-]*@[${LETTER}\\d-]+(?:\\.[${LETTER}\\d-]+)+`, 'g');
const WEBSITE_PATTERN = new RegExp(
  `(?:https?://|\\bw{3}[., ] ?)[^\\s|]+|[${LETTER}\\d][${LETTER}\\d.-]{2,}\\.(?:${TOP_LEVEL_DOMAINS})(?:/\\S*)?(?=$| ?[|·•,])`,
  'gi',
);
const TRAILING_LABEL_PATTERN = /(^|[\s|·•,])(e[- ]?mai[l1i]|mail|em?|web(site)?|internet|url|[wi])\s?[:.]?\s*\0/gi;
const OCR_CONFUSIONS = [
  [/0/g, 'o'],
  [/1/g, 'l'],
  [/1/g, 'i'],
  [/5/g, 's'],
  [/rn/g, 'm'],
  [/vv/g, 'w'],
];
const SHARED_MAILBOXES = defineWords(`info office kontakt contact mail post hello hallo sales service support admin
  enquiries inquiries team vertrieb verkauf einkauf buero zentrale empfang reception orders accounts praxis kanzlei`);
const MAIL_PROVIDERS = defineWords(`gmail googlemail gmx web yahoo outlook hotmail live icloud me aol tonline posteo
  freenet bluewin aon btinternet proton protonmail mail comcast example`);

function repairSeparators(line) {
  const text = line
    .replace(/ ?[([{] ?(?:at|@|a|ät) ?[)\]}] ?(?=[\w-]+ ?[.,([])/gi, '@')
    .replace(/(\w) ?[©®] ?(?=[\w-]+\.[a-z]{2})/gi, '$1@')
    .replace(/ ?[([](?:dot|punkt)[)\]] ?/gi, '.');
  if (!text.includes('@')) return text;
  return text
    .replace(/^@ (?=.*@)/, '')
    .replace(/^(e-?mail)\.?(?=[a-z][\w.-]*@)/i, '$1 ')
    .replace(/ ?@+ ?/g, '@')
    .replace(/(^|[\s:])([a-z][a-z-]*)(?:,| \. ?|\. )(?=[a-z][\w.-]*@)/g, (match, start, word) =>
      /^(e|e-?mail|mail)\. $/.test(match.trimStart()) ? match : `${start}${word}.`,
    )
    .replace(/(@[\w-]+-) (?=\w)/, '$1')
    .replace(/(@[\w-]+)(?: ?[.,] ?)(?=\w)/g, '$1.')
    .replace(BROKEN_ENDING_PATTERN, (match, start, ending) =>
      KNOWN_ENDING_PATTERN.test(start) && !/^uk$/i.test(ending) ? match : `${start}.${ending}`,
    );
}

function continuesEmail(line, nextLine) {
  if (/^@[\w-]+\.\w/.test(nextLine)) return /(^|[\s:])[a-z][\w.-]*$|^[\w.-]+$/.test(line) && !/@|^www/.test(line);
  if (/^[a-z-]{2,}[._-]$/.test(line)) return /^[\w.-]+@/.test(nextLine) && !/mail/.test(line);
  if (/\w@[\w-]+$/.test(line)) return /^[.-][\w.-]+$/.test(nextLine);
  return /\w@([\w.-]*[.-])?$/.test(line) && /^[\w.-]+$/.test(nextLine) && !/^www\./i.test(nextLine);
}

function joinWrappedEmails(lines) {
  const joinedLines = [];
  for (const line of lines) {
    if (joinedLines.length > 0 && continuesEmail(joinedLines.at(-1), line)) joinedLines.push(joinedLines.pop() + line);
    else joinedLines.push(line);
  }
  return joinedLines;
}

/** Corrects a misread character only where the corrected word is printed elsewhere on the card. */
function repairCharacters(email, printedText) {
  const isKnown = (word) =>
    printedText.includes(word) || SHARED_MAILBOXES.has(word) || KNOWN_ENDING_PATTERN.test(`.${word}`);
  const lowerCaseEmail = email.replace(/([a-z])(I+)/g, (_match, letter, run) => letter + 'l'.repeat(run.length));
  return lowerCaseEmail.toLowerCase().replace(/[a-z\d]{3,}/g, (word) => {
    const variants = OCR_CONFUSIONS.flatMap(([pattern, letter]) => [
      word.replace(pattern, letter),
      word.replace(pattern, letter).replace(/0/g, 'o'),
      ...Array.from(word.matchAll(pattern), (match) =>
        [word.slice(0, match.index), word.slice(match.index + match[0].length)].join(letter),
      ),
    ]);
    return [word, ...variants, word.replace(/^l/, 'i')].find(isKnown) ?? word;
  });
}

function getDomainName(address) {
  const host = address.replace(/^.*@|^https?:\/\//i, '').replace(/^w{3}[., ] ?|\/.*$/gi, '');
  return listWords(host.replace(/(\.(co|org|ac|gov|or|gv|example))?\.[a-z]+$/i, '')).join('');
}

/** Returns the `emails`, the `websites`, their `domainNames` without mail providers, and the remaining `lines`. */
export function extractEmails(cardLines) {
  const printedEmails = [];
  const websites = [];
  const collectInto = (matches) => (match) => matches.push(match) && '\0';
  const lines = joinWrappedEmails(cardLines.map(repairSeparators)).map((line) =>
    line
      .replace(EMAIL_PATTERN, collectInto(printedEmails))
      .replace(WEBSITE_PATTERN, collectInto(websites))
      .replace(TRAILING_LABEL_PATTERN, '\0')
      .replace(/\0/g, GAP),
  );
  const printedText = listWords([...lines, ...websites].join(' ')).join('');
  const isShared = (email) => SHARED_MAILBOXES.has(email.split('@')[0]);
  const emails = printedEmails
    .filter((email) => !/^(instagram|insta|ig|twitter|facebook|tiktok|us|uns)@/i.test(email))
    .map((email) => repairCharacters(email, printedText))
    .sort((left, right) => isShared(left) - isShared(right));
  const domainNames = [...emails, ...websites].map(getDomainName).filter((name) => name && !MAIL_PROVIDERS.has(name));
  return { lines, emails, websites, domainNames };
}
