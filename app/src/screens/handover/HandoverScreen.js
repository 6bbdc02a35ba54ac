import {useTranslation} from 'react-i18next';
import {WaitingEditor} from '../../components/base';
import {OfferForm} from '../../components/handover/OfferForm';
import {OpenOffer} from '../../components/handover/OpenOffer';
import {useHandover} from '../../hooks/handover/useOffer';
import {useHorse} from '../../hooks/horses/useHorses';

/** Offers a horse to a new owner, or shows the offer that is open. */
export const HandoverScreen = ({route}) => {
  const {t} = useTranslation();
  const {horseId} = route.params;
  const horse = useHorse(horseId);
  const handover = useHandover(horseId);

  const refetch = () => [horse, handover].forEach(query => query.refetch());

  if (!horse.data || !handover.data) {
    return (
      <WaitingEditor
        title={t('handover.title')}
        query={{...(horse.data ? handover : horse), refetch}}
      />
    );
  }
  const {offer, available} = handover.data;
  return offer ? (
    <OpenOffer horse={horse.data} offer={offer} />
  ) : (
    <OfferForm horse={horse.data} available={available} />
  );
};
