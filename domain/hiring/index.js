export * from './constants.js';
export * from './districtName.js';
export * from './jobPost.js';
export * from './offer.js';
export * from './pay.js';
export * from './resume.js';
export * from './shift.js';
