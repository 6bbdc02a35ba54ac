import {isOlder} from '@equestrian/rules';
import {useIsFocused} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useReducer,
  useRef,
  useState,
} from 'react';
import {readingPlace, saveReadingPlace} from '../../cache/feed';
import {CAUGHT_UP, placeOf} from '../../cache/timeline';

const SAVE_AFTER_MS = 150;

/** A list that has scrolled no further than this counts as at its top. */
export const AT_TOP = 8;

/** The row of the post that was being read, or of the next if that one has gone. */
const indexAt = (rows, place) =>
  rows.findIndex(row => row !== CAUGHT_UP && !isOlder(place, row));

/** Where `place` now lies in `rows`, or null if they end before it. */
function locate(rows, place) {
  const index = place ? indexAt(rows, place) : -1;
  return index < 0
    ? null
    : {index, viewOffset: rows[index].id === place.id ? place.offset : 0};
}

function scrollToPlace(list, place) {
  const spot = locate(list.props.data, place);
  const row = spot && list.getLayout(spot.index);
  if (row) {
    const offset = list.getFirstItemOffset() + row.y + spot.viewOffset;
    list.scrollToOffset({offset, animated: false});
  }
}

const isSamePlace = (a, b) =>
  a?.id === b.id && Math.abs(a.offset - b.offset) < 1;

function placeIn(list, scrolled) {
  const rows = list.props.data;
  const first = list.getFirstVisibleIndex();
  const index = rows[first] === CAUGHT_UP ? first + 1 : first;
  const layout = list.getLayout(index);
  const intoRows = scrolled - list.getFirstItemOffset();
  return layout && intoRows > 0
    ? {...placeOf(rows[index]), offset: intoRows - layout.y}
    : null;
}

/**
 * `isAtTop`, and props that keep the reader's place in the feed's list: across a
 * restart, and whatever comes or goes above it. The place is a post, never a
 * distance. Its component must mount anew when the list starts from a new top.
 */
export function useReadingPosition(rows, {resume}) {
  const queryClient = useQueryClient();
  const list = useRef(null);
  const isFocused = useIsFocused();
  const saving = useRef(null);
  const rowsTop = useRef(null);
  const indexWhenLeft = useRef(null);
  const [opening] = useState(() => {
    const saved = resume && readingPlace(queryClient);
    return locate(rows, saved) ? saved : null;
  });
  const place = useRef(opening);
  const [isAtTop, setIsAtTop] = useState(!opening);
  // FlashList measures its header only when it renders.
  const [, remeasure] = useReducer(count => count + 1, 0);

  const save = useCallback(
    () => saveReadingPlace(queryClient, place.current),
    [queryClient],
  );

  useEffect(() => {
    if (!opening) {
      save();
    }
    return () => clearTimeout(saving.current);
  }, [opening, save]);

  // FlashList repeats its opening scroll on timers, which may outlast the first
  // refresh and aim at where the post was before it. This one comes after them.
  useLayoutEffect(() => {
    if (opening && isSamePlace(place.current, opening)) {
      const timer = setTimeout(() => scrollToPlace(list.current, opening));
      return () => clearTimeout(timer);
    }
  }, [rows, opening]);

  // FlashList holds the first visible row still, but not if that row itself
  // goes, nor while another screen covers the list.
  useEffect(() => {
    const held = place.current;
    const index = isFocused && held ? indexAt(rows, held) : -1;
    if (index < 0) {
      return;
    }
    const isGone = rows[index].id !== held.id;
    if (isGone) {
      place.current = {...placeOf(rows[index]), offset: 0};
    }
    if (isGone || (indexWhenLeft.current ?? index) !== index) {
      const viewOffset = place.current.offset;
      list.current.scrollToIndex({index, viewOffset, animated: false});
    }
  }, [rows, isFocused]);
  useEffect(() => {
    indexWhenLeft.current =
      !isFocused && place.current
        ? indexAt(list.current.props.data, place.current)
        : null;
  }, [isFocused]);

  // Nor does it allow for a banner, queued post or retry row that comes or goes
  // above. Only its own measure will do: `onLayout` comes after scroll events
  // that already include the change, which would then count twice.
  const onCommitLayoutEffect = () => {
    const isHidden = !list.current?.getWindowSize().width;
    if (isHidden) {
      return;
    }
    const top = list.current.getFirstItemOffset();
    if (Math.abs(top - (rowsTop.current ?? top)) >= 1) {
      scrollToPlace(list.current, place.current);
    }
    rowsTop.current = top;
  };

  const onScroll = useCallback(
    ({nativeEvent: {contentOffset}}) => {
      if (indexWhenLeft.current !== null) {
        return;
      }
      place.current = list.current && placeIn(list.current, contentOffset.y);
      setIsAtTop(contentOffset.y <= AT_TOP);
      clearTimeout(saving.current);
      saving.current = setTimeout(save, SAVE_AFTER_MS);
    },
    [save],
  );

  const start = locate(rows, opening);
  return {
    isAtTop,
    ref: list,
    onScroll,
    onCommitLayoutEffect,
    onHeaderLayout: remeasure,
    initialScrollIndex: start?.index,
    initialScrollIndexParams: start,
  };
}
