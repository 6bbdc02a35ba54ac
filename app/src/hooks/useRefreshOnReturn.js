import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef} from 'react';

/**
 * A screen stays mounted behind others, and a tab's for as long as the app
 * runs, so React Query never sees it come back. This reloads `query` then, if
 * it `isDue`.
 */
export function useRefreshOnReturn({refetch, isStale}, isDue = true) {
  const shouldReload = useRef(false);
  shouldReload.current = isStale && isDue;
  useFocusEffect(
    useCallback(() => {
      if (shouldReload.current) {
        refetch({cancelRefetch: false});
      }
    }, [refetch]),
  );
}
