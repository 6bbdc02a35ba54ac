import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import {Icon, RemoveCross, Text, Touchable, useActionMenu} from '../base';
import {radii, spacing} from '../../theme';
import {DraftPhoto} from './DraftPhoto';
import {HOLD_MS} from './ReorderGrid';

/** A photo in Compose. Its menu moves it too, for whoever cannot drag. */
export const PhotoTile = ({
  photo,
  index,
  count,
  onMove,
  onDescribe,
  onRemove,
}) => {
  const {t} = useTranslation();
  const showMenu = useActionMenu();
  const position = index + 1;
  const title = t('compose.photos.photo', {position, count});
  const state = photo.alt.trim() ? 'described' : 'describe';
  const tone = state === 'described' ? 'muted' : 'brand';

  const moveAction = (name, icon, to) =>
    to >= 0 &&
    to < count && {
      label: t(`compose.photos.${name}`),
      icon,
      onPress: () => {
        onMove(to);
        AccessibilityInfo.announceForAccessibility(
          t('compose.photos.moved', {position: to + 1, count}),
        );
      },
    };
  const openMenu = () =>
    showMenu({
      title,
      actions: [
        moveAction('earlier', ArrowLeft, index - 1),
        moveAction('later', ArrowRight, index + 1),
        {
          label: t('compose.photos.describe'),
          icon: Pencil,
          onPress: onDescribe,
        },
        {
          label: t('common.remove'),
          icon: X,
          destructive: true,
          onPress: onRemove,
        },
      ],
    });

  return (
    <>
      <Touchable
        label={[title, photo.alt].filter(Boolean).join(': ')}
        onPress={openMenu}
        // A hold begins a drag, and must not end as a tap.
        delayLongPress={HOLD_MS}
        onLongPress={() => {}}>
        <DraftPhoto photo={photo} style={styles.photo} />
      </Touchable>
      <Touchable
        label={t(`compose.photos.${state}Label`, {position})}
        onPress={onDescribe}
        style={styles.describe}>
        <Icon
          icon={state === 'described' ? Check : Pencil}
          size={14}
          strokeWidth={2.5}
          tone={tone}
        />
        <Text
          variant="chip"
          tone={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.caption}>
          {t(`compose.photos.${state}`)}
        </Text>
      </Touchable>
      <RemoveCross
        label={t('compose.photos.remove', {position})}
        onPress={onRemove}
      />
    </>
  );
};

const styles = StyleSheet.create({
  photo: {width: '100%', aspectRatio: 1, borderRadius: radii.photo},
  describe: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.xs,
    paddingBottom: spacing.sm,
  },
  caption: {flexShrink: 1},
});
