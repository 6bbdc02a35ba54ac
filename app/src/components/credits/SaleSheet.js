import {PACK_SIZES} from '@equestrian/rules';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  FieldFrame,
  HandleField,
  Segments,
  SubmitButton,
  Text,
  useToast,
} from '../base';
import {useBuyer, useSaleForm} from '../../hooks/credits/useSelling';
import {SheetFrame} from '../base/overlays/SheetFrame';
import {creditsText} from '../../logic/credits/wording';

const SIZES = PACK_SIZES.map(value => ({value, label: String(value)}));

export const SaleSheet = ({answer, sheet}) => {
  const {t} = useTranslation();
  const toast = useToast();
  const form = useSaleForm(sale => {
    answer(sale);
    toast.show(
      t('credits.sales.done', {
        credits: creditsText(sale.delta),
        name: sale.buyer.displayName,
      }),
    );
  });
  const {field: size} = useController({control: form.control, name: 'credits'});
  const buyer = useBuyer(useWatch({control: form.control, name: 'handle'}));

  return (
    <SheetFrame
      {...sheet}
      title={t('credits.sales.record')}
      footer={
        <SubmitButton
          form={form}
          title={t('credits.sales.confirm', {
            credits: creditsText(size.value),
          })}
        />
      }>
      <Text tone="muted">{t('credits.sales.note')}</Text>
      <HandleField
        control={form.control}
        label={t('credits.sales.handle')}
        hint={
          buyer
            ? t('credits.sales.buyer', {name: buyer.displayName})
            : t('credits.sales.buyerUnknown')
        }
      />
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
