export * from './excerpt.js';
export * from './links.js';
export * from './order.js';
export * from './schemas.js';
export * from './textLinks.js';
