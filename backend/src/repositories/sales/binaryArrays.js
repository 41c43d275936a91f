import pg from 'pg';

const HEADER_BYTES = 20;
const LENGTH_BYTES = 4;
const NULL_LENGTH = -1;
const UINT32_RANGE = 2 ** 32;

/** Encodes integers and nulls as an `int4[]` or `int8[]` parameter in binary format, which PostgreSQL need not parse. */
export function encodeIntegerArray(values, elementType) {
  const elementBytes = elementType === 'int8' ? 8 : 4;
  const view = new DataView(new ArrayBuffer(HEADER_BYTES + values.length * (LENGTH_BYTES + elementBytes)));
  let offset = 0;
  function writeInt32(value) {
    view.setInt32(offset, value);
    offset += 4;
  }

  // Dimension count, null flag, element type, length and lower bound.
  [1, 1, pg.types.builtins[elementType.toUpperCase()], values.length, 1].forEach(writeInt32);
  for (const value of values) {
    writeInt32(value === null ? NULL_LENGTH : elementBytes);
    if (value === null) continue;
    if (elementBytes === 8) writeInt32(Math.floor(value / UINT32_RANGE));
    writeInt32(value);
  }
  return Buffer.from(view.buffer, 0, offset);
}
