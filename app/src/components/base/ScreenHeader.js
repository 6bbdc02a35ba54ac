import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../../theme';
import {BackButton} from './BackButton';
import {CountedTitle} from './CountedTitle';
import {Text} from './Text';

/**
 * A large title, or with `back` a smaller one beside Back. `actions` sit at
 * the right, and `children` fill the room between.
 */
export const ScreenHeader = ({
  title,
  count,
  subtitle,
  back,
  actions,
  children,
}) => (
  <View style={styles.header}>
    {back && <BackButton />}
    {Boolean(title) && (
      <View style={styles.titles}>
        <CountedTitle
          variant={back ? 'section' : 'title'}
          numberOfLines={2}
          title={title}
          count={count}
        />
        {Boolean(subtitle) && (
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
    )}
    {(children || !title) && <View style={styles.middle}>{children}</View>}
    {actions && <View style={styles.actions}>{actions}</View>}
  </View>
);

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touch + spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  titles: {flexShrink: 1},
  middle: {flex: 1},
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginLeft: 'auto',
  },
});
