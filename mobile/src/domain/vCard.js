const MAX_LINE_BYTES = 75;
const MAX_FILE_NAME_LENGTH = 60;

const escapeValue = (text) => text.replace(/[\\;,]/g, '\\$&').replace(/\r\n|[\r\n]/g, '\\n');

function foldLine(line) {
  const encoder = new TextEncoder();
  if (encoder.encode(line).length <= MAX_LINE_BYTES) return line;
  const lines = [''];
  for (const character of line) {
    if (encoder.encode(lines.at(-1) + character).length > MAX_LINE_BYTES) lines.push(' ');
    lines[lines.length - 1] += character;
  }
  return lines.join('\r\n');
}

/** The family name is the last word together with its lower-case particles, as in "von der Aue". */
function formatStructuredName(name) {
  const [, givenName = '', familyName = name, suffix = ''] =
    /^(.+?) ((?:[a-z]+ )*[^\s,]+)(?:,? ([JS]r\.?|I{2,3}|IV))?$/.exec(name) ?? [];
  return [familyName, givenName, '', '', suffix].map(escapeValue).join(';');
}

function listCardLines({ name, company, role, email, phone, address }) {
  return [
    'BEGIN:VCARD',
    'VERSION:3.0',
    `N:${name === company ? ';;;;' : formatStructuredName(name)}`,
    `FN:${escapeValue(name)}`,
    company && `ORG:${escapeValue(company)}`,
    role && `TITLE:${escapeValue(role)}`,
    email && `EMAIL;TYPE=INTERNET,WORK:${escapeValue(email)}`,
    phone && `TEL;TYPE=WORK,VOICE:${escapeValue(phone)}`,
    address && `ADR;TYPE=WORK:;;${escapeValue(address)};;;;`,
    'END:VCARD',
  ].filter(Boolean);
}

/** Returns `contacts` as one vCard 3.0 file (RFC 2426) for the share sheet. */
export function createVCardFile(contacts, title) {
  const lines = contacts.flatMap(listCardLines).map((line) => `${foldLine(line)}\r\n`);
  const baseName =
    title
      .replace(/[^\wÀ-ɏ-]+/g, ' ')
      .slice(0, MAX_FILE_NAME_LENGTH)
      .trim() || 'contact';
  return {
    fileName: `${baseName}.vcf`,
    bytes: new TextEncoder().encode(lines.join('')),
    mimeType: 'text/x-vcard',
    UTI: 'public.vcard',
  };
}
