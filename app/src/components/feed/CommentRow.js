import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text, Touchable, useActionMenu, useConfirm, useToast} from '../base';
import {useSession} from '../../contexts/SessionContext';
import {useReport} from '../moderation/useReport';
import {colors, radii, sizes, spacing} from '../../theme';
import {Byline} from './Byline';
import {LinkedText} from './LinkedText';

// A comment's text starts under its author's name, and so does a reply.
const INDENT = 42;

/** A row of `threadRows`. The rows join into one card, which the first and last round off. */
export const CommentRow = ({
  comment,
  postAuthorId,
  isFirst,
  isLast,
  endsThread,
  isMarked,
  onReply,
  onRemove,
}) => {
  const {t} = useTranslation();
  const viewerId = useSession().user.id;
  const showMenu = useActionMenu();
  const confirm = useConfirm();
  const report = useReport();
  const toast = useToast();
  const isOwn = comment.authorId === viewerId;

  const remove = async () => {
    const confirmed = await confirm({
      title: t('feed.comments.deleteTitle'),
      message: t('feed.comments.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (confirmed) {
      await onRemove(comment.id).catch(toast.error);
    }
  };

  const actions = [
    (isOwn || postAuthorId === viewerId) && {
      label: t('feed.comments.delete'),
      icon: Trash,
      destructive: true,
      onPress: remove,
    },
    !isOwn && {
      label: t('feed.comments.report'),
      icon: Flag,
      onPress: () => report({commentId: comment.id}, comment.author),
    },
  ];

  return (
    <View
      testID={`comment-${comment.id}`}
      style={[
        styles.row,
        isFirst && styles.first,
        isLast && styles.last,
        !endsThread && styles.continued,
        isMarked && styles.marked,
      ]}>
      {comment.isOrphan && (
        <Text variant="small" tone="muted" style={styles.gone}>
          {t('feed.comments.gone')}
        </Text>
      )}
      <View style={comment.rootId ? styles.indented : styles.root}>
        <Byline isComment record={comment} onMenu={() => showMenu({actions})} />
        <View style={styles.indented}>
          {comment.answers && (
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {t('feed.comments.answers', {name: comment.answers.displayName})}
            </Text>
          )}
          <LinkedText
            text={comment.text}
            mentions={comment.mentions}
            full={isMarked}
          />
          {onReply ? (
            <Touchable
              label={t('feed.comments.replyTo', {
                name: comment.author.displayName,
              })}
              onPress={() => onReply(comment)}
              style={styles.reply}>
              <Text variant="label" tone="muted">
                {t('feed.comments.reply')}
              </Text>
            </Touchable>
          ) : (
            <View style={styles.noReply} />
          )}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  continued: {borderBottomWidth: 0},
  marked: {backgroundColor: colors.brandTint},
  root: {marginTop: spacing.sm},
  indented: {marginLeft: INDENT},
  gone: {paddingVertical: spacing.md},
  reply: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minWidth: sizes.touch,
  },
  noReply: {height: spacing.md},
});
