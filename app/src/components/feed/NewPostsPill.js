import ArrowUp from 'lucide-react-native/icons/arrow-up';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, Text, Touchable} from '../base';
import {colors, radii, shadows, spacing} from '../../theme';

/** It sits in the header and never outgrows it, so it covers and moves nothing. */
export const NewPostsPill = ({count, orMore, onPress}) => {
  const {t} = useTranslation();
  const title =
    count > 0 && t(orMore ? 'feed.manyNewPosts' : 'feed.newPosts', {count});

  return (
    <View aria-live="polite" style={styles.room}>
      {title && (
        <Touchable label={title} onPress={onPress} style={styles.target}>
          <View style={styles.pill}>
            <Icon icon={ArrowUp} size={16} strokeWidth={2.5} tone="inverse" />
            <Text
              variant="row"
              tone="inverse"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
              style={styles.title}>
              {title}
            </Text>
          </View>
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  room: {alignItems: 'center', marginHorizontal: -spacing.xs},
  target: {justifyContent: 'center', maxWidth: '100%'},
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    height: 36,
    paddingLeft: spacing.md,
    paddingRight: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.brand,
    ...shadows.glow,
  },
  title: {flexShrink: 1},
});
