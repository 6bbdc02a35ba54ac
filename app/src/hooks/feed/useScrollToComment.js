import {useEffect, useRef} from 'react';

/** A ref for the list, which goes once to the comment `id`, as soon as `rows` hold it. */
export function useScrollToComment(rows, id, isListShown) {
  const list = useRef(null);
  const reachedId = useRef(null);
  const index = rows.findIndex(row => row.id === id);

  useEffect(() => {
    if (isListShown && index >= 0 && reachedId.current !== id) {
      // After the next frame, the comment has its row.
      const frame = requestAnimationFrame(() => {
        reachedId.current = id;
        list.current?.scrollToIndex({index, viewPosition: 0.5});
      });
      return () => cancelAnimationFrame(frame);
    }
  }, [id, index, isListShown]);

  return list;
}
