import {useOnline} from '../../api/useOnline';
import {horseKeys} from '../../cache/horses';
import {peopleKeys} from '../../cache/people';
import {recordsIn} from '../../cache/shapes';
import {usePagedQuery} from '../usePagedQuery';

function useSearch(path, queryKey, q) {
  const online = useOnline();
  return usePagedQuery({
    queryKey,
    path,
    params: {q},
    // The last results stay while the next load, but never pass for an answer.
    placeholderData: previous =>
      online && recordsIn(previous).length > 0 ? previous : undefined,
  });
}

export const useSuggestedPeople = () =>
  usePagedQuery({queryKey: peopleKeys.suggested, path: '/users/suggested'});

export const usePeopleSearch = q =>
  useSearch('/users', peopleKeys.search(q), q);

export const useHorseSearch = q => useSearch('/horses', horseKeys.search(q), q);
