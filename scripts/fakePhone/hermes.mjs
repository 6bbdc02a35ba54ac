import vm from 'node:vm';

// What Node's engine has, or will have, and the phone's does not.
const NOT_IN_HERMES = [
  'Array.fromAsync',
  'Array.prototype.toSorted',
  'Atomics',
  'Intl.DisplayNames',
  'Intl.DurationFormat',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'Intl.supportedValuesOf',
  'Map.groupBy',
  'Object.groupBy',
  'globalThis.Iterator',
  'SharedArrayBuffer',
  'WebAssembly',
];

// Node reads a context's globals through a slow hook, which would swamp a timing.
const OFTEN_READ =
  'Array, Boolean, Date, JSON, Map, Math, Number, Object, Set, String, Symbol';

/** A JavaScript context with Hermes's globals and `globals`, and none of Node's. */
export function createHermesContext(globals) {
  const context = vm.createContext({
    atob,
    btoa,
    TextEncoder,
    HermesInternal: {hasPromise: () => true},
    ...globals,
  });
  NOT_IN_HERMES.forEach(name => vm.runInContext(`delete ${name}`, context));
  vm.runInContext(`const {${OFTEN_READ}} = globalThis`, context);
  return context;
}
