import {TEXT_LIMITS} from '@equestrian/rules';
import Tag from 'lucide-react-native/icons/tag';
import Wallet from 'lucide-react-native/icons/wallet';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {
  Card,
  EmptyState,
  ListRow,
  OfflineBanner,
  PagedList,
  Screen,
  ScreenHeader,
  SearchField,
  SectionTitle,
  Text,
  useToast,
} from '../../components/base';
import {showDialog} from '../../components/base/overlays/store';
import {OtherBuyers} from '../../components/credits/OtherBuyers';
import {PupilRow} from '../../components/credits/PupilRow';
import {SaleSheet} from '../../components/credits/SaleSheet';
import {usePupils, useUndoSale} from '../../hooks/credits/useSelling';
import {useDebounced} from '../../hooks/useDebounced';
import {creditsText, nameOf} from '../../logic/credits/wording';
import {spacing} from '../../theme';

export const PupilsScreen = ({navigation}) => {
  const {t} = useTranslation();
  const toast = useToast();
  const undo = useUndoSale();
  const [typed, setTyped] = useState('');
  const text = useDebounced(typed.trim());
  const pupils = usePupils(text);

  const sell = async buyer => {
    Keyboard.dismiss();
    const sale = await showDialog(SaleSheet, {buyer});
    if (sale) {
      toast.show(
        t('credits.sales.done', {
          credits: creditsText(sale.delta),
          name: nameOf(sale.buyer),
        }),
        {title: t('credits.undo.action'), onPress: () => undo.start(sale)},
      );
    }
  };

  return (
    <Screen>
      <ScreenHeader back title={t('credits.wallets.title')} />
      <SearchField
        label={t('credits.pupils.search')}
        maxLength={TEXT_LIMITS.name}
        value={typed}
        onChangeText={setTyped}
        style={styles.search}
      />
      <PagedList
        compact
        query={pupils}
        gap={0}
        renderItem={({item}) => <PupilRow pupil={item} onSell={sell} />}
        header={
          <View style={styles.header}>
            {pupils.data && <OfflineBanner />}
            {!text && (
              <Card flush>
                <ListRow
                  icon={Tag}
                  title={t('credits.sales.title')}
                  onPress={() => navigation.push('CreditSales')}
                />
                <ListRow
                  divided
                  icon={Wallet}
                  title={t('credits.pupils.own')}
                  onPress={() => navigation.push('Wallets')}
                />
              </Card>
            )}
            <View>
              <SectionTitle title={t('credits.pupils.title')} />
              {pupils.items.length > 0 && (
                <Text variant="small" tone="muted">
                  {t('credits.pupils.hint')}
                </Text>
              )}
            </View>
          </View>
        }
        empty={
          text ? (
            <Text tone="muted">{t('credits.pupils.noMatch')}</Text>
          ) : (
            <EmptyState
              compact
              title={t('credits.pupils.emptyTitle')}
              message={t('credits.pupils.emptyMessage')}
            />
          )
        }
        footer={
          Boolean(text) &&
          pupils.data &&
          !pupils.hasNextPage && (
            <OtherBuyers text={text} pupils={pupils.items} onSell={sell} />
          )
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  search: {marginBottom: spacing.md, marginHorizontal: spacing.gutter},
  header: {gap: spacing.md},
});
