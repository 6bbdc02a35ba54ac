import {StyleSheet, View} from 'react-native';
import {colors} from '../../theme';

export const Divider = ({style}) => <View style={[styles.line, style]} />;

const styles = StyleSheet.create({
  line: {height: 1, backgroundColor: colors.hairline},
});
