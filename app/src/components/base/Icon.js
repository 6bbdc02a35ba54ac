import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {useToneColor} from './surface';

/** `icon` is a component, such as `lucide-react-native/icons/heart`. */
export const Icon = memo(
  ({icon: Glyph, size = 20, tone = 'main', filled, style, ...props}) => {
    const color = useToneColor(tone);
    return (
      <Glyph
        aria-hidden
        size={size}
        color={color}
        style={StyleSheet.flatten([styles.icon, style])}
        {...(filled && {fill: color})}
        {...props}
      />
    );
  },
);

const styles = StyleSheet.create({
  // Long words beside it give way, never the icon.
  icon: {flexShrink: 0},
});
