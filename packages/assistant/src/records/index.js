export * from './recordLabels.js';
export * from './recordPresentation.js';
export * from './recordSearch.js';
export * from './recordTitles.js';
