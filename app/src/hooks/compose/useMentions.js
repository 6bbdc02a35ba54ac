import {mentionAt, withMention} from '@equestrian/rules';
import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {api} from '../../api';
import {peopleKeys} from '../../cache/people';
import {useDebounced} from '../useDebounced';

const PAUSE_MS = 150;

/**
 * The `people` for the mention being typed in a form's `text`, and `choose(person)`.
 * Give the input `onSelectionChange`.
 */
export function useMentions(form) {
  const text = useWatch({control: form.control, name: 'text'});
  const [caret, setCaret] = useState(Infinity);
  const mention = mentionAt(text, Math.min(caret, text.length));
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
    onSelectionChange: ({nativeEvent}) => setCaret(nativeEvent.selection.end),
    choose({handle}) {
      const completed = withMention(text, mention, handle);
      form.setValue('text', completed.text, {shouldDirty: true});
      setCaret(completed.caret);
      form.setFocus('text');
    },
  };
}
