import {StyleSheet, View} from 'react-native';
import {colors, radii, sizes, spacing} from '../../theme';
import {Button} from './Button';
import {Icon} from './Icon';
import {SurfaceContext} from './surface';
import {Text} from './Text';

/** A tinted notice: a bold `title`, a `message` and an `action` `{title, onPress}`. */
export const Banner = ({
  tone = 'warning',
  icon,
  title,
  message,
  action,
  style,
}) => (
  <SurfaceContext value="white">
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[
        styles.banner,
        {backgroundColor: colors[`${tone}Tint`] ?? colors.tile},
        style,
      ]}>
      {icon && <Icon icon={icon} size={18} tone={tone} />}
      <Text variant="small" tone={tone} style={styles.text}>
        {Boolean(title) && <Text style={styles.title}>{title}</Text>}
        {title && message ? ' ' : null}
        {message}
      </Text>
      {action && <Button small variant="plain" tone={tone} {...action} />}
    </View>
  </SurfaceContext>
);

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.touch,
    paddingHorizontal: 14,
    borderRadius: radii.photo,
  },
  text: {flex: 1, paddingVertical: spacing.md},
  title: {fontWeight: '700'},
});
