import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../../theme';
import {Button} from './Button';
import {CountedTitle} from './CountedTitle';

/** `action` is a link at the right: `{title, onPress}`, or any Button props. */
export const SectionTitle = ({title, count, action, style}) => (
  <View style={[styles.row, style]}>
    <CountedTitle
      variant="section"
      title={title}
      count={count}
      style={styles.title}
    />
    {action && <Button small variant="plain" {...action} />}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touch,
  },
  title: {flex: 1},
});
