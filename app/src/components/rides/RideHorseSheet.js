import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useHorseChoice} from '../../hooks/rides/useHorseChoice';
import {useChangeRideHorse} from '../../hooks/rides/useRides';
import {errorMessage} from '../../i18n';
import {Banner, Button, Sheet} from '../base/index';
import {HorseChoice} from './HorseChoice';

/** Moves a saved ride to another horse, or to none. */
export const RideHorseSheet = ({visible, ride, onClose}) => {
  const {t} = useTranslation();
  const [pickedId, setPickedId] = useState();
  const horseId = pickedId === undefined ? ride.horseId : pickedId;
  const choice = useHorseChoice(horseId);
  const change = useChangeRideHorse(ride);
  const close = () => {
    setPickedId(undefined);
    change.reset();
    onClose();
  };

  return (
    <Sheet
      visible={visible}
      onClose={close}
      title={t('rides.saved.changeHorse')}
      footer={
        <Button
          title={t('common.save')}
          loading={change.isPending}
          onPress={() => change.mutate(horseId, {onSuccess: close})}
        />
      }>
      <HorseChoice choice={choice} onChoose={setPickedId} />
      {change.error && (
        <Banner tone="danger" message={errorMessage(change.error)} />
      )}
    </Sheet>
  );
};
