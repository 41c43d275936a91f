const NOTATION_PATTERNS = {
  en: /^(\d+|[1-9]\d{0,2}(?:[,']\d{3})+)(?:\.(\d+))?$/,
  de: /^(\d+|[1-9]\d{0,2}(?:[.']\d{3})+)(?:,(\d+))?$/,
};

/**
 * Returns the value of `text` in English (`1,234.5`), German (`1.234,5`) or Swiss (`1'234.5`) notation, or null.
 * `lang` decides only where both readings are valid, as in `1.234`.
 */
export function parseDigits(text, lang) {
  if (/^\d{1,15}$/.test(text)) return Number(text);
  const { en, de } = NOTATION_PATTERNS;
  const match = lang === 'de' ? (de.exec(text) ?? en.exec(text)) : (en.exec(text) ?? de.exec(text));
  const value = match ? Number(`${match[1].replace(/\D/g, '')}.${match[2] ?? 0}`) : NaN;
  return Number.isFinite(value) ? value : null;
}
