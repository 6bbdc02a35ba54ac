import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../../theme';
import {Divider} from './Divider';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

/**
 * `leading` and `trailing` are part of the row's target; `action` is a control
 * of its own beside it. `divided` draws a hairline above.
 */
export const ListRow = ({
  title,
  titleLines,
  subtitle,
  icon,
  leading,
  trailing,
  action,
  tone,
  divided,
  onPress,
  chevron = Boolean(onPress) && !action,
  style,
  ...props
}) => {
  const Box = onPress ? Touchable : View;
  return (
    <View>
      {divided && <Divider style={styles.divider} />}
      <View style={[styles.row, style]}>
        <Box style={styles.target} {...(onPress && {onPress})} {...props}>
          {icon && <Icon icon={icon} tone={tone} />}
          {leading}
          <View style={styles.texts}>
            <Text variant="bodyStrong" tone={tone} numberOfLines={titleLines}>
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text variant="small" tone="muted">
                {subtitle}
              </Text>
            )}
          </View>
          {trailing}
          {chevron && <Icon icon={ChevronRight} size={18} tone="muted" />}
        </Box>
        {action}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.sm,
  },
  texts: {flex: 1},
  divider: {marginLeft: spacing.lg},
});
