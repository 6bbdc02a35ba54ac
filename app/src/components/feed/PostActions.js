import {useNavigation} from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShareIcon from 'lucide-react-native/icons/share';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, StyleSheet, View} from 'react-native';
import Share from 'react-native-share';
import {Icon, IconButton, Text, Touchable, useToast} from '../base';
import {absoluteUrl} from '../../api';
import {useLike} from '../../hooks/feed/useLike';
import {formatCount} from '../../i18n';
import {sizes, spacing} from '../../theme';

export const PostActions = ({post, onComment}) => {
  const {t} = useTranslation();
  const toast = useToast();
  const {commentCount} = post;

  // A post has no page on the web, so its words and addresses are what travel.
  const share = () =>
    Share.open({
      message: [
        post.text,
        post.externalLink,
        absoluteUrl(post.mediaUrls[0]),
        t('feed.post.shareCredit', post.author),
      ]
        .filter(Boolean)
        .join('\n\n'),
      failOnCancel: false,
    }).catch(() => toast.error(t('feed.post.shareFailed')));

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
      {!post.groupId && (
        <IconButton
          variant="plain"
          icon={ShareIcon}
          label={t('common.share')}
          onPress={share}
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
