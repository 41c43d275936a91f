export * from './recordLabels.js';
export * from './recordPresentation.js';
export * from './recordSearch.js';
