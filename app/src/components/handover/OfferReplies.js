import {DECLINE_DAYS} from '@equestrian/rules';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button, haptics, useConfirm, useToast} from '../base';
import {useOfferReplies} from '../../hooks/handover/useOffer';

/** Accept and Decline, for the notice of an offer. */
export const OfferReplies = ({notice}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const {accept, decline} = useOfferReplies(notice);
  const {name} = notice.horse;

  const isConfirmed = reply =>
    confirm({
      title: t(`handover.reply.${reply}Title`, {name}),
      message: t(`handover.reply.${reply}Message`, {days: DECLINE_DAYS}),
      confirmLabel: t(`handover.reply.${reply}`),
      destructive: reply === 'decline',
    });

  const onAccept = async () => {
    if (await isConfirmed('accept')) {
      const {id} = await accept.mutateAsync();
      haptics.success();
      toast.show(t('handover.reply.accepted', {name}));
      navigation.push('HorseDetail', {horseId: id});
    }
  };

  const onDecline = async () => {
    if (await isConfirmed('decline')) {
      await decline.mutateAsync();
    }
  };

  return (
    <>
      <Button
        small
        title={t('handover.reply.accept')}
        label={t('handover.reply.acceptLabel', {name})}
        loading={accept.isPending}
        disabled={decline.isPending}
        onPress={() => onAccept().catch(toast.error)}
      />
      <Button
        small
        variant="white"
        title={t('handover.reply.decline')}
        label={t('handover.reply.declineLabel', {name})}
        loading={decline.isPending}
        disabled={accept.isPending}
        onPress={() => onDecline().catch(toast.error)}
      />
    </>
  );
};
