import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, radii, spacing} from '../../../theme';
import {BottomEdgeContext} from '../clearance';
import {IconButton} from '../IconButton';
import {Overline} from '../Overline';
import {SurfaceContext} from '../surface';
import {Text} from '../Text';
import {usePresence} from './usePresence';
import {useSwipeDown} from './useSwipeDown';

export const SheetFrame = ({
  visible,
  onClose,
  onClosed,
  title,
  label = title,
  overline,
  footer,
  tall,
  scroll = true,
  overlay,
  children,
}) => {
  const {t} = useTranslation();
  const {top, bottom} = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  const {presented, progress} = usePresence(visible, onClosed);
  const {drag, panHandlers} = useSwipeDown(onClose);

  if (!presented) {
    return null;
  }
  const slide = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [height, 0],
  });

  return (
    <Modal
      visible
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}>
      <SurfaceContext value="white">
        <BottomEdgeContext value="footer">
          <Animated.View style={[styles.scrim, {opacity: progress}]} />
          <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-bottom}
            style={[styles.fill, !visible && styles.leaving]}>
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={onClose}
              style={[!tall && styles.grow, {height: top + spacing.md}]}
            />
            <Animated.View
              onAccessibilityEscape={onClose}
              style={[
                styles.sheet,
                tall && styles.fill,
                {
                  paddingBottom: bottom + spacing.md,
                  transform: [{translateY: Animated.add(slide, drag)}],
                },
              ]}>
              <View style={styles.underlay} />
              <View {...panHandlers}>
                <View style={styles.handle} />
                {Boolean(title) && (
                  <View style={styles.header}>
                    <View style={styles.titles}>
                      {Boolean(overline) && <Overline>{overline}</Overline>}
                      <Text role="heading" variant="heading" numberOfLines={4}>
                        {title}
                      </Text>
                    </View>
                    <IconButton
                      icon={X}
                      label={t('common.close')}
                      onPress={onClose}
                    />
                  </View>
                )}
              </View>
              {scroll ? (
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  contentContainerStyle={styles.content}>
                  {children}
                </ScrollView>
              ) : (
                <View style={styles.body}>{children}</View>
              )}
              {footer && <View style={styles.footer}>{footer}</View>}
            </Animated.View>
          </KeyboardAvoidingView>
          {overlay}
        </BottomEdgeContext>
      </SurfaceContext>
    </Modal>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  grow: {flexGrow: 1},
  leaving: {pointerEvents: 'none'},
  scrim: {position: 'absolute', inset: 0, backgroundColor: colors.scrim},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  // Keeps the scrim from showing through a translucent keyboard.
  underlay: {
    position: 'absolute',
    top: '100%',
    width: '100%',
    height: 500,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.line,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.formGutter,
  },
  titles: {flex: 1, alignSelf: 'center', gap: 2},
  content: {
    gap: spacing.lg,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.formGutter,
  },
  body: {flexGrow: 1, flexShrink: 1},
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.formGutter,
  },
});
