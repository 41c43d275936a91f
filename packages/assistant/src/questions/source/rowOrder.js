/** Orders group keys by code point, with null last. */
export function compareKeys(left, right) {
  if (left === right) return 0;
  if (left === null || right === null) return left === null ? 1 : -1;
  let index = 0;
  while (left[index] === right[index]) index += 1;
  return (left.codePointAt(index) ?? -1) - (right.codePointAt(index) ?? -1);
}

export function compareRowKeys(left, right) {
  return left.keys.reduce((order, key, index) => order || compareKeys(key, right.keys[index]), 0);
}

/** Returns `rows` ordered by `property`, with null last and ties in key order. */
export function sortRows(rows, property, direction) {
  const sign = direction === 'asc' ? 1 : -1;
  const compareValues = (left, right) => (left === null) - (right === null) || sign * ((left > right) - (left < right));
  return [...rows].sort((left, right) => compareValues(left[property], right[property]) || compareRowKeys(left, right));
}
