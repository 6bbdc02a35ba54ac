import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Button,
  Card,
  ListRow,
  QueryState,
  Screen,
  ScreenHeader,
  ScrollArea,
  Spinner,
  Text,
} from '../../components/base';
import {NewLinkCard} from '../../components/calendar/NewLinkCard';
import {useCalendarLink} from '../../hooks/calendar/useCalendarLink';
import {formatDate} from '../../i18n';
import {spacing} from '../../theme';

export const CalendarLinkScreen = () => {
  const {t} = useTranslation();
  const link = useCalendarLink();

  const row = action => ({
    divided: true,
    title: t(`calendarLink.${action}.action`),
    chevron: false,
    disabled: Boolean(link.busyWith),
    trailing: link.busyWith === action && <Spinner />,
    onPress: link[action],
  });

  return (
    <Screen>
      <ScreenHeader back title={t('calendarLink.title')} />
      <ScrollArea contentContainerStyle={styles.content}>
        <Text tone="long">{t('calendarLink.about')}</Text>
        {Boolean(link.url) && <NewLinkCard url={link.url} />}
        <QueryState query={link.query}>
          {({createdAt}) =>
            createdAt ? (
              <>
                <Card flush>
                  <ListRow
                    icon={CalendarCheck}
                    title={t('calendarLink.isOn')}
                    subtitle={t('calendarLink.since', {
                      date: formatDate(createdAt),
                    })}
                  />
                  <ListRow icon={RefreshCw} {...row('replace')} />
                  <ListRow icon={Link2Off} tone="danger" {...row('end')} />
                </Card>
                <Text variant="small" tone="muted">
                  {t('calendarLink.delay')}
                </Text>
              </>
            ) : (
              <Button
                title={t('calendarLink.make')}
                loading={Boolean(link.busyWith)}
                onPress={link.make}
              />
            )
          }
        </QueryState>
      </ScrollArea>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {gap: spacing.lg, paddingTop: spacing.xs},
});
