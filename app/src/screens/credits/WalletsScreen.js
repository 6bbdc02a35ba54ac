import {canTeach} from '@equestrian/rules';
import Tag from 'lucide-react-native/icons/tag';
import Wallet from 'lucide-react-native/icons/wallet';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Card,
  EmptyState,
  ListRow,
  PagedList,
  Screen,
  ScreenHeader,
} from '../../components/base';
import {BalanceBanner} from '../../components/credits/BalanceBanner';
import {useSession} from '../../contexts/SessionContext';
import {useWallets} from '../../hooks/credits/useWallets';
import {walletClue} from '../../logic/credits/wording';
import {spacing} from '../../theme';

export const WalletsScreen = ({navigation}) => {
  const {t} = useTranslation();
  const wallets = useWallets();
  const sells = canTeach(useSession().user);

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
        header={
          sells && (
            <Card flush style={styles.selling}>
              <ListRow
                icon={Tag}
                title={t('credits.sales.title')}
                subtitle={t('credits.sales.subtitle')}
                onPress={() => navigation.push('CreditSales')}
              />
            </Card>
          )
        }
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

const styles = StyleSheet.create({
  selling: {marginBottom: spacing.md},
});
