import {isRefusal} from '../../api/errors';
import {errorMessage, i18n} from '../../i18n';

const naming = (position, error) =>
  isRefusal(error)
    ? Object.assign(error, {
        message: i18n.t('compose.photos.refused', {
          position,
          reason: errorMessage(error),
        }),
      })
    : error;

async function uploadPhotos(
  draft,
  purpose,
  {api, storage, saveProgress, showProgress},
) {
  let {photos} = draft;
  const ownPhotos = photos.filter(photo => photo.file);
  for (const [index, {file, url}] of ownPhotos.entries()) {
    if (url) {
      continue;
    }
    const position = photos.findIndex(photo => photo.file === file) + 1;
    // The phone would report a missing file as a lost signal, for ever.
    if (!(await storage.files.has(file))) {
      throw new Error(i18n.t('compose.photos.missing', {position}));
    }
    const uploaded = await api
      .uploadImage(
        {uri: storage.files.uriOf(file)},
        {
          purpose,
          onProgress: part => showProgress((index + part) / ownPhotos.length),
        },
      )
      .catch(error => Promise.reject(naming(position, error)));
    photos = photos.map(photo =>
      photo.file === file ? {...photo, url: uploaded.url} : photo,
    );
    await saveProgress({...draft, photos});
  }
  showProgress(1);
  return {...draft, photos};
}

const withoutUploads = draft => ({
  ...draft,
  photos: draft.photos.map(photo =>
    photo.file ? {...photo, url: undefined} : photo,
  ),
});

/**
 * Uploads those of a draft's `photos` that are still only on the phone, then calls
 * `write(draft)`. `context` is what the outbox gives a kind's `send`. For a refusal,
 * `repairFor(error)` may give `(draft, api) => draft`, which is tried once.
 */
export async function sendWithPhotos(
  draft,
  options,
  context,
  repairsMade = [],
) {
  const {write, purpose, repairFor} = options;
  const uploaded = await uploadPhotos(draft, purpose, context);
  try {
    return await write(uploaded);
  } catch (error) {
    // The server sweeps up uploads that have waited unused.
    const repair =
      error.code === 'unknown_upload' ? withoutUploads : repairFor?.(error);
    if (!repair || repairsMade.includes(repair)) {
      throw error;
    }
    const repaired = await repair(uploaded, context.api);
    await context.saveProgress(repaired);
    return sendWithPhotos(repaired, options, context, [...repairsMade, repair]);
  }
}
