import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../theme';
import {Icon} from './Icon';
import {SurfaceContext} from './surface';
import {Text} from './Text';

const FILLS = {
  muted: colors.tile,
  brand: colors.brandTint,
  danger: colors.dangerTint,
  success: colors.successTint,
  warning: colors.warningTint,
  inverse: colors.photoBadge,
};

/** A status that can't be tapped, such as "Sold". `inverse` lies over a photo. */
export const Badge = ({title, icon, tone = 'muted', style}) => (
  <SurfaceContext value="white">
    <View style={[styles.badge, {backgroundColor: FILLS[tone]}, style]}>
      {icon && <Icon icon={icon} size={14} tone={tone} />}
      <Text variant="captionStrong" tone={tone} style={styles.title}>
        {title}
      </Text>
    </View>
  </SurfaceContext>
);

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.pill,
  },
  title: {flexShrink: 1},
});
