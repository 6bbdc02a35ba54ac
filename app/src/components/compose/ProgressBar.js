import {StyleSheet, View} from 'react-native';
import {colors, radii} from '../../theme';

/** `progress` runs from 0 to 1. */
export const ProgressBar = ({label, progress, style}) => {
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}>
      <View style={[styles.fill, {width: `${percent}%`}]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {height: 6, borderRadius: radii.pill, backgroundColor: colors.track},
  fill: {
    flex: 1,
    minWidth: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.brand,
  },
});
