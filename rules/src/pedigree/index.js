export * from './ancestry.js';
export * from './inbreeding.js';
export * from './relations.js';
export * from './schemas.js';
export * from './tree.js';
