import {useNavigation} from '@react-navigation/native';

/** A horse that you keep opens on its calendar, and another's on its public page. */
export function useOpenHorse() {
  const navigation = useNavigation();
  return ({id, canKeep}) =>
    navigation.push(canKeep ? 'HorseDetail' : 'Horse', {
      horseId: id,
    });
}
