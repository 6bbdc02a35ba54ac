import {TEXT_LIMITS} from '@equestrian/rules';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {InputBar, useLeaveGuard} from '../base';

export const CommentBar = ({form, inputRef}) => {
  const {t} = useTranslation();
  const {field, fieldState} = useController({
    control: form.control,
    name: 'text',
  });
  useLeaveGuard(field.value.trim() !== '', {
    title: t('feed.comments.leaveTitle'),
    message: t('feed.comments.leaveMessage'),
  });

  return (
    <InputBar
      ref={inputRef}
      label={t('feed.comments.write')}
      value={field.value}
      onChangeText={field.onChange}
      limit={TEXT_LIMITS.comment}
      error={fieldState.error?.message ?? form.formError}
      sending={form.isSubmitting}
      onSend={form.submit}
    />
  );
};
