export * from './centerClaim.js';
export * from './centerProfile.js';
export * from './inputRules.js';
export * from './matchRequest.js';
