import {canTeach} from '@equestrian/rules';
import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Banner,
  EmptyState,
  OfflineBanner,
  PagedList,
  Screen,
  ScreenHeader,
  SectionTitle,
} from '../../components/base';
import {BalanceBanner} from '../../components/credits/BalanceBanner';
import {LedgerRow} from '../../components/credits/LedgerRow';
import {PackShop} from '../../components/credits/PackShop';
import {
  creditsText,
  mispaidText,
  paymentText,
} from '../../logic/credits/wording';
import {useWallet} from '../../hooks/credits/useWallets';
import {formatDay} from '../../i18n';
import {spacing} from '../../theme';

/** With `needed`, a class's price, it goes back to that class once the balance covers it. */
export const WalletScreen = ({navigation, route}) => {
  const {trainerId, needed} = route.params;
  const {t} = useTranslation();
  const {wallet, listed, history} = useWallet(trainerId);
  const isFocused = useIsFocused();
  const shortfall = needed - wallet?.balance;
  const isDone = isFocused && history.isFetchedAfterMount && shortfall <= 0;

  useEffect(() => {
    if (isDone) {
      navigation.goBack();
    }
  }, [isDone, navigation]);

  const renderEntry = ({item, index}) => (
    <LedgerRow
      entry={item}
      title={t(
        item.undoesId
          ? 'credits.undo.entry'
          : `credits.wallet.reasons.${item.reason}`,
        {
          day: item.classStartAt && formatDay(item.classStartAt),
        },
      )}
      detail={item.reason === 'purchase' ? paymentText(item) : item.classTitle}
      divided={index > 0}
    />
  );

  return (
    <Screen>
      <ScreenHeader back title={t('credits.wallet.title')} />
      <PagedList
        query={history}
        gap={0}
        renderItem={renderEntry}
        header={
          wallet ? (
            <View style={styles.header}>
              <OfflineBanner />
              <BalanceBanner wallet={wallet} />
              {wallet.mispaidPurchase && (
                <Banner
                  tone="danger"
                  message={mispaidText(wallet.mispaidPurchase)}
                />
              )}
              {shortfall > 0 && (
                <Banner
                  tone="brand"
                  message={t('credits.wallet.needed', {
                    credits: creditsText(shortfall),
                  })}
                />
              )}
              {wallet.trainer && canTeach(wallet.trainer) ? (
                <PackShop wallet={wallet} />
              ) : (
                <Banner
                  message={t(
                    wallet.trainer
                      ? 'credits.wallet.notTeaching'
                      : 'credits.wallet.unusable',
                  )}
                />
              )}
              <SectionTitle title={t('credits.wallet.history')} />
            </View>
          ) : (
            listed && <BalanceBanner wallet={listed} />
          )
        }
        empty={<EmptyState compact title={t('credits.wallet.noHistory')} />}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: {gap: spacing.md},
});
