import Link from 'lucide-react-native/icons/link';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  EmptyState,
  PagedList,
  Screen,
  ScreenHeader,
  Text,
} from '../../components/base';
import {ShareRow} from '../../components/shares/ShareRow';
import {useOwnShares} from '../../hooks/shares/useShares';
import {spacing} from '../../theme';

const renderShare = ({item}) => <ShareRow key={item.id} share={item} />;

export const SharedLinksScreen = () => {
  const {t} = useTranslation();
  const shares = useOwnShares();
  return (
    <Screen>
      <ScreenHeader back title={t('shares.title')} />
      <PagedList
        query={shares}
        renderItem={renderShare}
        gap={spacing.sm}
        header={
          <Text tone="long" style={styles.about}>
            {t('shares.about')}
          </Text>
        }
        empty={
          <EmptyState
            icon={Link}
            title={t('shares.emptyTitle')}
            message={t('shares.emptyMessage')}
          />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  about: {paddingBottom: spacing.lg},
});
