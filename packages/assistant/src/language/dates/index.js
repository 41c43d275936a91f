export * from './calendar.js';
export * from './dateWords.js';
export * from './readCalendarDate.js';
