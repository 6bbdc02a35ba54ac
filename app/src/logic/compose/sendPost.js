import {isRefusal} from '../../api/errors';
import {errorMessage, i18n} from '../../i18n';

/** A draft as the API takes it. */
export const postBody = ({text, photos, horseIds, externalLink, groupId}) => ({
  text,
  mediaUrls: photos.map(photo => photo.url ?? photo.file),
  mediaAlts: photos.map(photo => photo.alt),
  horseIds,
  externalLink,
  groupId,
});

const naming = (position, error) =>
  isRefusal(error)
    ? Object.assign(error, {
        message: i18n.t('compose.photos.refused', {
          position,
          reason: errorMessage(error),
        }),
      })
    : error;

async function uploadPhotos(draft, {api, storage, saveProgress, showProgress}) {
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
        {onProgress: part => showProgress((index + part) / ownPhotos.length)},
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

async function withOwnHorsesOnly(draft, api) {
  const stillOwn = id =>
    api.get(`/horses/${id}`).then(
      ({canEdit}) => (canEdit ? [id] : []),
      error => (error.status === 404 ? [] : Promise.reject(error)),
    );
  const horseIds = (await Promise.all(draft.horseIds.map(stillOwn))).flat();
  return {...draft, horseIds};
}

/**
 * Refusals that a wait can cause and that need nothing from the writer: the
 * server sweeps up unused uploads, and a tagged horse can be deleted or handed over.
 */
function repairFor({code, field}) {
  if (code === 'unknown_upload') {
    return withoutUploads;
  }
  return field?.startsWith('horseIds') ? withOwnHorsesOnly : null;
}

/**
 * Uploads the photos that are still only on the phone, then calls
 * `write(body)`. `context` is what the outbox gives a kind's `send`.
 */
export async function sendPost(draft, write, context, repairsMade = []) {
  const uploaded = await uploadPhotos(draft, context);
  try {
    return await write(postBody(uploaded));
  } catch (error) {
    const repair = repairFor(error);
    if (!repair || repairsMade.includes(repair)) {
      throw error;
    }
    const repaired = await repair(uploaded, context.api);
    await context.saveProgress(repaired);
    return sendPost(repaired, write, context, [...repairsMade, repair]);
  }
}
