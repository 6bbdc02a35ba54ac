import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../theme';
import {Button} from './Button';
import {Icon} from './Icon';
import {useSurface} from './surface';
import {Text} from './Text';

/** Says what is missing and what to do next. `action` is Button's props. */
export const EmptyState = ({
  icon,
  title,
  message,
  action,
  compact,
  style,
  children,
}) => {
  const dark = useSurface() === 'dark';
  return (
    <View style={[styles.state, compact && styles.compact, style]}>
      {icon && (
        <View style={[styles.disc, dark && styles.darkDisc]}>
          <Icon icon={icon} size={32} tone="brand" />
        </View>
      )}
      <Text centred role="heading" variant={compact ? 'cardTitle' : 'section'}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text centred tone="muted">
          {message}
        </Text>
      )}
      {action && <Button small={compact} style={styles.action} {...action} />}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 64,
    paddingHorizontal: spacing.xxl,
  },
  compact: {paddingVertical: spacing.xxl},
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 72,
    height: 72,
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.brandDisc,
  },
  darkDisc: {backgroundColor: colors.darkTile},
  action: {maxWidth: '100%', marginTop: spacing.md},
});
