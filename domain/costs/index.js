export * from './careServices.js';
export * from './cost.js';
export * from './feeTable.js';
