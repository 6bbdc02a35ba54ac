import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, Skeleton, Text, Touchable} from '../base';
import {formatCount} from '../../i18n';
import {radii, sizes, spacing} from '../../theme';
import {followCounts} from './followCounts';
import {FollowToggle} from './FollowToggle';

// The three then still share a line on the narrowest phone.
const MAX_LABEL_SCALE = 1.6;

/** Posts, followers and following, beside the profile's one main action. */
export const ProfileCounts = ({userId, user, isOwn}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const open = list => () => navigation.push('Follows', {userId, list});

  return (
    <View style={styles.row}>
      <View style={styles.counts}>
        <Count name="posts" count={user?.postCount} />
        <Count
          name="followers"
          count={user?.followerCount}
          onPress={open('followers')}
        />
        <Count
          name="following"
          count={followCounts(user).following}
          onPress={open('following')}
        />
      </View>
      <View style={styles.action}>
        {isOwn && (
          <Button
            small
            variant="white"
            title={t('profile.edit.title')}
            onPress={() => navigation.push('EditProfile')}
          />
        )}
        {!isOwn &&
          (user?.following === undefined ? (
            <Skeleton height={sizes.touch} radius={radii.pill} />
          ) : (
            <FollowToggle person={user} variant="blue" />
          ))}
      </View>
    </View>
  );
};

const Count = ({name, count, onPress}) => {
  const {t} = useTranslation();
  const Box = onPress ? Touchable : View;
  const label = t(`profile.counts.${name}`, {count});
  const value = count === undefined ? '–' : formatCount(count);

  return (
    <Box
      accessible
      {...(onPress && {
        onPress,
        label: t('profile.counts.label', {
          label: t(`profile.counts.${name}`),
          value,
        }),
      })}
      style={styles.count}>
      <Text variant="section" tone={count === undefined ? 'muted' : 'main'}>
        {value}
      </Text>
      <Text
        variant="caption"
        tone="muted"
        maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {label}
      </Text>
    </Box>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xl,
    rowGap: spacing.sm,
  },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    columnGap: spacing.xl,
  },
  count: {justifyContent: 'center', minHeight: sizes.touch},
  // Without this much room beside the counts, it takes a line of its own.
  action: {flexGrow: 1, minWidth: 120},
});
