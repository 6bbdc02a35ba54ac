import {decodeTrace} from '@equestrian/rules';
import Timer from 'lucide-react-native/icons/timer';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatDateAndTime} from '../../i18n';
import {
  averageSpeedFigure,
  distanceFigure,
  timeFigure,
} from '../../logic/rides/format';
import {EmptyState, Text} from '../base/index';
import {Figures} from './Figures';
import {RideCard} from './RideCard';
import {RideMap} from './RideMap';

export const SavedRideCard = ({ride}) => {
  const {t} = useTranslation();
  const lines = useMemo(() => decodeTrace(ride.trace), [ride.trace]);
  return (
    <RideCard
      map={
        lines.length > 0 ? (
          <RideMap interactive lines={lines} />
        ) : (
          <EmptyState
            compact
            icon={Timer}
            title={t('rides.noRoute.title')}
            message={t('rides.noRoute.message')}
          />
        )
      }>
      <View>
        <Text variant="chip" tone="muted">
          {formatDateAndTime(ride.startedAt)}
        </Text>
        <Text role="heading" variant="heading">
          {ride.horseName ?? t('rides.finish.noHorse')}
        </Text>
      </View>
      <Figures
        columns={2}
        figures={{
          distance: distanceFigure(ride.distanceM),
          time: timeFigure(ride.durationSec),
          averageSpeed: averageSpeedFigure(ride),
          movingTime: timeFigure(ride.movingSec),
        }}
      />
    </RideCard>
  );
};
