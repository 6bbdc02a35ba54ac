import {StyleSheet} from 'react-native';
import {useFollowHorse} from '../../hooks/horses/useFollowHorse';
import {spacing} from '../../theme';
import {FollowStateButton} from '../profile/FollowToggle';

/** Takes Button's props. It is absent for your own horse. */
export const FollowHorseButton = ({horse, ...props}) => {
  const toggle = useFollowHorse(horse);
  return horse.canEdit ? null : (
    <FollowStateButton
      name={horse.name}
      following={horse.following}
      onPress={toggle}
      style={styles.button}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  // As wide for Follow as for Following, so that a tap moves nothing.
  button: {minWidth: 100, paddingHorizontal: spacing.md},
});
