import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useRecorder} from '../../hooks/rides/useRecorder';
import {RideList} from './RideList';

/** A horse's Rides tab: a list that scrolls by itself, with an optional `header`. */
export const HorseRides = ({horseId, header}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {chooseHorse} = useRecorder({live: false});
  const record = () => {
    chooseHorse(horseId);
    navigation.navigate('RideTab', {screen: 'Ride', pop: true});
  };
  return (
    <RideList
      horseId={horseId}
      header={header}
      emptyAction={{
        title: t('rides.list.record'),
        onPress: record,
      }}
    />
  );
};
