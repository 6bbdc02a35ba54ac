import {useEffect, useEffectEvent, useLayoutEffect, useState} from 'react';
import {Animated, Easing} from 'react-native';
import {useOverlays} from './store';

const ENTER_MS = 240;
const EXIT_MS = 160;
const NATIVE_DISMISSAL_MS = 60;

function holdOthersBack(onGone) {
  const timer = setTimeout(() => {
    useOverlays.setState(({leaving}) => ({
      leaving: leaving.filter(other => other !== timer),
    }));
    onGone();
  }, EXIT_MS + NATIVE_DISMISSAL_MS);
  useOverlays.setState(({leaving}) => ({leaving: [...leaving, timer]}));
}

/**
 * Keeps a sheet presented while it slides away, and holds a new one back until
 * then: iOS silently drops a modal presented while another is being dismissed.
 */
export function usePresence(visible, onClosed) {
  const [presented, setPresented] = useState(false);
  const [progress] = useState(() => new Animated.Value(0));
  const mustWait = useOverlays(({leaving}) => visible && leaving.length > 0);
  const notifyClosed = useEffectEvent(() => onClosed?.());
  const open = visible && presented;

  useLayoutEffect(() => {
    if (open) {
      return () => holdOthersBack(() => notifyClosed());
    }
  }, [open]);

  useEffect(() => {
    // Read afresh: another sheet may have begun to leave in this same commit.
    if (visible && useOverlays.getState().leaving.length === 0) {
      setPresented(true);
    }
  }, [visible, mustWait]);

  useEffect(() => {
    if (!presented) {
      return;
    }
    Animated.timing(progress, {
      toValue: visible ? 1 : 0,
      duration: visible ? ENTER_MS : EXIT_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
    if (!visible) {
      const timer = setTimeout(() => setPresented(false), EXIT_MS);
      return () => clearTimeout(timer);
    }
  }, [visible, presented, progress]);

  return {presented, progress};
}
