import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, Text} from '../base';
import {HorseIcon} from '../../assets/icons';
import {spacing} from '../../theme';

/** "You follow Acorn": why a post is in the feed. */
export const FollowedHorseLine = ({post: {horses, followed}}) => {
  const {t} = useTranslation();
  const [first, second, ...rest] = horses
    .filter(({id}) => followed.horseIds.includes(id))
    .map(({name}) => name);
  const form = rest.length > 0 ? 'more' : second ? 'two' : 'one';

  return (
    <View style={styles.line}>
      <Icon icon={HorseIcon} size={16} tone="muted" />
      <Text variant="captionStrong" tone="muted" style={styles.words}>
        {t(`horses.follow.because.${form}`, {
          first,
          second,
          others: rest.length + 1,
        })}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginBottom: spacing.xs,
  },
  words: {flex: 1},
});
