import {useTranslation} from 'react-i18next';
import {Button} from '../base';
import {useUndoSale} from '../../hooks/credits/useSelling';
import {useMinute} from '../../hooks/feed/useMinute';
import {nameOf, paymentText} from '../../logic/credits/wording';
import {LedgerRow} from './LedgerRow';

export const SaleRow = ({sale, divided}) => {
  const {t} = useTranslation();
  return (
    <LedgerRow
      entry={sale}
      title={nameOf(sale.buyer)}
      detail={sale.undoesId ? t('credits.undo.entry') : paymentText(sale)}
      divided={divided}
      action={sale.undoableUntil && <UndoButton key={sale.id} sale={sale} />}
    />
  );
};

const UndoButton = ({sale}) => {
  const {t} = useTranslation();
  const {start, isPending} = useUndoSale();
  useMinute();
  return (
    new Date(sale.undoableUntil) > Date.now() && (
      <Button
        small
        variant="white"
        title={t('credits.undo.action')}
        label={t('credits.undo.label', {name: nameOf(sale.buyer)})}
        loading={isPending}
        onPress={() => start(sale)}
      />
    )
  );
};
