import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../../theme';
import {CharacterCount} from './CharacterCount';
import {FieldFrame} from './FieldFrame';
import {fieldStyles} from './fieldStyles';
import {Icon} from './Icon';
import {Input} from './Input';
import {SurfaceContext} from './surface';

/** A labelled TextInput. `limit` shows a counter and never cuts the text. */
export const Field = ({
  label,
  hideLabel,
  aside,
  hint,
  error,
  limit,
  icon,
  trailing,
  value,
  onFocus,
  onBlur,
  style,
  ...props
}) => {
  const [focused, setFocused] = useState(false);
  const text = String(value ?? '');

  return (
    <FieldFrame
      label={hideLabel ? null : label}
      aside={aside}
      hint={hint}
      error={error}
      style={style}>
      <SurfaceContext value="white">
        <View
          style={[
            fieldStyles.box,
            focused && fieldStyles.active,
            error && fieldStyles.invalid,
          ]}>
          <View style={styles.line}>
            {icon && <Icon icon={icon} size={18} tone="muted" />}
            <Input
              label={label}
              aria-invalid={Boolean(error)}
              // It grows with its text. iOS lifts it above the keyboard only if it cannot scroll.
              scrollEnabled={false}
              value={text}
              onFocus={event => {
                setFocused(true);
                onFocus?.(event);
              }}
              onBlur={event => {
                setFocused(false);
                onBlur?.(event);
              }}
              style={[styles.input, props.multiline && styles.multiline]}
              {...props}
            />
            {trailing}
          </View>
          {limit && (
            <CharacterCount text={text} limit={limit} style={styles.count} />
          )}
        </View>
      </SurfaceContext>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  input: {minHeight: sizes.control - 2},
  multiline: {minHeight: 96, paddingTop: 14},
  count: {marginBottom: spacing.md},
});
