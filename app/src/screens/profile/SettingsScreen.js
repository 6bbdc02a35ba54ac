import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import Link from 'lucide-react-native/icons/link';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Avatar,
  Card,
  ListRow,
  Overline,
  Screen,
  ScreenHeader,
  ScrollArea,
  Spinner,
} from '../../components/base';
import {personLine} from '../../components/profile/personLine';
import {useSession} from '../../contexts/SessionContext';
import {
  useDeleteAccount,
  useSignOut,
} from '../../hooks/profile/useLeaveAccount';
import {spacing} from '../../theme';

export const SettingsScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {user} = useSession();
  const signOut = useSignOut();
  const deletion = useDeleteAccount();

  return (
    <Screen>
      <ScreenHeader back title={t('profile.settings.title')} />
      <ScrollArea contentContainerStyle={styles.groups}>
        <Card flush>
          <ListRow
            leading={<Avatar person={user} size={52} />}
            title={t('profile.edit.title')}
            subtitle={personLine(user)}
            onPress={() => navigation.push('EditProfile')}
            style={styles.identity}
          />
          <ListRow
            divided
            icon={Bell}
            title={t('activity.settings.title')}
            subtitle={t('activity.settings.hint')}
            onPress={() => navigation.push('NoticeSettings')}
          />
          <ListRow
            divided
            icon={CalendarPlus}
            title={t('calendarLink.title')}
            subtitle={t('calendarLink.hint')}
            onPress={() => navigation.push('CalendarLink')}
          />
        </Card>
        <Group title={t('profile.settings.safety')}>
          <ListRow
            icon={Ban}
            title={t('profile.blocked.title')}
            subtitle={t('profile.settings.blockedHint')}
            onPress={() => navigation.push('Blocked')}
          />
          <ListRow
            divided
            icon={Link}
            title={t('shares.title')}
            subtitle={t('shares.hint')}
            onPress={() => navigation.push('SharedLinks')}
          />
          {user.moderator && (
            <ListRow
              divided
              icon={Flag}
              title={t('moderation.queue.title')}
              subtitle={t('profile.settings.reportsHint')}
              onPress={() => navigation.push('Reports')}
            />
          )}
          <ListRow
            divided
            icon={FileText}
            title={t('profile.settings.terms')}
            subtitle={t('profile.settings.termsHint')}
            onPress={() => navigation.push('Terms')}
          />
        </Group>
        <Group title={t('profile.settings.account')}>
          <ListRow
            icon={Download}
            title={t('takeaway.data.title')}
            subtitle={t('takeaway.data.hint')}
            onPress={() => navigation.push('DownloadData')}
          />
          <ListRow
            divided
            icon={LogOut}
            title={t('profile.signOut.title')}
            chevron={false}
            onPress={signOut}
          />
          <ListRow
            divided
            icon={Trash}
            tone="danger"
            title={t('profile.delete.title')}
            chevron={false}
            disabled={deletion.isPending}
            trailing={deletion.isPending && <Spinner tone="danger" />}
            onPress={deletion.start}
          />
        </Group>
      </ScrollArea>
    </Screen>
  );
};

const Group = ({title, children}) => (
  <View style={styles.group}>
    <Overline>{title}</Overline>
    <Card flush>{children}</Card>
  </View>
);

const styles = StyleSheet.create({
  groups: {gap: spacing.xxl, paddingTop: spacing.xs},
  group: {gap: spacing.sm},
  identity: {paddingVertical: spacing.xs},
});
