import {PagedList} from '../base';
import {PostCard} from './PostCard';
import {PostSkeleton} from './PostSkeleton';

const renderPost = ({item}) => <PostCard post={item} />;

// A row is recycled from one with the same photo layout, so little is rebuilt.
const layoutOf = ({photos}) => (photos ? Math.min(photos.length, 2) : 'other');

const SKELETON = (
  <>
    <PostSkeleton withPhoto />
    <PostSkeleton />
    <PostSkeleton withPhoto />
  </>
);

/** A `PagedList` of post cards: `query`, `header`, `empty` and its other props. */
export const PostList = props => (
  <PagedList
    renderItem={renderPost}
    getItemType={layoutOf}
    skeleton={SKELETON}
    {...props}
  />
);
