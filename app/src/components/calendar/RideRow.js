import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {formatTime} from '../../i18n';
import {distanceFigure} from '../../logic/rides/format';
import {joinFacts} from '../horses/horseFacts';
import {CalendarRow} from './CalendarRow';
import {KIND_COLORS} from './kinds';
import {durationText, kindName} from './wording';

export const RideRow = ({entry: {ride}, rows, ...dated}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {value, unit} = distanceFigure(ride.distanceM);
  const open = () =>
    ride.isQueued
      ? navigation.navigate('RideTab')
      : navigation.push('SavedRide', {rideId: ride.id});

  return (
    <CalendarRow
      {...dated}
      title={kindName('ride')}
      about={rows.nameHorses && ride.horseName}
      subtitle={joinFacts([
        formatTime(ride.startedAt),
        ride.distanceM > 0 && `${value} ${unit}`,
        durationText(Math.ceil(ride.durationSec / 60)),
        ride.isQueued && t('rides.queued.waiting'),
        ride.rider && t('sharers.riddenBy', {name: ride.rider.displayName}),
      ])}
      color={KIND_COLORS.ride}
      onPress={ride.rider ? undefined : open}
    />
  );
};
