import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../theme';
import {SurfaceContext} from './surface';
import {Touchable} from './Touchable';

/** `flush` drops the padding, for rows and photos that reach the edge. */
export const Card = ({dashed, flush, style, ...props}) => {
  const Box = props.onPress ? Touchable : View;
  return (
    <SurfaceContext value="white">
      <Box
        style={[
          styles.card,
          dashed && styles.dashed,
          flush && styles.flush,
          style,
        ]}
        {...props}
      />
    </SurfaceContext>
  );
};

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  dashed: {borderStyle: 'dashed', borderColor: colors.outline},
  flush: {padding: 0, overflow: 'hidden'},
});
