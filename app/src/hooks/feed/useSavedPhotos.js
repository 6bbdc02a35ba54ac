import FastImage from '@d11/react-native-fast-image';
import {useEffect, useRef} from 'react';
import {photoSource} from '../../components/base/Photo';
import {useOnline} from '../../api/useOnline';
import {SAVED_POSTS} from '../../cache/timeline';

const sourcesOf = ({author, photos, horses}) => [
  photoSource({url: author.avatarUrl}, 'grid'),
  ...photos.map(photo => photoSource(photo, 'feed')),
  ...horses.map(horse => photoSource(horse.photo, 'grid')),
];

/** Puts the pictures of the posts that are saved for offline use on the disk too. */
export function useSavedPhotos(posts) {
  const online = useOnline();
  const requested = useRef(new Set());

  useEffect(() => {
    if (!online) {
      // Some may have been cut off; those that arrived are not fetched again.
      requested.current = new Set();
      return;
    }
    const uris = new Set(
      posts
        .slice(0, SAVED_POSTS)
        .flatMap(sourcesOf)
        .filter(Boolean)
        .map(({uri}) => uri),
    );
    const missing = [...uris].filter(uri => !requested.current.has(uri));
    requested.current = uris;
    if (missing.length > 0) {
      FastImage.preload(
        missing.map(uri => ({uri, priority: FastImage.priority.low})),
      );
    }
  }, [posts, online]);
}
