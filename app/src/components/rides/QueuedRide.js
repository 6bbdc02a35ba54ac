import Clock from 'lucide-react-native/icons/clock';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useOutbox} from '../../hooks/useOutbox';
import {errorMessage} from '../../i18n';
import {spacing} from '../../theme';
import {Badge, Button, Card, Text} from '../base/index';
import {RideSummary} from './RideSummary';
import {useConfirmDiscard} from './useConfirmDiscard';

/** A ride that the server does not have yet; `item` is the outbox's. */
export const QueuedRide = ({item, showHorse}) => {
  const {t} = useTranslation();
  const {retry, discard} = useOutbox('ride');
  const confirmDiscard = useConfirmDiscard();
  const {id, payload, status, error} = item;

  const onDiscard = async () => (await confirmDiscard()) && discard(id);

  return (
    <Card dashed style={styles.card}>
      <Badge
        icon={Clock}
        tone={error ? 'danger' : 'warning'}
        title={t(`rides.queued.${status}`)}
        style={styles.badge}
      />
      <RideSummary ride={payload} showHorse={showHorse} />
      <Text variant="small" tone={error ? 'danger' : 'muted'}>
        {error ? errorMessage(error) : t('rides.queued.safe')}
      </Text>
      <View style={styles.actions}>
        <Button
          small
          variant="plain"
          tone="danger"
          title={t('common.discard')}
          disabled={status === 'sending'}
          onPress={onDiscard}
        />
        <Button
          small
          variant="quiet"
          title={t('common.retry')}
          loading={status === 'sending'}
          onPress={() => retry(id)}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  badge: {alignSelf: 'flex-start'},
  actions: {flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.xl},
});
