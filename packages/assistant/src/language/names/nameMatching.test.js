import { describe, expect, it } from 'vitest';
import { createNameIndex, matchName } from './index.js';

const index = createNameIndex([
  'Kraft & Söhne KG',
  'Voigt Stahl GmbH',
  'Voigt Stahl AG',
  'Brightwater Pools Ltd',
  'Filter X200',
  { name: 'Schwimmbad Partner', value: 'Brightwater Pools Ltd' },
]);

describe('matchName', () => {
  it.each([
    ['kraft und soehne', ['Kraft & Söhne KG']],
    ['Krafft', ['Kraft & Söhne KG']],
    ['bright water', ['Brightwater Pools Ltd']],
    ['pools brightwater limited', ['Brightwater Pools Ltd']],
    ['Voigt Stahl', ['Voigt Stahl GmbH', 'Voigt Stahl AG']],
    ['Voigt Stahl AG', ['Voigt Stahl AG']],
    ['filter x 200', ['Filter X200']],
    ['filter x300', []],
    ['Schwimmbadpartner', ['Brightwater Pools Ltd']],
    ['Partner', []],
    ['GmbH', []],
    ['', []],
  ])('matches "%s"', (text, expectedNames) => {
    expect(matchName(index, text).map(({ value }) => value)).toEqual(expectedNames);
  });
});
