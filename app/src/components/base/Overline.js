import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {Text} from './Text';

/** A small capital heading, with an optional `aside` at the right. */
export const Overline = ({aside, tone = 'muted', style, children}) => (
  <View style={[styles.row, style]}>
    <Text variant="overline" tone={tone} style={styles.text}>
      {children}
    </Text>
    {Boolean(aside) && (
      <Text variant="caption" tone="muted" style={styles.text}>
        {aside}
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: {flexShrink: 1},
});
