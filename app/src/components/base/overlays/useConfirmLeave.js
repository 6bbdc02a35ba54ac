import {useTranslation} from 'react-i18next';
import {useConfirm} from './useConfirm';

/** Asks "Discard your changes?". Pass any of `confirm`'s options to reword it. */
export function useConfirmLeave() {
  const {t} = useTranslation();
  const confirm = useConfirm();
  return wording =>
    confirm({
      title: t('common.leave.title'),
      message: t('common.leave.message'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.leave.stay'),
      destructive: true,
      ...wording,
    });
}
