import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  QueryState,
  Screen,
  ScreenHeader,
  ScrollArea,
  Text,
  useConfirm,
  useToast,
} from '../../components/base';
import {RideHorseSheet} from '../../components/rides/RideHorseSheet';
import {SavedRideCard} from '../../components/rides/SavedRideCard';
import {useHasKeptHorses} from '../../hooks/horses/useKeptHorses';
import {useDeleteRide, useRide} from '../../hooks/rides/useRides';
import {useKeeper} from '../../hooks/sharers/useKeeper';

export const SavedRideScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const query = useRide(route.params.rideId);
  const {isSharer} = useKeeper(query.data?.horseId);
  const knowsWhoSees = useHasKeptHorses();
  const deletion = useDeleteRide();
  const [changingHorse, setChangingHorse] = useState(false);

  const onDelete = async () => {
    const confirmed = await confirm({
      title: t('rides.delete.title'),
      message: t('rides.delete.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (confirmed) {
      deletion.mutate(query.data, {
        onSuccess: () => navigation.goBack(),
        onError: error => toast.error(error),
      });
    }
  };

  return (
    <Screen>
      <ScreenHeader back title={t('rides.saved.title')} />
      <QueryState inset query={query}>
        {ride => (
          <ScrollArea>
            <SavedRideCard ride={ride} />
            {knowsWhoSees && (
              <Text centred variant="small" tone="muted">
                {t(isSharer ? 'rides.saved.shared' : 'rides.saved.private')}
              </Text>
            )}
            <Button
              variant="quiet"
              title={t('rides.saved.changeHorse')}
              onPress={() => setChangingHorse(true)}
            />
            <Button
              variant="danger"
              title={t('rides.delete.action')}
              loading={deletion.isPending}
              onPress={onDelete}
            />
            <RideHorseSheet
              visible={changingHorse}
              ride={ride}
              onClose={() => setChangingHorse(false)}
            />
          </ScrollArea>
        )}
      </QueryState>
    </Screen>
  );
};
