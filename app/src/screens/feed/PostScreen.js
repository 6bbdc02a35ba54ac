import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {isGone} from '../../api/errors';
import {
  EmptyState,
  PagedList,
  QueryState,
  Screen,
  ScreenHeader,
  SectionTitle,
} from '../../components/base';
import {CommentBar} from '../../components/feed/CommentBar';
import {CommentRow} from '../../components/feed/CommentRow';
import {PostCard} from '../../components/feed/PostCard';
import {PostSkeleton} from '../../components/feed/PostSkeleton';
import {useComments} from '../../hooks/feed/useComments';
import {usePost} from '../../hooks/feed/usePosts';
import {spacing} from '../../theme';

export const PostScreen = ({navigation, route: {params}}) => {
  const {t} = useTranslation();
  const list = useRef(null);
  const input = useRef(null);
  const postQuery = usePost(params.postId);
  const {query, items, form, remove} = useComments(params.postId, {
    // After the next frame, the new comment has its row.
    onAdded: isLast =>
      requestAnimationFrame(() =>
        isLast
          ? list.current?.scrollToEnd({animated: true})
          : list.current?.scrollToIndex({
              index: 0,
              viewPosition: 0.5,
              animated: true,
            }),
      ),
  });
  const post = isGone(postQuery.error) ? undefined : postQuery.data;

  const renderComment = ({item, index}) => (
    <CommentRow
      comment={item}
      postAuthorId={post.authorId}
      isFirst={index === 0}
      isLast={index === items.length - 1}
      onRemove={remove}
    />
  );

  return (
    <Screen
      footer={
        post && !post.hidden && <CommentBar form={form} inputRef={input} />
      }>
      <ScreenHeader back title={t('feed.post.title')} />
      <QueryState query={postQuery} skeleton={<PostSkeleton withPhoto />} inset>
        {() => (
          <PagedList
            compact
            ref={list}
            query={query}
            data={items}
            gap={0}
            renderItem={renderComment}
            keyboardDismissMode="interactive"
            onRefresh={() =>
              Promise.all([postQuery.refetch(), query.refetch()])
            }
            header={
              <>
                <PostCard
                  full
                  post={post}
                  onComment={() => input.current.focus()}
                  onDeleted={() =>
                    navigation.isFocused() && navigation.goBack()
                  }
                />
                {(!post.hidden || post.commentCount > 0) && (
                  <SectionTitle
                    title={t('feed.comments.title')}
                    count={post.commentCount}
                    style={styles.title}
                  />
                )}
              </>
            }
            empty={
              !post.hidden && (
                <EmptyState
                  compact
                  title={t('feed.comments.emptyTitle')}
                  message={t('feed.comments.emptyMessage')}
                />
              )
            }
          />
        )}
      </QueryState>
    </Screen>
  );
};

const styles = StyleSheet.create({
  title: {marginTop: spacing.md},
});
