import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

extend([a11yPlugin]);

export const DEFAULT_BRAND_COLOR = '#17CBE8';

const LIGHTEST_SURFACE = '#132234';
const DARK_TEXT = '#03141E';
const TEXT_CONTRAST = 4.5;
// Brand text also appears on a 15% brand tint, which lowers its contrast.
const TINTED_TEXT_CONTRAST = 6;
const GRAPHIC_CONTRAST = 3;

function lightenToContrast(color, minimumContrast) {
  let candidate = color;
  while (candidate.contrast(LIGHTEST_SURFACE) < minimumContrast) candidate = colord(candidate.lighten(0.01).toHex());
  return candidate;
}

/** Derives the phone's fill (`brand`), text (`brandText`) and on-fill (`onBrand`) colours from any company colour. */
export function deriveBrandPalette(brandPrimary) {
  const brand = lightenToContrast(colord(brandPrimary ?? DEFAULT_BRAND_COLOR), GRAPHIC_CONTRAST);
  return {
    brand: brand.toHex(),
    brandText: lightenToContrast(brand, TINTED_TEXT_CONTRAST).toHex(),
    onBrand: [DARK_TEXT, '#FFFFFF', '#000000'].find((color) => brand.contrast(color) >= TEXT_CONTRAST),
  };
}
