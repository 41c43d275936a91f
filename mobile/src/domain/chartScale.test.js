import { expect, it } from 'vitest';
import { computeChartScale } from './chartScale';

it.each([
  [
    [880, 2187],
    [0, 1000, 2000, 3000],
  ],
  [
    [-40, 90, null],
    [-50, 0, 50, 100],
  ],
  [
    [0, 0],
    [0, 1],
  ],
])('gives values %j the ticks %j', (values, expectedTicks) => {
  const { ticks, toFraction } = computeChartScale(values);
  expect(ticks).toEqual(expectedTicks);
  expect([ticks[0], ticks.at(-1)].map(toFraction)).toEqual([0, 1]);
});
