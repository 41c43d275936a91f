import pg from 'pg';

const HEADER_BYTES = 20;
const LENGTH_BYTES = 4;
const MAX_BYTES_PER_CHARACTER = 3;
const NULL_LENGTH = -1;
const UINT32_RANGE = 2 ** 32;
const POSTGRES_EPOCH_MS = Date.UTC(2000, 0, 1);
const DAY_MS = 86_400_000;

/** Converts `yyyy-MM-dd` to the value of a `date` element. */
export const toDayNumber = (date) => (Date.parse(date) - POSTGRES_EPOCH_MS) / DAY_MS;

function getMaxByteCount(elementType, values, indexes) {
  if (elementType !== 'text') return indexes.length * (elementType === 'int8' ? 8 : 4);
  return indexes.reduce((length, index) => length + (values[index]?.length ?? 0), 0) * MAX_BYTES_PER_CHARACTER;
}

/**
 * Encodes the `values` at `indexes` as an array parameter in binary format, which PostgreSQL need not parse.
 * `elementType` is `int4`, `int8`, `date` or `text`.
 */
export function encodeBinaryArray(elementType, values, indexes) {
  const bytes = Buffer.alloc(
    HEADER_BYTES + indexes.length * LENGTH_BYTES + getMaxByteCount(elementType, values, indexes),
  );
  const view = new DataView(bytes.buffer);
  // Dimension count, null flag, element type, length and lower bound.
  const header = [1, 1, pg.types.builtins[elementType.toUpperCase()], indexes.length, 1];
  header.forEach((value, index) => view.setInt32(4 * index, value));
  let offset = HEADER_BYTES;
  for (const index of indexes) {
    const value = values[index];
    const valueOffset = offset + LENGTH_BYTES;
    let byteCount = 4;
    if (value === null) {
      byteCount = 0;
    } else if (elementType === 'text') {
      byteCount = bytes.write(value, valueOffset);
    } else if (elementType === 'int8') {
      view.setInt32(valueOffset, Math.floor(value / UINT32_RANGE));
      view.setInt32(valueOffset + 4, value);
      byteCount = 8;
    } else {
      view.setInt32(valueOffset, value);
    }
    view.setInt32(offset, value === null ? NULL_LENGTH : byteCount);
    offset = valueOffset + byteCount;
  }
  return bytes.subarray(0, offset);
}
