import FastImage from '@d11/react-native-fast-image';
import {useEffect, useRef} from 'react';
import {useIsMetered} from '../../api/useIsMetered';
import {useOnline} from '../../api/useOnline';
import {SAVED_POSTS} from '../../cache/timeline';
import {afterPhotosLoad} from '../../components/base/loadingPhotos';
import {photoSource} from '../../components/base/Photo';

const sourcesOf = ({author, photos, horses}, isMetered) => [
  photoSource({url: author.avatarUrl}, 'thumb'),
  ...(isMetered
    ? [photoSource(photos[0], 'small')]
    : photos.map(photo => photoSource(photo, 'card'))),
  ...horses
    .filter(({photo}) => !photo?.private)
    .map(({photo}) => photoSource(photo, 'thumb')),
];

/**
 * Puts the pictures of the posts that are saved for offline use on the disk too:
 * on a metered connection, only a small copy of each post's first.
 */
export function useSavedPhotos(posts) {
  const online = useOnline();
  const isMetered = useIsMetered();
  const requested = useRef(new Set());

  useEffect(() => {
    if (!online) {
      // Some may have been cut off; those that arrived are not fetched again.
      requested.current = new Set();
      return;
    }
    return afterPhotosLoad(() => {
      const uris = new Set(
        posts
          .slice(0, SAVED_POSTS)
          .flatMap(post => sourcesOf(post, isMetered))
          // On iOS a preload's headers would stay on every later request.
          .filter(source => source && !('headers' in source))
          .map(({uri}) => uri),
      );
      const missing = [...uris].filter(uri => !requested.current.has(uri));
      requested.current = uris;
      if (missing.length > 0) {
        FastImage.preload(
          missing.map(uri => ({uri, priority: FastImage.priority.low})),
        );
      }
    });
  }, [posts, online, isMetered]);
}
