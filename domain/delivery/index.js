export * from './branchRoute.js';
export * from './fax.js';
export * from './followUp.js';
