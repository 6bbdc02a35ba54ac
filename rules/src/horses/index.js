export * from './breeds.js';
export * from './careCard.js';
export * from './colours.js';
export * from './facts.js';
export * from './handover.js';
export * from './height.js';
export * from './schemas.js';
export * from './sharers.js';
