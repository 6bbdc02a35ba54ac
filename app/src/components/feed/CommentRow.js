import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text, useActionMenu, useConfirm, useToast} from '../base';
import {useSession} from '../../contexts/SessionContext';
import {useReport} from '../moderation/useReport';
import {colors, radii, spacing} from '../../theme';
import {Byline} from './Byline';

/** The rows of a thread join into one card, which the first and last round off. */
export const CommentRow = ({
  comment,
  postAuthorId,
  isFirst,
  isLast,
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
      onPress: () => report({commentId: comment.id}),
    },
  ];

  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      <Byline isComment record={comment} onMenu={() => showMenu({actions})} />
      <Text selectable tone="long" style={styles.text}>
        {comment.text}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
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
  text: {marginLeft: 42},
});
