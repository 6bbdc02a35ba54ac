import {useCallback, useState} from 'react';
import {PagedList} from '../base';
import {PostCard} from './PostCard';
import {PhotosWait} from './PostPhotos';
import {PostSkeleton} from './PostSkeleton';

const renderPost = ({item}) => <PostCard post={item} />;

// A row is recycled from one with the same photo layout, so little is rebuilt.
const layoutOf = ({photos}) => (photos ? Math.min(photos.length, 2) : 'other');

const IN_VIEW = {minimumViewTime: 50};

const SKELETON = (
  <>
    <PostSkeleton withPhoto />
    <PostSkeleton />
    <PostSkeleton withPhoto />
  </>
);

/** A `PagedList` of post cards: `query`, `header`, `empty` and its other props. */
export const PostList = ({renderItem = renderPost, onScroll, ...props}) => {
  // FlashList first draws more rows than fit. Until it scrolls, their photos wait.
  const [lastLoading, setLastLoading] = useState(
    props.initialScrollIndex ? Infinity : 0,
  );
  const loadUpTo = index => setLastLoading(last => Math.max(last, index));
  const renderRow = useCallback(
    row => (
      <PhotosWait value={row.index > lastLoading}>{renderItem(row)}</PhotosWait>
    ),
    [renderItem, lastLoading],
  );

  return (
    <PagedList
      renderItem={renderRow}
      getItemType={layoutOf}
      skeleton={SKELETON}
      viewabilityConfig={IN_VIEW}
      onViewableItemsChanged={({viewableItems}) =>
        loadUpTo(viewableItems.at(-1)?.index ?? 0)
      }
      onScroll={event => {
        loadUpTo(Infinity);
        onScroll?.(event);
      }}
      {...props}
    />
  );
};
