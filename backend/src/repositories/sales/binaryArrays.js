import pg from 'pg';

const INITIAL_BYTES = 16 * 1024;
const HEADER_BYTES = 20;
const LENGTH_BYTES = 4;
const MAX_INTEGER_BYTES = 8;
const MAX_BYTES_PER_CHARACTER = 3;
const NULL_LENGTH = -1;
const UINT32_RANGE = 2 ** 32;
const POSTGRES_EPOCH_MS = Date.UTC(2000, 0, 1);
const DAY_MS = 86_400_000;

/** Builds an array parameter in binary format, which PostgreSQL need not parse. */
export class BinaryArrayEncoder {
  #bytes = Buffer.alloc(INITIAL_BYTES);
  #view = new DataView(this.#bytes.buffer);
  #offset = HEADER_BYTES;
  #lastDate = null;
  #lastDayNumber = 0;
  length = 0;

  /** `elementType` is `int4`, `int8`, `text` or `date`, whose values are `yyyy-MM-dd` strings. */
  constructor(elementType) {
    this.elementType = elementType;
  }

  #reserveBytes(byteCount) {
    if (this.#offset + byteCount <= this.#bytes.length) return;
    const bytes = Buffer.alloc(2 * (this.#offset + byteCount));
    this.#bytes.copy(bytes);
    this.#bytes = bytes;
    this.#view = new DataView(bytes.buffer);
  }

  /** Writes `value` at `offset` and returns its length in bytes. */
  #writeValue(value, offset) {
    switch (this.elementType) {
      case 'int4':
        this.#view.setInt32(offset, value);
        return 4;
      case 'int8':
        this.#view.setInt32(offset, Math.floor(value / UINT32_RANGE));
        this.#view.setInt32(offset + 4, value);
        return 8;
      case 'date':
        if (value !== this.#lastDate) this.#lastDayNumber = (Date.parse(value) - POSTGRES_EPOCH_MS) / DAY_MS;
        this.#lastDate = value;
        this.#view.setInt32(offset, this.#lastDayNumber);
        return 4;
      default:
        return this.#bytes.write(value, offset);
    }
  }

  appendValue(value) {
    this.#reserveBytes(
      LENGTH_BYTES + (typeof value === 'string' ? value.length * MAX_BYTES_PER_CHARACTER : MAX_INTEGER_BYTES),
    );
    const byteCount = value === null ? 0 : this.#writeValue(value, this.#offset + LENGTH_BYTES);
    this.#view.setInt32(this.#offset, value === null ? NULL_LENGTH : byteCount);
    this.#offset += LENGTH_BYTES + byteCount;
    this.length += 1;
  }

  /** Returns the encoded array and empties the encoder. */
  flushArray() {
    // Dimension count, null flag, element type, length and lower bound.
    const header = [1, 1, pg.types.builtins[this.elementType.toUpperCase()], this.length, 1];
    header.forEach((value, index) => this.#view.setInt32(4 * index, value));
    const array = Buffer.from(this.#bytes.subarray(0, this.#offset));
    this.#offset = HEADER_BYTES;
    this.length = 0;
    return array;
  }
}
