export * from './constants.js';
export * from './geography.js';
