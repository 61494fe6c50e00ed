export * from './articles.js';
export * from './articleBody.js';
export * from './events.js';
