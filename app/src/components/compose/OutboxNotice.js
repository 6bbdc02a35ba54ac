import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useQueuedPosts} from '../../hooks/compose/useQueuedPosts';
import {StatusStrip} from './StatusStrip';

const newsOf = ({id, status}) => `${id} ${status === 'refused'}`;

/**
 * Says briefly, over the feed, what became of a post, so that publishing never
 * costs the reader's place. Give it `onShowQueue` while the queued cards are
 * out of view. Your own post is not in your feed, so this is the way to it.
 */
export const OutboxNotice = ({onShowQueue}) => {
  const navigation = useNavigation();
  const {queued, posted, dismissSent} = useQueuedPosts();
  const [told, setTold] = useState([]);
  const item = queued.findLast(other => !told.includes(newsOf(other)));
  const markTold = () => setTold(queued.map(newsOf));

  if (item && !onShowQueue) {
    markTold();
  }
  if (item && onShowQueue) {
    return (
      <StatusStrip
        key={newsOf(item)}
        status={item.status}
        text={item.payload.text}
        onPress={onShowQueue}
        onExpire={markTold}
      />
    );
  }
  return (
    posted && (
      <StatusStrip
        key={posted.id}
        status="posted"
        text={posted.text}
        onPress={() => {
          navigation.push('Post', {postId: posted.id});
          dismissSent();
        }}
        onExpire={dismissSent}
      />
    )
  );
};
