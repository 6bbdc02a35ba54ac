import {useTranslation} from 'react-i18next';
import {useConfirm} from '../base/index';

/** Asks before a ride that exists only on this phone is thrown away. */
export function useConfirmDiscard() {
  const {t} = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('rides.discard.title'),
      message: t('rides.discard.message'),
      confirmLabel: t('rides.discard.confirm'),
      cancelLabel: t('rides.discard.keep'),
      destructive: true,
    });
}
