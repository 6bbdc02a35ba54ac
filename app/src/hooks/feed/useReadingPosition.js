import {isOlder} from '@equestrian/rules';
import {useIsFocused} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useCallback, useEffect, useRef, useState} from 'react';
import {CAUGHT_UP, placeOf} from './timeline';

const SAVE_AFTER_MS = 150;

/** A list that has scrolled no further than this counts as at its top. */
export const AT_TOP = 8;

// A saved query, so that it is restored before the first screen is drawn.
const queryKey = ['readingPosition'];

/** The row of the post that was being read, or of the next if that one has gone. */
const indexAt = (rows, place) =>
  rows.findIndex(row => row !== CAUGHT_UP && !isOlder(place, row));

function startAt(rows, place) {
  const index = place ? indexAt(rows, place) : -1;
  return (
    index >= 0 && {
      initialScrollIndex: index,
      initialScrollIndexParams: {
        viewOffset: rows[index].id === place.id ? place.offset : 0,
      },
    }
  );
}

function placeIn(list, scrolled, headerHeight) {
  const rows = list.props.data;
  const first = list.getFirstVisibleIndex();
  const index = rows[first] === CAUGHT_UP ? first + 1 : first;
  const layout = list.getLayout(index);
  const intoRows = scrolled - (headerHeight ?? list.getFirstItemOffset());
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
  const headerHeight = useRef(null);
  const indexWhenLeft = useRef(null);
  const place = useRef(resume ? queryClient.getQueryData(queryKey) : null);
  const [start] = useState(() => startAt(rows, place.current));
  const [isAtTop, setIsAtTop] = useState(!start);

  const save = useCallback(() => {
    queryClient.setQueryDefaults(queryKey, {meta: {persist: true}});
    queryClient.setQueryData(queryKey, place.current);
  }, [queryClient]);

  useEffect(() => {
    if (!start) {
      place.current = null;
      save();
    }
    return () => clearTimeout(saving.current);
  }, [start, save]);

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

  // Nor does it allow for a queued post or a retry row that comes or goes above.
  const onHeaderLayout = ({nativeEvent: {layout}}) => {
    const before = headerHeight.current ?? layout.height;
    if (layout.width === 0) {
      return;
    }
    headerHeight.current = layout.height;
    const row =
      place.current && list.current?.getLayout(indexAt(rows, place.current));
    if (row && layout.height !== before) {
      const offset = layout.height + row.y + place.current.offset;
      list.current.scrollToOffset({offset, animated: false});
    }
  };

  const onScroll = useCallback(
    ({nativeEvent: {contentOffset}}) => {
      if (indexWhenLeft.current !== null) {
        return;
      }
      place.current =
        list.current &&
        placeIn(list.current, contentOffset.y, headerHeight.current);
      setIsAtTop(contentOffset.y <= AT_TOP);
      clearTimeout(saving.current);
      saving.current = setTimeout(save, SAVE_AFTER_MS);
    },
    [save],
  );

  return {isAtTop, ref: list, onScroll, onHeaderLayout, ...start};
}
