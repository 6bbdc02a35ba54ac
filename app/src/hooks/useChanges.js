import {useRef} from 'react';

/**
 * For a form that edits a record whose fields, as the form holds them, are
 * `saved`. Gives `(values, typed) => changes`: those of the checked `values`
 * whose `typed` text differs, so that another device's edits to the rest stand.
 */
export function useChanges(saved) {
  // A field stays changed: a try whose answer was lost may have saved it.
  const changed = useRef(new Set()).current;

  return (values, typed) => {
    Object.keys(saved)
      .filter(
        name => JSON.stringify(typed[name]) !== JSON.stringify(saved[name]),
      )
      .forEach(name => changed.add(name));
    return Object.fromEntries([...changed].map(name => [name, values[name]]));
  };
}
