import {StyleSheet, View} from 'react-native';
import {radii} from '../../theme';

export const ColorBar = ({color}) => (
  <View style={[styles.bar, {backgroundColor: color}]} />
);

const styles = StyleSheet.create({
  bar: {
    alignSelf: 'stretch',
    width: 5,
    marginVertical: 2,
    borderRadius: radii.pill,
  },
});
