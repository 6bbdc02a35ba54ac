import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {colors, radii, spacing} from '../../theme';
import {DarkPanel} from '../base/index';

const MAP_SHARE_OF_SCREEN = 0.3;

/** The dark card of a ride: a `map`, or a message in its place, over its figures. */
export const RideCard = ({map, children}) => {
  const {height} = useWindowDimensions();
  return (
    <DarkPanel style={styles.card}>
      <View style={[styles.map, {minHeight: height * MAP_SHARE_OF_SCREEN}]}>
        {map}
      </View>
      <View style={styles.panel}>{children}</View>
    </DarkPanel>
  );
};

const styles = StyleSheet.create({
  card: {
    marginHorizontal: -spacing.sm,
    padding: 0,
    borderRadius: radii.ride,
    overflow: 'hidden',
  },
  map: {justifyContent: 'center', backgroundColor: colors.darkPage},
  panel: {gap: spacing.lg, padding: spacing.xl},
});
