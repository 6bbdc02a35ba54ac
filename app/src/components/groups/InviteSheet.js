import {useTranslation} from 'react-i18next';
import {HandleField, SubmitButton, Text, useToast} from '../base';
import {useInvitationForm} from '../../hooks/groups/useGroups';
import {SheetFrame} from '../base/overlays/SheetFrame';

export const InviteSheet = ({groupId, answer, sheet}) => {
  const {t} = useTranslation();
  const toast = useToast();
  const form = useInvitationForm(groupId, member => {
    answer(member);
    toast.show(t('groups.invite.done', {name: member.displayName}));
  });

  return (
    <SheetFrame
      {...sheet}
      title={t('groups.invite.title')}
      footer={<SubmitButton form={form} title={t('groups.invite.confirm')} />}>
      <Text tone="muted">{t('groups.invite.note')}</Text>
      <HandleField
        control={form.control}
        label={t('groups.invite.handle')}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </SheetFrame>
  );
};
