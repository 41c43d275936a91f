import { colord } from 'colord';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { deriveBrandPalette } from './brandPalette.js';

it('keeps a contrast of 4.5 for any company colour', () => {
  const property = fc.property(fc.integer({ min: 0, max: 0xffffff }), (value) => {
    const { brand, brandText, onBrand } = deriveBrandPalette(`#${value.toString(16).padStart(6, '0')}`);
    expect(colord(onBrand).contrast(brand)).toBeGreaterThanOrEqual(4.5);
    expect(colord(brandText).contrast('#132234')).toBeGreaterThanOrEqual(4.5);
  });
  fc.assert(property, { seed: 11, numRuns: 500 });
});

it.each(['#000000', '#010002', '#1D1D1B', '#231F20', '#808080'])('shows the neutral %s as a light grey', (color) => {
  const brand = colord(deriveBrandPalette(color).brand);
  expect(brand.toHsl().s).toBe(0);
  expect(brand.contrast('#132234')).toBeGreaterThanOrEqual(13);
});

it.each(['#0A1633', '#111827', '#2C3E50', '#004225', '#5C4033'])('keeps the hue of the dark colour %s', (color) => {
  expect(Math.abs(colord(deriveBrandPalette(color).brand).hue() - colord(color).hue())).toBeLessThanOrEqual(1);
});

it.each(['#ffffff', '#fff9d6', '#e30613', '#87a96b'])('leaves the visible colour %s unchanged', (color) => {
  expect(deriveBrandPalette(color).brand).toBe(color);
});
