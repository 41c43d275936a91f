import { getDateParts } from '../../language/dates/index.js';
import {
  capitalizeText,
  formatCurrency,
  formatDate,
  formatPeriod,
  formatSpokenValue,
  formatValue,
} from '../../language/format.js';
import { escapeMarkdown } from '../../language/markdown.js';
import { getPeriodKey, isPartialUnit } from '../../language/periods/index.js';
import { MEASURES } from '../measures.js';
import { isTimeGrain } from '../queryPlan.js';
import { GERMAN_MESSAGES } from './messages.de.js';
import { ENGLISH_MESSAGES } from './messages.en.js';

const MESSAGES = { en: ENGLISH_MESSAGES, de: GERMAN_MESSAGES };
// From this amount a sentence omits the cents; the attachment keeps them.
const WHOLE_AMOUNT_MINIMUM = 10_000;

export function getUnitKey({ startDate, unit }) {
  if (unit !== 'halfYear') return getPeriodKey(startDate, unit);
  return `H${Math.ceil(getDateParts(startDate).month / 6)} ${startDate.slice(0, 4)}`;
}

/** Words the parts of an answer in one `mode`: `markdown`, `speech` (rounded numbers) or `plain` (labels). */
export class Writer {
  constructor({ lang, catalog, today }, mode) {
    this.messages = MESSAGES[lang];
    this.today = today;
    this.mode = mode;
    this.formatOptions = { lang, currency: catalog.currency, isLong: mode !== 'plain' };
  }

  escapeText(text) {
    return this.mode === 'markdown' ? escapeMarkdown(text) : text;
  }

  emphasizeText(text) {
    return this.mode === 'markdown' ? `**${text}**` : text;
  }

  joinItems(items, conjunction = this.messages.and) {
    return items.length > 1 ? `${items.slice(0, -1).join(', ')} ${conjunction} ${items.at(-1)}` : items.join('');
  }

  formatValue(value, format) {
    if (this.mode === 'speech') return formatSpokenValue(value, format, this.formatOptions);
    const isWholeAmount = format === 'currency' && (Math.abs(value) >= WHOLE_AMOUNT_MINIMUM || Number.isInteger(value));
    return isWholeAmount
      ? formatCurrency(value, { ...this.formatOptions, fractionDigits: 0 })
      : formatValue(value, format, this.formatOptions);
  }

  formatDate(date) {
    return formatDate(date, this.formatOptions);
  }

  formatKey(key, field) {
    if (key === null) return this.messages.labels.missingKey;
    if (field === 'orderId') return `${this.getFieldLabel(field)} ${this.escapeText(key)}`;
    return isTimeGrain(field) ? formatPeriod(key, this.formatOptions) : this.escapeText(key);
  }

  /** Returns the wording and `format` of a measure, as an average where `averagePer` is set. */
  getMeasure(name, averagePer) {
    const measure = this.messages.measures[name];
    const wording = averagePer ? this.messages.averageMeasure(measure, this.getFieldNoun(averagePer)) : measure;
    return { ...wording, format: MEASURES[name].format };
  }

  getFieldNoun(field, count = 1) {
    return this.messages.fields[field][count === 1 ? 0 : 1];
  }

  getFieldLabel(field, count) {
    return capitalizeText(this.getFieldNoun(field, count));
  }

  nameUnit(period) {
    return formatPeriod(getUnitKey(period), this.formatOptions);
  }

  /** Returns a period as a noun: "March 2026" or its two dates. */
  namePeriod(period) {
    if (period.unit && !isPartialUnit(period)) return this.nameUnit(period);
    return this.formatDates(period);
  }

  formatDates({ startDate, endDate }) {
    const [start, end] = [startDate, endDate].map((date) => date && this.formatDate(date));
    if (!start || !end) return start ? this.messages.period.since(start) : this.messages.period.until(end);
    return start === end ? start : `${start} – ${end}`;
  }

  /** Returns a period as an adverbial: "in March 2026" or "since 9 July 2026". */
  describePeriod(period) {
    const phrases = this.messages.period;
    const { startDate, endDate, unit } = period;
    const isPartial = isPartialUnit(period);
    if (unit && (!isPartial || endDate === this.today)) {
      const phrase = phrases.unit(this.nameUnit(period), unit);
      return isPartial ? phrases.toDate(phrase) : phrase;
    }
    if (!startDate) return endDate ? phrases.until(this.formatDate(endDate)) : phrases.all;
    if (!endDate || endDate === this.today) return phrases.since(this.formatDate(startDate));
    const isWithinYear = startDate.slice(0, 4) === endDate.slice(0, 4);
    return phrases.range(
      this.formatDate(startDate).replace(isWithinYear ? / ?\d{4}$/ : '', ''),
      this.formatDate(endDate),
    );
  }

  /** Returns the filters and periods as text that follows a noun; it is empty or starts with a space. */
  describeScope(filters, periods = [], conjunction = this.messages.and) {
    const filterPhrases = filters.map(({ field, values, isExcluded }) => {
      const names = this.joinItems(
        values.map((value) => this.escapeText(value)),
        conjunction,
      );
      return isExcluded ? this.messages.exclusion(names) : this.messages.filter[field](names, values.length);
    });
    const periodPhrase = this.joinItems(periods.filter(Boolean).map((period) => this.describePeriod(period)));
    return [...filterPhrases, periodPhrase].map((phrase) => phrase && ` ${phrase}`).join('');
  }

  /** Like `describeScope`, and says that a plan without a period covers all data. */
  describePlanScope({ filters, periods, groupBy }) {
    const scope = this.describeScope(
      filters.filter(({ field, isExcluded }) => isExcluded || !groupBy.includes(field)),
      periods,
    );
    return periods.length > 0 || groupBy.some(isTimeGrain) ? scope : `${scope} ${this.messages.period.all}`;
  }

  /** Returns one phrase for each condition and threshold of `plan`. */
  listCriteria({ conditions, thresholds, measures, averagePer }) {
    const { messages } = this;
    const describeThreshold = ({ measure: name, operator, value }) => {
      if (name === 'change' && value === 0 && operator in messages.movement) return messages.movement[operator];
      const changeFormat = name === 'percent' ? name : MEASURES[measures[0]].format;
      const measure =
        name in MEASURES ? this.getMeasure(name, averagePer) : { ...messages.changeMeasure, format: changeFormat };
      return messages.threshold(measure, messages.operators[operator], this.formatValue(value, measure.format));
    };
    const describeCondition = ({ type, filters, period }) =>
      messages.condition[type](this.describeScope(filters, [period], messages.or));
    return [...conditions.map(describeCondition), ...thresholds.map(describeThreshold)];
  }
}

/** Returns the `text` and `speechText` of a reply from `listSentences(writer)`, which may hold falsy items. */
export function writeReply(environment, listSentences) {
  const writeText = (mode) =>
    listSentences(new Writer(environment, mode))
      .filter(Boolean)
      .join(' ')
      .replace(/\.(\*\*)?\.(?= |$)/g, '.$1');
  return { text: writeText('markdown'), speechText: writeText('speech') };
}
