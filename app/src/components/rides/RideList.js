import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useRides} from '../../hooks/rides/useRides';
import {useOutbox} from '../../hooks/useOutbox';
import {formatNumber} from '../../i18n';
import {distanceFigure, hoursFigure} from '../../logic/rides/format';
import {spacing} from '../../theme';
import {Card, EmptyState, PagedList} from '../base/index';
import {Figures} from './Figures';
import {QueuedRide} from './QueuedRide';
import {RideSummary} from './RideSummary';

/**
 * One horse's rides, or all of yours: those waiting to sync, the totals, then
 * the rest. It scrolls by itself, under `header`.
 */
export const RideList = ({horseId, header, emptyAction}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const rides = useRides(horseId);
  const queued = useOutbox('ride')
    .items.filter(({payload}) => !horseId || payload.horseId === horseId)
    .reverse();

  const renderRide = ({item}) => (
    // A sharer's ride has no more to show than its row.
    <Card
      onPress={
        item.rider
          ? undefined
          : () => navigation.push('SavedRide', {rideId: item.id})
      }>
      <RideSummary ride={item} showHorse={!horseId} />
    </Card>
  );

  return (
    <PagedList
      compact
      query={rides}
      renderItem={renderRide}
      header={
        <View style={styles.header}>
          {header}
          {queued.map(item => (
            <QueuedRide key={item.id} item={item} showHorse={!horseId} />
          ))}
          {rides.totals?.count > 0 && <Totals {...rides.totals} />}
        </View>
      }
      empty={
        queued.length > 0 ? null : (
          <EmptyState
            compact
            title={t('rides.list.empty')}
            message={t('rides.list.emptyMessage')}
            action={emptyAction}
          />
        )
      }
    />
  );
};

const Totals = ({count, distanceM, durationSec}) => (
  <View style={styles.totals}>
    <Figures
      variant="heading"
      figures={{
        count: {value: formatNumber(count)},
        distance: distanceFigure(distanceM),
        time: hoursFigure(durationSec),
      }}
    />
  </View>
);

const styles = StyleSheet.create({
  header: {gap: spacing.md, paddingBottom: spacing.md},
  totals: {paddingHorizontal: spacing.lg},
});
