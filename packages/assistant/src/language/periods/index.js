export { TIME_GRAINS, getPeriodKey } from './periodKeys.js';
