import {isPastHorse} from '@equestrian/rules';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useOwnHorses} from '../../hooks/horses/useHorses';
import {
  distanceFigure,
  timeFigure,
  averageSpeedFigure,
} from '../../logic/rides/format';
import {HorseChip} from '../horses/HorseChip';
import {
  Banner,
  Button,
  Chip,
  ChipRow,
  FieldFrame,
  haptics,
  Sheet,
  useToast,
} from '../base/index';
import {Figures} from './Figures';
import {useConfirmDiscard} from './useConfirmDiscard';

/** Saves the stopped ride to a horse, or discards it. Closing leaves it paused. */
export const FinishRideSheet = ({visible, recorder, onClose}) => {
  const {t} = useTranslation();
  const toast = useToast();
  const confirmDiscard = useConfirmDiscard();
  const ownHorses = useOwnHorses();
  const horses = (ownHorses.data ?? []).filter(horse => !isPastHorse(horse));
  const [chosenId, setChosenId] = useState();
  // Until the rider chooses, the first horse is the likeliest.
  const chosen =
    chosenId === undefined
      ? horses[0]
      : horses.find(horse => horse.id === chosenId);

  const finish = useMutation({
    mutationFn: action => action(),
    onSuccess: onClose,
    onError: () => toast.error(t('rides.finish.failed')),
  });
  const save = async () => {
    await recorder.save(chosen);
    haptics.success();
    toast.show(t('rides.finish.saved'));
  };
  const onDiscard = async () =>
    (await confirmDiscard()) && finish.mutate(recorder.discard);

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('rides.finish.title')}
      footer={
        <>
          <Button
            title={t('common.save')}
            loading={finish.isPending}
            onPress={() => finish.mutate(save)}
          />
          <Button
            variant="plain"
            tone="danger"
            title={t('common.discard')}
            disabled={finish.isPending}
            onPress={onDiscard}
          />
        </>
      }>
      <Figures
        variant="heading"
        figures={{
          time: timeFigure(recorder.elapsedMs / 1000),
          distance: distanceFigure(recorder.totals.distanceM),
          averageSpeed: averageSpeedFigure(recorder.totals),
        }}
      />
      <FieldFrame label={t('rides.finish.horse')}>
        <ChipRow wrap role="radiogroup" aria-label={t('rides.finish.horse')}>
          {horses.map(horse => (
            <HorseChip
              key={horse.id}
              horse={horse}
              selected={horse === chosen}
              onPress={() => setChosenId(horse.id)}
            />
          ))}
          <Chip
            title={t('rides.finish.noHorse')}
            selected={!chosen}
            onPress={() => setChosenId(null)}
          />
        </ChipRow>
      </FieldFrame>
      {!ownHorses.data && (
        <Banner
          message={t('rides.finish.horsesMissing')}
          action={{
            title: t('common.retry'),
            onPress: () => ownHorses.refetch(),
          }}
        />
      )}
    </Sheet>
  );
};
