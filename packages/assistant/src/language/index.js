export * from './dates/index.js';
export * from './format.js';
export * from './markdown.js';
export * from './names/index.js';
export * from './numbers/index.js';
export * from './tokens.js';
