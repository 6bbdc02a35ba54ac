import {keepPreviousData} from '@tanstack/react-query';
import {horseKeys} from '../horses/horseCache';
import {usePagedQuery} from '../usePagedQuery';

export const useHorseSearch = q =>
  usePagedQuery({
    queryKey: [...horseKeys.all, 'search', q],
    path: '/horses',
    params: {q},
    placeholderData: keepPreviousData,
  });
