import {useTranslation} from 'react-i18next';
import {Banner, Button, HandleField, Text, useToast} from '..';
import {useInvitationForm} from '../../hooks/groups/useGroups';
import {errorMessage} from '../../i18n';
import {SheetFrame} from '../overlays/SheetFrame';

export const InviteSheet = ({groupId, answer, sheet}) => {
  const {t} = useTranslation();
  const toast = useToast();
  const {control, submit, isSubmitting, formError} = useInvitationForm(
    groupId,
    member => {
      answer(member);
      toast.show(t('groups.invite.done', {name: member.displayName}));
    },
  );

  return (
    <SheetFrame
      {...sheet}
      title={t('groups.invite.title')}
      footer={
        <>
          {formError && (
            <Banner tone="danger" message={errorMessage(formError)} />
          )}
          <Button
            title={t('groups.invite.confirm')}
            loading={isSubmitting}
            onPress={submit}
          />
        </>
      }>
      <Text tone="muted">{t('groups.invite.note')}</Text>
      <HandleField
        control={control}
        label={t('groups.invite.handle')}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
    </SheetFrame>
  );
};
