export * from './applicationTypes.js';
export * from './erasure.js';
export * from './formData.js';
export * from './requirements.js';
export * from './residentNumber.js';
export * from './steps.js';
export * from './validation.js';
