import {
  CALL_YOUR_VET,
  TEXT_LIMITS,
  VET_DISCLAIMER,
  soundsUrgent,
} from '@equestrian/rules';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import X from 'lucide-react-native/icons/x';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Banner,
  IconButton,
  InputBar,
  ListRow,
  OfflineBanner,
  Photo,
  Text,
  useLeaveGuard,
} from '../base';
import {useTypedQuestion} from '../../hooks/advisers/useQuestion';
import {useReadsXrays} from '../../hooks/advisers/useReadsXrays';
import {usePhotoPicker} from '../../hooks/usePhotoPicker';
import {translateMessage} from '../../i18n';
import {radii} from '../../theme';
import {DailyLimit} from './DailyLimit';
import {PlanWishesSheet} from './PlanWishesSheet';

const CONTROL = 48;

/** `question` is what `useQuestion` gives. */
export const ChatComposer = ({
  adviser,
  question: asked,
  messages = [],
  wishes,
  ready,
}) => {
  const {t} = useTranslation();
  const question = useTypedQuestion(asked);
  const pickPhotos = usePhotoPicker();
  const isVet = adviser === 'vet';
  const readsXrays = useReadsXrays(isVet);
  const lastAsked = messages.findLast(({role}) => role === 'user')?.text ?? '';
  const wasUrgent = useMemo(() => soundsUrgent(lastAsked), [lastAsked]);
  useLeaveGuard(question.unsent, {
    title: t('advisers.chat.leaveTitle'),
    message: t('advisers.chat.leaveMessage'),
  });

  const attach = async () => {
    const [file] = await pickPhotos({
      purpose: 'xray',
      onError: question.showError,
    });
    if (file) {
      question.setImage(file);
    }
  };

  return (
    <>
      {(wasUrgent || soundsUrgent(question.text)) && (
        <Banner
          tone="danger"
          icon={PhoneCall}
          title={translateMessage(CALL_YOUR_VET)}
        />
      )}
      {question.limitReached && <DailyLimit />}
      {!question.error && (
        <OfflineBanner message={t('advisers.chat.offline')} />
      )}
      {wishes && <PlanWishesSheet wishes={wishes} />}
      {question.image && readsXrays === false && (
        <Banner message={t('advisers.xray.unreadable')} />
      )}
      {question.image && (
        <Attachment
          image={question.image}
          onRemove={() => question.setImage(null)}
        />
      )}
      <InputBar
        label={t(`advisers.${adviser}.prompt`)}
        value={question.text}
        onChangeText={question.setText}
        readOnly={question.sending}
        limit={TEXT_LIMITS.adviserMessage}
        error={question.error}
        canSend={ready && Boolean(question.text.trim() || question.image)}
        sending={question.sending}
        onSend={question.send}
        leading={
          isVet && (
            <IconButton
              icon={ImagePlus}
              size={CONTROL}
              label={t('advisers.xray.attach')}
              disabled={question.sending}
              onPress={attach}
            />
          )
        }
      />
      {isVet && (
        <Text centred variant="captionStrong" tone="muted">
          {translateMessage(VET_DISCLAIMER)}
        </Text>
      )}
    </>
  );
};

const Attachment = ({image, onRemove}) => {
  const {t} = useTranslation();
  return (
    <ListRow
      leading={<Photo photo={image} style={styles.thumbnail} />}
      title={t('advisers.xray.attached')}
      subtitle={t('advisers.xray.private')}
      action={
        <IconButton
          icon={X}
          label={t('advisers.xray.remove')}
          onPress={onRemove}
        />
      }
      style={styles.attachment}
    />
  );
};

const styles = StyleSheet.create({
  attachment: {paddingHorizontal: 0},
  thumbnail: {width: CONTROL, height: CONTROL, borderRadius: radii.row},
});
