import {mentionAt, withMention} from '@equestrian/rules';
import {useQuery} from '@tanstack/react-query';
import {useCallback, useEffect, useRef, useState} from 'react';
import {api} from '../../api';
import {peopleKeys} from '../../cache/people';
import {useDebounced} from '../useDebounced';

const PAUSE_MS = 150;

/**
 * The `people` for the mention being typed in a form's `text`, and `choose(person)`.
 * Give the input `onSelectionChange`.
 */
export function useMentions(form) {
  const {getValues, subscribe} = form;
  const caret = useRef(Infinity);
  // Only the mention is state, so that other typing draws nothing here.
  const [mention, setMention] = useState(null);
  const look = useCallback(() => {
    const text = getValues('text');
    setMention(mentionAt(text, Math.min(caret.current, text.length)));
  }, [getValues]);
  useEffect(
    () => subscribe({formState: {values: true}, callback: look}),
    [subscribe, look],
  );

  const q = useDebounced(mention?.typed, PAUSE_MS);
  const {data} = useQuery({
    queryKey: peopleKeys.mentionable(q),
    queryFn: async ({signal}) => ({
      ...(await api.get('/mentions/suggested', {params: {q}, signal})),
      q,
    }),
    enabled: q !== undefined,
    // The last people stay while the next load, but only within one mention.
    placeholderData: previous =>
      previous && q?.startsWith(previous.q) ? previous : undefined,
  });

  return {
    people: (mention && data?.items) ?? [],
    onSelectionChange({nativeEvent}) {
      caret.current = nativeEvent.selection.end;
      look();
    },
    choose({handle}) {
      const completed = withMention(getValues('text'), mention, handle);
      caret.current = completed.caret;
      form.setValue('text', completed.text, {shouldDirty: true});
      form.setFocus('text');
    },
  };
}
