export * from './periodKeys.js';
export * from './periodMath.js';
export { readPeriod } from './readPeriod.js';
