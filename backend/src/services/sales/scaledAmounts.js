// Amounts and quantities are stored and summed as integer ten-thousandths.
const AMOUNT_SCALE = 10_000;

/** Rounds half away from zero, so that a credit note cancels its invoice exactly. */
export const toScaledAmount = (value) =>
  value === null ? null : Math.sign(value) * Math.round(Math.abs(value) * AMOUNT_SCALE) + 0;

export const fromScaledAmount = (scaledValue) => (scaledValue === null ? null : Number(scaledValue) / AMOUNT_SCALE);
