import {CARE_CARD_LIMITS, CARE_TOPICS} from '@equestrian/rules';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  EditorScreen,
  FormField,
  Text,
  useLeaveGuard,
  useToast,
  WaitingEditor,
} from '../../components/base';
import {ContactFields} from '../../components/records/ContactFields';
import {
  useCareCardForm,
  useLatestCareCard,
} from '../../hooks/records/useCareCard';

export const CareCardEditorScreen = ({route}) => {
  const {t} = useTranslation();
  const {horseId} = route.params;
  // Saving replaces the whole card, so it never starts from the phone's copy.
  const query = useLatestCareCard(horseId);
  return query.data ? (
    <CareCardForm horseId={horseId} card={query.data} />
  ) : (
    <WaitingEditor title={t('records.card.title')} query={query} />
  );
};

const CareCardForm = ({horseId, card}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const form = useCareCardForm(horseId, card, () => {
    release();
    navigation.goBack();
    toast.show(t('records.card.saved'));
  });
  const release = useLeaveGuard(form.formState.isDirty);

  return (
    <EditorScreen
      form={form}
      title={t('records.card.title')}
      submitTitle={t('common.save')}>
      <Text variant="small" tone="muted">
        {t('records.card.readers')}
      </Text>
      {CARE_TOPICS.map(topic => (
        <FormField
          key={topic}
          multiline
          control={form.control}
          name={topic}
          label={t(`records.card.${topic}`)}
          placeholder={t(`records.card.${topic}Example`)}
          limit={CARE_CARD_LIMITS.text}
        />
      ))}
      <ContactFields control={form.control} horseId={horseId} />
    </EditorScreen>
  );
};
