import {useIsFocused} from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import {Icon, Text, Touchable} from '..';
import {colors, radii, spacing} from '../../theme';

const SHOWN_MS = 10000;

/** Your own post is not in your feed, so this is the sign that it went out. */
export const PostedStrip = ({post, onPress, onExpire}) => {
  const {t} = useTranslation();
  const focused = useIsFocused();
  const expire = useEffectEvent(onExpire);

  useEffect(() => {
    if (focused) {
      AccessibilityInfo.announceForAccessibility(t('compose.queued.posted'));
      const timer = setTimeout(() => expire(), SHOWN_MS);
      return () => clearTimeout(timer);
    }
  }, [focused, post.id, t]);

  return (
    <Touchable
      label={t('compose.queued.viewLabel')}
      onPress={onPress}
      style={styles.strip}>
      <Icon icon={CircleCheck} size={18} strokeWidth={2.5} tone="success" />
      <Text variant="row" tone="success">
        {t('compose.queued.posted')}
      </Text>
      <Text
        variant="small"
        tone="long"
        numberOfLines={1}
        style={styles.excerpt}>
        {post.text}
      </Text>
      <Text variant="row" tone="success">
        {t('compose.queued.view')}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.photo,
    backgroundColor: colors.successTint,
  },
  excerpt: {flex: 1},
});
