import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {isGone} from '../../api/errors';
import {
  EmptyState,
  PagedList,
  QueryState,
  Screen,
  ScreenHeader,
} from '../../components/base';
import {CommentBar} from '../../components/feed/CommentBar';
import {CommentRow} from '../../components/feed/CommentRow';
import {PostHeader} from '../../components/feed/PostHeader';
import {PostSkeleton} from '../../components/feed/PostSkeleton';
import {useComments} from '../../hooks/feed/useComments';
import {usePost} from '../../hooks/feed/usePosts';
import {useScrollToComment} from '../../hooks/feed/useScrollToComment';

/** With `commentId`, it opens at that comment and marks it. */
export const PostScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {postId, commentId} = route.params;
  const postQuery = usePost(postId);
  const [addedId, setAddedId] = useState();
  const {query, items, hasEarlier, form, replyingTo, replyTo, remove} =
    useComments(postId, {at: commentId, onAdded: setAddedId});
  const post = isGone(postQuery.error) ? undefined : postQuery.data;
  const list = useScrollToComment(items, addedId ?? commentId, Boolean(post));

  const write = parent => {
    replyTo(parent);
    form.setFocus('text');
  };
  const showEarlier = () => navigation.setParams({commentId: undefined});

  const renderComment = ({item, index}) => (
    <CommentRow
      comment={item}
      postAuthorId={post.authorId}
      isFirst={index === 0}
      isLast={index === items.length - 1}
      endsThread={!items[index + 1]?.rootId || items[index + 1].isOrphan}
      isMarked={item.id === commentId}
      onReply={post.hidden ? undefined : write}
      onRemove={remove}
    />
  );

  return (
    <Screen
      footer={
        post &&
        !post.hidden && (
          <CommentBar
            form={form}
            replyingTo={replyingTo}
            onCancelReply={() => replyTo(null)}
          />
        )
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
              <PostHeader
                post={post}
                onComment={() => write(null)}
                onShowEarlier={hasEarlier ? showEarlier : undefined}
              />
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
