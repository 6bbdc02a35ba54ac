import {StyleSheet} from 'react-native';
import {radii, sizes} from '../../theme';
import {useButtonLook} from './buttonLooks';
import {Icon} from './Icon';
import {Spinner} from './Spinner';
import {useSurface} from './surface';
import {Touchable} from './Touchable';

/** A circle with Button's variants; by default, the one that suits the ground. */
export const IconButton = ({
  icon,
  variant,
  tone,
  filled,
  size = sizes.touch,
  loading,
  disabled,
  style,
  ...props
}) => {
  const surface = useSurface();
  const look = useButtonLook(
    variant ?? (surface === 'grey' ? 'white' : 'quiet'),
  );
  const iconTone = tone ?? (variant === 'plain' ? 'main' : look.tone);

  return (
    <Touchable
      aria-busy={loading}
      disabled={disabled || loading}
      style={[styles.circle, {width: size, height: size}, look.style, style]}
      {...props}>
      {loading ? (
        <Spinner tone={iconTone} />
      ) : (
        <Icon
          icon={icon}
          size={Math.round(size * 0.46)}
          strokeWidth={2.25}
          tone={iconTone}
          filled={filled}
        />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
