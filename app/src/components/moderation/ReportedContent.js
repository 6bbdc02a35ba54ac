import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Photo, Text} from '../base';
import {colors, radii, spacing} from '../../theme';
import {PersonRow} from '../profile/PersonRow';

/** What a report is about. Its link is plain text, so that nobody opens a scam by accident. */
export const ReportedContent = ({content}) => {
  const {t} = useTranslation();
  const {author, text, photos, link, hidden} = content;

  return (
    <View style={styles.box}>
      {author && <PersonRow person={author} style={styles.author} />}
      {Boolean(text) && (
        <Text selectable tone="long">
          {text}
        </Text>
      )}
      {Boolean(link) && (
        <Text selectable variant="small" tone="muted">
          {link}
        </Text>
      )}
      {photos.length > 0 &&
        (hidden ? (
          <Text variant="small" tone="muted">
            {t('moderation.queue.hiddenPhotos', {count: photos.length})}
          </Text>
        ) : (
          <View style={styles.photos}>
            {photos.map((photo, index) => (
              <Photo
                key={photo.url}
                authorised
                photo={photo}
                fit="contain"
                label={t('moderation.queue.photo', {number: index + 1})}
                style={styles.photo}
              />
            ))}
          </View>
        ))}
    </View>
  );
};

const styles = StyleSheet.create({
  box: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.photo,
    backgroundColor: colors.page,
  },
  author: {marginVertical: -spacing.sm},
  photos: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  photo: {
    flexGrow: 1,
    width: '45%',
    aspectRatio: 4 / 3,
    borderRadius: radii.row,
    backgroundColor: colors.track,
  },
});
