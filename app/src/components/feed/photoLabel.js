import {i18n} from '../../i18n';

/** What a screen reader says for one of a post's photos. */
export function photoLabel({photos, author}, index) {
  const description =
    photos[index].alt ?? i18n.t('feed.photos.by', {name: author.displayName});
  return photos.length === 1
    ? description
    : i18n.t('feed.photos.oneOfMany', {
        description,
        number: index + 1,
        total: photos.length,
      });
}
