import {useTranslation} from 'react-i18next';
import {Linking, StyleSheet, View} from 'react-native';
import {Banner, Card, Overline, SwitchRow, Text} from '../base';
import {
  useReminderKinds,
  useReminderPermission,
} from '../../hooks/reminders/useReminderSettings';
import {openAlarmSettings} from '../../logic/reminders/notifications';
import {REMINDER_KINDS} from '../../logic/reminders/schedule';
import {spacing} from '../../theme';

/** The Reminders part of the notification settings. It needs no connection. */
export const ReminderSwitches = () => {
  const {t} = useTranslation();
  const {off, switchKind} = useReminderKinds();
  if (!off) {
    return null;
  }

  return (
    <View style={styles.section}>
      <Overline>{t('reminders.title')}</Overline>
      <PermissionBanner />
      <Card flush>
        {REMINDER_KINDS.map((kind, index) => (
          <SwitchRow
            key={kind}
            title={t(`reminders.kinds.${kind}.title`)}
            subtitle={t(`reminders.kinds.${kind}.when`)}
            value={!off.includes(kind)}
            onChange={isOn => switchKind(kind, isOn)}
            divided={index > 0}
          />
        ))}
      </Card>
      <Text variant="small" tone="muted">
        {t('reminders.onThisPhone')}
      </Text>
    </View>
  );
};

const PermissionBanner = () => {
  const {t} = useTranslation();
  const {permission: {status, mayBeLate} = {}, request} =
    useReminderPermission();
  const problem = status === 'allowed' ? mayBeLate && 'late' : status;
  const cures = {
    unasked: request,
    refused: () => Linking.openSettings(),
    late: openAlarmSettings,
  };
  return problem ? (
    <Banner
      message={t(`reminders.permission.${problem}.message`)}
      action={{
        title: t(`reminders.permission.${problem}.action`),
        onPress: cures[problem],
      }}
    />
  ) : null;
};

const styles = StyleSheet.create({
  section: {gap: spacing.sm, marginBottom: spacing.lg},
});
