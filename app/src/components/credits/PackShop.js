import Clock from 'lucide-react-native/icons/clock';
import {useTranslation} from 'react-i18next';
import {Banner, SectionTitle, Text} from '../base';
import {usePurchase} from '../../hooks/credits/usePurchase';
import {PackTiles} from './PackTiles';
import {priceText} from '../../logic/credits/wording';

/** A trainer's packs, and how the latest purchase stands. */
export const PackShop = ({wallet}) => {
  const {t} = useTranslation();
  const {buy, isBuying, purchase, openCheckout} = usePurchase(wallet);
  const {packs, currency, trainer} = wallet;
  const takesCards = wallet.cardPayment !== 'none' && packs.length > 0;

  return (
    <>
      <SectionTitle title={t('credits.buy.title')} />
      {purchase?.status === 'pending' && (
        <Banner
          icon={Clock}
          message={t('credits.buy.waiting', {
            price: priceText(purchase.priceMinor, purchase.currency),
          })}
          action={{
            title: t('credits.buy.resume'),
            onPress: () => openCheckout(purchase),
          }}
        />
      )}
      {purchase?.status === 'failed' && !purchase.mispaid && (
        <Banner tone="danger" message={t('credits.buy.failed')} />
      )}
      {packs.length > 0 && (
        <PackTiles
          packs={packs}
          currency={currency}
          disabled={isBuying}
          onChoose={takesCards && buy}
        />
      )}
      {!takesCards && (
        <Text tone="muted">
          {t('credits.buy.inPersonOnly', {name: trainer.displayName})}
        </Text>
      )}
    </>
  );
};
