import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, FormScreen, ModalHeader, Text, useToast} from '../base';
import {useWithdrawOffer} from '../../hooks/handover/useOffer';
import {formatDate} from '../../i18n';
import {PersonRow} from '../profile/PersonRow';
import {HandoverContents} from './HandoverContents';

export const OpenOffer = ({horse, offer}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const {buyer, expiresAt, includeRecords, contents} = offer;
  const withdrawal = useWithdrawOffer(horse.id, {
    onSuccess() {
      navigation.goBack();
      toast.show(t('handover.open.cancelled'));
    },
    onError: error => toast.error(error),
  });

  return (
    <FormScreen
      header={<ModalHeader title={t('handover.title')} />}
      footer={
        <Button
          variant="danger"
          title={t('handover.open.cancel')}
          loading={withdrawal.isPending}
          onPress={() => withdrawal.mutate()}
        />
      }>
      <View>
        <Text role="heading" variant="section">
          {t('handover.open.heading', {name: horse.name})}
        </Text>
        <PersonRow
          person={buyer}
          subtitle={t('handover.open.until', {
            handle: buyer.handle,
            date: formatDate(expiresAt),
          })}
          onPress={null}
        />
      </View>
      <Text tone="long">
        {t(
          includeRecords ? 'handover.open.included' : 'handover.open.excluded',
        )}
      </Text>
      {includeRecords && <HandoverContents contents={contents} />}
    </FormScreen>
  );
};
