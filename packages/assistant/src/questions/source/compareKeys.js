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
