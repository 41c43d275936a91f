import sharp from 'sharp';
import { extractText } from 'unpdf';
import { expect, it } from 'vitest';
import { buildOffer } from '../../../../../test/support/records.js';
import { renderOfferPdf } from './renderOfferPdf.js';

function renderPdf(fields, options) {
  const offer = buildOffer({ remoteId: '3f9a12bc-0000', memberName: 'Ida Brandt', ...fields });
  return renderOfferPdf(offer, { lang: 'en', companyName: 'Nordwerk', ...options });
}

const readPages = async (fields, options) => (await extractText(new Uint8Array(await renderPdf(fields, options)))).text;

it('prints the lines, the discounts and the total in German', async () => {
  const [page, ...otherPages] = await readPages({}, { lang: 'de' });
  expect(otherPages).toEqual([]);
  for (const line of [
    'Shelf unit 12 pcs 249,90 € 2.998,80 €',
    'Rabatt 5 % -183,94 €',
    'Gesamt netto 3.394,86 €',
    '30. April 2027',
  ]) {
    expect(page).toContain(line);
  }
});

it.each(['Łukasiewicz Dvořák', 'Ștefănescu Yıldız', 'Ελένη Жукова', 'Þórðarson Ħal Ėglė', 'Żory', 'Zory'])(
  'prints the name %s',
  async (customer) => {
    expect((await readPages({ customer }))[0]).toContain(customer);
  },
);

it('repeats the table header and prints each line once across pages', async () => {
  const lineItems = Array.from({ length: 50 }, (_, index) => ({
    description: `Part${index}`,
    quantity: 1,
    unitPrice: 2,
  }));
  const pages = await readPages({ lineItems });
  expect(pages.join('\n').match(/Part\d+/g)).toEqual(lineItems.map(({ description }) => description));
  expect(pages[1]).toContain('Unit price');
  expect(pages[1]).toContain(`Page 2 of ${pages.length}`);
});

it.each(['png', 'jpeg', 'webp'])('embeds a %s logo and omits a damaged one', async (format) => {
  const logo = await sharp({ create: { width: 80, height: 40, channels: 4, background: '#C2410C' } })
    .toFormat(format)
    .toBuffer();
  expect(String(await renderPdf({}, { logo }))).toContain('/Width 80\n/Height 40');
  expect(String(await renderPdf({}, { logo: logo.subarray(0, 40) }))).not.toContain('/Subtype /Image');
});
