import {PACK_SIZES, UNDO_SALE_MINUTES} from '@equestrian/rules';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FieldFrame, Segments, SubmitButton, Text} from '../base';
import {useSaleForm} from '../../hooks/credits/useSelling';
import {creditsText} from '../../logic/credits/wording';
import {SheetFrame} from '../base/overlays/SheetFrame';

const SIZES = PACK_SIZES.map(value => ({value, label: String(value)}));

/** Records a sale to `buyer`, and answers with it. */
export const SaleSheet = ({buyer, answer, sheet}) => {
  const {t} = useTranslation();
  const form = useSaleForm(answer, buyer.handle);
  const {field: size} = useController({control: form.control, name: 'credits'});
  const formError = form.formError ?? form.formState.errors.handle?.message;

  return (
    <SheetFrame
      {...sheet}
      overline={t('credits.sales.record')}
      title={buyer.displayName}
      footer={
        <SubmitButton
          form={{...form, formError}}
          title={t('credits.sales.confirm', {credits: creditsText(size.value)})}
        />
      }>
      <Text tone="muted">
        {t('credits.sales.note', {
          handle: buyer.handle,
          minutes: UNDO_SALE_MINUTES,
        })}
      </Text>
      <FieldFrame label={t('credits.sales.pack')}>
        <Segments
          label={t('credits.sales.pack')}
          options={SIZES}
          value={size.value}
          onChange={size.onChange}
        />
      </FieldFrame>
    </SheetFrame>
  );
};
