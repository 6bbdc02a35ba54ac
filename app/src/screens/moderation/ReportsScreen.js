import {REPORT_STATUSES} from '@equestrian/rules';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  EmptyState,
  PagedList,
  Screen,
  ScreenHeader,
  Segments,
} from '../../components/base';
import {ReportCard} from '../../components/moderation/ReportCard';
import {useReports} from '../../hooks/moderation/useReports';
import {spacing} from '../../theme';

// The key keeps a recycled card from showing another report's pending decision.
const renderReport = ({item}) => <ReportCard key={item.id} report={item} />;

export const ReportsScreen = () => {
  const {t} = useTranslation();
  const [status, setStatus] = useState('open');
  const reports = useReports(status);

  return (
    <Screen>
      <ScreenHeader back title={t('moderation.queue.title')} />
      <Segments
        label={t('moderation.queue.status')}
        value={status}
        onChange={setStatus}
        options={REPORT_STATUSES.map(value => ({
          value,
          label: t(`moderation.${value}.title`),
        }))}
        style={styles.statuses}
      />
      <PagedList
        key={status}
        query={reports}
        renderItem={renderReport}
        empty={
          <EmptyState
            icon={ShieldCheck}
            title={t(`moderation.${status}.emptyTitle`)}
            message={t(`moderation.${status}.emptyMessage`)}
          />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  statuses: {marginBottom: spacing.md, marginHorizontal: spacing.gutter},
});
