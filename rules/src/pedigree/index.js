export * from './ancestry.js';
export * from './inbreeding.js';
export * from './line.js';
export * from './relations.js';
export * from './schemas.js';
export * from './tree.js';
