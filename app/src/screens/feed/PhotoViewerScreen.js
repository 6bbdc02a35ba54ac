import {useEffect} from 'react';
import {Screen} from '../../components/base';
import {photoLabel} from '../../components/feed/photoLabel';
import {PhotoViewer} from '../../components/feed/PhotoViewer';
import {usePost} from '../../hooks/feed/usePosts';

export const PhotoViewerScreen = ({navigation, route: {params}}) => {
  // It opens from a card, whose copy of the post is all that it needs.
  const {data: post} = usePost(params.postId, {enabled: false});
  const hasPhotos = post?.photos.length > 0;

  useEffect(() => {
    if (!hasPhotos) {
      navigation.goBack();
    }
  }, [hasPhotos, navigation]);

  return (
    <Screen fullBleed surface="dark">
      {hasPhotos && (
        <PhotoViewer
          photos={post.photos}
          labelOf={index => photoLabel(post, index)}
          authorised={Boolean(post.groupId)}
          firstIndex={params.index}
          onClose={() => navigation.goBack()}
        />
      )}
    </Screen>
  );
};
