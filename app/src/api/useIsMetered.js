import NetInfo from '@react-native-community/netinfo';
import {useEffect, useState} from 'react';

/** Whether bytes cost the user money: a cellular connection, or one that the system calls expensive. Until it has said, they do. */
export function useIsMetered() {
  const [isMetered, setIsMetered] = useState(true);
  useEffect(
    () =>
      NetInfo.addEventListener(({type, details}) =>
        setIsMetered(
          type === 'cellular' || (details?.isConnectionExpensive ?? true),
        ),
      ),
    [],
  );
  return isMetered;
}
