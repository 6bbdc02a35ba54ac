import Wallet from 'lucide-react-native/icons/wallet';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  PagedList,
  Screen,
  ScreenHeader,
} from '../../components/base';
import {BalanceBanner} from '../../components/credits/BalanceBanner';
import {useWallets} from '../../hooks/credits/useWallets';
import {walletClue} from '../../logic/credits/wording';

export const WalletsScreen = ({navigation}) => {
  const {t} = useTranslation();
  const wallets = useWallets();

  return (
    <Screen>
      <ScreenHeader back title={t('credits.wallets.title')} />
      <PagedList
        query={wallets}
        renderItem={({item}) => (
          <BalanceBanner
            wallet={item}
            clue={!item.trainer && walletClue(item)}
            onPress={() =>
              navigation.push('Wallet', {trainerId: item.trainerId})
            }
          />
        )}
        empty={
          <EmptyState
            icon={Wallet}
            title={t('credits.wallets.emptyTitle')}
            message={t('credits.wallets.emptyMessage')}
            action={{
              title: t('credits.wallets.seeClasses'),
              onPress: () => navigation.push('Classes'),
            }}
          />
        }
      />
    </Screen>
  );
};
