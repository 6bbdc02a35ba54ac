import {isPastHorse, PAST_STATUSES} from '@equestrian/rules';
import {useTranslation} from 'react-i18next';
import {Button, useConfirm, useToast} from '../base';
import {useDeleteHorse} from '../../hooks/horses/useHorseChanges';

// In large text, a longer name in the title would leave the message no room.
const LONG_NAME = 20;

/** Says what goes and what stays, and offers `onMarkAs('sold' or 'deceased')` instead. */
export const DeleteHorseButton = ({horse, onMarkAs, onDeleted}) => {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const {name} = horse;
  const deletion = useDeleteHorse({
    onDeleted() {
      onDeleted();
      toast.show(t('horses.delete.done', {name}));
    },
    onError: error => toast.error(error),
  });

  const ask = async () => {
    const statuses = isPastHorse(horse) ? [] : PAST_STATUSES;
    const answer = await confirm({
      title: t(
        name.length > LONG_NAME
          ? 'horses.delete.shortTitle'
          : 'horses.delete.title',
        {name},
      ),
      message:
        t('horses.delete.message') +
        (statuses.length > 0 ? t('horses.delete.orPast') : ''),
      alternatives: statuses.map(value => ({
        value,
        label: t(`horses.delete.${value}`),
      })),
      confirmLabel: t('horses.delete.confirm'),
      destructive: true,
    });
    if (answer === true) {
      deletion.mutate(horse);
    } else if (answer) {
      onMarkAs(answer);
    }
  };

  return (
    <Button
      variant="danger"
      title={t('horses.delete.action')}
      loading={deletion.isPending}
      onPress={ask}
    />
  );
};
