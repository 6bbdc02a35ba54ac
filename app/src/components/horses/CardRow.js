import {StyleSheet, View} from 'react-native';
import {colors, radii} from '../../theme';
import {SurfaceContext} from '../base/surface';

/** One slice of a card whose rows are separate items of a recycling list. */
export const CardRow = ({first, last, children}) => (
  <SurfaceContext value="white">
    <View style={[styles.slice, first && styles.first, last && styles.last]}>
      {children}
    </View>
  </SurfaceContext>
);

const styles = StyleSheet.create({
  slice: {
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  first: {borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card},
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
