import {useNavigation} from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge, Icon, Photo, Touchable} from '../base';
import {colors, radii, sizes, spacing} from '../../theme';

const SIDE = 96;
const CROSS = 24;

/**
 * A record's photos, each of which opens full screen after `onOpen`, unless the strip
 * `stays` in an unsaved form. `onRemove` gives a cross to all that are not `waiting`.
 */
export const PhotoStrip = ({photos, stays, onOpen, onRemove}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const open = index => {
    onOpen?.();
    navigation.push('RecordPhotos', {photos, index});
  };

  return (
    photos.length > 0 && (
      <View style={styles.strip}>
        {photos.map((photo, index) => {
          const place = {number: index + 1, total: photos.length};
          const label = t('records.photos.photo', place);
          return (
            <View key={photo.uri ?? photo.url}>
              {stays ? (
                <Photo photo={photo} label={label} style={styles.photo} />
              ) : (
                <Touchable label={label} onPress={() => open(index)}>
                  <Photo authorised photo={photo} style={styles.photo} />
                </Touchable>
              )}
              {photo.waiting && (
                <View style={styles.badge}>
                  <Badge tone="inverse" title={t('records.photos.waiting')} />
                </View>
              )}
              {onRemove && !photo.waiting && (
                <Touchable
                  label={t('records.photos.remove', place)}
                  onPress={() => onRemove(photo)}
                  style={styles.remove}>
                  <View style={styles.cross}>
                    <Icon icon={X} size={14} strokeWidth={3} tone="inverse" />
                  </View>
                </Touchable>
              )}
            </View>
          );
        })}
      </View>
    )
  );
};

const styles = StyleSheet.create({
  strip: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  photo: {
    width: SIDE,
    height: SIDE,
    borderRadius: radii.photo,
    borderWidth: 1,
    borderColor: colors.line,
  },
  badge: {
    position: 'absolute',
    left: spacing.xs,
    bottom: spacing.xs,
    pointerEvents: 'none',
  },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touch,
    alignItems: 'flex-end',
    justifyContent: 'flex-start',
    padding: spacing.xs,
  },
  cross: {
    width: CROSS,
    height: CROSS,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.photoBadge,
  },
});
