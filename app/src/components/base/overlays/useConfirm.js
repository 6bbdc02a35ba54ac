import {useTranslation} from 'react-i18next';
import {Button} from '../Button';
import {Text} from '../Text';
import {SheetFrame} from './SheetFrame';
import {showDialog} from './store';

const confirm = async options =>
  (await showDialog(ConfirmDialog, options)) ?? false;

/**
 * `confirm({title, message, confirmLabel, cancelLabel, destructive})` resolves
 * to true or false, or to the `value` of one of its `alternatives`, each
 * `{label, value}`.
 */
export const useConfirm = () => confirm;

const ConfirmDialog = ({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  alternatives = [],
  answer,
  sheet,
}) => {
  const {t} = useTranslation();
  return (
    <SheetFrame
      {...sheet}
      title={title}
      footer={
        <>
          {alternatives.map(({label, value}) => (
            <Button
              key={label}
              variant="white"
              title={label}
              onPress={() => answer(value)}
            />
          ))}
          <Button
            variant={destructive ? 'danger' : 'blue'}
            title={confirmLabel}
            onPress={() => answer(true)}
          />
          <Button
            variant="quiet"
            title={cancelLabel ?? t('common.cancel')}
            onPress={sheet.onClose}
          />
        </>
      }>
      {Boolean(message) && <Text tone="long">{message}</Text>}
    </SheetFrame>
  );
};
