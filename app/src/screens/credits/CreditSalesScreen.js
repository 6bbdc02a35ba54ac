import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  EmptyState,
  PagedList,
  QueryState,
  Screen,
  ScreenHeader,
  SectionTitle,
  Text,
} from '../../components/base';
import {PackTiles} from '../../components/credits/PackTiles';
import {SaleRow} from '../../components/credits/SaleRow';
import {useOwnPacks, useSales} from '../../hooks/credits/useSelling';
import {spacing} from '../../theme';

const renderSale = ({item, index}) => (
  <SaleRow sale={item} divided={index > 0} />
);

export const CreditSalesScreen = ({navigation}) => {
  const {t} = useTranslation();
  const prices = useOwnPacks();
  const sales = useSales();

  return (
    <Screen>
      <ScreenHeader back title={t('credits.sales.title')} />
      <PagedList
        compact
        query={sales}
        gap={0}
        renderItem={renderSale}
        header={
          <View style={styles.header}>
            <SectionTitle
              title={t('credits.sales.prices')}
              action={
                prices.data && {
                  title: t('credits.sales.setPrices'),
                  onPress: () => navigation.push('PackPrices'),
                }
              }
            />
            <QueryState compact query={prices}>
              {({packs, currency}) =>
                packs.length > 0 ? (
                  <PackTiles packs={packs} currency={currency} />
                ) : (
                  <Text tone="muted">{t('credits.sales.noPrices')}</Text>
                )
              }
            </QueryState>
            <SectionTitle title={t('credits.sales.sold')} />
          </View>
        }
        empty={<EmptyState compact title={t('credits.sales.none')} />}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: {gap: spacing.sm},
});
