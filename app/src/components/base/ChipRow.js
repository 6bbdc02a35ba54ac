import {ScrollView, StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';

/** Chips that scroll sideways past the parent's padding (`bleed`), or `wrap`. */
export const ChipRow = ({wrap, bleed = spacing.gutter, style, ...props}) =>
  wrap ? (
    <View style={[styles.wrapping, style]} {...props} />
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, {marginHorizontal: -bleed}, style]}
      contentContainerStyle={[styles.content, {paddingHorizontal: bleed}]}
      {...props}
    />
  );

const styles = StyleSheet.create({
  wrapping: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  scroller: {flexGrow: 0, flexShrink: 0},
  content: {gap: spacing.sm},
});
