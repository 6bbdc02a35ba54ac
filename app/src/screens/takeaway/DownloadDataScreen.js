import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Route from 'lucide-react-native/icons/route';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Banner,
  Button,
  Card,
  ListRow,
  Screen,
  ScreenHeader,
  ScrollArea,
  Spinner,
  Text,
  useLeaveGuard,
} from '../../components/base';
import {useSession} from '../../contexts/SessionContext';
import {useSharedDownload} from '../../hooks/takeaway/useSharedDownload';
import {errorMessage, formatNumber} from '../../i18n';
import {spacing} from '../../theme';

const CONTENTS = {
  written: FileText,
  pictures: Images,
  rides: Route,
  calendars: CalendarDays,
};

const megabytes = bytes =>
  formatNumber(Math.ceil(bytes / 1e5) / 10, {minimumFractionDigits: 1});

export const DownloadDataScreen = () => {
  const {t} = useTranslation();
  const {user} = useSession();
  const zip = useSharedDownload({
    path: '/users/me/export',
    kind: 'export',
    type: 'application/zip',
    name: `equestrian-${user.handle}.zip`,
  });
  useLeaveGuard(zip.isPending, t('takeaway.data.leave', {returnObjects: true}));

  return (
    <Screen>
      <ScreenHeader back title={t('takeaway.data.title')} />
      <ScrollArea contentContainerStyle={styles.content}>
        <Text tone="long">{t('takeaway.data.about')}</Text>
        {zip.error && (
          <Banner tone="danger" message={errorMessage(zip.error)} />
        )}
        {zip.isPending ? (
          <Card flush>
            <ListRow
              leading={<Spinner />}
              title={t('takeaway.data.soFar', {size: megabytes(zip.bytes)})}
              subtitle={t('takeaway.data.keepOpen')}
              action={
                <Button
                  small
                  variant="quiet"
                  title={t('takeaway.data.stop')}
                  onPress={zip.stop}
                />
              }
            />
          </Card>
        ) : zip.file ? (
          <Button
            title={t('takeaway.data.save', {size: megabytes(zip.file.size)})}
            onPress={zip.shareAgain}
          />
        ) : (
          <Button title={t('takeaway.data.start')} onPress={zip.start} />
        )}
        <Card flush>
          {Object.entries(CONTENTS).map(([name, icon], index) => (
            <ListRow
              key={name}
              divided={index > 0}
              icon={icon}
              title={t(`takeaway.data.holds.${name}`)}
              subtitle={t(`takeaway.data.holds.${name}Hint`)}
            />
          ))}
        </Card>
        <Text variant="small" tone="muted">
          {t('takeaway.data.caution')}
        </Text>
      </ScrollArea>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {gap: spacing.lg, paddingTop: spacing.xs},
});
