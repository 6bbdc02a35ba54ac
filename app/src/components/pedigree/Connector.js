import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../theme';

/**
 * The lines to a slot's two `parents`, which stand a quarter and three quarters
 * of the way down. They come from the left, or with `fromAbove` from a bar.
 */
export const Connector = ({parents: [sire, dam], fromAbove}) =>
  fromAbove ? (
    <View style={styles.margin}>
      <Line left bottom lit={sire.lit} style={[styles.drop, styles.short]} />
      <Line left bottom lit={dam.lit} style={styles.drop} />
    </View>
  ) : (
    <View style={styles.gap}>
      <Line top lit={sire.lit || dam.lit} style={styles.stem} />
      <Line left top lit={sire.lit} style={[styles.elbow, styles.upper]} />
      <Line left bottom lit={dam.lit} style={styles.elbow} />
    </View>
  );

/** Indents a cell below its foal's bar. The line runs on to the `next` slot, if there is one. */
export const Branch = ({lit, next, children}) => (
  <View style={styles.branch}>
    <View style={styles.margin}>
      <Line left bottom lit={lit} style={[styles.drop, styles.hook]} />
      {next && <Line left lit={next.lit} style={styles.onward} />}
    </View>
    <View style={styles.indented}>{children}</View>
  </View>
);

const Line = ({left, top, bottom, lit, style}) => {
  const width = lit ? 2 : 1;
  const edges = {
    borderLeftWidth: left ? width : 0,
    borderTopWidth: top ? width : 0,
    borderBottomWidth: bottom ? width : 0,
  };
  return <View style={[styles.line, edges, lit && styles.lit, style]} />;
};

const styles = StyleSheet.create({
  margin: {width: 14},
  gap: {width: spacing.md},
  line: {position: 'absolute', borderColor: colors.connector},
  lit: {zIndex: 1, borderColor: colors.brand},
  drop: {
    top: -2,
    bottom: '25%',
    left: 5,
    right: 0,
    borderBottomLeftRadius: radii.row,
  },
  short: {bottom: '75%'},
  hook: {height: 26},
  onward: {top: -2, bottom: 0, left: 5},
  branch: {flexDirection: 'row'},
  indented: {flex: 1},
  stem: {top: '50%', left: 0, width: 7, marginTop: -1},
  elbow: {top: '50%', height: '25%', left: 5, right: 0},
  upper: {top: '25%'},
});
