export * from './branchRoute.js';
export * from './fax.js';
