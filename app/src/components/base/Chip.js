import Check from 'lucide-react-native/icons/check';
import {StyleSheet, View} from 'react-native';
import {colors, radii, sizes, spacing} from '../../theme';
import {Icon} from './Icon';
import {SurfaceContext} from './surface';
import {Text} from './Text';
import {Touchable} from './Touchable';

/**
 * With `selected` it is a radio button, or with `multiple` too a checkbox.
 * `tinted` makes a blue tag; `leading` is a 28-point picture.
 */
export const Chip = ({
  title,
  label = title,
  selected,
  multiple,
  tinted,
  icon,
  leading,
  style,
  ...props
}) => {
  const idleTone = tinted ? 'brand' : 'main';
  const tone = selected ? 'inverse' : idleTone;
  const choice = selected !== undefined && {
    role: multiple ? 'checkbox' : 'radio',
    'aria-checked': selected,
  };

  return (
    <Touchable
      label={label}
      style={[styles.target, style]}
      {...choice}
      {...props}>
      <SurfaceContext value="white">
        <View
          style={[
            styles.pill,
            leading && styles.withPicture,
            tinted && styles.tinted,
            selected && styles.selected,
          ]}>
          {leading}
          {icon && <Icon icon={icon} size={16} tone={tone} />}
          <Text
            variant="chip"
            tone={tone}
            numberOfLines={1}
            style={styles.title}>
            {title}
          </Text>
          {multiple && selected && (
            <Icon icon={Check} size={16} strokeWidth={3} tone={tone} />
          )}
        </View>
      </SurfaceContext>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: {justifyContent: 'center', minWidth: sizes.touch, maxWidth: 240},
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 36,
    paddingVertical: 3,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  withPicture: {paddingLeft: 3},
  tinted: {
    minHeight: 32,
    borderColor: colors.brandTint,
    backgroundColor: colors.brandTint,
  },
  selected: {borderColor: colors.black, backgroundColor: colors.black},
  title: {flexShrink: 1},
});
