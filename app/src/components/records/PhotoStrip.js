import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge, Photo, RemoveCross, Touchable} from '../base';
import {colors, radii, spacing} from '../../theme';

const SIDE = 96;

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
                <RemoveCross
                  label={t('records.photos.remove', place)}
                  onPress={() => onRemove(photo)}
                />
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
});
