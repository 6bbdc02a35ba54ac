import {useNavigation} from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, StyleSheet, View} from 'react-native';
import {Icon, Text, Touchable} from '../base';
import {ShareButton} from '../shares/ShareButton';
import {useLike} from '../../hooks/feed/useLike';
import {formatCount} from '../../i18n';
import {sizes, spacing} from '../../theme';

export const PostActions = ({post, onComment}) => {
  const {t} = useTranslation();
  const {commentCount} = post;

  return (
    <View style={styles.actions}>
      <Likes post={post} />
      <Touchable
        label={t('feed.post.comment', {count: commentCount})}
        onPress={onComment}
        style={styles.comments}>
        <Icon icon={MessageCircle} size={22} />
        {commentCount > 0 && (
          <Text variant="label">{formatCount(commentCount)}</Text>
        )}
      </Touchable>
      {!post.groupId && !post.hidden && (
        <ShareButton
          variant="plain"
          target={{postId: post.id}}
          label={t('common.share')}
          style={styles.share}
        />
      )}
    </View>
  );
};

/** The heart likes; the count beside it lists who has. */
const Likes = ({post}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const toggleLike = useLike(post);
  const [scale] = useState(() => new Animated.Value(1));
  const {id, liked, likeCount: count} = post;
  const tone = liked ? 'brand' : 'main';

  // On the tap, not on `liked`, which also changes when a row is recycled.
  const press = () => {
    if (!liked) {
      scale.setValue(0.6);
      Animated.spring(scale, {
        toValue: 1,
        bounciness: 16,
        useNativeDriver: true,
      }).start();
    }
    toggleLike();
  };

  return (
    <View style={styles.likes}>
      <Touchable
        label={t(liked ? 'feed.post.unlike' : 'feed.post.like', {count})}
        onPress={press}
        style={[styles.target, styles.heart]}>
        <Animated.View style={{transform: [{scale}]}}>
          <Icon icon={Heart} size={22} tone={tone} filled={liked} />
        </Animated.View>
      </Touchable>
      {count > 0 && (
        <Touchable
          label={t('feed.likes.open', {count})}
          onPress={() => navigation.push('Likes', {postId: id})}
          style={styles.target}>
          <Text variant="label" tone={tone}>
            {formatCount(count)}
          </Text>
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -spacing.md,
  },
  // As wide with a count as without, so that a like moves nothing.
  likes: {flexDirection: 'row', minWidth: 2 * sizes.touch},
  target: {justifyContent: 'center', minWidth: sizes.touch},
  heart: {alignItems: 'center'},
  comments: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minWidth: 68,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
  },
  share: {marginLeft: 'auto'},
});
