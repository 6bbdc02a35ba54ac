import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsMarked} from '../../hooks/activity/useUnread';
import {colors, radii} from '../../theme';

/** A dot at the top right of its parent, while `useIsMarked(type, id)`. */
export const UnreadMark = ({type, id, style}) => {
  const {t} = useTranslation();
  return (
    useIsMarked(type, id) && (
      <View
        accessible
        role="img"
        aria-label={t('activity.mark')}
        style={[styles.dot, style]}
      />
    )
  );
};

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 14,
    height: 14,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.brand,
    pointerEvents: 'none',
  },
});
