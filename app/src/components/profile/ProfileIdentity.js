import {countCharacters} from '@equestrian/rules';
import {StyleSheet, View} from 'react-native';
import {Avatar, Skeleton, Text} from '..';
import {radii, spacing} from '../../theme';
import {personLine} from './personLine';

const AVATAR_SIZE = 72;

// A long name is set smaller rather than cut: this is the one place it is read in full.
function nameVariant(name) {
  const length = countCharacters(name);
  if (length <= 18) {
    return 'name';
  }
  return length <= 32 ? 'heading' : 'section';
}

export const ProfileIdentity = ({user}) => (
  <View style={styles.identity}>
    <View style={styles.row}>
      {user ? (
        <Avatar person={user} size={AVATAR_SIZE} />
      ) : (
        <Skeleton
          width={AVATAR_SIZE}
          height={AVATAR_SIZE}
          radius={radii.pill}
        />
      )}
      {user ? (
        <View style={styles.names}>
          <Text role="heading" variant={nameVariant(user.displayName)}>
            {user.displayName}
          </Text>
          <Text variant="label" tone="muted">
            {personLine(user)}
          </Text>
        </View>
      ) : (
        <View style={[styles.names, styles.waiting]}>
          <Skeleton width="70%" height={24} />
          <Skeleton width="45%" />
        </View>
      )}
    </View>
    {Boolean(user?.bio) && (
      <Text selectable tone="long">
        {user.bio}
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({
  identity: {gap: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  names: {flex: 1},
  waiting: {gap: spacing.sm},
});
