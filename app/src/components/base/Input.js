import {StyleSheet, TextInput} from 'react-native';
import {colors, maxFontScale, spacing, textStyles} from '../../theme';

/** Bare editable text, for the boxes that Field, SearchField and InputBar draw. */
export const Input = ({label, style, ...props}) => (
  <TextInput
    aria-label={label}
    maxFontSizeMultiplier={maxFontScale(textStyles.input)}
    placeholderTextColor={colors.muted}
    cursorColor={colors.brand}
    style={[styles.input, props.multiline && styles.multiline, style]}
    {...props}
  />
);

const styles = StyleSheet.create({
  // No line height: iOS sets a single line off-centre with one.
  input: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 0,
    paddingVertical: spacing.md,
    paddingHorizontal: 0,
    fontSize: textStyles.input.fontSize,
    color: colors.text,
  },
  multiline: {
    lineHeight: textStyles.input.lineHeight,
    textAlignVertical: 'top',
  },
});
