import {NOTICE_DAYS} from '@equestrian/rules';
import Bell from 'lucide-react-native/icons/bell';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {KINDS} from '../../components/activity/kinds';
import {NoticeRow} from '../../components/activity/NoticeRow';
import {
  EmptyState,
  OfflineBanner,
  PagedList,
  Screen,
  ScreenHeader,
} from '../../components/base';
import {useNotices} from '../../hooks/activity/useNotices';
import {spacing} from '../../theme';

export const ActivityScreen = () => {
  const {t} = useTranslation();
  const {query, newIds} = useNotices();

  return (
    <Screen>
      <ScreenHeader back title={t('activity.title')} />
      <PagedList
        query={query}
        // A newer server may know more kinds.
        data={query.items.filter(({kind}) => KINDS[kind])}
        gap={spacing.sm}
        renderItem={({item}) => (
          <NoticeRow notice={item} isNew={newIds.includes(item.id)} />
        )}
        header={query.data && <OfflineBanner style={styles.banner} />}
        empty={
          <EmptyState
            icon={Bell}
            title={t('activity.empty.title')}
            message={t('activity.empty.message', {days: NOTICE_DAYS})}
          />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  banner: {marginBottom: spacing.md},
});
