import {BORROWED_FACTS} from '@equestrian/rules';
import {useRef} from 'react';
import {valuesOf} from './useHorseForm';

/** What the horse's saved link has put in place of its own. */
function borrowedBy(horse) {
  const unlinked = horse?.unlinked ?? {};
  return Object.keys(unlinked).map(name => ({
    name,
    value: valuesOf(horse)[name],
    own: valuesOf(unlinked)[name],
  }));
}

/** What a base entry can tell the fields that are still empty. */
function borrowedFrom(entry, form) {
  const facts = {
    name: entry.name,
    registeredName: form.getValues('name') && entry.name,
    sex: entry.sex,
    breed: entry.breed,
    birthYear: String(entry.birthYear ?? ''),
  };
  return Object.entries(facts)
    .map(([name, value]) => ({name, value, own: form.getValues(name)}))
    .filter(({value, own}) => value && !own);
}

/**
 * Gives the function to call when the horse's form is linked to a base entry,
 * or to null. The owner's own values return before a new entry lends any.
 */
export function useBorrowedFacts(form, horse) {
  const borrowed = useRef(null);
  const set = (name, value) =>
    form.setValue(name, value, {
      shouldDirty: true,
      shouldValidate: Boolean(value),
    });

  return entry => {
    (borrowed.current ?? borrowedBy(horse))
      .filter(({name, value}) => form.getValues(name) === value)
      .forEach(({name, own}) => set(name, own));
    borrowed.current = entry ? borrowedFrom(entry, form) : [];
    borrowed.current.forEach(({name, value}) => set(name, value));
    // Of a saved horse, the server already knows what is its own.
    if (!horse) {
      const names = borrowed.current.map(({name}) => name);
      set(
        'borrowed',
        BORROWED_FACTS.filter(name => names.includes(name)),
      );
    }
  };
}
