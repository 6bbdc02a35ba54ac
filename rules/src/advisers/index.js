export * from './emergency.js';
export * from './fitness.js';
export * from './limits.js';
export * from './plan.js';
export * from './schemas.js';
export * from './wording.js';
