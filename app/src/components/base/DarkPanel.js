import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../theme';
import {SurfaceContext} from './surface';
import {Touchable} from './Touchable';

/** Text, icons and buttons inside take their dark-ground colours by themselves. */
export const DarkPanel = ({style, ...props}) => {
  const Box = props.onPress ? Touchable : View;
  return (
    <SurfaceContext value="dark">
      <Box style={[styles.panel, style]} {...props} />
    </SurfaceContext>
  );
};

const styles = StyleSheet.create({
  panel: {
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.darkPanel,
  },
});
