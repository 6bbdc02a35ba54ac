import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, SectionTitle} from '../base';
import {useUser} from '../../hooks/profile/useUser';
import {spacing} from '../../theme';
import {PostCard} from './PostCard';

/** What stands above a post's comments. `onShowEarlier` is for a list that starts part-way. */
export const PostHeader = ({post, onComment, onShowEarlier}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  // So that the post's menu knows whether to offer Unfollow.
  useUser(post.authorId);

  return (
    <>
      <PostCard
        full
        post={post}
        onComment={onComment}
        onDeleted={() => navigation.isFocused() && navigation.goBack()}
      />
      {(!post.hidden || post.commentCount > 0) && (
        <SectionTitle
          title={t('feed.comments.title')}
          count={post.commentCount}
          style={styles.title}
        />
      )}
      {onShowEarlier && (
        <Button
          small
          variant="plain"
          title={t('feed.comments.showAll')}
          onPress={onShowEarlier}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  title: {marginTop: spacing.md},
});
