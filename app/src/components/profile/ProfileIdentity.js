import {countCharacters} from '@equestrian/rules';
import {StyleSheet, View} from 'react-native';
import {Avatar, Skeleton, Text, useLargeText} from '../base';
import {radii, spacing} from '../../theme';
import {LinkedText} from '../feed/LinkedText';
import {personLine} from './personLine';
import {ProfileFacts} from './ProfileFacts';

const AVATAR_SIZE = 72;

// A long name is set smaller rather than cut: this is the one place it is read in full.
function nameVariant(name) {
  const length = countCharacters(name);
  if (length <= 18) {
    return 'name';
  }
  return length <= 32 ? 'heading' : 'section';
}

export const ProfileIdentity = ({user}) => {
  const stacked = useLargeText();

  if (!user) {
    return (
      <View style={styles.row}>
        <Skeleton
          width={AVATAR_SIZE}
          height={AVATAR_SIZE}
          radius={radii.pill}
        />
        <View style={[styles.names, styles.waiting]}>
          <Skeleton width="70%" height={24} />
          <Skeleton width="45%" />
        </View>
      </View>
    );
  }
  return (
    <View style={styles.stack}>
      <View style={stacked ? styles.stack : styles.row}>
        <Avatar person={user} size={AVATAR_SIZE} />
        <View style={!stacked && styles.names}>
          <Text role="heading" variant={nameVariant(user.displayName)}>
            {user.displayName}
          </Text>
          <Text variant="label" tone="muted">
            {personLine(user)}
          </Text>
        </View>
      </View>
      {Boolean(user.bio) && <LinkedText text={user.bio} />}
      <ProfileFacts user={user} />
    </View>
  );
};

const styles = StyleSheet.create({
  stack: {gap: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  names: {flex: 1},
  waiting: {gap: spacing.sm},
});
