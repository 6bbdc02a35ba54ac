import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useConfirm} from '..';
import {useOutbox} from '../../hooks/useOutbox';
import {spacing} from '../../theme';
import {PostedStrip} from './PostedStrip';
import {QueuedPostCard} from './QueuedPostCard';

/**
 * Posts on their way out, for the head of the feed or of a group's news. The
 * feed also lists refused group news, since its group may be out of reach.
 * Takes no room when there is nothing to show, and leaves a gap when there is.
 */
export const QueuedPosts = ({groupId = null, style}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const {items, lastSent, retry, discard, dismissSent} = useOutbox('post');

  const belongsHere = post => (post.groupId ?? null) === groupId;
  const queued = items.filter(
    item => belongsHere(item.payload) || (!groupId && item.error),
  );
  const posted = lastSent && belongsHere(lastSent.result) && lastSent.result;

  const confirmDiscard = async id => {
    const confirmed = await confirm({
      title: t('compose.queued.discardTitle'),
      message: t('compose.queued.discardMessage'),
      confirmLabel: t('common.discard'),
      destructive: true,
    });
    if (confirmed) {
      await discard(id);
    }
  };

  if (queued.length === 0 && !posted) {
    return null;
  }
  return (
    <View style={[styles.list, style]}>
      {posted && (
        <PostedStrip
          post={posted}
          onExpire={dismissSent}
          onPress={() => {
            navigation.push('Post', {postId: posted.id});
            dismissSent();
          }}
        />
      )}
      {queued.map(item => (
        <QueuedPostCard
          key={item.id}
          item={item}
          onRetry={() => retry(item.id)}
          onEdit={() => navigation.push('Compose', {queuedId: item.id})}
          onDiscard={() => confirmDiscard(item.id)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: {gap: spacing.md, marginBottom: spacing.md},
});
