import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {useConfirmLeave} from './overlays/useConfirmLeave';

/**
 * Asks before a screen with unsaved changes is left; `wording` overrides the
 * question. After saving, call the returned function, then navigate.
 */
export function useLeaveGuard(dirty, wording) {
  const navigation = useNavigation();
  const confirmLeave = useConfirmLeave();
  const released = useRef(false);

  usePreventRemove(dirty, async ({data}) => {
    const mayLeave = released.current || (await confirmLeave(wording));
    if (mayLeave) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    released.current = true;
  }, []);
}
