import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from './overlays/useConfirm';

/**
 * Asks before a screen with unsaved changes is left; `wording` overrides the
 * question. After saving, call the returned function, then navigate.
 */
export function useLeaveGuard(dirty, wording) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const released = useRef(false);

  usePreventRemove(dirty, async ({data}) => {
    const mayLeave =
      released.current ||
      (await confirm({
        title: t('common.leave.title'),
        message: t('common.leave.message'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.leave.stay'),
        destructive: true,
        ...wording,
      }));
    if (mayLeave) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    released.current = true;
  }, []);
}
