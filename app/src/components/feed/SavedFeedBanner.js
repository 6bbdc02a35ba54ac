import {isToday} from 'date-fns/isToday';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {OfflineBanner} from '../base';
import {formatDayAndTime, formatTime} from '../../i18n';
import {spacing} from '../../theme';

export const SavedFeedBanner = ({savedAt}) => {
  const {t} = useTranslation();
  const message = isToday(savedAt)
    ? t('feed.savedAt', {time: formatTime(savedAt)})
    : t('feed.savedOn', {time: formatDayAndTime(savedAt)});
  return <OfflineBanner message={message} style={styles.banner} />;
};

const styles = StyleSheet.create({
  banner: {marginHorizontal: spacing.gutter, marginBottom: spacing.md},
});
