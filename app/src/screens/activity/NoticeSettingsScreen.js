import {OPTIONAL_NOTICES} from '@equestrian/rules';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Card,
  Overline,
  QueryState,
  Screen,
  ScreenHeader,
  ScrollArea,
  SwitchRow,
  Text,
} from '../../components/base';
import {ReminderSwitches} from '../../components/reminders/ReminderSwitches';
import {
  useNoticeSettings,
  useNoticeSwitch,
} from '../../hooks/activity/useNoticeSettings';
import {spacing} from '../../theme';

export const NoticeSettingsScreen = () => {
  const {t} = useTranslation();
  const query = useNoticeSettings();

  return (
    <Screen>
      <ScreenHeader back title={t('activity.settings.title')} />
      <ScrollArea contentContainerStyle={styles.content}>
        <ReminderSwitches />
        <Overline>{t('activity.title')}</Overline>
        <QueryState query={query}>
          {settings => (
            <>
              <Card flush>
                {OPTIONAL_NOTICES.map((kind, index) => (
                  <KindSwitch
                    key={kind}
                    kind={kind}
                    value={settings[kind]}
                    divided={index > 0}
                  />
                ))}
              </Card>
              <Text variant="small" tone="muted">
                {t('activity.settings.always')}
              </Text>
            </>
          )}
        </QueryState>
      </ScrollArea>
    </Screen>
  );
};

const KindSwitch = ({kind, value, divided}) => {
  const {t} = useTranslation();
  return (
    <SwitchRow
      title={t(`activity.settings.kinds.${kind}`)}
      value={value}
      onChange={useNoticeSwitch(kind, value)}
      divided={divided}
    />
  );
};

const styles = StyleSheet.create({
  content: {gap: spacing.sm, paddingTop: spacing.xs},
});
