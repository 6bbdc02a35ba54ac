import Tinypool from 'tinypool';

export const worker = new Tinypool({
  filename: new URL('digestWorker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 60_000,
  // Far above any ride's needs, but a heap with a limit is collected sooner.
  resourceLimits: {maxOldGenerationSizeMb: 400, maxYoungGenerationSizeMb: 12},
});
