import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ShareIcon from 'lucide-react-native/icons/share';
import {useTranslation} from 'react-i18next';
import {Linking, StyleSheet} from 'react-native';
import Share from 'react-native-share';
import {Button, Card, Text, useToast} from '../base';
import {spacing} from '../../theme';

/** A calendar link that was just made, and the ways to take it to a calendar. */
export const NewLinkCard = ({url}) => {
  const {t} = useTranslation();
  const toast = useToast();

  // A calendar app subscribes to `webcal:`. A browser would import the file once.
  const subscribe = () =>
    Linking.openURL(url.replace(/^https?:/, 'webcal:')).catch(() =>
      toast.error(t('calendarLink.openFailed')),
    );
  const share = () =>
    Share.open({message: url, failOnCancel: false}).catch(() =>
      toast.error(t('calendarLink.shareFailed')),
    );

  return (
    <Card style={styles.card}>
      <Text variant="bodyStrong">{t('calendarLink.ready')}</Text>
      <Text selectable variant="small" tone="brand">
        {url}
      </Text>
      <Text variant="small" tone="muted">
        {t('calendarLink.shownOnce')}
      </Text>
      <Button
        icon={CalendarPlus}
        title={t('calendarLink.open')}
        onPress={subscribe}
      />
      <Button
        variant="white"
        icon={ShareIcon}
        title={t('calendarLink.share')}
        onPress={share}
      />
    </Card>
  );
};

const styles = StyleSheet.create({card: {gap: spacing.md}});
