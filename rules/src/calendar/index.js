export * from './changes.js';
export * from './diary.js';
export * from './marks.js';
export * from './occurrences.js';
export * from './repeats.js';
export * from './rights.js';
export * from './schemas.js';
export * from './ticks.js';
