import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useConfirm} from '../base';
import {useQueuedPosts} from '../../hooks/compose/useQueuedPosts';
import {spacing} from '../../theme';
import {QueuedPostCard} from './QueuedPostCard';

/**
 * Posts on their way out, for the head of the feed or of a group's news.
 * Takes no room when there is nothing to show, and leaves a gap when there is.
 */
export const QueuedPosts = ({groupId, style}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const {queued, retry, discard} = useQueuedPosts(groupId);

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

  if (queued.length === 0) {
    return null;
  }
  return (
    <View style={[styles.list, style]}>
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
