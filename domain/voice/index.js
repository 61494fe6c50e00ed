export * from './draft.js';
export * from './method.js';
export * from './passages.js';
export * from './scoring.js';
export * from './submission.js';
