import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useEffect} from 'react';
import {AccessibilityInfo, Keyboard, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, radii, shadows, sizes, spacing} from '../../../theme';
import {Button} from '../Button';
import {Icon} from '../Icon';
import {SurfaceContext} from '../surface';
import {Text} from '../Text';
import {clearOverlay} from './store';

const BRIEF_MS = 3000;
const LONG_MS = 6000;

// Clears the tab bar with a floating button, and so any footer.
const LIFT = sizes.tabBar + sizes.control + spacing.lg;

/** At the foot of the screen, unless a sheet or the keyboard is there. */
export const Toast = ({id, message, failed, action, overSheet}) => {
  const {top, bottom} = useSafeAreaInsets();
  const place =
    overSheet || Keyboard.isVisible()
      ? {top: top + spacing.xs}
      : {bottom: bottom + LIFT};

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(
      () => clearOverlay('toast', id),
      failed || action ? LONG_MS : BRIEF_MS,
    );
    return () => clearTimeout(timer);
  }, [id, message, failed, action]);

  const act = () => {
    clearOverlay('toast', id);
    action.onPress();
  };

  return (
    <SurfaceContext value="dark">
      <View style={[styles.dock, action && styles.tappable, place]}>
        <View role={failed ? 'alert' : 'status'} style={styles.toast}>
          {failed && <Icon icon={CircleAlert} size={18} tone="danger" />}
          <Text variant="label" style={styles.message}>
            {message}
          </Text>
          {action && (
            <Button small variant="plain" title={action.title} onPress={act} />
          )}
        </View>
      </View>
    </SurfaceContext>
  );
};

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    pointerEvents: 'none',
  },
  tappable: {pointerEvents: 'box-none'},
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.photo,
    backgroundColor: colors.darkTile,
    ...shadows.raised,
  },
  message: {flex: 1, paddingVertical: spacing.md},
});
