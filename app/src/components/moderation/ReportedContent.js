import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Overline, Photo, Text} from '../base';
import {colors, radii, spacing} from '../../theme';
import {PersonRow} from '../profile/PersonRow';

/** What a report is about: as it was `reported`, and beside that what has become of it. */
export const ReportedContent = ({content, reported}) => {
  const {t} = useTranslation();
  const {author, edited, deleted} = content;
  const hasChanged = reported && (edited || deleted);

  return (
    <View style={styles.box}>
      {author && <PersonRow person={author} style={styles.author} />}
      {hasChanged && <Overline>{t('moderation.queue.asReported')}</Overline>}
      {reported && <Version {...reported} showName={edited} />}
      {hasChanged && (
        <View style={styles.present}>
          <Overline>{t('moderation.queue.now')}</Overline>
        </View>
      )}
      {deleted && <Text tone="muted">{t('moderation.queue.deleted')}</Text>}
      {(edited || !reported) && <Version {...content} showName={edited} />}
    </View>
  );
};

/** Its link is plain text, so that nobody opens a scam by accident. */
const Version = ({name, showName, text, photos, link, hidden}) => {
  const {t} = useTranslation();
  return (
    <>
      {showName && Boolean(name) && <Text variant="row">{name}</Text>}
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
    </>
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
  present: {
    paddingTop: spacing.md,
    marginTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.track,
  },
  photos: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  photo: {
    flexGrow: 1,
    width: '45%',
    aspectRatio: 4 / 3,
    borderRadius: radii.row,
    backgroundColor: colors.track,
  },
});
