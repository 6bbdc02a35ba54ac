import {TEXT_LIMITS} from '@equestrian/rules';
import X from 'lucide-react-native/icons/x';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton, InputBar, Text, useLeaveGuard} from '../base';
import {useMentions} from '../../hooks/compose/useMentions';
import {spacing} from '../../theme';
import {MentionChoices} from '../compose/MentionChoices';

export const CommentBar = ({form, replyingTo, onCancelReply}) => {
  const {t} = useTranslation();
  const {field, fieldState} = useController({
    control: form.control,
    name: 'text',
  });
  const mentions = useMentions(form);
  useLeaveGuard(field.value.trim() !== '', {
    title: t('feed.comments.leaveTitle'),
    message: t('feed.comments.leaveMessage'),
  });

  return (
    <>
      <MentionChoices mentions={mentions} />
      {replyingTo && (
        <View style={styles.replying}>
          <Text
            variant="label"
            tone="muted"
            numberOfLines={1}
            style={styles.name}>
            {t('feed.comments.replying', {name: replyingTo.author.displayName})}
          </Text>
          <IconButton
            variant="plain"
            icon={X}
            label={t('feed.comments.cancelReply')}
            onPress={onCancelReply}
          />
        </View>
      )}
      <InputBar
        ref={field.ref}
        label={t(
          replyingTo ? 'feed.comments.writeReply' : 'feed.comments.write',
        )}
        value={field.value}
        onChangeText={field.onChange}
        onSelectionChange={mentions.onSelectionChange}
        limit={TEXT_LIMITS.comment}
        error={fieldState.error?.message ?? form.formError}
        sending={form.isSubmitting}
        onSend={form.submit}
      />
    </>
  );
};

const styles = StyleSheet.create({
  replying: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.sm,
    paddingLeft: spacing.lg,
  },
  name: {flex: 1},
});
