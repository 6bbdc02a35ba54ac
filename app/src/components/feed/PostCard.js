import {useNavigation} from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner, Card} from '../base';
import {usePostMenu} from './usePostMenu';
import {spacing} from '../../theme';
import {Byline} from './Byline';
import {FollowedHorseLine} from './FollowedHorseLine';
import {HorseTags} from './HorseTags';
import {LinkedText} from './LinkedText';
import {LinkTile} from './LinkTile';
import {PostActions} from './PostActions';
import {PostPhotos} from './PostPhotos';

/**
 * In a list, a card shortens its text and opens its post. On the post's own
 * screen it is `full`, and takes `onComment` and `onDeleted`.
 */
export const PostCard = memo(({post, inFeed, full, onComment, onDeleted}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showMenu = usePostMenu(post, onDeleted);
  const open = () => navigation.push('Post', {postId: post.id});

  return (
    <Card role="article" testID={`post-${post.id}`} style={styles.card}>
      {inFeed && post.followed && <FollowedHorseLine post={post} />}
      <Byline record={post} onMenu={showMenu} />
      {post.text ? (
        <LinkedText
          text={post.text}
          mentions={post.mentions}
          full={full}
          hint={t('feed.post.openHint')}
          onPress={full ? undefined : open}
          style={styles.text}
        />
      ) : (
        <View style={styles.noText} />
      )}
      {post.photos.length > 0 && !post.hidden && <PostPhotos post={post} />}
      {post.horses.length > 0 && <HorseTags horses={post.horses} />}
      {Boolean(post.externalLink) && (
        <LinkTile url={post.externalLink} domain={post.linkDomain} />
      )}
      {post.hidden ? (
        <Banner
          icon={EyeOff}
          title={t('feed.post.hiddenTitle')}
          message={t('feed.post.hiddenMessage', {count: post.photos.length})}
          style={styles.hidden}
        />
      ) : (
        <PostActions post={post} onComment={onComment ?? open} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {paddingTop: spacing.md, paddingBottom: spacing.xs},
  hidden: {marginVertical: spacing.md},
  text: {justifyContent: 'center', paddingVertical: spacing.sm},
  noText: {height: spacing.sm},
});
