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
// A grey has no hue to set it apart from secondary text and disabled controls, so it must be far lighter than they are.
const GREY_CONTRAST = 13;
const MAX_GREY_CHROMA = 44;
// Lightening multiplies chroma, so the invisible hue of a black such as #010002 is removed first.
const MAX_INVISIBLE_CHROMA = 12;

function lightenToContrast(color, minimumContrast) {
  let candidate = color;
  // Each step starts from `color`, because the rounding errors of successive steps would shift the hue.
  for (let amount = 0.01; candidate.contrast(LIGHTEST_SURFACE) < minimumContrast; amount += 0.01)
    candidate = colord(color.lighten(amount).toHex());
  return candidate;
}

function getChroma(color) {
  const { r, g, b } = color.toRgb();
  return Math.max(r, g, b) - Math.min(r, g, b);
}

function deriveFillColor(color) {
  const baseColor = getChroma(color) <= MAX_INVISIBLE_CHROMA && color.isDark() ? color.grayscale() : color;
  const fillColor = lightenToContrast(baseColor, GRAPHIC_CONTRAST);
  return getChroma(fillColor) <= MAX_GREY_CHROMA ? lightenToContrast(fillColor, GREY_CONTRAST) : fillColor;
}

/** Derives the phone's fill (`brand`), text (`brandText`) and on-fill (`onBrand`) colours from any company colour. */
export function deriveBrandPalette(brandPrimary) {
  const brand = deriveFillColor(colord(brandPrimary ?? DEFAULT_BRAND_COLOR));
  return {
    brand: brand.toHex(),
    brandText: lightenToContrast(brand, TINTED_TEXT_CONTRAST).toHex(),
    onBrand: [DARK_TEXT, '#FFFFFF', '#000000'].find((color) => brand.contrast(color) >= TEXT_CONTRAST),
  };
}
