import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

/** Swaps a keeper's screen for the horse's page, once its `useHorse` says that it is no longer yours to keep. */
export function useLeaveUnlessKept({data: horse, isFetchedAfterMount}) {
  const navigation = useNavigation();
  const lostId = isFetchedAfterMount && horse?.canKeep === false && horse.id;
  useFocusEffect(
    useCallback(() => {
      if (lostId) {
        navigation.replace('Horse', {horseId: lostId});
      }
    }, [navigation, lostId]),
  );
}
