import {useNavigation} from '@react-navigation/native';
import {useSession} from '../../contexts/SessionContext';

/** Your own horse opens on its calendar, and another's on its public page. */
export function useOpenHorse() {
  const navigation = useNavigation();
  const viewerId = useSession().user.id;
  return ({id, ownerId}) =>
    navigation.push(ownerId === viewerId ? 'HorseDetail' : 'Horse', {
      horseId: id,
    });
}
