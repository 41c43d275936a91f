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
