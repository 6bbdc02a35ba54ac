import {useTranslation} from 'react-i18next';
import {Screen, ScreenHeader, SectionTitle} from '../../components/base';
import {LiveRideCard} from '../../components/rides/LiveRideCard';
import {RideList} from '../../components/rides/RideList';

export const RideScreen = () => {
  const {t} = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('common.tabs.Ride')} />
      <RideList
        header={
          <>
            <LiveRideCard />
            <SectionTitle title={t('rides.list.title')} />
          </>
        }
      />
    </Screen>
  );
};
