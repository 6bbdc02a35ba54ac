import X from 'lucide-react-native/icons/x';
import {StyleSheet, View} from 'react-native';
import {colors, radii, sizes} from '../../theme';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

/** A cross on the top right corner of the thumbnail that it is put beside. */
export const RemoveCross = props => (
  <Touchable style={styles.remove} {...props}>
    <View style={styles.disc}>
      <Icon icon={X} size={14} strokeWidth={3} tone="inverse" />
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touch,
    alignItems: 'flex-end',
    justifyContent: 'flex-start',
  },
  disc: {
    margin: -5,
    padding: 5,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.black,
  },
});
