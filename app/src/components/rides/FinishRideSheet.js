import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useHorseChoice} from '../../hooks/rides/useHorseChoice';
import {
  distanceFigure,
  timeFigure,
  averageSpeedFigure,
} from '../../logic/rides/format';
import {Button, haptics, Sheet, useToast} from '../base/index';
import {Figures} from './Figures';
import {HorseChoice} from './HorseChoice';
import {useConfirmDiscard} from './useConfirmDiscard';

/** Saves the stopped ride to a horse, or discards it. Closing leaves it paused. */
export const FinishRideSheet = ({visible, recorder, onClose}) => {
  const {t} = useTranslation();
  const toast = useToast();
  const confirmDiscard = useConfirmDiscard();
  const choice = useHorseChoice(recorder.horseId);

  const finish = useMutation({
    mutationFn: action => action(),
    onSuccess: onClose,
    onError: () => toast.error(t('rides.finish.failed')),
  });
  const save = async () => {
    await recorder.save(choice.chosen);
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
      <HorseChoice choice={choice} onChoose={recorder.chooseHorse} />
    </Sheet>
  );
};
