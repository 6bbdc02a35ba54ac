import {horseKeys} from '../horses/horseCache';
import {useOnline} from '../../api/useOnline';
import {usePagedQuery} from '../usePagedQuery';
import {peopleKeys} from './keys';

function useSearch(path, queryKey, q) {
  const online = useOnline();
  return usePagedQuery({
    queryKey,
    path,
    params: {q},
    // The last results stay while the next load, but never pass for an answer.
    placeholderData: previous =>
      online && previous?.pages[0].items.length > 0 ? previous : undefined,
  });
}

/** With nothing typed, the newest accounts. */
export const usePeopleSearch = q =>
  useSearch('/users', peopleKeys.search(q), q);

export const useHorseSearch = q =>
  useSearch('/horses', [...horseKeys.all, 'search', q], q);
