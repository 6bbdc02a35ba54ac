import {StyleSheet, View} from 'react-native';
import {colors, radii} from '../../theme';

/** A mark at the top right of its parent. */
export const Dot = ({label, style}) => (
  <View accessible role="img" aria-label={label} style={[styles.dot, style]} />
);

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 14,
    height: 14,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.brand,
    pointerEvents: 'none',
  },
});
