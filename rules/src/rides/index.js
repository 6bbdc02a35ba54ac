export * from './distance.js';
export * from './schemas.js';
export * from './trace.js';
