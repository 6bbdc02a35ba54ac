import {isOlder} from '@equestrian/rules';
import {useQueryClient} from '@tanstack/react-query';
import {useCallback, useEffect, useRef, useState} from 'react';
import {CAUGHT_UP, placeOf} from './timeline';

const SAVE_AFTER_MS = 150;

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
 * Props that keep the reader's place in the feed's list: across a restart, and
 * when the post being read goes. The place is a post, never a distance. Use it
 * in a component that is mounted anew when the list starts again from the top.
 */
export function useReadingPosition(rows, {resume}) {
  const queryClient = useQueryClient();
  const list = useRef(null);
  const saving = useRef(null);
  const place = useRef(resume ? queryClient.getQueryData(queryKey) : null);
  const [start] = useState(() => startAt(rows, place.current));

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

  // FlashList holds the first visible row still, but not if that row itself goes.
  useEffect(() => {
    const index = place.current ? indexAt(rows, place.current) : -1;
    if (index >= 0 && rows[index].id !== place.current.id) {
      place.current = {...placeOf(rows[index]), offset: 0};
      list.current.scrollToIndex({index, animated: false});
    }
  }, [rows]);

  const onScroll = useCallback(
    ({nativeEvent: {contentOffset}}) => {
      place.current = list.current && placeIn(list.current, contentOffset.y);
      clearTimeout(saving.current);
      saving.current = setTimeout(save, SAVE_AFTER_MS);
    },
    [save],
  );

  return {ref: list, onScroll, ...start};
}
