import {Pressable, StyleSheet} from 'react-native';
import {opacities, sizes} from '../../theme';

/** The base of everything tappable: a button, thumb-high, dimmed when pressed. */
export const Touchable = ({label, disabled, style, ...props}) => (
  <Pressable
    role="button"
    aria-label={label}
    // Android leaves a view disabled until it is told `false`.
    disabled={Boolean(disabled)}
    style={({pressed}) => [
      styles.target,
      disabled && styles.disabled,
      style,
      pressed && styles.pressed,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  target: {minHeight: sizes.touch},
  pressed: {opacity: opacities.pressed},
  disabled: {opacity: opacities.disabled},
});
