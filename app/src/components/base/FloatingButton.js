import Plus from 'lucide-react-native/icons/plus';
import {useContext, useEffect, useState} from 'react';
import {Animated, StyleSheet} from 'react-native';
import {shadows, spacing} from '../../theme';
import {Button} from './Button';
import {useBottomInset} from './clearance';
import {IsTuckedContext} from './useTuckOnScroll';

const FADE_MS = 150;

/** A screen's main action. Goes last in the Screen; give its list `floatingButton`, and scrolling down hides it. */
export const FloatingButton = ({icon = Plus, ...props}) => {
  const bottom = useBottomInset() + spacing.md;
  const isTucked = useContext(IsTuckedContext);
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const fade = Animated.timing(opacity, {
      toValue: isTucked ? 0 : 1,
      duration: FADE_MS,
      useNativeDriver: true,
    });
    fade.start();
    return fade.stop;
  }, [isTucked, opacity]);

  return (
    <Animated.View
      style={[styles.dock, isTucked && styles.tucked, {bottom, opacity}]}>
      <Button variant="black" icon={icon} style={styles.button} {...props} />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  button: {minHeight: 48, maxWidth: '100%', ...shadows.raised},
  tucked: {pointerEvents: 'none'},
});
