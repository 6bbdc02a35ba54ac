import {useState} from 'react';
import {RefreshControl} from 'react-native';
import {useOnline} from '../../api/useOnline';
import {colors} from '../../theme';

/** A list's `refreshControl`. It spins for a pull only, not for background fetches. */
export function usePullToRefresh(refresh) {
  const [pulled, setPulled] = useState(false);
  // Offline, a query waits for the network, and the spinner must not.
  const refreshing = useOnline() && pulled;

  const onRefresh = async () => {
    setPulled(true);
    await Promise.allSettled([refresh()]);
    setPulled(false);
  };

  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={onRefresh}
      tintColor={colors.muted}
      colors={[colors.brand]}
    />
  );
}
