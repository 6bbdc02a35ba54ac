import {useTranslation} from 'react-i18next';
import {QueryState, Screen, ScreenHeader} from '../../components/base';
import {SharerList} from '../../components/sharers/SharerList';
import {useHorse} from '../../hooks/horses/useHorses';
import {useLeaveUnlessKept} from '../../hooks/horses/useLeaveUnlessKept';

export const SharersScreen = ({route}) => {
  const {t} = useTranslation();
  const query = useHorse(route.params.horseId);
  useLeaveUnlessKept(query);

  return (
    <Screen surface="white">
      <ScreenHeader
        back
        title={t('sharers.title')}
        subtitle={query.data?.name}
      />
      <QueryState query={query} inset>
        {horse => <SharerList horse={horse} />}
      </QueryState>
    </Screen>
  );
};
