// Entries are written folded ("fuer"): Hermes stores a string with any umlaut at two bytes per character.
export * from './commands.js';
export * from './contextWords.js';
export * from './exclusions.js';
export * from './grammar.js';
export * from './lowercaseWords.js';
export * from './offers.js';
export * from './tasks.js';
export * from './time.js';
export * from './verbs.js';
export * from './visits.js';

export const lang = 'de';
