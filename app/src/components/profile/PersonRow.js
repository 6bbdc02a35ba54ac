import {useNavigation} from '@react-navigation/native';
import {Pressable, StyleSheet, View} from 'react-native';
import {Avatar, Divider, Text, Touchable, useLargeText} from '../base';
import {useSession} from '../../contexts/SessionContext';
import {spacing} from '../../theme';
import {FollowToggle} from './FollowToggle';
import {personLine} from './personLine';

const AVATAR_SIZE = 44;

/**
 * Opens the person's profile, unless `onPress` replaces that or is null. Its
 * `action` is by default Follow, when the record says whether you follow.
 * `divided` draws a hairline above, and `children` go beneath the name.
 */
export const PersonRow = ({
  person,
  subtitle = personLine(person),
  action,
  divided,
  onPress,
  style,
  children,
}) => {
  const navigation = useNavigation();
  const isOwn = useSession().user.id === person.id;
  const stacked = useLargeText();
  const canFollow = !isOwn && person.following !== undefined;
  const Box = onPress === null ? View : Touchable;
  const target = onPress !== null && {
    label: `${person.displayName}, ${subtitle}`,
    onPress: onPress ?? (() => navigation.push('Profile', {userId: person.id})),
  };
  // A screen reader gets it as text, since the row above already is the button.
  const more = children && (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={target.onPress}
      style={[styles.more, !stacked && styles.indented]}>
      {children}
    </Pressable>
  );

  return (
    <View>
      {divided && <Divider />}
      <View style={[stacked ? styles.stack : styles.row, style]}>
        <Box style={[styles.person, !stacked && styles.fill]} {...target}>
          <Avatar person={person} size={AVATAR_SIZE} />
          <View style={styles.fill}>
            <Text variant="bodyStrong" numberOfLines={2}>
              {person.displayName}
            </Text>
            <Text variant="small" tone="muted" numberOfLines={2}>
              {subtitle}
            </Text>
          </View>
        </Box>
        {stacked && more}
        {action ??
          (canFollow && <FollowToggle person={person} style={styles.follow} />)}
      </View>
      {!stacked && more}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  stack: {paddingBottom: spacing.md},
  person: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  fill: {flex: 1},
  more: {gap: spacing.sm, paddingBottom: spacing.md},
  indented: {paddingLeft: AVATAR_SIZE + spacing.md},
  // As wide for Follow as for Following, so that a tap moves nothing.
  follow: {minWidth: 100, paddingHorizontal: spacing.md},
});
