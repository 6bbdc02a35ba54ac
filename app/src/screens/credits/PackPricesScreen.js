import {PACK_SIZES} from '@equestrian/rules';
import {useTranslation} from 'react-i18next';
import {EditorScreen, FormField, useLeaveGuard} from '../../components/base';
import {creditsText} from '../../logic/credits/wording';
import {useOwnPacks, usePricesForm} from '../../hooks/credits/useSelling';

/** Opened once the present prices have loaded. */
export const PackPricesScreen = ({navigation}) => {
  const {t} = useTranslation();
  const form = usePricesForm(useOwnPacks().data, () => {
    allowLeaving();
    navigation.goBack();
  });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);

  return (
    <EditorScreen
      form={form}
      title={t('credits.prices.title')}
      submitTitle={t('common.save')}>
      <FormField
        control={form.control}
        name="currency"
        label={t('credits.prices.currency')}
        hint={t('credits.prices.currencyHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {PACK_SIZES.map((size, index) => (
        <FormField
          key={size}
          control={form.control}
          name={`prices.${index}`}
          label={t('credits.prices.pack', {credits: creditsText(size)})}
          placeholder={t('credits.prices.notOnSale')}
          keyboardType="decimal-pad"
        />
      ))}
    </EditorScreen>
  );
};
