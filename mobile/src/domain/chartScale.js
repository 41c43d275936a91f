const TARGET_INTERVAL_COUNT = 3;

/** Returns round axis ticks that include zero and every value, and `toFraction`, which maps a value to 0..1. */
export function computeChartScale(values) {
  const minimum = Math.min(0, ...values);
  const maximum = Math.max(0, ...values);
  const roughStep = (maximum - minimum || TARGET_INTERVAL_COUNT) / TARGET_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = [1, 2, 5, 10].map((factor) => factor * magnitude).find((candidate) => candidate >= roughStep);
  const firstIndex = Math.floor(minimum / step);
  const intervalCount = Math.max(1, Math.ceil(maximum / step) - firstIndex);
  return {
    ticks: Array.from({ length: intervalCount + 1 }, (_tick, index) => (firstIndex + index) * step),
    toFraction: (value) => (value / step - firstIndex) / intervalCount,
  };
}
