export * from './markdown.js';
export * from './tokens.js';
