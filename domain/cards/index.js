export * from './familyCard.js';
export * from './renewal.js';
export * from './suggestions.js';
