import {isPastHorse} from '@equestrian/rules';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryState, Screen, ScreenHeader} from '../../components/base';
import {HorseFinder} from '../../components/horses/HorseFinder';
import {useFormerHorses} from '../../hooks/handover/useFormerHorses';
import {useUserHorses} from '../../hooks/horses/useHorses';
import {useOpenHorse} from '../../hooks/profile/useOpenHorse';
import {useUser} from '../../hooks/profile/useUser';

/** All of an account's horses, or with `past` only the sold, deceased and handed over. */
export const ProfileHorsesScreen = ({route}) => {
  const {t} = useTranslation();
  const {userId, past} = route.params;
  const {data: owner} = useUser(userId);
  const query = useUserHorses(userId);
  const former = useFormerHorses(userId).data?.items;
  const openHorse = useOpenHorse();
  const horses = useMemo(
    () =>
      query.data && [
        ...(past ? query.data.filter(isPastHorse) : query.data),
        ...(former ?? []),
      ],
    [past, query.data, former],
  );

  return (
    <Screen surface="white">
      <ScreenHeader
        back
        title={t(past ? 'profile.horses.past' : 'profile.horses.all')}
        count={horses?.length}
        subtitle={owner?.displayName}
      />
      <QueryState query={query} inset>
        <HorseFinder horses={horses} onChoose={openHorse} />
      </QueryState>
    </Screen>
  );
};
