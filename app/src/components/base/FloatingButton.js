import Plus from 'lucide-react-native/icons/plus';
import {StyleSheet, View} from 'react-native';
import {shadows, spacing} from '../../theme';
import {Button} from './Button';
import {useBottomInset} from './clearance';

/** A screen's main action. Goes last in the Screen; give its list `floatingButton`. */
export const FloatingButton = ({icon = Plus, ...props}) => {
  const bottom = useBottomInset() + spacing.md;
  return (
    <View style={[styles.dock, {bottom}]}>
      <Button variant="black" icon={icon} style={styles.button} {...props} />
    </View>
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
});
