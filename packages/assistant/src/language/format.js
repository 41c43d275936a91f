const NUMBER_LOCALES = { en: 'en-US', de: 'de-DE' };
const DATE_LOCALES = { en: 'en-GB', de: 'de-DE' };
const MISSING_VALUE = '–';
const SPOKEN_DIGIT_COUNT = 3;

const SCALES = [
  { factor: 1e9, compact: { en: 'B', de: ' Mrd.' }, en: ['billion', 'billion'], de: ['Milliarde', 'Milliarden'] },
  { factor: 1e6, compact: { en: 'M', de: ' Mio.' }, en: ['million', 'million'], de: ['Million', 'Millionen'] },
  { factor: 1e3, compact: { en: 'K', de: ' Tsd.' } },
];

const SPOKEN_CURRENCIES = {
  EUR: { en: 'euros', de: 'Euro' },
  USD: { en: 'dollars', de: 'Dollar' },
  GBP: { en: 'pounds', de: 'Pfund' },
  CHF: { en: 'francs', de: 'Franken' },
};

export const capitalizeText = (text) => text.charAt(0).toUpperCase() + text.slice(1);

export const getCurrencyName = (currency, lang) => SPOKEN_CURRENCIES[currency]?.[lang] ?? currency;

const formattersByKey = new Map();

/** Constructing an `Intl` formatter costs far more than using it, so each is built once. */
function getFormatter(Formatter, locale, options) {
  const key = locale + JSON.stringify(options);
  if (!formattersByKey.has(key)) formattersByKey.set(key, new Formatter(locale, options));
  return formattersByKey.get(key);
}

function formatDecimal(value, lang, options) {
  const isZero = Math.abs(value) < 0.5 / 10 ** options.maximumFractionDigits;
  return getFormatter(Intl.NumberFormat, NUMBER_LOCALES[lang], options).format(isZero ? 0 : value);
}

function formatCalendarDate(date, lang, options) {
  const formatter = getFormatter(Intl.DateTimeFormat, DATE_LOCALES[lang], { ...options, timeZone: 'UTC' });
  return formatter.format(new Date(`${date}T12:00:00Z`));
}

export function formatNumber(value, { lang, maximumFractionDigits = 2 }) {
  return formatDecimal(value, lang, { maximumFractionDigits });
}

export function formatCurrency(value, { lang, currency, fractionDigits = 2 }) {
  const digits = { minimumFractionDigits: fractionDigits, maximumFractionDigits: fractionDigits };
  return formatDecimal(value, lang, { style: 'currency', currency, ...digits });
}

/** `value` is a percentage: 12.5 gives "12.5%". */
export function formatPercent(value, { lang, maximumFractionDigits = 1 }) {
  return `${formatNumber(value, { lang, maximumFractionDigits })}${lang === 'de' ? '\u00a0%' : '%'}`;
}

/** Returns a short label for a chart axis: "1.2M", "350 Tsd.". */
export function formatCompactNumber(value, { lang }) {
  const roundedValue = Number(value.toPrecision(SPOKEN_DIGIT_COUNT));
  const scale = SCALES.find(({ factor }) => Math.abs(roundedValue) >= factor);
  const digits = formatNumber(roundedValue / (scale?.factor ?? 1), { lang, maximumFractionDigits: 1 });
  return digits + (scale?.compact[lang] ?? '');
}

/** Formats a `yyyy-MM-dd` date: "9 Jul 2026" and "09.07.2026", or with `isLong` "9 July 2026" and "9. Juli 2026". */
export function formatDate(date, { lang, isLong = false }) {
  if (lang === 'de' && !isLong) return date.split('-').reverse().join('.');
  return formatCalendarDate(date, lang, { day: 'numeric', month: isLong ? 'long' : 'short', year: 'numeric' });
}

/** Formats a period key: `2026`, `2026-Q3`, `2026-07`, `2026-W28` or `2026-07-09`. Any other text is returned as is. */
export function formatPeriod(periodKey, { lang, isLong = false }) {
  const [, year, unit, index, day] = /^(\d{4})-([QW]?)(\d\d?)(-\d\d)?$/.exec(periodKey) ?? [];
  if (!year) return periodKey;
  if (day) return formatDate(periodKey, { lang, isLong });
  if (unit === 'Q') return `Q${index} ${year}`;
  if (unit === 'W') return `${lang === 'de' ? 'KW' : 'Week'} ${Number(index)} ${year}`;
  return formatCalendarDate(`${periodKey}-01`, lang, { month: isLong ? 'long' : 'short', year: 'numeric' });
}

/** Formats a cell or value of an attachment by its `format`. `options` is `{ lang, currency }`. */
export function formatValue(value, format, options) {
  if (value == null) return MISSING_VALUE;
  if (format === 'date' || format === 'period') return formatPeriod(String(value), options);
  if (typeof value !== 'number') return value;
  if (format === 'currency') return formatCurrency(value, options);
  return format === 'percent' ? formatPercent(value, options) : formatNumber(value, options);
}

/** Rounds `value` to three significant digits for speech and says so: "about 1.23 million", "rund 45.700". */
function formatSpokenNumber(value, { lang }) {
  const isShortInteger = Number.isInteger(value) && Math.abs(value) < 10_000;
  const roundedValue = isShortInteger ? value : Number(value.toPrecision(SPOKEN_DIGIT_COUNT));
  const prefix = roundedValue === value ? '' : { en: 'about ', de: 'rund ' }[lang];
  const sign = value < 0 ? 'minus ' : '';
  const scale = SCALES.find((candidate) => candidate[lang] && Math.abs(roundedValue) >= candidate.factor);
  const mantissa = Math.abs(roundedValue) / (scale?.factor ?? 1);
  const scaleWord = scale ? ` ${scale[lang][mantissa === 1 ? 0 : 1]}` : '';
  return prefix + sign + formatNumber(mantissa, { lang }) + scaleWord;
}

/** The counterpart of `formatValue` for speech: rounded, with the currency and "percent" as words. */
export function formatSpokenValue(value, format, { lang, currency }) {
  if (typeof value !== 'number') return formatValue(value, format, { lang, isLong: true });
  if (format === 'percent') {
    const digits = formatNumber(value, { lang, maximumFractionDigits: 1 }).replace('-', 'minus ');
    return `${digits} ${lang === 'de' ? 'Prozent' : 'percent'}`;
  }
  const spokenNumber = formatSpokenNumber(value, { lang });
  return format === 'currency' ? `${spokenNumber} ${getCurrencyName(currency, lang)}` : spokenNumber;
}
