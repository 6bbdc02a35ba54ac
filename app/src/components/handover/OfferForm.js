import {OFFER_DAYS} from '@equestrian/rules';
import {useNavigation} from '@react-navigation/native';
import {useRef} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  EditorScreen,
  FieldFrame,
  haptics,
  Segments,
  Text,
  useLeaveGuard,
  useToast,
} from '../base';
import {useOfferForm} from '../../hooks/handover/useOffer';
import {ChoiceField} from '../horses/ChoiceField';
import {BuyerField} from './BuyerField';
import {ExtrasField, withExtras} from './ExtrasField';
import {HandoverContents} from './HandoverContents';

export const OfferForm = ({horse, available}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const scrollRef = useRef(null);
  const form = useOfferForm(horse.id, ({buyer}) => {
    release();
    navigation.goBack();
    haptics.success();
    toast.show(t('handover.offer.sent', {handle: buyer.handle}));
  });
  const release = useLeaveGuard(form.formState.isDirty);
  const choices = useWatch({control: form.control});
  const label = t('handover.offer.records');

  return (
    <EditorScreen
      scrollRef={scrollRef}
      form={form}
      title={t('handover.title')}
      submitTitle={t('handover.offer.submit')}>
      <View>
        <Text role="heading" variant="section">
          {t('handover.offer.heading', {name: horse.name})}
        </Text>
        <Text variant="small" tone="muted">
          {t('handover.offer.lead', {days: OFFER_DAYS})}
        </Text>
      </View>
      <BuyerField form={form} />
      {['goes', 'stays'].map(part => (
        <FieldFrame key={part} label={t(`handover.offer.${part}`)}>
          <Text tone="long">{t(`handover.offer.${part}Detail`)}</Text>
        </FieldFrame>
      ))}
      <ChoiceField
        control={form.control}
        name="includeRecords"
        label={label}
        aside={t('horses.editor.required')}
        scrollRef={scrollRef}>
        {field => (
          <Segments
            label={label}
            options={[
              {value: true, label: t('handover.offer.include')},
              {value: false, label: t('handover.offer.exclude')},
            ]}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      </ChoiceField>
      {choices.includeRecords && (
        <ExtrasField control={form.control} available={available} />
      )}
      <HandoverContents contents={withExtras(available, choices)} />
    </EditorScreen>
  );
};
