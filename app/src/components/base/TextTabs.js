import {ScrollView, StyleSheet} from 'react-native';
import {colors, spacing} from '../../theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

// Capitals start large, and three tabs should stay in sight.
const MAX_SCALE = 1.25;

/** Capital tabs, each `{value, label}`, reaching past the parent's padding (`bleed`). */
export const TextTabs = ({
  options,
  value,
  onChange,
  bleed = spacing.gutter,
  style,
}) => (
  <ScrollView
    horizontal
    role="tablist"
    showsHorizontalScrollIndicator={false}
    style={[styles.bar, {marginHorizontal: -bleed}, style]}
    contentContainerStyle={styles.tabs}>
    {options.map(option => {
      const selected = option.value === value;
      return (
        <Touchable
          key={option.value}
          role="tab"
          label={option.label}
          aria-selected={selected}
          onPress={() => onChange(option.value)}
          style={[styles.tab, selected && styles.selected]}>
          <Text
            variant="section"
            maxFontSizeMultiplier={MAX_SCALE}
            tone={selected ? 'main' : 'muted'}
            style={styles.label}>
            {option.label}
          </Text>
        </Touchable>
      );
    })}
  </ScrollView>
);

const styles = StyleSheet.create({
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  tabs: {gap: spacing.lg, paddingHorizontal: spacing.gutter},
  tab: {
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderColor: colors.transparent,
  },
  selected: {borderColor: colors.brand},
  label: {textTransform: 'uppercase'},
});
