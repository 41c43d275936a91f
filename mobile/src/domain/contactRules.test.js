import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildContactUrl, contactInputSchema, isDuplicateContact } from './contactRules';
import { createVCardFile } from './vCard';

const CONTACT = {
  name: 'Sören von Kolb',
  company: 'Talwerk AG',
  email: 'kolb@talwerk.example',
  phone: '+493023125100',
};

describe('contactInputSchema', () => {
  it('names a card without a person after its company and does not share it', () => {
    expect(contactInputSchema.parse({ name: ' ', company: 'Talwerk AG', email: '' })).toMatchObject({
      name: 'Talwerk AG',
      email: null,
      sharedWithAssistant: false,
    });
  });

  it.each([
    ['+49 (0)30 23125-100', '+493023125100'],
    ['030 23125-100', '030 23125-100'],
    ['+1 312 555 0100 ext. 4', '+1 312 555 0100 ext. 4'],
  ])('stores the phone number %j as %j', (phone, expected) => {
    expect(contactInputSchema.parse({ ...CONTACT, phone }).phone).toBe(expected);
  });
});

it.each([
  [{ name: 'Dr. Soeren von KOLB' }, true],
  [{ name: 'S. Kolp', email: 'Kolb@talwerk.example' }, true],
  [{ name: 'S. Kolb', phone: '030 / 23125-100' }, true],
  [{ name: 'Ilka Roos', company: 'Talwerk AG', phone: '+493023125100' }, false],
])('isDuplicateContact of %j is %s', (input, expected) => {
  expect(isDuplicateContact(CONTACT, input)).toBe(expected);
});

it.each([
  ['phone', '+1 (312) 555-0100 ext. 4', 'ios', 'tel:+13125550100,4'],
  ['email', 'a?bcc=b@talwerk.example', 'ios', 'mailto:a%3Fbcc%3Db@talwerk.example'],
  ['address', 'Kai 1 & 2', 'ios', 'maps://?q=Kai%201%20%26%202'],
  ['address', 'Kai #2', 'android', 'geo:0,0?q=Kai%20%232'],
])('buildContactUrl encodes the %s %j on %s', (field, value, platform, expected) => {
  expect(buildContactUrl(field, value, platform)).toBe(expected);
});

describe('createVCardFile', () => {
  const formatVCard = (contact) => new TextDecoder().decode(createVCardFile([contact], '').bytes);

  it('splits the name and derives a safe file name', () => {
    expect(formatVCard(CONTACT)).toContain('\r\nN:von Kolb;Sören;;;\r\n');
    expect(formatVCard({ name: 'Robert T. Hale, Jr.' })).toContain('\r\nN:Hale;Robert T.;;;Jr.\r\n');
    expect(createVCardFile([CONTACT], '../Sören: Kolb').fileName).toBe('Sören Kolb.vcf');
  });

  it('keeps any text within its property and within 75 bytes a line', () => {
    const text = fc.string({
      unit: fc.constantFrom('ö', '😀', ';', ',', '\\', '\n', 'END:VCARD'),
      minLength: 1,
      size: 'medium',
    });
    const property = fc.property(text, (role) => {
      const vCard = formatVCard({ ...CONTACT, role });
      const [, value] = /^TITLE:(.*)/m.exec(vCard.replaceAll('\r\n ', ''));
      expect(value.replace(/\\(.)/g, (_match, character) => (character === 'n' ? '\n' : character))).toBe(role);
      for (const line of vCard.split('\r\n')) expect(new TextEncoder().encode(line).length).toBeLessThanOrEqual(75);
    });
    fc.assert(property, { seed: 7 });
  });
});
