export * from './emergency.js';
export * from './limits.js';
export * from './plan.js';
export * from './schemas.js';
export * from './screening.js';
export * from './wording.js';
