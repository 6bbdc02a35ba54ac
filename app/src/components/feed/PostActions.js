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
import {spacing} from '../../theme';

export const PostActions = ({post, onComment}) => {
  const {t} = useTranslation();
  const toast = useToast();
  const toggleLike = useLike(post);
  const {liked, likeCount, commentCount} = post;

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
      <CountButton
        icon={Heart}
        count={likeCount}
        active={liked}
        label={t(liked ? 'feed.post.unlike' : 'feed.post.like', {
          count: likeCount,
        })}
        onPress={toggleLike}
      />
      <CountButton
        icon={MessageCircle}
        count={commentCount}
        label={t('feed.post.comment', {count: commentCount})}
        onPress={onComment}
      />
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

const CountButton = ({icon, count, active, label, onPress}) => {
  const [scale] = useState(() => new Animated.Value(1));
  const tone = active ? 'brand' : 'main';

  // On the tap, not on `active`, which also changes when a row is recycled.
  const press = () => {
    if (active === false) {
      scale.setValue(0.6);
      Animated.spring(scale, {
        toValue: 1,
        bounciness: 16,
        useNativeDriver: true,
      }).start();
    }
    onPress();
  };

  return (
    <Touchable label={label} onPress={press} style={styles.button}>
      <Animated.View style={{transform: [{scale}]}}>
        <Icon icon={icon} size={22} tone={tone} filled={active} />
      </Animated.View>
      {count > 0 && (
        <Text variant="label" tone={tone}>
          {formatCount(count)}
        </Text>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -spacing.md,
  },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minWidth: 68,
    paddingHorizontal: spacing.md,
  },
  share: {marginLeft: 'auto'},
});
