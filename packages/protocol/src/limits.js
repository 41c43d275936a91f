const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** Input limits. Exceeding one gives a `LIMIT_EXCEEDED` error that names it. */
export const LIMITS = Object.freeze({
  turnTextLength: 20_000,
  utteranceSeconds: 600,
  utteranceBytes: 25 * MEGABYTE,
  socketFrameBytes: 256 * KILOBYTE,
  jsonBodyBytes: MEGABYTE,
  logoBytes: MEGABYTE,
  csvBytes: 1024 * MEGABYTE,
  csvRowCount: 5_000_000,
  csvRowBytes: 64 * KILOBYTE,
  xlsxBytes: 20 * MEGABYTE,
  xlsxRowCount: 100_000,
  fetchedBodyBytes: 5 * MEGABYTE,
  fetchTimeoutMs: 15_000,
  hintLength: 120,
  hintIntervalMs: 20_000,
  taskTitleLength: 140,
  contactsPerTurn: 20,
});
