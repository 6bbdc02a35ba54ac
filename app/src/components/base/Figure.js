import {StyleSheet, View} from 'react-native';
import {Text} from './Text';

/** A big number under its label, between an optional `prefix` and `unit`. */
export const Figure = ({
  label,
  prefix,
  value,
  unit,
  variant = 'figure',
  style,
}) => (
  <View accessible style={style}>
    {Boolean(label) && (
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    )}
    <View style={styles.line}>
      <Affix text={prefix} />
      <Text variant={variant} style={styles.value}>
        {value}
      </Text>
      <Affix text={unit} />
    </View>
  </View>
);

const Affix = ({text}) =>
  text ? (
    <Text variant="label" tone="muted">
      {text}
    </Text>
  ) : null;

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 4,
  },
  value: {fontVariant: ['tabular-nums']},
});
