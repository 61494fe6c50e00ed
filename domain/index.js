export * from './address.js';
export * from './constants.js';
export * from './dates.js';
export * from './fieldErrors.js';
export * from './phone.js';
export * from './text.js';

export * from './applications/index.js';
export * from './assessments/index.js';
export * from './attachments/index.js';
export * from './cards/index.js';
export * from './centers/index.js';
export * from './content/index.js';
export * from './costs/index.js';
export * from './delivery/index.js';
export * from './hiring/index.js';
export * from './matches/index.js';
export * from './voice/index.js';
