import { expect, it } from 'vitest';
import { buildOffer, buildReport } from '../../../../test/support/records.js';
import { formatDefaultTitle, summarizeRecord } from './recordTitles.js';

const applyDefaultTitle = (record, lang) => ({ ...record, title: formatDefaultTitle(record, lang) });

it.each([
  [buildReport(), 'Annual review'],
  [applyDefaultTitle(buildOffer(), 'de'), 'Shelf unit, Label, Maintenance'],
  [applyDefaultTitle(buildReport({ body: 'Discussed:\nPrices.\nTerms.' }), 'en'), 'Prices. Terms.'],
])('summarizes record %# without repeating its customer', (record, expectedSummary) => {
  expect(summarizeRecord(record)).toBe(expectedSummary);
});
