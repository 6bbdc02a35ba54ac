import {StyleSheet, View} from 'react-native';
import {radii, sizes, spacing} from '../../theme';
import {useButtonLook} from './buttonLooks';
import {Icon} from './Icon';
import {Spinner} from './Spinner';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** `variant` is blue, flat (blue without its glow, for rows), white, quiet, black, danger or plain. */
export const Button = ({
  title,
  label = title,
  variant = 'blue',
  tone,
  small,
  icon,
  loading,
  disabled,
  style,
  ...props
}) => {
  const look = useButtonLook(variant);
  const contentTone = tone ?? look.tone;

  return (
    <Touchable
      label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[
        styles.button,
        small && styles.small,
        variant === 'plain' && styles.plain,
        look.style,
        loading && styles.loading,
        style,
      ]}
      {...props}>
      {/* The title keeps its room while loading, so the button keeps its size. */}
      <View style={[styles.content, loading && styles.hidden]}>
        {icon && (
          <Icon
            icon={icon}
            size={small ? 16 : 18}
            strokeWidth={2.5}
            tone={contentTone}
          />
        )}
        <Text
          centred
          variant={small ? 'row' : 'button'}
          tone={contentTone}
          style={styles.title}>
          {title}
        </Text>
      </View>
      {loading && (
        <Spinner tone={contentTone} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    minWidth: sizes.touch,
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  small: {minHeight: sizes.touch, paddingHorizontal: spacing.xl},
  plain: {minHeight: sizes.touch, paddingHorizontal: 0},
  loading: {opacity: 1},
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  hidden: {opacity: 0},
  title: {flexShrink: 1},
});
