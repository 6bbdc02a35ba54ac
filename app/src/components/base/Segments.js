import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../theme';
import {SurfaceContext} from './surface';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** One of a few `options`, each `{value, label}`. They wrap when text is large. */
export const Segments = ({label, options, value, onChange, style}) => (
  <SurfaceContext value="grey">
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map(option => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && styles.selected]}>
            <Text
              centred
              variant="bodyStrong"
              tone={selected ? 'inverse' : 'muted'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  </SurfaceContext>
);

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.track,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  selected: {backgroundColor: colors.brand},
});
