import {
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import {Animated, Easing, Keyboard} from 'react-native';
import {motionMs} from '../motion';
import {useOverlays} from './store';

const ENTER_MS = 240;
const EXIT_MS = 160;
export const NATIVE_DISMISSAL_MS = 60;

const setLeaving = (id, isLeaving) =>
  useOverlays.setState(({leaving}) => ({
    leaving: isLeaving ? [...leaving, id] : leaving.filter(one => one !== id),
  }));

/**
 * Keeps a sheet presented while it slides away, and holds a new one back until
 * then: iOS silently drops a modal presented while another is being dismissed.
 */
export function usePresence(visible, onClosed) {
  const id = useId();
  const [presented, setPresented] = useState(false);
  const [progress] = useState(() => new Animated.Value(0));
  const mustWait = useOverlays(({leaving}) => visible && leaving.length > 0);
  const notifyClosed = useEffectEvent(() => onClosed?.());
  const open = visible && presented;

  useLayoutEffect(() => {
    if (open) {
      setLeaving(id, false);
      return () => setLeaving(id, true);
    }
  }, [id, open]);

  // Timed from the modal's removal, which a busy phone may get round to late.
  useLayoutEffect(() => {
    if (presented) {
      return () => {
        setTimeout(() => setLeaving(id, false), NATIVE_DISMISSAL_MS);
        notifyClosed();
      };
    }
  }, [id, presented]);

  useEffect(() => {
    // Read afresh: another sheet may have begun to leave in this same commit.
    if (visible && !presented && useOverlays.getState().leaving.length === 0) {
      // A sheet only makes room for a keyboard that comes up after it.
      Keyboard.dismiss();
      setPresented(true);
    }
  }, [visible, presented, mustWait]);

  useEffect(() => {
    if (!presented) {
      return;
    }
    Animated.timing(progress, {
      toValue: visible ? 1 : 0,
      duration: motionMs(visible ? ENTER_MS : EXIT_MS),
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
