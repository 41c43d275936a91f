/** Returns the tone of the bar of `value`. Beside a loss, a gain is green, because the company's colour may be red. */
export function getBarTone(value, values) {
  if (value < 0) return 'danger';
  return values.some((otherValue) => otherValue < 0) ? 'success' : 'brand';
}
