export * from './detailedTest.js';
export * from './eligibility.js';
export * from './quickTest.js';
export * from './testResult.js';
