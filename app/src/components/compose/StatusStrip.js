import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import {Icon, Text, Touchable} from '../base';
import {colors, radii, shadows, spacing} from '../../theme';
import {useBottomClearance} from '../base/clearance';
import {STATUS_LOOKS} from './statusLooks';

const SHOWN_MS = 10000;

/** Floats above the screen's floating button, so its coming and going moves nothing. */
export const StatusStrip = ({status, text, onPress, onExpire}) => {
  const {t} = useTranslation();
  const focused = useIsFocused();
  const bottom = useBottomClearance({floatingButton: true});
  const expire = useEffectEvent(onExpire);
  const {icon, tone} = STATUS_LOOKS[status];
  const title = t(`compose.queued.${status}`);

  useEffect(() => {
    if (focused) {
      AccessibilityInfo.announceForAccessibility(title);
    }
  }, [focused, title]);
  useEffect(() => {
    if (focused) {
      const timer = setTimeout(() => expire(), SHOWN_MS);
      return () => clearTimeout(timer);
    }
  }, [focused]);

  return (
    <Touchable
      label={t('compose.queued.viewLabel', {status: title})}
      onPress={onPress}
      style={[styles.strip, status === 'posted' && styles.posted, {bottom}]}>
      <Icon icon={icon} size={18} strokeWidth={2.5} tone={tone} />
      <Text variant="row" tone={tone} style={styles.title}>
        {title}
      </Text>
      <Text
        variant="small"
        tone="long"
        numberOfLines={1}
        style={styles.excerpt}>
        {text}
      </Text>
      <Text variant="row" tone={tone}>
        {t('compose.queued.view')}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  strip: {
    position: 'absolute',
    left: spacing.gutter + spacing.sm,
    right: spacing.gutter + spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.photo,
    backgroundColor: colors.tile,
    ...shadows.raised,
  },
  posted: {backgroundColor: colors.successTint},
  title: {flexShrink: 1},
  excerpt: {flex: 1},
});
