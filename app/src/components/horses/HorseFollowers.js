import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../base';
import {formatCount} from '../../i18n';
import {spacing} from '../../theme';
import {FollowHorseButton} from './FollowHorseButton';

/** How many follow the horse, beside Follow. A private one says who sees it instead. */
export const HorseFollowers = ({horse}) => {
  const {t} = useTranslation();
  const count = horse.followerCount;

  return (
    <View style={styles.row}>
      <Text variant="label" tone="muted" style={styles.count}>
        {horse.private
          ? t('horses.privacy.seenBy')
          : t('horses.follow.followers', {count, total: formatCount(count)})}
      </Text>
      <FollowHorseButton horse={horse} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.sm,
    marginTop: spacing.md,
  },
  count: {flexGrow: 1, flexShrink: 1},
});
