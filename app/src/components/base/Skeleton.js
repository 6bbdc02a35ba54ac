import {StyleSheet, View} from 'react-native';
import {colors, radii} from '../../theme';
import {useSurface} from './surface';

/** A grey block where something is about to appear. */
export const Skeleton = ({
  width = '100%',
  height = 14,
  radius = radii.row,
  style,
}) => {
  const dark = useSurface() === 'dark';
  return (
    <View
      style={[
        dark ? styles.dark : styles.light,
        {width, height, borderRadius: radius},
        style,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  light: {backgroundColor: colors.track},
  dark: {backgroundColor: colors.darkTile},
});
