import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button, haptics, useToast} from '../base';
import {useInvitationReplies} from '../../hooks/sharers/useSharers';

/** Accept and Decline, for the notice of an invitation. */
export const InvitationReplies = ({notice}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const {accept, decline} = useInvitationReplies(notice);
  const horse = notice.horse.name;

  const open = ({id}) => {
    haptics.success();
    navigation.push('HorseDetail', {horseId: id});
  };

  return (
    <>
      <Button
        small
        title={t('sharers.accept.title')}
        label={t('sharers.accept.label', {horse})}
        loading={accept.isPending}
        disabled={decline.isPending}
        onPress={() => accept.mutateAsync().then(open, toast.error)}
      />
      <Button
        small
        variant="white"
        title={t('sharers.decline.title')}
        label={t('sharers.decline.label', {horse})}
        loading={decline.isPending}
        disabled={accept.isPending}
        onPress={decline.start}
      />
    </>
  );
};
